import { searchTriangle } from '../scoring/triangle';
import { calculateScore } from '../scoring/triangleRating';
import { canExceedScore } from './angleBound';
import { extendTree } from './growingTree';

// Advice needs only an approximate triangle. A precise one is needed once it bounds a scored triangle.
const COARSE_TOLERANCE = 1.01;
const PRECISE_TOLERANCE = 1.001;

const CLOSED_FLAT_MULTIPLIER = calculateScore(1, false, 0);
const CLOSED_FAI_MULTIPLIER = calculateScore(1, true, 0);

/**
 * The open triangle is the `course` that would score most after a return to the launch. No other
 * exceeds it by more than the factor `tolerance`.
 */
export const NO_OPEN_TRIANGLE = { course: { scoreM: 0 }, tolerance: COARSE_TOLERANCE };

/** Returns the open triangle after `previous`, for a `tree` that has gained the vertices of newCell. */
export function* updateOpenTriangle(previous, { tree, newCell, isPrecise }) {
  const { rootCell } = tree;
  const tolerance = isPrecise ? PRECISE_TOLERANCE : COARSE_TOLERANCE;
  // At the previous tolerance, only a triangle with a new corner can be better.
  const thirdCell = tolerance < previous.tolerance ? rootCell : newCell;
  const closedTree = extendTree(tree, [rootCell.firstVertex]);
  const course = yield* searchTriangle(closedTree, previous.course, {
    finishCell: closedTree.extensionCell,
    cornerCells: [rootCell, rootCell, thirdCell],
    tolerance,
    canExceedScore,
  });
  return { course, tolerance };
}

/** Returns a scoreM that no triangle of the track exceeds with a closing gap of minGapM or more. */
export function boundScoreByGap({ course, tolerance }, minGapM) {
  const maxScoreM = course.scoreM * tolerance;
  return Math.max(
    calculateScore(maxScoreM / CLOSED_FLAT_MULTIPLIER, false, minGapM),
    calculateScore(maxScoreM / CLOSED_FAI_MULTIPLIER, true, minGapM),
  );
}
