import { detectImageFormat } from '../../domain/tiles/tileImage';
import { joinUri } from '../../utils/joinUri';

// A URL template has one extension, but a tile set can mix PNG, JPEG and WebP. Mapbox decodes a
// tile by its content.
const TILE_EXTENSION = '.png';
const TILE_URI_PATTERN = /\/(\d+)\/(\d+)\/(\d+)\.png$/;
const MAX_BLOCKING_MILLIS = 50;

/**
 * The layout of saved tiles: tiles/REGION_ID/LAYER/Z/X/Y.png, where LAYER is 'map' or 'terrain'.
 * Each region owns its directory, so deleting one never affects another.
 */
export function createTileFiles({ platform }) {
  const { clock, fileSystem } = platform;
  const rootUri = joinUri(fileSystem.documentDirectoryUri, 'tiles');
  const temporaryDirectoryUri = joinUri(fileSystem.cacheDirectoryUri, 'partial-tiles');
  let temporaryFileCount = 0;
  let lastYieldTime = 0;

  const getLayerUri = (regionId, layer) => `${rootUri}/${regionId}/${layer}`;

  function getTileUri(regionId, layer, { z, x, y }) {
    return `${getLayerUri(regionId, layer)}/${z}/${x}/${y}${TILE_EXTENSION}`;
  }

  /** File operations block JavaScript on a phone, so every long loop over them calls this. */
  async function yieldIfBusy() {
    if (clock.getMonotonicTime() - lastYieldTime > MAX_BLOCKING_MILLIS) {
      await clock.yieldToEventLoop();
      lastYieldTime = clock.getMonotonicTime();
    }
  }

  /** Calls visitDirectory(uri, fileEntries) for each directory of a tree, the deepest first. */
  async function walkTree(directoryUri, visitDirectory) {
    const entries = await fileSystem.listDirectory(directoryUri);
    for (const entry of entries.filter(({ isDirectory }) => isDirectory)) {
      await walkTree(entry.uri, visitDirectory);
    }
    await visitDirectory(
      directoryUri,
      entries.filter(({ isDirectory }) => !isDirectory),
    );
    await yieldIfBusy();
  }

  return {
    yieldIfBusy,
    getTileUri,

    /** Resolves with the URI of the tile in the first of `regions` that has it, or null. */
    async findTileUri(regions, layer, tile) {
      for (const region of regions) {
        const tileUri = getTileUri(region.id, layer, tile);
        if ((await fileSystem.getFileInfo(tileUri)) !== null) {
          return tileUri;
        }
      }
      return null;
    },

    /** Resolves with the bytes of a saved tile, or with null unless it is a whole image. */
    async readImage(tileUri) {
      const bytes = await fileSystem.readBytes(tileUri);
      return detectImageFormat(bytes) === null ? null : bytes;
    },

    getUrlTemplate: (regionId) => `${getLayerUri(regionId, 'map')}/{z}/{x}/{y}${TILE_EXTENSION}`,

    /** Awaits visitTile(tile, uri) for each saved tile of a region's layer, in no order. */
    visitTiles: (regionId, layer, visitTile) =>
      walkTree(getLayerUri(regionId, layer), async (_, fileEntries) => {
        for (const { uri } of fileEntries.filter((entry) => TILE_URI_PATTERN.test(entry.uri))) {
          const [z, x, y] = uri.match(TILE_URI_PATTERN).slice(1).map(Number);
          await visitTile({ z, x, y }, uri);
        }
      }),

    async listRegionIds() {
      const entries = await fileSystem.listDirectory(rootUri);
      return entries.filter((entry) => entry.isDirectory).map((entry) => entry.name);
    },

    deleteRegionFiles: (regionId) =>
      walkTree(joinUri(rootUri, regionId), (uri) => fileSystem.deleteEntry(uri)),

    /** A file is written at such a URI and then moved, so that a kill never leaves half of it. */
    createTemporaryUri() {
      temporaryFileCount += 1;
      return joinUri(temporaryDirectoryUri, `${temporaryFileCount}.part`);
    },

    deleteTemporaryFiles: () =>
      walkTree(temporaryDirectoryUri, (uri) => fileSystem.deleteEntry(uri)),
  };
}
