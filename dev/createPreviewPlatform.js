import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import { isStorageFullError } from '../src/utils/isStorageFullError';
import { createFakePlatform } from '../test/fakes/createFakePlatform';
import { createPreviewClock } from './createPreviewClock';

/** Adds the startup failure, and tracks transactions because an export would roll one back. */
function wrapSqlite(sqlite, conditions) {
  let isInTransaction = false;
  return {
    ...sqlite,
    isInTransaction: () => isInTransaction,
    async openConnection() {
      if (conditions.hasStartupFailure) {
        throw new Error('SQLITE_CANTOPEN: unable to open database file');
      }
      const connection = await sqlite.openConnection();
      return {
        ...connection,
        async executeScript(sql) {
          isInTransaction ||= sql.startsWith('BEGIN');
          try {
            await connection.executeScript(sql);
          } finally {
            isInTransaction &&= !['COMMIT', 'ROLLBACK'].includes(sql);
          }
        },
      };
    },
    endProcess() {
      sqlite.endProcess();
      isInTransaction = false;
    },
  };
}

/** A full disk is always switched on deliberately here, so it is not worth a console error. */
function logError(error) {
  if (!isStorageFullError(error)) {
    console.error(error);
  }
}

/** Returns the fake phone, restored from `snapshot` if there is one. */
export async function createPreviewPlatform({ options, conditions, snapshot }) {
  // An accelerated simulation runs ahead of the real time, and the clock must not go back.
  const startTime = Math.max(options.startTime ?? Date.now(), snapshot?.time ?? 0);
  const platform = createFakePlatform({
    SQL: await initSqlJs({ locateFile: () => wasmUrl }),
    clock: createPreviewClock(startTime),
    languageCode: options.language ?? navigator.language.split('-')[0],
    databaseBytes: snapshot?.databaseBytes,
    storedFiles: snapshot?.files,
    storedItems: snapshot?.storedItems ?? options.storedItems,
  });
  platform.sqlite = wrapSqlite(platform.sqlite, conditions);
  platform.logger = { logError };
  platform.location.setAccess(
    snapshot?.access ?? { permission: 'undetermined', ...options.access },
  );
  return platform;
}
