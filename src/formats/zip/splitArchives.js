import { hasSignature } from '../../utils/hasSignature';

const END_RECORD_SIGNATURE = 'PK\x05\x06';
const END_RECORD_LENGTH = 22;
const DIRECTORY_SIZE_OFFSET = 12;
const DIRECTORY_POSITION_OFFSET = 16;

function hasEndRecordBefore(bytes, endIndex) {
  const recordIndex = endIndex - END_RECORD_LENGTH;
  return recordIndex >= 0 && hasSignature(bytes, END_RECORD_SIGNATURE, recordIndex);
}

/** Returns the zips in `bytes`: one, or for a SeeYou CUPX its pictures and its waypoints. */
export function splitArchives(bytes) {
  if (!hasEndRecordBefore(bytes, bytes.length)) {
    return [bytes];
  }
  const recordIndex = bytes.length - END_RECORD_LENGTH;
  const record = new DataView(bytes.buffer, bytes.byteOffset + recordIndex, END_RECORD_LENGTH);
  const startIndex =
    recordIndex -
    record.getUint32(DIRECTORY_SIZE_OFFSET, true) -
    record.getUint32(DIRECTORY_POSITION_OFFSET, true);
  return hasEndRecordBefore(bytes, startIndex)
    ? [bytes.subarray(0, startIndex), bytes.subarray(startIndex)]
    : [bytes];
}
