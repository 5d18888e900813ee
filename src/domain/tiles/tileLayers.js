import { min, sort } from 'd3-array';
import { WORLD_SIZE } from '../geo/webMercator';
import { splitAtAntimeridian } from '../geo/bbox';
import { MIN_NAVIGATION_ZOOM } from './regionPlan';
import { countTilesAtZoom } from './tileGrid';
import { convertToMapTemplate } from './urlTemplate';

// The map draws nothing below a source's lowest zoom, but it derives that zoom from the declared
// tile size. A smaller size therefore keeps the tiles visible, reduced, for a few more zoom levels.
// The larger size bounds the textures on screen when the lowest zoom has many tiles.
const SMALL_REDUCED_TILE_SIZE = 32;
const LARGE_REDUCED_TILE_SIZE = 64;
const MAX_SMALL_REDUCED_TILE_COUNT = 256;

/** An unfinished zoom has holes, so each gets its own range and the zoom below shows through. */
function listDrawnRanges(region) {
  if (region.state === 'done') {
    return region.zoomRanges;
  }
  return region.zoomRanges.flatMap(({ bbox, minZoom, maxZoom }) => {
    const baseZoom = Math.max(minZoom, Math.min(maxZoom, region.minZoom));
    const ranges = [{ bbox, minZoom, maxZoom: baseZoom }];
    for (let zoom = baseZoom + 1; zoom <= maxZoom; zoom += 1) {
      ranges.push({ bbox, minZoom: zoom, maxZoom: zoom });
    }
    return ranges;
  });
}

function buildReducedLayer(lowestLayer) {
  const { bbox, minZoom, tileSize } = lowestLayer;
  const hasFewTiles = countTilesAtZoom(bbox, minZoom) <= MAX_SMALL_REDUCED_TILE_COUNT;
  return {
    ...lowestLayer,
    maxZoom: minZoom,
    tileSize: hasFewTiles ? SMALL_REDUCED_TILE_SIZE : LARGE_REDUCED_TILE_SIZE,
    maxCameraZoom: minZoom - Math.log2(WORLD_SIZE / tileSize),
  };
}

function buildSavedLayers(region, urlTemplate) {
  const layers = listDrawnRanges(region).map((zoomRange) => ({
    ...zoomRange,
    urlTemplate,
    tileSize: region.tileSize,
    isTms: false,
    isOnline: false,
    isFinishedDetail: region.state === 'done' && zoomRange.maxZoom >= MIN_NAVIGATION_ZOOM,
  }));
  const reducedLayers = layers[0].minZoom > 1 ? [buildReducedLayer(layers[0])] : [];
  return [...reducedLayers, ...layers].flatMap((layer) =>
    splitAtAntimeridian(layer.bbox).map((bbox) => ({ ...layer, bbox })),
  );
}

/** Splits the source's zooms after each zoom at which a saved layer ends. */
function buildOnlineLayers(source, savedLayers) {
  if (source.urlTemplate === null) {
    return [];
  }
  const splitZooms = savedLayers
    .map((layer) => layer.maxZoom)
    .filter((zoom) => zoom >= source.minZoom && zoom < source.maxZoom);
  const maxZooms = sort(new Set([...splitZooms, source.maxZoom]));
  return maxZooms.map((maxZoom, index) => ({
    ...convertToMapTemplate(source.urlTemplate),
    bbox: source.bounds,
    minZoom: index === 0 ? source.minZoom : maxZooms[index - 1] + 1,
    maxZoom,
    tileSize: source.tileSize,
    isOnline: true,
  }));
}

/**
 * A coarse tile reaches far beyond its region, and enlarged it would cover a sharp map of another
 * source. Offline, that map is therefore drawn again: above what is coarser, but below each finished
 * and detailed region of the chosen source, so that the choice still counts.
 */
function buildOfflineLayers(fallbackLayers, savedLayers) {
  const isFullSize = (layer) => layer.maxCameraZoom === undefined;
  const chosenLayers = savedLayers.filter(isFullSize);
  const coarsestZoom = min(chosenLayers, (layer) => layer.maxZoom) ?? Infinity;
  const detailLayers = chosenLayers.filter((layer) => layer.isFinishedDetail);
  const detailZoom = min(detailLayers, (layer) => layer.maxZoom) ?? Infinity;
  return fallbackLayers
    .filter(isFullSize)
    .map((layer) => ({ ...layer, isOfflineOnly: true, rank: Math.min(layer.maxZoom, detailZoom) }))
    .filter(({ rank }) => rank > coarsestZoom);
}

/**
 * Returns the raster layers of a map, bottom to top. Finer tiles lie above coarser ones, and saved
 * tiles above online tiles of the same zoom, so a failing connection never hides or blurs a saved
 * map. Regions of other sources lie at the bottom, where they fill what would be blank. A layer that
 * `isOnline` shows only with a connection, and one that `isOfflineOnly` only without.
 */
export function buildTileLayers({ source, regions, getUrlTemplate }) {
  function collectSavedLayers(isIncluded) {
    return regions
      .filter((region) => region.zoomRanges.length > 0 && isIncluded(region))
      .flatMap((region) => buildSavedLayers(region, getUrlTemplate(region.id)));
  }
  const savedLayers = collectSavedLayers((region) => region.sourceId === source.id);
  const fallbackLayers = sort(
    collectSavedLayers((region) => region.sourceId !== source.id),
    (layer) => layer.maxZoom,
  );
  // The sort is stable, so this is the order among layers of one zoom.
  const upperLayers = [
    ...buildOnlineLayers(source, savedLayers),
    ...buildOfflineLayers(fallbackLayers, savedLayers),
    ...savedLayers,
  ];
  return [...fallbackLayers, ...sort(upperLayers, (layer) => layer.rank ?? layer.maxZoom)];
}
