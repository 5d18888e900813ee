import { hasSignature } from '../../utils/hasSignature';

const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
const PNG_END_CHUNK = 'IEND\xae\x42\x60\x82';
const JPEG_SIGNATURE = '\xff\xd8\xff';
const JPEG_END_MARKER = '\xff\xd9';
const GZIP_SIGNATURE = '\x1f\x8b';
const RIFF_HEADER_LENGTH = 8;

// Some encoders pad an image, so its end marker is not always in the last bytes.
const MAX_PADDING_LENGTH = 4096;

function hasEndMarker(bytes, marker) {
  const minOffset = Math.max(bytes.length - MAX_PADDING_LENGTH, 0);
  for (let offset = bytes.length - marker.length; offset >= minOffset; offset -= 1) {
    if (hasSignature(bytes, marker, offset)) {
      return true;
    }
  }
  return false;
}

/** Returns 'png', 'jpg' or 'webp', or null if `bytes` is not an image or is truncated. */
export function detectImageFormat(bytes) {
  if (hasSignature(bytes, PNG_SIGNATURE)) {
    return hasEndMarker(bytes, PNG_END_CHUNK) ? 'png' : null;
  }
  if (hasSignature(bytes, JPEG_SIGNATURE)) {
    return hasEndMarker(bytes, JPEG_END_MARKER) ? 'jpg' : null;
  }
  if (hasSignature(bytes, 'RIFF') && hasSignature(bytes, 'WEBP', RIFF_HEADER_LENGTH)) {
    const declaredLength = new DataView(bytes.buffer, bytes.byteOffset).getUint32(4, true);
    return bytes.length >= RIFF_HEADER_LENGTH + declaredLength ? 'webp' : null;
  }
  return null;
}

/** MBTiles stores vector tiles compressed with gzip. */
export function isVectorTile(bytes) {
  return hasSignature(bytes, GZIP_SIGNATURE);
}
