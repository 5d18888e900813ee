import { FEATURES } from './features';

const AUTOSAVE_INTERVAL_MILLIS = 1000;

/** Saves what a phone keeps when it is switched off, and the progress of the simulation. */
export function createSnapshots({ storage, platform, simulation }) {
  const { clock, disk, fileSystem, keyValueStorage, location, sqlite } = platform;
  let isErased = false;
  let savedFiles = null;

  /** Returns null if no file has changed: tiles are too large to be saved with every track point. */
  function takeChangedFiles() {
    const files = fileSystem.exportFiles();
    const isUnchanged =
      files.length === savedFiles?.length &&
      files.every(
        ({ uri, bytes }, index) =>
          uri === savedFiles[index].uri && bytes === savedFiles[index].bytes,
      );
    savedFiles = files;
    return isUnchanged ? null : files;
  }

  async function saveSnapshot() {
    const access = await location.getAccess();
    while (sqlite.isInTransaction()) {
      await clock.yieldToEventLoop();
    }
    if (isErased) {
      return;
    }
    const snapshot = {
      access,
      time: clock.getTime(),
      databaseBytes: sqlite.exportBytes(),
      storedItems: keyValueStorage.exportItems(),
      simulation: simulation.getProgress(),
      features: Object.fromEntries(
        Object.entries(FEATURES).map(([name, feature]) => [name, feature.exportState?.(platform)]),
      ),
    };
    await storage.writeSnapshot(snapshot, takeChangedFiles());
  }

  return {
    saveSnapshot,

    /** Saves a snapshot within a second of each write to the fake disk. */
    startAutosave() {
      const { beginWrite } = disk;
      let timer = null;
      disk.beginWrite = (writeOptions) => {
        timer ??= setTimeout(() => {
          timer = null;
          saveSnapshot();
        }, AUTOSAVE_INTERVAL_MILLIS);
        return beginWrite(writeOptions);
      };
    },

    /** Deletes the snapshot and reloads the page, which gives a first launch. */
    async erasePhone() {
      isErased = true;
      await storage.writeSnapshot(undefined, []);
      window.location.reload();
    },
  };
}
