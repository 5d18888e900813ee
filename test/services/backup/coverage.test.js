// New stored data must be added to the backup, or be left out of it with a reason.
import { BACKUP_TABLES, OMITTED_TABLES } from '../../../src/database/backupTables';
import { listTableNames } from '../../../src/database/corruption';
import { BACKUP_ITEMS, OMITTED_ITEMS } from '../../../src/services/backup/backupItems';
import { unzipSync, strFromU8 } from 'fflate';
import { exportBackup, readStoredData } from '../../support/backup';
import { createPopulatedServices } from '../../support/createPopulatedServices';
import { createTestPlatform, launchHeadless } from '../../support/createTestServices';

const listKeys = (...objects) => objects.flatMap(Object.keys).sort();

let populated;

beforeAll(async () => {
  populated = await createPopulatedServices();
});

test('every table is in BACKUP_TABLES or OMITTED_TABLES', async () => {
  expect((await listTableNames(populated.database)).sort()).toEqual(
    listKeys(BACKUP_TABLES, OMITTED_TABLES),
  );
});

test('every key-value item that the app reads is in BACKUP_ITEMS or OMITTED_ITEMS', async () => {
  const platform = await createTestPlatform();
  const getItem = jest.spyOn(platform.keyValueStorage, 'getItem');

  await launchHeadless(platform).startServices();

  expect(getItem.mock.calls.flat().sort()).toEqual(listKeys(BACKUP_ITEMS, OMITTED_ITEMS));
});

test.each(Object.keys(BACKUP_ITEMS))('every field of %s has a rule in BACKUP_ITEMS', (key) => {
  const { values } = JSON.parse(populated.platform.keyValueStorage.exportItems()[key]);

  expect(listKeys(values)).toEqual(listKeys(BACKUP_ITEMS[key]));
});

test('a backup has every item of BACKUP_ITEMS', async () => {
  const entries = unzipSync(await exportBackup(populated));

  expect(listKeys(JSON.parse(strFromU8(entries['items.json'])))).toEqual(listKeys(BACKUP_ITEMS));
});

test('the populated services have a row in every table of a backup', async () => {
  const { tables } = await readStoredData(populated);

  expect(Object.keys(tables).filter((table) => tables[table].length === 0)).toEqual([]);
});
