import { splitCell } from './cellTree';
import { createClosing, createClosingFinder } from './closingGap';
import { SEARCH_TOLERANCE } from './scoringRules';
import { calculateTriangleBound, rateTriangle } from './triangleRating';

// As a fraction of the score to beat.
const NEGLIGIBLE_GAP_RATIO = 0.0002;

// Bounds the time and memory for a track such as a perfect circle, on which countless triangles tie.
const MAX_BRANCH_COUNT = 5000;

const BRANCHES_PER_STEP = 16;

/**
 * Returns the best triangle of the track in `tree`, or knownCourse if that scores at least as much.
 * The options are:
 * - finishCell, the cell of the vertices from the earliest finish to the end of the track;
 * - cornerCells, three cells that each hold one corner;
 * - tolerance, the factor by which a triangle can exceed the result;
 * - `canExceedScore(cells, minGapM, minScoreM)`, a further test that can drop a branch.
 *
 * This is a branch-and-bound search. A branch stands for all triangles with one corner in each of
 * its three cells, and has the smallest closing gap that any of them can have. A branch whose bound
 * cannot beat the best course is dropped; otherwise its largest cell is halved.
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

  function canExceedBestScore(boundM) {
    return boundM > best.scoreM * tolerance;
  }

  /** Returns the bound of a branch, or 0 if it cannot beat the best course. */
  function calculateBound(cells, { gapM }) {
    const boundM = calculateTriangleBound(cells, gapM);
    const minScoreM = best.scoreM * tolerance;
    return boundM > minScoreM && canExceedScore(cells, gapM, minScoreM) ? boundM : 0;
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

  /** Adds a branch for each of cellTriples that can beat the best course to `branches`. */
  function* addBranches(branches, cellTriples, widerClosing) {
    for (let index = 0; index < cellTriples.length; index += 1) {
      const cells = cellTriples[index];
      const widerBoundM = calculateBound(cells, widerClosing);
      if (widerBoundM > 0) {
        const maxStartIndex = Math.min(cells[0].lastIndex, cells[1].lastIndex, cells[2].lastIndex);
        const minFinishIndex = Math.max(
          cells[0].firstIndex,
          cells[1].firstIndex,
          cells[2].firstIndex,
          firstFinishIndex,
        );
        const closing =
          getKnownClosing(maxStartIndex, minFinishIndex, widerClosing) ??
          (yield* searchClosing(maxStartIndex, minFinishIndex));
        const corners = [cells[0].sampleVertex, cells[1].sampleVertex, cells[2].sampleVertex];
        if (rateTriangle(corners, closing.gapM).scoreM > best.scoreM) {
          yield* updateBest(corners, closing);
        }
        const boundM = closing === widerClosing ? widerBoundM : calculateBound(cells, closing);
        branches.push({ cells, closing, boundM });
      }
    }
  }

  const { firstVertex } = tree.rootCell;
  let branches = [];
  yield* addBranches(branches, [cornerCells], createClosing(firstVertex, firstVertex));
  while (branches.length > 0) {
    const children = [];
    for (let index = 0; index < branches.length; index += 1) {
      const { cells, closing } = branches[index];
      yield* addBranches(children, splitLargestCell(cells), closing);
      if (index % BRANCHES_PER_STEP === 0) {
        yield;
      }
    }
    branches = children
      .filter(({ boundM }) => canExceedBestScore(boundM))
      .sort((first, second) => second.boundM - first.boundM)
      .slice(0, MAX_BRANCH_COUNT);
  }
  return best;
}

/** Returns the three corners of a result of `searchTriangle`, in track order. */
export function getCorners(course) {
  return course.vertices.slice(1, -1);
}

function findLargestIndex(cells) {
  const index = cells[1].radiusM > cells[0].radiusM ? 1 : 0;
  return cells[2].radiusM > cells[index].radiusM ? 2 : index;
}

/** Corners have no order, so n corners in the largest cell give n + 1 branches and not 2ⁿ. */
function splitLargestCell(cells) {
  const splitIndex = findLargestIndex(cells);
  const cell = cells[splitIndex];
  if (cell.isLeaf) {
    return [];
  }
  const halves = splitCell(cell);
  const lower = halves[0];
  const upper = halves[1];
  const first = cells[splitIndex === 0 ? 1 : 0];
  const second = cells[splitIndex === 2 ? 1 : 2];
  if (first !== cell && second !== cell) {
    return [
      [first, second, upper],
      [first, second, lower],
    ];
  }
  const other = first === cell ? second : first;
  if (other !== cell) {
    return [
      [other, upper, upper],
      [other, lower, upper],
      [other, lower, lower],
    ];
  }
  return [
    [upper, upper, upper],
    [lower, upper, upper],
    [lower, lower, upper],
    [lower, lower, lower],
  ];
}
