import { createDatabase } from '../../src/database/createDatabase';
import { createTestPlatform } from '../support/createTestServices';

async function createDatabaseWithTable() {
  const { sqlite } = await createTestPlatform();
  const database = createDatabase(sqlite);
  await database.runStatement('CREATE TABLE items (name TEXT)');
  return { sqlite, database };
}

test('a failed transaction does not roll back a statement queued during it', async () => {
  const { database } = await createDatabaseWithTable();

  await Promise.allSettled([
    database.runTransaction(async (connection) => {
      await connection.runStatement('INSERT INTO items VALUES (?)', ['inside']);
      throw new Error('Transaction fault');
    }),
    database.runStatement('INSERT INTO items VALUES (?)', ['outside']),
  ]);

  expect(await database.selectRows('SELECT name FROM items')).toEqual([{ name: 'outside' }]);
});

test('refuses a database written by a newer release', async () => {
  const { sqlite, database } = await createDatabaseWithTable();
  await database.runStatement('PRAGMA user_version = 999');

  await expect(createDatabase(sqlite).openDatabase()).rejects.toThrow('Database version 999');
});

test('a commit waits for the disk, so that it survives a power loss', async () => {
  const { database } = await createDatabaseWithTable();
  const FULL = 2;

  expect(await database.selectRows('PRAGMA synchronous')).toEqual([{ synchronous: FULL }]);
});
