import { clampNumber } from '../../utils/clampNumber';
import { createCircle, createContact } from './circle';
import { convertToPosition, EARTH_MODELS } from './earthModel';
import { getPointKind } from './taskModel';

// A pilot reads the side of a boundary from the map, so a drawn edge stays this close to the true one.
const MAX_EDGE_ERROR_M = 1;
const MIN_EDGE_COUNT = 48;
const MAX_EDGE_COUNT = 512;

function listArcPositions(earth, point, startAngleRad, sweepRad) {
  const circle = createCircle(earth, point, point.radiusM);
  const exactCount = Math.ceil(Math.PI * Math.sqrt(point.radiusM / (2 * MAX_EDGE_ERROR_M)));
  const edgeCount = clampNumber(exactCount, MIN_EDGE_COUNT, MAX_EDGE_COUNT);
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
 */
export function listOutlines({ points, task }, course) {
  const earth = EARTH_MODELS[task?.earthModel ?? 'wgs84'];
  return points.flatMap((point, pointIndex) => {
    const kind = task ? getPointKind(points, pointIndex) : 'turnpoint';
    if (!point.radiusM || kind === 'takeoff') {
      return [];
    }
    const goalLine = kind === 'goal' ? course?.goalLine : null;
    return [{ pointIndex, kind, positions: listZonePositions(earth, point, goalLine) }];
  });
}
