import pLimit from 'p-limit';
import { MIGRATIONS } from './migrations';

// FULL synchronization makes a committed point survive an empty battery.
const CONNECTION_SETTINGS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
`;

/**
 * The app's only SQLite connection, opened and migrated on first use. All work passes through one
 * queue, so that a statement never joins another caller's transaction.
 */
export function createDatabase(sqlite) {
  const enqueueTask = pLimit(1);
  let connection = null;
  let isMigrated = false;

  function runExclusive(task) {
    return enqueueTask(async () => {
      connection ??= await sqlite.openConnection();
      if (!isMigrated) {
        await connection.executeScript(CONNECTION_SETTINGS);
        await migrateSchema(connection);
        isMigrated = true;
      }
      return task();
    });
  }

  return {
    openDatabase: () => runExclusive(() => {}),
    selectRows: (sql, parameters = []) =>
      runExclusive(() => connection.selectRows(sql, parameters)),
    runStatement: (sql, parameters = []) =>
      runExclusive(() => connection.runStatement(sql, parameters)),
    /** `task` must use the connection that it receives; a call to the database would deadlock. */
    runTransaction: (task) => runExclusive(() => runInTransaction(connection, task)),
  };
}

async function runInTransaction(connection, task) {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await connection.executeScript('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function migrateSchema(connection) {
  const [{ user_version: storedVersion }] = await connection.selectRows('PRAGMA user_version', []);
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `Database version ${storedVersion} exceeds the supported version ${MIGRATIONS.length}`,
    );
  }
  for (let version = storedVersion + 1; version <= MIGRATIONS.length; version += 1) {
    await runInTransaction(connection, () =>
      connection.executeScript(`${MIGRATIONS[version - 1]}; PRAGMA user_version = ${version}`),
    );
  }
}
