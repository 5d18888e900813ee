import { RADIANS_PER_DEGREE, wrapLongitude } from '../geo/angles';
import { EARTH_RADIUS_M } from '../geo/sphere';
import { projectToMercator, unprojectFromMercator } from '../geo/webMercator';

// Glide calculations address terrain in cells: the Web Mercator tiles of CELL_ZOOM, which are
// 305 m wide at the equator and 208 m in the Alps. `x` grows to the east and `y` to the south.

export const CELL_ZOOM = 17;
export const WORLD_CELL_COUNT = 2 ** CELL_ZOOM;

export function projectToCells(position) {
  const { x, y } = projectToMercator(position);
  return { x: x * WORLD_CELL_COUNT, y: y * WORLD_CELL_COUNT };
}

/** Like `projectToCells`, but `x` continues across the antimeridian from the point `reference`. */
export function projectNearPoint(reference, position) {
  const { x, y } = projectToCells(position);
  return { x: x - WORLD_CELL_COUNT * Math.round((x - reference.x) / WORLD_CELL_COUNT), y };
}

export function unprojectFromCells({ x, y }) {
  const { lat, lon } = unprojectFromMercator({ x: x / WORLD_CELL_COUNT, y: y / WORLD_CELL_COUNT });
  return { lat, lon: wrapLongitude(lon) };
}

/** Returns the side of a cell in meters. */
export function calculateCellSize(lat) {
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE)) / WORLD_CELL_COUNT;
}
