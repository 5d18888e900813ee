import { MAX_ATTACHMENT_BYTES } from '../../src/config/limits';
import { joinUri } from '../../src/utils/joinUri';

export function createFileFakes(platform) {
  return {
    incomingFiles: createFakeIncomingFiles(platform),
    sharedStorage: createFakeSharedStorage(platform),
    sharing: createFakeSharing(platform),
  };
}

function getFileName(uri) {
  return decodeURIComponent(uri.split('/').at(-1));
}

/** The controls take files as `{ name, content }`, with text or bytes as content. */
function createFakeIncomingFiles({ fileSystem, createUuid }) {
  const pickerDirectoryUri = joinUri(fileSystem.cacheDirectoryUri, 'DocumentPicker/');
  const listeners = new Set();
  let nextPickedFiles = [];
  let launchFile = null;
  let isLaunchFileConsumed = false;

  function storeOpenedFile({ name, content, access = 'copyable' }) {
    const uri = joinUri('content://other.app/', `${createUuid()}/${name}`);
    fileSystem.putFile(uri, content);
    return { name, uri, access, size: fileSystem.getFileBytes(uri).length };
  }

  return {
    pickerDirectoryUri,
    pickFiles: async () =>
      nextPickedFiles.splice(0).map(({ name, content }) => {
        const uri = joinUri(pickerDirectoryUri, createUuid());
        fileSystem.putFile(uri, content);
        return { name, uri, access: 'temporary' };
      }),
    async consumeLaunchFile() {
      const file = isLaunchFileConsumed ? null : launchFile;
      isLaunchFileConsumed = true;
      return file;
    },
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    /** Sets what the user chooses in the next picker. Without it, the user cancels. */
    setPickedFiles(files) {
      nextPickedFiles = [...files];
    },
    /** As on Android, every later launch delivers the file again. */
    setLaunchFile(file) {
      const openedFile = storeOpenedFile(file);
      launchFile = { ...openedFile, fingerprint: openedFile.uri };
      isLaunchFileConsumed = false;
    },
    /** Sends a file from another app, and resolves when the listeners have finished. */
    async openFile(file) {
      const openedFile = storeOpenedFile(file);
      await Promise.all([...listeners].map((listener) => listener(openedFile)));
    },
    endProcess() {
      listeners.clear();
      isLaunchFileConsumed = false;
    },
  };
}

/** Behaves like iOS until `emulateAndroid` is called. */
function createFakeSharedStorage({ fileSystem, disk }) {
  let pickedDirectory = null;
  let isAvailable = true;

  const sharedStorage = {
    fixedDirectoryUri: fileSystem.documentDirectoryUri,
    async pickDirectory() {
      isAvailable ||= pickedDirectory !== null;
      return pickedDirectory;
    },
    isDirectoryAvailable: async () => isAvailable,
    async copyIntoDirectory(fileUri, directoryUri) {
      const destinationUri = joinUri(directoryUri, getFileName(fileUri));
      if (!isAvailable || fileSystem.getFileBytes(destinationUri) !== null) {
        throw new Error(`Cannot create ${destinationUri}`);
      }
      const bytes = await fileSystem.readBytes(fileUri);
      await disk.beginWrite();
      fileSystem.putFile(destinationUri, bytes);
    },

    /** `directory` is the `{ name, uri }` that the user picks, or null if the user cancels. */
    emulateAndroid(directory) {
      sharedStorage.fixedDirectoryUri = null;
      pickedDirectory = directory;
    },
    revokeAccess() {
      isAvailable = false;
    },
  };
  return sharedStorage;
}

function createFakeSharing({ fileSystem }) {
  const sentItems = [];
  let hasMailAccount = true;
  let mailOutcome = 'delivered';

  async function readFile(uri) {
    if (!uri.startsWith('file://')) {
      throw new Error(`Only a local file can be shared, not ${uri}`);
    }
    return { fileName: getFileName(uri), bytes: await fileSystem.readBytes(uri) };
  }

  return {
    async shareText(text) {
      sentItems.push({ target: 'share', text });
    },
    async shareFile({ uri, mimeType, uti }) {
      sentItems.push({ target: 'share', mimeType, uti, ...(await readFile(uri)) });
    },
    isMailAvailable: async () => hasMailAccount,
    async composeMail({ subject, attachmentUri }) {
      if (!hasMailAccount) {
        throw new Error('Mail services are not available');
      }
      const file = await readFile(attachmentUri);
      if (file.bytes.length > MAX_ATTACHMENT_BYTES) {
        throw new Error(`An attachment of ${file.bytes.length} bytes does not fit in memory`);
      }
      if (mailOutcome !== 'cancelled') {
        sentItems.push({ target: 'mail', subject, ...file });
      }
      return mailOutcome;
    },

    listSentItems: () => [...sentItems],
    /** `outcome` is what composeMail resolves with. On Android it is always 'unknown'. */
    setMailOutcome(outcome) {
      mailOutcome = outcome;
    },
    setMailAvailable(isAvailable) {
      hasMailAccount = isAvailable;
    },
  };
}
