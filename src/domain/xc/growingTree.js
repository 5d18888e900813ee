import { createCell, joinCells, partitionVertices, splitNearestFirst } from '../scoring/cellTree';
import { measureDistance } from '../scoring/scoringPlane';

const MAX_BUCKET_VERTEX_COUNT = 32;

// Makes every coordinate on Earth positive.
const GRID_OFFSET_M = 2 ** 25;

/** Of the multiples of 1, 2, 4... meters in (minM, maxM], returns the one with the widest spacing. */
function findGridLine(axis, minM, maxM) {
  const gridMaxM = Math.floor(maxM) + GRID_OFFSET_M;
  const differingBits = (Math.floor(minM) + GRID_OFFSET_M) ^ gridMaxM;
  const spacingM = 2 ** (31 - Math.clz32(differingBits));
  return { axis, spacingM, valueM: gridMaxM - (gridMaxM % spacingM) - GRID_OFFSET_M };
}

/** Returns the coarsest grid line through `cell`. Its spacingM is below 1 if there is none. */
function findDivider(cell) {
  const lineX = findGridLine('x', cell.minX, cell.maxX);
  const lineY = findGridLine('y', cell.minY, cell.maxY);
  return lineX.spacingM >= lineY.spacingM ? lineX : lineY;
}

function buildCell(vertices) {
  const cell = createCell(vertices);
  const divider = findDivider(cell);
  return vertices.length <= MAX_BUCKET_VERTEX_COUNT || divider.spacingM < 1
    ? cell
    : joinCells(...partitionVertices(vertices, divider).map(buildCell));
}

/** Returns the parts of `cell` below and above `divider`, its own or a coarser one, or null. */
function divideCell(cell, { axis, valueM }) {
  const isAxisX = axis === 'x';
  if ((isAxisX ? cell.maxX : cell.maxY) < valueM) {
    return [cell, null];
  }
  return (isAxisX ? cell.minX : cell.minY) >= valueM ? [null, cell] : cell.children;
}

/**
 * Returns a cell with the vertices of `cell`, which is null or an earlier result, and newVertices.
 * Cells divide along a fixed grid, so only those on the path to the new vertices are rebuilt.
 */
export function addVertices(cell, newVertices) {
  if (newVertices.length === 0) {
    return cell;
  }
  if (cell === null || cell.vertices !== null) {
    return buildCell((cell?.vertices ?? []).concat(newVertices));
  }
  const divider = findDivider(joinCells(cell, createCell(newVertices)));
  const parts = divideCell(cell, divider);
  const newParts = partitionVertices(newVertices, divider);
  return joinCells(addVertices(parts[0], newParts[0]), addVertices(parts[1], newParts[1]));
}

/** Returns the tree of a track that continues through `positions`, and leaves `tree` unchanged. */
export function extendTree({ rootCell, getVertex }, positions) {
  const firstIndex = rootCell.lastIndex + 1;
  const vertices = positions.map(({ x, y }, offset) => ({ x, y, index: firstIndex + offset }));
  return {
    rootCell: joinCells(rootCell, createCell(vertices)),
    getVertex: (index) => (index < firstIndex ? getVertex(index) : vertices[index - firstIndex]),
  };
}

/** Returns the vertex up to maxIndex that is nearest to `position`. */
export function findNearestVertex({ rootCell, getVertex }, position, maxIndex) {
  let nearest = null;
  let minDistanceM = Infinity;

  function visitCell(cell) {
    const canImprove =
      cell.firstIndex <= maxIndex && measureDistance(cell, position) - cell.radiusM < minDistanceM;
    if (canImprove && cell.isLeaf) {
      nearest = getVertex(cell.firstIndex);
      minDistanceM = measureDistance(nearest, position);
    } else if (canImprove) {
      splitNearestFirst(cell, position).forEach(visitCell);
    }
  }

  visitCell(rootCell);
  return nearest;
}
