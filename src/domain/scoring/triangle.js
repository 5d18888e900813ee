import { greatest, range } from 'd3-array';
import { createCell, splitCell } from './cellTree';
import { createClosingFinder } from './closingGap';
import { SEARCH_TOLERANCE } from './scoringRules';
import { calculateTriangleBound, rateTriangle } from './triangleRating';

// As a fraction of the score to beat.
const NEGLIGIBLE_GAP_RATIO = 0.0002;

// Bounds the time and memory for a track such as a perfect circle, on which countless triangles tie.
const MAX_BRANCH_COUNT = 5000;

/**
 * Returns the best triangle that finishes at firstFinishIndex or later, or knownCourse if that
 * scores at least as much.
 *
 * This is a branch-and-bound search. A branch stands for all triangles with one corner in each of
 * its three cells, and has the smallest closing gap that any of them can have. A branch whose bound
 * cannot beat the best course is dropped; otherwise its largest cell is halved.
 */
export function* searchTriangle(vertices, knownCourse, firstFinishIndex = 0) {
  const rootCell = createCell(vertices);
  const findAnyClosing = createClosingFinder(rootCell, knownCourse.scoreM * NEGLIGIBLE_GAP_RATIO);
  let best = knownCourse;

  function findClosing(maxStartIndex, minFinishIndex, widerClosing) {
    return findAnyClosing(maxStartIndex, Math.max(minFinishIndex, firstFinishIndex), widerClosing);
  }

  function canExceedBestScore(boundM) {
    return boundM > best.scoreM * SEARCH_TOLERANCE;
  }

  function updateBest(cells, widerClosing) {
    const corners = cells.map((cell) => cell.vertices[Math.floor(cell.vertices.length / 2)]);
    if (rateTriangle(corners, widerClosing.gapM).scoreM <= best.scoreM) {
      return;
    }
    corners.sort((first, second) => first.index - second.index);
    const { start, finish, gapM } = findClosing(corners[0].index, corners[2].index, widerClosing);
    const rating = rateTriangle(corners, gapM);
    if (rating.scoreM > best.scoreM) {
      best = { ...rating, vertices: [start, ...corners, finish] };
    }
  }

  function createBranch(cells, widerClosing) {
    const boundM = calculateTriangleBound(cells, widerClosing.gapM);
    if (!canExceedBestScore(boundM)) {
      return { cells, closing: widerClosing, boundM };
    }
    const maxStartIndex = Math.min(cells[0].lastIndex, cells[1].lastIndex, cells[2].lastIndex);
    const minFinishIndex = Math.max(cells[0].firstIndex, cells[1].firstIndex, cells[2].firstIndex);
    const closing = findClosing(maxStartIndex, minFinishIndex, widerClosing);
    updateBest(cells, closing);
    return { cells, closing, boundM: calculateTriangleBound(cells, closing.gapM) };
  }

  let branches = [createBranch([rootCell, rootCell, rootCell], findAnyClosing(0, 0))];
  while (branches.length > 0) {
    const children = [];
    for (const { cells, closing } of branches) {
      for (const childCells of splitLargestCell(cells)) {
        children.push(createBranch(childCells, closing));
      }
      yield;
    }
    branches = children
      .filter(({ boundM }) => canExceedBestScore(boundM))
      .sort((first, second) => second.boundM - first.boundM)
      .slice(0, MAX_BRANCH_COUNT);
  }
  return best;
}

/** Corners have no order, so n corners in the largest cell give n + 1 branches and not 2ⁿ. */
function splitLargestCell(cells) {
  const largestCell = greatest(cells, (cell) => cell.radiusM);
  if (largestCell.isLeaf) {
    return [];
  }
  const [lowerCell, upperCell] = splitCell(largestCell);
  const otherCells = cells.filter((cell) => cell !== largestCell);
  const cornerCount = cells.length - otherCells.length;
  return range(cornerCount + 1).map((lowerCount) =>
    otherCells.concat(
      new Array(lowerCount).fill(lowerCell),
      new Array(cornerCount - lowerCount).fill(upperCell),
    ),
  );
}
