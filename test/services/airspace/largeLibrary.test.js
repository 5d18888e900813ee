import { parseOpenAir } from '../../../src/formats/openair/parseOpenAir';
import { buildBoxText, createPosition } from '../../support/airspace';
import { createTestServices, restartApp } from '../../support/createTestServices';
import { createFix } from '../../support/fixes';

const createArea = (positions) => ({ positions, pathPositions: positions });

const LAUNCH = createPosition(5000);
const DISTANT_POSITION = { lat: -30.05, lon: 140.05 };
const DISTANT_VIEW = { bbox: [139, -31, 146, -24], zoomLevel: 5 };

const [BOX] = parseOpenAir(buildBoxText()).airspaces;

function createCircle({ lat, lon }, radiusDeg, name) {
  const polygon = Array.from({ length: 60 }, (_, index) => [
    lat + radiusDeg * Math.sin((index * Math.PI) / 30),
    lon + radiusDeg * Math.cos((index * Math.PI) / 30),
  ]);
  return { ...BOX, name, polygon };
}

/** 2,500 circles, 0.1° apart, north-east of DISTANT_POSITION. */
function createDistantCountry() {
  return Array.from({ length: 2500 }, (_, index) => {
    const lat = DISTANT_POSITION.lat + 0.1 * Math.floor(index / 50);
    const lon = DISTANT_POSITION.lon + 0.1 * (index % 50);
    return createCircle({ lat, lon }, 0.04, `FAR ${index}`);
  });
}

const listNames = (airspaces) => airspaces.map(({ name }) => name);

let services;
let library;

beforeAll(async () => {
  services = await createTestServices();
  await services.airspaceLibrary.saveFile('home.txt', [BOX]);
  await services.airspaceLibrary.saveFile('distant.txt', createDistantCountry());
  await services.airspaceLibrary.saveFile('fiji.txt', [
    createCircle({ lat: -17, lon: 179.9 }, 0.09, 'FIJI'),
  ]);
});

beforeEach(async () => {
  services = await restartApp(services);
  library = services.airspaceLibrary;
  await library.getLoadedState();
});

test('loads no polygon at startup', () => {
  expect(library.store.getState().index.airspaces).toEqual([]);
});

test('describes a file that is not in memory', () => {
  expect(library.store.getState().files[0]).toMatchObject({
    fileName: 'distant.txt',
    airspaceCount: 2500,
    categoryCounts: { D: 2500 },
  });
});

test('says that a position is not loaded yet', () => {
  expect(library.store.getState().index.isLoaded(LAUNCH)).toBe(false);
});

test('loads only the area around a queried position', async () => {
  library.store.getState().index.listCandidates(LAUNCH);

  expect(listNames((await library.getLoadedState()).index.airspaces)).toEqual(['BOX']);
});

test('has loaded 80 km ahead of a queried position', async () => {
  library.store.getState().index.listCandidates(LAUNCH);

  const { index } = await library.getLoadedState();

  expect(index.isLoaded(createPosition(85_000))).toBe(true);
});

test('keeps the identity of an airspace when another area loads', async () => {
  const [airspace] = (await library.getLoadedState([LAUNCH])).index.listStacked(LAUNCH);

  const { index } = await library.getLoadedState([DISTANT_POSITION]);

  expect(index.listStacked(LAUNCH)[0]).toBe(airspace);
});

test('loads across the antimeridian', async () => {
  const { index } = await library.getLoadedState([{ lat: -17, lon: -179.9 }]);

  expect(listNames(index.airspaces)).toEqual(['FIJI']);
});

test('measures the coverage of an area that was not in memory', async () => {
  expect((await library.measureCoverage(createArea([DISTANT_POSITION]))).coveredFraction).toBe(1);
});

test('leaves the index unchanged when a map shows another area', async () => {
  const { index } = await library.getLoadedState([LAUNCH]);

  await library.loadView(DISTANT_VIEW);

  expect((await library.getLoadedState()).index).toBe(index);
});

test('warns at the pilot while a map shows another area', async () => {
  await library.loadView(DISTANT_VIEW);
  await services.platform.location.emitFix(
    createFix({ ...LAUNCH, t: services.platform.clock.getTime(), gpsAltM: 2000 }),
  );

  await library.getLoadedState();

  const { warnings } = services.live.store.getState().airspace;
  expect(listNames(warnings.map(({ airspace }) => airspace))).toEqual(['BOX']);
});

test('gives a map only the airspace in its view', async () => {
  const { airspaces } = await library.loadView({ bbox: [140, -30.1, 140.1, -30], zoomLevel: 12 });

  expect(listNames(airspaces)).toEqual(['FAR 0']);
});

test('gives a crowded view 500 features', async () => {
  expect((await library.loadView(DISTANT_VIEW)).shape.features).toHaveLength(500);
});

test('gives a crowded view less than 300 KB, even at a close zoom', async () => {
  const { shape } = await library.loadView({ ...DISTANT_VIEW, zoomLevel: 14 });

  expect(JSON.stringify(shape).length).toBeLessThan(300_000);
});

describe('with a damaged row', () => {
  async function loadDamagedLibrary() {
    const damagedServices = await createTestServices();
    await damagedServices.airspaceLibrary.saveFile('home.txt', [BOX, { ...BOX, name: 'DAMAGED' }]);
    await damagedServices.database.runStatement(
      "UPDATE airspaces SET polygonJson = '[[4' WHERE name = 'DAMAGED'",
    );
    return (await restartApp(damagedServices)).airspaceLibrary.getLoadedState();
  }

  test('loads the other rows', async () => {
    expect(listNames((await loadDamagedLibrary()).index.airspaces)).toEqual(['BOX']);
  });

  test('counts it in its file', async () => {
    expect((await loadDamagedLibrary()).files[0].damagedCount).toBe(1);
  });
});
