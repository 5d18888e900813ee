import { FIXTURE_ELEVATION_M, isTerrainUrl } from '../../fakes/createFakeTileHost';
import { createTestServices, killApp, launchHeadless } from '../../support/createTestServices';
import { createFix, LAUNCH_POSITION } from '../../support/fixes';
import { downloadTestRegion, runForDuration } from '../../support/regions';

const OUTSIDE_POSITION = { lat: 46, lon: 11 };

let services;

const getGroundElevation = () => services.live.store.getState().groundElevationM;

function addFix(position = LAUNCH_POSITION) {
  services.platform.clock.advanceTime(1000);
  const t = services.platform.clock.getTime();
  services.live.addSample({
    type: 'fix',
    t,
    fix: createFix({ ...position, t }),
    stream: 'task',
  });
}

beforeEach(async () => {
  services = await createTestServices();
});

test('gives an elevation inside a region and null outside it', async () => {
  await downloadTestRegion(services);

  expect(await services.terrain.loadElevations([LAUNCH_POSITION, OUTSIDE_POSITION])).toEqual([
    FIXTURE_ELEVATION_M,
    null,
  ]);
});

test('gives elevations on both sides of 180°', async () => {
  await downloadTestRegion(services, { bbox: [179.95, -16.9, -179.95, -16.85] });

  const positions = [179.99, -179.99].map((lon) => ({ lat: -16.87, lon }));

  expect(await services.terrain.loadElevations(positions)).toEqual([
    FIXTURE_ELEVATION_M,
    FIXTURE_ELEVATION_M,
  ]);
});

test('gives null for a damaged tile', async () => {
  await downloadTestRegion(services);
  const { fileSystem } = services.platform;
  fileSystem.listFileUris().forEach((uri) => fileSystem.putFile(uri, 'damaged'));

  expect(await services.terrain.loadElevations([LAUNCH_POSITION])).toEqual([null]);
});

test('reads each tile once for many positions in it', async () => {
  await downloadTestRegion(services);
  const readBytes = jest.spyOn(services.platform.fileSystem, 'readBytes');

  await services.terrain.loadElevations(Array(100).fill(LAUNCH_POSITION));

  expect(readBytes).toHaveBeenCalledTimes(1);
});

describe('along a parallel with one position in each tile, 7.5 km apart', () => {
  const listPositions = (count) =>
    Array.from({ length: count }, (_, index) => ({ lat: 47.305, lon: 1.05 + index / 10 }));

  beforeEach(() => downloadTestRegion(services, { bbox: [1, 47.3, 15, 47.31], maxZoom: 8 }));

  test('reads no tile again for a track of 300 km', async () => {
    await services.terrain.loadElevations(listPositions(41));
    const readBytes = jest.spyOn(services.platform.fileSystem, 'readBytes');

    await services.terrain.loadElevations(listPositions(41));

    expect(readBytes).not.toHaveBeenCalled();
  });

  test('keeps only the 64 newest tiles decoded', async () => {
    const positions = listPositions(140);

    await services.terrain.loadElevations(positions);

    expect(
      positions.filter((position) => services.terrain.getElevation(position) !== null),
    ).toEqual(positions.slice(-64));
  });

  test('reads no tile again for the coarse profile of a track of 1,000 km', async () => {
    await services.terrain.loadElevations(listPositions(140), { isCoarse: true });
    const readBytes = jest.spyOn(services.platform.fileSystem, 'readBytes');

    await services.terrain.loadElevations(listPositions(140), { isCoarse: true });

    expect(readBytes).not.toHaveBeenCalled();
  });

  test('keeps the tiles around the pilot while a long track is read', async () => {
    const positions = listPositions(140);
    await services.terrain.retainTiles(positions[0], { radiusM: 3000, target: null }, () => {});

    await services.terrain.loadElevations(positions);

    expect(services.terrain.getElevation(positions[0])).toBe(FIXTURE_ELEVATION_M);
  });
});

describe('the ground under the pilot', () => {
  async function flyOverSavedTerrain(position) {
    const regionId = await downloadTestRegion(services);
    addFix(position);
    await services.backgroundTasks.waitUntilIdle();
    return regionId;
  }

  test('has the elevation of the saved terrain', async () => {
    await flyOverSavedTerrain();

    expect(getGroundElevation()).toBe(FIXTURE_ELEVATION_M);
  });

  test('is not read from storage while the sample is processed', async () => {
    await downloadTestRegion(services);
    const readBytes = jest.spyOn(services.platform.fileSystem, 'readBytes');

    addFix();

    expect(readBytes).not.toHaveBeenCalled();
  });

  test('has no gap where two tiles meet at 11.4258° E', async () => {
    await flyOverSavedTerrain({ lat: 47.305, lon: 11.4257 });

    addFix({ lat: 47.305, lon: 11.4259 });

    expect(getGroundElevation()).toBe(FIXTURE_ELEVATION_M);
  });

  test('is unknown from the first fix outside the region', async () => {
    await flyOverSavedTerrain();

    addFix(OUTSIDE_POSITION);

    expect(getGroundElevation()).toBeNull();
  });

  test('is unknown once the fix has expired', async () => {
    await flyOverSavedTerrain();

    services.live.addSample({ type: 'tick', t: services.platform.clock.getTime() + 6000 });

    expect(getGroundElevation()).toBeNull();
  });

  test('is unknown once the region is deleted', async () => {
    const regionId = await flyOverSavedTerrain();

    await services.tileStore.cancelDownload(regionId);

    expect(getGroundElevation()).toBeNull();
  });

  test('becomes known when missing terrain is downloaded later', async () => {
    services.platform.tileHost.setFault(500, isTerrainUrl);
    const regionId = await downloadTestRegion(services);
    await runForDuration(services, 10_000);
    addFix();
    await services.backgroundTasks.waitUntilIdle();
    services.platform.tileHost.setFault(null);

    await services.tileStore.resumeDownload(regionId);
    await services.backgroundTasks.waitUntilIdle();

    expect(getGroundElevation()).toBe(FIXTURE_ELEVATION_M);
  });

  test('is known in a location task without the UI', async () => {
    await downloadTestRegion(services);
    killApp(services.platform);
    services = launchHeadless(services.platform);

    addFix();
    await services.backgroundTasks.waitUntilIdle();

    expect(getGroundElevation()).toBe(FIXTURE_ELEVATION_M);
  });
});
