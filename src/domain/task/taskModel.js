import { calculateDistance } from '../geo/sphere';

// A task is a route whose `task` is not null. Each of its points has a radiusM and a `role`: 'start',
// 'ess' (end of the speed section) or null. The first point is the takeoff unless it is the start,
// and the last is the goal. Times are seconds after midnight UTC.

export const DEFAULT_RADIUS_M = 400;

export const DEFAULT_TASK = {
  startType: 'race',
  gateTimesS: [],
  deadlineS: null,
  goalType: 'cylinder',
  // Of an elevated goal, above the last point.
  finishHeightM: null,
  earthModel: 'wgs84',
  takeoffOpenS: null,
  takeoffCloseS: null,
};

/** Returns the indexes of the roles. startIndex is null without a start; ESS defaults to the goal. */
export function findRoleIndexes(points) {
  const startIndex = points.findIndex(({ role }) => role === 'start');
  const essIndex = points.findIndex(({ role }) => role === 'ess');
  const goalIndex = points.length - 1;
  return {
    startIndex: startIndex === -1 ? null : startIndex,
    essIndex: essIndex === -1 ? goalIndex : essIndex,
    goalIndex,
  };
}

/** Returns 'takeoff', 'start', 'turnpoint', 'ess' or 'goal'. */
export function getPointKind(points, index) {
  if (index > 0 && index === points.length - 1) {
    return 'goal';
  }
  return points[index].role ?? (index === 0 ? 'takeoff' : 'turnpoint');
}

/** Returns whether there is at most one start and one ESS, and the speed section has a leg. */
export function hasValidRoles(points) {
  const { startIndex, essIndex } = findRoleIndexes(points);
  const roles = points.map(({ role }) => role).filter(Boolean);
  return new Set(roles).size === roles.length && essIndex > (startIndex ?? 0);
}

/** Returns whether the point after the start lies within the start cylinder. */
export function isEnterStart(points) {
  const { startIndex } = findRoleIndexes(points);
  if (startIndex === null) {
    return false;
  }
  const [start, next] = points.slice(startIndex);
  return calculateDistance(start, next) + next.radiusM < start.radiusM;
}
