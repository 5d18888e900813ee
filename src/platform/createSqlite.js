import { openDatabaseAsync } from 'expo-sqlite';
import { joinUri } from '../utils/joinUri';

const DATABASE_FILE_NAME = 'ridgewing.db';

/** Opens the database at a percent-encoded file URI, and creates it and its directory if absent. */
export async function openSqliteConnection(fileUri) {
  const nameIndex = fileUri.lastIndexOf('/') + 1;
  const database = await openDatabaseAsync(
    fileUri.slice(nameIndex),
    // On Android a shared handle closes when any of its wrappers is garbage-collected.
    { useNewConnection: true },
    fileUri.slice(0, nameIndex),
  );
  return {
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters) {
      await database.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters) => database.getAllAsync(sql, parameters),
    closeConnection: () => database.closeAsync(),
  };
}

/** The app's database is in the private directory, where the iOS Files app cannot delete it. */
export function createSqlite(fileSystem) {
  const databaseUri = joinUri(fileSystem.privateDirectoryUri, DATABASE_FILE_NAME);
  return {
    openConnection: () => openSqliteConnection(databaseUri),

    /** Moves the closed database. Its log goes first: SQLite deletes a log that has no database. */
    async moveDatabase(destinationUri) {
      await fileSystem.deleteEntry(`${databaseUri}-shm`);
      for (const suffix of ['-wal', '']) {
        const isPresent = (await fileSystem.getFileInfo(databaseUri + suffix)) !== null;
        // After a kill between the two moves, the log that counts is already there.
        const isMoved = (await fileSystem.getFileInfo(destinationUri + suffix)) !== null;
        if (isPresent && !isMoved) {
          await fileSystem.moveFile(databaseUri + suffix, destinationUri + suffix);
        }
      }
    },
  };
}
