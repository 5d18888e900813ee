import { least } from 'd3-array';
import { clampNumber } from '../../utils/clampNumber';
import { getBboxCenter } from '../geo/bbox';
import { locateTile, projectBbox } from './tileGrid';

/** Returns the central tile at the saved zoom at which a tile just fits the region, or null. */
export function chooseThumbnailTile({ bbox, zoomRanges }) {
  const { left, top, right, bottom } = projectBbox(bbox, 0);
  const idealZoom = Math.ceil(-Math.log2(Math.min(right - left, bottom - top)));
  const zoom = least(
    zoomRanges.map(({ minZoom, maxZoom }) => clampNumber(idealZoom, minZoom, maxZoom)),
    (savedZoom) => Math.abs(savedZoom - idealZoom),
  );
  return zoom === undefined ? null : locateTile(getBboxCenter(bbox), zoom);
}
