import { createDamagedError } from './taskFields';

// Google's polyline encoding of single integers. Polyline libraries read only pairs of differences.

const CHARACTER_OFFSET = 63;
const CHUNK_SIZE = 32;
const INTEGER_PATTERN = /[_-~]{0,6}[?-^]/g;

export function encodeIntegers(values) {
  const codes = [];
  for (const value of values) {
    let rest = value < 0 ? -2 * value - 1 : 2 * value;
    for (; rest >= CHUNK_SIZE; rest = Math.floor(rest / CHUNK_SIZE)) {
      codes.push(CHUNK_SIZE + (rest % CHUNK_SIZE));
    }
    codes.push(rest);
  }
  return String.fromCharCode(...codes.map((code) => code + CHARACTER_OFFSET));
}

function decodeInteger(text) {
  const unsigned = [...text].reduceRight(
    (sum, character) =>
      sum * CHUNK_SIZE + ((character.charCodeAt(0) - CHARACTER_OFFSET) % CHUNK_SIZE),
    0,
  );
  return unsigned % 2 === 0 ? unsigned / 2 : -(unsigned + 1) / 2;
}

export function decodeIntegers(text) {
  const parts = text.match(INTEGER_PATTERN) ?? [];
  if (parts.join('') !== text) {
    throw createDamagedError('The field z is not polyline-encoded');
  }
  return parts.map(decodeInteger);
}
