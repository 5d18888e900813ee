import CRC32 from 'crc-32';
import { Deflate, Zip } from 'fflate';
import { FormatError } from '../FormatError';
import { joinBytes, sliceBytes, ZIP_METHODS } from './zipBytes';

// The limits of a zip without the Zip64 extension, less room for its directory.
const MAX_BYTE_COUNT = 4_000_000_000;
const MAX_ENTRY_COUNT = 65_000;

/** A generator that returns `{ crc, chunks }`. */
function* encodeEntry(bytes, isCompressed) {
  const chunks = isCompressed ? [] : [bytes];
  const deflate = isCompressed ? new Deflate({ level: 1 }, (chunk) => chunks.push(chunk)) : null;
  let crc = 0;
  for (const slice of sliceBytes(bytes)) {
    crc = CRC32.buf(slice, crc);
    deflate?.push(slice);
    yield;
  }
  deflate?.push(new Uint8Array(), true);
  return { crc, chunks };
}

/** Writes a zip entry by entry through `appendBytes(bytes)`, so that only one entry is in memory. */
export function createZipWriter({ appendBytes, runSteps }) {
  const outputChunks = [];
  let byteCount = 0;
  let entryCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    outputChunks.push(chunk);
  });

  async function flushOutput() {
    const bytes = joinBytes(outputChunks.splice(0));
    byteCount += bytes.length;
    if (byteCount > MAX_BYTE_COUNT || entryCount > MAX_ENTRY_COUNT) {
      throw new FormatError(
        'backup.errors.tooLarge',
        `byteCount ${byteCount} or entryCount ${entryCount} exceeds the limit of a zip`,
      );
    }
    await appendBytes(bytes);
  }

  return {
    async addEntry(name, bytes, { isCompressed = true } = {}) {
      const { crc, chunks } = await runSteps(encodeEntry(bytes, isCompressed));
      // Zip keeps every entry object to its end, and a ZipDeflate would keep its buffers with it.
      const compression = isCompressed ? ZIP_METHODS.deflate : ZIP_METHODS.store;
      const entry = { filename: name, size: bytes.length, crc, compression };
      zip.add(entry);
      entry.ondata(null, joinBytes(chunks), true);
      entryCount += 1;
      await flushOutput();
    },

    /** Writes the directory, and resolves with the size of the zip. */
    async finishZip() {
      zip.end();
      await flushOutput();
      return byteCount;
    },
  };
}
