import CRC32 from 'crc-32';
import JSZip from 'jszip';
import { FormatError } from '../FormatError';
import { assertArchiveEntryCount, assertArchiveSize, assertTextSize } from '../sizeLimits';
import { listChecksums } from './listChecksums';

// macOS adds a resource file named "._NAME" for each file that it compresses.
const RESOURCE_FORK_PATTERN = /(^|\/)\._[^/]*$/;

function createArchiveError(error) {
  return new FormatError('invalidArchive', error.message);
}

function concatenateChunks(chunks, byteCount) {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Stops as soon as `assertSize(byteCount)` throws, because the size in a zip header can be false. */
function inflateEntry(entry, assertSize) {
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    const chunks = [];
    let byteCount = 0;

    function appendChunk(chunk) {
      try {
        assertSize(byteCount + chunk.length);
        byteCount += chunk.length;
        chunks.push(chunk);
      } catch (error) {
        stream.pause();
        reject(error);
      }
    }

    stream
      .on('data', appendChunk)
      .on('error', (error) => reject(createArchiveError(error)))
      .on('end', () => resolve(concatenateChunks(chunks, byteCount)))
      .resume();
  });
}

/**
 * Resolves with `{ entryNames, readBytes(entryName), readText(entryName) }`. All reads together may
 * inflate to the archive limit. An entry name comes from a stranger: never use it as a path.
 */
export async function openArchive(bytes) {
  const zip = await JSZip.loadAsync(bytes).catch((error) => {
    throw createArchiveError(error);
  });
  const entries = Object.values(zip.files);
  assertArchiveEntryCount(entries.length);
  const checksums = listChecksums(bytes);
  let inflatedByteCount = 0;

  async function readEntry(entryName, assertEntrySize) {
    const entryBytes = await inflateEntry(zip.file(entryName), (byteCount) => {
      assertEntrySize?.(byteCount);
      assertArchiveSize(inflatedByteCount + byteCount);
    });
    inflatedByteCount += entryBytes.length;
    if (!checksums.has(CRC32.buf(entryBytes))) {
      throw new FormatError('invalidArchive', `The checksum of ${entryName} does not match`);
    }
    return entryBytes;
  }

  return {
    entryNames: entries
      .filter((entry) => !entry.dir && !RESOURCE_FORK_PATTERN.test(entry.name))
      .map((entry) => entry.name),
    readBytes: readEntry,
    readText: async (entryName) =>
      new TextDecoder().decode(await readEntry(entryName, assertTextSize)),
  };
}
