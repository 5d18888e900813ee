import { MILLIS_PER_SECOND } from '../../config/units';

/** Returns a quantity, which is unknown if `target` is null or has no timeToTargetS. */
export function formatTimeToTarget(target, formatter) {
  const timeS = target?.timeToTargetS ?? null;
  return formatter.formatDuration(timeS === null ? null : timeS * MILLIS_PER_SECOND);
}
