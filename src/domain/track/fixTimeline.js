import { MILLIS_PER_MINUTE, MILLIS_PER_SECOND } from '../../config/units';

const CLOCK_TOLERANCE_MILLIS = 5000;

/**
 * Fix timestamps follow the device clock on iOS. The timeline keeps them increasing when that clock
 * is set back; otherwise new points would be sorted in between older ones.
 */
export function createFixTimeline(lastFixTime = null) {
  return { lastFixTime, lastMonotonicTime: null, offsetMillis: 0, hasClockJumped: false };
}

/**
 * Returns the timeline after an ordered batch of fixes. Its offsetMillis is to be added to each `t`.
 * `now` is the device time; monotonicTime comes from a clock that cannot be set.
 */
export function advanceFixTimeline(timeline, fixes, { now, monotonicTime }) {
  const oldestTime = fixes[0].t;
  const newestTime = fixes[fixes.length - 1].t;
  const lastFixTime = timeline.lastFixTime ?? oldestTime;

  // A late batch is also older than the last fix, but unlike this one it is not current.
  const isCurrent = Math.abs(now - newestTime) <= CLOCK_TOLERANCE_MILLIS;
  const hasJumpedBack =
    isCurrent && newestTime + timeline.offsetMillis < lastFixTime - CLOCK_TOLERANCE_MILLIS;

  // A forward jump is reported but not corrected: the monotonic clock stops while a phone sleeps.
  const hasJumpedForward =
    timeline.lastMonotonicTime !== null &&
    monotonicTime - timeline.lastMonotonicTime <= CLOCK_TOLERANCE_MILLIS &&
    oldestTime + timeline.offsetMillis - lastFixTime > MILLIS_PER_MINUTE;

  const hasJumped = hasJumpedBack || hasJumpedForward;
  const offsetMillis = hasJumped
    ? Math.max(0, lastFixTime + MILLIS_PER_SECOND - oldestTime)
    : timeline.offsetMillis;
  return {
    lastFixTime: Math.max(lastFixTime, newestTime + offsetMillis),
    lastMonotonicTime: monotonicTime,
    offsetMillis,
    hasClockJumped: timeline.hasClockJumped || hasJumped,
  };
}
