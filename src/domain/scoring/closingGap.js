import { findNearerIndex, measureSquaredGap, splitCell } from './cellTree';
import { measureDistance, measureSquaredDistance } from './scoringPlane';

const MAX_RECENT_SEARCH_COUNT = 256;

// Two parallel stretches of a track have thousands of pairs of cells that almost tie.
const SPLITS_PER_STEP = 100;

/**
 * A closing is the closest pair of a vertex up to maxStartIndex and one from minFinishIndex on, as
 * `{ start, finish, gapM }`. finishRootCell holds every vertex that can be a finish. A search stops
 * at the first gap under negligibleGapM.
 */
export function createClosingFinder({ rootCell, getVertex }, finishRootCell, negligibleGapM) {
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

  function* searchClosing(maxStartIndex, minFinishIndex) {
    const search = {
      maxStartIndex,
      minFinishIndex,
      negligibleGapM,
      closing: createClosing(getVertex(maxStartIndex), getVertex(minFinishIndex)),
      remainingSplitCount: 0,
      deferredPairs: [{ startCell: rootCell, finishCell: finishRootCell }],
    };
    while (search.deferredPairs.length > 0) {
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

function advanceSearch(search) {
  const pairs = search.deferredPairs;
  search.deferredPairs = [];
  search.remainingSplitCount = SPLITS_PER_STEP;
  for (let index = 0; index < pairs.length; index += 1) {
    visitPair(search, pairs[index].startCell, pairs[index].finishCell);
  }
}

/** Searches depth first, nearer half first. Pairs beyond the work of one step are deferred in order. */
function visitPair(search, startCell, finishCell) {
  const { gapM } = search.closing;
  const canImprove =
    startCell.firstIndex <= search.maxStartIndex &&
    finishCell.lastIndex >= search.minFinishIndex &&
    gapM > search.negligibleGapM &&
    measureSquaredGap(startCell, finishCell) < gapM * gapM;
  if (!canImprove) {
    return;
  }
  if (search.remainingSplitCount === 0) {
    search.deferredPairs.push({ startCell, finishCell });
    return;
  }
  search.remainingSplitCount -= 1;
  if (measureSquaredDistance(startCell.firstVertex, finishCell.lastVertex) < gapM * gapM) {
    search.closing = createClosing(startCell.firstVertex, finishCell.lastVertex);
  }
  if (startCell.isLeaf && finishCell.isLeaf) {
    return;
  }
  if (startCell.radiusM > finishCell.radiusM) {
    const halves = splitCell(startCell);
    const nearerIndex = findNearerIndex(halves, finishCell);
    visitPair(search, halves[nearerIndex], finishCell);
    visitPair(search, halves[1 - nearerIndex], finishCell);
  } else {
    const halves = splitCell(finishCell);
    const nearerIndex = findNearerIndex(halves, startCell);
    visitPair(search, startCell, halves[nearerIndex]);
    visitPair(search, startCell, halves[1 - nearerIndex]);
  }
}
