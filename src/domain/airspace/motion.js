import { MILLIS_PER_SECOND } from '../../config/units';
import { RADIANS_PER_DEGREE } from '../geo/angles';

// The short average follows a turn toward an airspace; the long one is the drift and climb of a thermal.
const TIME_CONSTANTS_S = [2, 20];

/** Returns `{ t, velocities }`: one exponential average of the pilot's velocity per time constant. */
export function updateMotion(motion, { fix, varioMs }) {
  const speedMs = fix.headingDeg === null ? 0 : (fix.speedMs ?? 0);
  const headingRad = (fix.headingDeg ?? 0) * RADIANS_PER_DEGREE;
  const current = {
    eastMs: speedMs * Math.sin(headingRad),
    northMs: speedMs * Math.cos(headingRad),
    climbMs: varioMs ?? 0,
  };
  if (motion === null || fix.t < motion.t) {
    return { t: fix.t, velocities: TIME_CONSTANTS_S.map(() => current) };
  }

  const intervalS = (fix.t - motion.t) / MILLIS_PER_SECOND;
  const velocities = motion.velocities.map(({ eastMs, northMs, climbMs }, index) => {
    const weight = 1 - Math.exp(-intervalS / TIME_CONSTANTS_S[index]);
    return {
      eastMs: eastMs + (current.eastMs - eastMs) * weight,
      northMs: northMs + (current.northMs - northMs) * weight,
      climbMs: climbMs + (current.climbMs - climbMs) * weight,
    };
  });
  return { t: fix.t, velocities };
}
