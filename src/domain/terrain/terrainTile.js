import { clampToSurface } from './clampToSurface';
import { CELL_ZOOM, unprojectFromCells, WORLD_CELL_COUNT } from './terrainCells';

// Tiles read flat ground within 10 m and sharp summits up to 150 m too low, so the clearance grows
// with the relief inside a cell. The minimum also covers trees.
const MIN_CLEARANCE_M = 30;
const MAX_CLEARANCE_M = 150;

const OVERVIEW_WIDTH = 32;

/**
 * Yields while it builds the terrain tile of a decoded square grid.
 * `safeAltitudesM` holds the highest elevation of each cell plus the clearance, and
 * NaN where data is missing. `left`, `top` and `cellCount` locate the tile in cells. `bounds` is
 * null, or the box of cells outside of which its data is not valid.
 */
export function* buildTerrainTile({ z, x, y }, { width, elevationsM }, bounds = null) {
  const cellCount = 2 ** (CELL_ZOOM - z);
  const safeWidth = Math.max(1, Math.min(cellCount, width));
  const tile = {
    left: x * cellCount,
    top: y * cellCount,
    cellCount,
    bounds,
    width,
    elevationsM,
    safeWidth,
    safeAltitudesM: new Float32Array(safeWidth * safeWidth),
    minElevationM: Infinity,
  };
  for (let row = 0; row < safeWidth; row += 1) {
    for (let column = 0; column < safeWidth; column += 1) {
      summarizeCell(tile, column, row);
    }
    yield;
  }
  return tile;
}

/** Includes the adjacent pixels, because elevations inside the cell are interpolated from them. */
function summarizeCell(tile, column, row) {
  const { width, elevationsM, safeWidth } = tile;
  const pixelCount = width / safeWidth;
  const firstX = Math.max(0, Math.floor(column * pixelCount) - 1);
  const lastX = Math.min(width - 1, Math.ceil((column + 1) * pixelCount));
  const firstY = Math.max(0, Math.floor(row * pixelCount) - 1);
  const lastY = Math.min(width - 1, Math.ceil((row + 1) * pixelCount));
  let minM = Infinity;
  let maxM = -Infinity;
  let sumM = 0;
  for (let y = firstY; y <= lastY; y += 1) {
    for (let index = y * width + firstX, end = y * width + lastX; index <= end; index += 1) {
      const elevationM = elevationsM[index];
      minM = elevationM < minM ? elevationM : minM;
      maxM = elevationM > maxM ? elevationM : maxM;
      sumM += elevationM;
    }
  }
  if (minM < 0) {
    const cellsPerStep = tile.cellCount / safeWidth;
    const corner = { x: tile.left + column * cellsPerStep, y: tile.top + row * cellsPerStep };
    minM = clampToSurface(minM, unprojectFromCells(corner));
    maxM = Math.max(maxM, minM);
  }
  const clearanceM = Math.min(MIN_CLEARANCE_M + maxM - minM, MAX_CLEARANCE_M);
  tile.safeAltitudesM[row * safeWidth + column] = Number.isNaN(sumM) ? NaN : maxM + clearanceM;
  tile.minElevationM = Math.min(tile.minElevationM, minM);
}

/** Returns the cells from the tile's west edge to x, which may lie past the antimeridian. */
function calculateOffsetX(tile, x) {
  return (x - tile.left + WORLD_CELL_COUNT) % WORLD_CELL_COUNT;
}

/** Returns whether a point lies in the box `{ left, top, width, height }`, all in cells. */
export function isWithinBounds(bounds, x, y) {
  return (
    y >= bounds.top && y < bounds.top + bounds.height && calculateOffsetX(bounds, x) < bounds.width
  );
}

/** Returns a tile of 4 KB for `sampleGround`, with a sample about every 200 m at zoom level 12. */
export function buildOverviewTile(tile) {
  const { left, top, cellCount } = tile;
  const step = cellCount / OVERVIEW_WIDTH;
  const elevationsM = new Float32Array(OVERVIEW_WIDTH * OVERVIEW_WIDTH).map((_, index) => {
    const x = left + ((index % OVERVIEW_WIDTH) + 0.5) * step;
    return sampleGround(tile, x, top + (Math.floor(index / OVERVIEW_WIDTH) + 0.5) * step);
  });
  return { left, top, cellCount, width: OVERVIEW_WIDTH, elevationsM };
}

/**
 * Returns the lowest safe altitude over the cell with the integer coordinates x and y, or NaN if the
 * tile has no data there.
 */
export function getSafeAltitude(tile, x, y) {
  const { cellCount, safeWidth, bounds } = tile;
  const offsetX = calculateOffsetX(tile, x);
  const offsetY = y - tile.top;
  const isInTile = offsetY >= 0 && offsetY < cellCount && offsetX < cellCount;
  if (!isInTile || (bounds !== null && !isWithinBounds(bounds, x, y))) {
    return NaN;
  }
  const scale = safeWidth / cellCount;
  return tile.safeAltitudesM[((offsetY * scale) | 0) * safeWidth + ((offsetX * scale) | 0)];
}

/**
 * Interpolates between the four pixel centers nearest to a point of the tile, given in cells.
 * Returns NaN next to missing data.
 */
export function sampleGround(tile, x, y) {
  const { width, elevationsM } = tile;
  const scale = width / tile.cellCount;
  const pixelX = Math.max(0, calculateOffsetX(tile, x) * scale - 0.5);
  const pixelY = Math.max(0, (y - tile.top) * scale - 0.5);
  const column = pixelX | 0;
  const row = pixelY | 0;
  const topIndex = row * width + column;
  const bottomIndex = row < width - 1 ? topIndex + width : topIndex;
  const step = column < width - 1 ? 1 : 0;
  const topLeftM = elevationsM[topIndex];
  const bottomLeftM = elevationsM[bottomIndex];
  const topM = topLeftM + (elevationsM[topIndex + step] - topLeftM) * (pixelX - column);
  const bottomM = bottomLeftM + (elevationsM[bottomIndex + step] - bottomLeftM) * (pixelX - column);
  const elevationM = topM + (bottomM - topM) * (pixelY - row);
  return elevationM < 0 ? clampToSurface(elevationM, unprojectFromCells({ x, y })) : elevationM;
}

/**
 * Returns the elevation at `point` (in cells), or null. `terrain` is null or has `getTile(x, y)`,
 * which returns the terrain tile under a point, or null.
 */
export function findGroundElevation(terrain, { x, y }) {
  const tile = terrain?.getTile(x, y) ?? null;
  const elevationM = tile === null ? NaN : sampleGround(tile, x, y);
  return Number.isNaN(elevationM) ? null : elevationM;
}
