import { projectToScreen } from './screenProjection';

// Mapbox advises at most about 100 MarkerViews.
const MAX_MARKER_COUNT = 40;

// In screen points. Markers that are closer would hide each other's number.
const MIN_SPACING = 24;
// A route with more points than markers has wide numbers, and its line must show between them.
const LONG_ROUTE_MIN_SPACING = 72;
const SPACING_GROWTH_FACTOR = 1.5;

function hasNearMarker(markers, { x, y }, spacing) {
  // The most recent marker is the likeliest to be near.
  for (let index = markers.length - 1; index >= 0; index -= 1) {
    const marker = markers[index];
    const deltaX = marker.x - x;
    const deltaY = marker.y - y;
    if (deltaX * deltaX + deltaY * deltaY < spacing * spacing) {
      return true;
    }
  }
  return false;
}

/** Takes screenPoints in order while they keep `spacing`, and stops once there are too many. */
function selectSpacedPoints(screenPoints, spacing) {
  const markers = [];
  for (
    let index = 0;
    index < screenPoints.length && markers.length <= MAX_MARKER_COUNT;
    index += 1
  ) {
    if (!hasNearMarker(markers, screenPoints[index], spacing)) {
      markers.push(screenPoints[index]);
    }
  }
  return markers;
}

/**
 * Returns the ascending indexes of the points that get a numbered marker: at most 40, spread over
 * the viewport `{ center, zoom, width, height }`. The selected point and the ends take precedence.
 */
export function selectMarkerIndexes(points, selectedIndex, viewport) {
  const screenPoints = projectToScreen(points, viewport);
  const maxX = viewport.width / 2;
  const maxY = viewport.height / 2;
  const visiblePoints = [selectedIndex, 0, points.length - 1]
    .filter((index) => index in screenPoints)
    .map((index) => screenPoints[index])
    .concat(screenPoints)
    .filter(({ x, y }) => x >= -maxX && x <= maxX && y >= -maxY && y <= maxY);
  let spacing = points.length > MAX_MARKER_COUNT ? LONG_ROUTE_MIN_SPACING : MIN_SPACING;
  let markers;
  do {
    markers = selectSpacedPoints(visiblePoints, spacing);
    spacing *= SPACING_GROWTH_FACTOR;
  } while (markers.length > MAX_MARKER_COUNT);
  return markers
    .map((marker) => screenPoints.indexOf(marker))
    .sort((first, second) => first - second);
}
