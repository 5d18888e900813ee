import { METERS } from '../../../components/meters/meterTable';
import { buildDefaultWidgets } from '../../../domain/layout/defaultWidgets';
import { calculateControlRects } from '../../../domain/layout/flyFrame';
import { deserializeWidget, moveOffCredits } from '../../../domain/layout/widgetLayout';

// A layout saved by another version of the app can name a meter that this one lacks.
function isKnownWidget({ type }) {
  return type in METERS;
}

/** Returns the `widgets` and controlRects, in points, of storedWidgets or else the default layout. */
export function resolveLayout(storedWidgets, layoutKey, frame) {
  const widgets =
    storedWidgets
      ?.filter(isKnownWidget)
      .map((widget) => deserializeWidget(widget, frame.meterArea, METERS[widget.type].minSize)) ??
    buildDefaultWidgets(layoutKey, frame);
  const controlRects = calculateControlRects(frame, widgets);
  return {
    widgets: widgets.map((widget) => moveOffCredits(widget, controlRects.credits, frame.meterArea)),
    controlRects,
  };
}
