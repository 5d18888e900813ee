import { METERS_PER_DEGREE } from '../geo/sphere';
import { alignLongitude } from './bounds';

const QUADRANT_COUNT = 4;

/** Returns whether each compass quadrant around `origin` has the center of an airspace within radiusM. */
export function isSurrounded(airspaces, { lat, lon, lonScale }, radiusM) {
  const maxSquare = (radiusM / METERS_PER_DEGREE) ** 2;
  const quadrants = new Set();
  return airspaces.some(({ outline: { bounds } }) => {
    const x = ((bounds.west + bounds.east) / 2 - alignLongitude(bounds, lon)) * lonScale;
    const y = (bounds.south + bounds.north) / 2 - lat;
    if (x * x + y * y <= maxSquare) {
      quadrants.add((y > 0 ? 'N' : 'S') + (x > 0 ? 'E' : 'W'));
    }
    return quadrants.size === QUADRANT_COUNT;
  });
}
