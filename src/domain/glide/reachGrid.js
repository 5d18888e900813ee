import { range } from 'd3-array';
import { calculateCellSize, projectToCells } from '../terrain/terrainCells';
import { calculateGlideRange, convertBearingToDirection } from './glideModel';

export const OUT_OF_REACH = 0;
export const IN_REACH = 1;
export const UNKNOWN_TERRAIN = 2;

/** The `parents` value of a square that is reached on a straight line. */
export const NO_PARENT = -1;

const MAX_RANGE_M = 150_000;
const MAX_SIDE_COUNT = 200;
const BORDER_COUNT = 3;
const ENVELOPE_DIRECTIONS = range(0, 360, 15).map(convertBearingToDirection);

// The width of a tile of the finest downloaded zoom level, in cells.
const TILE_STEP = 32;

/** Returns how far the glide would go in `direction` over flat ground at floorM. */
export function calculateFlatRange({ model, origin }, direction, floorM) {
  const limits = { floorM, maxDistanceM: MAX_RANGE_M };
  return calculateGlideRange(model, origin.altitudeM, direction, limits);
}

/** Returns the box in cells around the reach over flat ground at floorM, and its farthest range. */
export function measureEnvelope(glide, floorM) {
  const start = projectToCells(glide.origin);
  const cellSizeM = calculateCellSize(glide.origin.lat);
  const envelope = { left: start.x, top: start.y, right: start.x, bottom: start.y, rangeM: 0 };
  for (const direction of ENVELOPE_DIRECTIONS) {
    const rangeM = calculateFlatRange(glide, direction, floorM);
    const x = start.x + (direction.x * rangeM) / cellSizeM;
    const y = start.y - (direction.y * rangeM) / cellSizeM;
    envelope.left = Math.min(envelope.left, x);
    envelope.top = Math.min(envelope.top, y);
    envelope.right = Math.max(envelope.right, x);
    envelope.bottom = Math.max(envelope.bottom, y);
    envelope.rangeM = Math.max(envelope.rangeM, rangeM);
  }
  return envelope;
}

function findLowestElevation(glide) {
  const { left, top, right, bottom } = measureEnvelope(glide, 0);
  let lowestM = glide.origin.altitudeM;
  for (let y = top; y < bottom + TILE_STEP; y += TILE_STEP) {
    for (let x = left; x < right + TILE_STEP; x += TILE_STEP) {
      lowestM = Math.min(lowestM, glide.terrain.getTile(x, y)?.minElevationM ?? Infinity);
    }
  }
  return lowestM;
}

/**
 * Returns an empty grid that covers the reach. Each of its squares is `stride` terrain cells wide,
 * and has:
 * - `states`: OUT_OF_REACH, IN_REACH or UNKNOWN_TERRAIN;
 * - `lossesM`: the height lost on the way there, or Infinity if no path goes on from it;
 * - `parents`: the index of the square before it on that way.
 */
export function createReachGrid(glide) {
  const floorM = findLowestElevation(glide);
  const { left, top, right, bottom, rangeM } = measureEnvelope(glide, floorM);
  const stride = Math.max(1, Math.ceil(Math.max(right - left, bottom - top) / MAX_SIDE_COUNT));
  // A lattice that is fixed to the ground keeps the outline steady while the pilot moves.
  const firstColumn = Math.floor(left / stride) - BORDER_COUNT;
  const firstRow = Math.floor(top / stride) - BORDER_COUNT;
  const columnCount = Math.ceil(right / stride) + BORDER_COUNT - firstColumn;
  const rowCount = Math.ceil(bottom / stride) + BORDER_COUNT - firstRow;
  return {
    origin: glide.origin,
    start: projectToCells(glide.origin),
    cellSizeM: calculateCellSize(glide.origin.lat),
    floorM,
    rangeM,
    left: firstColumn * stride,
    top: firstRow * stride,
    stride,
    columnCount,
    rowCount,
    states: new Uint8Array(columnCount * rowCount),
    lossesM: new Float32Array(columnCount * rowCount).fill(Infinity),
    parents: new Int32Array(columnCount * rowCount).fill(NO_PARENT),
  };
}

/** Returns the index of the square under a point in cells, or -1 on or outside the grid's edge. */
export function findSquareIndex({ left, top, stride, columnCount, rowCount }, x, y) {
  const column = ((x - left) / stride) | 0;
  const row = ((y - top) / stride) | 0;
  const isInside = column > 0 && row > 0 && column < columnCount - 1 && row < rowCount - 1;
  return isInside ? row * columnCount + column : -1;
}

/** Returns the center of a square in cells. */
export function getSquareCenter({ left, top, stride, columnCount }, index) {
  return {
    x: left + ((index % columnCount) + 0.5) * stride,
    y: top + (((index / columnCount) | 0) + 0.5) * stride,
  };
}
