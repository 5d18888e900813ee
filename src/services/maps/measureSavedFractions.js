import { containsPosition, listGridPositions } from '../../domain/geo/bbox';
import { locateTile } from '../../domain/tiles/tileGrid';

const GRID_SIDE_COUNT = 32;

// A coarser map shows no villages or landing fields.
export const MIN_NAVIGATION_ZOOM = 11;

/** Returns the zoom whose tile shows that the region has a usable map at a position, or null. */
function getRequiredMapZoom(region) {
  const zoomRange = region.zoomRanges.find(({ maxZoom }) => maxZoom >= MIN_NAVIGATION_ZOOM);
  if (zoomRange === undefined) {
    return null;
  }
  // A package often has its highest zooms only in places; a download saves its highest zoom last.
  return region.origin === 'package'
    ? Math.max(zoomRange.minZoom, MIN_NAVIGATION_ZOOM)
    : region.maxZoom;
}

/** Resolves with `{ mapFraction, terrainFraction }`: the parts of bbox whose tile files exist. */
export async function measureSavedFractions({ platform, regionCatalog, tileFiles }, bbox) {
  const positions = listGridPositions(bbox, GRID_SIDE_COUNT);

  async function measureLayer(layer, getZoom) {
    const regions = regionCatalog.listRegions().filter((region) => getZoom(region) !== null);
    const urisByPosition = positions.map((position) =>
      regions
        .filter((region) => containsPosition(region.bbox, position))
        .map((region) =>
          tileFiles.getTileUri(region.id, layer, locateTile(position, getZoom(region))),
        ),
    );
    const savedUris = new Set();
    for (const uri of new Set(urisByPosition.flat())) {
      if ((await platform.fileSystem.getFileInfo(uri)) !== null) {
        savedUris.add(uri);
      }
      await tileFiles.yieldIfBusy();
    }
    const coveredPositions = urisByPosition.filter((uris) =>
      uris.some((uri) => savedUris.has(uri)),
    );
    return coveredPositions.length / positions.length;
  }

  return {
    mapFraction: await measureLayer('map', getRequiredMapZoom),
    terrainFraction: await measureLayer('terrain', (region) => region.terrainZoom),
  };
}
