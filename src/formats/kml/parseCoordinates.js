import { createPositionError, parseAltitude, parsePosition } from '../xml/xmlValues';

const MAX_TUPLE_LENGTH = 3;
const CHUNK_LENGTH = 8192;
// White space between two numbers always separates two tuples, and so does a line break.
const TUPLE_BOUNDARY_PATTERN = /\n|\d\s+(?=[\d+-])/g;

/** Returns meters above sea level, or null. A point clamped to the ground has 0 as a placeholder. */
function parseSeaLevelAltitude(text, altitudeMode) {
  const altM = parseAltitude(text, true);
  const isPlaceholder = altM === 0 && altitudeMode !== 'absolute';
  return isPlaceholder || altitudeMode.startsWith('relative') ? null : altM;
}

/** Returns `{ lat, lon, altM }`, or null. Decimal commas make a tuple too long, and ambiguous. */
export function parseTuple(values, altitudeMode) {
  const position =
    values.length <= MAX_TUPLE_LENGTH ? parsePosition(values[1] ?? '', values[0]) : null;
  if (position === null) {
    return null;
  }
  const altM = parseSeaLevelAltitude(values[2] ?? '', altitudeMode);
  return { lat: position.lat, lon: position.lon, altM };
}

/** Splits at white space, except beside a comma: many programs write "10.1, 46.1, 900". */
function splitTuples(text) {
  return text
    .replace(/\s+/g, (space) => (space.includes('\n') ? '\n' : ' '))
    .replace(/ ?, ?/g, ',')
    .split(/,?(?:\s|$)/)
    .filter(Boolean);
}

/** A generator that returns the points of a `coordinates` text, and throws at an invalid tuple. */
export function* parseCoordinates(text, altitudeMode) {
  const points = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    TUPLE_BOUNDARY_PATTERN.lastIndex = startIndex + CHUNK_LENGTH;
    const isLastChunk = !TUPLE_BOUNDARY_PATTERN.test(text);
    const endIndex = isLastChunk ? text.length : TUPLE_BOUNDARY_PATTERN.lastIndex;
    for (const tuple of splitTuples(text.slice(startIndex, endIndex))) {
      const point = parseTuple(tuple.split(','), altitudeMode);
      if (point === null) {
        throw createPositionError(tuple);
      }
      points.push(point);
    }
    startIndex = endIndex;
    yield;
  }
  return points;
}
