import { selectPointElevation } from '../route/target';

// The edge of a larger cylinder is on other ground than its center, which is often a summit.
const MAX_LEVEL_RADIUS_M = 1000;

/** Returns the altitude to clear where the route touches a point, or null. terrainElevationM can be null. */
export function selectContactElevation({ points, task }, pointIndex, terrainElevationM) {
  const point = points[pointIndex];
  const elevationM =
    point.radiusM > MAX_LEVEL_RADIUS_M
      ? (terrainElevationM ?? selectPointElevation(point, null))
      : selectPointElevation(point, terrainElevationM);
  const isElevatedGoal = pointIndex === points.length - 1 && task.finishHeightM > 0;
  return isElevatedGoal && elevationM !== null
    ? Math.max(elevationM, (point.altM ?? elevationM) + task.finishHeightM)
    : elevationM;
}
