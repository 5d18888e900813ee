import pLimit from 'p-limit';
import { BYTES_PER_MEGABYTE, MAX_ARCHIVE_BYTES } from '../../config/limits';
import { FormatError } from '../../formats/FormatError';
import { joinUri } from '../../utils/joinUri';
import { createProgressReporter } from './createProgressReporter';
import { describeFileError } from './describeFileError';
import { planFileImport } from './importFormats';

function createFailure(name, error) {
  return { name, failure: describeFileError(error), canRetry: !(error instanceof FormatError) };
}

/**
 * Imports from the picker, from "Open with" and from the shared directory, one file at a time.
 * Each batch ends in a report of results: `{ name, report }` or `{ name, failure }`.
 */
export function createFileImport(services) {
  const { platform, messages, importDialogs, importedFileRepository, sharedDirectory } = services;
  const { clock, fileSystem, incomingFiles } = platform;
  const importsDirectoryUri = joinUri(fileSystem.cacheDirectoryUri, 'imports/');
  const enqueueBatch = pLimit(1);
  let launchFiles = [];

  const isInFlight = () => importDialogs.store.getState().isInFlight;

  /** Another app's file can change or lose its permission, so the import works on its own copy. */
  async function acquireFile({ uri, access, size }, localUri) {
    if (access === 'temporary') {
      return fileSystem.moveFile(uri, localUri);
    }
    if (access === 'copyable') {
      return fileSystem.copyFile(uri, localUri);
    }
    if (size > MAX_ARCHIVE_BYTES) {
      throw new FormatError('tooLargeToOpen', `size ${size} of ${uri} does not fit in memory`, {
        limitMb: MAX_ARCHIVE_BYTES / BYTES_PER_MEGABYTE,
      });
    }
    return fileSystem.writeBytes(localUri, await fileSystem.readBytes(uri));
  }

  async function runStep({ runImport, notes = [], itemName }, fileName) {
    try {
      await clock.yieldToEventLoop();
      const { details = [], ...report } = await runImport();
      return { name: fileName, report: { ...report, details: [...details, ...notes] } };
    } catch (error) {
      return createFailure(itemName ?? fileName, error);
    }
  }

  async function importFile(file, kind, batchPosition) {
    const fileName = file.name;
    const fileUri = joinUri(importsDirectoryUri, platform.createUuid());
    const showProgress = (fraction) =>
      importDialogs.showProgress({ fileName, fraction, ...batchPosition });
    const reportProgress = createProgressReporter(clock, showProgress);
    const results = [];
    try {
      showProgress(null);
      await acquireFile(file, fileUri);
      // Parsing blocks JavaScript, so the dialog must be on screen first.
      await clock.yieldToEventLoop();
      const steps = await planFileImport({ services, fileName, fileUri, kind, reportProgress });
      for (const step of steps) {
        results.push(await runStep(step, fileName));
      }
    } catch (error) {
      results.push(createFailure(fileName, error));
    }
    await fileSystem.deleteEntry(fileUri);
    return results;
  }

  /** A file of the shared directory is read once, unless its import fails with a transient error. */
  async function importSharedFile(file, batchPosition) {
    await importedFileRepository.recordAttempt(file.fingerprint);
    const results = await importFile(file, null, batchPosition);
    if (results.length === 0 || results.some((result) => !result.canRetry)) {
      await importedFileRepository.markFinished(file.fingerprint);
    }
    return results;
  }

  async function importBatch(files, kind) {
    // A report that the user has not closed yet is continued, not replaced.
    const results = [...(importDialogs.store.getState().dialog?.results ?? [])];
    try {
      for (const [index, file] of files.entries()) {
        const batchPosition = { fileNumber: index + 1, fileCount: files.length };
        if (!file.fingerprint) {
          results.push(...(await importFile(file, kind, batchPosition)));
        } else if (!isInFlight()) {
          results.push(...(await importSharedFile(file, batchPosition)));
        }
      }
    } finally {
      importDialogs.showReport(results);
    }
  }

  async function importRequestedFiles(files, kind) {
    if (files.length > 0) {
      importDialogs.revealDialogs();
      await enqueueBatch(() => importBatch(files, kind));
    }
  }

  /** Nothing starts by itself in flight: reading a large file would also freeze the meters. */
  async function importPendingFiles() {
    if (isInFlight() || !platform.appState.isActive()) {
      return;
    }
    const sharedFiles = await sharedDirectory.listNewFiles();
    await importBatch([...launchFiles.splice(0), ...sharedFiles], null);
  }

  const scanSharedDirectory = () => enqueueBatch(importPendingFiles).catch(messages.showError);

  return {
    scanSharedDirectory,

    /**
     * `kind` is what the user asked for: 'route', 'flight', 'region', 'airspace' or 'bookmarks'.
     * It settles what a file with several uses becomes; any other file still goes where it belongs.
     */
    pickAndImportFile: (kind) =>
      incomingFiles
        .pickFiles()
        .then((files) => importRequestedFiles(files, kind))
        .catch(messages.showError),

    async startService() {
      await fileSystem.deleteEntry(importsDirectoryUri);
      await fileSystem.deleteEntry(incomingFiles.pickerDirectoryUri);
      // Android delivers the launch file again when it restores a killed app, perhaps in flight.
      launchFiles = [await incomingFiles.getLaunchFile()].filter(Boolean);
      incomingFiles.addListener((file) =>
        importRequestedFiles([file], null).catch(messages.showError),
      );
      platform.appState.addListener(() => {
        scanSharedDirectory();
      });
      importDialogs.addLandingListener(scanSharedDirectory);
      scanSharedDirectory();
    },
  };
}
