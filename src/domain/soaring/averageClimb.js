import { MILLIS_PER_SECOND } from '../../config/units';
import { calculateHeightChange, findWindowStart } from './sampleHistory';

/** About one circle, over which the strong and the weak side of a thermal cancel. */
export const AVERAGE_CLIMB_WINDOW_MILLIS = 20_000;

/** Returns the mean vertical speed in m/s between two samples, or null without their heights. */
export function calculateClimbRate(first, last) {
  const changeM = calculateHeightChange(first, last);
  return changeM === null ? null : (changeM * MILLIS_PER_SECOND) / (last.t - first.t);
}

/** Returns the mean vertical speed of the last 20 s. It is null for 20 s after a long dropout. */
export function calculateAverageClimb(history) {
  const first = findWindowStart(history, AVERAGE_CLIMB_WINDOW_MILLIS);
  const last = history.at(-1);
  const windowCount = (last.t - first.t) / AVERAGE_CLIMB_WINDOW_MILLIS;
  return windowCount < 1 || windowCount > 2 ? null : calculateClimbRate(first, last);
}
