import CRC32 from 'crc-32';
import JSZip from 'jszip';
import { FormatError } from '../FormatError';
import { assertArchiveEntryCount, assertArchiveSize } from '../sizeLimits';
import { listChecksums } from './listChecksums';
import { splitArchives } from './splitArchives';
import { joinBytes } from './zipBytes';

// macOS adds a resource file named "._NAME" for each file that it compresses.
const RESOURCE_FORK_PATTERN = /(^|\/)\._[^/]*$/;

function createArchiveError(error) {
  return new FormatError('invalidArchive', error.message);
}

/**
 * Resolves with `{ bytes, checksum }`. It stops as soon as `assertSize(byteCount)` throws, because the
 * size in a zip header can be false.
 */
function inflateEntry(entry, { assertSize, reportProgress }) {
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    const chunks = [];
    let byteCount = 0;
    let checksum = 0;
    let pendingWork = Promise.resolve();

    async function appendChunk(chunk) {
      byteCount += chunk.length;
      assertSize(byteCount);
      checksum = CRC32.buf(chunk, checksum);
      chunks.push(chunk);
      await reportProgress();
    }

    // jszip continues in microtasks on React Native, so only a pause lets the screen update.
    function handleChunk(chunk) {
      stream.pause();
      const work = pendingWork.then(() => appendChunk(chunk));
      pendingWork = work;
      work.then(() => pendingWork === work && stream.resume(), reject);
    }

    const finishEntry = () => resolve({ bytes: joinBytes(chunks), checksum });

    stream
      .on('data', handleChunk)
      .on('error', (error) => reject(createArchiveError(error)))
      .on('end', () => pendingWork.then(finishEntry, reject))
      .resume();
  });
}

async function listEntries(bytes) {
  const zip = await JSZip.loadAsync(bytes).catch((error) => {
    throw createArchiveError(error);
  });
  const checksums = listChecksums(bytes);
  return Object.values(zip.files).map((entry) => ({ entry, checksums }));
}

/**
 * Resolves with `{ entryNames, readBytes(entryName, assertEntrySize) }`. All reads together may inflate
 * to the archive limit, and each awaits `reportProgress()` between chunks. An entry name is
 * untrusted input: never use it as a path.
 */
export async function openArchive(bytes, reportProgress = () => {}) {
  const entries = (await Promise.all(splitArchives(bytes).map(listEntries))).flat();
  assertArchiveEntryCount(entries.length);
  const entriesByName = new Map(
    entries
      .filter(({ entry }) => !entry.dir && !RESOURCE_FORK_PATTERN.test(entry.name))
      .map((item) => [item.entry.name, item]),
  );
  let inflatedByteCount = 0;

  async function readBytes(entryName, assertEntrySize) {
    const { entry, checksums } = entriesByName.get(entryName);
    const previousByteCount = inflatedByteCount;
    function assertSize(byteCount) {
      inflatedByteCount = previousByteCount + byteCount;
      assertArchiveSize(inflatedByteCount);
      assertEntrySize?.(byteCount);
    }
    const result = await inflateEntry(entry, { assertSize, reportProgress });
    if (!checksums.has(result.checksum)) {
      throw new FormatError('invalidArchive', `The checksum of ${entryName} does not match`);
    }
    return result.bytes;
  }

  return { entryNames: [...entriesByName.keys()], readBytes };
}
