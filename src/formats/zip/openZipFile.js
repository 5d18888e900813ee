import CRC32 from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';
import { hasSignature } from '../../utils/hasSignature';
import { FormatError } from '../FormatError';
import { joinBytes, sliceBytes, ZIP_METHODS } from './zipBytes';

// fflate's streaming Unzip finds the end of an entry by searching for a signature, which binary data
// can contain, and checks no CRC. So entries are located through the directory (APPNOTE 4.3).
const END_RECORD = { signature: 'PK\x05\x06', length: 22 };
const DIRECTORY_RECORD = { signature: 'PK\x01\x02', length: 46 };
const LOCAL_HEADER = { signature: 'PK\x03\x04', length: 30 };

function assertIntact(condition, message) {
  if (!condition) {
    throw new FormatError('invalidArchive', message);
  }
}

function viewRecord(bytes, { signature, length }, offset = 0) {
  assertIntact(
    offset + length <= bytes.length && hasSignature(bytes, signature, offset),
    `The zip record at offset ${offset} is missing`,
  );
  const view = new DataView(bytes.buffer, bytes.byteOffset + offset, length);
  return {
    readUint16: (fieldOffset) => view.getUint16(fieldOffset, true),
    readUint32: (fieldOffset) => view.getUint32(fieldOffset, true),
  };
}

function* parseDirectory(bytes) {
  const entriesByName = new Map();
  let offset = 0;
  while (offset < bytes.length) {
    const { readUint16, readUint32 } = viewRecord(bytes, DIRECTORY_RECORD, offset);
    const nameOffset = offset + DIRECTORY_RECORD.length;
    const nameEndOffset = nameOffset + readUint16(28);
    entriesByName.set(strFromU8(bytes.subarray(nameOffset, nameEndOffset)), {
      method: readUint16(10),
      crc: readUint32(16),
      storedSize: readUint32(20),
      size: readUint32(24),
      headerOffset: readUint32(42),
    });
    offset = nameEndOffset + readUint16(30) + readUint16(32);
    yield;
  }
  return entriesByName;
}

function* inflateBytes(storedBytes, expectedSize) {
  const chunks = [];
  let byteCount = 0;
  const inflate = new Inflate((chunk) => {
    chunks.push(chunk);
    byteCount += chunk.length;
  });
  const slices = sliceBytes(storedBytes);
  for (const [index, slice] of slices.entries()) {
    try {
      inflate.push(slice, index === slices.length - 1);
    } catch (error) {
      throw new FormatError('invalidArchive', error.message);
    }
    assertIntact(byteCount <= expectedSize, `An entry exceeds its size ${expectedSize}`);
    yield;
  }
  return joinBytes(chunks);
}

function* decodeEntry(storedBytes, { method, size, crc }) {
  const bytes = method === ZIP_METHODS.store ? storedBytes : yield* inflateBytes(storedBytes, size);
  let actualCrc = 0;
  for (const slice of sliceBytes(bytes)) {
    actualCrc = CRC32.buf(slice, actualCrc);
    yield;
  }
  assertIntact(actualCrc >>> 0 === crc, `The checksum of an entry is not ${crc}`);
  return bytes;
}

/** Returns whether `header`, the first bytes of a file, starts a zip whose first entry is entryName. */
export function startsWithEntry(header, entryName) {
  return (
    hasSignature(header, LOCAL_HEADER.signature) &&
    hasSignature(header, entryName, LOCAL_HEADER.length)
  );
}

/**
 * Opens a zip of `createZipWriter` through `readRange(offset, byteCount)`, without loading it.
 * Resolves with `{ entryNames, readEntry(name) }`. No entry may exceed maxEntrySize.
 */
export async function openZipFile({ size, readRange, runSteps, maxEntrySize }) {
  async function readBlock(offset, byteCount) {
    assertIntact(
      offset >= 0 && offset + byteCount <= size && byteCount <= maxEntrySize,
      `byteCount ${byteCount} at offset ${offset} does not fit a zip of size ${size}`,
    );
    return byteCount === 0 ? new Uint8Array() : readRange(offset, byteCount);
  }

  const end = viewRecord(await readBlock(size - END_RECORD.length, END_RECORD.length), END_RECORD);
  const directoryBytes = await readBlock(end.readUint32(16), end.readUint32(12));
  const entriesByName = await runSteps(parseDirectory(directoryBytes));

  async function readEntry(name) {
    const entry = entriesByName.get(name);
    assertIntact(entry?.size <= maxEntrySize, `Entry ${name} is missing or too large`);
    const headerBytes = await readBlock(entry.headerOffset, LOCAL_HEADER.length);
    const { readUint16 } = viewRecord(headerBytes, LOCAL_HEADER);
    const dataOffset = entry.headerOffset + LOCAL_HEADER.length + readUint16(26) + readUint16(28);
    return runSteps(decodeEntry(await readBlock(dataOffset, entry.storedSize), entry));
  }

  return { entryNames: [...entriesByName.keys()], readEntry };
}
