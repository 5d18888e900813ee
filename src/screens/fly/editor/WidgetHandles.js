import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Icon from '../../../components/Icon';
import SpringPressable from '../../../components/SpringPressable';
import { BUTTON_SIZE } from '../../../domain/layout/flyFrame';
import { clampRect, getBottom, getCenter, getRight } from '../../../domain/layout/rects';
import { getRectStyle } from '../rectStyle';

export const CORNERS = [
  { name: 'top-left', isRight: false, isBottom: false },
  { name: 'top-right', isRight: true, isBottom: false },
  { name: 'bottom-left', isRight: false, isBottom: true },
  { name: 'bottom-right', isRight: true, isBottom: true },
];

const REMOVE_BUTTON_GAP = 10;
const ABOVE_WIDGETS_STYLE = { zIndex: 2 };

export function CornerHandle({ corner, liveRect, gesture }) {
  const positionStyle = useAnimatedStyle(() => {
    const rect = liveRect.get();
    return getRectStyle({
      x: (corner.isRight ? getRight(rect) : rect.x) - BUTTON_SIZE / 2,
      y: (corner.isBottom ? getBottom(rect) : rect.y) - BUTTON_SIZE / 2,
      width: BUTTON_SIZE,
      height: BUTTON_SIZE,
    });
  });
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View testID={`handle-${corner.name}`} style={[positionStyle, ABOVE_WIDGETS_STYLE]}>
        <View className="flex-1 items-center justify-center">
          <View className="h-5 w-5 rounded-full border-[3px] border-panel bg-accent" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

/** Follows the widget on the side that faces the middle of the screen. */
export function RemoveButton({ label, liveRect, safeArea, onPress }) {
  const positionStyle = useAnimatedStyle(() => {
    const rect = liveRect.get();
    const center = getCenter(rect);
    const isBelow = center.y < getCenter(safeArea).y;
    const buttonRect = {
      x: center.x - BUTTON_SIZE / 2,
      y: isBelow ? getBottom(rect) + REMOVE_BUTTON_GAP : rect.y - REMOVE_BUTTON_GAP - BUTTON_SIZE,
      width: BUTTON_SIZE,
      height: BUTTON_SIZE,
    };
    return getRectStyle(clampRect(buttonRect, safeArea));
  });
  return (
    <Animated.View style={[positionStyle, ABOVE_WIDGETS_STYLE]}>
      <SpringPressable
        aria-label={label}
        className="h-[52px] w-[52px] items-center justify-center rounded-full border border-outline bg-panel"
        onPress={onPress}
      >
        <Icon name="trash-outline" size={24} tone="danger" />
      </SpringPressable>
    </Animated.View>
  );
}
