import { cross, least, sum } from 'd3-array';
import { calculateControlRects } from './controlRects';
import { calculateOverlapArea, clampRect, getBottom, getRight } from './rects';
import { buildStandardWidgets } from './standardWidgets';
import { deserializeWidget } from './widgetLayout';

// Overlapping another meter is penalized less than overlapping a control.
const CONTROL_OVERLAP_WEIGHT = 10;

/**
 * Returns the widgets, in points, of storedWidgets or else of the standard layout of pageKind.
 * A layout saved by another version of the app can name a meter that `meters` lacks.
 */
export function resolveWidgets({ storedWidgets, pageKind, frame, meters }) {
  if (storedWidgets === undefined) {
    return buildStandardWidgets(pageKind, frame, meters);
  }
  return storedWidgets
    .filter(({ type }) => type in meters)
    .map((widget) => deserializeWidget(widget, frame.meterArea, meters[widget.type].minSize));
}

function moveAbove(rect, obstacleRect, meterArea) {
  return calculateOverlapArea(rect, obstacleRect) === 0
    ? rect
    : clampRect({ ...rect, y: obstacleRect.y - rect.height }, meterArea);
}

/**
 * Returns `{ widgets, controlRects }`. A widget moves above the button bar, under which it could not
 * be selected, and above the credits, which the map licenses require to be visible.
 */
export function arrangeLayout(widgets, frame) {
  const controlRects = calculateControlRects(frame, widgets);
  const obstacleRects = [controlRects.buttonBar, controlRects.credits];
  return {
    controlRects,
    widgets: widgets.map((widget) => ({
      ...widget,
      rect: obstacleRects.reduce(
        (rect, obstacleRect) => moveAbove(rect, obstacleRect, frame.meterArea),
        widget.rect,
      ),
    })),
  };
}

function calculateCoveredArea(rect, widgets, frame) {
  const { sideViewButton, ...controlRects } = calculateControlRects(frame, [...widgets, { rect }]);
  // The new widget can move the controls onto the others. The scale is small, and easily moved.
  const meterRects = [
    rect,
    ...widgets.filter(({ type }) => type !== 'scale').map((widget) => widget.rect),
  ];
  const controlArea = sum(cross(meterRects, Object.values(controlRects), calculateOverlapArea));
  const meterArea = sum(widgets, (widget) => calculateOverlapArea(rect, widget.rect));
  return Math.round(CONTROL_OVERLAP_WEIGHT * controlArea + meterArea);
}

/**
 * Returns the topmost, leftmost rect of `size` beside `widgets` that the least covers, once the
 * banners and buttons have made room for it.
 */
export function findFreeRect(size, widgets, frame) {
  const { meterArea, gap } = frame;
  const rects = widgets.map(({ rect }) => rect);
  const listUnique = (values) => [...new Set(values)].sort((first, second) => first - second);
  const xs = rects.flatMap((rect) => [getRight(rect) + gap, rect.x - gap - size.width]);
  const ys = rects.flatMap((rect) => [rect.y, getBottom(rect) + gap, rect.y - gap - size.height]);
  const candidates = cross(
    listUnique([meterArea.y, ...ys, getBottom(meterArea)]),
    listUnique([meterArea.x, ...xs, getRight(meterArea)]),
    (y, x) => clampRect({ x, y, ...size }, meterArea),
  );
  return least(candidates, (rect) => calculateCoveredArea(rect, widgets, frame));
}
