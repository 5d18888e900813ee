import { least } from 'd3-array';
import { clampNumber } from '../../utils/clampNumber';
import { isSamePosition } from '../geo/isSamePosition';
import { calculateDistance } from '../geo/sphere';
import {
  advanceRace,
  createRace,
  editRace,
  getTargetIndex,
  restartRace,
  selectRacePoint,
} from '../task/race';
import { advanceTargetIndex, isAtPoint } from './pointAdvance';

// A point that was tapped on the map, or that the pilot meant to fly over, is at most this far off.
const NEAR_POINT_M = 1000;
// More than the diameter of a thermal circle.
const MIN_DEPARTURE_M = 200;

/**
 * `targetIndex` is `points.length` when the route is finished. A task has a `race`, which decides it.
 * The other fields belong to a plain route: isWaitingForExit keeps the next fix from undoing Previous
 * while the pilot is still at that point, closestM is the least distance to the target so far, and
 * hasPassed says that the pilot has come near it and left.
 */
export const NO_PROGRESS = {
  activeRoute: null,
  targetIndex: 0,
  race: null,
  previousFix: null,
  isWaitingForExit: false,
  closestM: Infinity,
  hasPassed: false,
  isPassDismissed: false,
};

function applyRace({ activeRoute }, race) {
  return { ...NO_PROGRESS, activeRoute, race, targetIndex: getTargetIndex(race) };
}

function applyTargetIndex(progress, index) {
  const targetIndex = clampNumber(index, 0, progress.activeRoute.points.length);
  return targetIndex === progress.targetIndex
    ? progress
    : { ...progress, targetIndex, closestM: Infinity, hasPassed: false, isPassDismissed: false };
}

/** Returns the index in `points` of the position of oldPoints[oldIndex], nearest to oldIndex, or null. */
function findSamePoint(points, oldPoints, oldIndex) {
  const oldPoint = oldPoints[oldIndex];
  const indexes = [...points.keys()].filter(
    (index) => oldPoint !== undefined && isSamePosition(points[index], oldPoint),
  );
  return least(indexes, (index) => Math.abs(index - oldIndex)) ?? null;
}

/** The target follows the last passed point or, if that was moved or deleted, keeps its position. */
function findIndexAfterEdit({ activeRoute, targetIndex }, points) {
  if (targetIndex === 0) {
    return 0;
  }
  const passedIndex = findSamePoint(points, activeRoute.points, targetIndex - 1);
  return passedIndex === null
    ? (findSamePoint(points, activeRoute.points, targetIndex) ?? targetIndex)
    : passedIndex + 1;
}

function applyEdit(progress, activeRoute, course) {
  const { points, task } = activeRoute;
  const targetIndex = Math.min(findIndexAfterEdit(progress, points), points.length);
  if (!task) {
    return applyTargetIndex({ ...progress, activeRoute, race: null }, targetIndex);
  }
  const race = progress.race ?? createRace(activeRoute, null, course);
  return applyRace({ activeRoute }, editRace(race, activeRoute, targetIndex, course));
}

/**
 * Returns what must be stored to offer a passed point after a restart, or null if the pilot has not
 * been near the target: `{ closestM, hasPassed, isPassDismissed }`. closestM is null after a dismissal.
 */
export function selectApproach({ closestM, hasPassed, isPassDismissed }) {
  if (isPassDismissed) {
    return { closestM: null, hasPassed, isPassDismissed };
  }
  return closestM <= NEAR_POINT_M ? { closestM, hasPassed, isPassDismissed } : null;
}

function restorePlainRoute(activeRoute) {
  const { targetIndex, approach } = activeRoute;
  const progress = applyTargetIndex({ ...NO_PROGRESS, activeRoute }, targetIndex);
  return { ...progress, ...approach, closestM: approach?.closestM ?? Infinity };
}

function serializeRoute({ name, points, task }) {
  return JSON.stringify([name, points, task]);
}

/** Returns whether `progress` already has this version of `route`. */
export function isRouteLoaded({ activeRoute }, route) {
  return route.id === activeRoute?.id && serializeRoute(route) === serializeRoute(activeRoute);
}

/**
 * Takes the route as it was read from the database, or null. An edit keeps the progress. `course` is
 * that of a task, which is prepared in one block if it is omitted.
 */
export function loadRoute(progress, activeRoute, course) {
  if (activeRoute === null) {
    return NO_PROGRESS;
  }
  if (activeRoute.id === progress.activeRoute?.id) {
    return isRouteLoaded(progress, activeRoute)
      ? progress
      : applyEdit(progress, activeRoute, course);
  }
  return activeRoute.task
    ? applyRace({ activeRoute }, createRace(activeRoute, activeRoute.race, course))
    : restorePlainRoute(activeRoute);
}

export function restartRoute({ activeRoute, race }) {
  return race ? applyRace({ activeRoute }, restartRace(race)) : { ...NO_PROGRESS, activeRoute };
}

export function selectPoint(progress, index) {
  const { activeRoute, race, targetIndex } = progress;
  if (activeRoute === null) {
    return progress;
  }
  return race
    ? applyRace(progress, selectRacePoint(race, Math.min(index, activeRoute.points.length)))
    : { ...applyTargetIndex(progress, index), isWaitingForExit: index < targetIndex };
}

/** Withdraws the offer to skip a passed point, until the pilot passes it again. */
export function keepPassedPoint(progress) {
  return { ...progress, closestM: Infinity, hasPassed: false, isPassDismissed: true };
}

/** A first point near the takeoff counts as reached. */
export function applyTakeoff(progress, takeoff) {
  const { activeRoute, targetIndex, race } = progress;
  const isAtFirstPoint =
    activeRoute !== null &&
    race === null &&
    targetIndex === 0 &&
    calculateDistance(takeoff, activeRoute.points[0]) <= NEAR_POINT_M;
  return isAtFirstPoint ? applyTargetIndex(progress, 1) : progress;
}

/** The last point is never passed, because a pilot circles down around it. */
function trackApproach(progress, fix) {
  const { activeRoute, targetIndex } = progress;
  if (targetIndex >= activeRoute.points.length - 1) {
    return progress;
  }
  const distanceM = calculateDistance(fix, activeRoute.points[targetIndex]);
  if (progress.isPassDismissed) {
    return { ...progress, isPassDismissed: distanceM <= NEAR_POINT_M };
  }
  const closestM = Math.min(progress.closestM, distanceM);
  const hasLeft = closestM <= NEAR_POINT_M && distanceM >= closestM + MIN_DEPARTURE_M;
  return {
    ...progress,
    closestM,
    hasPassed: hasLeft || (progress.hasPassed && distanceM > closestM),
  };
}

/** isUnderway says that the pilot is flying or recording, without which a task does not advance. */
export function advanceProgress(progress, fix, isUnderway) {
  const { activeRoute, targetIndex, race, previousFix, isWaitingForExit } = progress;
  const targetPoint = activeRoute?.points[targetIndex];
  if (targetPoint === undefined) {
    return progress;
  }
  if (race !== null) {
    return applyRace(progress, advanceRace(race, fix, isUnderway));
  }
  if (isWaitingForExit) {
    return { ...progress, previousFix: fix, isWaitingForExit: isAtPoint(fix, targetPoint) };
  }
  const nextIndex = advanceTargetIndex(activeRoute.points, targetIndex, previousFix, fix);
  const nextProgress = applyTargetIndex({ ...progress, previousFix: fix }, nextIndex);
  return isUnderway ? trackApproach(nextProgress, fix) : nextProgress;
}
