import { createClosing, createClosingFinder } from './closingGap';
import { SEARCH_TOLERANCE } from './scoringRules';
import { calculateTriangleBound, createBranch, splitBranch } from './triangleBranch';
import { rateTriangle } from './triangleRating';

// As a fraction of the score to beat.
const NEGLIGIBLE_GAP_RATIO = 0.0002;

// Bounds the time and memory for a track such as a perfect circle, on which countless triangles tie.
const MAX_BRANCH_COUNT = 5000;

const BRANCHES_PER_STEP = 32;

/**
 * Returns the best triangle of the track in `tree`, or knownCourse if that scores at least as much.
 * The options are:
 * - finishCell, the cell of the vertices from the earliest finish to the end of the track;
 * - cornerCells, three cells that each hold one corner;
 * - tolerance, the factor by which a triangle can exceed the result;
 * - `canExceedScore(branch, minScoreM)`, a further test that can drop a branch.
 *
 * This is a branch-and-bound search. A branch (see `createBranch`) whose bound cannot beat the best
 * course is dropped; otherwise its largest cell is halved.
 */
export function* searchTriangle(tree, knownCourse, options = {}) {
  const {
    finishCell = tree.rootCell,
    cornerCells = [tree.rootCell, tree.rootCell, tree.rootCell],
    tolerance = SEARCH_TOLERANCE,
    canExceedScore = () => true,
  } = options;
  const firstFinishIndex = finishCell.firstIndex;
  const negligibleGapM = knownCourse.scoreM * NEGLIGIBLE_GAP_RATIO;
  const { getKnownClosing, searchClosing } = createClosingFinder(tree, finishCell, negligibleGapM);
  let best = knownCourse;

  /** Returns the bound of a branch, or 0 if it cannot beat the best course. */
  function calculateBound(branch) {
    const boundM = calculateTriangleBound(branch);
    const minScoreM = best.scoreM * tolerance;
    return boundM > minScoreM && canExceedScore(branch, minScoreM) ? boundM : 0;
  }

  function* updateBest(corners, widerClosing) {
    corners.sort((first, second) => first.index - second.index);
    const minFinishIndex = Math.max(corners[2].index, firstFinishIndex);
    const { start, finish, gapM } =
      getKnownClosing(corners[0].index, minFinishIndex, widerClosing) ??
      (yield* searchClosing(corners[0].index, minFinishIndex));
    const rating = rateTriangle(corners, gapM);
    if (rating.scoreM > best.scoreM) {
      best = { ...rating, vertices: [start, ...corners, finish] };
    }
  }

  /** Sets the closing and the bound of each branch, and tries one of its triangles. */
  function* rateBranches(branches) {
    for (let index = 0; index < branches.length; index += 1) {
      const branch = branches[index];
      branch.boundM = calculateBound(branch);
      if (branch.boundM > 0) {
        const { cell0, cell1, cell2, closing: widerClosing } = branch;
        const maxStartIndex = Math.min(cell0.lastIndex, cell1.lastIndex, cell2.lastIndex);
        const minFinishIndex = Math.max(
          cell0.firstIndex,
          cell1.firstIndex,
          cell2.firstIndex,
          firstFinishIndex,
        );
        const closing =
          getKnownClosing(maxStartIndex, minFinishIndex, widerClosing) ??
          (yield* searchClosing(maxStartIndex, minFinishIndex));
        const corners = [cell0.sampleVertex, cell1.sampleVertex, cell2.sampleVertex];
        if (rateTriangle(corners, closing.gapM).scoreM > best.scoreM) {
          yield* updateBest(corners, closing);
        }
        if (closing !== widerClosing) {
          branch.closing = closing;
          branch.boundM = calculateBound(branch);
        }
      }
      if (index % BRANCHES_PER_STEP === 0) {
        yield;
      }
    }
  }

  const { firstVertex } = tree.rootCell;
  let branches = [createBranch(...cornerCells, createClosing(firstVertex, firstVertex))];
  while (branches.length > 0) {
    yield* rateBranches(branches);
    branches = yield* splitBestBranches(branches, best.scoreM * tolerance);
  }
  return best;
}

/** Returns the children of the branches whose bound exceeds minScoreM, highest bound first. */
function* splitBestBranches(branches, minScoreM) {
  const parents = branches
    .filter((branch) => branch.boundM > minScoreM)
    .sort((first, second) => second.boundM - first.boundM);
  const children = [];
  for (let index = 0; index < parents.length && index < MAX_BRANCH_COUNT; index += 1) {
    splitBranch(parents[index], children);
    if (index % BRANCHES_PER_STEP === BRANCHES_PER_STEP - 1) {
      yield;
    }
  }
  return children;
}

/** Returns the three corners of a result of `searchTriangle`, in track order. */
export function getCorners(course) {
  return course.vertices.slice(1, -1);
}
