import { calculateControlRects } from './controlRects';
import { calculateOverlapArea, clampRect } from './rects';
import { buildStandardWidgets } from './standardWidgets';
import { deserializeWidget } from './widgetLayout';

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
