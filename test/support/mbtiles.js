import initSqlJs from 'sql.js';
import { createMapTile } from '../fakes/tileImages';

const STANDARD_SCHEMA = `
  CREATE TABLE metadata (name text, value text);
  CREATE TABLE tiles (zoom_level integer, tile_column integer, tile_row integer, tile_data blob);
`;

/** Returns a row of the tiles table. tmsRow counts from the south. */
export function createTileRow(
  zoom,
  column,
  tmsRow,
  bytes = createMapTile(`${zoom}/${column}/${tmsRow}`),
) {
  return [zoom, column, tmsRow, bytes];
}

/** Builds a package as another program would. finalSql can rework its schema. */
export async function buildMbtiles({ metadata = {}, rows, finalSql = '' }) {
  const database = new (await initSqlJs()).Database();
  database.exec(STANDARD_SCHEMA);
  Object.entries(metadata).forEach((entry) =>
    database.run('INSERT INTO metadata VALUES (?, ?)', entry),
  );
  rows.forEach((row) => database.run('INSERT INTO tiles VALUES (?, ?, ?, ?)', row));
  database.exec(finalSql);
  const bytes = database.export();
  database.close();
  return bytes;
}

/** Resolves with the rows of a query as arrays. */
export async function queryMbtiles(bytes, sql) {
  const database = new (await initSqlJs()).Database(bytes);
  const [{ values }] = database.exec(sql);
  database.close();
  return values;
}
