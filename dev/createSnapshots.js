import { FEATURES } from './features';

const AUTOSAVE_INTERVAL_MILLIS = 1000;

/** Saves what a phone keeps when it is switched off, and the progress of the simulation. */
export function createSnapshots({ storage, platform, simulation }) {
  const { clock, disk, keyValueStorage, location, sqlite } = platform;
  let isErased = false;

  async function saveSnapshot() {
    const access = await location.getAccess();
    while (sqlite.isInTransaction()) {
      await clock.yieldToEventLoop();
    }
    if (isErased) {
      return;
    }
    await storage.writeSnapshot({
      access,
      time: clock.getTime(),
      databaseBytes: sqlite.exportBytes(),
      storedItems: keyValueStorage.exportItems(),
      simulation: simulation.getProgress(),
      features: Object.fromEntries(
        Object.entries(FEATURES).map(([name, feature]) => [name, feature.exportState?.(platform)]),
      ),
    });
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
      await storage.writeSnapshot(undefined);
      window.location.reload();
    },
  };
}
