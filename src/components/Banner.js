import { View } from 'react-native';
import { useLayoutSize } from '../hooks/useLayoutSize';
import AppText from './AppText';
import Icon from './Icon';
import SpringPressable from './SpringPressable';

const TONES = {
  info: { surface: 'bg-card', textTone: 'foreground', iconTone: 'accent', button: 'bg-outline' },
  warning: {
    surface: 'bg-warning',
    textTone: 'onAccent',
    iconTone: 'onAccent',
    button: 'bg-panel',
  },
  success: {
    surface: 'bg-success',
    textTone: 'onAccent',
    iconTone: 'onAccent',
    button: 'bg-panel',
  },
  danger: { surface: 'bg-danger', textTone: 'onAccent', iconTone: 'onAccent', button: 'bg-panel' },
};

// A narrower banner, or one whose only text is longer, has no icon and a smaller title.
const MIN_FULL_WIDTH = 290;
const MAX_FULL_TITLE_LENGTH = 34;
const MAX_SHORT_LABEL_LENGTH = 3;

// Larger system text would make a banner cover the map.
const MAX_FONT_SCALE = 1.15;
const SHARED_ROW_STYLE = { flexGrow: 1 };

/**
 * A non-modal notice. Each of `actions` is `{ label, icon, disabled, onPress }`; one is beside the text,
 * and several are below it.
 */
export default function Banner({
  tone = 'warning',
  icon = 'warning',
  title,
  message,
  actions = [],
}) {
  const { surface, textTone, iconTone, button } = TONES[tone];
  const [size, handleLayout] = useLayoutSize();
  const isNarrow = size !== null && size.width < MIN_FULL_WIDTH;
  const isSentence = !message && title.length > MAX_FULL_TITLE_LENGTH;
  const isCompact = isNarrow || isSentence;
  const isInline = actions.length <= 1;
  const hasLargeLabels =
    (!isCompact && !isInline) ||
    actions.every(({ label }) => label.length <= MAX_SHORT_LABEL_LENGTH);
  const textProps = { tone: textTone, maxFontSizeMultiplier: MAX_FONT_SCALE };
  const buttons = actions.map(({ label, icon: actionIcon, ...pressableProps }) => (
    <SpringPressable
      key={label}
      style={isInline ? null : SHARED_ROW_STYLE}
      className={`h-[52px] min-w-[56px] flex-row items-center justify-center gap-1.5 rounded-full px-3 ${button}`}
      {...pressableProps}
    >
      {actionIcon && <Icon name={actionIcon} size={18} />}
      <AppText variant={hasLargeLabels ? 'button' : 'chip'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </SpringPressable>
  ));
  return (
    <View role="alert" className={`gap-1 rounded-meter p-2 ${surface}`} onLayout={handleLayout}>
      <View className="flex-row items-center gap-2 pl-1">
        {!isCompact && <Icon name={icon} size={24} tone={iconTone} />}
        <View className="flex-1">
          <AppText variant={isCompact ? 'chip' : 'button'} {...textProps}>
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText variant={isCompact ? 'secondary' : 'tag'} {...textProps}>
              {message}
            </AppText>
          )}
        </View>
        {isInline && buttons}
      </View>
      {!isInline && <View className="flex-row flex-wrap gap-1.5">{buttons}</View>}
    </View>
  );
}
