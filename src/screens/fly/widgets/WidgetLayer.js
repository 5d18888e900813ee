import AppPressable from '../../../components/AppPressable';
import { METERS } from '../../../components/meters/meterTable';
import { TARGET_METERS } from '../../../components/meters/targetMeters';
import { VALUE_METER_MIN_SIZE } from '../../../components/meters/ValueMeter';
import PartBoundary from '../../../components/PartBoundary';
import { sliceColumn } from '../../../domain/layout/rects';
import { useReadings } from '../../../hooks/useReadings';
import { useRouteGuidance } from '../../../hooks/useRoutes';
import { getRectStyle } from '../rectStyle';
import IsolatedMeter from './IsolatedMeter';

/** Returns `{ type, rect }` for each fallback meter that fits the widget and is not shown elsewhere. */
function listFallbackMeters({ rect, fallbackTypes = [] }, { widgets, frame: { gap } }) {
  const maxCount = Math.floor((rect.width + gap) / (VALUE_METER_MIN_SIZE.width + gap));
  const types = fallbackTypes
    .filter((type) => type in METERS && widgets.every((other) => other.type !== type))
    .slice(0, maxCount);
  return types.map((type, index) => ({ type, rect: sliceColumn(rect, index, types.length, gap) }));
}

/** Returns the widget's own meter, or its fallbacks while that is hidden or has no target. */
function useVisibleMeters(widget, layout) {
  const isVisible = useReadings((readings) => METERS[widget.type].isVisible?.(readings) ?? true);
  const lacksTarget = useRouteGuidance(
    ({ activeRoute, target }) =>
      widget.type in TARGET_METERS && activeRoute === null && target === null,
  );
  const fallbackMeters = listFallbackMeters(widget, layout);
  const isReplaced = !isVisible || (lacksTarget && fallbackMeters.length > 0);
  return isReplaced ? fallbackMeters : [widget];
}

export default function WidgetLayer({ layout, onLongPress, onOpenSheet }) {
  return layout.widgets.map((widget) => (
    <PartBoundary key={widget.id}>
      <Widget widget={widget} layout={layout} onLongPress={onLongPress} onOpenSheet={onOpenSheet} />
    </PartBoundary>
  ));
}

function Widget({ widget, layout, onLongPress, onOpenSheet }) {
  // A screen reader reads the meter itself, and reaches both actions through the menu.
  return useVisibleMeters(widget, layout).map(({ type, rect }) => (
    <AppPressable
      key={type}
      accessible={false}
      style={getRectStyle(rect)}
      onPress={METERS[type].sheetName && (() => onOpenSheet({ name: METERS[type].sheetName }))}
      onLongPress={onLongPress}
    >
      <IsolatedMeter type={type} width={rect.width} height={rect.height} />
    </AppPressable>
  ));
}
