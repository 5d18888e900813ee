import { findCrossing, measureBoundaryDistance } from './crossing';
import { findDeadline, findStartTime } from './schedule';

// An attempt is `{ startTime, crossingTimes }`, with one time for each point that is behind the pilot;
// it is null for the takeoff and for a skipped point. Every valid crossing of the start begins another
// attempt, because only the rest of the flight shows whether it was a restart. The list has the
// leading attempt first, and last the one that waits at the start.

/** Returns the index of the first point to cross, which is not the takeoff. */
export function getFirstIndex({ startIndex }) {
  return startIndex === 0 ? 0 : 1;
}

export function createAttempts(course) {
  return [{ startTime: null, crossingTimes: Array(getFirstIndex(course)).fill(null) }];
}

/** Returns the index of the point that the leading attempt needs; the point count in goal. */
export function getNextIndex(attempts) {
  return attempts[0].crossingTimes.length;
}

/** Returns `attempt` after the boundaries that the move crosses in their order. */
function advanceAttempt(course, attempt, move) {
  let { startTime, crossingTimes } = attempt;
  let previousFraction = -Infinity;
  for (let index = crossingTimes.length; index <= course.goalIndex; index += 1) {
    const fraction = findCrossing(course, index, move.from, move.to, move.toleranceM);
    if (fraction === null || fraction < previousFraction) {
      break;
    }
    if (index === course.startIndex) {
      startTime = findStartTime(course.schedule, move.time);
      if (startTime === null) {
        break;
      }
    }
    crossingTimes = [...crossingTimes, move.time];
    previousFraction = fraction;
  }
  return crossingTimes === attempt.crossingTimes ? attempt : { startTime, crossingTimes };
}

/**
 * Attempts at the same point have the same future, so only the one that started last remains. For
 * the same reason none overtakes another, and the order stays.
 */
function mergeAttempts({ startIndex }, attempts) {
  const { crossingTimes } = attempts.at(-1);
  const hasStarted = startIndex !== null && crossingTimes.length > startIndex;
  const waitingAttempt = { startTime: null, crossingTimes: crossingTimes.slice(0, startIndex) };
  const attemptsByIndex = new Map(
    [...attempts, ...(hasStarted ? [waitingAttempt] : [])].map((attempt) => [
      attempt.crossingTimes.length,
      attempt,
    ]),
  );
  return [...attemptsByIndex.values()];
}

/**
 * Applies a move `{ from, to, time, toleranceM }` between the vectors of two consecutive fixes, of which
 * the second has `time`. Returns the same array if it crosses nothing.
 */
export function advanceAttempts(course, attempts, move) {
  let nextAttempts = attempts;
  for (let index = 0; index < attempts.length; index += 1) {
    const attempt = advanceAttempt(course, attempts[index], move);
    if (attempt !== attempts[index]) {
      nextAttempts = nextAttempts.slice();
      nextAttempts[index] = attempt;
    }
  }
  if (nextAttempts === attempts || move.time > findDeadline(course.schedule, move.time)) {
    return attempts;
  }
  return mergeAttempts(course, nextAttempts);
}

/** Returns how far the pilot can move from `vector` without advancing any attempt. */
export function measureClearance(course, attempts, vector) {
  const distancesM = attempts
    .map(({ crossingTimes }) => crossingTimes.length)
    .filter((pointIndex) => pointIndex <= course.goalIndex)
    .map((pointIndex) => measureBoundaryDistance(course, pointIndex, vector));
  return Math.min(...distancesM);
}

/** Makes pointIndex the next point of the leading attempt, as the pilot's Next and Previous do. */
export function selectAttemptPoint(course, attempts, pointIndex) {
  // After a restart, going back to a point continues the later attempt, with its own start time.
  const { startTime, crossingTimes } =
    attempts.find((attempt) => attempt.crossingTimes.length === pointIndex) ?? attempts[0];
  const length = Math.max(pointIndex, getFirstIndex(course));
  return mergeAttempts(course, [
    {
      startTime: length > course.startIndex ? startTime : null,
      crossingTimes: Array.from({ length }, (_, index) => crossingTimes[index] ?? null),
    },
  ]);
}
