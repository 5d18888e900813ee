import { calculateDistance } from '../geo/sphere';
import { createOrigin, isNearBounds } from './bounds';
import { listInsideIntervals } from './outline';
import { subdivideLongEdges } from './subdivideLongEdges';
import { MAX_SEARCH_RADIUS_M } from './airspaceIndex';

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
    const segmentM = calculateDistance(origin, points[pointIndex]);
    const candidates =
      segmentM <= MAX_SEARCH_RADIUS_M ? index.listCandidates(origin) : index.airspaces;
    for (const airspace of candidates.filter(({ outline }) =>
      isNearBounds(outline.bounds, origin, 2 * segmentM),
    )) {
      for (const { start, end } of listInsideIntervals(
        airspace.outline,
        origin,
        points[pointIndex],
      )) {
        if (!crossings.has(airspace)) {
          crossings.set(airspace, {
            airspace,
            entryDistanceM: routeDistanceM + start * segmentM,
            lengthM: 0,
          });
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
