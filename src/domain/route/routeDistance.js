import { calculatePathLength } from '../geo/sphere';
import { measureTask } from '../task/course';

/** Returns the length in meters of a plain route through its points, or of a task's optimized route. */
export function measureRouteDistance(route) {
  return route.task ? measureTask(route).distanceM : calculatePathLength(route.points);
}
