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
  const bbox = [Infinity, Infinity, -Infinity, -Infinity];
  coordinates.forEach((coordinate) => {
    bbox[0] = Math.min(bbox[0], coordinate[0]);
    bbox[1] = Math.min(bbox[1], coordinate[1]);
    bbox[2] = Math.max(bbox[2], coordinate[0]);
    bbox[3] = Math.max(bbox[3], coordinate[1]);
  });
  return bbox;
}
