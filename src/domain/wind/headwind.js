import { MILLIS_PER_SECOND } from '../../config/units';
import { calculateHeightChange } from '../soaring/sampleHistory';

const MIN_SPAN_MILLIS = 25_000;
const MIN_STRAIGHTNESS = 0.95;

// Shares of the trim speed. A glider cannot cruise below the first, and into wind flies the second.
const MIN_AIRSPEED_SHARE = 0.7;
const ASSUMED_AIRSPEED_SHARE = 0.9;

// A pilot who has just landed can walk off this fast, but does not sink meanwhile.
const MAX_WALKING_SPEED_MS = 2.5;
const MIN_FLYING_SINK_MS = 0.7;
const MIN_DIRECTION_SPEED_MS = 1;

/**
 * Returns the wind `{ x, y }` if `samples` show straight flight that is too slow over the ground for
 * knownWind, as after a descent into a valley wind; otherwise null. Only the component along the
 * heading is corrected. Fast flight proves nothing, because it can be the speed bar.
 */
export function inferHeadwind(samples, { knownWind, trimSpeedMs }) {
  const first = samples[0];
  const last = samples.at(-1);
  if (first === undefined || last.t - first.t < MIN_SPAN_MILLIS) {
    return null;
  }
  const spanS = (last.t - first.t) / MILLIS_PER_SECOND;
  const groundX = (last.position.x - first.position.x) / spanS;
  const groundY = (last.position.y - first.position.y) / spanS;
  const groundSpeedMs = Math.hypot(groundX, groundY);
  const isStraight =
    groundSpeedMs * spanS >= MIN_STRAIGHTNESS * (last.pathLengthM - first.pathLengthM);
  const isSinking = -calculateHeightChange(first, last) / spanS >= MIN_FLYING_SINK_MS;
  const isFlying = isSinking || samples.every(({ speedMs }) => speedMs > MAX_WALKING_SPEED_MS);
  const airX = groundX - knownWind.x;
  const airY = groundY - knownWind.y;
  const airspeedMs = Math.hypot(airX, airY);
  const isTooSlow =
    airspeedMs >= MIN_DIRECTION_SPEED_MS && airspeedMs < MIN_AIRSPEED_SHARE * trimSpeedMs;
  if (!isStraight || !isFlying || !isTooSlow) {
    return null;
  }
  const scale = (ASSUMED_AIRSPEED_SHARE * trimSpeedMs) / airspeedMs;
  return { x: groundX - scale * airX, y: groundY - scale * airY };
}
