import { isTerrainUrl } from '../../fakes/createFakeTileHost';
import { createTestServices } from '../../support/createTestServices';
import {
  downloadTestRegion,
  MAP_TILE_COUNT,
  runForDuration,
  TOTAL_TILE_COUNT,
} from '../../support/regions';

let services;
let platform;

const getRegion = (regionId) => services.regionCatalog.getRegion(regionId);
const isZoom10Url = (url) => url.endsWith('/10/358/544.png');

async function downloadWithFault(fault, isAffected, durationMillis = 40_000) {
  platform.tileHost.setFault(fault, isAffected);
  const regionId = await downloadTestRegion(services);
  await runForDuration(services, durationMillis);
  return regionId;
}

beforeEach(async () => {
  services = await createTestServices();
  ({ platform } = services);
});

describe('a slow host', () => {
  test('still shows progress and the remaining time', async () => {
    await downloadWithFault('slow', undefined, 10_500);

    // Four tiles arrive every 2 s, so 20 are saved and 27 remain.
    expect(services.downloadQueue.store.getState().progress).toMatchObject({
      savedTileCount: 20,
      remainingMillis: expect.closeTo((27 * 10_500) / 20),
    });
  });

  test('is reported as stalled after 15 s without a tile', async () => {
    await downloadWithFault('timeout', undefined, 16_000);

    expect(services.downloadQueue.store.getState().progress.isStalled).toBe(true);
  });

  test('is not abandoned after ten minutes of timeouts', async () => {
    const regionId = await downloadWithFault('timeout', undefined, 600_000);

    platform.tileHost.setFault(null);
    await runForDuration(services, 40_000);

    expect(getRegion(regionId)).toMatchObject({ state: 'done', savedTileCount: TOTAL_TILE_COUNT });
  });

  test('keeps the region downloading while other tiles arrive', async () => {
    platform.tileHost.setFaultSelector((url) => (isZoom10Url(url) ? 'timeout' : 'slow'));
    const regionId = await downloadTestRegion(services, { maxZoom: 13 });

    await runForDuration(services, 58_000);

    expect(getRegion(regionId).state).toBe('downloading');
  });
});

describe('a connection that carries no data', () => {
  test('pauses the region', async () => {
    const regionId = await downloadWithFault('unreachable', undefined, 10_000);

    expect(getRegion(regionId)).toMatchObject({ state: 'paused', stopReason: 'unreachable' });
  });

  test('is tried again without any network event', async () => {
    const regionId = await downloadWithFault('unreachable', undefined, 10_000);

    platform.tileHost.setFault(null);
    await runForDuration(services, 30_000);

    expect(getRegion(regionId).state).toBe('done');
  });
});

describe('network loss', () => {
  test('pauses the running and the queued region', async () => {
    await downloadWithFault('slow', undefined, 4000);
    await downloadTestRegion(services);

    await platform.network.setConnected(false);
    await services.backgroundTasks.waitUntilIdle();

    const pausedState = { state: 'paused', stopReason: 'offline' };
    expect(services.regionCatalog.listRegions()).toMatchObject([pausedState, pausedState]);
  });

  test('ends with a resume that requests no saved tile again', async () => {
    const regionId = await downloadWithFault('slow', undefined, 4000);
    await platform.network.setConnected(false);
    const savedUrls = platform.downloads.takeRequestedUrls().slice(0, 8);

    await platform.network.setConnected(true);
    await runForDuration(services, 30_000);

    expect(getRegion(regionId).state).toBe('done');
    expect(platform.downloads.takeRequestedUrls().filter((url) => savedUrls.includes(url))).toEqual(
      [],
    );
  });

  test('is explained when the user resumes', async () => {
    const regionId = await downloadWithFault('slow', undefined, 4000);
    await platform.network.setConnected(false);

    await services.tileStore.resumeDownload(regionId);

    expect(services.messages.store.getState().message.key).toBe('maps.waitingForNetwork');
  });

  test('does not end a pause by the user', async () => {
    const regionId = await downloadWithFault('slow', undefined, 4000);
    await services.tileStore.pauseDownload(regionId);

    await platform.network.setConnected(false);
    await platform.network.setConnected(true);
    await services.backgroundTasks.waitUntilIdle();

    expect(getRegion(regionId)).toMatchObject({ state: 'paused', stopReason: 'user' });
  });
});

describe.each([
  ['map', undefined],
  ['terrain', isTerrainUrl],
])('a %s download that is cut off in the background', (_, isAffected) => {
  test('continues in the foreground', async () => {
    await platform.appState.setActive(false);
    const regionId = await downloadWithFault('unreachable', isAffected, 10_000);

    platform.tileHost.setFault(null);
    await platform.appState.setActive(true);
    await services.backgroundTasks.waitUntilIdle();

    expect(getRegion(regionId)).toMatchObject({ state: 'done', savedTileCount: TOTAL_TILE_COUNT });
  });
});

describe.each([
  [204, 'missingTiles'],
  [404, 'missingTiles'],
  [429, 'rateLimited'],
  [500, 'refused'],
  ['html', 'notImage'],
  ['truncated', 'notImage'],
])('the response %s', (fault, stopReason) => {
  test('is retried three times', async () => {
    await downloadWithFault(fault, isZoom10Url);

    expect(platform.downloads.takeRequestedUrls().filter(isZoom10Url)).toHaveLength(4);
  });

  test(`fails the region as ${stopReason}`, async () => {
    const regionId = await downloadWithFault(fault, isZoom10Url);

    expect(getRegion(regionId)).toMatchObject({ state: 'failed', stopReason });
  });

  test('is never kept as a file', async () => {
    await downloadWithFault(fault);

    expect(platform.fileSystem.listFileUris()).toEqual([]);
  });
});

describe('refusals', () => {
  test('are retried after 1, 2 and 4 s', async () => {
    const requestTimes = [];

    await downloadWithFault(
      500,
      (url) => isZoom10Url(url) && requestTimes.push(platform.clock.getMonotonicTime()),
    );

    expect(requestTimes).toEqual([0, 1000, 3000, 7000]);
  });

  test('with status 404 let all other tiles finish', async () => {
    const regionId = await downloadWithFault(404, isZoom10Url);

    expect(getRegion(regionId).savedTileCount).toBe(TOTAL_TILE_COUNT - 1);
  });

  test('with status 500 stop the requests for further tiles', async () => {
    await downloadWithFault(500);

    expect(new Set(platform.downloads.takeRequestedUrls()).size).toBe(4);
  });

  test('leave only the refused tile for a retry', async () => {
    const regionId = await downloadWithFault(404, isZoom10Url);
    platform.tileHost.setFault(null);
    platform.downloads.takeRequestedUrls();

    await services.tileStore.resumeDownload(regionId);
    await services.backgroundTasks.waitUntilIdle();

    expect(getRegion(regionId).state).toBe('done');
    expect(platform.downloads.takeRequestedUrls().map(isZoom10Url)).toEqual([true]);
  });
});

test('a source without any tile is reported as no map', async () => {
  const regionId = await downloadWithFault(404, (url) => !isTerrainUrl(url));

  expect(getRegion(regionId)).toMatchObject({ state: 'failed', stopReason: 'noMapTiles' });
});

test('a transfer that breaks off leaves no partial file', async () => {
  await downloadWithFault('reset', undefined, 10_000);

  expect(platform.fileSystem.listFileUris()).toEqual([]);
});

describe('a failing terrain host', () => {
  test.each([404, 500, 'html', 'unreachable'])('does not fail the map with %s', async (fault) => {
    const regionId = await downloadWithFault(fault, isTerrainUrl);

    expect(getRegion(regionId)).toMatchObject({ state: 'done', savedTileCount: MAP_TILE_COUNT });
  });

  test('is not abandoned after ten minutes of timeouts', async () => {
    const regionId = await downloadWithFault('timeout', isTerrainUrl, 600_000);

    platform.tileHost.setFault(null);
    await runForDuration(services, 40_000);

    expect(getRegion(regionId)).toMatchObject({ state: 'done', savedTileCount: TOTAL_TILE_COUNT });
  });

  test('is also named when map tiles are absent', async () => {
    const regionId = await downloadWithFault(404, (url) => isTerrainUrl(url) || isZoom10Url(url));

    expect(getRegion(regionId).stopReason).toBe('missingTilesAndTerrain');
  });

  test('is reported to the user', async () => {
    await downloadWithFault(500, isTerrainUrl);

    expect(services.messages.store.getState().message.key).toBe('maps.regionSavedWithoutTerrain');
  });
});

describe('a full disk', () => {
  async function fillDiskDuringDownload() {
    const regionId = await downloadWithFault('slow', undefined, 4000);
    platform.disk.setFull(true);
    await runForDuration(services, 4000);
    return regionId;
  }

  test('fails the region and keeps its saved tiles', async () => {
    const regionId = await fillDiskDuringDownload();

    expect(getRegion(regionId)).toMatchObject({ state: 'failed', stopReason: 'storageFull' });
    expect(platform.fileSystem.listFileUris()).toHaveLength(8);
  });

  test('allows a retry once there is space', async () => {
    const regionId = await fillDiskDuringDownload();
    platform.disk.setFull(false);

    await services.tileStore.resumeDownload(regionId);
    await runForDuration(services, 30_000);

    expect(getRegion(regionId)).toMatchObject({ state: 'done', savedTileCount: TOTAL_TILE_COUNT });
  });

  test('is prevented by stopping inside the space reserved for recording', async () => {
    platform.tileHost.setFault('slow');
    const regionId = await downloadTestRegion(services, { sourceId: 'eox-osm', maxZoom: 14 });

    platform.disk.setFreeBytes(99 * 1024 * 1024);
    await runForDuration(services, 200_000, 1000);

    expect(getRegion(regionId)).toMatchObject({ state: 'failed', stopReason: 'storageFull' });
  });
});
