import { minIndex, pairs } from 'd3-array';
import { getWorldSize, projectToScreen } from './screenProjection';
import { findNearestSegmentPoint } from './segment';

// In screen points.
const POINT_HIT_RADIUS = 22;
const LEG_HIT_RADIUS = 12;

const TAP_POINT = { x: 0, y: 0 };

function findNearestIndex(distances, maxDistance) {
  const index = minIndex(distances);
  return distances[index] <= maxDistance ? index : null;
}

/**
 * Returns what a tap at `position` hits on a map at `zoom`: `{ pointIndex, legIndex }`, each null if
 * there is none within reach. A leg has the index of its first point.
 */
export function hitTestRoute(points, position, zoom) {
  const screenPoints = projectToScreen(points, { center: position, zoom });
  const pointDistances = screenPoints.map(({ x, y }) => Math.hypot(x, y));
  const legDistances = pairs(screenPoints, (start, end) => {
    const isOnFarSide = Math.abs(end.x - start.x) > getWorldSize(zoom) / 2;
    const { x, y } = findNearestSegmentPoint(TAP_POINT, start, end);
    return isOnFarSide ? Infinity : Math.hypot(x, y);
  });
  return {
    pointIndex: findNearestIndex(pointDistances, POINT_HIT_RADIUS),
    legIndex: findNearestIndex(legDistances, LEG_HIT_RADIUS),
  };
}
