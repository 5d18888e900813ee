import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// File sharing exposes all of Documents on iOS. On Android the document directory is private.
function getPrivateDirectoryUri() {
  return Platform.OS === 'ios'
    ? new URL('../Library/Application%20Support/', Paths.document.uri).href
    : `${Paths.document.uri}private/`;
}

function createDirectory(uri) {
  new Directory(uri).create({ intermediates: true, idempotent: true });
}

function describeFile(file) {
  // Android reports an unknown modification time as null or 0, depending on the content provider.
  return { size: file.size, modifiedAt: file.lastModified || null };
}

function readRange(file, offset, byteCount) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

// On iOS, `write` with the append option meets a full disk with an exception that ends the process.
function appendToFile(file, bytes) {
  if (!file.exists) {
    file.create();
  }
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

/** Creates the parent directories and calls writeContent. A failure leaves no partial file. */
async function writeFile(uri, writeContent) {
  const file = new File(uri);
  createDirectory(uri.slice(0, uri.lastIndexOf('/') + 1));
  try {
    await writeContent(file);
  } catch (error) {
    if (file.exists) {
      file.delete();
    }
    throw error;
  }
}

async function writeNewFile(uri, writeContent) {
  if (new File(uri).exists) {
    throw new Error(`Destination ${uri} already exists`);
  }
  await writeFile(uri, writeContent);
}

/** Files by percent-encoded URI; see `joinUri`. The three directory URIs end with a slash. */
export function createFileSystem() {
  return {
    documentDirectoryUri: Paths.document.uri,
    cacheDirectoryUri: Paths.cache.uri,
    privateDirectoryUri: getPrivateDirectoryUri(),

    /** Resolves with `{ size, modifiedAt }`, or with null if uri is absent or a directory. */
    async getFileInfo(uri) {
      const file = new File(uri);
      return file.exists ? describeFile(file) : null;
    },

    /** Resolves with `{ name, uri, isDirectory }` entries in no order; none if uri is absent. */
    async listDirectory(uri) {
      const directory = new Directory(uri);
      const entries = directory.exists ? directory.list() : [];
      return entries.map((entry) => ({
        name: entry.name,
        uri: entry.uri,
        isDirectory: entry instanceof Directory,
      }));
    },

    /** maxByteCount and offset need a file of the app's own: a handle cannot open another app's. */
    async readBytes(uri, maxByteCount = null, offset = 0) {
      const file = new File(uri);
      return maxByteCount === null ? file.bytes() : readRange(file, offset, maxByteCount);
    },

    createDirectory: async (uri) => createDirectory(uri),
    writeBytes: (uri, bytes) => writeFile(uri, (file) => file.write(bytes)),
    appendBytes: (uri, bytes) => writeFile(uri, (file) => appendToFile(file, bytes)),
    writeText: (uri, text) => writeFile(uri, (file) => file.write(text)),

    /** Rejects if destinationUri exists. */
    copyFile: (sourceUri, destinationUri) =>
      writeNewFile(destinationUri, (destination) => new File(sourceUri).copy(destination)),

    /** Rejects if destinationUri exists. Within the app's directories the move is atomic. */
    moveFile: (sourceUri, destinationUri) =>
      writeNewFile(destinationUri, (destination) => new File(sourceUri).move(destination)),

    /** Deletes a file or a directory tree, if present. The native call blocks JavaScript. */
    async deleteEntry(uri) {
      [new File(uri), new Directory(uri)].find((entry) => entry.exists)?.delete();
    },

    getFreeBytes: async () => Paths.availableDiskSpace,
  };
}
