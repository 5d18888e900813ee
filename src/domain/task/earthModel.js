import { RADIANS_PER_DEGREE } from '../geo/angles';
import { EARTH_RADIUS_M } from '../geo/sphere';

// Tasks are calculated in earth-centered coordinates, where a distance is one square root. Bent to
// the earth's radius, a chord is within 2 cm of the WGS84 geodesic at 100 km, and 2 m at 500 km.

const WGS84_FLATTENING = 1 / 298.257223563;

export const EARTH_MODELS = {
  wgs84: {
    equatorRadiusM: 6_378_137,
    eccentricitySquared: WGS84_FLATTENING * (2 - WGS84_FLATTENING),
  },
  sphere: { equatorRadiusM: EARTH_RADIUS_M, eccentricitySquared: 0 },
};

const EARTH_DIAMETER_M = 2 * EARTH_RADIUS_M;

/** Returns `{ x, y, z }` in meters of a position on the surface. */
export function convertToVector(earth, { lat, lon }) {
  const latSine = Math.sin(lat * RADIANS_PER_DEGREE);
  const normalRadiusM =
    earth.equatorRadiusM / Math.sqrt(1 - earth.eccentricitySquared * latSine * latSine);
  const axisDistanceM = normalRadiusM * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: axisDistanceM * Math.cos(lon * RADIANS_PER_DEGREE),
    y: axisDistanceM * Math.sin(lon * RADIANS_PER_DEGREE),
    z: normalRadiusM * (1 - earth.eccentricitySquared) * latSine,
  };
}

/** The inverse of `convertToVector`. */
export function convertToPosition(earth, { x, y, z }) {
  return {
    lat: Math.atan2(z, (1 - earth.eccentricitySquared) * Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    lon: Math.atan2(y, x) / RADIANS_PER_DEGREE,
  };
}

export function subtractVectors(to, from) {
  return { x: to.x - from.x, y: to.y - from.y, z: to.z - from.z };
}

export function calculateDotProduct(first, second) {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function calculateChord(from, to) {
  const x = to.x - from.x;
  const y = to.y - from.y;
  const z = to.z - from.z;
  return Math.sqrt(x * x + y * y + z * z);
}

/** Returns the distance in meters along the surface between two vectors. */
export function calculateGeodesic(from, to) {
  return EARTH_DIAMETER_M * Math.asin(Math.min(calculateChord(from, to) / EARTH_DIAMETER_M, 1));
}

/** Returns the chord of a geodesic of distanceM. */
export function convertToChord(distanceM) {
  return EARTH_DIAMETER_M * Math.sin(distanceM / EARTH_DIAMETER_M);
}
