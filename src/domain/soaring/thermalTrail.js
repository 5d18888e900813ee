import { MILLIS_PER_SECOND } from '../../config/units';

export const TRAIL_DURATION_S = 60;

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
