import { MAX_TASK_POINT_COUNT, MIN_ROUTE_POINT_COUNT } from '../../config/limits';
import { DEFAULT_RADIUS_M, DEFAULT_TASK, hasValidRoles } from './taskModel';

// Takeoff, start and goal.
const USUAL_MIN_POINT_COUNT = 3;
const USUAL_START_INDEX = 1;

/** Gives `role` to one point, and takes it from any other. */
export function assignRole(points, index, role) {
  return points.map((point, pointIndex) => {
    if (pointIndex === index) {
      return { ...point, role };
    }
    return role !== null && point.role === role ? { ...point, role: null } : point;
  });
}

/** Gives new points of a task a radius. When it grows to three points, the second is the start. */
export function completeTaskPoints(points, previousCount) {
  const fullPoints = points.map((point) =>
    point.radiusM === null ? { ...point, radiusM: DEFAULT_RADIUS_M } : point,
  );
  const needsStart =
    previousCount < USUAL_MIN_POINT_COUNT &&
    points.length >= USUAL_MIN_POINT_COUNT &&
    points.every(({ role }) => role === null);
  return needsStart ? assignRole(fullPoints, USUAL_START_INDEX, 'start') : fullPoints;
}

export function convertToTask({ points }) {
  return { points: completeTaskPoints(points, 0), task: DEFAULT_TASK };
}

export function convertToPlainRoute({ points }) {
  return { points: points.map((point) => ({ ...point, role: null })), task: null };
}

/** Returns why a task with enough points cannot be saved, 'tooManyPoints' or 'roleOrder', or null. */
export function findTaskProblem({ points, task }) {
  if (!task || points.length < MIN_ROUTE_POINT_COUNT) {
    return null;
  }
  if (points.length > MAX_TASK_POINT_COUNT) {
    return 'tooManyPoints';
  }
  return hasValidRoles(points) ? null : 'roleOrder';
}
