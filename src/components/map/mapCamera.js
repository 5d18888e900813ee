import { wrapLongitude } from '../../domain/geo/angles';
import { projectToMercator, unprojectFromMercator, WORLD_SIZE } from '../../domain/geo/webMercator';
import { clampNumber } from '../../utils/clampNumber';

const FIT_MARGIN = 32;
const MIN_FIT_SIZE = 48;
const MAX_FIT_ZOOM = 14;
const POSITION_ZOOM = 11;
const ALPS_CAMERA = { centerCoordinate: [10.5, 46.6], zoomLevel: 5 };

export function getDefaultCamera(position) {
  return position === null
    ? ALPS_CAMERA
    : { centerCoordinate: [position.lon, position.lat], zoomLevel: POSITION_ZOOM };
}

/**
 * Returns the camera that shows the box inside the insets of a north-up map of the given size.
 * Mapbox's own fit has no zoom limit for a tiny box and needs a laid-out map.
 */
export function calculateFittingCamera([west, south, east, north], size, insets) {
  const northWest = projectToMercator({ lat: north, lon: west });
  const southEast = projectToMercator({ lat: south, lon: east });
  const freeWidth = size.width - insets.left - insets.right - 2 * FIT_MARGIN;
  const freeHeight = size.height - insets.top - insets.bottom - 2 * FIT_MARGIN;
  const fittingWorldSize = Math.min(
    Math.max(freeWidth, MIN_FIT_SIZE) / (southEast.x - northWest.x),
    Math.max(freeHeight, MIN_FIT_SIZE) / (southEast.y - northWest.y),
  );
  const zoomLevel = clampNumber(Math.log2(fittingWorldSize / WORLD_SIZE), 0, MAX_FIT_ZOOM);
  const worldSize = WORLD_SIZE * 2 ** zoomLevel;
  const center = unprojectFromMercator({
    x: (northWest.x + southEast.x + (insets.right - insets.left) / worldSize) / 2,
    y: (northWest.y + southEast.y + (insets.bottom - insets.top) / worldSize) / 2,
  });
  return { centerCoordinate: [wrapLongitude(center.lon), center.lat], zoomLevel };
}
