import { RADIANS_PER_DEGREE } from '../geo/angles';
import { METERS_PER_DEGREE } from '../geo/sphere';

// Bounds are `{ west, south, east, north }`. Across the antimeridian, one side exceeds ±180°.

/** `coordinates` are continuous `[lon, lat]` pairs; see `buildLineCoordinates`. */
export function calculateBounds(coordinates) {
  const lons = coordinates.map((coordinate) => coordinate[0]);
  const lats = coordinates.map((coordinate) => coordinate[1]);
  return {
    west: Math.min(...lons),
    south: Math.min(...lats),
    east: Math.max(...lons),
    north: Math.max(...lats),
  };
}

export function mergeBounds(boundsList) {
  return boundsList.reduce((merged, bounds) => ({
    west: Math.min(merged.west, bounds.west),
    south: Math.min(merged.south, bounds.south),
    east: Math.max(merged.east, bounds.east),
    north: Math.max(merged.north, bounds.north),
  }));
}

/** A position with the scale of its local plane, which all measurements from it share. */
export function createOrigin({ lat, lon }) {
  return { lat, lon, lonScale: Math.cos(lat * RADIANS_PER_DEGREE) };
}

/** Returns `lon` shifted by a full turn if that brings it to the side of the antimeridian of `bounds`. */
export function alignLongitude(bounds, lon) {
  const offsetDeg = lon - (bounds.west + bounds.east) / 2;
  if (offsetDeg > 180) {
    return lon - 360;
  }
  return offsetDeg < -180 ? lon + 360 : lon;
}

/** Returns the square of the distance in degrees of latitude; `lon` must be aligned to `bounds`. */
export function measureSquaredGap(bounds, lat, lon, lonScale) {
  // Comparisons are several times faster than Math.max on Hermes, and this runs most often.
  let x = 0;
  let y = 0;
  if (lon < bounds.west) {
    x = (bounds.west - lon) * lonScale;
  } else if (lon > bounds.east) {
    x = (lon - bounds.east) * lonScale;
  }
  if (lat < bounds.south) {
    y = bounds.south - lat;
  } else if (lat > bounds.north) {
    y = lat - bounds.north;
  }
  return x * x + y * y;
}

export function measureBoundsDistance(bounds, { lat, lon, lonScale }) {
  return (
    Math.sqrt(measureSquaredGap(bounds, lat, alignLongitude(bounds, lon), lonScale)) *
    METERS_PER_DEGREE
  );
}

export function isNearBounds(bounds, { lat, lon, lonScale }, radiusM) {
  const radiusDeg = radiusM / METERS_PER_DEGREE;
  if (lat < bounds.south - radiusDeg || lat > bounds.north + radiusDeg) {
    return false;
  }
  return (
    measureSquaredGap(bounds, lat, alignLongitude(bounds, lon), lonScale) <= radiusDeg * radiusDeg
  );
}
