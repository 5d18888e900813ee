import { blake2s } from '@noble/hashes/blake2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

// A seal is the sum of a keyed hash of each point that the recorder stored. A sum does not depend on
// the order of the batches, and without the key nobody can calculate the term of another point.

const SEALED_FIELDS = ['t', 'lat', 'lon', 'gpsAltM', 'pressureHpa', 'baroAltM', 'accuracyM'];
const SEAL_BYTE_COUNT = 16;
const SEAL_PATTERN = /^[\da-f]{32}$/;
const POINTS_PER_STEP = 50;

export const EMPTY_SEAL = '00'.repeat(SEAL_BYTE_COUNT);

// NaN has many bit patterns, so an unknown value is encoded as a number that no field has.
const UNKNOWN_VALUE = -Infinity;

/** The key depends on flightId, so that the seals of two flights cannot be combined. */
export function deriveSealKey(privateKeyHex, flightId) {
  return blake2s(utf8ToBytes(`track seal ${flightId}`), { key: hexToBytes(privateKeyHex) });
}

function addWords(sums, bytes) {
  new Uint32Array(bytes.buffer).forEach((word, index) => {
    sums[index] += word;
  });
}

/** Returns the seal of `points` as hexadecimal text. */
export function calculateSeal(key, points) {
  const sums = new Uint32Array(SEAL_BYTE_COUNT / Uint32Array.BYTES_PER_ELEMENT);
  const values = new Float64Array(SEALED_FIELDS.length);
  const valueBytes = new Uint8Array(values.buffer);
  for (const point of points) {
    SEALED_FIELDS.forEach((field, index) => {
      // SQLite stores NaN as NULL. Adding 0 turns -0 into 0, as SQLite and JSON do.
      values[index] = Number.isFinite(point[field]) ? point[field] + 0 : UNKNOWN_VALUE;
    });
    addWords(sums, blake2s(valueBytes, { key, dkLen: SEAL_BYTE_COUNT }));
  }
  return bytesToHex(new Uint8Array(sums.buffer));
}

/** Returns the seal of the points of both seals, or null if either is missing or damaged. */
export function addSeals(firstSeal, secondSeal) {
  if (!SEAL_PATTERN.test(firstSeal) || !SEAL_PATTERN.test(secondSeal)) {
    return null;
  }
  const sums = new Uint32Array(hexToBytes(firstSeal).buffer);
  addWords(sums, hexToBytes(secondSeal));
  return bytesToHex(new Uint8Array(sums.buffer));
}

/** SQLite can hold text in any column, which would be sealed like an unknown value but exported. */
function hasOnlyNumbers(point) {
  return SEALED_FIELDS.every((field) => point[field] === null || Number.isFinite(point[field]));
}

/** A generator that returns whether the stored `points` are exactly the ones that made `seal`. */
export function* verifySealInSteps(seal, key, points) {
  let actualSeal = EMPTY_SEAL;
  for (let index = 0; index < points.length; index += POINTS_PER_STEP) {
    const chunk = points.slice(index, index + POINTS_PER_STEP);
    if (!chunk.every(hasOnlyNumbers)) {
      return false;
    }
    actualSeal = addSeals(actualSeal, calculateSeal(key, chunk));
    yield index / points.length;
  }
  return points.length > 0 && actualSeal === seal;
}
