import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const THUMB_TRAVEL = 20;
const TIMING_CONFIG = { duration: 140 };

/**
 * Shows the state of the pressable around it, which has the role "switch" and takes the touches.
 * Paper's Switch is the system's, whose shape and size differ between iOS and Android.
 */
export default function SwitchIndicator({ value }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, TIMING_CONFIG) }],
  }));
  return (
    <View
      aria-hidden
      className={`w-[50px] flex-row rounded-full p-[3px] ${value ? 'bg-accent' : 'bg-outline/50'}`}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-[24px] w-[24px] rounded-full bg-white" />
      </Animated.View>
    </View>
  );
}
