import { calculateMedian } from '../../utils/quantiles';
import { filterInSteps, mapInSteps } from '../../utils/mapInSteps';
import { runSteps } from '../../utils/runSteps';
import { isSamePosition } from '../geo/isSamePosition';
import { calculateBearing } from '../geo/sphere';
import { appendVarioSample, calculateVerticalSpeed } from '../instruments/vario';
import { createTrackPoint } from '../track/trackPoint';
import { calculateIntervalS, calculateStepSpeed } from './pointSteps';

// A speed may differ from the median of five steps by this much, plus the acceleration over its step.
const SPEED_TOLERANCE_MS = 3;
const ACCELERATION_TOLERANCE_MS2 = 1;
const SPEED_MEDIAN_RADIUS = 2;

// IGC rounds positions to 1.9 m, which is 7 km/h over one second. Such short steps are averaged.
const MAX_AVERAGED_SPAN_S = 4;

// An altitude step that differs by more from the median of 11 steps is a sensor correcting itself.
// A GPS receiver does so after a poor fix, and can take several steps.
const GPS_CLIMB_TOLERANCE_MS = 6;
const PRESSURE_CLIMB_TOLERANCE_MS = 15;
const CLIMB_MEDIAN_RADIUS = 5;

/** Returns the median of the values within `radius` indexes of `index`. */
function calculateLocalMedian(values, index, radius) {
  return calculateMedian(values.slice(Math.max(0, index - radius), index + radius + 1));
}

function mapPairs(items, convertPair) {
  return mapInSteps(items.slice(1), (item, index) => convertPair(items[index], item));
}

/** A logger that skips a position and catches up later shows twice the speed for one step. */
function replaceSpeedSpikes(speedsMs, positions) {
  return mapInSteps(speedsMs, (speedMs, index) => {
    const intervalS = calculateIntervalS(positions[index], positions[index + 1]);
    const toleranceMs = SPEED_TOLERANCE_MS + ACCELERATION_TOLERANCE_MS2 * intervalS;
    const isNear = (otherMs) => Math.abs(speedMs - otherMs) <= toleranceMs;
    // With both neighbors near, the median is near too, and need not be calculated.
    if (isNear(speedsMs[index - 1]) && isNear(speedsMs[index + 1])) {
      return speedMs;
    }
    const medianMs = calculateLocalMedian(speedsMs, index, SPEED_MEDIAN_RADIUS);
    return isNear(medianMs) ? speedMs : medianMs;
  });
}

/** Returns the speed from each of `positions` to the next. */
function* listStepSpeeds(positions) {
  const rawSpeedsMs = yield* mapPairs(positions, calculateStepSpeed);
  const speedsMs = yield* replaceSpeedSpikes(rawSpeedsMs, positions);
  return yield* mapInSteps(speedsMs, (speedMs, index) => {
    const first = positions[index - 1];
    const last = positions[index + 2];
    const isDense = first && last && calculateIntervalS(first, last) <= MAX_AVERAGED_SPAN_S;
    return isDense ? (speedsMs[index - 1] + speedMs + speedsMs[index + 1]) / 3 : speedMs;
  });
}

/** Returns the vertical speed at each point from one altitude `field`, or null where it is unknown. */
function* listVarios(points, field, toleranceMs) {
  const knownPoints = yield* filterInSteps(points, (point) => point[field] !== null);
  const stepsMs = yield* mapPairs(
    knownPoints,
    (from, to) => (to[field] - from[field]) / calculateIntervalS(from, to),
  );
  const isCorrection = (index) =>
    Math.abs(stepsMs[index]) > toleranceMs &&
    Math.abs(stepsMs[index] - calculateLocalMedian(stepsMs, index, CLIMB_MEDIAN_RADIUS)) >
      toleranceMs;
  const correctedPoints = new Set(
    yield* filterInSteps(knownPoints.slice(1), (_, index) => isCorrection(index)),
  );

  let window = [];
  return yield* mapInSteps(points, (point) => {
    if (point[field] === null) {
      return null;
    }
    const sample = { t: point.t, altitudeM: point[field] };
    window = appendVarioSample(correctedPoints.has(point) ? [] : window, sample, Infinity);
    return calculateVerticalSpeed(window);
  });
}

/**
 * Returns the points of `cleanTrack` with each missing speedMs, headingDeg and varioMs derived.
 * Points that repeat a position share the step to the next different one.
 */
export function deriveMotion(points) {
  return runSteps(deriveMotionInSteps(points));
}

export function* deriveMotionInSteps(points) {
  const positions = yield* filterInSteps(
    points,
    (point, index) => index === 0 || !isSamePosition(points[index - 1], point),
  );
  const speedsMs = yield* listStepSpeeds(positions);
  const headingsDeg = yield* mapPairs(positions, calculateBearing);
  // A logger without a barometer can write its GPS altitude into both fields.
  const hasBarometer = points.some(
    ({ baroAltM, gpsAltM }) => gpsAltM !== null && baroAltM !== gpsAltM,
  );
  const pressureToleranceMs = hasBarometer ? PRESSURE_CLIMB_TOLERANCE_MS : GPS_CLIMB_TOLERANCE_MS;
  const pressureVariosMs = yield* listVarios(points, 'baroAltM', pressureToleranceMs);
  const gpsVariosMs = yield* listVarios(points, 'gpsAltM', GPS_CLIMB_TOLERANCE_MS);

  let stepIndex = 0;
  return yield* mapInSteps(points, (point, index) => {
    if (point.t > positions[stepIndex + 1]?.t) {
      stepIndex += 1;
    }
    const derivedPoint = createTrackPoint(point, point);
    // After the last step the position no longer changes.
    derivedPoint.speedMs ??= speedsMs[stepIndex] ?? 0;
    derivedPoint.headingDeg ??= headingsDeg[stepIndex] ?? null;
    derivedPoint.varioMs ??= pressureVariosMs[index] ?? gpsVariosMs[index];
    return derivedPoint;
  });
}
