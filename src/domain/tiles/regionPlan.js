import { range, sum } from 'd3-array';
import { BYTES_PER_MEGABYTE, MAX_REGION_TILE_COUNT } from '../../config/limits';
import { ELEVATION_SOURCE } from '../../config/mapSources';
import { clampNumber } from '../../utils/clampNumber';
import { clipBbox } from '../geo/bbox';
import { countTiles, countTilesAtZoom } from './tileGrid';

/** Free space that maps never use, so that a flight can still be recorded. */
export const RESERVED_BYTES = 100 * BYTES_PER_MEGABYTE;

/** Best first. Zoom 12 matches the 30 m source data; below zoom 10 a pixel would hide a ridge. */
export const TERRAIN_ZOOMS = [12, 11, 10];

/** A coarser map shows no villages or landing fields. */
export const MIN_NAVIGATION_ZOOM = 11;

/** These zooms show a whole day's flight as well as its villages. */
export const DEFAULT_ZOOMS = { minZoom: 8, maxZoom: 13 };

const MAX_TERRAIN_TILE_COUNT = 1500;
const MAX_OVERVIEW_TILES_PER_ZOOM = 16;
const BYTES_PER_KILOBYTE = 1024;

export function clampZooms(source, { minZoom, maxZoom }) {
  return {
    minZoom: clampNumber(minZoom, source.minZoom, source.maxZoom),
    maxZoom: clampNumber(maxZoom, source.minZoom, source.maxZoom),
  };
}

/** Adds the zooms below minZoom that cost only a few tiles, so that zooming out keeps the map. */
function planZoomRanges(source, bbox, minZoom, maxZoom) {
  const overviewZooms = range(source.minZoom, minZoom).filter(
    (zoom) => countTilesAtZoom(bbox, zoom) <= MAX_OVERVIEW_TILES_PER_ZOOM,
  );
  if (overviewZooms.length === 0) {
    return [{ bbox, minZoom, maxZoom }];
  }
  if (overviewZooms.at(-1) === minZoom - 1) {
    return [{ bbox, minZoom: source.minZoom, maxZoom }];
  }
  return [
    { bbox, minZoom: source.minZoom, maxZoom: overviewZooms.at(-1) },
    { bbox, minZoom, maxZoom },
  ];
}

/**
 * Returns what a download of `selection`, `{ bbox, minZoom, maxZoom }`, saves within the source's
 * bounds and zooms, with its estimated size. Returns null if the source has no map there.
 */
export function planRegion(source, selection) {
  const bbox = clipBbox(selection.bbox, source.bounds);
  if (bbox === null) {
    return null;
  }
  const { minZoom, maxZoom } = clampZooms(source, selection);
  const zoomRanges = planZoomRanges(source, bbox, minZoom, maxZoom);
  const terrainZoom =
    TERRAIN_ZOOMS.find((zoom) => countTilesAtZoom(bbox, zoom) <= MAX_TERRAIN_TILE_COUNT) ?? null;

  const mapTileCount = sum(zoomRanges, (zooms) => countTiles(bbox, zooms.minZoom, zooms.maxZoom));
  const terrainTileCount = terrainZoom === null ? 0 : countTilesAtZoom(bbox, terrainZoom);
  const mapBytes = mapTileCount * source.typicalTileKb * BYTES_PER_KILOBYTE;
  const terrainBytes = terrainTileCount * ELEVATION_SOURCE.typicalTileKb * BYTES_PER_KILOBYTE;
  return {
    bbox,
    minZoom,
    maxZoom,
    zoomRanges,
    terrainZoom,
    tileCount: mapTileCount + terrainTileCount,
    mapBytes,
    terrainBytes,
    bytes: mapBytes + terrainBytes,
  };
}

/** Returns why a plan cannot be downloaded, or null if it can. */
export function findRefusal(plan, { freeBytes, isConnected }) {
  if (plan === null) {
    return 'outsideCoverage';
  }
  if (plan.tileCount > MAX_REGION_TILE_COUNT) {
    return 'tooLarge';
  }
  if (plan.bytes + RESERVED_BYTES > freeBytes) {
    return 'storageShort';
  }
  return isConnected ? null : 'offline';
}

/** Returns `selection` cut to the highest zoom that fits the tile limit and freeBytes, or null. */
export function fitSelection(source, selection, freeBytes) {
  for (let maxZoom = selection.maxZoom; maxZoom >= source.minZoom; maxZoom -= 1) {
    const candidate = { ...selection, minZoom: Math.min(selection.minZoom, maxZoom), maxZoom };
    if (findRefusal(planRegion(source, candidate), { freeBytes, isConnected: true }) === null) {
      return candidate;
    }
  }
  return null;
}
