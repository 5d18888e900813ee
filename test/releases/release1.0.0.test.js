// Users have this data on their phones. If a test fails, add a migration; never rewrite the fixture.
import { createJpegBytes } from '../fixtures/geoFiles';
import { createTestServices } from '../support/createTestServices';
import { importPickedFile } from '../support/files';
import { openRelease, readReleaseFile } from '../support/releaseFixtures';

const VERSION = '1.0.0';
const EXPECTED_BOOKMARK = {
  setName: 'Inn valley',
  name: 'Посадка «Höttinger Au»',
  description: 'Power line <east> & cows',
  lat: 47.262,
  lon: 11.363,
  altM: 580,
  photos: [createJpegBytes([1]), createJpegBytes([2])],
};

async function getOnlyFlight({ flightRepository }) {
  return (await flightRepository.listFlightPage()).flights[0];
}

async function readOnlyBookmark({ platform, bookmarkRepository, photoStore }) {
  const [bookmarkSet] = await bookmarkRepository.listSets();
  const [bookmark] = await bookmarkRepository.listBookmarks(bookmarkSet.id);
  const photos = bookmark.photoNames.map((photoName) =>
    platform.fileSystem.getFileBytes(photoStore.getPhotoUri(photoName)),
  );
  return { ...bookmark, setName: bookmarkSet.name, photos };
}

test('the app starts without an error or a notice of damaged settings', async () => {
  const { messages } = await openRelease(VERSION);

  expect(messages.store.getState().message).toBeNull();
});

test('the flight has its summary', async () => {
  expect(await getOnlyFlight(await openRelease(VERSION))).toMatchObject({
    name: 'Seegrube',
    transport: 'paraglider',
    state: 'finished',
    startedAt: Date.UTC(2026, 4, 23, 11, 28, 2),
    endedAt: Date.UTC(2026, 4, 23, 11, 36, 1),
  });
});

test('the flight has all its points', async () => {
  const services = await openRelease(VERSION);
  const { id } = await getOnlyFlight(services);

  expect(await services.flightRepository.listTrackPoints(id)).toHaveLength(470);
});

test('the flight has its analysis', async () => {
  const services = await openRelease(VERSION);
  const { id } = await getOnlyFlight(services);

  expect((await services.flightAnalysisRepository.getAnalysis(id)).thermals).toHaveLength(1);
});

test('the route is active with all its points', async () => {
  const { live } = await openRelease(VERSION);

  expect(live.store.getState().navigation.progress.activeRoute).toMatchObject({
    name: 'Home triangle',
    points: [
      { name: 'Seegrube', lat: 47.305, lon: 11.377, altM: 1900 },
      { name: 'Lamsenjoch', lat: 47.4, lon: 11.6, altM: 1950 },
      { name: 'Vogelkar', lat: 47.46, lon: 11.38, altM: 1800 },
      { name: 'Seegrube', lat: 47.305, lon: 11.377, altM: 1900 },
    ],
  });
});

test('the airspace file has all its airspaces', async () => {
  const { airspaceLibrary } = await openRelease(VERSION);

  const { files } = await airspaceLibrary.getLoadedState();

  expect(files[0].airspaceCount).toBe(9);
});

test('the region covers its area with map and terrain', async () => {
  const { tileStore } = await openRelease(VERSION);

  expect(await tileStore.measureCoverage([11.37, 47.3, 11.38, 47.31])).toMatchObject({
    mapFraction: 1,
    terrainFraction: 1,
  });
});

test('a saved tile can be read', async () => {
  const { tileStore } = await openRelease(VERSION);

  const bytes = await tileStore.readTile('topplusopen', { z: 12, x: 2177, y: 1435 });

  expect(new TextDecoder().decode(bytes.slice(1, 4))).toBe('PNG');
});

test('the bookmark has its fields and photos', async () => {
  expect(await readOnlyBookmark(await openRelease(VERSION))).toMatchObject(EXPECTED_BOOKMARK);
});

test('the bookmark archive imports on another phone', async () => {
  const services = await createTestServices();

  await importPickedFile(services, 'bookmarks', readReleaseFile(VERSION, 'bookmarks.zip'));

  expect(await readOnlyBookmark(services)).toMatchObject(EXPECTED_BOOKMARK);
});

test.each([
  ['settings', { transport: 'sailplane', units: 'nautical', qnhHpa: 1028.6, riskAccepted: true }],
  [
    'widgetLayouts',
    {
      airPortrait: {
        saved: [
          { type: 'vario', x: 0, y: 0, w: 0.5, h: 0.25 },
          { type: 'maxSpeed', x: 0.5, y: 0, w: 0.5, h: 0.125 },
        ],
      },
    },
  ],
  ['airspaceSettings', { maxFloorM: 4000 }],
  ['externalAltimeter', { deviceName: 'XC Tracer' }],
  ['goTo', { destination: { lat: 47.262, lon: 11.363, altM: 580, move: null } }],
  [
    'mapSources',
    { sources: expect.arrayContaining([expect.objectContaining({ name: 'Club map' })]) },
  ],
  ['sharedDirectory', { pickedDirectory: { name: 'Flying', uri: 'content://storage/Flying/' } }],
])('%s has its stored values', async (serviceName, expectedState) => {
  const services = await openRelease(VERSION);

  expect(services[serviceName].store.getState()).toMatchObject(expectedState);
});
