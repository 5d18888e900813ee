import { range } from 'd3-array';
import { projectToScreen } from './screenProjection';

// Mapbox advises at most about 100 MarkerViews.
const MAX_MARKER_COUNT = 40;

// In screen points. Markers that are closer would hide each other's number.
const MIN_SPACING = 24;
// A route with more points than markers has wide numbers, and its line must show between them.
const LONG_ROUTE_MIN_SPACING = 72;
const SPACING_GROWTH_FACTOR = 1.5;

/** Takes indexes in order while they keep `spacing`, and stops once there are too many. */
function selectSpacedIndexes(screenPoints, indexes, spacing) {
  const selectedIndexes = [];
  for (const index of indexes) {
    const { x, y } = screenPoints[index];
    // The most recent marker is the likeliest to be near.
    const nearIndex = selectedIndexes.findLast(
      (other) => Math.hypot(screenPoints[other].x - x, screenPoints[other].y - y) < spacing,
    );
    if (nearIndex === undefined) {
      selectedIndexes.push(index);
    }
    if (selectedIndexes.length > MAX_MARKER_COUNT) {
      break;
    }
  }
  return selectedIndexes;
}

/**
 * Returns the ascending indexes of the points that get a numbered marker: at most 40, spread over
 * the viewport `{ center, zoom, width, height }`. The selected point and the ends take precedence.
 */
export function selectMarkerIndexes(points, selectedIndex, viewport) {
  const screenPoints = projectToScreen(points, viewport);
  const visibleIndexes = [selectedIndex, 0, points.length - 1, ...range(points.length)].filter(
    (index) =>
      index in screenPoints &&
      Math.abs(screenPoints[index].x) <= viewport.width / 2 &&
      Math.abs(screenPoints[index].y) <= viewport.height / 2,
  );
  let spacing = points.length > MAX_MARKER_COUNT ? LONG_ROUTE_MIN_SPACING : MIN_SPACING;
  let markerIndexes;
  do {
    markerIndexes = selectSpacedIndexes(screenPoints, visibleIndexes, spacing);
    spacing *= SPACING_GROWTH_FACTOR;
  } while (markerIndexes.length > MAX_MARKER_COUNT);
  return markerIndexes.sort((first, second) => first - second);
}
