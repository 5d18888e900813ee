import { clampNumber } from '../../utils/clampNumber';
import { RADIANS_PER_DEGREE } from './angles';

const MAX_MERCATOR_LAT = 85.0511;

/** Width of the world in points at Mapbox's zoom level 0. */
export const WORLD_SIZE = 512;

/** Returns Web Mercator coordinates, from (0, 0) at the north-west corner of the world to (1, 1). */
export function projectToMercator({ lat, lon }) {
  const latRad = clampNumber(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI) };
}

/** The inverse of `projectToMercator`. An x outside [0, 1] gives a longitude past ±180°. */
export function unprojectFromMercator({ x, y }) {
  const latRad = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: latRad / RADIANS_PER_DEGREE, lon: (x - 0.5) * 360 };
}
