import { measureSquaredDistance } from './scoringPlane';

// Rounding could leave one half of a smaller cell empty.
const MAX_LEAF_RADIUS_M = 0.001;

function createBoxCell({ minX, maxX, minY, maxY }, contents) {
  const radiusM = Math.hypot(maxX - minX, maxY - minY) / 2;
  return {
    x: (minX + maxX) / 2,
    y: (minY + maxY) / 2,
    radiusM,
    isLeaf: radiusM < MAX_LEAF_RADIUS_M,
    firstIndex: contents.firstVertex.index,
    lastIndex: contents.lastVertex.index,
    firstVertex: contents.firstVertex,
    lastVertex: contents.lastVertex,
    sampleVertex: contents.sampleVertex,
    listVertices: contents.listVertices,
    children: contents.children,
    minX,
    maxX,
    minY,
    maxY,
  };
}

/**
 * Returns a node of a k-d tree: the circle `{ x, y, radiusM }` that contains `vertices`, which are
 * in track order. Grouping by position puts all passes along one ridge into the same few cells.
 */
export function createCell(vertices) {
  let minX = Infinity;
  let maxX = -Infinity;
  let minY = Infinity;
  let maxY = -Infinity;
  for (let index = 0; index < vertices.length; index += 1) {
    const { x, y } = vertices[index];
    minX = x < minX ? x : minX;
    maxX = x > maxX ? x : maxX;
    minY = y < minY ? y : minY;
    maxY = y > maxY ? y : maxY;
  }
  return createBoxCell(
    { minX, maxX, minY, maxY },
    {
      firstVertex: vertices[0],
      lastVertex: vertices[vertices.length - 1],
      sampleVertex: vertices[Math.floor(vertices.length / 2)],
      listVertices: () => vertices,
      children: null,
    },
  );
}

/** Returns the parent of two cells, which may overlap. Its `listVertices` is null. */
export function joinCells(first, second) {
  return createBoxCell(
    {
      minX: Math.min(first.minX, second.minX),
      maxX: Math.max(first.maxX, second.maxX),
      minY: Math.min(first.minY, second.minY),
      maxY: Math.max(first.maxY, second.maxY),
    },
    {
      firstVertex: (first.firstIndex < second.firstIndex ? first : second).firstVertex,
      lastVertex: (first.lastIndex > second.lastIndex ? first : second).lastVertex,
      sampleVertex: (first.radiusM > second.radiusM ? first : second).sampleVertex,
      listVertices: null,
      children: [first, second],
    },
  );
}

/** Returns the vertices whose coordinate `axis`, 'x' or 'y', is below valueM, and the others. */
export function partitionVertices(vertices, { axis, valueM }) {
  const lowerVertices = [];
  const upperVertices = [];
  const isAxisX = axis === 'x';
  for (let index = 0; index < vertices.length; index += 1) {
    const vertex = vertices[index];
    const isLower = (isAxisX ? vertex.x : vertex.y) < valueM;
    const part = isLower ? lowerVertices : upperVertices;
    // On Hermes, this is almost twice as fast as `push`.
    part[part.length] = vertex;
  }
  return [lowerVertices, upperVertices];
}

/** Returns the two halves of a cell that is not a leaf. A search builds only the cells it visits. */
export function splitCell(cell) {
  if (cell.children === null) {
    const axis = cell.maxX - cell.minX > cell.maxY - cell.minY ? 'x' : 'y';
    const parts = partitionVertices(cell.listVertices(), { axis, valueM: cell[axis] });
    cell.children = [createCell(parts[0]), createCell(parts[1])];
  }
  return cell.children;
}

/** Returns the index of the one of two `halves` whose center is nearer to `target`. */
export function findNearerIndex(halves, target) {
  return measureSquaredDistance(halves[0], target) <= measureSquaredDistance(halves[1], target)
    ? 0
    : 1;
}

/** Returns the square of a distance that no two vertices of the cells are closer than. */
export function measureSquaredGap(first, second) {
  const gapX = first.x < second.x ? second.minX - first.maxX : first.minX - second.maxX;
  const gapY = first.y < second.y ? second.minY - first.maxY : first.minY - second.maxY;
  return (gapX > 0 ? gapX * gapX : 0) + (gapY > 0 ? gapY * gapY : 0);
}

/** A tree is the cell of a whole track, and a lookup of its vertices by index. */
export function createTree(vertices) {
  return { rootCell: createCell(vertices), getVertex: (index) => vertices[index] };
}
