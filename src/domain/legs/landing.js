import { calculateDistance } from '../geo/sphere';
import { findPointIndex } from '../track/trackInterpolation';

const MIN_REST_MILLIS = 25_000;
const MAX_REST_DISTANCE_M = 100;
const MAX_REST_HEIGHT_CHANGE_M = 15;

/**
 * Returns the `{ t, lat, lon, altM }` at which a flight leg ended, if a later point shows the pilot
 * still there. It is null for a track that ends in the air, and for a landing in a gap.
 */
export function findLanding(points, { endTime }) {
  const { t, lat, lon, gpsAltM } = points[findPointIndex(points, endTime)];
  const laterPoint = points[findPointIndex(points, endTime + MIN_REST_MILLIS) + 1];
  const isAtRest =
    laterPoint !== undefined &&
    calculateDistance({ lat, lon }, laterPoint) <= MAX_REST_DISTANCE_M &&
    Math.abs((laterPoint.gpsAltM ?? gpsAltM) - (gpsAltM ?? laterPoint.gpsAltM)) <=
      MAX_REST_HEIGHT_CHANGE_M;
  return isAtRest ? { t, lat, lon, altM: laterPoint.gpsAltM } : null;
}
