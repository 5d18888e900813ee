import { measureCellGap, splitNearestFirst } from './cellTree';
import { measureDistance } from './scoringPlane';

const MAX_RECENT_SEARCH_COUNT = 256;

/**
 * Returns `findClosing(maxStartIndex, minFinishIndex, widerClosing)`, which finds the closest pair
 * of a vertex up to maxStartIndex and one from minFinishIndex on, as `{ start, finish, gapM }`.
 * widerClosing is the result for index ranges that include these; if its pair is in range, it is
 * the answer. A search stops at the first gap under negligibleGapM.
 */
export function createClosingFinder({ rootCell, getVertex }, negligibleGapM) {
  const recentSearches = [];

  function searchClosing(maxStartIndex, minFinishIndex) {
    let best = createClosing(getVertex(maxStartIndex), getVertex(minFinishIndex));

    function visitCells(startCell, finishCell) {
      const canImprove =
        best.gapM > negligibleGapM &&
        startCell.firstIndex <= maxStartIndex &&
        finishCell.lastIndex >= minFinishIndex &&
        measureCellGap(startCell, finishCell) < best.gapM;
      if (!canImprove) {
        return;
      }
      const start = startCell.firstVertex;
      const finish = finishCell.lastVertex;
      if (measureDistance(start, finish) < best.gapM) {
        best = createClosing(start, finish);
      }
      if (startCell.isLeaf && finishCell.isLeaf) {
        return;
      }
      if (startCell.radiusM > finishCell.radiusM) {
        const cells = splitNearestFirst(startCell, finishCell);
        visitCells(cells[0], finishCell);
        visitCells(cells[1], finishCell);
      } else {
        const cells = splitNearestFirst(finishCell, startCell);
        visitCells(startCell, cells[0]);
        visitCells(startCell, cells[1]);
      }
    }

    visitCells(rootCell, rootCell);
    return best;
  }

  return function findClosing(maxStartIndex, minFinishIndex, widerClosing) {
    if (maxStartIndex >= minFinishIndex) {
      return createClosing(getVertex(maxStartIndex), getVertex(maxStartIndex));
    }
    if (isInRange(widerClosing, maxStartIndex, minFinishIndex)) {
      return widerClosing;
    }
    for (let index = 0; index < recentSearches.length; index += 1) {
      const search = recentSearches[index];
      const isWider =
        search.maxStartIndex >= maxStartIndex && search.minFinishIndex <= minFinishIndex;
      if (isWider && isInRange(search.closing, maxStartIndex, minFinishIndex)) {
        return search.closing;
      }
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

function isInRange({ start, finish }, maxStartIndex, minFinishIndex) {
  return start.index <= maxStartIndex && finish.index >= minFinishIndex;
}
