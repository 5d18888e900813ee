import { UNIT_SIZES } from '../../config/units';
import { RADIANS_PER_DEGREE, wrapLongitude } from '../geo/angles';
import { calculateLonScale, EARTH_RADIUS_M } from '../geo/sphere';
import { projectToMercator, unprojectFromMercator, WORLD_SIZE } from '../geo/webMercator';

const ROUND_MANTISSAS = [5, 2, 1];

export function calculateMetersPerPoint(lat, zoomLevel) {
  const parallelLengthM = 2 * Math.PI * EARTH_RADIUS_M * calculateLonScale(lat);
  return parallelLengthM / (WORLD_SIZE * 2 ** zoomLevel);
}

/** Returns the `{ lat, lon }` at `offset`, in points rightwards and downwards of the camera's center. */
export function unprojectScreenOffset(offset, { center, zoomLevel, headingDeg }) {
  const worldSize = WORLD_SIZE * 2 ** zoomLevel;
  const sine = Math.sin(headingDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(headingDeg * RADIANS_PER_DEGREE);
  const origin = projectToMercator(center);
  const { lat, lon } = unprojectFromMercator({
    x: origin.x + (offset.x * cosine - offset.y * sine) / worldSize,
    y: origin.y + (offset.x * sine + offset.y * cosine) / worldSize,
  });
  return { lat, lon: wrapLongitude(lon) };
}

/**
 * Returns `{ count, unit, length }`: the largest round distance whose bar is at most maxLength points
 * long. `units` is an entry of UNIT_SYSTEMS.
 */
export function calculateScaleBar(metersPerPoint, maxLength, units) {
  const maxDistanceM = metersPerPoint * maxLength;
  const isShort = units.shortDistance !== null && maxDistanceM < UNIT_SIZES[units.distance];
  const unit = isShort ? units.shortDistance : units.distance;
  const maxCount = maxDistanceM / UNIT_SIZES[unit];
  const magnitude = 10 ** Math.floor(Math.log10(maxCount));
  const mantissa = ROUND_MANTISSAS.find((factor) => factor * magnitude <= maxCount) ?? 1;
  const count = mantissa * magnitude;
  return { count, unit, length: (count * UNIT_SIZES[unit]) / metersPerPoint };
}
