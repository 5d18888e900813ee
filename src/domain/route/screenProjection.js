import { calculateAngleDifference, wrapLongitude } from '../geo/angles';
import { projectToMercator, unprojectFromMercator, WORLD_SIZE } from '../geo/webMercator';

export function getWorldSize(zoom) {
  return WORLD_SIZE * 2 ** zoom;
}

/** Returns the offsets of `positions` in screen points from the center of a north-up map. */
export function projectToScreen(positions, { center, zoom }) {
  const worldSize = getWorldSize(zoom);
  const centerY = projectToMercator(center).y;
  return positions.map((position) => ({
    x: (calculateAngleDifference(center.lon, position.lon) / 360) * worldSize,
    y: (projectToMercator(position).y - centerY) * worldSize,
  }));
}

/** Returns the position that a north-up map at `zoom` shows `offset` screen points from `position`. */
export function offsetPosition(position, offset, zoom) {
  const worldSize = getWorldSize(zoom);
  const { x, y } = projectToMercator(position);
  const { lat, lon } = unprojectFromMercator({
    x: x + offset.x / worldSize,
    y: y + offset.y / worldSize,
  });
  return { lat, lon: wrapLongitude(lon) };
}
