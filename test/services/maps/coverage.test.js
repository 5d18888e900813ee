import { isTerrainUrl } from '../../fakes/createFakeTileHost';
import { createTestServices } from '../../support/createTestServices';
import { downloadTestRegion, runForDuration } from '../../support/regions';

const AREA = { name: 'Launch', bbox: [11.35, 47.35, 11.5, 47.45] };

let services;
let tileStore;

async function downloadArea(area = AREA) {
  const regionId = await tileStore.downloadArea(area);
  await services.platform.clock.advanceTimeAsync(0);
  return services.regionCatalog.getRegion(regionId);
}

beforeEach(async () => {
  services = await createTestServices();
  ({ tileStore } = services);
});

describe('measureCoverage', () => {
  test('finds nothing without regions', async () => {
    const coverage = await tileStore.measureCoverage(AREA.bbox);

    expect(coverage).toMatchObject({ mapFraction: 0, terrainFraction: 0, isDownloading: false });
    expect(coverage.missingBytes).toBeGreaterThan(0);
  });

  test('finds half of an area that lies half in a region', async () => {
    await downloadTestRegion(services);

    expect(await tileStore.measureCoverage([11.49, 47.35, 11.69, 47.45])).toMatchObject({
      mapFraction: 0.5,
      terrainFraction: 0.5,
    });
  });

  test('does not count a map that is too coarse to navigate by', async () => {
    await downloadTestRegion(services, { maxZoom: 10 });

    expect((await tileStore.measureCoverage(AREA.bbox)).mapFraction).toBe(0);
  });

  test('counts a region of another source', async () => {
    await downloadTestRegion(services, { sourceId: 'basemap-at' });

    expect((await tileStore.measureCoverage(AREA.bbox)).mapFraction).toBe(1);
  });

  test('does not count the tiles that a running download has yet to save', async () => {
    services.platform.tileHost.setFault('slow');
    await downloadArea();

    expect(await tileStore.measureCoverage(AREA.bbox)).toMatchObject({
      mapFraction: 0,
      isDownloading: true,
    });
  });

  test('does not count terrain whose download failed', async () => {
    services.platform.tileHost.setFault(500, isTerrainUrl);
    await downloadArea();
    await runForDuration(services, 10_000);

    expect(await tileStore.measureCoverage(AREA.bbox)).toMatchObject({
      mapFraction: 1,
      terrainFraction: 0,
    });
  });
});

describe('downloadArea', () => {
  test.each([
    ['in the Alps', AREA.bbox],
    ['across 180°', [179.95, -16.9, 180.05, -16.8]],
  ])('completes the coverage of an area %s', async (_, bbox) => {
    await downloadArea({ ...AREA, bbox });

    expect(await tileStore.measureCoverage(bbox)).toMatchObject({
      mapFraction: 1,
      terrainFraction: 1,
      missingBytes: 0,
    });
  });

  test("uses the Fly screen's source", async () => {
    await services.mapSources.selectSource('basemap-at');

    expect(await downloadArea()).toMatchObject({ sourceId: 'basemap-at', minZoom: 8, maxZoom: 13 });
  });

  test("uses the default source where the Fly screen's has no map", async () => {
    await services.mapSources.selectSource('usgs-topo');

    expect((await downloadArea()).sourceId).toBe('topplusopen');
  });

  test("uses the default source after the Fly screen's has lacked tiles of the area", async () => {
    await services.mapSources.selectSource('basemap-at');
    services.platform.tileHost.setFault(404, (url) => url.includes('/13/'));
    await downloadArea();
    await runForDuration(services, 30_000);

    expect((await downloadArea()).sourceId).toBe('topplusopen');
  });

  test('lowers the zoom until a large area fits the limit', async () => {
    services.platform.tileHost.setFault('slow');

    // About 81,000 tiles at zoom 13 and 20,000 at zoom 12.
    expect((await downloadArea({ ...AREA, bbox: [4, 43, 17, 51] })).maxZoom).toBe(12);
  });

  test('continues a paused download of the area and adds no second one', async () => {
    services.platform.tileHost.setFault('slow');
    await tileStore.pauseDownload((await downloadArea()).id);
    services.platform.tileHost.setFault(null);

    await downloadArea();

    expect(services.regionCatalog.listRegions()).toMatchObject([{ state: 'done' }]);
  });

  test('does not continue a download that is too coarse to complete the coverage', async () => {
    services.platform.tileHost.setFault('slow');
    await tileStore.pauseDownload(await downloadTestRegion(services, { maxZoom: 9 }));

    expect((await downloadArea()).maxZoom).toBe(13);
  });
});
