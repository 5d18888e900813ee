import { projectToCircle } from './circle';
import { calculateChord } from './earthModel';

function findCylinderCrossing({ center, chordM }, from, to, toleranceM) {
  const fromM = calculateChord(center, from) - chordM;
  const toM = calculateChord(center, to) - chordM;
  const hasCrossed =
    fromM > toleranceM !== toM > toleranceM || fromM > -toleranceM !== toM > -toleranceM;
  return hasCrossed ? fromM / (fromM - toM) : null;
}

/** Returns the meters of `vector` beyond the goal line (`along`) and beside its center (`across`). */
function projectToGoalLine({ circle, forward }, vector) {
  const { x, y } = projectToCircle(circle, vector);
  return { along: x * forward.x + y * forward.y, across: x * forward.y - y * forward.x };
}

/** The line's zone is the half circle behind it, which can be entered from any side. */
function hasEnteredGoalZone(goalLine, from, to, toleranceM) {
  const radiusM = goalLine.radiusM + toleranceM;
  const isInZone = ({ along, across }) =>
    along >= -toleranceM && Math.hypot(along, across) <= radiusM;
  const start = projectToGoalLine(goalLine, from);
  const end = projectToGoalLine(goalLine, to);
  if (isInZone(end)) {
    return !isInZone(start);
  }
  // Near an end of the line, the zone is shorter than the distance between two fixes.
  const fraction = start.along / (start.along - end.along);
  const acrossM = start.across + fraction * (end.across - start.across);
  return start.along < 0 && end.along >= 0 && Math.abs(acrossM) <= radiusM;
}

function isGoalLine({ goalIndex, goalLine }, pointIndex) {
  return pointIndex === goalIndex && goalLine !== null;
}

/** Returns a lower bound of the distance from `vector` to the boundary of a point. */
export function measureBoundaryDistance(course, pointIndex, vector) {
  const { center, chordM } = course.circles[pointIndex];
  const centerDistanceM = calculateChord(center, vector);
  return isGoalLine(course, pointIndex)
    ? centerDistanceM - course.goalLine.radiusM
    : Math.abs(centerDistanceM - chordM);
}

/**
 * Returns the fraction of the move between two vectors at which it crosses the boundary of a point, in
 * either direction, or null. With toleranceM, the boundary is a band that extends so far to each side.
 */
export function findCrossing(course, pointIndex, from, to, toleranceM) {
  if (isGoalLine(course, pointIndex)) {
    return hasEnteredGoalZone(course.goalLine, from, to, toleranceM) ? Infinity : null;
  }
  return findCylinderCrossing(course.circles[pointIndex], from, to, toleranceM);
}
