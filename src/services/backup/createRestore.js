import { createStore } from 'zustand/vanilla';
import { MIGRATIONS } from '../../database/migrations';
import { assertKnownVersion, openBackup } from '../../formats/backup/openBackup';
import { FormatError } from '../../formats/FormatError';
import { joinUri } from '../../utils/joinUri';
import { listItemChanges } from './backupItems';
import { buildRestoreQuestion, buildRestoreReport } from './restoreTexts';

/**
 * The importer of backups. The rows and the key-value items enter the database in one transaction.
 * The items move to their stores after it, or at the next launch if a kill comes between. The
 * transaction holds the database, so a restore never runs in flight. Its store has isRestoring.
 */
export function createRestore({
  platform,
  messages,
  settings,
  backupRepository,
  photoStore,
  tileFiles,
  persistedStores,
  rescue,
  isFlying,
  reloadLibraries,
}) {
  const { clock, fileSystem } = platform;
  const store = createStore(() => ({ isRestoring: false }));
  const partialPhotoUri = joinUri(fileSystem.cacheDirectoryUri, 'imports/photo.part');

  /** Resolves with the changed fields by key. */
  async function applyPendingItems() {
    const changesByKey = {};
    for (const { id, backupTime, items } of await backupRepository.listPendingItems()) {
      const endTime = Math.min(backupTime, clock.getTime());
      let isWritten = true;
      for (const persistedStore of persistedStores) {
        const changes = listItemChanges(persistedStore, items[persistedStore.key], endTime);
        if (Object.keys(changes).length > 0) {
          changesByKey[persistedStore.key] = changes;
          isWritten = (await persistedStore.updateValues(changes)) && isWritten;
        }
      }
      if (isWritten) {
        await backupRepository.deletePendingItems(id);
      }
    }
    return changesByKey;
  }

  async function storeBackup(backup, photoNames, { reportProgress, runSteps }) {
    const entryCount = photoNames.length + backup.rowEntryNames.length;
    for (const [index, photoName] of photoNames.entries()) {
      await reportProgress(index / entryCount);
      // A bookmark on this phone can name the photo already, so a partial file must never exist.
      await fileSystem.writeBytes(partialPhotoUri, await backup.readPhoto(photoName));
      await photoStore.adoptPhoto(partialPhotoUri, photoName);
    }
    const regionIds = await tileFiles.listRegionIds();
    const options = { backupTime: backup.createdAt, items: backup.items, regionIds, runSteps };
    return backupRepository.restoreRows(options, async (addRows) => {
      for (const [index, entryName] of backup.rowEntryNames.entries()) {
        await reportProgress((photoNames.length + index) / entryCount);
        await addRows(await backup.readRows(entryName));
      }
    });
  }

  async function restoreBackup(backup, context) {
    const storedNames = new Set(await photoStore.listPhotoNames());
    const photoNames = backup.photoNames.filter((name) => !storedNames.has(name));
    const result = await storeBackup(backup, photoNames, context).finally(() =>
      photoStore.deleteUnusedPhotos(photoNames),
    );
    // The restore has been committed, and the next launch finishes what fails from here on.
    await reloadLibraries().then(rescue.refreshState).catch(messages.showError);
    const changesByKey = await applyPendingItems().catch(messages.showError);
    return buildRestoreReport({ ...result, photoCount: photoNames.length, changesByKey }, settings);
  }

  return {
    store,
    startService: applyPendingItems,

    async chooseItems({ fileUri }, { askQuestion, runSteps }) {
      const backup = await openBackup({
        size: (await fileSystem.getFileInfo(fileUri)).size,
        readRange: (offset, byteCount) => fileSystem.readBytes(fileUri, byteCount, offset),
        runSteps,
        maxSchemaVersion: MIGRATIONS.length,
      });
      for (const { key, version } of persistedStores) {
        assertKnownVersion(`The version of ${key}`, backup.items[key]?.version, version);
      }
      if (isFlying()) {
        throw new FormatError('backup.errors.inFlight', 'A restore would block the recorder');
      }
      const answer = await askQuestion(buildRestoreQuestion(backup, settings));
      return answer === 'data' ? { ...backup, items: {} } : backup;
    },

    async storeItems(backup, context) {
      store.setState({ isRestoring: true });
      try {
        return [await restoreBackup(backup, context)];
      } finally {
        store.setState({ isRestoring: false });
      }
    },
  };
}
