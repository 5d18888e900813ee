import { projectToCells } from '../terrain/terrainCells';
import { findGroundElevation, getSafeAltitude, sampleGround } from '../terrain/terrainTile';
import { calculateGlideAltitude, listGlideSegments } from './glideModel';

// A pilot soars close to a slope and lands on the ground, so the clearance fades in over this
// distance from the pilot, and out over the same distance before the end of the glide.
const CLEARANCE_FADE_M = 1000;

// A pilot at launch or over a slope can be below the ground of the tiles. The ground nearby is
// then lowered, so that the glide starts at MIN_START_HEIGHT_M.
export const MIN_START_HEIGHT_M = 30;
const MAX_GROUND_OFFSET_M = 150;
const GROUND_OFFSET_FADE_M = 400;

const GROUND_SAMPLE_STEP_M = 40;

/**
 * Returns the start of a glide of lengthM from `origin`, which `traceLeg` advances. With an
 * infinite lengthM the glide has no target, and ends at its range or where terrain is missing.
 */
export function startTrace({ model, terrain = null, origin }, lengthM, clearanceShare = 1) {
  const point = projectToCells(origin);
  const startHeightM = origin.altitudeM - (findGroundElevation(terrain, point) ?? -Infinity);
  return {
    model,
    terrain,
    lengthM,
    clearanceShare,
    startAltitudeM: origin.altitudeM,
    groundOffsetM: Math.min(Math.max(0, MIN_START_HEIGHT_M - startHeightM), MAX_GROUND_OFFSET_M),
    point,
    distanceM: 0,
    // Without the margin. Infinity once the wind has stopped the glider.
    lossM: 0,
    // The ground is reachable at every distance up to this one.
    rangeM: Infinity,
    // The distance at which the glide first falls below the clearance.
    clearDistanceM: Infinity,
    isTerrainChecked: terrain !== null,
    // `{ x, y, distanceM, lossM, deficitM }` where the glide is farthest below the clearance.
    obstacle: null,
  };
}

/**
 * Advances `trace` by the straight leg of legLengthM to `end` (in cells), through every cell that
 * it touches. Calls `visitCell(x, y, distanceM, lossM)` with the values in the middle of each.
 */
export function traceLeg(trace, end, legLengthM, visitCell = null) {
  const { point: start, distanceM: startDistanceM, lossM: startLossM } = trace;
  const cellCount = Math.hypot(end.x - start.x, end.y - start.y);
  if (cellCount === 0 || legLengthM === 0 || startLossM === Infinity) {
    return;
  }
  const direction = { x: (end.x - start.x) / cellCount, y: (start.y - end.y) / cellCount };
  const altitudeM = trace.startAltitudeM - startLossM;
  const segments = listGlideSegments(trace.model, altitudeM, direction, legLengthM);
  const { endDistanceM: flownM = 0, endLossM = 0 } = segments.at(-1) ?? {};
  if (trace.terrain !== null && flownM > 0) {
    const cellsPerMeterX = (end.x - start.x) / legLengthM;
    const cellsPerMeterY = (end.y - start.y) / legLengthM;
    traceCells(trace, { cellsPerMeterX, cellsPerMeterY, segments, flownM }, visitCell);
  }
  const isStopped = flownM < legLengthM;
  trace.point = end;
  trace.distanceM = startDistanceM + legLengthM;
  trace.lossM = isStopped ? Infinity : startLossM + endLossM;
  trace.rangeM = Math.min(trace.rangeM, isStopped ? startDistanceM + flownM : Infinity);
}

/** Returns the meters from `coordinate` to the next cell edge along one axis. */
function measureDistanceToEdge(coordinate, cellsPerMeter) {
  const edge = Math.floor(coordinate) + (cellsPerMeter >= 0 ? 1 : 0);
  return cellsPerMeter === 0 ? Infinity : (edge - coordinate) / cellsPerMeter;
}

/** The voxel traversal of Amanatides and Woo. Distances are from the start of the leg. */
function traceCells(trace, leg, visitCell) {
  const { cellsPerMeterX, cellsPerMeterY, segments, flownM } = leg;
  const { terrain, point, startAltitudeM, distanceM: startDistanceM, lossM: startLossM } = trace;
  const stepX = Math.sign(cellsPerMeterX);
  const stepY = Math.sign(cellsPerMeterY);
  const hasTarget = trace.lengthM < Infinity;
  let x = Math.floor(point.x);
  let y = Math.floor(point.y);
  let nextEdgeXM = measureDistanceToEdge(point.x, cellsPerMeterX);
  let nextEdgeYM = measureDistanceToEdge(point.y, cellsPerMeterY);
  let tile = null;
  let segmentIndex = 0;
  let entryM = 0;
  let entryLossM = startLossM;
  while (entryM < flownM && (hasTarget || (entryM < trace.rangeM && trace.isTerrainChecked))) {
    // Comparisons are several times faster than Math.min on Hermes.
    const isEdgeXNext = nextEdgeXM < nextEdgeYM;
    const edgeM = isEdgeXNext ? nextEdgeXM : nextEdgeYM;
    const exitM = edgeM < flownM ? edgeM : flownM;
    while (segments[segmentIndex].endDistanceM < exitM) {
      segmentIndex += 1;
    }
    const segment = segments[segmentIndex];
    const exitLossM =
      startLossM + segment.endLossM - (segment.endDistanceM - exitM) * segment.slope;
    let safeAltitudeM = tile === null ? NaN : getSafeAltitude(tile, x, y);
    if (Number.isNaN(safeAltitudeM)) {
      tile = terrain.getTile(x, y);
      safeAltitudeM = tile === null ? NaN : getSafeAltitude(tile, x, y);
      trace.isTerrainChecked &&= !Number.isNaN(safeAltitudeM);
    }
    if (exitM > entryM && calculateGlideAltitude(startAltitudeM, exitLossM) < safeAltitudeM) {
      checkCell(trace, leg, { tile, safeAltitudeM, entryM, exitM, entryLossM, exitLossM });
    }
    visitCell?.(x, y, startDistanceM + (entryM + exitM) / 2, (entryLossM + exitLossM) / 2);
    if (isEdgeXNext) {
      x += stepX;
      nextEdgeXM += stepX / cellsPerMeterX;
    } else {
      y += stepY;
      nextEdgeYM += stepY / cellsPerMeterY;
    }
    entryM = exitM;
    entryLossM = exitLossM;
  }
}

/** Returns how far the fade-out lets a glide go on from heightM, which is less than clearanceM. */
export function calculateApproach(heightM, clearanceM) {
  return heightM > 0 ? (CLEARANCE_FADE_M * heightM) / clearanceM : 0;
}

/** Compares the glide with the ground at full resolution, in a cell whose safe altitude it misses. */
function checkCell(trace, leg, { tile, safeAltitudeM, entryM, exitM, entryLossM, exitLossM }) {
  const { point, startAltitudeM, distanceM: startDistanceM } = trace;
  const maxDeficitM = safeAltitudeM - calculateGlideAltitude(startAltitudeM, exitLossM);
  const isPastRange = startDistanceM + entryM > trace.rangeM;
  if (isPastRange && maxDeficitM <= (trace.obstacle?.deficitM ?? 0)) {
    return;
  }
  const isClearanceFull =
    trace.clearanceShare === 1 &&
    startDistanceM + entryM > CLEARANCE_FADE_M &&
    startDistanceM + exitM < trace.lengthM - CLEARANCE_FADE_M;
  // With the full clearance, the deficit does not depend on the ground inside the cell.
  if (isPastRange && isClearanceFull) {
    const lossM = (entryLossM + exitLossM) / 2;
    const deficitM = safeAltitudeM - calculateGlideAltitude(startAltitudeM, lossM);
    updateObstacle(trace, leg, (entryM + exitM) / 2, lossM, deficitM);
    return;
  }
  const sampleCount = Math.ceil((exitM - entryM) / GROUND_SAMPLE_STEP_M);
  for (let index = 0; index < sampleCount; index += 1) {
    const fraction = (index + 0.5) / sampleCount;
    const legDistanceM = entryM + (exitM - entryM) * fraction;
    const x = point.x + leg.cellsPerMeterX * legDistanceM;
    const y = point.y + leg.cellsPerMeterY * legDistanceM;
    const distanceM = startDistanceM + legDistanceM;
    const lossM = entryLossM + (exitLossM - entryLossM) * fraction;
    const groundM = sampleGround(tile, x, y);
    const offsetM =
      distanceM < GROUND_OFFSET_FADE_M
        ? trace.groundOffsetM * (1 - distanceM / GROUND_OFFSET_FADE_M)
        : 0;
    const heightM = calculateGlideAltitude(startAltitudeM, lossM) - groundM + offsetM;
    const clearanceM = (safeAltitudeM - groundM) * trace.clearanceShare;
    const fadeIn = distanceM < CLEARANCE_FADE_M ? distanceM / CLEARANCE_FADE_M : 1;
    if (heightM < fadeIn * clearanceM) {
      trace.rangeM = Math.min(trace.rangeM, distanceM + calculateApproach(heightM, clearanceM));
      trace.clearDistanceM = Math.min(trace.clearDistanceM, distanceM);
      const fadeOut = (trace.lengthM - distanceM) / CLEARANCE_FADE_M;
      const deficitM = Math.min(fadeIn, fadeOut) * clearanceM - heightM;
      updateObstacle(trace, leg, legDistanceM, lossM, deficitM);
    }
  }
}

/** Makes the point at legDistanceM the obstacle, if its deficitM is the largest so far. */
function updateObstacle(trace, leg, legDistanceM, lossM, deficitM) {
  if (deficitM > (trace.obstacle?.deficitM ?? 0)) {
    trace.obstacle = {
      x: trace.point.x + leg.cellsPerMeterX * legDistanceM,
      y: trace.point.y + leg.cellsPerMeterY * legDistanceM,
      distanceM: trace.distanceM + legDistanceM,
      lossM,
      deficitM,
    };
  }
}
