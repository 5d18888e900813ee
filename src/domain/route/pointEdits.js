import { isSamePosition } from '../geo/isSamePosition';
import { calculateBearing, calculateDestination, calculateDistance } from '../geo/sphere';

// Each function returns a new array that shares the unchanged points, which keeps undo cheap.

export function createRoutePoint({ name = '', description = '', lat, lon, altM = null }) {
  return { name, description, lat, lon, altM, radiusM: null, role: null };
}

export function insertPoint(points, index, point) {
  return [...points.slice(0, index), point, ...points.slice(index)];
}

/** Inserts a point halfway between the points at `index` and `index + 1`. */
export function splitLeg(points, index) {
  const [start, end] = points.slice(index, index + 2);
  const halfDistanceM = calculateDistance(start, end) / 2;
  const midpoint = calculateDestination(start, calculateBearing(start, end), halfDistanceM);
  return insertPoint(points, index + 1, createRoutePoint(midpoint));
}

export function deletePoint(points, index) {
  return [...points.slice(0, index), ...points.slice(index + 1)];
}

/** Applies `changes` to one point. A moved point loses its altM, and a renamed one its description. */
export function updatePoint(points, index, changes) {
  const point = { ...points[index], ...changes };
  const altM = isSamePosition(point, points[index]) ? point.altM : null;
  const isRenamed = Boolean(point.description) && point.name !== points[index].name;
  const description = isRenamed ? '' : point.description;
  return insertPoint(deletePoint(points, index), index, { ...point, altM, description });
}

export function reorderPoint(points, fromIndex, toIndex) {
  return insertPoint(deletePoint(points, fromIndex), toIndex, points[fromIndex]);
}
