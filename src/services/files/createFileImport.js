import pLimit from 'p-limit';
import { BYTES_PER_MEGABYTE, MAX_ARCHIVE_BYTES } from '../../config/limits';
import { FormatError } from '../../formats/FormatError';
import { assertFileSize } from '../../formats/sizeLimits';
import { splitFileName } from '../../utils/fileNames';
import { joinUri } from '../../utils/joinUri';
import { createProgressReporter } from './createProgressReporter';
import { describeError } from '../describeError';
import { importLocalFile } from './importFormats';

/**
 * Imports from the picker, from "Open with" and from the shared directory, one file at a time.
 * Each batch ends in a report of results: `{ name, report }` or `{ name, failure }`.
 */
export function createFileImport(services) {
  const { platform, messages, settings, importDialogs, importedFileRepository, sharedDirectory } =
    services;
  const { clock, fileSystem, incomingFiles } = platform;
  const importsDirectoryUri = joinUri(fileSystem.cacheDirectoryUri, 'imports/');
  const enqueueBatch = pLimit(1);

  const isInFlight = () => importDialogs.store.getState().isInFlight;

  /** Unique, because an airspace file replaces the one of the same name. */
  function createFileName() {
    const { formatDate, formatTimeWithSeconds } = settings.getFormatter();
    const now = clock.getTime();
    return `${formatDate(now)}, ${formatTimeWithSeconds(now)}`;
  }

  /** Another app's file can change or lose its permission, so the import works on its own copy. */
  async function acquireFile({ name, uri, access, size }, localUri) {
    if (access === 'temporary') {
      return fileSystem.moveFile(uri, localUri);
    }
    // The start of another app's file cannot be read alone, so its name decides whether to copy it.
    assertFileSize(splitFileName(name).extension, size);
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

  async function importFile(file, kind, batchPosition) {
    const name = file.name ?? createFileName();
    const fileUri = joinUri(importsDirectoryUri, platform.createUuid());
    const showProgress = (fraction) =>
      importDialogs.showProgress({ fileName: name, fraction, ...batchPosition });
    try {
      showProgress(null);
      await acquireFile({ ...file, name }, fileUri);
      // Parsing blocks JavaScript, so the dialog must be on screen first.
      await clock.yieldToEventLoop();
      const reports = await importLocalFile({
        services,
        fileName: name,
        directoryPath: file.directoryPath ?? '',
        fileUri,
        kind,
        reportProgress: createProgressReporter(clock, showProgress),
      });
      return reports.map((report) => ({ name, report }));
    } catch (error) {
      const canRetry = !(error instanceof FormatError);
      return [{ name, failure: describeError(error), canRetry }];
    } finally {
      await fileSystem.deleteEntry(fileUri);
    }
  }

  /** A file with a fingerprint is read once, unless its import fails with a transient error. */
  async function importFileOnce(file, batchPosition) {
    await importedFileRepository.recordAttempt(file.fingerprint);
    const results = await importFile(file, null, batchPosition);
    if (!results.some((result) => result.canRetry)) {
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
          results.push(...(await importFileOnce(file, batchPosition)));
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
    const sharedFiles = await sharedDirectory.listFiles();
    const files = [await incomingFiles.consumeLaunchFile(), ...sharedFiles].filter(Boolean);
    if (files.length === 0) {
      return;
    }
    const knownFingerprints = await importedFileRepository.listKnownFingerprints();
    const newFiles = files.filter((file) => !knownFingerprints.has(file.fingerprint));
    await importBatch(newFiles, null);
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
