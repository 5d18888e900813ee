import { calculateAngleDifference, normalizeBearing, RADIANS_PER_DEGREE } from '../geo/angles';
import { calculateBearing, calculateDestination, calculateDistance } from '../geo/sphere';

// Each function returns the `{ lat, lon }` vertices of a part of an outline.

const MAX_CHORD_ERROR_M = 5;
const MAX_ARC_STEP_DEG = 10;

// Limits the inner corner of a very sharp corridor turn, in half widths.
const MAX_MITER_RATIO = 4;

/** Equal bearings give a full turn. The radius changes evenly from radiusM to endRadiusM. */
export function buildArc({ center, radiusM, endRadiusM = radiusM, startDeg, endDeg, isClockwise }) {
  const direction = isClockwise ? 1 : -1;
  const sweepDeg = normalizeBearing(direction * (endDeg - startDeg)) || 360;
  // A chord over the angle a lies up to radius * a² / 8 inside its arc.
  const stepDeg = Math.sqrt((8 * MAX_CHORD_ERROR_M) / radiusM) / RADIANS_PER_DEGREE;
  const stepCount = Math.ceil(sweepDeg / Math.min(stepDeg, MAX_ARC_STEP_DEG));
  const vertices = [];
  for (let index = 0; index <= stepCount; index += 1) {
    const fraction = index / stepCount;
    const distanceM = radiusM + (endRadiusM - radiusM) * fraction;
    vertices.push(
      calculateDestination(center, startDeg + direction * sweepDeg * fraction, distanceM),
    );
  }
  return vertices;
}

/** Published end points are rounded, so their radii differ; the arc passes through both exactly. */
export function buildArcBetween({ center, start, end, isClockwise }) {
  const vertices = buildArc({
    center,
    radiusM: calculateDistance(center, start),
    endRadiusM: calculateDistance(center, end),
    startDeg: calculateBearing(center, start),
    endDeg: calculateBearing(center, end),
    isClockwise,
  });
  return [start, ...vertices.slice(1, -1), end];
}

export function buildCircle(center, radiusM) {
  return buildArc({ center, radiusM, startDeg: 0, endDeg: 0, isClockwise: true }).slice(0, -1);
}

function buildLeftCorner(previous, center, next, radiusM) {
  const startDeg = previous ? calculateBearing(center, previous) + 90 : null;
  const endDeg = next ? calculateBearing(center, next) - 90 : null;
  if (startDeg === null || endDeg === null) {
    return [calculateDestination(center, startDeg ?? endDeg, radiusM)];
  }
  const turnDeg = calculateAngleDifference(startDeg, endDeg);
  if (turnDeg > MAX_ARC_STEP_DEG) {
    return buildArc({ center, radiusM, startDeg, endDeg, isClockwise: true });
  }
  const miterRatio = Math.min(1 / Math.cos((turnDeg / 2) * RADIANS_PER_DEGREE), MAX_MITER_RATIO);
  return [calculateDestination(center, startDeg + turnDeg / 2, radiusM * miterRatio)];
}

/** The outline of an airway: half of widthM on each side of centerLine, with flat ends. */
export function buildCorridor(centerLine, widthM) {
  if (centerLine.length < 2) {
    return [];
  }
  return [centerLine, [...centerLine].reverse()].flatMap((line) =>
    line.flatMap((point, index) =>
      buildLeftCorner(line[index - 1], point, line[index + 1], widthM / 2),
    ),
  );
}
