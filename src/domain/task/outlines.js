import { clampNumber } from '../../utils/clampNumber';
import { createCircle, createContact } from './circle';
import { convertToPosition, EARTH_MODELS } from './earthModel';
import { getPointKind } from './taskModel';

// A pilot reads the side of a boundary from the map, so a drawn edge stays this close to the true one.
const MAX_EDGE_ERROR_M = 1;
const MIN_EDGE_COUNT = 48;
const MAX_EDGE_COUNT = 512;

// Building and serializing these takes 15 ms on Hermes. A competition task has 600 to 2,700.
const MAX_TOTAL_EDGE_COUNT = 3000;

function countEdges({ radiusM }) {
  const exactCount = Math.ceil(Math.PI * Math.sqrt(radiusM / (2 * MAX_EDGE_ERROR_M)));
  return radiusM ? clampNumber(exactCount, MIN_EDGE_COUNT, MAX_EDGE_COUNT) : 0;
}

/**
 * Returns the `{ firstIndex, endIndex }` of the points whose outlines can be built in one frame: the
 * last one passed, those from nextIndex on, and then the earlier ones.
 */
export function findOutlineRange(points, nextIndex) {
  let firstIndex = Math.max(nextIndex - 1, 0);
  let endIndex = firstIndex;
  let edgeCount = 0;
  while (endIndex < points.length && edgeCount < MAX_TOTAL_EDGE_COUNT) {
    edgeCount += countEdges(points[endIndex]);
    endIndex += 1;
  }
  while (firstIndex > 0 && edgeCount < MAX_TOTAL_EDGE_COUNT) {
    firstIndex -= 1;
    edgeCount += countEdges(points[firstIndex]);
  }
  return { firstIndex, endIndex };
}

function listArcPositions(earth, point, startAngleRad, sweepRad) {
  const circle = createCircle(earth, point, point.radiusM);
  const edgeCount = countEdges(point);
  return Array.from({ length: edgeCount + 1 }, (_, index) =>
    convertToPosition(earth, createContact(circle, startAngleRad + (sweepRad * index) / edgeCount)),
  );
}

function listZonePositions(earth, point, goalLine) {
  if (!goalLine) {
    return listArcPositions(earth, point, 0, 2 * Math.PI);
  }
  const forwardRad = Math.atan2(goalLine.forward.y, goalLine.forward.x);
  const arc = listArcPositions(earth, point, forwardRad - Math.PI / 2, Math.PI);
  return [...arc, arc[0]];
}

/**
 * Returns `{ pointIndex, kind, positions }`, a closed ring, for each point of a route that has its own
 * radius. The takeoff of a task has none, because it need not be crossed. `course` can be null.
 * The points are those from firstIndex to before endIndex.
 */
export function listOutlines({ points, task }, course, firstIndex = 0, endIndex = points.length) {
  const earth = EARTH_MODELS[task?.earthModel ?? 'wgs84'];
  return points.slice(firstIndex, endIndex).flatMap((point, offset) => {
    const pointIndex = firstIndex + offset;
    const kind = task ? getPointKind(points, pointIndex) : 'turnpoint';
    if (!point.radiusM || kind === 'takeoff') {
      return [];
    }
    const goalLine = kind === 'goal' ? course?.goalLine : null;
    return [{ pointIndex, kind, positions: listZonePositions(earth, point, goalLine) }];
  });
}
