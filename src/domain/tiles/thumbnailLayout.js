import { least } from 'd3-array';
import { clampNumber } from '../../utils/clampNumber';
import { projectBbox } from './tileGrid';

const OUTLINE_FRACTION = 0.8;
const MAX_TILES_PER_SIDE = 3;

/** Returns the saved zoom nearest to the one at which the region is about one tile wide. */
function chooseZoom({ bbox, zoomRanges }) {
  const { left, top, right, bottom } = projectBbox(bbox, 0);
  const idealZoom = Math.floor(-Math.log2(Math.max(right - left, bottom - top)));
  const savedZooms = zoomRanges.map(({ minZoom, maxZoom }) =>
    clampNumber(idealZoom, minZoom, maxZoom),
  );
  return least(savedZooms, (zoom) => Math.abs(zoom - idealZoom)) ?? idealZoom;
}

/**
 * Lays out a square picture of a region, `size` points wide. Returns its `outline` and its `tiles`,
 * each `{ tile, box }`; a box or outline is `{ left, top, width, height }`.
 */
export function calculateThumbnailLayout(region, size) {
  const z = chooseZoom(region);
  const { left, top, right, bottom } = projectBbox(region.bbox, z);
  const span = Math.min(
    Math.max(right - left, bottom - top) / OUTLINE_FRACTION,
    MAX_TILES_PER_SIDE,
  );
  const originX = (left + right - span) / 2;
  const originY = (top + bottom - span) / 2;
  const scale = size / span;
  const createBox = (x, y, width, height) => ({
    left: (x - originX) * scale,
    top: (y - originY) * scale,
    width: width * scale,
    height: height * scale,
  });

  const tiles = [];
  for (let x = Math.floor(originX); x < originX + span; x += 1) {
    for (let y = Math.floor(originY); y < originY + span; y += 1) {
      tiles.push({ tile: { z, x: (x + 2 ** z) % 2 ** z, y }, box: createBox(x, y, 1, 1) });
    }
  }
  return { tiles, outline: createBox(left, top, right - left, bottom - top) };
}
