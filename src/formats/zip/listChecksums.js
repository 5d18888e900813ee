import { hasSignature } from '../../utils/hasSignature';

const LOCAL_HEADER_SIGNATURE = 'PK\x03\x04';
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const SIGNATURE_START_BYTE = 'P'.charCodeAt(0);
const CENTRAL_HEADER_LENGTH = 46;
const CHECKSUM_OFFSET = 16;

/**
 * Returns the Set of signed CRC-32 values in a zip's central directory, which follows the last local
 * header. jszip does not expose them, and its checkCRC32 option inflates every entry without a limit.
 */
export function listChecksums(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const checksums = new Set();
  for (let offset = bytes.length - CENTRAL_HEADER_LENGTH; offset >= 0; offset -= 1) {
    if (bytes[offset] !== SIGNATURE_START_BYTE) {
      continue;
    }
    if (hasSignature(bytes, LOCAL_HEADER_SIGNATURE, offset)) {
      break;
    }
    if (hasSignature(bytes, CENTRAL_HEADER_SIGNATURE, offset)) {
      checksums.add(view.getInt32(offset + CHECKSUM_OFFSET, true));
    }
  }
  return checksums;
}
