import { range, sort } from 'd3-array';
import { calculateCellSize, projectNearPoint, projectToCells } from './terrainCells';

// Tiles this close come before those on the way to a target.
const NEAR_DISTANCE_M = 8000;
const MAX_TARGET_DISTANCE_M = 100_000;

// More tiles than this to each side would not fit into the cache.
const MAX_STEP_COUNT = 10;

function listOffsets(radius, step) {
  const stepCount = Math.min(Math.ceil(radius / step), MAX_STEP_COUNT);
  const coordinates = range(-stepCount, stepCount + 1).map((count) => count * step);
  const offsets = coordinates.flatMap((x) =>
    coordinates.map((y) => ({ x, y, distance: Math.hypot(x, y) })),
  );
  return offsets.filter(({ distance }) => distance <= radius + step);
}

/**
 * Returns points in cells that meet the terrain tiles within radiusM of `position`, and those on
 * the way to `target`, which may be null. The most urgent come first. tileWidth is in cells.
 */
export function listNearbyPoints(position, { radiusM, target, tileWidth }) {
  const start = projectToCells(position);
  const cellSizeM = calculateCellSize(position.lat);
  const offsets = listOffsets(radiusM / cellSizeM, tileWidth);
  if (target !== null) {
    const end = projectNearPoint(start, target);
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    const maxDistance = Math.min(length, MAX_TARGET_DISTANCE_M / cellSizeM);
    for (const distance of range(maxDistance, radiusM / cellSizeM, -tileWidth / 8)) {
      const x = ((end.x - start.x) * distance) / length;
      const y = ((end.y - start.y) * distance) / length;
      offsets.push({ x, y, distance: NEAR_DISTANCE_M / cellSizeM });
    }
  }
  return sort(offsets, ({ distance }) => distance).map(({ x, y }) => ({
    x: start.x + x,
    y: start.y + y,
  }));
}
