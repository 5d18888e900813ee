import { calculateLonScale, METERS_PER_DEGREE } from './sphere';

// These functions run for every airspace and fix. They take only a bbox whose west is below its east,
// and index it, because destructuring an array is slow on Hermes.

/** A position with the scale of its local plane, which all measurements from it share. */
export function createOrigin({ lat, lon }) {
  return { lat, lon, lonScale: calculateLonScale(lat) };
}

/** Returns `lon` shifted by a full turn if that brings it to the side of the antimeridian of `bbox`. */
export function alignLongitude(bbox, lon) {
  const offsetDeg = lon - (bbox[0] + bbox[2]) / 2;
  if (offsetDeg > 180) {
    return lon - 360;
  }
  return offsetDeg < -180 ? lon + 360 : lon;
}

/** Returns the square of the distance in degrees of latitude; `lon` must be aligned to `bbox`. */
export function measureSquaredGap(bbox, lat, lon, lonScale) {
  // Comparisons are several times faster than Math.max on Hermes, and this runs most often.
  let x = 0;
  let y = 0;
  if (lon < bbox[0]) {
    x = (bbox[0] - lon) * lonScale;
  } else if (lon > bbox[2]) {
    x = (lon - bbox[2]) * lonScale;
  }
  if (lat < bbox[1]) {
    y = bbox[1] - lat;
  } else if (lat > bbox[3]) {
    y = lat - bbox[3];
  }
  return x * x + y * y;
}

export function measureBboxDistance(bbox, { lat, lon, lonScale }) {
  return (
    Math.sqrt(measureSquaredGap(bbox, lat, alignLongitude(bbox, lon), lonScale)) * METERS_PER_DEGREE
  );
}

export function isNearBbox(bbox, { lat, lon, lonScale }, radiusM) {
  const radiusDeg = radiusM / METERS_PER_DEGREE;
  if (lat < bbox[1] - radiusDeg || lat > bbox[3] + radiusDeg) {
    return false;
  }
  return measureSquaredGap(bbox, lat, alignLongitude(bbox, lon), lonScale) <= radiusDeg * radiusDeg;
}
