import pLimit from 'p-limit';
import * as v from 'valibot';
import { IMPORT_EXTENSIONS } from '../../config/fileTypes';
import { splitFileName } from '../../utils/fileNames';
import { findUniqueName } from '../../utils/findUniqueName';
import { createPersistedStore } from '../settings/createPersistedStore';

// iOS keeps the files of "Open with" in Inbox, and the map tiles are in Documents too.
const OWN_DIRECTORY_NAMES = ['Inbox', 'tiles'];
const MAX_SUBDIRECTORY_DEPTH = 2;

function hasImportExtension(fileName) {
  const { extension } = splitFileName(fileName);
  // Some Android providers list a file by a numeric identifier instead of its name.
  return IMPORT_EXTENSIONS.includes(extension) || /^\w+:\d+$/.test(fileName);
}

/** The directory through which files travel to and from a computer. */
export function createSharedDirectory({ platform, messages, importedFileRepository }) {
  const { fileSystem, sharedStorage } = platform;
  const { store, loadValues, updateValues } = createPersistedStore(
    { platform, messages },
    {
      key: 'sharedDirectory',
      fields: {
        pickedDirectory: {
          schema: v.nullable(v.object({ name: v.string(), uri: v.string() })),
          defaultValue: null,
        },
      },
    },
  );
  // A scan must not see an export before it has been recorded as one.
  const enqueueTask = pLimit(1);

  /** Resolves with null on Android while no directory is chosen, or it is no longer available. */
  async function findDirectoryUri() {
    const uri = sharedStorage.fixedDirectoryUri ?? store.getState().pickedDirectory?.uri;
    return uri && (await sharedStorage.isDirectoryAvailable(uri)) ? uri : null;
  }

  /** Resolves with the directory's URI, or with null if the user cancels. */
  async function pickDirectory() {
    const pickedDirectory = await sharedStorage.pickDirectory();
    if (pickedDirectory === null) {
      return null;
    }
    await updateValues({ pickedDirectory });
    return pickedDirectory.uri;
  }

  function isSkippedEntry(directoryUri, name) {
    const isOwnDirectory =
      directoryUri === fileSystem.documentDirectoryUri && OWN_DIRECTORY_NAMES.includes(name);
    return isOwnDirectory || name.startsWith('.');
  }

  async function listImportableFiles(directoryUri, remainingDepth, directoryPath = '') {
    const entries = await fileSystem.listDirectory(directoryUri);
    const files = [];
    for (const { name, uri, isDirectory } of entries) {
      if (isSkippedEntry(directoryUri, name)) {
        continue;
      }
      if (isDirectory && remainingDepth > 0) {
        await platform.clock.yieldToEventLoop();
        const subdirectoryPath = `${directoryPath}${name}/`;
        files.push(...(await listImportableFiles(uri, remainingDepth - 1, subdirectoryPath)));
      }
      const isCandidate = !isDirectory && hasImportExtension(name);
      const info = isCandidate ? await fileSystem.getFileInfo(uri) : null;
      if (info !== null) {
        const fingerprint = JSON.stringify([name, info.size, info.modifiedAt]);
        const file = { name, uri, access: 'copyable', size: info.size, isShared: true };
        files.push({ ...file, directoryPath, fingerprint });
      }
    }
    return files;
  }

  async function listFiles() {
    const directoryUri = await findDirectoryUri();
    if (directoryUri === null) {
      return [];
    }
    const files = await listImportableFiles(directoryUri, MAX_SUBDIRECTORY_DEPTH);
    return files.sort((first, second) => first.name.localeCompare(second.name));
  }

  async function saveFile(fileUri, directoryUri) {
    const previousUris = new Set(
      (await listImportableFiles(directoryUri, 0)).map(({ uri }) => uri),
    );
    await sharedStorage.copyIntoDirectory(fileUri, directoryUri);
    // Android can alter the name, so the copy is identified as the entry that is new.
    for (const { uri, fingerprint } of await listImportableFiles(directoryUri, 0)) {
      if (!previousUris.has(uri)) {
        await importedFileRepository.markFinished(fingerprint);
      }
    }
  }

  return {
    store,
    startService: loadValues,
    findDirectoryUri,
    pickDirectory,

    /**
     * Resolves with the files as `platform.incomingFiles` describes them, each with a fingerprint and
     * the relative directoryPath.
     */
    listFiles: () => enqueueTask(listFiles),

    /** Copies an export into the directory, where no scan will import it. */
    saveFile: (fileUri, directoryUri) => enqueueTask(() => saveFile(fileUri, directoryUri)),

    /** Letter case is ignored, as on Android's storage and on most computers. */
    async findUnusedFileName(directoryUri, baseName, extension) {
      const entries = await fileSystem.listDirectory(directoryUri);
      const usedNames = new Set(entries.map(({ name }) => name.toLowerCase()));
      const isTaken = (candidate) => usedNames.has(`${candidate}.${extension}`.toLowerCase());
      return `${findUniqueName(baseName, isTaken)}.${extension}`;
    },
  };
}
