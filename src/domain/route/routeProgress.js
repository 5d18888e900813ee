import { least } from 'd3-array';
import { clampNumber } from '../../utils/clampNumber';
import { isSamePosition } from '../geo/isSamePosition';
import { advanceTargetIndex, isAtPoint } from './pointAdvance';

/**
 * `targetIndex` is `points.length` when the route is finished. isWaitingForExit keeps the next fix
 * from undoing Previous while the pilot is still at that point.
 */
export const NO_PROGRESS = {
  activeRoute: null,
  targetIndex: 0,
  previousFix: null,
  isWaitingForExit: false,
};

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

/** Takes the route as it was read from the database, or null. An edit keeps the progress. */
export function loadRoute(progress, activeRoute) {
  if (activeRoute === null) {
    return NO_PROGRESS;
  }
  const isSameRoute = activeRoute.id === progress.activeRoute?.id;
  const targetIndex = isSameRoute
    ? findIndexAfterEdit(progress, activeRoute.points)
    : activeRoute.targetIndex;
  return {
    ...(isSameRoute ? progress : NO_PROGRESS),
    activeRoute,
    targetIndex: Math.min(targetIndex, activeRoute.points.length),
  };
}

export function restartRoute({ activeRoute }) {
  return { ...NO_PROGRESS, activeRoute };
}

export function selectPoint(progress, index) {
  return {
    ...progress,
    targetIndex: clampNumber(index, 0, progress.activeRoute?.points.length ?? 0),
    isWaitingForExit: index < progress.targetIndex,
  };
}

export function advanceProgress(progress, fix) {
  const { activeRoute, targetIndex, previousFix, isWaitingForExit } = progress;
  const targetPoint = activeRoute?.points[targetIndex];
  if (targetPoint === undefined) {
    return progress;
  }
  if (isWaitingForExit) {
    return { ...progress, previousFix: fix, isWaitingForExit: isAtPoint(fix, targetPoint) };
  }
  return {
    ...progress,
    previousFix: fix,
    targetIndex: advanceTargetIndex(activeRoute.points, targetIndex, previousFix, fix),
  };
}
