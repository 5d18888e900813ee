import { min, pairs, range } from 'd3-array';
import { calculateBoundingBox } from '../geo/lineCoordinates';
import {
  calculateBearing,
  calculateDestination,
  calculateDistance,
  calculatePathLength,
} from '../geo/sphere';
import { padBbox } from '../geo/bbox';

export const PREFLIGHT_MARGIN_M = 15_000;

// A pilot farther than this from the route is not at its launch.
const MAX_ROUTE_DISTANCE_M = 20_000;

const MAX_CENTER_DRIFT_M = 1000;
const MIN_SAMPLE_SPACING_M = 5000;
const MAX_PATH_SAMPLE_COUNT = 100;
const RING_BEARINGS_DEG = range(0, 360, 45);

/** Returns evenly spaced positions along the path, however many points it has, and its end. */
function samplePath(points) {
  const spacingM = Math.max(
    MIN_SAMPLE_SPACING_M,
    calculatePathLength(points) / MAX_PATH_SAMPLE_COUNT,
  );
  const positions = [];
  let offsetM = 0;
  for (const [from, to] of pairs(points)) {
    const lengthM = calculateDistance(from, to);
    for (; offsetM < lengthM; offsetM += spacingM) {
      positions.push(calculateDestination(from, calculateBearing(from, to), offsetM));
    }
    offsetM -= lengthM;
  }
  return [...positions, points.at(-1)];
}

/**
 * Returns the area within 15 km of a route's points or of a single position, as the `bbox` that maps
 * must cover and the `positions` at which airspace data must exist. pathPositions lie on the path itself.
 */
export function createPreflightArea(points) {
  const pathPositions = samplePath(points);
  return {
    pathPositions,
    bbox: padBbox(calculateBoundingBox(points), PREFLIGHT_MARGIN_M),
    positions: pathPositions.flatMap((center) => [
      center,
      ...RING_BEARINGS_DEG.map((bearingDeg) =>
        calculateDestination(center, bearingDeg, PREFLIGHT_MARGIN_M),
      ),
    ]),
  };
}

/**
 * Returns `{ area, distantArea }` for the pilot's position and the active route, each of which may be
 * null. `area` has both, unless the route is far away: then that is distantArea, with its distanceM.
 */
export function selectPreflightAreas(position, route) {
  if (route === null) {
    return { area: position && { route, ...createPreflightArea([position]) }, distantArea: null };
  }
  const routeArea = { route, ...createPreflightArea(route.points) };
  if (position === null) {
    return { area: routeArea, distantArea: null };
  }
  const distanceM = min(routeArea.pathPositions, (other) => calculateDistance(position, other));
  if (distanceM > MAX_ROUTE_DISTANCE_M) {
    return { ...selectPreflightAreas(position, null), distantArea: { ...routeArea, distanceM } };
  }
  // The route's margin already holds a pilot at its launch, and a saved map must stay complete there.
  const area =
    distanceM <= MIN_SAMPLE_SPACING_M
      ? routeArea
      : { route, ...createPreflightArea([position, ...route.points]) };
  return { area, distantArea: null };
}

/** Keeps `center` until the fix is over 1 km from it, so that each fix does not restart the checks. */
export function updateAreaCenter(center, fix) {
  if (fix === null || (center !== null && calculateDistance(center, fix) <= MAX_CENTER_DRIFT_M)) {
    return center;
  }
  return { lat: fix.lat, lon: fix.lon };
}
