import { createMapTile } from '../../fakes/tileImages';
import { createTestServices, restartApp } from '../../support/createTestServices';
import {
  downloadTestRegion,
  readRegionFiles,
  runForDuration,
  TEST_SELECTION,
  TOTAL_TILE_COUNT,
} from '../../support/regions';

const TOPPLUS_URL =
  'https://sgx.geodatenzentrum.de/wmts_topplus_open/tile/1.0.0/web/default/WEBMERCATOR';
const AUSTRIA_BBOX = [9.53, 46.37, 17.17, 49.02];
const ANNECY_BBOX = [6.1, 45.8, 6.3, 45.9];
const MEGABYTE = 1024 * 1024;

let services;
let platform;
let tileStore;

const getRegion = (regionId) => services.regionCatalog.getRegion(regionId);

beforeEach(async () => {
  services = await createTestServices();
  ({ platform, tileStore } = services);
});

describe('estimate', () => {
  test('counts map, overview and terrain tiles', () => {
    expect(tileStore.estimateRegion(TEST_SELECTION).tileCount).toBe(TOTAL_TILE_COUNT);
  });

  test('sizes map tiles at 35 KB and terrain tiles at 100 KB', () => {
    expect(tileStore.estimateRegion(TEST_SELECTION).bytes).toBe((31 * 35 + 16 * 100) * 1024);
  });
});

describe('download', () => {
  test('saves one file for each estimated tile', async () => {
    const regionId = await downloadTestRegion(services);

    expect(getRegion(regionId)).toMatchObject({ state: 'done', savedTileCount: TOTAL_TILE_COUNT });
    expect(platform.fileSystem.listFileUris()).toHaveLength(TOTAL_TILE_COUNT);
  });

  test('stores a tile under z/x/y although the host orders its URL z/y/x', async () => {
    const regionId = await downloadTestRegion(services);

    expect(readRegionFiles(services, regionId)['map/10/544/358.png']).toEqual(
      createMapTile(`${TOPPLUS_URL}/10/358/544.png`),
    );
  });

  test('records the size of the saved files', async () => {
    const regionId = await downloadTestRegion(services);

    const files = Object.values(readRegionFiles(services, regionId));
    expect(getRegion(regionId).bytes).toBe(Buffer.concat(files).length);
  });

  test('saves both sides of a region across 180°', async () => {
    const regionId = await downloadTestRegion(services, {
      bbox: [179.95, -16.9, -179.95, -16.85],
      minZoom: 10,
      maxZoom: 10,
    });

    const paths = Object.keys(readRegionFiles(services, regionId));
    expect(paths.filter((path) => path.startsWith('map/10/'))).toEqual([
      'map/10/0/560.png',
      'map/10/1023/560.png',
    ]);
  });

  test("requests no zoom outside the source's range", async () => {
    await downloadTestRegion(services, {
      sourceId: 'faa-vfr-sectional',
      bbox: [-111.9, 40.45, -111.89, 40.46],
      minZoom: 3,
      maxZoom: 16,
    });

    const zooms = platform.downloads
      .takeRequestedUrls()
      .flatMap((url) => url.match(/MapServer\/tile\/(\d+)/)?.[1] ?? []);
    expect([...new Set(zooms)]).toEqual(['8', '9', '10', '11', '12']);
  });

  test("cuts the area to the source's bounds", async () => {
    const regionId = await downloadTestRegion(services, {
      sourceId: 'basemap-at',
      bbox: [9, 47.2, 9.6, 47.3],
    });

    expect(getRegion(regionId).bbox).toEqual([9.53, 47.2, 9.6, 47.3]);
  });

  test('runs four requests at a time', async () => {
    platform.tileHost.setFault('slow');

    await downloadTestRegion(services);

    expect(platform.downloads.takeRequestedUrls()).toHaveLength(4);
  });

  test('publishes progress at most four times a second', async () => {
    platform.tileHost.setTileLoader(
      (url) =>
        new Promise((resolve) =>
          platform.clock.startTimeout(() => resolve(createMapTile(url)), 20),
        ),
    );
    const listener = jest.fn();
    await downloadTestRegion(services, { sourceId: 'eox-osm', maxZoom: 15 });
    [services.downloadQueue, services.regionCatalog].forEach(({ store }) =>
      store.subscribe(listener),
    );

    await runForDuration(services, 2000, 20);

    expect(services.downloadQueue.store.getState().progress.savedTileCount).toBeGreaterThan(350);
    expect(listener.mock.calls.length).toBeLessThanOrEqual(8);
  });

  test('keeps the screen awake while it runs', async () => {
    platform.tileHost.setFault('slow');

    await downloadTestRegion(services);

    expect(platform.display.isKeptAwake()).toBe(true);
  });

  test('releases keep-awake when it has finished', async () => {
    await downloadTestRegion(services);

    expect(platform.display.isKeptAwake()).toBe(false);
  });
});

describe('refusal', () => {
  test.each([
    ['tooLarge', { sourceId: 'eox-osm', bbox: AUSTRIA_BBOX, minZoom: 3, maxZoom: 16 }, () => {}],
    ['outsideCoverage', { sourceId: 'basemap-at', bbox: ANNECY_BBOX }, () => {}],
    ['storageShort', {}, () => platform.disk.setFreeBytes(101 * MEGABYTE)],
    ['offline', {}, () => platform.network.setConnected(false)],
  ])('names the cause %s before any request', async (cause, overrides, arrangePhone) => {
    await arrangePhone();

    const regionId = await downloadTestRegion(services, overrides);

    expect(regionId).toBeNull();
    expect(services.messages.store.getState().message.key).toBe(`maps.refusals.${cause}`);
    expect(platform.downloads.takeRequestedUrls()).toEqual([]);
  });
});

describe('queue', () => {
  beforeEach(() => platform.tileHost.setFault('slow'));

  test('holds a second region until the first has finished', async () => {
    await downloadTestRegion(services);

    const secondId = await downloadTestRegion(services, { bbox: ANNECY_BBOX });

    expect(getRegion(secondId).state).toBe('queued');
  });

  test('starts the next region when the running one is paused', async () => {
    const firstId = await downloadTestRegion(services);
    const secondId = await downloadTestRegion(services, { bbox: ANNECY_BBOX });

    await tileStore.pauseDownload(firstId);

    expect(getRegion(secondId).state).toBe('downloading');
  });

  test('requests nothing while paused', async () => {
    const regionId = await downloadTestRegion(services);
    await tileStore.pauseDownload(regionId);
    platform.downloads.takeRequestedUrls();

    await runForDuration(services, 60_000, 1000);

    expect(platform.downloads.takeRequestedUrls()).toEqual([]);
  });

  test('resumes with only the tiles that are not saved', async () => {
    const regionId = await downloadTestRegion(services);
    await runForDuration(services, 6000);
    await tileStore.pauseDownload(regionId);
    platform.downloads.takeRequestedUrls();
    platform.tileHost.setFault(null);

    await tileStore.resumeDownload(regionId);
    await services.backgroundTasks.waitUntilIdle();

    expect(getRegion(regionId).state).toBe('done');
    expect(platform.downloads.takeRequestedUrls()).toHaveLength(TOTAL_TILE_COUNT - 12);
  });

  test('finishes a region that is resumed before its pause has settled', async () => {
    const regionId = await downloadTestRegion(services);

    await Promise.all([tileStore.pauseDownload(regionId), tileStore.resumeDownload(regionId)]);
    await runForDuration(services, 30_000, 1000);

    expect(getRegion(regionId)).toMatchObject({ state: 'done', savedTileCount: TOTAL_TILE_COUNT });
  });

  test('leaves no region and no file after a cancellation', async () => {
    const regionId = await downloadTestRegion(services);
    await runForDuration(services, 6000);

    await tileStore.cancelDownload(regionId);
    await runForDuration(services, 6000);

    expect(services.regionCatalog.listRegions()).toEqual([]);
    expect(platform.fileSystem.listFileUris()).toEqual([]);
  });
});

describe('saved regions', () => {
  const TILE = { z: 10, x: 544, y: 358 };

  test('can be read offline after a restart', async () => {
    await downloadTestRegion(services);
    await platform.network.setConnected(false);

    const restartedServices = await restartApp(services);

    expect(await restartedServices.tileStore.readTile('topplusopen', TILE)).toEqual(
      createMapTile(`${TOPPLUS_URL}/10/358/544.png`),
    );
  });

  test('have no tile of another source', async () => {
    await downloadTestRegion(services);

    expect(await tileStore.readTile('eox-osm', TILE)).toBeNull();
  });

  test('supply the tiles of an overlapping download without a request', async () => {
    await downloadTestRegion(services);
    platform.downloads.takeRequestedUrls();

    const regionId = await downloadTestRegion(services, { bbox: [11.3, 47.3, 11.4, 47.4] });

    expect(getRegion(regionId).state).toBe('done');
    expect(platform.downloads.takeRequestedUrls()).toEqual([]);
  });

  test('never supply an aeronautical chart, which may have expired', async () => {
    const chart = {
      sourceId: 'faa-vfr-sectional',
      bbox: [-111.9, 40.45, -111.89, 40.46],
      maxZoom: 8,
    };
    await downloadTestRegion(services, chart);
    platform.downloads.takeRequestedUrls();

    await downloadTestRegion(services, chart);

    expect(platform.downloads.takeRequestedUrls()).toEqual([
      expect.stringContaining('VFR_Sectional'),
    ]);
  });

  test('stay complete when an overlapping region is deleted', async () => {
    const firstId = await downloadTestRegion(services);
    const expectedFiles = readRegionFiles(services, firstId);
    const secondId = await downloadTestRegion(services);

    await tileStore.cancelDownload(firstId);

    expect(readRegionFiles(services, secondId)).toEqual(expectedFiles);
  });

  test('keep a new name after a restart', async () => {
    const regionId = await downloadTestRegion(services);

    await services.regionCatalog.renameRegion(regionId, "Col d'Izoard");

    expect((await restartApp(services)).regionCatalog.getRegion(regionId).name).toBe(
      "Col d'Izoard",
    );
  });
});
