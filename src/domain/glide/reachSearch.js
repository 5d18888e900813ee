import { findGroundElevation, getSafeAltitude } from '../terrain/terrainTile';
import { calculateGlideAltitude, calculateGlideSlope, findWindLayerIndex } from './glideModel';
import { calculateApproach } from './glideTrace';
import { findSquareIndex, getSquareCenter, IN_REACH, NO_PARENT } from './reachGrid';

// Squares are taken highest first, from buckets of this height in place of a heap.
const BUCKET_HEIGHT_M = 10;

const SQUARES_PER_STEP = 100;
const APPROACH_SAMPLES_PER_CELL = 4;

// Columns to the east and rows to the south.
const STEPS = [
  [0, -1],
  [1, 0],
  [0, 1],
  [-1, 0],
  [1, -1],
  [1, 1],
  [-1, 1],
  [-1, -1],
];
const STEP_COUNT = STEPS.length;

/** Yields while it adds to `grid` the squares that are reached only by turning around terrain. */
export function* searchAroundTerrain(glide, grid) {
  const search = {
    glide,
    grid,
    buckets: [],
    // The squares with the full clearance that the search has added.
    addedIndexes: [],
    // 0 until it is first needed.
    safeAltitudesM: new Float32Array(grid.states.length),
    stepsByLayer: [],
  };
  yield* enqueueRayEnds(search);
  let count = 0;
  for (let bucketIndex = 0; bucketIndex < search.buckets.length; bucketIndex += 1) {
    const bucket = search.buckets[bucketIndex] ?? [];
    for (let position = 0; position < bucket.length; position += 1) {
      expandSquare(search, bucket[position]);
      count += 1;
      if (count % SQUARES_PER_STEP === 0) {
        yield;
      }
    }
  }
  yield* addApproaches(search);
}

function enqueueSquare({ grid, buckets }, index) {
  const bucketIndex = Math.floor(grid.lossesM[index] / BUCKET_HEIGHT_M);
  buckets[bucketIndex] ??= [];
  buckets[bucketIndex].push(index);
}

function* enqueueRayEnds(search) {
  const { lossesM, columnCount, rowCount } = search.grid;
  for (let row = 1; row < rowCount - 1; row += 1) {
    for (let index = row * columnCount, end = index + columnCount; index < end; index += 1) {
      if (lossesM[index] < Infinity) {
        const acrossM = lossesM[index - 1] + lossesM[index + 1];
        if (acrossM + lossesM[index - columnCount] + lossesM[index + columnCount] === Infinity) {
          enqueueSquare(search, index);
        }
      }
    }
    yield;
  }
}

/** Returns `{ columns, rows, indexOffset, lengthM, lossM }` of each step from a square that lossM reaches. */
function listSteps({ glide: { model, origin }, grid, stepsByLayer }, lossM) {
  const layerIndex = findWindLayerIndex(model, origin.altitudeM - lossM);
  stepsByLayer[layerIndex] ??= STEPS.map(([columns, rows]) => {
    const length = Math.hypot(columns, rows);
    const direction = { x: columns / length, y: -rows / length };
    const lengthM = length * grid.stride * grid.cellSizeM;
    const slope = calculateGlideSlope(model, model.winds[layerIndex], direction);
    return {
      columns,
      rows,
      indexOffset: rows * grid.columnCount + columns,
      lengthM,
      lossM: lengthM * slope,
    };
  });
  return stepsByLayer[layerIndex];
}

/** Returns the highest safe altitude of a square's cells; NaN without terrain or on the edge. */
function findSafeAltitude({ glide, grid, safeAltitudesM }, index) {
  if (safeAltitudesM[index] === 0) {
    const { x: centerX, y: centerY } = getSquareCenter(grid, index);
    const radius = grid.stride / 2;
    let safeAltitudeM = findSquareIndex(grid, centerX, centerY) === -1 ? NaN : -Infinity;
    for (let y = centerY - radius; y < centerY + radius; y += 1) {
      for (let x = centerX - radius; x < centerX + radius; x += 1) {
        const tile = glide.terrain.getTile(x, y);
        safeAltitudeM = Math.max(safeAltitudeM, tile ? getSafeAltitude(tile, x, y) : NaN);
      }
    }
    safeAltitudesM[index] = safeAltitudeM;
  }
  return safeAltitudesM[index];
}

function expandSquare(search, index) {
  const { states, lossesM, parents, columnCount } = search.grid;
  const startLossM = lossesM[index];
  const steps = listSteps(search, startLossM);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const step = steps[stepIndex];
    const nextIndex = index + step.indexOffset;
    const knownLossM = lossesM[nextIndex];
    const isNew = knownLossM === Infinity;
    if (knownLossM <= startLossM || (!isNew && parents[nextIndex] === NO_PARENT)) {
      continue;
    }
    const lossM = Math.fround(startLossM + step.lossM);
    if (lossM >= knownLossM) {
      continue;
    }
    const { columns, rows } = step;
    const altitudeM = calculateGlideAltitude(search.glide.origin.altitudeM, lossM);
    // A diagonal step touches the squares on both of its sides.
    const isClear =
      altitudeM >= findSafeAltitude(search, nextIndex) &&
      (columns * rows === 0 ||
        (altitudeM >= findSafeAltitude(search, index + columns) &&
          altitudeM >= findSafeAltitude(search, index + rows * columnCount)));
    if (isClear) {
      states[nextIndex] = IN_REACH;
      lossesM[nextIndex] = lossM;
      parents[nextIndex] = index;
      enqueueSquare(search, nextIndex);
      if (isNew) {
        search.addedIndexes.push(nextIndex);
      }
    }
  }
}

/** Continues the added paths below the clearance, as far as its fade-out allows a landing. */
function* addApproaches(search) {
  const { states, lossesM, parents } = search.grid;
  const queue = search.addedIndexes.map((index) => ({ index, approachM: Infinity }));
  for (let position = 0; position < queue.length; position += 1) {
    const { index, approachM } = queue[position];
    const steps = listSteps(search, lossesM[index]);
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      const step = steps[stepIndex];
      const nextIndex = index + step.indexOffset;
      if (states[nextIndex] === IN_REACH || approachM < step.lengthM) {
        continue;
      }
      const remainingM = measureApproach(search, index, nextIndex, step);
      if (remainingM >= 0) {
        states[nextIndex] = IN_REACH;
        lossesM[nextIndex] = lossesM[index] + step.lossM;
        parents[nextIndex] = index;
        queue.push({ index: nextIndex, approachM: Math.min(remainingM, approachM - step.lengthM) });
      }
    }
    if (position % (SQUARES_PER_STEP / 4) === 0) {
      yield;
    }
  }
}

/** Returns how far a glide may go on after `step`, which is negative if it cannot complete it. */
function measureApproach(search, index, nextIndex, step) {
  const { glide, grid } = search;
  const safeAltitudeM = findSafeAltitude(search, nextIndex);
  const end = getSquareCenter(grid, nextIndex);
  const sampleCount = APPROACH_SAMPLES_PER_CELL * grid.stride;
  let remainingM = Number.isNaN(safeAltitudeM) ? -1 : Infinity;
  for (let sampleIndex = 0; sampleIndex < sampleCount && remainingM >= 0; sampleIndex += 1) {
    const backFraction = sampleIndex / sampleCount;
    const groundM = findGroundElevation(glide.terrain, {
      x: end.x - step.columns * grid.stride * backFraction,
      y: end.y - step.rows * grid.stride * backFraction,
    });
    const lossM = grid.lossesM[index] + step.lossM * (1 - backFraction);
    const heightM = calculateGlideAltitude(glide.origin.altitudeM, lossM) - (groundM ?? Infinity);
    const approachM = calculateApproach(heightM, Math.max(heightM, safeAltitudeM - groundM));
    remainingM = heightM > 0 ? Math.min(remainingM, approachM - step.lengthM * backFraction) : -1;
  }
  return remainingM;
}
