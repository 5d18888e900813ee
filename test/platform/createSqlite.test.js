import { nativeDatabases } from '../nativeModules/sqlite';
import { Platform } from 'react-native';
import { createFileSystem } from '../../src/platform/createFileSystem';
import { createSqlite, openSqliteConnection } from '../../src/platform/createSqlite';

test('opens the database outside the directory that file sharing exposes', async () => {
  await createSqlite(createFileSystem()).openConnection();

  expect(nativeDatabases.at(-1).path).toBe(
    Platform.select({
      ios: 'file:///mock/Library/Application%20Support/ridgewing.db',
      android: 'file:///mock/document/private/ridgewing.db',
    }),
  );
});

test('never shares a native handle', async () => {
  await openSqliteConnection('file:///mock/cache/handle.db');

  expect(nativeDatabases.at(-1).options).toMatchObject({ useNewConnection: true });
});

test('reads back text, numbers, null and blobs in parameter order', async () => {
  const connection = await openSqliteConnection('file:///mock/cache/values.db');
  await connection.executeScript('CREATE TABLE samples (name, bytes, t, altM)');

  await connection.runStatement('INSERT INTO samples VALUES (?, ?, ?, ?)', [
    'Юца',
    Uint8Array.of(1, 2),
    1720000000000,
    null,
  ]);

  expect(await connection.selectRows('SELECT * FROM samples WHERE name = ?', ['Юца'])).toEqual([
    { name: 'Юца', bytes: Uint8Array.of(1, 2), t: 1720000000000, altM: null },
  ]);
});

test('closes the native handle', async () => {
  const connection = await openSqliteConnection('file:///mock/cache/closed.db');

  await connection.closeConnection();

  expect(nativeDatabases.at(-1).isClosed).toBe(true);
});

test('moves the database together with its log', async () => {
  const fileSystem = createFileSystem();
  const directoryUri = fileSystem.privateDirectoryUri;
  for (const suffix of ['', '-wal', '-shm']) {
    await fileSystem.writeText(`${directoryUri}ridgewing.db${suffix}`, 'content');
  }

  await createSqlite(fileSystem).moveDatabase(`${directoryUri}old.db`);

  const entries = await fileSystem.listDirectory(directoryUri);
  expect(entries.map(({ name }) => name).sort()).toEqual(['old.db', 'old.db-wal']);
});
