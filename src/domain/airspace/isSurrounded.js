import { METERS_PER_DEGREE } from '../geo/sphere';
import { alignLongitude } from '../geo/bboxDistance';

const QUADRANT_COUNT = 4;

/** Returns whether each compass quadrant around `origin` has the center of an airspace within radiusM. */
export function isSurrounded(airspaces, { lat, lon, lonScale }, radiusM) {
  const maxSquare = (radiusM / METERS_PER_DEGREE) ** 2;
  const quadrants = new Set();
  return airspaces.some(({ outline: { bbox } }) => {
    const x = ((bbox[0] + bbox[2]) / 2 - alignLongitude(bbox, lon)) * lonScale;
    const y = (bbox[1] + bbox[3]) / 2 - lat;
    if (x * x + y * y <= maxSquare) {
      quadrants.add((y > 0 ? 'N' : 'S') + (x > 0 ? 'E' : 'W'));
    }
    return quadrants.size === QUADRANT_COUNT;
  });
}
