const DATABASE_NAME = 'ridgewing-preview';
const STORE_NAME = 'snapshots';
const SNAPSHOT_KEY = 'phone';
const FILES_KEY = 'files';

function waitForRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Keeps one snapshot of the fake phone in IndexedDB, so that it survives a page reload. */
export async function openSnapshotStorage() {
  const openRequest = indexedDB.open(DATABASE_NAME);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = await waitForRequest(openRequest);
  const openStore = () => database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);

  return {
    async readSnapshot() {
      const snapshot = await waitForRequest(openStore().get(SNAPSHOT_KEY));
      return snapshot && { ...snapshot, files: await waitForRequest(openStore().get(FILES_KEY)) };
    },

    /** Without changedFiles, the files of the previous snapshot stay. */
    writeSnapshot: (snapshot, changedFiles) =>
      new Promise((resolve, reject) => {
        const store = openStore();
        store.put(snapshot, SNAPSHOT_KEY);
        if (changedFiles) {
          store.put(changedFiles, FILES_KEY);
        }
        store.transaction.oncomplete = () => resolve();
        store.transaction.onabort = () => reject(store.transaction.error);
      }),
  };
}
