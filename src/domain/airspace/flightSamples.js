import { calculateDistance } from '../geo/sphere';
import { interpolatePosition } from './outline';

const MAX_STEP_M = 100;

// Bounds the work for a position that jumps across a continent.
const MAX_STEP_COUNT = 500;

function interpolateValue(start, end, fraction) {
  return start === null || end === null ? null : start + (end - start) * fraction;
}

export function interpolatePoint(start, end, fraction) {
  return {
    ...interpolatePosition(start, end, fraction),
    t: Math.round(interpolateValue(start.t, end.t, fraction)),
    gpsAltM: interpolateValue(start.gpsAltM, end.gpsAltM, fraction),
    pressureHpa: interpolateValue(start.pressureHpa, end.pressureHpa, fraction),
  };
}

/**
 * Returns the samples after previousSample up to the track point `point`, each `{ point, pathM,
 * intervalMillis, isInterpolated }`. A gap is filled, so that an airspace inside it is not missed.
 */
export function listSamplesTo(previousSample, point) {
  const start = previousSample?.point ?? point;
  const lengthM = calculateDistance(start, point);
  const stepCount = Math.min(Math.floor(lengthM / MAX_STEP_M) + 1, MAX_STEP_COUNT);
  const samples = [];
  for (let step = 1; step <= stepCount; step += 1) {
    const isInterpolated = step < stepCount;
    samples.push({
      point: isInterpolated ? interpolatePoint(start, point, step / stepCount) : point,
      pathM: (previousSample?.pathM ?? 0) + (lengthM * step) / stepCount,
      intervalMillis: (point.t - start.t) / stepCount,
      isInterpolated,
    });
  }
  return samples;
}
