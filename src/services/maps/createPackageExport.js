import {
  createPackageSchema,
  insertMetadata,
  insertTiles,
  TILE_BATCH_SIZE,
} from '../../database/mbtilesQueries';
import { RESERVED_BYTES } from '../../domain/tiles/regionPlan';
import { detectImageFormat } from '../../domain/tiles/tileImage';
import { FormatError } from '../../formats/FormatError';
import { buildMbtilesMetadata } from '../../formats/mbtiles/mbtilesMetadata';

/** Exports regions as MBTiles packages. */
export function createPackageExport({ platform, regionCatalog, tileFiles }) {
  const { fileSystem, sqliteFiles } = platform;

  async function writePackage(connection, region, reportProgress) {
    let writtenTileCount = 0;
    let imageFormat = null;

    /** Resolves with the Set of zooms written. A damaged tile is left out, or the import would fail. */
    async function writeLayer(layer, packageLayer) {
      const batch = [];
      const zooms = new Set();
      async function flushBatch() {
        writtenTileCount += batch.length;
        await insertTiles(connection, packageLayer, batch.splice(0));
        await reportProgress(Math.min(writtenTileCount / region.savedTileCount, 1));
      }
      await tileFiles.visitTiles(region.id, layer, async (tile, tileUri) => {
        const bytes = await tileFiles.readImage(tileUri);
        if (bytes !== null) {
          imageFormat ??= detectImageFormat(bytes);
          zooms.add(tile.z);
          batch.push({ ...tile, bytes });
        }
        if (batch.length === TILE_BATCH_SIZE) {
          await flushBatch();
        }
      });
      await flushBatch();
      return zooms;
    }

    await createPackageSchema(connection);
    // A region without a map has its terrain in the standard table, where other programs find it.
    const isTerrain = region.sourceId === null;
    const zooms = await writeLayer(isTerrain ? 'terrain' : 'map', 'map');
    if (zooms.size === 0) {
      throw new FormatError('maps.errors.nothingToExport', `Region ${region.id} has no map tile`);
    }
    if (!isTerrain) {
      await writeLayer('terrain', 'terrain');
    }
    const contents = {
      imageFormat,
      minZoom: Math.min(...zooms),
      maxZoom: Math.max(...zooms),
      missingTileCount: Math.max(region.tileCount - writtenTileCount, 0),
      lacksOnlyTerrain: region.state === 'done' && writtenTileCount >= region.savedTileCount,
    };
    await insertMetadata(connection, buildMbtilesMetadata(region, contents));
  }

  return {
    /** Writes the region's tiles and terrain to fileUri. A failure leaves no file. */
    async exportPackage({ regionId, fileUri, reportProgress }) {
      const region = regionCatalog.getRegion(regionId);
      if (region.bytes + RESERVED_BYTES > (await fileSystem.getFreeBytes())) {
        throw new Error(`Not enough space for a package of ${region.bytes} bytes`);
      }
      const temporaryUri = tileFiles.createTemporaryUri();
      try {
        const connection = await sqliteFiles.openConnection(temporaryUri);
        await writePackage(connection, region, reportProgress).finally(connection.closeConnection);
        await fileSystem.deleteEntry(fileUri);
        await fileSystem.moveFile(temporaryUri, fileUri);
      } finally {
        await fileSystem.deleteEntry(temporaryUri);
      }
    },
  };
}
