import pLimit from 'p-limit';
import { joinUri } from '../../utils/joinUri';
import { createImportJob } from './createImportJob';
import { createImportQueue } from './createImportQueue';

/** Imports from the picker, from "Open with" and from the shared directory. A batch ends in a report. */
export function createFileImport({
  platform,
  messages,
  backgroundTasks,
  settings,
  recorder,
  live,
  importers,
  importDialogs,
  importedFileRepository,
  sharedDirectory,
}) {
  const { clock, fileSystem, incomingFiles } = platform;
  const importsDirectoryUri = joinUri(fileSystem.cacheDirectoryUri, 'imports/');
  const queue = createImportQueue({ clock, importDialogs });
  const enqueueScan = pLimit(1);
  // Shared files that the user has deferred: until the next request of a scan, or the next launch.
  const dismissedFingerprints = new Set();
  const cancelledFingerprints = new Set();

  /** Unique, because an airspace file replaces the one of the same name. */
  function createFileName() {
    const { formatDate, formatTimeWithSeconds } = settings.getFormatter();
    const now = clock.getTime();
    return `${formatDate(now)}, ${formatTimeWithSeconds(now)}`;
  }

  /** A file with a fingerprint is read once, unless it is deferred or meets a transient error. */
  async function recordOutcome({ fingerprint }, job, outcome) {
    const isPutOff = outcome === 'dismissed' || outcome === 'cancelled';
    if (!isPutOff && !job.results.some((result) => result.canRetry)) {
      await importedFileRepository.markFinished(fingerprint);
      return;
    }
    if (isPutOff || job.results.some(({ failure }) => failure?.key === 'app.storageFull')) {
      dismissedFingerprints.add(fingerprint);
      await importedFileRepository.revertAttempt(fingerprint);
    }
    await importedFileRepository.markEntriesFinished(fingerprint, job.finishedEntryNames);
  }

  async function importFile(file, job, options) {
    if (!file.fingerprint) {
      return queue.runJob(job, options);
    }
    await importedFileRepository.recordAttempt(file.fingerprint);
    const entryNames = await importedFileRepository.listFinishedEntryNames(file.fingerprint);
    entryNames.forEach((entryName) => job.finishedEntryNames.add(entryName));
    const outcome = await queue.runJob(job, options);
    await recordOutcome(file, job, outcome);
    return outcome;
  }

  async function importBatch(files, { kind = null, canRunInFlight = false } = {}) {
    const jobs = [];
    try {
      for (const [index, incomingFile] of files.entries()) {
        const file = { ...incomingFile, name: incomingFile.name ?? createFileName() };
        const localUri = joinUri(importsDirectoryUri, platform.createUuid());
        const job = createImportJob(
          { platform, importers, importDialogs },
          { file, kind, localUri },
        );
        jobs.push(job);
        const progress = { fileName: file.name, fileNumber: index + 1, fileCount: files.length };
        const outcome = await importFile(file, job, { progress, canRunInFlight }).finally(() =>
          fileSystem.deleteEntry(localUri),
        );
        if (outcome === 'cancelled') {
          files.forEach(({ fingerprint }) => cancelledFingerprints.add(fingerprint));
          return;
        }
      }
    } finally {
      importDialogs.showResults(jobs.flatMap((job) => job.results));
    }
  }

  async function importRequestedFiles(files, kind) {
    if (files.length > 0) {
      importDialogs.revealDialogs();
      await importBatch(files, { kind, canRunInFlight: queue.isInFlight() });
    }
  }

  async function importPendingFiles() {
    const sharedFiles = await sharedDirectory.listFiles();
    const files = [await incomingFiles.consumeLaunchFile(), ...sharedFiles].filter(Boolean);
    if (files.length === 0) {
      return;
    }
    const knownFingerprints = await importedFileRepository.listKnownFingerprints();
    const skippedSets = [knownFingerprints, dismissedFingerprints, cancelledFingerprints];
    const newFiles = files.filter(({ fingerprint }) =>
      skippedSets.every((fingerprints) => !fingerprints.has(fingerprint)),
    );
    if (newFiles.length > 0) {
      await importBatch(newFiles);
    }
  }

  async function scanSharedDirectory() {
    if (!queue.isInFlight() && platform.appState.isActive()) {
      dismissedFingerprints.clear();
      await enqueueScan(importPendingFiles).catch(messages.showError);
    }
  }

  function updateFlightStatus() {
    queue.setInFlight(
      recorder.store.getState().flight !== null || live.store.getState().phase.isInFlight,
    );
  }

  return {
    scanSharedDirectory,

    /** Ends the batch. Its current file leaves nothing behind, and those before it stay imported. */
    cancelImport: queue.cancelJob,

    /** The import continues. On the ground its questions and its report still appear. */
    hideProgress: () =>
      queue.isInFlight() ? importDialogs.hideDialogs() : importDialogs.hideProgress(),

    /**
     * `kind` is what the user asked for: 'route', 'flight', 'region', 'airspace', 'bookmarks' or 'backup'.
     * It settles what a file with several uses becomes; any other file still goes where it belongs.
     */
    pickAndImportFile: (kind) =>
      incomingFiles
        .pickFiles()
        .then((files) => importRequestedFiles(files, kind))
        .catch(messages.showError),

    async startService() {
      updateFlightStatus();
      recorder.store.subscribe(updateFlightStatus);
      live.addEventListener('takeoff', updateFlightStatus);
      live.addEventListener('landing', updateFlightStatus);
      await fileSystem.deleteEntry(importsDirectoryUri);
      await fileSystem.deleteEntry(incomingFiles.pickerDirectoryUri);
      incomingFiles.addListener((file) =>
        importRequestedFiles([file], null).catch(messages.showError),
      );
      platform.appState.addListener(() => {
        backgroundTasks.addTask(scanSharedDirectory());
      });
      queue.addLandingListener(() => backgroundTasks.addTask(scanSharedDirectory()));
      backgroundTasks.addTask(scanSharedDirectory());
    },
  };
}
