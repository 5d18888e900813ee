import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const MIN_SWIPE_DISTANCE = 24;

/** The top of a sheet: a grip above `children`. Both take vertical swipes. */
export default function SheetHandle({ onSwipeDown, onSwipeUp, children }) {
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationY }) => (translationY > 0 ? onSwipeDown() : onSwipeUp?.()));
  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false}>
        <View className="mb-1.5 mt-2.5 h-1 w-9 self-center rounded-full bg-outline" />
        {children}
      </View>
    </GestureDetector>
  );
}
