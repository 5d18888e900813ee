import { calculateDistance } from '../geo/sphere';
import { createOrigin } from '../geo/bboxDistance';
import { listInsideIntervals } from './outline';
import { subdivideLongEdges } from './subdivideLongEdges';

// Allows for the difference between a segment's length on the sphere and in the local plane.
const SEARCH_RADIUS_RATIO = 1.25;

/**
 * Returns the airspaces that a route passes through at any altitude, in flying order, as
 * `{ airspace, entryDistanceM, lengthM }`: the route distance to the first entry, and the length inside.
 */
export function listRouteCrossings(index, routePoints) {
  const points = subdivideLongEdges(routePoints);
  const crossings = new Map();
  let routeDistanceM = 0;
  for (let pointIndex = 1; pointIndex < points.length; pointIndex += 1) {
    const origin = createOrigin(points[pointIndex - 1]);
    const destination = points[pointIndex];
    const segmentM = calculateDistance(origin, destination);
    for (const airspace of index.listNearBbox(origin, segmentM * SEARCH_RADIUS_RATIO)) {
      for (const { start, end } of listInsideIntervals(airspace.outline, origin, destination)) {
        if (!crossings.has(airspace)) {
          const entryDistanceM = routeDistanceM + start * segmentM;
          crossings.set(airspace, { airspace, entryDistanceM, lengthM: 0 });
        }
        crossings.get(airspace).lengthM += (end - start) * segmentM;
      }
    }
    routeDistanceM += segmentM;
  }
  return [...crossings.values()].sort(
    (first, second) => first.entryDistanceM - second.entryDistanceM,
  );
}
