export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the same direction in the range [0, 360). */
export function normalizeBearing(angleDeg) {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shortest signed turn from fromDeg to toDeg, in [-180, 180); positive is clockwise. */
export function calculateAngleDifference(fromDeg, toDeg) {
  return wrapLongitude(toDeg - fromDeg);
}

/** Returns the same meridian in the range [-180, 180). A value in that range is returned exactly. */
export function wrapLongitude(lon) {
  return lon >= -180 && lon < 180 ? lon : normalizeBearing(lon + 180) - 180;
}
