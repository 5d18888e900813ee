import { unprojectFromMercator } from '../geo/webMercator';
import { clipBbox } from '../geo/bbox';
import { MAX_TILE_ZOOM } from './tileGrid';

// A level describes a package's tiles at one zoom: `{ zoom, tileCount, minX, maxX, minY, maxY }`.

// Keeps rounding from extending a box into the neighboring tiles.
const EDGE_INSET_TILES = 1e-6;

export function isValidLevel({ zoom, minX, maxX, minY, maxY }) {
  const isIndex = (value, count) => Number.isInteger(value) && value >= 0 && value < count;
  return (
    isIndex(zoom, MAX_TILE_ZOOM + 1) &&
    [minX, maxX, minY, maxY].every((value) => isIndex(value, 2 ** zoom))
  );
}

function getLevelBbox({ zoom, minX, maxX, minY, maxY }) {
  const unprojectCorner = (x, y) => unprojectFromMercator({ x: x / 2 ** zoom, y: y / 2 ** zoom });
  const northWest = unprojectCorner(minX + EDGE_INSET_TILES, minY + EDGE_INSET_TILES);
  const southEast = unprojectCorner(maxX + 1 - EDGE_INSET_TILES, maxY + 1 - EDGE_INSET_TILES);
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

/** Returns whether `level` is a full rectangle whose parent tiles are those of coarserLevel. */
function coversSameArea(level, coarserLevel) {
  const rectangleTileCount = (level.maxX - level.minX + 1) * (level.maxY - level.minY + 1);
  return (
    level.zoom === coarserLevel.zoom + 1 &&
    level.tileCount === rectangleTileCount &&
    ['minX', 'maxX', 'minY', 'maxY'].every(
      (edge) => Math.floor(level[edge] / 2) === coarserLevel[edge],
    )
  );
}

/** Groups ascending levels into `{ bbox, minZoom, maxZoom }` ranges, in which no zoom has less area. */
export function groupZoomLevels(levels) {
  const zoomRanges = [];
  levels.forEach((level, index) => {
    const continuesRange = index > 0 && coversSameArea(level, levels[index - 1]);
    const minZoom = continuesRange ? zoomRanges.pop().minZoom : level.zoom;
    zoomRanges.push({ bbox: getLevelBbox(level), minZoom, maxZoom: level.zoom });
  });
  return zoomRanges;
}

/** Returns the area of the coarsest range, cut to declaredBbox unless that is null or elsewhere. */
export function findPackageBbox(levels, declaredBbox) {
  const [{ bbox: tileBbox }] = groupZoomLevels(levels);
  return (declaredBbox && clipBbox(declaredBbox, snapToAntimeridian(tileBbox))) ?? tileBbox;
}

// Tiles on both sides of the antimeridian span the world, which must not cut a box that crosses it.
function snapToAntimeridian([west, south, east, north]) {
  return Math.round(east - west) === 360 ? [-180, south, 180, north] : [west, south, east, north];
}

/** Returns text: 8–13, or 11 for a single zoom. */
export function formatZoomRange({ minZoom, maxZoom }) {
  return minZoom === maxZoom ? String(minZoom) : `${minZoom}–${maxZoom}`;
}
