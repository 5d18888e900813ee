import { MILLIS_PER_SECOND } from '../../config/units';
import { calculateDistance } from '../geo/sphere';

export function calculateIntervalS(from, to) {
  return (to.t - from.t) / MILLIS_PER_SECOND;
}

export function calculateStepSpeed(from, to) {
  return calculateDistance(from, to) / calculateIntervalS(from, to);
}

/** Splits points into arrays of consecutive points for which `isRepeated(previous, point)` holds. */
export function groupRepeatedPoints(points, isRepeated) {
  const groups = [];
  points.forEach((point, index) => {
    if (index > 0 && isRepeated(points[index - 1], point)) {
      groups[groups.length - 1].push(point);
    } else {
      groups.push([point]);
    }
  });
  return groups;
}
