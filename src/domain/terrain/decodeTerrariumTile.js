import { Unzlib } from 'fflate';
import UPNG from 'upng-js';

const TERRARIUM_OFFSET_M = 32768;

// A value outside the range of the Earth's relief marks missing data.
const MIN_ELEVATION_M = -11_000;
const MAX_ELEVATION_M = 9000;

const MAX_WIDTH = 1024;

// PNG's color types with their bytes per pixel, and the layout of its header and chunks.
const CHANNEL_COUNTS = { 2: 3, 6: 4 };
const HEADER_OFFSETS = { width: 16, height: 20, bitDepth: 24, colorType: 25, interlace: 28 };
const SIGNATURE_BYTE_COUNT = 8;
const CHUNK_OVERHEAD_BYTE_COUNT = 12;
const IDAT_CHUNK_TYPE = 0x49444154;

const INFLATE_STEP_BYTE_COUNT = 1024;

/**
 * Yields while it decodes a square Terrarium PNG, and returns `{ width, elevationsM }`, with NaN
 * where it has no data. Throws if the image is damaged.
 */
export function* decodeTerrariumTile(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const width = view.getUint32(HEADER_OFFSETS.width);
  const height = view.getUint32(HEADER_OFFSETS.height);
  if (width !== height || width > MAX_WIDTH) {
    throw new RangeError(`A terrain tile of ${width} x ${height} pixels is not supported`);
  }
  const elevationsM = new Float32Array(width * width);
  const channelCount = CHANNEL_COUNTS[bytes[HEADER_OFFSETS.colorType]];
  const isPlain = bytes[HEADER_OFFSETS.bitDepth] === 8 && bytes[HEADER_OFFSETS.interlace] === 0;
  // UPNG cannot pause, and blocks for about 100 ms on a real tile. It decodes only the rarer
  // encodings, such as the palette that an optimizer gives to flat terrain.
  if (!channelCount || !isPlain) {
    convertPixels(new Uint8Array(UPNG.toRGBA8(UPNG.decode(bytes))[0]), 4, elevationsM);
    return { width, elevationsM };
  }
  const lineLength = 1 + width * channelCount;
  const lines = yield* inflateImageData(bytes, view, lineLength * width);
  let previousPixels = new Uint8Array(lineLength - 1);
  for (let row = 0; row < width; row += 1) {
    const pixels = lines.subarray(row * lineLength + 1, (row + 1) * lineLength);
    reverseFilter(lines[row * lineLength], pixels, previousPixels, channelCount);
    convertPixels(pixels, channelCount, elevationsM.subarray(row * width, (row + 1) * width));
    previousPixels = pixels;
    yield;
  }
  return { width, elevationsM };
}

function* inflateImageData(bytes, view, byteCount) {
  const output = new Uint8Array(byteCount);
  let outputLength = 0;
  const inflater = new Unzlib((chunk) => {
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  });
  let offset = SIGNATURE_BYTE_COUNT;
  while (offset + CHUNK_OVERHEAD_BYTE_COUNT <= bytes.length) {
    const dataLength = view.getUint32(offset);
    if (view.getUint32(offset + 4) === IDAT_CHUNK_TYPE) {
      const data = bytes.subarray(offset + 8, offset + 8 + dataLength);
      for (let start = 0; start < data.length; start += INFLATE_STEP_BYTE_COUNT) {
        inflater.push(data.subarray(start, start + INFLATE_STEP_BYTE_COUNT));
        yield;
      }
    }
    offset += dataLength + CHUNK_OVERHEAD_BYTE_COUNT;
  }
  inflater.push(new Uint8Array(0), true);
  if (outputLength !== byteCount) {
    throw new RangeError(`The PNG holds ${outputLength} bytes of image data, not ${byteCount}`);
  }
  return output;
}

/** Restores one line in place from PNG's filter type 1 (Sub), 2 (Up), 3 (Average) or 4 (Paeth). */
function reverseFilter(filterType, pixels, previousPixels, channelCount) {
  const length = filterType === 0 ? 0 : pixels.length;
  for (let channel = 0; channel < channelCount; channel += 1) {
    let left = 0;
    let upLeft = 0;
    for (let index = channel; index < length; index += channelCount) {
      const up = previousPixels[index];
      let prediction = left;
      if (filterType === 4) {
        prediction = up === upLeft ? left : predictPaeth(left, up, upLeft);
      } else if (filterType === 3) {
        prediction = (left + up) >> 1;
      } else if (filterType === 2) {
        prediction = up;
      }
      left = (pixels[index] + prediction) & 0xff;
      pixels[index] = left;
      upLeft = up;
    }
  }
}

/** Compares squares, because each call of Math.abs costs as much as the whole function on Hermes. */
function predictPaeth(left, up, upLeft) {
  const leftOffset = up - upLeft;
  const upOffset = left - upLeft;
  const leftSquare = leftOffset * leftOffset;
  const upSquare = upOffset * upOffset;
  const upLeftSquare = (leftOffset + upOffset) * (leftOffset + upOffset);
  if (leftSquare <= upSquare && leftSquare <= upLeftSquare) {
    return left;
  }
  return upSquare <= upLeftSquare ? up : upLeft;
}

function convertPixels(pixels, channelCount, elevationsM) {
  for (let index = 0, length = elevationsM.length; index < length; index += 1) {
    const offset = index * channelCount;
    const elevationM =
      pixels[offset] * 256 + pixels[offset + 1] + pixels[offset + 2] / 256 - TERRARIUM_OFFSET_M;
    const isOpaque = channelCount === 3 || pixels[offset + 3] > 0;
    const hasData = isOpaque && elevationM >= MIN_ELEVATION_M && elevationM <= MAX_ELEVATION_M;
    elevationsM[index] = hasData ? elevationM : NaN;
  }
}
