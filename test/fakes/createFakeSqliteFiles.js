import initSqlJs from 'sql.js';
import { createSqlJsConnection } from './createFakeSqlite';

/** Real SQLite on files of the fake file system. A new database is written when it is closed. */
export function createFakeSqliteFiles({ disk, fileSystem }) {
  return {
    async openConnection(fileUri) {
      const isNew = fileSystem.getFileBytes(fileUri) === null;
      if (isNew) {
        await fileSystem.writeBytes(fileUri, new Uint8Array());
      }
      // sql.js initializes once, and then returns the same module.
      const SQL = await initSqlJs();
      const database = new SQL.Database(fileSystem.getFileBytes(fileUri).slice());
      return {
        ...createSqlJsConnection(database, disk),
        async closeConnection() {
          const bytes = isNew && database.export();
          database.close();
          if (isNew) {
            await fileSystem.writeBytes(fileUri, bytes);
          }
        },
      };
    },
  };
}
