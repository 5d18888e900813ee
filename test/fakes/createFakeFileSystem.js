import { joinUri } from '../../src/utils/joinUri';
import { createFileTree } from './createFileTree';

const CONTAINER_URI = 'file:///app/';

function assertOwnUri(uri) {
  if (!new URL(uri).href.startsWith(CONTAINER_URI)) {
    throw new Error(`EACCES: ${uri} is outside the app's container ${CONTAINER_URI}`);
  }
}

/**
 * Files in memory. A file outside the app's container, such as a `content://` URI, can only be
 * listed, read whole and copied. `initialFiles` is a result of `exportFiles`.
 */
export function createFakeFileSystem({ disk, clock, initialFiles = [] }) {
  const tree = createFileTree();
  let changeCount = 0;
  initialFiles.forEach(({ uri, ...file }) => tree.setFile(uri, file));

  function getFile(uri) {
    const file = tree.findFile(uri);
    if (file === null) {
      throw new Error(`ENOENT: file ${uri} does not exist`);
    }
    return file;
  }

  function storeBytes(uri, bytes) {
    tree.setFile(uri, { bytes, modifiedAt: clock.getTime() });
    changeCount += 1;
  }

  function deleteNode(uri) {
    tree.deleteNode(uri);
    changeCount += 1;
  }

  function assertAbsent(uri) {
    if (tree.findFile(uri) !== null) {
      throw new Error(`Destination ${uri} already exists`);
    }
  }

  /** Takes two disk writes: a phone's write is not atomic, so a kill can leave a partial file. */
  async function writeFile(uri, bytes, keptByteCount = 0) {
    assertOwnUri(uri);
    const newByteCount = bytes.length - keptByteCount;
    await disk.beginWrite({ needsSpace: false });
    storeBytes(uri, bytes.subarray(0, keptByteCount + Math.floor(newByteCount / 2)));
    try {
      await disk.beginWrite();
      if (newByteCount > disk.getFreeBytes()) {
        throw new Error(`ENOSPC: no space left on device for ${newByteCount} bytes`);
      }
    } catch (error) {
      deleteNode(uri);
      throw error;
    }
    disk.setFreeBytes(disk.getFreeBytes() - newByteCount);
    storeBytes(uri, bytes);
  }

  return {
    documentDirectoryUri: `${CONTAINER_URI}Documents/`,
    cacheDirectoryUri: `${CONTAINER_URI}Library/Caches/`,
    privateDirectoryUri: `${CONTAINER_URI}Library/Application%20Support/`,
    async getFileInfo(uri) {
      const file = tree.findFile(uri);
      return file && { size: file.bytes.length, modifiedAt: file.modifiedAt };
    },
    async listDirectory(uri) {
      // Reversed, because a phone lists entries in neither creation nor name order.
      return [...(tree.findDirectory(uri) ?? [])].reverse().map(([name, node]) => {
        const isDirectory = node instanceof Map;
        return { name, uri: joinUri(uri, isDirectory ? `${name}/` : name), isDirectory };
      });
    },
    async readBytes(uri, maxByteCount = null, offset = 0) {
      if (maxByteCount !== null) {
        assertOwnUri(uri);
      }
      return getFile(uri).bytes.slice(offset, offset + (maxByteCount ?? Infinity));
    },
    async createDirectory(uri) {
      assertOwnUri(uri);
      if (tree.findDirectory(uri) === null) {
        await disk.beginWrite();
        tree.createDirectory(uri);
      }
    },
    async writeBytes(uri, bytes) {
      if (!ArrayBuffer.isView(bytes)) {
        throw new TypeError(`bytes for ${uri} is not a Uint8Array`);
      }
      await writeFile(uri, new Uint8Array(bytes));
    },
    async appendBytes(uri, bytes) {
      const storedBytes = tree.findFile(uri)?.bytes ?? new Uint8Array();
      const allBytes = new Uint8Array(storedBytes.length + bytes.length);
      allBytes.set(storedBytes);
      allBytes.set(bytes, storedBytes.length);
      await writeFile(uri, allBytes, storedBytes.length);
    },
    writeText: (uri, text) => writeFile(uri, convertToBytes(text)),
    async copyFile(sourceUri, destinationUri) {
      assertAbsent(destinationUri);
      await writeFile(destinationUri, getFile(sourceUri).bytes);
    },
    async moveFile(sourceUri, destinationUri) {
      [sourceUri, destinationUri].forEach(assertOwnUri);
      await disk.beginWrite({ needsSpace: false });
      assertAbsent(destinationUri);
      tree.setFile(destinationUri, getFile(sourceUri));
      deleteNode(sourceUri);
    },
    async deleteEntry(uri) {
      assertOwnUri(uri);
      await disk.beginWrite({ needsSpace: false });
      deleteNode(uri);
    },
    getFreeBytes: async () => disk.getFreeBytes(),

    /** Stores text or bytes at any URI as another app would, bypassing the disk's faults. */
    putFile: (uri, content) => storeBytes(uri, convertToBytes(content)),
    getFileBytes: (uri) => tree.findFile(uri)?.bytes ?? null,
    listFileUris: (directoryUri = CONTAINER_URI) =>
      tree
        .listFiles()
        .map(({ uri }) => uri)
        .filter((uri) => uri.startsWith(directoryUri))
        .sort(),
    /** Returns `{ uri, bytes, modifiedAt }` for every file. */
    exportFiles: () => tree.listFiles(),
    getChangeCount: () => changeCount,
  };
}

function convertToBytes(content) {
  return new Uint8Array(typeof content === 'string' ? new TextEncoder().encode(content) : content);
}
