import { createStore } from 'zustand/vanilla';
import { ignoreCorruption } from '../../database/corruption';
import { FormatError } from '../../formats/FormatError';
import { joinUri } from '../../utils/joinUri';
import { runStepsInSlices } from '../../utils/runSteps';
import { createProgressReporter } from '../files/createProgressReporter';

/**
 * What is wrong with the stored data, and its repair. The store has:
 * - `files`: the damaged databases, each with the `result` of its rescue or null;
 * - `unlisted`: the `{ regionIds, photoNames }` on the phone that the database does not know;
 * - `problem`: null, 'setAside' (a file awaits its rescue), 'damaged' (the database in use has a damaged
 *   page) or 'unlisted';
 * - `fraction`: the progress of a rescue, or null; and isNoticeDismissed.
 */
export function createRescue({
  platform,
  messages,
  settings,
  database,
  damagedFiles,
  backupRepository,
  photoStore,
  regionCatalog,
  tileFiles,
  isFlying,
  reloadLibraries,
}) {
  const { clock, fileSystem, sqliteFiles } = platform;
  const workDirectoryUri = joinUri(fileSystem.cacheDirectoryUri, 'rescue/');
  const store = createStore(() => ({
    files: [],
    unlisted: { regionIds: [], photoNames: [] },
    problem: null,
    fraction: null,
    isNoticeDismissed: false,
  }));
  let isCancelled = false;

  function findProblem(files, { regionIds, photoNames }) {
    if (files.some(({ result }) => result === null)) {
      return 'setAside';
    }
    if (database.store.getState().damage !== null) {
      return 'damaged';
    }
    return regionIds.length + photoNames.length > 0 ? 'unlisted' : null;
  }

  async function refreshState() {
    const files = [];
    for (const file of await damagedFiles.listFiles()) {
      files.push({ ...file, result: await backupRepository.getRescueResult(file.name) });
    }
    const unlisted = {
      regionIds: await regionCatalog.listUnlistedIds(),
      photoNames: (await ignoreCorruption(photoStore.listUnlistedNames())) ?? [],
    };
    store.setState({ files, unlisted, problem: findProblem(files, unlisted) });
  }

  function updateProblem() {
    store.setState(({ files, unlisted }) => ({ problem: findProblem(files, unlisted) }));
  }

  /** The rescue's transaction holds the database, so a takeoff ends it. */
  function assertRunning() {
    if (isFlying()) {
      throw new FormatError('backup.errors.inFlight', 'A rescue would block the recorder');
    }
    if (isCancelled) {
      throw new FormatError('backup.errors.cancelled', 'The rescue was cancelled');
    }
  }

  async function rescueFile(file) {
    await fileSystem.deleteEntry(workDirectoryUri);
    for (const { name, uri } of await damagedFiles.listParts(file)) {
      await fileSystem.copyFile(uri, joinUri(workDirectoryUri, name));
    }
    const source = await sqliteFiles.openConnection(joinUri(workDirectoryUri, file.name));
    const reportProgress = createProgressReporter(clock, (fraction) =>
      store.setState({ fraction }),
    );
    try {
      // With this, SQLite opens a file that is shorter than its header says.
      await source.selectRows('PRAGMA writable_schema = ON', []);
      await backupRepository.rescueRows({
        source,
        fileName: file.name,
        regionIds: await tileFiles.listRegionIds(),
        nameFlight: settings.getFormatter().formatDateTime,
        runSteps: (steps) => runStepsInSlices(steps, clock),
        reportProgress: (fraction) => reportProgress(fraction).then(assertRunning),
      });
    } finally {
      await source.closeConnection();
    }
  }

  async function rescueFiles() {
    assertRunning();
    if (database.store.getState().damage !== null) {
      await database.replaceDatabase();
    }
    // The newest first, because the first row of an id is the one that stays.
    for (const file of (await damagedFiles.listFiles()).reverse()) {
      if ((await backupRepository.getRescueResult(file.name)) === null) {
        await rescueFile(file);
      }
    }
  }

  return {
    store,
    refreshState,

    /** Opens the database, or a new one if the last launch could not write to it. */
    async openDatabase() {
      if (await damagedFiles.isQuarantineRequested()) {
        await database.replaceDatabase();
      }
      await database.openDatabase();
    },

    async startService() {
      database.store.subscribe(({ damage }) => damage !== null && updateProblem());
      await fileSystem.deleteEntry(workDirectoryUri);
      await refreshState();
    },

    /** Adds what can be read to the database, or nothing. A cancelled rescue resolves. */
    async rescueData() {
      if (store.getState().fraction !== null) {
        return;
      }
      isCancelled = false;
      store.setState({ fraction: 0 });
      try {
        await rescueFiles();
      } catch (error) {
        if (!isCancelled) {
          throw error;
        }
      } finally {
        await fileSystem.deleteEntry(workDirectoryUri);
        await reloadLibraries().then(refreshState).catch(messages.showError);
        store.setState({ fraction: null });
      }
    },

    cancelRescue() {
      isCancelled = true;
    },

    dismissNotice: () => store.setState({ isNoticeDismissed: true }),

    shareFile: damagedFiles.shareFile,

    async deleteFile(file) {
      await backupRepository.deleteRescueResult(file.name);
      await damagedFiles.deleteFile(file);
      await refreshState();
    },

    async deleteUnlistedFiles() {
      const { regionIds, photoNames } = store.getState().unlisted;
      await regionCatalog.deleteUnlistedFiles(regionIds);
      await photoStore.deleteUnusedPhotos(photoNames);
      await refreshState();
    },
  };
}
