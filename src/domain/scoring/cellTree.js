// Rounding could leave one half of a smaller cell empty.
const MAX_LEAF_RADIUS_M = 0.001;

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
  const radiusM = Math.hypot(maxX - minX, maxY - minY) / 2;
  return {
    x: (minX + maxX) / 2,
    y: (minY + maxY) / 2,
    radiusM,
    isLeaf: radiusM < MAX_LEAF_RADIUS_M,
    isWide: maxX - minX > maxY - minY,
    firstIndex: vertices[0].index,
    lastIndex: vertices[vertices.length - 1].index,
    vertices,
    children: null,
  };
}

/** Returns the two halves of a cell that is not a leaf. A search builds only the cells it visits. */
export function splitCell(cell) {
  if (cell.children === null) {
    const { x, y, isWide, vertices } = cell;
    const lowerVertices = [];
    const upperVertices = [];
    for (let index = 0; index < vertices.length; index += 1) {
      const vertex = vertices[index];
      const isLower = isWide ? vertex.x < x : vertex.y < y;
      (isLower ? lowerVertices : upperVertices).push(vertex);
    }
    cell.children = [createCell(lowerVertices), createCell(upperVertices)];
  }
  return cell.children;
}
