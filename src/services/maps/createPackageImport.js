import { selectTileBatch } from '../../database/mbtilesQueries';
import { RESERVED_BYTES } from '../../domain/tiles/regionPlan';
import { detectImageFormat, isVectorTile } from '../../domain/tiles/tileImage';
import { formatZoomRange } from '../../domain/tiles/zoomLevels';
import { FormatError } from '../../formats/FormatError';
import { splitFileName } from '../../utils/fileNames';
import { findUniqueName } from '../../utils/findUniqueName';
import { inspectPackage } from './inspectPackage';

// MBTiles declares no tile size. A larger image drawn at this size is only sharper.
const DEFAULT_TILE_SIZE = 256;

function throwDamagedPackage(error) {
  throw new FormatError('maps.errors.damagedPackage', error.message);
}

function assertImageTile({ z, x, y, bytes }) {
  const tile = `${z}/${x}/${y}`;
  if (isVectorTile(bytes)) {
    throw new FormatError('maps.errors.vectorPackage', `Tile ${tile} is a vector tile`);
  }
  if (detectImageFormat(bytes) === null) {
    throw new FormatError('maps.errors.damagedTile', `Tile ${tile} is not a whole image`, { tile });
  }
}

/** Imports raster MBTiles packages as regions. */
export function createPackageImport({ platform, settings, mapSources, regionCatalog, tileFiles }) {
  const { clock, fileSystem, sqliteFiles } = platform;

  function describeRegion({ metadata, extent }, fileName) {
    const id = platform.createUuid();
    const name = findUniqueName(metadata.name ?? splitFileName(fileName).baseName, (candidate) =>
      regionCatalog.listRegions().some((region) => region.name === candidate),
    );
    // A package that names no known source becomes a source of its own.
    const source = mapSources.getSource(metadata.sourceId);
    const isIncomplete = metadata.missingTileCount > 0 && !metadata.lacksOnlyTerrain;
    return {
      ...extent,
      id,
      name,
      origin: 'package',
      createdAt: clock.getTime(),
      sourceId: metadata.isTerrain ? null : (source?.id ?? id),
      sourceName: source?.name ?? name,
      attribution: metadata.attribution || name,
      tileSize: source?.tileSize ?? DEFAULT_TILE_SIZE,
      state: isIncomplete ? 'failed' : 'done',
      stopReason: isIncomplete ? 'incompletePackage' : null,
    };
  }

  /** Writes the package's tiles to the region's directory and resolves with `{ tileCount, bytes }`. */
  async function extractTiles({ reader, contents, region, reportProgress }) {
    const totals = { tileCount: 0, bytes: 0 };

    async function extractLayer(packageLayer, layer) {
      // Some programs store an empty row where they have no tile.
      const isUsed = (tile) =>
        tile.bytes?.length > 0 && (layer === 'map' || tile.z === region.terrainZoom);
      let batch = await selectTileBatch(reader, packageLayer, null);
      while (batch.length > 0) {
        for (const tile of batch.filter(isUsed)) {
          assertImageTile(tile);
          await fileSystem.writeBytes(tileFiles.getTileUri(region.id, layer, tile), tile.bytes);
          totals.tileCount += 1;
          totals.bytes += tile.bytes.length;
          await tileFiles.yieldIfBusy();
        }
        await reportProgress(totals.bytes / Math.max(contents.requiredBytes, 1));
        batch = await selectTileBatch(reader, packageLayer, batch.at(-1));
      }
    }

    const { isTerrain } = contents.metadata;
    await extractLayer('map', isTerrain ? 'terrain' : 'map');
    if (totals.tileCount === 0) {
      throw new FormatError('maps.errors.noTiles', 'Every row of the tiles table is empty');
    }
    if (!isTerrain && region.terrainZoom !== null) {
      await extractLayer('terrain', 'terrain');
    }
    return totals;
  }

  async function importRegion({ reader, fileName, reportProgress }) {
    const contents = await inspectPackage(reader);
    const neededBytes = contents.requiredBytes + RESERVED_BYTES;
    if (neededBytes > (await fileSystem.getFreeBytes())) {
      const size = settings.getFormatter().formatFileSize(neededBytes).text;
      throw new FormatError('maps.errors.storageShort', `${neededBytes} bytes are not free`, {
        size,
      });
    }
    const region = describeRegion(contents, fileName);
    await regionCatalog.reserveRegion(region.id);
    try {
      const totals = await extractTiles({ reader, contents, region, reportProgress });
      // The row comes last. After a kill before it, the next launch deletes the directory.
      await regionCatalog.addRegion({
        ...region,
        bytes: totals.bytes,
        savedTileCount: totals.tileCount,
        tileCount: totals.tileCount + contents.metadata.missingTileCount,
      });
    } catch (error) {
      await tileFiles.deleteRegionFiles(region.id);
      throw error;
    }
    return regionCatalog.getRegion(region.id);
  }

  function buildReport(region) {
    const key = region.sourceId === null ? 'maps.terrainImported' : 'maps.regionImported';
    const size = settings.getFormatter().formatFileSize(region.bytes).text;
    const { formatCount } = settings.getFormatter();
    const values = {
      saved: formatCount(region.savedTileCount),
      total: formatCount(region.tileCount),
    };
    const noteKey = region.state === 'done' ? 'maps.terrainMissing' : 'maps.incompleteImport';
    return {
      summary: { key, values: { name: region.name, zooms: formatZoomRange(region), size } },
      details: region.savedTileCount < region.tileCount ? [{ key: noteKey, values }] : [],
      destination: { name: 'Tabs', params: { screen: 'Maps' } },
    };
  }

  return {
    /** Imports all of the package at fileUri or nothing, and resolves with the import report. */
    async importPackage({ fileName, fileUri, reportProgress }) {
      const connection = await sqliteFiles.openConnection(fileUri).catch(throwDamagedPackage);
      const reader = {
        selectRows: (sql, parameters) =>
          connection.selectRows(sql, parameters).catch(throwDamagedPackage),
      };
      try {
        const region = await importRegion({ reader, fileName, reportProgress });
        await mapSources.offerRegionSource(region);
        return buildReport(region);
      } finally {
        await connection.closeConnection();
      }
    },
  };
}
