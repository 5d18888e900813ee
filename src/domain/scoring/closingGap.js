import { splitCell } from './cellTree';
import { measureDistance } from './scoringPlane';

const MAX_RECENT_SEARCH_COUNT = 256;

/**
 * Returns `findClosing(maxStartIndex, minFinishIndex, widerClosing)`, which finds the closest pair
 * of a vertex up to maxStartIndex and one from minFinishIndex on, as `{ start, finish, gapM }`.
 * widerClosing is the result for index ranges that include these; if its pair is in range, it is
 * the answer. A search stops at the first gap under negligibleGapM.
 */
export function createClosingFinder(rootCell, negligibleGapM) {
  const { vertices } = rootCell;
  const recentSearches = [];

  function searchClosing(maxStartIndex, minFinishIndex) {
    let best = createClosing(vertices[maxStartIndex], vertices[minFinishIndex]);

    function visitCells(startCell, finishCell) {
      const canImprove =
        best.gapM > negligibleGapM &&
        startCell.firstIndex <= maxStartIndex &&
        finishCell.lastIndex >= minFinishIndex &&
        measureDistance(startCell, finishCell) - startCell.radiusM - finishCell.radiusM < best.gapM;
      if (!canImprove) {
        return;
      }
      const start = vertices[startCell.firstIndex];
      const finish = vertices[finishCell.lastIndex];
      if (measureDistance(start, finish) < best.gapM) {
        best = createClosing(start, finish);
      }
      if (startCell.isLeaf && finishCell.isLeaf) {
        return;
      }
      if (startCell.radiusM > finishCell.radiusM) {
        splitNearestFirst(startCell, finishCell).forEach((cell) => visitCells(cell, finishCell));
      } else {
        splitNearestFirst(finishCell, startCell).forEach((cell) => visitCells(startCell, cell));
      }
    }

    visitCells(rootCell, rootCell);
    return best;
  }

  return function findClosing(maxStartIndex, minFinishIndex, widerClosing) {
    if (maxStartIndex >= minFinishIndex) {
      return createClosing(vertices[maxStartIndex], vertices[maxStartIndex]);
    }
    const isInRange = ({ start, finish }) =>
      start.index <= maxStartIndex && finish.index >= minFinishIndex;
    if (isInRange(widerClosing)) {
      return widerClosing;
    }
    const widerSearch = recentSearches.find(
      (search) =>
        search.maxStartIndex >= maxStartIndex &&
        search.minFinishIndex <= minFinishIndex &&
        isInRange(search.closing),
    );
    if (widerSearch) {
      return widerSearch.closing;
    }
    const closing = searchClosing(maxStartIndex, minFinishIndex);
    recentSearches.unshift({ maxStartIndex, minFinishIndex, closing });
    recentSearches.splice(MAX_RECENT_SEARCH_COUNT);
    return closing;
  };
}

function createClosing(start, finish) {
  return { start, finish, gapM: measureDistance(start, finish) };
}

function splitNearestFirst(cell, target) {
  const children = splitCell(cell);
  const isOrdered = measureDistance(children[0], target) <= measureDistance(children[1], target);
  return isOrdered ? children : [children[1], children[0]];
}
