import { measureCellGap, splitNearestFirst } from './cellTree';
import { measureDistance } from './scoringPlane';

const MAX_RECENT_SEARCH_COUNT = 256;

// Two parallel stretches of a track have thousands of pairs of cells that almost tie.
const CELL_PAIRS_PER_STEP = 200;

/**
 * A closing is the closest pair of a vertex up to maxStartIndex and one from minFinishIndex on, as
 * `{ start, finish, gapM }`. A search stops at the first gap under negligibleGapM.
 */
export function createClosingFinder({ rootCell, getVertex }, negligibleGapM) {
  const recentSearches = [];

  /** Returns null if it takes a search. widerClosing is that of index ranges that include these. */
  function getKnownClosing(maxStartIndex, minFinishIndex, widerClosing) {
    if (maxStartIndex >= minFinishIndex) {
      const vertex = getVertex(maxStartIndex);
      return createClosing(vertex, vertex);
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
    return null;
  }

  /** `search.stack` holds the pairs of a start cell and a finish cell that remain, nearest last. */
  function advanceSearch(search) {
    const { maxStartIndex, minFinishIndex, stack } = search;
    for (let count = 0; count < CELL_PAIRS_PER_STEP && stack.length > 0; count += 1) {
      const finishCell = stack.pop();
      const startCell = stack.pop();
      const { gapM } = search.closing;
      const canImprove =
        gapM > negligibleGapM &&
        startCell.firstIndex <= maxStartIndex &&
        finishCell.lastIndex >= minFinishIndex &&
        measureCellGap(startCell, finishCell) < gapM;
      if (canImprove) {
        if (measureDistance(startCell.firstVertex, finishCell.lastVertex) < gapM) {
          search.closing = createClosing(startCell.firstVertex, finishCell.lastVertex);
        }
        pushChildPairs(stack, startCell, finishCell);
      }
    }
  }

  function* searchClosing(maxStartIndex, minFinishIndex) {
    const closing = createClosing(getVertex(maxStartIndex), getVertex(minFinishIndex));
    const search = { maxStartIndex, minFinishIndex, closing, stack: [rootCell, rootCell] };
    while (search.stack.length > 0) {
      advanceSearch(search);
      yield;
    }
    recentSearches.unshift(search);
    recentSearches.splice(MAX_RECENT_SEARCH_COUNT);
    return search.closing;
  }

  return { getKnownClosing, searchClosing };
}

export function createClosing(start, finish) {
  return { start, finish, gapM: measureDistance(start, finish) };
}

function isInRange({ start, finish }, maxStartIndex, minFinishIndex) {
  return start.index <= maxStartIndex && finish.index >= minFinishIndex;
}

function pushChildPairs(stack, startCell, finishCell) {
  if (startCell.isLeaf && finishCell.isLeaf) {
    return;
  }
  if (startCell.radiusM > finishCell.radiusM) {
    const cells = splitNearestFirst(startCell, finishCell);
    stack.push(cells[1], finishCell, cells[0], finishCell);
  } else {
    const cells = splitNearestFirst(finishCell, startCell);
    stack.push(startCell, cells[1], startCell, cells[0]);
  }
}
