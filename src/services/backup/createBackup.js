import dayjs from 'dayjs';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { BACKUP_TABLES } from '../../database/backupTables';
import { MIGRATIONS } from '../../database/migrations';
import {
  BACKUP_BASE_NAME,
  CONTENTS_NAME,
  encodeJson,
  encodeRows,
  FORMAT_VERSION,
  ITEMS_NAME,
  MANIFEST_NAME,
  PHOTO_PREFIX,
} from '../../formats/backup/backupEntries';
import { parseStoredJson } from '../../utils/parseStoredJson';
import { runStepsInSlices } from '../../utils/runSteps';
import { createPersistedStore } from '../settings/createPersistedStore';
import { exportItem } from './backupItems';
import { writeZipFile } from './writeZipFile';

const STORAGE = {
  key: 'backup',
  fields: { lastBackupAt: { schema: v.nullable(v.number()), defaultValue: null } },
};

// The share of the progress bar for the tables. The photos have the rest.
const TABLE_SHARE = 0.85;

/**
 * Writes the backup archive. `store` has lastBackupAt, which only a backup that has left the app sets.
 * If the platform does not report that, questionStore has an unconfirmedBackup `{ exportedAt, outcome }`
 * until the user answers.
 */
export function createBackup({
  platform,
  messages,
  settings,
  backupRepository,
  photoStore,
  persistedStores,
}) {
  const { clock, fileSystem } = platform;
  const { store, loadValues, updateValues } = createPersistedStore({ platform, messages }, STORAGE);
  const questionStore = createStore(() => ({ unconfirmedBackup: null }));

  const dismissQuestion = () => questionStore.setState({ unconfirmedBackup: null });

  function recordBackup(exportedAt) {
    dismissQuestion();
    return updateValues({ lastBackupAt: exportedAt });
  }

  /** Resolves with the number of rows by table, the names of the used photos and the damaged kinds. */
  async function addTables(addEntry, reportProgress) {
    const counts = {};
    const photoNames = new Set();
    const invalidKinds = new Set();
    let entryNumber = 0;
    const nameFlight = settings.getFormatter().formatDateTime;
    const unreadKinds = await backupRepository.visitRows({ nameFlight }, async (page) => {
      const { table, rows, fraction } = page;
      await reportProgress(fraction * TABLE_SHARE);
      entryNumber += 1;
      const entry = await runStepsInSlices(encodeRows(table, rows, entryNumber), clock);
      if (!ArrayBuffer.isView(entry.bytes)) {
        invalidKinds.add(BACKUP_TABLES[table].kind);
        return;
      }
      await addEntry(entry.name, entry.bytes, entry);
      counts[table] = (counts[table] ?? 0) + rows.length;
      for (const { photoNamesJson } of table === 'bookmarks' ? rows : []) {
        parseStoredJson(photoNamesJson, [], Array.isArray).forEach((name) => photoNames.add(name));
      }
    });
    return { counts, photoNames, isComplete: unreadKinds.size + invalidKinds.size === 0 };
  }

  async function addPhotos(addEntry, usedNames, reportProgress) {
    const photoNames = (await photoStore.listPhotoNames()).filter((name) => usedNames.has(name));
    for (const [index, photoName] of photoNames.entries()) {
      await reportProgress(TABLE_SHARE + ((1 - TABLE_SHARE) * index) / photoNames.length);
      const bytes = await fileSystem.readBytes(photoStore.getPhotoUri(photoName));
      await addEntry(PHOTO_PREFIX + photoName, bytes, { isCompressed: false });
    }
  }

  /** Resolves with whether all stored data could be read. */
  async function writeArchive(fileUri, reportProgress) {
    let tables;
    await writeZipFile(platform, fileUri, async (addZipEntry) => {
      const entryNames = [];
      function addEntry(name, bytes, options) {
        entryNames.push(name);
        return addZipEntry(name, bytes, options);
      }
      const manifest = {
        formatVersion: FORMAT_VERSION,
        schemaVersion: MIGRATIONS.length,
        createdAt: clock.getTime(),
      };
      const items = Object.fromEntries(persistedStores.map((item) => [item.key, exportItem(item)]));
      await addEntry(MANIFEST_NAME, encodeJson(manifest));
      await addEntry(ITEMS_NAME, encodeJson(items));
      tables = await addTables(addEntry, reportProgress);
      await addPhotos(addEntry, tables.photoNames, reportProgress);
      await addZipEntry(CONTENTS_NAME, encodeJson({ entryNames, counts: tables.counts }));
    });
    return tables.isComplete;
  }

  return {
    store,
    questionStore,
    startService: loadValues,
    countItems: backupRepository.countItems,
    dismissQuestion,

    async confirmBackup() {
      const { unconfirmedBackup } = questionStore.getState();
      if (unconfirmedBackup !== null) {
        await recordBackup(unconfirmedBackup.exportedAt);
      }
    },

    /** Returns the `name` and the `format` of one export through `fileExport.exportFile`. */
    createExport() {
      let isComplete = true;
      return {
        name: `${BACKUP_BASE_NAME} ${dayjs(clock.getTime()).format('YYYY-MM-DD')}`,
        format: {
          extension: 'zip',
          isStreamed: true,
          async writeFile(fileUri, reportProgress) {
            isComplete = await writeArchive(fileUri, reportProgress);
          },
          async onExported(outcome) {
            const exportedAt = clock.getTime();
            if (outcome === 'delivered') {
              await recordBackup(exportedAt);
            } else {
              questionStore.setState({ unconfirmedBackup: { exportedAt, outcome } });
            }
            if (!isComplete) {
              messages.showMessage('backup.incomplete');
            }
          },
        },
      };
    },
  };
}
