import { splitCell } from './cellTree';
import { measureDistance } from './scoringPlane';

/**
 * Returns `findClosing(maxStartIndex, minFinishIndex, widerClosing)`, which finds the closest pair
 * of a vertex up to maxStartIndex and one from minFinishIndex on, as `{ start, finish, gapM }`.
 * widerClosing is the result for index ranges that include these. A search stops at the first gap
 * under negligibleGapM.
 */
export function createClosingFinder(rootCell, negligibleGapM) {
  const { vertices } = rootCell;
  const closings = new Map();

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
    if (widerClosing.start.index <= maxStartIndex && widerClosing.finish.index >= minFinishIndex) {
      return widerClosing;
    }
    const key = maxStartIndex * vertices.length + minFinishIndex;
    if (!closings.has(key)) {
      closings.set(key, searchClosing(maxStartIndex, minFinishIndex));
    }
    return closings.get(key);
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
