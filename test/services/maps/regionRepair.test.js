import { isTerrainUrl } from '../../fakes/createFakeTileHost';
import { createTestServices, restartApp } from '../../support/createTestServices';
import { importPickedFile } from '../../support/files';
import {
  downloadTestRegion,
  MAP_TILE_COUNT,
  runForDuration,
  TEST_SELECTION,
  TOTAL_TILE_COUNT,
} from '../../support/regions';

const INNER_BBOX = [11.3, 47.32, 11.55, 47.48];

let services;

const getRegion = (regionId) => services.regionCatalog.getRegion(regionId);

beforeEach(async () => {
  services = await createTestServices();
});

async function downloadWithFault(fault, isAffected) {
  services.platform.tileHost.setFault(fault, isAffected);
  const regionId = await downloadTestRegion(services);
  await runForDuration(services, 20_000);
  services.platform.tileHost.setFault(null);
  return regionId;
}

function truncateTiles(pathPart) {
  const { fileSystem } = services.platform;
  for (const uri of fileSystem.listFileUris().filter((uri) => uri.includes(pathPart))) {
    fileSystem.putFile(uri, fileSystem.getFileBytes(uri).slice(0, 40));
  }
}

async function exportAndImport(regionId) {
  const { fileSystem } = services.platform;
  const fileUri = `${fileSystem.cacheDirectoryUri}region.mbtiles`;
  await services.regionPackages.exportPackage({ regionId, fileUri, reportProgress: () => {} });
  await importPickedFile(services, 'region', fileSystem.getFileBytes(fileUri));
  return services.regionCatalog.listRegions().find(({ origin }) => origin === 'package');
}

describe('cancelling the download of missing terrain', () => {
  async function startTerrainDownload() {
    const regionId = await downloadWithFault(500, isTerrainUrl);
    services.platform.tileHost.setFault('slow');
    await services.tileStore.resumeDownload(regionId);
    return regionId;
  }

  test('keeps the map', async () => {
    const regionId = await startTerrainDownload();

    await services.tileStore.cancelDownload(regionId);

    expect(getRegion(regionId)).toMatchObject({ state: 'done', savedTileCount: MAP_TILE_COUNT });
  });

  test('keeps the map after a restart too', async () => {
    const regionId = await startTerrainDownload();
    await runForDuration(services, 1000);
    services = await restartApp(services);

    await services.tileStore.cancelDownload(regionId);

    expect(getRegion(regionId).state).toBe('done');
  });
});

describe('truncated tiles', () => {
  let regionId;

  beforeEach(async () => {
    regionId = await downloadTestRegion(services);
    truncateTiles('/12/');
  });

  test('do not count as coverage', async () => {
    expect(await services.tileStore.measureCoverage(INNER_BBOX)).toMatchObject({
      mapFraction: 0,
      terrainFraction: 0,
    });
  });

  test('mark their region as damaged', async () => {
    await services.tileStore.measureCoverage(INNER_BBOX);

    expect(getRegion(regionId)).toMatchObject({ state: 'failed', stopReason: 'damaged' });
  });

  test('are all downloaded again by a retry', async () => {
    await services.tileStore.measureCoverage([11.3, 47.32, 11.31, 47.33]);

    await services.tileStore.resumeDownload(regionId);
    await runForDuration(services, 1000);

    expect(await services.tileStore.measureCoverage(TEST_SELECTION.bbox)).toMatchObject({
      mapFraction: 1,
      terrainFraction: 1,
    });
  });
});

describe('the package of', () => {
  test('an unfinished region is listed with the zooms and tiles that it has', async () => {
    const regionId = await downloadWithFault(500, (url) => url.includes('/12/'));

    expect(await exportAndImport(regionId)).toMatchObject({
      stopReason: 'incompletePackage',
      maxZoom: 11,
      savedTileCount: 15,
      tileCount: TOTAL_TILE_COUNT,
    });
  });

  test('a region without terrain is a finished map that lacks tiles', async () => {
    const regionId = await downloadWithFault(500, isTerrainUrl);

    expect(await exportAndImport(regionId)).toMatchObject({
      state: 'done',
      savedTileCount: MAP_TILE_COUNT,
      tileCount: TOTAL_TILE_COUNT,
    });
  });

  test('a region with a truncated tile lacks only that tile', async () => {
    const regionId = await downloadTestRegion(services);
    truncateTiles('/map/10/');

    expect((await exportAndImport(regionId)).savedTileCount).toBe(TOTAL_TILE_COUNT - 1);
  });

  test('a region without a map is not written', async () => {
    const regionId = await downloadWithFault(404, (url) => !isTerrainUrl(url));

    await expect(exportAndImport(regionId)).rejects.toMatchObject({
      code: 'maps.errors.nothingToExport',
    });
  });
});
