import { ActivityIndicator } from 'react-native';
import { COLORS } from '../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';
import SpringPressable from './SpringPressable';

const VARIANTS = {
  primary: { classes: 'bg-accent', tone: 'onAccent' },
  secondary: { classes: 'bg-control', tone: 'foreground' },
  dark: { classes: 'bg-panel', tone: 'foreground' },
  danger: { classes: 'bg-danger', tone: 'onAccent' },
  text: { classes: '', tone: 'accent' },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  disabled = false,
  maxFontSizeMultiplier,
  ...pressableProps
}) {
  const { classes, tone } = VARIANTS[variant];
  const heightClass = isCompact ? 'min-h-[44px]' : 'min-h-[52px]';
  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={`min-w-[64px] flex-row items-center justify-center gap-2 rounded-full px-4 py-1 ${heightClass} ${classes}`}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator color={COLORS[tone]} />}
      {icon && !isBusy && <Icon name={icon} size={20} tone={tone} />}
      <AppText
        variant={isCompact ? 'chip' : 'button'}
        tone={tone}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}
