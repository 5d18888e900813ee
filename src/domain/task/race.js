import { MILLIS_PER_MINUTE } from '../../config/units';
import { advanceAttempts, createAttempts, selectAttemptPoint } from './attempts';
import { createCourse } from './course';
import { findCrossing } from './crossing';
import { convertToVector } from './earthModel';
import { getFollowedAttempt, NO_RESTART, restoreRestart, updateRestart } from './restart';
import { findDeadline, findStartTime, listGateTimes } from './schedule';

// A race is the live progress on a task: `{ course, attempts, restart, position, notice, checkpoint }`.
// `position` is the `{ vector, time }` from which the next move starts, `notice` the latest event
// for the pilot, and `checkpoint` what must be stored to continue after a kill.

// After a longer gap, the pilot may have changed sides by car.
const MAX_MOVE_MILLIS = 30 * MILLIS_PER_MINUTE;
const MAX_CHECKPOINT_AGE_MILLIS = 5 * MILLIS_PER_MINUTE;
const MAX_WALKING_SPEED_MS = 2;

function replaceAttempts(race, attempts) {
  const checkpoint = { attempts, position: race.position };
  return { ...race, attempts, restart: NO_RESTART, notice: null, checkpoint };
}

/** Continues from `checkpoint`, or begins if that is null. */
export function createRace(route, checkpoint, course = createCourse(route)) {
  const { attempts, position } = checkpoint ?? { attempts: createAttempts(course), position: null };
  const restart = restoreRestart(course, attempts, route.targetIndex);
  return { course, attempts, restart, position, notice: null, checkpoint };
}

/** Returns the index of the point that the pilot is led to; the point count in goal. */
export function getTargetIndex(race) {
  return getFollowedAttempt(race).crossingTimes.length;
}

export function restartRace(race) {
  return replaceAttempts({ ...race, position: null }, createAttempts(race.course));
}

export function selectRacePoint(race, pointIndex) {
  return replaceAttempts(race, selectAttemptPoint(race.course, race.attempts, pointIndex));
}

/** Continues at pointIndex of an edited task. A start is judged again, because gates get postponed. */
export function editRace(race, route, pointIndex, course = createCourse(route)) {
  const { crossingTimes } = getFollowedAttempt(race);
  const crossingTime = crossingTimes[race.course.startIndex] ?? null;
  const startTime = crossingTime === null ? null : findStartTime(course.schedule, crossingTime);
  const isNowEarly = crossingTime !== null && startTime === null && course.startIndex !== null;
  const editedRace = { ...race, course, attempts: [{ startTime, crossingTimes }] };
  return selectRacePoint(editedRace, isNowEarly ? course.startIndex : pointIndex);
}

function crossesBoundary(course, pointIndex, from, to) {
  return pointIndex <= course.goalIndex && findCrossing(course, pointIndex, from, to, 0) !== null;
}

function getReachedType({ startIndex, essIndex, goalIndex }, pointIndex) {
  if (pointIndex === goalIndex) {
    return 'goal';
  }
  if (pointIndex === essIndex) {
    return 'ess';
  }
  return pointIndex === startIndex ? 'started' : 'turnpoint';
}

/** Returns `{ type, time, pointIndex }` and the times that its text needs, or null. */
function findNotice(course, previousAttempt, { startTime, crossingTimes }, { from, to, time }) {
  const { startIndex, schedule } = course;
  const nextIndex = crossingTimes.length;
  const values = { time, startTime, essTime: crossingTimes[course.essIndex] ?? null };
  if (nextIndex > previousAttempt.crossingTimes.length && crossingTimes.at(-1) === time) {
    return { ...values, type: getReachedType(course, nextIndex - 1), pointIndex: nextIndex - 1 };
  }
  if (startTime > previousAttempt.startTime) {
    return { ...values, type: 'restarted', pointIndex: nextIndex - 1 };
  }
  const isEarly =
    nextIndex === startIndex &&
    crossesBoundary(course, startIndex, from, to) &&
    time <= findDeadline(schedule, time);
  return isEarly
    ? {
        ...values,
        type: 'early',
        pointIndex: startIndex,
        startTime: listGateTimes(schedule, time)[0],
      }
    : null;
}

/** The stored position stays valid for as long as the pilot is on the same side of each boundary. */
function isCheckpointCurrent({ course, checkpoint }, attempts, { vector, time }) {
  return (
    checkpoint?.attempts === attempts &&
    checkpoint.position !== null &&
    Math.abs(time - checkpoint.position.time) < MAX_CHECKPOINT_AGE_MILLIS &&
    attempts.every(
      ({ crossingTimes }) =>
        !crossesBoundary(course, crossingTimes.length, checkpoint.position.vector, vector),
    )
  );
}

/**
 * Applies a fix, without the scoring tolerance. Crossings count only if isUnderway. Until then the
 * last position at rest is kept, so that a crossing counts once a takeoff has been recognized.
 */
export function advanceRace(race, fix, isUnderway) {
  if (!isUnderway && race.position !== null && fix.speedMs > MAX_WALKING_SPEED_MS) {
    return race;
  }
  const position = { vector: convertToVector(race.course.earth, fix), time: fix.t };
  let { attempts, restart, notice } = race;
  if (isUnderway && race.position !== null && fix.t - race.position.time <= MAX_MOVE_MILLIS) {
    const move = { from: race.position.vector, to: position.vector, time: fix.t, toleranceM: 0 };
    attempts = advanceAttempts(race.course, attempts, move);
    restart = updateRestart(race.course, restart, attempts, fix);
    const attempt = getFollowedAttempt({ attempts, restart });
    notice = findNotice(race.course, getFollowedAttempt(race), attempt, move) ?? notice;
  }
  const checkpoint = isCheckpointCurrent(race, attempts, position)
    ? race.checkpoint
    : { attempts, position };
  return { course: race.course, attempts, restart, position, notice, checkpoint };
}
