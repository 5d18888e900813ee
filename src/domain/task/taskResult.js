import { bisector } from 'd3-array';
import { advanceAttempts, createAttempts, getNextIndex, measureClearance } from './attempts';
import { createCourseInSteps, measureRemainingPath } from './course';
import { convertToVector } from './earthModel';
import { findDeadline, findStartTime } from './schedule';

// Sporting Code 7F. In flight there is none, so that a pilot who turns on the signal is valid.
const SCORING_TOLERANCE_M = 5;

// Coarse passes find a good bound early, with which the last pass skips nearly every fix.
const SEARCH_STRIDES = [512, 32, 1];
const DISTANCE_PRECISION_M = 5;

// The longest degree of the ellipsoid.
const MAX_METERS_PER_DEGREE = 111_700;

/** Returns the first index, going from `index` by `stride`, of a fix that may be rangeM from `origin`. */
function skipFixesInRange(fixes, index, stride, origin, rangeM) {
  const rangeDeg = Math.max(rangeM, 0) / MAX_METERS_PER_DEGREE;
  const rangeSquared = rangeDeg * rangeDeg;
  let nextIndex = index;
  for (; nextIndex >= 0 && nextIndex < fixes.length; nextIndex += stride) {
    const latDeg = fixes[nextIndex].lat - origin.lat;
    const lonDeg = fixes[nextIndex].lon - origin.lon;
    if (latDeg * latDeg + lonDeg * lonDeg >= rangeSquared) {
      break;
    }
  }
  return nextIndex;
}

/** Returns the leading attempt, and the `{ pointIndex, firstFixIndex }` of each leg that it flew. */
function* followTrack(course, fixes) {
  let attempts = createAttempts(course);
  const legs = [{ pointIndex: getNextIndex(attempts), firstFixIndex: 0 }];
  let index = 0;
  while (index < fixes.length) {
    const from = convertToVector(course.earth, fixes[Math.max(index - 1, 0)]);
    const to = convertToVector(course.earth, fixes[index]);
    const move = { from, to, time: fixes[index].t, toleranceM: SCORING_TOLERANCE_M };
    attempts = advanceAttempts(course, attempts, move);
    if (getNextIndex(attempts) !== legs.at(-1).pointIndex) {
      legs.push({ pointIndex: getNextIndex(attempts), firstFixIndex: index });
    }
    const clearanceM = measureClearance(course, attempts, to) - SCORING_TOLERANCE_M;
    index = skipFixesInRange(fixes, index + 1, 1, fixes[index], clearanceM);
    yield;
  }
  return { attempt: attempts[0], legs };
}

/** The remaining distance changes by no more than the pilot moves, which rules out most fixes. */
function* findMinRemainingDistance(course, fixes, legs) {
  const deadline = findDeadline(course.schedule, fixes[0]?.t);
  const endIndex = bisector(({ t }) => t).right(fixes, deadline);
  let minRemainingM = course.distanceM;
  for (const stride of SEARCH_STRIDES) {
    let legEndIndex = endIndex;
    for (const { pointIndex, firstFixIndex } of [...legs].reverse()) {
      let index = legEndIndex - 1;
      while (index >= firstFixIndex) {
        const { distanceM } = measureRemainingPath(course, fixes[index], pointIndex);
        minRemainingM = Math.min(minRemainingM, distanceM);
        const rangeM = distanceM - minRemainingM + DISTANCE_PRECISION_M;
        index = skipFixesInRange(fixes, index - stride, -stride, fixes[index], rangeM);
        yield;
      }
      legEndIndex = firstFixIndex;
    }
  }
  return minRemainingM;
}

/**
 * Scores `fixes`, the airborne `{ t, lat, lon }` of a flight, against a task. The generator returns
 * `{ startTime, essTime, crossingTimes, isInGoal, flownDistanceM, taskDistanceM }`. A time is null if
 * it was not achieved, and crossingTimes ends at the last point reached.
 */
export function* evaluateTrackInSteps(route, fixes) {
  const course = yield* createCourseInSteps(route);
  const track = yield* followTrack(course, fixes);
  const { crossingTimes } = track.attempt;
  const isInGoal = crossingTimes.length > course.goalIndex;
  const remainingM = isInGoal ? 0 : yield* findMinRemainingDistance(course, fixes, track.legs);
  const startsAtTakeoff = course.startIndex === null && fixes.length > 0;
  return {
    startTime: startsAtTakeoff
      ? findStartTime(course.schedule, fixes[0].t)
      : track.attempt.startTime,
    essTime: crossingTimes[course.essIndex] ?? null,
    crossingTimes,
    isInGoal,
    flownDistanceM: course.distanceM - remainingM,
    taskDistanceM: course.distanceM,
  };
}
