import { group } from 'd3-array';
import { containsPosition, listGridPositions } from '../../domain/geo/bbox';
import { MIN_NAVIGATION_ZOOM } from '../../domain/tiles/regionPlan';
import { locateTile } from '../../domain/tiles/tileGrid';

const GRID_SIDE_COUNT = 32;

/** Returns the zoom whose tile shows that the region has a usable map at a position, or null. */
function getRequiredMapZoom(region) {
  const zoomRange = region.zoomRanges.find(({ maxZoom }) => maxZoom >= MIN_NAVIGATION_ZOOM);
  if (zoomRange === undefined) {
    return null;
  }
  // A package often has its highest zooms only for part of its area; a download saves its highest zoom last.
  return region.origin === 'package'
    ? Math.max(zoomRange.minZoom, MIN_NAVIGATION_ZOOM)
    : region.maxZoom;
}

/**
 * Resolves with `{ mapFraction, terrainFraction }`: the parts of bbox that have whole tiles. A damaged
 * tile is deleted, and its region is marked so that a retry downloads it again.
 */
export async function measureSavedFractions({ platform, regionCatalog, tileFiles }, bbox) {
  const { fileSystem } = platform;
  const positions = listGridPositions(bbox, GRID_SIDE_COUNT);
  const damagedTileRegionIds = [];

  async function isTileUsable(uri, regionId) {
    if ((await fileSystem.getFileInfo(uri)) === null) {
      return false;
    }
    if ((await tileFiles.readImage(uri)) === null) {
      await fileSystem.deleteEntry(uri);
      damagedTileRegionIds.push(regionId);
      return false;
    }
    return true;
  }

  async function measureLayer(layer, getZoom) {
    const regions = regionCatalog.listRegions().filter((region) => getZoom(region) !== null);
    const usabilityByUri = new Map();

    async function isCovered(position) {
      for (const region of regions.filter(({ bbox }) => containsPosition(bbox, position))) {
        const uri = tileFiles.getTileUri(region.id, layer, locateTile(position, getZoom(region)));
        if (!usabilityByUri.has(uri)) {
          usabilityByUri.set(uri, await isTileUsable(uri, region.id));
          await tileFiles.yieldIfBusy();
        }
        if (usabilityByUri.get(uri)) {
          return true;
        }
      }
      return false;
    }

    let coveredCount = 0;
    for (const position of positions) {
      coveredCount += (await isCovered(position)) ? 1 : 0;
    }
    return coveredCount / positions.length;
  }

  const mapFraction = await measureLayer('map', getRequiredMapZoom);
  const terrainFraction = await measureLayer('terrain', (region) => region.terrainZoom);
  for (const [regionId, regionIds] of group(damagedTileRegionIds, (id) => id)) {
    await regionCatalog.markDamaged(regionId, regionIds.length);
  }
  return { mapFraction, terrainFraction };
}
