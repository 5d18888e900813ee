import { calculateDistance } from '../geo/sphere';

const MAX_ACCURACY_M = 50;
const MIN_DISTANCE_M = 5;

// 1 s, less 50 ms of timestamp jitter.
const MIN_INTERVAL_MILLIS = 950;

export function isFixAccurate(fix) {
  return fix.accuracyM <= MAX_ACCURACY_M;
}

/**
 * A point is logged when both 1 s and 5 m have passed since previousPoint. The distance is
 * three-dimensional, because a balloon or a climb into wind has no ground speed.
 */
export function shouldLogPoint(previousPoint, point) {
  if (!previousPoint) {
    return true;
  }
  if (point.t - previousPoint.t < MIN_INTERVAL_MILLIS) {
    return false;
  }
  const hasAltitudes = previousPoint.gpsAltM !== null && point.gpsAltM !== null;
  const verticalM = hasAltitudes ? point.gpsAltM - previousPoint.gpsAltM : 0;
  return Math.hypot(calculateDistance(previousPoint, point), verticalM) >= MIN_DISTANCE_M;
}

/**
 * Applies the logging rule to ordered candidates, which may be repeated or older than stored
 * points. storedPoints is the ordered part of the track around them.
 * Returns the points to insert and that part of the track with them included.
 */
export function mergeTrackPoints(storedPoints, candidates) {
  const newPoints = [];
  const mergedPoints = [];
  let storedIndex = 0;
  for (const candidate of candidates) {
    while (storedIndex < storedPoints.length && storedPoints[storedIndex].t <= candidate.t) {
      mergedPoints.push(storedPoints[storedIndex]);
      storedIndex += 1;
    }
    const nextPoint = storedPoints[storedIndex];
    const fitsBeforeNext = !nextPoint || nextPoint.t - candidate.t >= MIN_INTERVAL_MILLIS;
    if (fitsBeforeNext && shouldLogPoint(mergedPoints[mergedPoints.length - 1], candidate)) {
      newPoints.push(candidate);
      mergedPoints.push(candidate);
    }
  }
  return { newPoints, mergedPoints: mergedPoints.concat(storedPoints.slice(storedIndex)) };
}

/** Returns a copy of points in ascending order of `t`. */
export function sortByTime(points) {
  return [...points].sort((first, second) => first.t - second.t);
}
