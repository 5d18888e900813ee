import { greatest } from 'd3-array';
import { unprojectFromMercator } from '../geo/webMercator';
import { WORLD_CELL_COUNT } from '../terrain/terrainCells';
import { OUT_OF_REACH, UNKNOWN_TERRAIN } from './reachGrid';

// East, south, west and north, in columns and rows.
const HEADINGS = [
  [1, 0],
  [0, 1],
  [-1, 0],
  [0, -1],
];
const EDGES_PER_STEP = 300;

/**
 * Yields while it outlines a reach grid, and returns `{ rings, possibleRings, areaM2 }`. Both are
 * the rings of a GeoJSON polygon. possibleRings adds what may be in reach where terrain is missing,
 * and is null if none is. d3-contour does this in one call of 10 ms or more, too long a step.
 */
export function* buildReachOutline(reach) {
  const { rings, squareCount } = yield* tracePolygon(reach, UNKNOWN_TERRAIN);
  const hasUnknownTerrain = reach.states.includes(UNKNOWN_TERRAIN);
  return {
    rings,
    possibleRings: hasUnknownTerrain ? (yield* tracePolygon(reach, OUT_OF_REACH)).rings : null,
    areaM2: squareCount * (reach.stride * reach.cellSizeM) ** 2,
  };
}

/** Outlines the connected area of the squares that are neither out of reach nor in excludedState. */
function* tracePolygon(reach, excludedState) {
  const { states, columnCount, rowCount } = reach;
  const isInside = (index) => states[index] !== OUT_OF_REACH && states[index] !== excludedState;
  const tracedNorthEdges = new Uint8Array(states.length);
  const outlines = [];
  for (let row = 1; row < rowCount; row += 1) {
    for (let index = row * columnCount, end = index + columnCount; index < end; index += 1) {
      const isNorthEdge =
        states[index] !== states[index - columnCount] &&
        isInside(index) &&
        !isInside(index - columnCount);
      if (isNorthEdge && tracedNorthEdges[index] === 0) {
        outlines.push(yield* traceRing(reach, { isInside, tracedNorthEdges }, index));
      }
    }
    yield;
  }
  const outerOutline = greatest(outlines, ({ squareCount }) => squareCount);
  const holes = outlines.filter(({ squareCount }) => squareCount < 0);
  return {
    rings: [outerOutline, ...holes].map(({ ring }) => ring),
    squareCount: outerOutline.squareCount,
  };
}

/**
 * Follows the edges of squares with the inside on the right, from the north edge of startIndex.
 * squareCount is the enclosed area, which is negative for a hole.
 */
function* traceRing(reach, { isInside, tracedNorthEdges }, startIndex) {
  const { columnCount } = reach;
  const offsets = HEADINGS.map(([columns, rows]) => rows * columnCount + columns);
  const midpoints = [];
  let squareCount = 0;
  let index = startIndex;
  let heading = 0;
  do {
    const left = (heading + 3) % 4;
    const x = (index % columnCount) + (1 + HEADINGS[left][0]) / 2;
    const y = Math.floor(index / columnCount) + (1 + HEADINGS[left][1]) / 2;
    midpoints.push({ x, y });
    squareCount += x * HEADINGS[heading][1];
    tracedNorthEdges[index] |= heading === 0 ? 1 : 0;
    const aheadIndex = index + offsets[heading];
    if (isInside(aheadIndex + offsets[left])) {
      index = aheadIndex + offsets[left];
      heading = left;
    } else if (isInside(aheadIndex)) {
      index = aheadIndex;
    } else {
      heading = (heading + 1) % 4;
    }
    if (midpoints.length % EDGES_PER_STEP === 0) {
      yield;
    }
  } while (index !== startIndex || heading !== 0);
  return { ring: yield* buildRing(reach, midpoints), squareCount };
}

/** Averages each pair of adjacent midpoints, which rounds off the steps of the grid. */
function* buildRing({ left, top, stride }, midpoints) {
  const ring = [];
  for (let index = 0; index < midpoints.length; index += 1) {
    const from = midpoints[index];
    const to = midpoints[(index + 1) % midpoints.length];
    const { lat, lon } = unprojectFromMercator({
      x: (left + ((from.x + to.x) / 2) * stride) / WORLD_CELL_COUNT,
      y: (top + ((from.y + to.y) / 2) * stride) / WORLD_CELL_COUNT,
    });
    ring.push([lon, lat]);
    if (ring.length % EDGES_PER_STEP === 0) {
      yield;
    }
  }
  return [...ring, ring[0]];
}
