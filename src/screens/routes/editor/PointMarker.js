import { useRef } from 'react';
import { View } from 'react-native';
import PointBadge from '../../../components/routes/PointBadge';
import { useMapComponents } from '../../../hooks/useMapComponents';
import { useTranslator } from '../../../hooks/useSettings';

const MIN_DRAG_DISTANCE = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/**
 * A numbered point that can be tapped or dragged. onDrag and onDrop receive the finger's offset in
 * screen points. It handles the touches itself: on iOS a PointAnnotation drags only after a long press,
 * and a Pressable in a MarkerView measures itself at the map's corner, so any movement cancels it.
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
    <MarkerView coordinate={coordinate} allowOverlap stopGesturePropagation>
      <View
        accessible
        role="button"
        aria-label={t('routes.editor.marker', { number: pointNumber })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        className="h-11 min-w-11 items-center justify-center"
        onAccessibilityAction={onPress}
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
