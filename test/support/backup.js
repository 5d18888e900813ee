import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { BACKUP_TABLES } from '../../src/database/backupTables';
import { answerNextQuestion, importPickedFile } from './files';

/** Shares an export of `service`, and resolves with its bytes. */
export async function exportArchive({ fileExport, platform }, service, options) {
  await fileExport.exportFile({ target: 'share', ...service.createExport(), ...options });
  return platform.sharing.listSentItems().at(-1).bytes;
}

export const exportBackup = (services, options) =>
  exportArchive(services, services.backup, options);

/** Restores through the picker, and resolves with the result once the flights are analyzed. */
export async function restoreBackup(services, bytes, answer = 'all') {
  answerNextQuestion(services, answer);
  const result = await importPickedFile(services, 'backup', bytes, 'backup.zip');
  await services.flightAnalyzer.analyzePendingFlights();
  return result;
}

/** Returns a valid zip in which `editValue(value, entryName)` has replaced each JSON entry. */
export function editBackup(bytes, editValue) {
  const entries = Object.entries(unzipSync(bytes)).map(([name, content]) => [
    name,
    name.endsWith('.json')
      ? strToU8(JSON.stringify(editValue(JSON.parse(strFromU8(content)), name)))
      : content,
  ]);
  return zipSync(Object.fromEntries(entries));
}

/** Resolves with the rows of every table of a backup, the key-value items and the photos. */
export async function readStoredData({ database, platform: { fileSystem, keyValueStorage } }) {
  const tables = {};
  for (const table of Object.keys(BACKUP_TABLES)) {
    tables[table] = await database.selectRows(`SELECT * FROM ${table} ORDER BY 1, 2`);
  }
  const photoUris = fileSystem.listFileUris(`${fileSystem.privateDirectoryUri}photos/`);
  const photos = Object.fromEntries(photoUris.map((uri) => [uri, fileSystem.getFileBytes(uri)]));
  return { tables, photos, items: keyValueStorage.exportItems() };
}
