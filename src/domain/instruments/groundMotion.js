import { MILLIS_PER_SECOND } from '../../config/units';
import { calculateBearing, calculateDistance } from '../geo/sphere';

// Below this speed the receiver's course is noise.
const MIN_COURSE_SPEED_MS = 1;

// Over a shorter interval, position noise would read as a high speed.
const MIN_INTERVAL_MILLIS = 400;

/** Derives a missing speedMs or headingDeg from previousFix, if that is at most maxGapMillis older. */
export function completeGroundMotion(previousFix, fix, maxGapMillis) {
  if (previousFix === null || (fix.speedMs !== null && fix.headingDeg !== null)) {
    return fix;
  }
  const intervalMillis = fix.t - previousFix.t;
  if (intervalMillis < MIN_INTERVAL_MILLIS || intervalMillis > maxGapMillis) {
    return fix;
  }
  const distanceM = calculateDistance(previousFix, fix);
  return {
    ...fix,
    speedMs: fix.speedMs ?? distanceM / (intervalMillis / MILLIS_PER_SECOND),
    headingDeg: fix.headingDeg ?? (distanceM > 0 ? calculateBearing(previousFix, fix) : null),
  };
}

/** Returns the course over ground; at low speed previousCourseDeg is held. */
export function updateCourse(previousCourseDeg, fix) {
  const isMoving = fix.speedMs !== null && fix.speedMs >= MIN_COURSE_SPEED_MS;
  return isMoving && fix.headingDeg !== null ? fix.headingDeg : previousCourseDeg;
}
