import {
  createCell,
  findNearerIndex,
  joinCells,
  partitionVertices,
  splitCell,
} from '../scoring/cellTree';
import { measureDistance } from '../scoring/scoringPlane';

const MAX_BUCKET_VERTEX_COUNT = 96;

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

/** A bucket is a cell at the bottom of the grid. To save memory, it keeps only vertex indexes. */
function convertToBucket(cell, getVertex) {
  const indexes = cell.listVertices().map(({ index }) => index);
  cell.listVertices = () => indexes.map(getVertex);
  return cell;
}

function isBucket(cell) {
  return cell.listVertices !== null;
}

function buildCell(vertices, getVertex) {
  const cell = createCell(vertices);
  const divider = findDivider(cell);
  if (vertices.length <= MAX_BUCKET_VERTEX_COUNT || divider.spacingM < 1) {
    return convertToBucket(cell, getVertex);
  }
  const parts = partitionVertices(vertices, divider);
  return joinCells(buildCell(parts[0], getVertex), buildCell(parts[1], getVertex));
}

/** Returns the parts of `cell` below and above `divider`, its own or a coarser one, or null. */
function divideCell(cell, { axis, valueM }) {
  const isAxisX = axis === 'x';
  if ((isAxisX ? cell.maxX : cell.maxY) < valueM) {
    return [cell, null];
  }
  return (isAxisX ? cell.minX : cell.minY) >= valueM ? [null, cell] : cell.children;
}

function addToCell(cell, newVertices, getVertex) {
  if (newVertices.length === 0) {
    return cell;
  }
  if (cell === null || isBucket(cell)) {
    return buildCell((cell?.listVertices() ?? []).concat(newVertices), getVertex);
  }
  const divider = findDivider(joinCells(cell, createCell(newVertices)));
  const parts = divideCell(cell, divider);
  const newParts = partitionVertices(newVertices, divider);
  return joinCells(
    addToCell(parts[0], newParts[0], getVertex),
    addToCell(parts[1], newParts[1], getVertex),
  );
}

/**
 * Returns the tree with newVertices added. The rootCell of an empty tree is null. Cells divide along
 * a fixed grid, so only those on the path to the new vertices are rebuilt.
 */
export function addVertices({ rootCell, getVertex }, newVertices) {
  return { rootCell: addToCell(rootCell, newVertices, getVertex), getVertex };
}

/** Frees the cells that searches have built inside the buckets of `cell`. */
export function releaseSearchCells(cell) {
  if (isBucket(cell)) {
    cell.children = null;
  } else {
    cell.children.forEach(releaseSearchCells);
  }
}

/**
 * Returns the tree of a track that continues through `positions`, whose cell is its extensionCell.
 * Leaves `tree` unchanged.
 */
export function extendTree({ rootCell, getVertex }, positions) {
  const firstIndex = rootCell.lastIndex + 1;
  const vertices = positions.map(({ x, y }, offset) => ({ x, y, index: firstIndex + offset }));
  const extensionCell = createCell(vertices);
  return {
    rootCell: joinCells(rootCell, extensionCell),
    extensionCell,
    getVertex: (index) => (index < firstIndex ? getVertex(index) : vertices[index - firstIndex]),
  };
}

/** Returns the vertex up to maxIndex that is nearest to `position`. */
export function findNearestVertex({ rootCell }, position, maxIndex) {
  let nearest = null;
  let minDistanceM = Infinity;

  function visitCell(cell) {
    const canImprove =
      cell.firstIndex <= maxIndex && measureDistance(cell, position) - cell.radiusM < minDistanceM;
    if (canImprove && cell.isLeaf) {
      nearest = cell.firstVertex;
      minDistanceM = measureDistance(nearest, position);
    } else if (canImprove) {
      const halves = splitCell(cell);
      const nearerIndex = findNearerIndex(halves, position);
      visitCell(halves[nearerIndex]);
      visitCell(halves[1 - nearerIndex]);
    }
  }

  visitCell(rootCell);
  return nearest;
}
