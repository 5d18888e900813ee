import { METERS_PER_NAUTICAL_MILE } from '../../config/units';
import {
  buildArc,
  buildArcBetween,
  buildCircle,
  buildCorridor,
} from '../../domain/airspace/outlineShapes';
import { isSamePosition } from '../../domain/geo/isSamePosition';
import { assertVertexCount } from './assertVertexCount';
import { parseDecimal, parsePositions } from './parsePositions';

const LENGTH_PATTERN = /^(\d*[.,]?\d+|\d+\.)\s*(?:NM)?$/i;
const VARIABLE_PATTERN = /^([A-Z])\s*=\s*(.*)$/i;
const MAX_LENGTH_NM = 1000;
const MIN_VERTEX_COUNT = 3;

/** The center and the airway width carry over from the previous airspace; the direction does not. */
export function createGeometry(previousGeometry) {
  return {
    center: previousGeometry?.center ?? null,
    widthM: previousGeometry?.widthM ?? null,
    curveVertexCount: previousGeometry?.curveVertexCount ?? 0,
    isClockwise: true,
    vertices: [],
    circles: [],
    centerLine: [],
  };
}

/** Converts nautical miles to meters; returns null if `text` is not a plausible length. */
function parseLength(text) {
  const lengthNm = parseDecimal(LENGTH_PATTERN.exec(text)?.[1] ?? '0');
  return lengthNm > 0 && lengthNm <= MAX_LENGTH_NM ? lengthNm * METERS_PER_NAUTICAL_MILE : null;
}

function readVariable(geometry, text) {
  const [, name = '', value] = VARIABLE_PATTERN.exec(text) ?? [];
  switch (name.toUpperCase()) {
    case 'X':
      // An unreadable center must not leave the previous one in effect.
      geometry.center = parsePositions(value)[0] ?? null;
      return geometry.center !== null;
    case 'D':
      geometry.isClockwise = !value.startsWith('-');
      return /^[+-]/.test(value);
    case 'W':
      geometry.widthM = parseLength(value);
      return geometry.widthM !== null;
    // Display hints: the zoom level and the label type.
    case 'Z':
    case 'T':
      return true;
    default:
      return false;
  }
}

function appendPosition(vertices, text) {
  const positions = parsePositions(text);
  if (positions.length !== 1) {
    return false;
  }
  vertices.push(positions[0]);
  return true;
}

/** Adds the vertices of an arc or a circle to the total of the file, and returns them. */
function countCurve(geometry, vertices) {
  geometry.curveVertexCount += vertices.length;
  assertVertexCount(geometry.curveVertexCount);
  return vertices;
}

function readCircle(geometry, text) {
  const { center, circles } = geometry;
  const radiusM = parseLength(text);
  if (center === null || radiusM === null) {
    return false;
  }
  circles.push(countCurve(geometry, buildCircle(center, radiusM)));
  return true;
}

function readArcByBearings(geometry, text) {
  const { center, isClockwise, vertices } = geometry;
  const fields = text.split(/[\s,]+/);
  const radiusM = parseLength(fields[0]);
  const bearingsDeg = fields.slice(1).filter(Boolean).map(Number);
  const hasBearings = bearingsDeg.length === 2 && bearingsDeg.every(Number.isFinite);
  if (center === null || radiusM === null || !hasBearings) {
    return false;
  }
  const [startDeg, endDeg] = bearingsDeg;
  vertices.push(
    ...countCurve(geometry, buildArc({ center, radiusM, startDeg, endDeg, isClockwise })),
  );
  return true;
}

function readArcByEndPoints(geometry, text) {
  const { center, isClockwise, vertices } = geometry;
  const [start, end] = parsePositions(text);
  if (center === null || end === undefined) {
    return false;
  }
  vertices.push(...countCurve(geometry, buildArcBetween({ center, start, end, isClockwise })));
  return true;
}

/** Each reader applies a record's value to `geometry` and returns whether it was readable. */
export const GEOMETRY_READERS = {
  V: readVariable,
  DP: (geometry, text) => appendPosition(geometry.vertices, text),
  DY: (geometry, text) => geometry.widthM !== null && appendPosition(geometry.centerLine, text),
  DC: readCircle,
  DA: readArcByBearings,
  DB: readArcByEndPoints,
};

function removeRepeatedVertices(vertices) {
  return vertices.filter(
    (vertex, index) => index === 0 || !isSamePosition(vertex, vertices[index - 1]),
  );
}

function enclosesArea(vertices) {
  return (
    vertices.length >= MIN_VERTEX_COUNT &&
    vertices.some(
      (vertex) => !isSamePosition(vertex, vertices[0]) && !isSamePosition(vertex, vertices[1]),
    )
  );
}

/** Returns one `[lat, lon]` polygon for each shape of `geometry` that encloses an area. */
export function buildPolygons({ vertices, circles, centerLine, widthM }) {
  return [vertices, ...circles, buildCorridor(removeRepeatedVertices(centerLine), widthM)]
    .map(removeRepeatedVertices)
    .filter(enclosesArea)
    .map((outline) => outline.map((vertex) => [vertex.lat, vertex.lon]));
}
