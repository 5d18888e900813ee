import { evaluatePreflight } from '../../../src/domain/preflight/preflightChecks';

const NOW = Date.UTC(2026, 4, 30, 9);
const SAVED_MAP = { mapFraction: 1, terrainFraction: 1, missingBytes: 0, isDownloading: false };
const COVERED = {
  coveredFraction: 1,
  importedAt: NOW,
  isPathCovered: true,
  isNearBorder: false,
  isDamaged: false,
  categories: ['D', 'E', 'restricted', 'gliding'],
};
const READY_CONDITIONS = {
  now: NOW,
  isAir: true,
  isOnline: true,
  mapCoverage: { data: SAVED_MAP },
  airspaceCoverage: { data: COVERED },
  distantRoute: null,
  hasAirspace: true,
  mutedCategories: ['E'],
  notificationPermission: 'granted',
  landingFieldCount: { data: 3 },
  glider: { name: 'Blue wing', glideRatio: 9 },
  battery: { levelPercent: 80, isCharging: false },
  locationProblem: null,
  hasBackgroundPermission: true,
  fix: { accuracyM: 4, gpsAltM: 1900 },
  // 1,900 m at a QNH of 1020.
  pressureHpa: 810.3,
  qnh: { state: 'current', qnhHpa: 1020, qnhSetAt: NOW },
  externalAltimeter: { status: 'connected', batteryPercent: 87 },
  bluetoothState: 'on',
  freeBytes: 1e10,
};
const UNPAIRED = { externalAltimeter: { status: 'unpaired' } };
const DISCONNECTED = { externalAltimeter: { status: 'disconnected' } };

const evaluateChanges = (changes) => evaluatePreflight({ ...READY_CONDITIONS, ...changes });
const listUnreadyChecks = (changes) =>
  evaluateChanges(changes).filter(({ status }) => status !== 'ready');
const listIds = (changes) => evaluateChanges(changes).map(({ id }) => id);
const changeMap = (changes) => ({ mapCoverage: { data: { ...SAVED_MAP, ...changes } } });
const changeAirspace = (coveredFraction, importedAt, changes) => ({
  airspaceCoverage: { data: { ...COVERED, coveredFraction, importedAt, ...changes } },
});
const changeBattery = (batteryPercent) => ({
  externalAltimeter: { status: 'connected', batteryPercent },
});

test.each([
  ['a prepared phone', {}],
  ['a saved map without a network', { isOnline: false }],
  ['airspace that is 28 days old', changeAirspace(1, Date.UTC(2026, 4, 2, 9))],
  ['a low battery on a power bank', { battery: { levelPercent: 20, isCharging: true } }],
  ['an altimeter 130 m below GPS on a warm day', { fix: { accuracyM: 4, gpsAltM: 2030 } }],
  ['an altimeter without a battery report', changeBattery(null)],
  ['the phone’s barometer with Bluetooth off', { ...UNPAIRED, bluetoothState: 'off' }],
])('%s is ready', (_description, changes) => {
  expect(listUnreadyChecks(changes)).toEqual([]);
});

test.each([
  ['mapMissing', 'downloadMap', changeMap({ mapFraction: 0.72 })],
  ['terrainMissing', 'downloadMap', changeMap({ terrainFraction: 0 })],
  ['mapOffline', 'importMap', { ...changeMap({ mapFraction: 0 }), isOnline: false }],
  ['terrainOffline', 'importMap', { ...changeMap({ terrainFraction: 0 }), isOnline: false }],
  ['mapUnavailable', 'importMap', changeMap({ mapFraction: 0, missingBytes: null })],
  ['checkFailed', 'retryChecks', { mapCoverage: { data: SAVED_MAP, isError: true } }],
  ['airspaceMissing', 'importAirspace', changeAirspace(0, null)],
  ['airspacePartial', 'importAirspace', changeAirspace(0.9, NOW)],
  ['airspaceOutdated', 'updateAirspace', changeAirspace(1, Date.UTC(2026, 4, 1, 9))],
  ['permissionDenied', 'resolveLocation', { locationProblem: 'permissionDenied' }],
  ['approximate', 'resolveLocation', { locationProblem: 'approximate' }],
  ['servicesOff', 'enableLocation', { locationProblem: 'servicesOff' }],
  ['backgroundRestricted', 'allowBackground', { hasBackgroundPermission: false }],
  ['qnhMissing', 'openQnh', { qnh: { state: 'expired' } }],
  ['lowBattery', 'openAltimeter', changeBattery(0)],
  ['disconnected', 'openAltimeter', DISCONNECTED],
  ['bluetoothOff', 'enableBluetooth', { ...DISCONNECTED, bluetoothState: 'off' }],
  ['bluetoothDenied', 'allowBluetooth', { ...DISCONNECTED, bluetoothState: 'denied' }],
  ['airspaceSilent', 'enableWarnings', { mutedCategories: ['D', 'E', 'restricted'] }],
  ['airspaceDamaged', 'importAirspace', changeAirspace(1, NOW, { isDamaged: true })],
  ['qnhImplausible', 'correctQnh', { qnh: { state: 'current', qnhHpa: 1047, qnhSetAt: NOW } }],
  ['notificationsOff', 'allowNotifications', { notificationPermission: 'denied' }],
  ['batteryLow', null, { battery: { levelPercent: 49, isCharging: false } }],
  ['storageLow', 'freeStorage', { freeBytes: 0 }],
])('the problem %s has the action %s', (reason, action, changes) => {
  expect(listUnreadyChecks(changes)).toMatchObject([{ status: 'problem', reason, action }]);
});

test.each([
  ['map', 'noArea', { mapCoverage: null }],
  ['map', 'checking', { mapCoverage: {} }],
  ['map', 'mapDownloading', changeMap({ mapFraction: 0.5, isDownloading: true })],
  ['airspace', 'noArea', { airspaceCoverage: null }],
  ['airspace', 'checking', { airspaceCoverage: {} }],
  ['gps', 'noFix', { fix: null }],
  ['gps', 'inaccurateFix', { fix: { accuracyM: 51 } }],
  ['externalAltimeter', 'connecting', { externalAltimeter: { status: 'connecting' } }],
  ['storage', 'checking', { freeBytes: null }],
])('%s is pending with the reason %s', (id, reason, changes) => {
  expect(listUnreadyChecks(changes)).toMatchObject([{ id, status: 'pending', reason }]);
});

test.each([
  ['noBarometer', { ...UNPAIRED, pressureHpa: null }],
  ['airspaceBorder', changeAirspace(0.7, NOW, { isNearBorder: true })],
  ['airspacePartlySilent', { mutedCategories: ['restricted'] }],
  ['defaultGlider', { glider: { name: null, glideRatio: 8 } }],
  ['noLandingFields', { landingFieldCount: { data: 0 } }],
])('%s is a note', (reason, changes) => {
  expect(listUnreadyChecks(changes)).toMatchObject([{ status: 'note', reason }]);
});

test('a distant route is a problem, and has its own map check', () => {
  const distantRoute = {
    ...READY_CONDITIONS,
    ...changeMap({ mapFraction: 0 }),
    name: 'Home',
    distanceM: 170_000,
  };

  expect(listUnreadyChecks({ distantRoute })).toMatchObject([
    { id: 'route', status: 'problem', values: { distanceM: 170_000 } },
    { id: 'routeMap', reason: 'mapMissing' },
  ]);
});

test('a nearly complete map reads 99%, not 100%', () => {
  const [check] = listUnreadyChecks(changeMap({ mapFraction: 0.999, missingBytes: 9000 }));

  expect(check.values).toEqual({ percent: 99, byteCount: 9000 });
});

test('ground transport has no airspace or altimeter check', () => {
  expect(listIds({ isAir: false, glider: null })).toEqual([
    'map',
    'gps',
    'background',
    'battery',
    'storage',
  ]);
});

test('QNH is not checked without any pressure sensor', () => {
  expect(listIds({ ...UNPAIRED, pressureHpa: null })).not.toContain('qnh');
});

test('background access is not offered before foreground access', () => {
  expect(listIds({ locationProblem: 'permissionUndetermined' })).not.toContain('background');
});
