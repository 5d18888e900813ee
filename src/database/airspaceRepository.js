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
  'isIncomplete',
  'polygonJson',
];

// Converting a country takes long, so the caller does it in batches and outside the transaction.
export function convertToRow({ polygon, isIncomplete, ...fields }) {
  return { ...fields, isIncomplete: Number(isIncomplete), polygonJson: JSON.stringify(polygon) };
}

export function convertFromRow({ rowid, polygonJson, isIncomplete, ...fields }) {
  return { ...fields, isIncomplete: isIncomplete === 1, polygon: JSON.parse(polygonJson) };
}

export function createAirspaceRepository({ database }) {
  return {
    listFiles: () => database.selectRows('SELECT * FROM airspaceFiles ORDER BY fileName'),

    /** Reads in pages, so that startup and the recorder never wait for a whole country. */
    async listRows(fileId) {
      const rows = [];
      let page;
      do {
        page = await database.selectRows(
          'SELECT rowid, * FROM airspaces WHERE fileId = ? AND rowid > ? ORDER BY rowid LIMIT ?',
          [fileId, rows.at(-1)?.rowid ?? 0, PAGE_SIZE],
        );
        rows.push(...page);
      } while (page.length === PAGE_SIZE);
      return rows;
    },

    /** Stores `file` instead of any file of the same name; resolves with whether there was one. */
    replaceFile: (file, rows) =>
      database.runTransaction(async (connection) => {
        const previousFiles = await connection.selectRows(
          'SELECT id FROM airspaceFiles WHERE fileName = ?',
          [file.fileName],
        );
        await connection.runStatement('DELETE FROM airspaceFiles WHERE fileName = ?', [
          file.fileName,
        ]);
        await insertRows(connection, 'airspaceFiles', FILE_COLUMNS, [file]);
        await insertRows(connection, 'airspaces', AIRSPACE_COLUMNS, rows);
        return previousFiles.length > 0;
      }),

    deleteFile: (fileId) =>
      database.runStatement('DELETE FROM airspaceFiles WHERE id = ?', [fileId]),
  };
}
