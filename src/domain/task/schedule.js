import { MILLIS_PER_DAY, MILLIS_PER_HOUR, MILLIS_PER_SECOND } from '../../config/units';

// A task's times have no date, and can cross midnight UTC. They belong to the day on which the middle
// of the race is nearest to the time in question.

// Of a race that lacks a gate or a deadline.
const ASSUMED_DURATION_MILLIS = 6 * MILLIS_PER_HOUR;
const MAX_DURATION_MILLIS = 18 * MILLIS_PER_HOUR;

/** Returns the time that is a whole number of days from `time` and nearest to referenceTime. */
function shiftToNearestDay(time, referenceTime) {
  return time + Math.round((referenceTime - time) / MILLIS_PER_DAY) * MILLIS_PER_DAY;
}

/** Returns the task's times in order, as milliseconds after one midnight. */
export function createSchedule({ startType, gateTimesS, deadlineS }) {
  const gateTimes = gateTimesS
    .map((timeS) => shiftToNearestDay(timeS * MILLIS_PER_SECOND, gateTimesS[0] * MILLIS_PER_SECOND))
    .sort((a, b) => a - b);
  let deadline = deadlineS === null ? null : deadlineS * MILLIS_PER_SECOND;
  const openTime = gateTimes[0] ?? (deadline ?? 0) - ASSUMED_DURATION_MILLIS;
  if (deadline !== null && deadline <= openTime) {
    deadline += MILLIS_PER_DAY;
  }
  return {
    isRace: startType === 'race' && gateTimes.length > 0,
    gateTimes,
    deadline,
    middleTime: (openTime + (deadline ?? openTime + ASSUMED_DURATION_MILLIS)) / 2,
  };
}

/** A deadline before a gate belongs to the next day, which is a typing error if it is that late. */
export function hasDeadlineAfterGates(task) {
  const { gateTimes, deadline } = createSchedule(task);
  if (gateTimes.length === 0 || deadline === null) {
    return true;
  }
  return deadline > gateTimes.at(-1) && deadline - gateTimes[0] <= MAX_DURATION_MILLIS;
}

function findMidnight({ middleTime }, time) {
  return shiftToNearestDay(middleTime, time) - middleTime;
}

/** Returns the epoch times of the gates of the race around `time`. */
export function listGateTimes(schedule, time) {
  const midnight = findMidnight(schedule, time);
  return schedule.gateTimes.map((gateTime) => midnight + gateTime);
}

/** Returns the epoch time of the deadline of the race around `time`, or Infinity. */
export function findDeadline(schedule, time) {
  return schedule.deadline === null ? Infinity : findMidnight(schedule, time) + schedule.deadline;
}

/** Returns the start time that a crossing earns, or null before the first gate. */
export function findStartTime(schedule, crossingTime) {
  const gateTimes = listGateTimes(schedule, crossingTime);
  const lastGateTime = gateTimes.filter((gateTime) => gateTime <= crossingTime).at(-1);
  if (gateTimes.length > 0 && lastGateTime === undefined) {
    return null;
  }
  return schedule.isRace ? lastGateTime : crossingTime;
}
