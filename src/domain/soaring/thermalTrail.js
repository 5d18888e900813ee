import { extent, max, mean } from 'd3-array';
import { MILLIS_PER_SECOND } from '../../config/units';

export const TRAIL_DURATION_S = 60;

// The radius of a paraglider's circle, so that the scale rarely changes while it is centering.
const MIN_FRAME_RADIUS_M = 40;

const CALM_VELOCITY = { x: 0, y: 0 };

/**
 * Returns the climb readings of the last minute of circling as `{ x, y, climbMs, ageS }`, oldest
 * first. The position is where that air has drifted to, in meters east and north of the glider.
 */
export function buildThermalTrail(history, wind, circlingStartTime) {
  const { t, position } = history.at(-1);
  const drift = wind?.velocity ?? CALM_VELOCITY;
  const startTime = Math.max(circlingStartTime, t - TRAIL_DURATION_S * MILLIS_PER_SECOND);
  return history
    .filter(({ varioMs, varioPosition }) => varioMs !== null && varioPosition.t >= startTime)
    .map(({ varioMs, varioPosition }) => {
      const ageS = (t - varioPosition.t) / MILLIS_PER_SECOND;
      return {
        x: varioPosition.x + drift.x * ageS - position.x,
        y: varioPosition.y + drift.y * ageS - position.y,
        climbMs: varioMs,
        ageS,
      };
    });
}

/** Returns a circle, `{ center, radiusM }`, that contains the trail and the glider. */
export function frameThermalTrail(trail) {
  const positions = [...trail, { x: 0, y: 0 }];
  const center = {
    x: mean(extent(positions, ({ x }) => x)),
    y: mean(extent(positions, ({ y }) => y)),
  };
  const radiusM = max(positions, ({ x, y }) => Math.hypot(x - center.x, y - center.y));
  return { center, radiusM: Math.max(radiusM, MIN_FRAME_RADIUS_M) };
}
