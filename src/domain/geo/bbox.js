import { wrapLongitude } from './angles';
import { calculateLonScale, METERS_PER_DEGREE } from './sphere';

// A bbox is [west, south, east, north]. Across the antimeridian, either west exceeds east or one
// side lies past ±180°; every function here accepts both forms.

/** Returns the same area with west in [-180, 180) and east at most 360° beyond it. */
export function normalizeBbox([west, south, east, north]) {
  const continuousEast = east < west ? east + 360 : east;
  if (continuousEast - west >= 360) {
    return [-180, south, 180, north];
  }
  const shiftDeg = wrapLongitude(west) - west;
  return [west + shiftDeg, south, continuousEast + shiftDeg, north];
}

/** Returns the box around bboxes, whose longitudes must be continuous. */
export function mergeBboxes(bboxes) {
  return bboxes.reduce((merged, bbox) => [
    Math.min(merged[0], bbox[0]),
    Math.min(merged[1], bbox[1]),
    Math.max(merged[2], bbox[2]),
    Math.max(merged[3], bbox[3]),
  ]);
}

/** Returns one box within ±180°, or two for an area across the antimeridian. */
export function splitAtAntimeridian(bbox) {
  const [west, south, east, north] = normalizeBbox(bbox);
  if (east <= 180) {
    return [[west, south, east, north]];
  }
  return [
    [west, south, 180, north],
    [-180, south, east - 360, north],
  ];
}

/** Returns the box around the part of bbox inside bounds, or null. bounds must lie within ±180°. */
export function clipBbox(bbox, bounds) {
  const parts = splitAtAntimeridian(bbox)
    .map(([west, south, east, north]) => [
      Math.max(west, bounds[0]),
      Math.max(south, bounds[1]),
      Math.min(east, bounds[2]),
      Math.min(north, bounds[3]),
    ])
    .filter(([west, south, east, north]) => west < east && south < north);
  if (parts.length < 2) {
    return parts[0] ?? null;
  }
  const [[west, south, , north], [, , east]] = parts;
  const isWorldwide = bounds[2] - bounds[0] === 360;
  return isWorldwide ? [west, south, east + 360, north] : [bounds[0], south, bounds[2], north];
}

export function containsPosition(bbox, { lat, lon }) {
  if (lat < bbox[1] || lat > bbox[3]) {
    return false;
  }
  const wrappedLon = wrapLongitude(lon);
  return splitAtAntimeridian(bbox).some(
    ([west, , east]) => wrappedLon >= west && wrappedLon <= east,
  );
}

export function containsBbox(outerBbox, innerBbox) {
  const [west, south, east, north] = innerBbox;
  const positions = [
    { lat: south, lon: west },
    getBboxCenter(innerBbox),
    { lat: north, lon: east },
  ];
  return positions.every((position) => containsPosition(outerBbox, position));
}

export function getBboxCenter(bbox) {
  const [west, south, east, north] = normalizeBbox(bbox);
  return { lat: (south + north) / 2, lon: wrapLongitude((west + east) / 2) };
}

function getMetersPerLongitudeDegree(bbox) {
  return METERS_PER_DEGREE * calculateLonScale(getBboxCenter(bbox).lat);
}

/** Returns `{ widthM, heightM }` through the center of the box. */
export function measureBbox(bbox) {
  const [west, south, east, north] = normalizeBbox(bbox);
  return {
    widthM: (east - west) * getMetersPerLongitudeDegree(bbox),
    heightM: (north - south) * METERS_PER_DEGREE,
  };
}

export function padBbox(bbox, marginM) {
  const [west, south, east, north] = normalizeBbox(bbox);
  const lonMarginDeg = marginM / getMetersPerLongitudeDegree(bbox);
  const latMarginDeg = marginM / METERS_PER_DEGREE;
  return [west - lonMarginDeg, south - latMarginDeg, east + lonMarginDeg, north + latMarginDeg];
}

/** Returns sideCount × sideCount evenly spaced positions, the outermost on the edges of the box. */
export function listGridPositions(bbox, sideCount) {
  const [west, south, east, north] = normalizeBbox(bbox);
  const fractions = Array.from({ length: sideCount }, (_, index) => index / (sideCount - 1));
  return fractions.flatMap((latFraction) =>
    fractions.map((lonFraction) => ({
      lat: south + (north - south) * latFraction,
      lon: wrapLongitude(west + (east - west) * lonFraction),
    })),
  );
}
