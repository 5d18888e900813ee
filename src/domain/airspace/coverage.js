import { alignLongitude, isNearBbox } from '../geo/bboxDistance';
import { METERS_PER_DEGREE } from '../geo/sphere';
import { containsPosition, findClosestPoint } from './outline';

export const COVERAGE_REGION_RADIUS_M = 100_000;

const NEARBY_RADIUS_M = 10_000;
const QUADRANT_COUNT = 4;

// Along the German Alps, the nearest airspace of the national file is up to 38 km away.
const BORDER_RADIUS_M = 40_000;
// Fewer airspaces than this in the region are a file of local zones, not of a country.
const MIN_BORDER_AIRSPACE_COUNT = 10;

/** Counts the compass quadrants around `origin` that have the center of an airspace within 100 km. */
function countOccupiedQuadrants(airspaces, { lat, lon, lonScale }) {
  const maxSquare = (COVERAGE_REGION_RADIUS_M / METERS_PER_DEGREE) ** 2;
  const quadrants = new Set();
  for (let index = 0; index < airspaces.length && quadrants.size < QUADRANT_COUNT; index += 1) {
    const { bbox } = airspaces[index].outline;
    const x = ((bbox[0] + bbox[2]) / 2 - alignLongitude(bbox, lon)) * lonScale;
    const y = (bbox[1] + bbox[3]) / 2 - lat;
    if (x * x + y * y <= maxSquare) {
      quadrants.add((y > 0 ? 'N' : 'S') + (x > 0 ? 'E' : 'W'));
    }
  }
  return quadrants.size;
}

function hasAirspaceWithin(airspaces, origin, radiusM) {
  return airspaces.some(
    ({ outline }) =>
      isNearBbox(outline.bbox, origin, radiusM) &&
      (containsPosition(outline, origin) || findClosestPoint(outline, origin).distanceM <= radiusM),
  );
}

/**
 * A file does not say which area it describes, and its bbox reaches far into other countries. Returns
 * 'full' if an airspace is close to `origin` or there is one on every side, 'border' if they lie to
 * one side, as they do near a country's border, or else 'none'.
 */
export function estimateCoverage(airspaces, origin) {
  const quadrantCount = countOccupiedQuadrants(airspaces, origin);
  if (quadrantCount === QUADRANT_COUNT || hasAirspaceWithin(airspaces, origin, NEARBY_RADIUS_M)) {
    return 'full';
  }
  const isBorder =
    airspaces.length >= MIN_BORDER_AIRSPACE_COUNT &&
    hasAirspaceWithin(airspaces, origin, BORDER_RADIUS_M);
  return isBorder ? 'border' : 'none';
}
