import { evaluatePreflight } from '../../../src/domain/preflight/preflightChecks';

const NOW = Date.UTC(2026, 4, 30, 9);
const SAVED_MAP = { mapFraction: 1, terrainFraction: 1, missingBytes: 0, isDownloading: false };
const READY_CONDITIONS = {
  now: NOW,
  isAir: true,
  isOnline: true,
  mapCoverage: { data: SAVED_MAP },
  airspaceCoverage: { data: { coveredFraction: 1, importedAt: NOW } },
  locationProblem: null,
  hasBackgroundPermission: true,
  fix: { accuracyM: 4 },
  hasPressure: true,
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
const changeAirspace = (coveredFraction, importedAt) => ({
  airspaceCoverage: { data: { coveredFraction, importedAt } },
});
const changeBattery = (batteryPercent) => ({
  externalAltimeter: { status: 'connected', batteryPercent },
});

test.each([
  ['a prepared phone', {}],
  ['a saved map without a network', { isOnline: false }],
  ['airspace that is 28 days old', changeAirspace(1, Date.UTC(2026, 4, 2, 9))],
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
  ['airspaceOutdated', 'openAirspace', changeAirspace(1, Date.UTC(2026, 4, 1, 9))],
  ['permissionDenied', 'resolveLocation', { locationProblem: 'permissionDenied' }],
  ['approximate', 'resolveLocation', { locationProblem: 'approximate' }],
  ['servicesOff', 'enableLocation', { locationProblem: 'servicesOff' }],
  ['backgroundRestricted', 'allowBackground', { hasBackgroundPermission: false }],
  ['qnhMissing', 'openQnh', { qnh: { state: 'expired' } }],
  ['lowBattery', 'openAltimeter', changeBattery(0)],
  ['disconnected', 'openAltimeter', DISCONNECTED],
  ['bluetoothOff', 'enableBluetooth', { ...DISCONNECTED, bluetoothState: 'off' }],
  ['bluetoothDenied', 'allowBluetooth', { ...DISCONNECTED, bluetoothState: 'denied' }],
  ['noBarometer', 'pairAltimeter', { ...UNPAIRED, hasPressure: false }],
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

test('a nearly complete map reads 99%, not 100%', () => {
  const [check] = listUnreadyChecks(changeMap({ mapFraction: 0.999, missingBytes: 9000 }));

  expect(check.values).toEqual({ percent: 99, byteCount: 9000 });
});

test('ground transport has no airspace or altimeter check', () => {
  expect(listIds({ isAir: false })).toEqual(['map', 'gps', 'background', 'storage']);
});

test('QNH is not checked without any pressure sensor', () => {
  expect(listIds({ ...UNPAIRED, hasPressure: false })).not.toContain('qnh');
});

test('background access is not offered before foreground access', () => {
  expect(listIds({ locationProblem: 'permissionUndetermined' })).not.toContain('background');
});
