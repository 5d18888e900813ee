import { createTestServices, restartApp } from '../../support/createTestServices';
import { buildMbtiles, createTileRow } from '../../support/mbtiles';
import {
  downloadTestRegion,
  readRegionFiles,
  runForDuration,
  TOTAL_TILE_COUNT,
} from '../../support/regions';

const PACKAGE_URI = 'file:///app/Library/Caches/package.mbtiles';

// Two map tiles and one terrain tile.
const SMALL_SELECTION = { sourceId: 'basemap-de', bbox: [11.3, 47.3, 11.31, 47.31], maxZoom: 8 };

/**
 * Kills `operation` at its first write, on a new phone at its second, and so on until it finishes.
 * Resolves with the services of each phone after a restart.
 */
async function killAtEveryWrite(operation, arrangePhone = () => {}) {
  const restartedServices = [];
  let wasKilled = true;
  for (let writeCount = 0; wasKilled; writeCount += 1) {
    const services = await createTestServices();
    const arrangedValue = await arrangePhone(services);
    wasKilled = await Promise.race([
      services.platform.disk.killAfterWrites(writeCount).then(() => true),
      operation(services, arrangedValue).then(() => false),
    ]);
    await services.platform.clock.advanceTimeAsync(0);
    const restarted = await restartApp(services);
    await restarted.backgroundTasks.waitUntilIdle();
    restartedServices.push(restarted);
  }
  return restartedServices;
}

/** Returns the distinct states that the phones are in, such as "1 regions, 3 files". */
function describeOutcomes(servicesList) {
  const outcomes = servicesList.map(({ platform, regionCatalog }) => {
    const fileUris = platform.fileSystem.listFileUris().filter((uri) => uri !== PACKAGE_URI);
    return `${regionCatalog.listRegions().length} regions, ${fileUris.length} files`;
  });
  return [...new Set(outcomes)];
}

describe('a kill during a download', () => {
  async function killDuringDownload() {
    const services = await createTestServices();
    services.platform.tileHost.setFault('slow');
    const regionId = await downloadTestRegion(services);
    await runForDuration(services, 6000);
    return { services: await restartApp(services), regionId };
  }

  test('leaves the region paused at its last checkpoint', async () => {
    const { services, regionId } = await killDuringDownload();

    expect(services.regionCatalog.getRegion(regionId)).toMatchObject({
      state: 'paused',
      stopReason: 'interrupted',
      savedTileCount: 8,
    });
  });

  test('is resumed without a request for a saved tile', async () => {
    const { services, regionId } = await killDuringDownload();
    services.platform.downloads.takeRequestedUrls();

    await services.tileStore.resumeDownload(regionId);
    await runForDuration(services, 30_000);

    expect(services.platform.downloads.takeRequestedUrls()).toHaveLength(TOTAL_TILE_COUNT - 12);
  });

  test('with a power loss is resumed by replacing the empty files', async () => {
    const { services, regionId } = await killDuringDownload();
    const { fileSystem } = services.platform;
    const [tileUri] = fileSystem.listFileUris();
    const expectedBytes = fileSystem.getFileBytes(tileUri);
    fileSystem.putFile(tileUri, '');

    await services.tileStore.resumeDownload(regionId);
    await runForDuration(services, 30_000);

    expect(fileSystem.getFileBytes(tileUri)).toEqual(expectedBytes);
  });

  test('at any write ends with the same files as an undisturbed download', async () => {
    const servicesList = await killAtEveryWrite((services) =>
      downloadTestRegion(services, SMALL_SELECTION),
    );

    const fileSets = [];
    for (const services of servicesList.slice(1)) {
      const [{ id }] = services.regionCatalog.listRegions();
      await services.tileStore.resumeDownload(id);
      await services.backgroundTasks.waitUntilIdle();
      fileSets.push(readRegionFiles(services, id));
    }

    expect(describeOutcomes(servicesList)).toEqual(['0 regions, 0 files', '1 regions, 3 files']);
    expect(fileSets).toEqual(fileSets.map(() => fileSets.at(-1)));
  });
});

test('a download that the network paused continues at the next launch', async () => {
  const services = await createTestServices();
  services.platform.tileHost.setFault('unreachable');
  const regionId = await downloadTestRegion(services);
  await runForDuration(services, 10_000);
  services.platform.tileHost.setFault(null);

  const { backgroundTasks, regionCatalog } = await restartApp(services);
  await backgroundTasks.waitUntilIdle();

  expect(regionCatalog.getRegion(regionId).state).toBe('done');
});

test('a kill at any write of an import leaves the whole package or nothing', async () => {
  const bytes = await buildMbtiles({
    rows: [createTileRow(8, 136, 166), createTileRow(9, 272, 332)],
  });

  const servicesList = await killAtEveryWrite(
    ({ regionPackages }) =>
      regionPackages.importPackage({
        fileName: 'map.mbtiles',
        fileUri: PACKAGE_URI,
        reportProgress() {},
      }),
    ({ platform }) => platform.fileSystem.putFile(PACKAGE_URI, bytes),
  );

  expect(describeOutcomes(servicesList)).toEqual(['0 regions, 0 files', '1 regions, 2 files']);
});

test('a kill at any write of a deletion leaves the whole region or nothing', async () => {
  const servicesList = await killAtEveryWrite(
    ({ tileStore }, regionId) => tileStore.cancelDownload(regionId),
    (services) => downloadTestRegion(services, SMALL_SELECTION),
  );

  expect(describeOutcomes(servicesList)).toEqual(['1 regions, 3 files', '0 regions, 0 files']);
});

test('a kill at any write of an export leaves no temporary file', async () => {
  const servicesList = await killAtEveryWrite(
    ({ regionPackages }, regionId) =>
      regionPackages.exportPackage({ regionId, fileUri: PACKAGE_URI, reportProgress() {} }),
    (services) => downloadTestRegion(services, SMALL_SELECTION),
  );

  expect(describeOutcomes(servicesList)).toEqual(['1 regions, 3 files']);
});

test('a region whose files another app has deleted is no longer listed as saved', async () => {
  const services = await createTestServices();
  const regionId = await downloadTestRegion(services, SMALL_SELECTION);
  await services.platform.fileSystem.deleteEntry('file:///app/Documents/tiles');

  const { regionCatalog } = await restartApp(services);

  expect(regionCatalog.getRegion(regionId)).toMatchObject({
    state: 'failed',
    stopReason: 'filesMissing',
  });
});

test("the cleanup keeps the user's own files in the tiles directory", async () => {
  const services = await createTestServices();
  const fileUri = 'file:///app/Documents/tiles/notes/launch.txt';
  services.platform.fileSystem.putFile(fileUri, 'South-east wind only');

  const { backgroundTasks } = await restartApp(services);
  await backgroundTasks.waitUntilIdle();

  expect(services.platform.fileSystem.listFileUris()).toEqual([fileUri]);
});
