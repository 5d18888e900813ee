const DATABASE_NAME = 'ridgewing-preview';
const STORE_NAME = 'snapshots';
const SNAPSHOT_KEY = 'phone';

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
    readSnapshot: () => waitForRequest(openStore().get(SNAPSHOT_KEY)),
    writeSnapshot: (snapshot) =>
      new Promise((resolve, reject) => {
        const { transaction } = openStore().put(snapshot, SNAPSHOT_KEY);
        transaction.oncomplete = () => resolve();
        transaction.onabort = () => reject(transaction.error);
      }),
  };
}
