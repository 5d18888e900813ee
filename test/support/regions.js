/**
 * Lies just inside the tile 10/544/358, around the test launch. It has one tile at each zoom up to
 * 10, 4 at zoom 11 and 16 at zoom 12, and 16 terrain tiles.
 */
export const TEST_SELECTION = {
  name: 'Karwendel',
  sourceId: 'topplusopen',
  bbox: [11.26, 47.29, 11.59, 47.51],
  minZoom: 8,
  maxZoom: 12,
};
export const MAP_TILE_COUNT = 31;
export const TOTAL_TILE_COUNT = 47;

/** Advances the clock in steps, between which pending downloads and retries proceed. */
export async function runForDuration({ platform }, durationMillis, stepMillis = 100) {
  await platform.clock.advanceTimeAsync(0);
  for (let elapsedMillis = 0; elapsedMillis < durationMillis; elapsedMillis += stepMillis) {
    await platform.clock.advanceTimeAsync(stepMillis);
  }
}

/** Queues a download, lets it run as far as it can without time passing, and returns its id. */
export async function downloadTestRegion({ platform, tileStore }, overrides) {
  const regionId = await tileStore.downloadRegion({ ...TEST_SELECTION, ...overrides });
  await platform.clock.advanceTimeAsync(0);
  return regionId;
}

/** Returns the bytes of each of a region's files, by its path in the region's directory. */
export function readRegionFiles({ platform: { fileSystem } }, regionId) {
  const directoryUri = `${fileSystem.documentDirectoryUri}tiles/${regionId}/`;
  return Object.fromEntries(
    fileSystem
      .listFileUris(directoryUri)
      .map((uri) => [uri.slice(directoryUri.length), fileSystem.getFileBytes(uri)]),
  );
}
