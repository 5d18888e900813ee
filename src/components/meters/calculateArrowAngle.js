import { normalizeBearing } from '../../domain/geo/angles';
import { selectForwardDirection } from '../../domain/route/target';

/** Returns whole degrees clockwise from straight ahead to bearingDeg, or null if either is unknown. */
export function calculateArrowAngle({ flightState, deviceHeading }, bearingDeg = null) {
  const forwardDeg = selectForwardDirection(flightState, deviceHeading);
  if (forwardDeg === null || bearingDeg === null) {
    return null;
  }
  return Math.round(normalizeBearing(bearingDeg - forwardDeg));
}
