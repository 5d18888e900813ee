import { useIsFocused } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Icon from '../../../components/Icon';
import { BUTTON_SIZE } from '../../../domain/layout/flyFrame';
import { insetRect } from '../../../domain/layout/rects';
import { useBackButton } from '../../../hooks/useBackButton';
import { useTranslator } from '../../../hooks/useSettings';
import { COLORS } from '../../../styles/tokens';
import { getRectStyle } from '../rectStyle';
import Chip from './Chip';

const HOLD_MILLIS = 1200;
const HOLD_TIMING = {
  duration: HOLD_MILLIS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};
const PROGRESS_STYLE = {
  position: 'absolute',
  bottom: 0,
  width: BUTTON_SIZE,
  backgroundColor: COLORS.foreground,
};

/** Takes every touch and Android's back button, until its own button is held. `rect` is the bar's. */
export default function TouchLock({ rect, gap, onUnlock }) {
  const t = useTranslator();
  const progress = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({ height: progress.get() * BUTTON_SIZE }));
  useBackButton(() => {}, useIsFocused());

  return (
    <View collapsable={false} className="absolute inset-0">
      <View
        className="flex-row items-center justify-end"
        style={[getRectStyle(insetRect(rect, { right: BUTTON_SIZE + gap })), { gap }]}
      >
        <Chip text={t('fly.holdToUnlock')} />
        <Pressable
          role="button"
          aria-label={t('fly.holdToUnlock')}
          className="h-[52px] w-[52px] items-center justify-center overflow-hidden rounded-mapButton bg-accent"
          delayLongPress={HOLD_MILLIS}
          onPressIn={() => progress.set(withTiming(1, HOLD_TIMING))}
          onPressOut={() => progress.set(0)}
          onLongPress={onUnlock}
        >
          <Animated.View style={[PROGRESS_STYLE, progressStyle]} />
          <Icon name="lock-closed" size={24} tone="onAccent" />
        </Pressable>
      </View>
    </View>
  );
}
