import { fitPlane } from './planeFit';

// One circle cannot tell a wide thermal far away from a narrow one nearby, so the width is assumed
// and the estimate stays near the lift that was measured. A faster glider scales both lengths.
const THERMAL_RADIUS_M = 65;
const MAX_EXTRAPOLATION_M = 30;
const PARAGLIDER_AIRSPEED_MS = 10;

const GLIDER_SINK_MS = 1.2;
const MIN_LIFT_MS = 0.2;

// An error in the wind displaces old readings the most.
const WEIGHT_DECAY_TIME_S = 20;

/**
 * Returns the `{ x, y }` of the strongest lift in the coordinates of `trail`, or null if the glider
 * climbed nowhere. For Gaussian lift around a core c, R² ln(lift) + |p|² = 2 c·p + constant at each
 * position p, so the slope of a fitted plane gives c.
 */
export function estimateThermalCore(trail, airspeedMs = PARAGLIDER_AIRSPEED_MS) {
  const scale = Math.max(1, airspeedMs / PARAGLIDER_AIRSPEED_MS);
  const radiusSquared = (scale * THERMAL_RADIUS_M) ** 2;
  const plane = fitPlane(
    trail.map(({ x, y, climbMs, ageS }) => {
      const liftMs = Math.max(MIN_LIFT_MS, climbMs + GLIDER_SINK_MS);
      // The logarithm amplifies the noise of weak lift, which the squared lift compensates.
      const weight = liftMs * liftMs * Math.exp(-ageS / WEIGHT_DECAY_TIME_S);
      return { x, y, value: radiusSquared * Math.log(liftMs) + x * x + y * y, weight };
    }),
  );
  if (plane === null || !trail.some(({ climbMs }) => climbMs > 0)) {
    return null;
  }
  const offsetX = plane.slopeX / 2 - plane.meanX;
  const offsetY = plane.slopeY / 2 - plane.meanY;
  const fraction = Math.min(1, (scale * MAX_EXTRAPOLATION_M) / Math.hypot(offsetX, offsetY));
  return { x: plane.meanX + fraction * offsetX, y: plane.meanY + fraction * offsetY };
}
