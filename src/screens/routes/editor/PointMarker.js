import { useRef } from 'react';
import { View } from 'react-native';
import PointBadge from '../../../components/routes/PointBadge';
import { useMapComponents } from '../../../hooks/useMapComponents';
import { useTranslator } from '../../../hooks/useSettings';

const MIN_DRAG_DISTANCE = 6;

/**
 * A numbered point that can be tapped or dragged. It uses the responder system inside a MarkerView,
 * because a PointAnnotation drags only after a long press. onDrag receives the finger's offset.
 */
export default function PointMarker({
  coordinate,
  pointNumber,
  isSelected,
  onPress,
  onTouchChange,
  onDrag,
  onDrop,
}) {
  const t = useTranslator();
  const { MarkerView } = useMapComponents();
  const touchRef = useRef(null);

  function getOffset({ nativeEvent: { pageX, pageY } }) {
    return { x: pageX - touchRef.current.pageX, y: pageY - touchRef.current.pageY };
  }

  function handleGrant({ nativeEvent: { pageX, pageY } }) {
    touchRef.current = { pageX, pageY, isDragging: false };
    onTouchChange(true);
  }

  function handleMove(event) {
    const offset = getOffset(event);
    touchRef.current.isDragging ||= Math.hypot(offset.x, offset.y) >= MIN_DRAG_DISTANCE;
    if (touchRef.current.isDragging) {
      onDrag(offset);
    }
  }

  function handleRelease(event) {
    onTouchChange(false);
    if (touchRef.current.isDragging) {
      onDrop(getOffset(event));
    } else {
      onPress();
    }
  }

  return (
    <MarkerView coordinate={coordinate} isSelected={isSelected} allowOverlap stopGesturePropagation>
      <View
        accessible
        role="button"
        aria-label={t('routes.editor.marker', { number: pointNumber })}
        collapsable={false}
        className="h-11 min-w-11 items-center justify-center rounded-full"
        onAccessibilityTap={onPress}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleGrant}
        onResponderMove={handleMove}
        onResponderRelease={handleRelease}
        onResponderTerminate={() => onTouchChange(false)}
      >
        <PointBadge variant={isSelected ? 'mapSelected' : 'map'}>{pointNumber}</PointBadge>
      </View>
    </MarkerView>
  );
}
