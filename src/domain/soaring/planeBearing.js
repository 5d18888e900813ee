import { normalizeBearing, RADIANS_PER_DEGREE } from '../geo/angles';

/** Returns the bearing in degrees of a vector that points `x` east and `y` north. */
export function calculatePlaneBearing({ x, y }) {
  return normalizeBearing(Math.atan2(x, y) / RADIANS_PER_DEGREE);
}
