import { projectToCells } from '../terrain/terrainCells';
import { findGroundElevation } from '../terrain/terrainTile';
import { convertBearingToDirection } from './glideModel';
import { startTrace, traceLeg } from './glideTrace';
import {
  calculateFlatRange,
  createReachGrid,
  findSquareIndex,
  getSquareCenter,
  IN_REACH,
  OUT_OF_REACH,
  UNKNOWN_TERRAIN,
} from './reachGrid';
import { searchAroundTerrain } from './reachSearch';

const MIN_RAY_COUNT = 36;
const RAYS_PER_STEP = 4;

/**
 * Yields while it calculates where `glide` can land, and returns a grid (see `createReachGrid`), or
 * null without terrain under the pilot. Straight rays use the trace of `calculateArrival`, so both
 * agree; a search then fills what lies behind terrain.
 */
export function* calculateReach(glide) {
  const { model, origin, terrain } = glide;
  if (!model || !origin || findGroundElevation(terrain, projectToCells(origin)) === null) {
    return null;
  }
  const grid = createReachGrid(glide);
  grid.states[findSquareIndex(grid, grid.start.x, grid.start.y)] = IN_REACH;
  // The rays end at most one square apart.
  const squareSizeM = grid.stride * grid.cellSizeM;
  const rayCount = Math.max(MIN_RAY_COUNT, Math.ceil((2 * Math.PI * grid.rangeM) / squareSizeM));
  for (let index = 0; index < rayCount; index += 1) {
    traceRay(glide, grid, convertBearingToDirection((360 * index) / rayCount));
    if (index % RAYS_PER_STEP === 0) {
      yield;
    }
  }
  yield* searchAroundTerrain(glide, grid);
  return grid;
}

function traceRay(glide, grid, direction) {
  const { start, left, top, stride, cellSizeM, states, lossesM } = grid;
  const lengthM = calculateFlatRange(glide, direction, grid.floorM);
  const { x: east, y: north } = direction;
  const { x: startX, y: startY } = start;
  const { x: firstCenterX, y: firstCenterY } = getSquareCenter(grid, 0);
  const trace = startTrace(glide, Infinity);
  let lastDistanceM = 0;

  /** The ray decides for the squares whose center it passes within half a side. */
  function markSquare(x, y, distanceM, lossM) {
    lastDistanceM = distanceM;
    const centerX = firstCenterX + (((x - left) / stride) | 0) * stride - startX;
    const centerY = firstCenterY + (((y - top) / stride) | 0) * stride - startY;
    const offset = 2 * (centerX * north + centerY * east);
    if (offset > stride || offset < -stride || !trace.isTerrainChecked) {
      return;
    }
    const centerDistanceM = (centerX * east - centerY * north) * cellSizeM;
    // Over the lowest ground, the ray ends before the trace has found its range.
    const isInRange =
      centerDistanceM >= 0 && centerDistanceM <= lengthM && centerDistanceM <= trace.rangeM;
    const index = isInRange ? findSquareIndex(grid, x, y) : -1;
    if (index === -1) {
      return;
    }
    states[index] = IN_REACH;
    if (trace.clearDistanceM === Infinity && distanceM > 0) {
      lossesM[index] = (lossM * centerDistanceM) / distanceM;
    }
  }

  const cellCount = lengthM / cellSizeM;
  const end = { x: startX + east * cellCount, y: startY - north * cellCount };
  traceLeg(trace, end, lengthM, markSquare);
  if (!trace.isTerrainChecked) {
    markUnknownSquares(grid, direction, lastDistanceM, Math.min(lengthM, trace.rangeM));
  }
}

function markUnknownSquares(grid, direction, fromM, toM) {
  const { start, cellSizeM, states } = grid;
  for (let cells = fromM / cellSizeM; cells <= toM / cellSizeM; cells += grid.stride / 2) {
    const x = start.x + direction.x * cells;
    const index = findSquareIndex(grid, x, start.y - direction.y * cells);
    if (states[index] === OUT_OF_REACH) {
      states[index] = UNKNOWN_TERRAIN;
    }
  }
}
