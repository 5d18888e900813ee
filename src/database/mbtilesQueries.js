import { flipRow } from '../domain/tiles/tileGrid';
import { insertRows } from './statements';

// MBTiles 1.3 allows further tables, which other programs ignore. Its rows are in TMS order.
const TABLES_BY_LAYER = { map: 'tiles', terrain: 'ridgewing_terrain' };
const TILE_COLUMNS = ['zoom_level', 'tile_column', 'tile_row', 'tile_data'];
const MBTILES_APPLICATION_ID = 0x4d504258;

/** Tiles per statement: a few megabytes. */
export const TILE_BATCH_SIZE = 64;

export function createPackageSchema(connection) {
  const tileTables = Object.values(TABLES_BY_LAYER).map(
    (table) => `
      CREATE TABLE ${table} (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
      CREATE UNIQUE INDEX ${table}_index ON ${table} (zoom_level, tile_column, tile_row);`,
  );
  // An unfinished package is discarded, so it needs no journal.
  return connection.executeScript(`
    PRAGMA journal_mode = OFF;
    PRAGMA synchronous = OFF;
    PRAGMA application_id = ${MBTILES_APPLICATION_ID};
    CREATE TABLE metadata (name TEXT, value TEXT);
    ${tileTables.join('')}
  `);
}

export function insertMetadata(connection, metadata) {
  const rows = Object.entries(metadata).map(([name, value]) => ({ name, value: String(value) }));
  return insertRows(connection, 'metadata', ['name', 'value'], rows);
}

/** Each of `tiles` is `{ z, x, y, bytes }` in the XYZ scheme. */
export function insertTiles(connection, layer, tiles) {
  const rows = tiles.map(({ z, x, y, bytes }) => ({
    zoom_level: z,
    tile_column: x,
    tile_row: flipRow(y, z),
    tile_data: bytes,
  }));
  return insertRows(connection, TABLES_BY_LAYER[layer], TILE_COLUMNS, rows);
}

async function hasTable(connection, table) {
  const rows = await connection.selectRows('SELECT 1 FROM sqlite_master WHERE lower(name) = ?', [
    table,
  ]);
  return rows.length > 0;
}

/** Resolves with the trimmed values by lower-case name. Some programs omit the table. */
export async function selectMetadata(connection) {
  if (!(await hasTable(connection, 'metadata'))) {
    return {};
  }
  const rows = await connection.selectRows(
    `SELECT lower(trim(name)) AS name, trim(value) AS value FROM metadata WHERE trim(value) <> ''`,
    [],
  );
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

/**
 * Resolves with `{ zoom, tileCount, bytes, minX, maxX, minY, maxY }` for each zoom, ascending.
 * It reads at most maxTileCount rows, so that an oversized package is recognized at once.
 */
export async function selectZoomLevels(connection, layer, maxTileCount) {
  const table = TABLES_BY_LAYER[layer];
  if (!(await hasTable(connection, table))) {
    return [];
  }
  const rows = await connection.selectRows(
    `SELECT zoom_level AS zoom, count(*) AS tileCount, total(byteCount) AS bytes,
       min(tile_column) AS minX, max(tile_column) AS maxX, min(tile_row) AS minRow, max(tile_row) AS maxRow
     FROM (SELECT zoom_level, tile_column, tile_row, length(tile_data) AS byteCount FROM ${table} LIMIT ?)
     GROUP BY zoom_level ORDER BY zoom_level`,
    [maxTileCount],
  );
  return rows.map(({ minRow, maxRow, ...level }) => ({
    ...level,
    minY: flipRow(maxRow, level.zoom),
    maxY: flipRow(minRow, level.zoom),
  }));
}

/** Resolves with the batch of `{ z, x, y, bytes }` after previousTile, or the first for null. */
export async function selectTileBatch(connection, layer, previousTile) {
  // The table can be a view, which has no rowid, so the position is the tile's own key.
  const previousKey = previousTile
    ? [previousTile.z, previousTile.x, flipRow(previousTile.y, previousTile.z)]
    : [-1, -1, -1];
  const rows = await connection.selectRows(
    `SELECT zoom_level AS z, tile_column AS x, tile_row AS tmsRow, CAST(tile_data AS BLOB) AS bytes
     FROM ${TABLES_BY_LAYER[layer]} WHERE (zoom_level, tile_column, tile_row) > (?, ?, ?)
     ORDER BY zoom_level, tile_column, tile_row LIMIT ${TILE_BATCH_SIZE}`,
    previousKey,
  );
  return rows.map(({ z, x, tmsRow, bytes }) => ({ z, x, y: flipRow(tmsRow, z), bytes }));
}
