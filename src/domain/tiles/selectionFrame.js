import { scaleLinear } from 'd3-scale';
import { clampNumber } from '../../utils/clampNumber';
import { projectToMercator, unprojectFromMercator, WORLD_SIZE } from '../geo/webMercator';
import { normalizeBbox } from '../geo/bbox';

// A frame and its limits are `{ left, top, right, bottom }` in points from a map's top left corner.

const MIN_FRAME_SIZE = 56;

/** Returns the area under `frame` on a north-up map of the given `{ width, height }`. */
export function convertFrameToBbox(frame, { centerCoordinate: [lon, lat], zoomLevel }, mapSize) {
  const center = projectToMercator({ lat, lon });
  const worldSize = WORLD_SIZE * 2 ** zoomLevel;
  const unprojectPoint = (x, y) =>
    unprojectFromMercator({
      x: center.x + (x - mapSize.width / 2) / worldSize,
      y: center.y + (y - mapSize.height / 2) / worldSize,
    });
  const northWest = unprojectPoint(frame.left, frame.top);
  const southEast = unprojectPoint(frame.right, frame.bottom);
  return normalizeBbox([northWest.lon, southEast.lat, southEast.lon, northWest.lat]);
}

/** Moves the named `edges` by `offset`, `{ x, y }`, within `limits` and short of the opposite edges. */
export function resizeFrame(frame, edges, offset, limits) {
  const movedFrame = {
    left: clampNumber(frame.left + offset.x, limits.left, frame.right - MIN_FRAME_SIZE),
    top: clampNumber(frame.top + offset.y, limits.top, frame.bottom - MIN_FRAME_SIZE),
    right: clampNumber(frame.right + offset.x, frame.left + MIN_FRAME_SIZE, limits.right),
    bottom: clampNumber(frame.bottom + offset.y, frame.top + MIN_FRAME_SIZE, limits.bottom),
  };
  return { ...frame, ...Object.fromEntries(edges.map((edge) => [edge, movedFrame[edge]])) };
}

export function moveFrame({ left, top, right, bottom }, offset, limits) {
  const x = clampNumber(offset.x, limits.left - left, limits.right - right);
  const y = clampNumber(offset.y, limits.top - top, limits.bottom - bottom);
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}

/** Returns the frame that lies in toLimits as `frame` lies in fromLimits. */
export function scaleFrame(frame, fromLimits, toLimits) {
  const scaleX = scaleLinear([fromLimits.left, fromLimits.right], [toLimits.left, toLimits.right]);
  const scaleY = scaleLinear([fromLimits.top, fromLimits.bottom], [toLimits.top, toLimits.bottom]);
  return {
    left: scaleX(frame.left),
    top: scaleY(frame.top),
    right: scaleX(frame.right),
    bottom: scaleY(frame.bottom),
  };
}
