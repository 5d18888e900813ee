import { MILLIS_PER_MINUTE, MILLIS_PER_SECOND } from '../../config/units';

const CLOCK_TOLERANCE_MILLIS = 5000;

/**
 * Keeps timestamps increasing when their clock jumps: the device clock on iOS, or a disturbed
 * receiver's. Otherwise new points would be sorted in between older ones.
 */
export function createFixTimeline(lastFixTime = null) {
  return {
    lastFixTime,
    lastMonotonicTime: null,
    skewMillis: 0,
    offsetMillis: 0,
    hasClockJumped: false,
  };
}

/**
 * Returns the timeline after an ordered batch of fixes. Its offsetMillis is to be added to each `t`.
 * `now` is the device time, monotonicTime comes from a clock that cannot be set, and skewMillis
 * from `filterTimestamps`.
 */
export function advanceFixTimeline(timeline, fixes, { now, monotonicTime, skewMillis }) {
  const oldestTime = fixes[0].t;
  const newestTime = fixes.at(-1).t;
  const lastFixTime = timeline.lastFixTime ?? oldestTime;

  // A late batch is also older than the last fix, but unlike this one it is not current.
  const isCurrent = Math.abs(now + skewMillis - newestTime) <= CLOCK_TOLERANCE_MILLIS;
  const hasJumpedBack =
    isCurrent && newestTime + timeline.offsetMillis < lastFixTime - CLOCK_TOLERANCE_MILLIS;

  const hasGap = isCurrent && oldestTime + timeline.offsetMillis - lastFixTime > MILLIS_PER_MINUTE;
  const isDropout =
    timeline.lastMonotonicTime === null ||
    (skewMillis === timeline.skewMillis &&
      monotonicTime - timeline.lastMonotonicTime > CLOCK_TOLERANCE_MILLIS);
  const hasJumped = hasJumpedBack || (hasGap && !isDropout);

  // After a jump the fixes continue at the device time, or after the last fix if that is later.
  // A forward jump of the device clock thus stays a gap: the monotonic clock stops during sleep.
  const offsetMillis = hasJumped
    ? Math.max(-skewMillis, lastFixTime + MILLIS_PER_SECOND - oldestTime)
    : timeline.offsetMillis;
  return {
    lastFixTime: Math.max(lastFixTime, newestTime + offsetMillis),
    lastMonotonicTime: monotonicTime,
    skewMillis,
    offsetMillis,
    hasClockJumped: timeline.hasClockJumped || hasJumped,
  };
}
