import { calculatePathLength } from '../geo/sphere';
import { measureTaskInSteps } from '../task/course';

/** Returns the length in meters of a plain route through its points, or of a task's optimized route. */
export function* measureRouteDistanceInSteps(route) {
  return route.task
    ? (yield* measureTaskInSteps(route)).distanceM
    : calculatePathLength(route.points);
}
