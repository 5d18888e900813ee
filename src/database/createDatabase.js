import throat from 'throat';
import { createStore } from 'zustand/vanilla';
import { assertIntegrity, isCorruptionError, listTableNames } from './corruption';
import { MIGRATIONS } from './migrations';

const BUSY_TIMEOUT_MILLIS = 5000;

// FULL synchronization makes a commit durable across a power loss.
const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
`;

/**
 * The app's only SQLite connection, opened and migrated on first use. All work passes through one
 * queue, so that a statement never joins another caller's transaction. A database that is damaged when
 * it is opened is given to `quarantineDatabase`, and a new one takes its place. In the `store`,
 * isNew says that this process created the file, and `damage` is null, or 'read' or 'write' for the
 * worst operation that has met a damaged page since.
 */
export function createDatabase(sqlite, { quarantineDatabase } = {}) {
  // Every fix passes this queue and the recorder's, where p-limit took 8% of its time on Hermes.
  const enqueueTask = throat(1);
  const store = createStore(() => ({ isNew: false, damage: null }));
  let connection = null;
  let isMigrated = false;

  async function prepareConnection() {
    connection ??= await sqlite.openConnection();
    await connection.selectRows(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MILLIS}`, []);
    const storedVersion = await inspectDatabase(connection);
    await connection.executeScript(CONNECTION_SETTINGS);
    await migrateSchema(connection, storedVersion);
    isMigrated = true;
    if (storedVersion === 0) {
      store.setState({ isNew: true, damage: null });
    }
  }

  async function replaceDatabase() {
    await connection?.closeConnection();
    connection = null;
    isMigrated = false;
    await quarantineDatabase();
    await prepareConnection();
  }

  function runExclusive(operation, task) {
    return enqueueTask(async () => {
      if (!isMigrated) {
        await prepareConnection().catch((error) =>
          isCorruptionError(error) ? replaceDatabase() : Promise.reject(error),
        );
      }
      try {
        return await task();
      } catch (error) {
        if (isCorruptionError(error) && store.getState().damage !== 'write') {
          store.setState({ damage: operation });
        }
        throw error;
      }
    });
  }

  return {
    store,
    openDatabase: () => runExclusive('read', () => {}),
    replaceDatabase: () => enqueueTask(replaceDatabase),
    selectRows: (sql, parameters = []) =>
      runExclusive('read', () => connection.selectRows(sql, parameters)),
    runStatement: (sql, parameters = []) =>
      runExclusive('write', () => connection.runStatement(sql, parameters)),
    /** `task` must use the connection that it receives; a call to the database would deadlock. */
    runTransaction: (task) => runExclusive('write', () => runInTransaction(connection, task)),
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

/**
 * Resolves with the schema version, without writing. Recording needs the table of flights, so every
 * launch checks it. Before a migration all tables are checked but the points, which take too long and
 * are read around their damage.
 */
async function inspectDatabase(connection) {
  const [{ user_version: storedVersion }] = await connection.selectRows('PRAGMA user_version', []);
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `Database version ${storedVersion} exceeds the supported version ${MIGRATIONS.length}`,
    );
  }
  const isMigrationDue = storedVersion < MIGRATIONS.length;
  const tableNames = (await listTableNames(connection)).filter((name) =>
    isMigrationDue ? name !== 'trackPoints' : name === 'flights',
  );
  await assertIntegrity(connection, tableNames);
  return storedVersion;
}

async function migrateSchema(connection, storedVersion) {
  for (let version = storedVersion + 1; version <= MIGRATIONS.length; version += 1) {
    await runInTransaction(connection, () =>
      connection.executeScript(`${MIGRATIONS[version - 1]}; PRAGMA user_version = ${version}`),
    );
  }
}
