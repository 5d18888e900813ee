// Users have this data on their phones and in their backups. If a test fails, add a migration or
// convert the old backup; never rewrite the fixture.
import { createJpegBytes } from '../fixtures/geoFiles';
import { restoreBackup } from '../support/backup';
import { FIXTURE_CREDENTIALS, IMPORTED_IGC } from '../support/createPopulatedServices';
import { createTestServices } from '../support/createTestServices';
import { importPickedFile, listRouteNames } from '../support/files';
import { listFlights } from '../support/logbook';
import { openRelease, readReleaseFile } from '../support/releaseFixtures';

const VERSIONS = ['2.0.0', '2.0.1'];
const EXPECTED_BOOKMARK = {
  name: 'Посадка «Höttinger Au»',
  kind: 'landing',
  code: 'L01',
  description: 'Power line <east> & cows',
  lat: 47.262,
  lon: 11.363,
  altM: 580,
  photos: [createJpegBytes([1]), createJpegBytes([2])],
};

async function restoreRelease(version) {
  const services = await createTestServices();
  await restoreBackup(services, readReleaseFile(version, 'backup.zip'));
  return services;
}

async function readOnlyBookmark({ platform, bookmarkRepository, photoStore }) {
  const [{ id }] = await bookmarkRepository.listSets();
  const [{ photoNames, ...bookmark }] = await bookmarkRepository.listBookmarks(id);
  const readPhoto = (name) => platform.fileSystem.getFileBytes(photoStore.getPhotoUri(name));
  return { ...bookmark, photos: photoNames.map(readPhoto) };
}

describe.each(
  VERSIONS.flatMap((version) => [
    [`the phone of ${version}`, () => openRelease(version)],
    [`the backup of ${version}`, () => restoreRelease(version)],
  ]),
)('%s', (_, openServices) => {
  let services;
  let recorded;
  let imported;

  beforeAll(async () => {
    services = await openServices();
    services.platform.igcSigning.setCredentials(FIXTURE_CREDENTIALS);
    [recorded, imported] = await listFlights(services);
  });

  test('opens without a message or a problem', () => {
    const { messages, rescue } = services;

    expect([messages.store.getState().message, rescue.store.getState().problem]).toEqual([
      null,
      null,
    ]);
  });

  test('has the recorded flight with the edits of the pilot', () => {
    expect(recorded).toMatchObject({
      name: 'Seegrube',
      site: 'Nordkette',
      wing: 'Rush 6',
      note: 'Strong wind, "rough" lee',
      trimStartTime: recorded.startedAt + 5000,
      legEditsJson: expect.stringContaining('hike'),
    });
  });

  test('has every point as it was sealed', async () => {
    expect((await services.flightExport.buildIgcFile(recorded.id)).status).toBe('signed');
  });

  test('has the thermal of the flight', async () => {
    const { thermals } = await services.flightAnalysisRepository.getAnalysis(recorded.id);

    expect(thermals).toHaveLength(1);
  });

  test('has the task of the flight', async () => {
    expect((await services.flightTasks.getFlightTask(recorded.id)).points).toHaveLength(5);
  });

  test('has the original file of the imported flight', async () => {
    const { bytes } = await services.flightExport.buildIgcFile(imported.id);

    expect(new TextDecoder().decode(bytes)).toBe(IMPORTED_IGC);
  });

  test('has the route and the task', async () => {
    expect(await listRouteNames(services)).toEqual(['Home triangle', 'Task 1']);
  });

  test('has the cylinders of the task', async () => {
    const { id } = (await services.routeRepository.listRoutes()).find(({ task }) => task);

    const { points } = await services.routeRepository.getRoute(id);

    expect(points[3]).toMatchObject({ radiusM: 2000, role: 'ess' });
  });

  test('has all airspaces', async () => {
    expect((await services.airspaceLibrary.getLoadedState()).index.airspaces).toHaveLength(9);
  });

  test('has the bookmark with its photos', async () => {
    expect(await readOnlyBookmark(services)).toMatchObject(EXPECTED_BOOKMARK);
  });

  test('has the selected glider', () => {
    expect(services.gliders.getActiveGlider('paraglider').name).toBe('Rush 6');
  });

  test.each([
    ['settings', { transport: 'sailplane', units: 'nautical', pilotName: 'Zoë Müller' }],
    ['widgetLayouts', { airPortrait: { glide: [{ type: 'vario' }, { type: 'maxSpeed' }] } }],
    [
      'airspaceSettings',
      { maxFloorM: 4000, choices: [{ mode: 'alwaysOff' }, { mode: 'offToday' }] },
    ],
    ['savedXc', { paceMs: 7 }],
    [
      'mapSources',
      { sources: expect.arrayContaining([expect.objectContaining({ name: 'Club map' })]) },
    ],
  ])('has the values of %s', (serviceName, expectedState) => {
    expect(services[serviceName].store.getState()).toMatchObject(expectedState);
  });
});

describe.each(VERSIONS)('release %s', (version) => {
  test.each([
    ['settings', { qnhHpa: 1028.6, riskAccepted: true }],
    ['externalAltimeter', { deviceName: 'XC Tracer' }],
    ['goTo', { destination: { lat: 47.262, lon: 11.363, altM: 580 } }],
    ['sharedDirectory', { pickedDirectory: { name: 'Flying' } }],
    ['backup', { lastBackupAt: expect.any(Number) }],
    ['regionCatalog', { regions: [{ name: 'Karwendel', state: 'done' }] }],
  ])('the phone has the values of %s that no backup holds', async (serviceName, expectedState) => {
    const services = await openRelease(version);

    expect(services[serviceName].store.getState()).toMatchObject(expectedState);
  });

  test('the bookmark archive imports on another phone', async () => {
    const services = await createTestServices();

    await importPickedFile(services, 'bookmarks', readReleaseFile(version, 'bookmarks.zip'));

    expect(await readOnlyBookmark(services)).toMatchObject(EXPECTED_BOOKMARK);
  });
});

test.each([
  ['2.0.0', null],
  ['2.0.1', { type: 'fai', score: 42.5, scoredTime: 1_750_000_000_000 }],
])('the Go to of %s has the move %j', async (version, expectedMove) => {
  const { goTo } = await openRelease(version);

  expect(goTo.store.getState().destination.move).toEqual(expectedMove);
});

test('the active route of 2.0.1 has its passed point', async () => {
  const { live } = await openRelease('2.0.1');

  expect(live.store.getState().navigation.progress).toMatchObject({
    closestM: 620,
    hasPassed: true,
  });
});
