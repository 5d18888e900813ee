import { isSamePosition } from '../geo/isSamePosition';
import { calculateBearing, calculateDestination, calculateDistance } from '../geo/sphere';

// Each function returns a new array that shares the unchanged points, which keeps undo cheap.

export function createRoutePoint({ name = '', description = '', lat, lon, altM = null }) {
  return { name, description, lat, lon, altM, radiusM: null, role: null };
}

/** A waypoint is known by its code, and its name then describes it. */
export function convertBookmarkToPoint({ name, code, lat, lon, altM }) {
  return { name: code || name, description: code && code !== name ? name : '', lat, lon, altM };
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

export function isClosedRoute(points) {
  return points.length > 2 && isSamePosition(points[0], points.at(-1));
}

/** Returns the indexes that move with `index`: the start and finish of a closed route are one. */
export function listLinkedIndexes(points, index) {
  const endIndexes = [0, points.length - 1];
  return endIndexes.includes(index) && isClosedRoute(points) ? endIndexes : [index];
}

/** Like `updatePoint` with `changes` that have a position, but a closed route stays closed. */
export function movePoint(points, index, changes) {
  const { lat, lon } = changes;
  return listLinkedIndexes(points, index).reduce(
    (movedPoints, linkedIndex) =>
      updatePoint(movedPoints, linkedIndex, linkedIndex === index ? changes : { lat, lon }),
    points,
  );
}

export function reorderPoint(points, fromIndex, toIndex) {
  return insertPoint(deletePoint(points, fromIndex), toIndex, points[fromIndex]);
}
