import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import AppPressable from './AppPressable';

const PRESSED_SCALE = 0.95;
const SPRING_CONFIG = { duration: 200, dampingRatio: 0.7 };
const DISABLED_OPACITY = 0.45;

/**
 * A button that springs when pressed. `style` positions it; `className` styles its surface. With
 * isOpaque it does not fade while disabled, and its content must show that state.
 */
export default function SpringPressable({
  style,
  disabled = false,
  isOpaque = false,
  ...pressableProps
}) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View
      style={[style, { opacity: disabled && !isOpaque ? DISABLED_OPACITY : 1 }, scaleStyle]}
    >
      <AppPressable
        role="button"
        disabled={disabled}
        onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING_CONFIG))}
        onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
        {...pressableProps}
      />
    </Animated.View>
  );
}
