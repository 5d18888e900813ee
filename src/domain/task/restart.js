import { measureRemainingPath } from './course';
import { listGateTimes } from './schedule';

// A pilot who crosses the start again after a turnpoint has two attempts, and scoring counts the one
// that gets farther. A leg can also just lead through the start cylinder, so the crossing alone says
// nothing. The restart is followed once the flight has served it better than the leading attempt.

// More than the drift during a climb, or a detour to one.
const MIN_ADVANTAGE_M = 2000;
// A followed restart is abandoned when its advantage is gone, or this far below its peak.
const MAX_ADVANTAGE_LOSS_M = 5000;
const MEASUREMENT_INTERVAL_MILLIS = 10_000;

/**
 * minLeadingM is the least remaining distance of leadingAttempt at its current point. baselineM is the
 * difference between the attempts' remaining distances at which the restart has no advantage.
 */
export const NO_RESTART = {
  isFollowed: false,
  measuredTime: -Infinity,
  leadingAttempt: null,
  minLeadingM: Infinity,
  laterAttempt: null,
  baselineM: 0,
};

/** Returns the attempt with a later start time that began after the leading one's last crossing, or null. */
function findLaterAttempt({ startIndex }, attempts) {
  const [{ startTime, crossingTimes }] = attempts;
  // The last attempt waits at the start.
  const attempt = attempts.length > 2 ? attempts.at(-2) : null;
  const isLater =
    attempt !== null &&
    attempt.startTime > startTime &&
    attempt.crossingTimes[startIndex] > crossingTimes.at(-1);
  return isLater ? attempt : null;
}

function canRestart({ startIndex, essIndex, schedule }, { startTime, crossingTimes }, time) {
  return (
    startIndex !== null &&
    crossingTimes.length > startIndex + 1 &&
    crossingTimes.length <= essIndex &&
    (!schedule.isRace || listGateTimes(schedule, time).at(-1) > startTime)
  );
}

/** Returns the attempt whose next point is the pilot's target. */
export function getFollowedAttempt({ attempts, restart }) {
  return restart.isFollowed ? attempts.at(-2) : attempts[0];
}

/** Returns the restart state of a race that was stored with targetIndex. */
export function restoreRestart(course, attempts, targetIndex) {
  const laterAttempt = findLaterAttempt(course, attempts);
  const isFollowed = laterAttempt !== null && laterAttempt.crossingTimes.length === targetIndex;
  return { ...NO_RESTART, isFollowed };
}

/** Returns the restart state at `fix`, which `attempts` already include. */
export function updateRestart(course, restart, attempts, fix) {
  const [leadingAttempt] = attempts;
  if (!canRestart(course, leadingAttempt, fix.t)) {
    return NO_RESTART;
  }
  const laterAttempt = findLaterAttempt(course, attempts);
  const isSameLeading = leadingAttempt === restart.leadingAttempt;
  const isSameLater = laterAttempt === restart.laterAttempt;
  const isRecent = Math.abs(fix.t - restart.measuredTime) < MEASUREMENT_INTERVAL_MILLIS;
  if (isSameLeading && isSameLater && isRecent) {
    return restart;
  }
  const measureRemaining = ({ crossingTimes }) =>
    measureRemainingPath(course, fix, crossingTimes.length).distanceM;
  const leadingM = measureRemaining(leadingAttempt);
  const minLeadingM = isSameLeading ? Math.min(restart.minLeadingM, leadingM) : leadingM;
  const measurement = { measuredTime: fix.t, leadingAttempt, minLeadingM };
  if (laterAttempt === null) {
    return { ...NO_RESTART, ...measurement };
  }
  const laterM = measureRemaining(laterAttempt);
  const differenceM = leadingM - laterM;
  if (restart.isFollowed) {
    const previousBaselineM = isSameLater ? restart.baselineM : -Infinity;
    const baselineM = Math.max(previousBaselineM, differenceM - MAX_ADVANTAGE_LOSS_M);
    return { ...measurement, laterAttempt, baselineM, isFollowed: differenceM > baselineM };
  }
  // The advantage is what the leading attempt has lost plus what the later one has gained.
  const baselineM = isSameLater ? restart.baselineM : minLeadingM - laterM;
  const isFollowed = differenceM - baselineM > MIN_ADVANTAGE_M;
  return { ...measurement, laterAttempt, baselineM, isFollowed };
}
