import { isFixAccurate } from '../track/loggingRules';
import { calculateBarometricAltitude } from './atmosphere';

// With a correct QNH the altimeter is still off by the GPS error and, on a warm or cold day, by a
// few percent of the height.
const BASE_TOLERANCE_M = 50;
const TOLERANCE_RATIO = 0.05;
const MAX_TOLERANCE_M = 175;

// Pressures outside this range occur only in unflyable weather.
const MIN_USUAL_QNH_HPA = 960;
const MAX_USUAL_QNH_HPA = 1050;

/**
 * Returns null if qnhHpa is plausible, or else `{ errorM }`: how far the altimeter would be from GPS
 * altitude, or null for an unusual value that cannot be compared.
 */
export function findQnhDiscrepancy(qnhHpa, { pressureHpa, fix }) {
  const gpsAltM = fix !== null && isFixAccurate(fix) ? fix.gpsAltM : null;
  if (pressureHpa === null || gpsAltM === null) {
    return qnhHpa < MIN_USUAL_QNH_HPA || qnhHpa > MAX_USUAL_QNH_HPA ? { errorM: null } : null;
  }
  const errorM = Math.abs(calculateBarometricAltitude(pressureHpa, qnhHpa) - gpsAltM);
  const toleranceM = BASE_TOLERANCE_M + Math.max(gpsAltM, 0) * TOLERANCE_RATIO;
  return errorM > Math.min(toleranceM, MAX_TOLERANCE_M) ? { errorM } : null;
}
