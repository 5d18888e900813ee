import { useRef } from 'react';
import { Pressable, View } from 'react-native';
import PointBadge from '../../../components/routes/PointBadge';
import { useMapComponents } from '../../../hooks/useMapComponents';
import { useTranslator } from '../../../hooks/useSettings';

const MIN_DRAG_DISTANCE = 6;

/**
 * A numbered point that can be tapped or dragged. It uses the responder system inside a MarkerView,
 * because a PointAnnotation drags only after a long press. onDrag and onDrop receive the finger's
 * offset in screen points.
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
  const touchRef = useRef({ isDragging: false });

  function getOffset({ nativeEvent: { pageX, pageY } }) {
    return { x: pageX - touchRef.current.pageX, y: pageY - touchRef.current.pageY };
  }

  /** Leaves the touch to the Pressable until it has become a drag. */
  function handleTouchStart({ nativeEvent: { pageX, pageY } }) {
    touchRef.current = { pageX, pageY, isDragging: false };
    onTouchChange(true);
    return false;
  }

  function detectDrag(event) {
    const { x, y } = getOffset(event);
    touchRef.current.isDragging = Math.hypot(x, y) >= MIN_DRAG_DISTANCE;
    return touchRef.current.isDragging;
  }

  function handleDrop(event) {
    onTouchChange(false);
    onDrop(getOffset(event));
  }

  return (
    <MarkerView coordinate={coordinate} allowOverlap stopGesturePropagation>
      <View
        collapsable={false}
        onStartShouldSetResponderCapture={handleTouchStart}
        onMoveShouldSetResponderCapture={detectDrag}
        onResponderTerminationRequest={() => false}
        onResponderMove={(event) => onDrag(getOffset(event))}
        onResponderRelease={handleDrop}
        onResponderTerminate={() => onTouchChange(false)}
      >
        <Pressable
          role="button"
          aria-label={t('routes.editor.marker', { number: pointNumber })}
          className="h-11 min-w-11 items-center justify-center active:opacity-70"
          onPress={() => !touchRef.current.isDragging && onPress()}
          onPressOut={() => !touchRef.current.isDragging && onTouchChange(false)}
        >
          <PointBadge variant={isSelected ? 'mapSelected' : 'map'}>{pointNumber}</PointBadge>
        </Pressable>
      </View>
    </MarkerView>
  );
}
