import { calculateAngleDifference } from './angles';

/**
 * Converts points to GeoJSON `[lon, lat]` pairs. Longitudes continue past ±180°, so that a line
 * across the antimeridian is not drawn around the world.
 */
export function buildLineCoordinates(points) {
  let previousLon = points[0]?.lon;
  return points.map((point) => {
    const isContinuous = Math.abs(point.lon - previousLon) <= 180;
    previousLon = isContinuous
      ? point.lon
      : previousLon + calculateAngleDifference(previousLon, point.lon);
    return [previousLon, point.lat];
  });
}

/** Returns `[west, south, east, north]` of a path. Across the antimeridian, one side exceeds ±180°. */
export function calculateBoundingBox(points) {
  return calculateCoordinateBbox(buildLineCoordinates(points));
}

/** Returns the bbox of continuous `[lon, lat]` pairs. */
export function calculateCoordinateBbox(coordinates) {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  // On Hermes, a comparison is several times faster than a call of Math.min.
  for (let index = 0; index < coordinates.length; index += 1) {
    const lon = coordinates[index][0];
    const lat = coordinates[index][1];
    west = lon < west ? lon : west;
    south = lat < south ? lat : south;
    east = lon > east ? lon : east;
    north = lat > north ? lat : north;
  }
  return [west, south, east, north];
}
