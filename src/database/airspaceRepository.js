import { normalizeBbox } from '../domain/geo/bbox';
import { insertRows } from './statements';

const PAGE_SIZE = 100;
const FILE_COLUMNS = ['id', 'fileName', 'importedAt'];
const AIRSPACE_COLUMNS = [
  'id',
  'fileId',
  'lineNumber',
  'cls',
  'type',
  'name',
  'floor',
  'ceiling',
  'frequency',
  'station',
  'activation',
  'isIncomplete',
  'polygonJson',
  'west',
  'south',
  'east',
  'north',
];

// Converting a country takes long, so the caller does it in batches and outside the transaction.
export function convertToRow({ polygon, isIncomplete, ...fields }, [west, south, east, north]) {
  const polygonJson = JSON.stringify(polygon);
  return { ...fields, isIncomplete: Number(isIncomplete), polygonJson, west, south, east, north };
}

export function convertFromRow({ polygonJson, isIncomplete, west, south, east, north, ...fields }) {
  return { ...fields, isIncomplete: isIncomplete === 1, polygon: JSON.parse(polygonJson) };
}

export function createAirspaceRepository({ database }) {
  const selectIds = async (sql, parameters) =>
    (await database.selectRows(sql, parameters)).map(({ id }) => id);

  return {
    listFiles: () => database.selectRows('SELECT * FROM airspaceFiles ORDER BY fileName'),

    /** Resolves with the counts and the extent of each combination of file, class and type. */
    listGroups: () =>
      database.selectRows(
        `SELECT fileId, cls, type, count(*) AS airspaceCount, sum(isIncomplete) AS incompleteCount,
           min(west) AS west, min(south) AS south, max(east) AS east, max(north) AS north
         FROM airspaces GROUP BY fileId, cls, type`,
      ),

    listIdsInFile: (fileId) =>
      selectIds('SELECT id FROM airspaces WHERE fileId = ? ORDER BY rowid', [fileId]),

    /** Resolves with the airspaces whose bbox meets `bbox`, the largest first. -1 is no limit. */
    listIdsInBbox: (bbox, maxCount = -1) =>
      selectIds(
        // Either box can extend past the antimeridian.
        `SELECT id FROM airspaces
         WHERE north >= ?2 AND south <= ?4 AND (
           (east >= ?1 AND west <= ?3) OR
           (east + 360 >= ?1 AND west + 360 <= ?3) OR
           (east - 360 >= ?1 AND west - 360 <= ?3)
         )
         ORDER BY east - west + north - south DESC LIMIT ?5`,
        [...normalizeBbox(bbox), maxCount],
      ),

    /** Reads in pages, so that startup and the recorder never wait for a whole country. */
    async listRows(ids) {
      const rows = [];
      for (let startIndex = 0; startIndex < ids.length; startIndex += PAGE_SIZE) {
        const page = await database.selectRows(
          'SELECT * FROM airspaces WHERE id IN (SELECT value FROM json_each(?))',
          [JSON.stringify(ids.slice(startIndex, startIndex + PAGE_SIZE))],
        );
        rows.push(...page);
      }
      return rows;
    },

    /** Stores `file` instead of olderFileIds and any file of the same name; resolves with whether there was the latter. */
    replaceFile: (file, rows, olderFileIds) =>
      database.runTransaction(async (connection) => {
        const previousFiles = await connection.selectRows(
          'SELECT id FROM airspaceFiles WHERE fileName = ?',
          [file.fileName],
        );
        await connection.runStatement(
          'DELETE FROM airspaceFiles WHERE fileName = ? OR id IN (SELECT value FROM json_each(?))',
          [file.fileName, JSON.stringify(olderFileIds)],
        );
        await insertRows(connection, 'airspaceFiles', FILE_COLUMNS, [file]);
        await insertRows(connection, 'airspaces', AIRSPACE_COLUMNS, rows);
        return previousFiles.length > 0;
      }),

    deleteFile: (fileId) =>
      database.runStatement('DELETE FROM airspaceFiles WHERE id = ?', [fileId]),
  };
}
