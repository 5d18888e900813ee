import { parseStoredJson } from '../utils/parseStoredJson';
import { countStoredItems } from './backupTables';
import { loadRowCleaner } from './loadRowCleaner';
import { mergeRows } from './mergeRows';
import { insertRows } from './statements';
import { visitStoredRows } from './visitStoredRows';

const CHANGED_ENTITIES = ['flights', 'flightTasks', 'routes', 'bookmarks'];

/** Copies whole tables out of and into the database. For the options, see the functions it calls. */
export function createBackupRepository({ database, dataChanges }) {
  async function changeData(task) {
    const result = await database.runTransaction(task);
    CHANGED_ENTITIES.forEach((entity) => dataChanges.emitEvent(entity));
    return result;
  }

  return {
    countItems: () => countStoredItems(database),
    visitRows: (options, visitRows) => visitStoredRows(database, options, visitRows),

    /** Resolves with the flights that are not being recorded, oldest first, with their results. */
    listLogbookRows: () =>
      database.selectRows(
        `SELECT id, name, transport, site, wing, note, startedAt, endedAt, trimStartTime, trimEndTime,
           distanceM, maxAltM, airtimeMillis, bestClimbMs, xcDistanceM, xcScore
         FROM flights LEFT JOIN flightAnalyses ON flightId = id
         WHERE state != 'recording' ORDER BY startedAt`,
      ),

    /** Stores the row of the flight being recorded in a database that lacks it. */
    async insertOpenFlight(flight) {
      await database.runTransaction(async (connection) => {
        const { columnNames, cleanRow } = await loadRowCleaner(connection, 'flights');
        await insertRows(connection, 'flights', columnNames, [cleanRow(flight)]);
      });
      dataChanges.emitEvent('flights');
    },

    /** Stores the rows and the key-value items of a backup in one transaction. */
    restoreRows: ({ backupTime, items, ...options }, readRows) =>
      changeData(async (connection) => {
        const result = await mergeRows(connection, options, readRows);
        const row = { backupTime, itemsJson: JSON.stringify(items) };
        await insertRows(connection, 'pendingItems', Object.keys(row), [row]);
        return result;
      }),

    async listPendingItems() {
      const rows = await database.selectRows('SELECT rowid AS id, * FROM pendingItems');
      return rows.map(({ itemsJson, ...row }) => ({
        ...row,
        items: parseStoredJson(itemsJson, {}),
      }));
    },

    deletePendingItems: (id) =>
      database.runStatement('DELETE FROM pendingItems WHERE rowid = ?', [id]),

    /** Stores the readable rows of the connection `source`, and the result, in one transaction. */
    rescueRows: ({ source, fileName, reportProgress, ...options }) =>
      changeData(async (connection) => {
        const intactFiles = await connection.selectRows('SELECT id FROM airspaceFiles', []);
        let unreadKinds;
        const { counts, damagedKinds } = await mergeRows(connection, options, async (addRows) => {
          unreadKinds = await visitStoredRows(source, options, async (page) => {
            await reportProgress(page.fraction);
            await addRows(page);
          });
        });
        const result = { counts, damagedKinds: [...new Set([...unreadKinds, ...damagedKinds])] };
        if (result.damagedKinds.includes('airspaces')) {
          await connection.runStatement(
            'UPDATE airspaceFiles SET isPartial = 1 WHERE id NOT IN (SELECT value FROM json_each(?))',
            [JSON.stringify(intactFiles.map(({ id }) => id))],
          );
        }
        await connection.runStatement('INSERT OR REPLACE INTO rescues VALUES (?, ?)', [
          fileName,
          JSON.stringify(result),
        ]);
      }),

    /** Resolves with the `{ counts, damagedKinds }` of the file's rescue, or with null. */
    async getRescueResult(fileName) {
      const [row] = await database.selectRows('SELECT resultJson FROM rescues WHERE fileName = ?', [
        fileName,
      ]);
      return parseStoredJson(row?.resultJson);
    },

    deleteRescueResult: (fileName) =>
      database.runStatement('DELETE FROM rescues WHERE fileName = ?', [fileName]),
  };
}
