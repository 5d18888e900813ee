import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampNumber } from '../../utils/clampNumber';
import BookmarkPhoto from './BookmarkPhoto';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

/** A pinch or a double tap zooms. While it is not zoomed, a swipe calls `onSwipe` with 1 or -1. */
export default function ZoomablePhoto({ photoName, label, onSwipe }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const photoStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  function animateIntoBounds(targetScale) {
    'worklet';
    const maxOffsetX = (width * (targetScale - 1)) / 2;
    const maxOffsetY = (height * (targetScale - 1)) / 2;
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clampNumber(offsetX.get(), -maxOffsetX, maxOffsetX)));
    offsetY.set(withTiming(clampNumber(offsetY.get(), -maxOffsetY, maxOffsetY)));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clampNumber(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => animateIntoBounds(scale.get()));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(scale.get() > 1 ? offsetY.get() + changeY : 0);
    })
    .onEnd(({ translationX }) => {
      if (scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
      animateIntoBounds(scale.get());
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => animateIntoBounds(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));

  return (
    <GestureDetector gesture={Gesture.Race(pinch, pan, doubleTap)}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        className="absolute inset-0"
      >
        <Animated.View style={[StyleSheet.absoluteFill, photoStyle]}>
          <BookmarkPhoto photoName={photoName} contentFit="contain" allowDownscaling={false} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
