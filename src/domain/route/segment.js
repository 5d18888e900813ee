import { clampNumber } from '../../utils/clampNumber';

/** Returns the point of the plane segment from `start` to `end` that is nearest to `point`. */
export function findNearestSegmentPoint(point, start, end) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) {
    return start;
  }
  const projection = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = clampNumber(projection / squaredLength, 0, 1);
  return { x: start.x + fraction * deltaX, y: start.y + fraction * deltaY };
}
