import { BYTES_PER_MEGABYTE, MAX_ARCHIVE_BYTES } from '../../config/limits';
import { BACKUP_BASE_NAME } from '../../formats/backup/backupEntries';
import { FormatError } from '../../formats/FormatError';
import { assertFileSize } from '../../formats/sizeLimits';
import { splitFileName } from '../../utils/fileNames';
import { describeError } from '../describeError';
import { ImportInterruption } from './ImportInterruption';
import { listImportSources } from './listImportSources';

/** Another app's file can change or lose its permission, so the import works on its own copy. */
async function copyToLocalFile(fileSystem, { name, uri, access, size }, { kind, localUri }) {
  if (access === 'temporary') {
    return fileSystem.moveFile(uri, localUri);
  }
  // The start of another app's file cannot be read alone, so its name decides whether to copy it.
  if (kind !== 'backup' && !name.startsWith(BACKUP_BASE_NAME)) {
    assertFileSize(splitFileName(name).extension, size);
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

/**
 * The import of one file: each of its sources is parsed, chosen from and stored. After an interruption,
 * `runImport` continues with the first source that is not finished. A result is `{ name, report }` or
 * `{ name, failure, canRetry }`.
 */
export function createImportJob({ platform, importers, importDialogs }, { file, kind, localUri }) {
  const { fileSystem, logger } = platform;
  const results = [];
  const finishedEntryNames = new Set();
  const answersByReuseKey = new Map();
  let ignoredError = null;

  function addFailure(name, error) {
    if (error instanceof ImportInterruption) {
      throw error;
    }
    const canRetry = !(error instanceof FormatError);
    if (canRetry) {
      logger.logError(error);
    }
    results.push({ name, failure: describeError(error), canRetry });
  }

  /** A question with a `reuseKey` is asked once for all entries of an archive. */
  async function askQuestion({ reuseKey, ...question }, fileName) {
    const canSkip = Boolean(file.isShared);
    const answer =
      answersByReuseKey.get(reuseKey) ??
      (await importDialogs.askQuestion({ ...question, fileName, canSkip }));
    if (reuseKey !== undefined) {
      answersByReuseKey.set(reuseKey, answer);
    }
    return answer;
  }

  async function importSource({ entryName, fileName, filePath, parseParts }, operation) {
    const { reportProgress, runSteps } = operation;
    const context = {
      kind,
      fileName,
      filePath,
      reportProgress,
      runSteps,
      askQuestion: (question) => askQuestion(question, fileName),
    };
    const selections = [];
    for (const part of await parseParts()) {
      await reportProgress();
      const { chooseItems, storeItems } = importers[part.type];
      const selection = chooseItems ? await chooseItems(part, context) : part;
      selections.push({ selection, storeItems });
    }
    await operation.yieldToUi();
    for (const { selection, storeItems } of selections) {
      const reports = await storeItems(selection, { fileName, filePath, reportProgress, runSteps });
      results.push(...reports.map((report) => ({ name: fileName, report })));
      // An interruption of a later part must not make the next run store this one again.
      finishedEntryNames.add(entryName);
    }
  }

  async function importSources(operation) {
    if ((await fileSystem.getFileInfo(localUri)) === null) {
      await copyToLocalFile(fileSystem, file, { kind, localUri });
    }
    await operation.yieldToUi();
    const localFile = { name: file.name, directoryPath: file.directoryPath ?? '', uri: localUri };
    const sources = await listImportSources(localFile, { fileSystem, ...operation });
    for (const [index, source] of sources.entries()) {
      operation.startSource(index, sources.length);
      if (finishedEntryNames.has(source.entryName)) {
        continue;
      }
      try {
        await importSource(source, operation);
      } catch (error) {
        if (source.ignoredErrorCodes.includes(error.code)) {
          ignoredError ??= error;
        } else {
          addFailure(source.fileName, error);
        }
        if (error instanceof FormatError) {
          finishedEntryNames.add(source.entryName);
        }
      }
    }
    if (results.length === 0 && ignoredError !== null) {
      throw ignoredError;
    }
  }

  return {
    results,
    finishedEntryNames,

    /** Rejects only with an ImportInterruption; a failure is a result. */
    runImport: (operation) =>
      importSources(operation).catch((error) => addFailure(file.name, error)),
  };
}
