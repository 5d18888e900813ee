import { MILLIS_PER_SECOND } from '../../config/units';

/** Returns a quantity, which is unknown if `target` is null or has no timeToTargetS. */
export function formatTimeToTarget(target, formatter) {
  const timeS = target?.timeToTargetS ?? null;
  return formatter.formatDuration(timeS === null ? null : timeS * MILLIS_PER_SECOND);
}

/** In flight the glide model knows the wind along the way, and does not swing with each circle. */
export function formatLiveTimeToTarget(
  { navigation: { target }, glide: { arrival }, phase },
  formatter,
) {
  const isGliding = phase.isInFlight && arrival !== null;
  return formatTimeToTarget(isGliding ? { timeToTargetS: arrival.durationS } : target, formatter);
}
