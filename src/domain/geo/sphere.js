import { normalizeBearing, RADIANS_PER_DEGREE, wrapLongitude } from './angles';

export const EARTH_RADIUS_M = 6_371_000;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the length of a degree of longitude at `lat`, in degrees of latitude. */
export function calculateLonScale(lat) {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Returns the haversine distance in meters between two `{ lat, lon }` positions. */
export function calculateDistance(from, to) {
  const halfLatSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const halfLonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = halfLatSine * halfLatSine + cosineProduct * halfLonSine * halfLonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Returns the summed distance in meters between consecutive points. */
export function calculatePathLength(points) {
  let lengthM = 0;
  for (let index = 1; index < points.length; index += 1) {
    lengthM += calculateDistance(points[index - 1], points[index]);
  }
  return lengthM;
}

/** Returns the initial true bearing of the great circle, in degrees. */
export function calculateBearing(from, to) {
  const fromLatRad = from.lat * RADIANS_PER_DEGREE;
  const toLatRad = to.lat * RADIANS_PER_DEGREE;
  const deltaLonRad = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(deltaLonRad) * Math.cos(toLatRad);
  const north =
    Math.cos(fromLatRad) * Math.sin(toLatRad) -
    Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(deltaLonRad);
  return normalizeBearing(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** Returns the position distanceM from origin along the great circle that starts at bearingDeg. */
export function calculateDestination(origin, bearingDeg, distanceM) {
  const arcRad = distanceM / EARTH_RADIUS_M;
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  const originLatRad = origin.lat * RADIANS_PER_DEGREE;
  const latSine =
    Math.sin(originLatRad) * Math.cos(arcRad) +
    Math.cos(originLatRad) * Math.sin(arcRad) * Math.cos(bearingRad);
  const deltaLonRad = Math.atan2(
    Math.sin(bearingRad) * Math.sin(arcRad) * Math.cos(originLatRad),
    Math.cos(arcRad) - Math.sin(originLatRad) * latSine,
  );
  return {
    lat: Math.asin(latSine) / RADIANS_PER_DEGREE,
    lon: wrapLongitude(origin.lon + deltaLonRad / RADIANS_PER_DEGREE),
  };
}
