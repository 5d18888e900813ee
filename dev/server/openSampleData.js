const fs = require('node:fs');
const path = require('node:path');
const initSqlJs = require('sql.js');

const MAX_ANCESTOR_DEPTH = 5;
const TILE_QUERY =
  'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?';

/** Opens the files and tile archives in `directory`. Without a directory there are none. */
async function openSampleData(directory) {
  const SQL = await initSqlJs();
  const entries = directory ? fs.readdirSync(directory, { withFileTypes: true }) : [];
  const fileNames = entries.filter((entry) => !entry.isDirectory()).map((entry) => entry.name);
  const readFile = (name) => fs.readFileSync(path.join(directory, name));
  const openArchive = (name) =>
    fileNames.includes(name) ? new SQL.Database(readFile(name)) : null;
  const archives = {
    base: openArchive('topo.mbtiles'),
    elevation: openArchive('elevation.mbtiles'),
  };

  /** Returns `{ bytes, zoom }` of the tile or its nearest stored ancestor, or null. */
  function findTile({ kind, z, x, y }) {
    for (let depth = 0; depth <= Math.min(z, MAX_ANCESTOR_DEPTH); depth += 1) {
      const zoom = z - depth;
      const tmsRow = 2 ** zoom - 1 - (y >> depth);
      const result = archives[kind]?.exec(TILE_QUERY, [zoom, x >> depth, tmsRow])[0];
      if (result) {
        return { bytes: result.values[0][0], zoom };
      }
    }
    return null;
  }

  return { fileNames, readFile, findTile };
}

module.exports = { openSampleData };
