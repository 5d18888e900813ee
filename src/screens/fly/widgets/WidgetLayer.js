import { Pressable, View } from 'react-native';
import { METERS } from '../../../components/meters/meterTable';
import { TARGET_METERS } from '../../../components/meters/targetMeters';
import { VALUE_METER_MIN_SIZE } from '../../../components/meters/ValueMeter';
import { sliceColumn } from '../../../domain/layout/rects';
import { useReadings } from '../../../hooks/useReadings';
import { useRouteGuidance } from '../../../hooks/useRoutes';
import PartBoundary from '../PartBoundary';
import { getRectStyle } from '../rectStyle';
import IsolatedMeter from './IsolatedMeter';

/** Returns, in the widget's place, as many of its fallback meters as fit and are not shown elsewhere. */
function expandFallbacks(widget, { widgets, frame: { gap } }) {
  const maxCount = Math.floor((widget.rect.width + gap) / (VALUE_METER_MIN_SIZE.width + gap));
  const types = (widget.fallbackTypes ?? [])
    .filter((type) => type in METERS && widgets.every((other) => other.type !== type))
    .slice(0, maxCount);
  if (types.length === 0) {
    return [widget];
  }
  return types.map((type, index) => ({
    id: `${widget.id}-${type}`,
    type,
    rect: sliceColumn(widget.rect, index, types.length, gap),
  }));
}

export default function WidgetLayer({ layout, onLongPress, onOpenSheet }) {
  const hasGuidance = useRouteGuidance(
    ({ activeRoute, target }) => activeRoute !== null || target !== null,
  );
  const widgets = hasGuidance
    ? layout.widgets
    : layout.widgets.flatMap((widget) => expandFallbacks(widget, layout));
  return widgets.map(({ id, type, rect }) => (
    <PartBoundary key={id}>
      <Widget
        type={type}
        rect={rect}
        onPress={type in TARGET_METERS ? () => onOpenSheet({ name: 'route' }) : undefined}
        onLongPress={onLongPress}
      />
    </PartBoundary>
  ));
}

function Widget({ type, rect, onPress, onLongPress }) {
  const isVisible = useReadings((readings) => METERS[type].isVisible?.(readings) ?? true);
  if (!isVisible) {
    return null;
  }
  // A screen reader reads the meter itself, and reaches both actions through the menu.
  return (
    <View style={getRectStyle(rect)}>
      <Pressable accessible={false} onPress={onPress} onLongPress={onLongPress}>
        <IsolatedMeter type={type} width={rect.width} height={rect.height} />
      </Pressable>
    </View>
  );
}
