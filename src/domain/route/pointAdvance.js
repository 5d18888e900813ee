import { MILLIS_PER_MINUTE } from '../../config/units';
import { projectToPlane, unprojectFromPlane } from '../geo/localPlane';
import { calculateDistance } from '../geo/sphere';
import { findNearestSegmentPoint } from './segment';

const DEFAULT_ARRIVAL_RADIUS_M = 100;

// After a longer gap, the straight line between two fixes says nothing about the path taken.
const MAX_SEGMENT_MILLIS = 5 * MILLIS_PER_MINUTE;

const PLANE_ORIGIN = { x: 0, y: 0 };

export function getArrivalRadius({ radiusM }) {
  return radiusM ?? DEFAULT_ARRIVAL_RADIUS_M;
}

export function isAtPoint(position, point) {
  return calculateDistance(position, point) <= getArrivalRadius(point);
}

function findNearestPosition(point, start, end) {
  const planePoint = projectToPlane(start, point);
  const planeEnd = projectToPlane(start, end);
  return unprojectFromPlane(start, findNearestSegmentPoint(planePoint, PLANE_ORIGIN, planeEnd));
}

/**
 * Returns the target index after the move from previousFix, which may be null, to `fix`. It passes
 * every point whose radius the segment enters, in order; `points.length` means finished.
 */
export function advanceTargetIndex(points, targetIndex, previousFix, fix) {
  const hasSegment = previousFix !== null && Math.abs(fix.t - previousFix.t) <= MAX_SEGMENT_MILLIS;
  let position = hasSegment ? previousFix : fix;
  for (let index = targetIndex; index < points.length; index += 1) {
    position = findNearestPosition(points[index], position, fix);
    if (!isAtPoint(position, points[index])) {
      return index;
    }
  }
  return points.length;
}
