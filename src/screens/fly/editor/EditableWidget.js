import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { METERS } from '../../../components/meters/meterTable';
import { useServices } from '../../../context/ServicesContext';
import { areRectsEqual } from '../../../domain/layout/rects';
import { buildSnapGuides, moveRect, resizeRect } from '../../../domain/layout/widgetEditing';
import { useTranslator } from '../../../hooks/useSettings';
import { getRectStyle } from '../rectStyle';
import IsolatedMeter from '../widgets/IsolatedMeter';
import { CornerHandle, CORNERS, RemoveButton } from './WidgetHandles';

const MIN_DRAG_DISTANCE = 2;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** A meter that can be dragged and resized on the UI thread. onChange receives its rect afterwards. */
export default function EditableWidget({
  widget: { type, rect, isCirclingOnly },
  otherWidgets,
  frame,
  isSelected,
  onSelect,
  onChange,
  onRemove,
}) {
  const t = useTranslator();
  const { haptics } = useServices().platform;
  const { minSize, labelKey, nameKey = labelKey } = METERS[type];
  const guides = buildSnapGuides(
    otherWidgets.map((other) => other.rect),
    frame,
  );
  const liveRect = useSharedValue(rect);
  const touchOrigin = useSharedValue({ x: 0, y: 0 });
  const [draggedRect, setDraggedRect] = useState(null);
  const positionStyle = useAnimatedStyle(() => getRectStyle(liveRect.get()));
  useEffect(() => liveRect.set(rect), [liveRect, rect]);

  function handleSnap(nextRect) {
    haptics.playFeedback('selection');
    setDraggedRect(nextRect);
  }

  function handleDrop(nextRect) {
    setDraggedRect(null);
    if (!areRectsEqual(nextRect, rect)) {
      onChange(nextRect);
    }
  }

  /** Returns the gesture that drags `corner`, or the whole widget if that is null. */
  function createDrag(corner) {
    return Gesture.Pan()
      .minDistance(MIN_DRAG_DISTANCE)
      .onBegin(({ absoluteX, absoluteY }) => {
        touchOrigin.set({ x: absoluteX, y: absoluteY });
        scheduleOnRN(onSelect);
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        // The event's own translation omits the movement before the gesture activated.
        const { x, y } = touchOrigin.get();
        const translation = { translationX: absoluteX - x, translationY: absoluteY - y };
        const nextRect =
          corner === null
            ? moveRect(rect, translation, guides)
            : resizeRect(rect, translation, { corner, minSize, guides });
        if (!areRectsEqual(nextRect, liveRect.get())) {
          liveRect.set(nextRect);
          scheduleOnRN(handleSnap, nextRect);
        }
      })
      .onEnd(() => scheduleOnRN(handleDrop, liveRect.get()));
  }

  const { width, height } = draggedRect ?? rect;
  return (
    <>
      <GestureDetector gesture={createDrag(null)}>
        <Animated.View
          accessible
          role="button"
          aria-label={t(nameKey)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={onSelect}
          style={[positionStyle, { zIndex: isSelected ? 1 : 0 }]}
        >
          <IsolatedMeter
            type={type}
            width={width}
            height={height}
            {...(isCirclingOnly && { caption: t('widgets.circlingOnly') })}
          />
          <View
            className={`absolute inset-0 rounded-meter ${isSelected ? 'border-2 border-accent' : 'border border-outline'}`}
          />
        </Animated.View>
      </GestureDetector>
      {isSelected && (
        <>
          {CORNERS.map((corner) => (
            <CornerHandle
              key={corner.name}
              corner={corner}
              liveRect={liveRect}
              gesture={createDrag(corner)}
            />
          ))}
          <RemoveButton
            label={t('widgets.remove', { name: t(nameKey) })}
            liveRect={liveRect}
            safeArea={frame.safeArea}
            onPress={onRemove}
          />
        </>
      )}
    </>
  );
}
