import fc from 'fast-check';
import { getRunOptions } from '../../faults/getRunOptions';
import { editBackup, exportBackup, readStoredData, restoreBackup } from '../../support/backup';
import { createPopulatedServices } from '../../support/createPopulatedServices';
import { createTestServices } from '../../support/createTestServices';

let backupBytes;

beforeAll(async () => {
  backupBytes = await exportBackup(await createPopulatedServices());
});

/** Resolves with the `failure` of a restore on a new phone, and whether it `isUnchanged`. */
async function attemptRestore(bytes, preparePhone = () => {}) {
  const phone = await createTestServices();
  const expected = JSON.stringify(await readStoredData(phone));
  preparePhone(phone);
  const result = await restoreBackup(phone, bytes);
  const isUnchanged = JSON.stringify(await readStoredData(phone)) === expected;
  phone.platform.sqlite.closeDatabases();
  return { failure: result?.failure?.key, isUnchanged };
}

const editEntry = (entryName, changes) =>
  editBackup(backupBytes, (value, name) => (name === entryName ? { ...value, ...changes } : value));

test('a truncated backup is refused as damaged', async () => {
  expect(await attemptRestore(backupBytes.slice(0, -100))).toEqual({
    failure: 'backup.errors.damaged',
    isUnchanged: true,
  });
});

test('a changed byte in the last table rolls back the earlier tables and the photos', async () => {
  const bytes = backupBytes.slice();
  bytes[Buffer.from(bytes).indexOf('tables/offlineRegions/') + 50] ^= 1;

  expect(await attemptRestore(bytes)).toEqual({
    failure: 'backup.errors.damaged',
    isUnchanged: true,
  });
});

test('a changed name in the directory is refused as damaged', async () => {
  const bytes = backupBytes.slice();
  bytes[Buffer.from(bytes).lastIndexOf('tables/routes/')] ^= 1;

  expect((await attemptRestore(bytes)).failure).toBe('backup.errors.damaged');
});

test('a backup with any changed byte is restored, or refused without a change', async () => {
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(backupBytes.length - 1)), async (offset) => {
      const bytes = backupBytes.slice();
      bytes[offset] ^= 0x55;

      const { failure, isUnchanged } = await attemptRestore(bytes);

      expect(isUnchanged).toBe(failure !== undefined);
    }),
    getRunOptions(300),
  );
});

test.each([
  ['format', 'ridgewing-backup.json', { formatVersion: 2 }],
  ['schema', 'ridgewing-backup.json', { schemaVersion: 999 }],
  ['version of the settings', 'items.json', { settings: { version: 999, values: {} } }],
])('a backup with a newer %s is refused', async (_, entryName, changes) => {
  expect(await attemptRestore(editEntry(entryName, changes))).toEqual({
    failure: 'backup.errors.newer',
    isUnchanged: true,
  });
});

/** Calls `action` when a restore is half done. */
function runHalfway({ importDialogs }, action) {
  const unsubscribe = importDialogs.store.subscribe(({ progress }) => {
    if (progress?.fraction > 0.5) {
      unsubscribe();
      action();
    }
  });
}

test('a disk that fills during a restore leaves the phone as it was', async () => {
  const fillDisk = (phone) => runHalfway(phone, () => phone.platform.disk.setFull(true));

  expect(await attemptRestore(backupBytes, fillDisk)).toEqual({
    failure: 'app.storageFull',
    isUnchanged: true,
  });
});

test('a cancelled restore leaves the phone as it was', async () => {
  const cancelRestore = (phone) => runHalfway(phone, phone.fileImport.cancelImport);

  expect((await attemptRestore(backupBytes, cancelRestore)).isUnchanged).toBe(true);
});
