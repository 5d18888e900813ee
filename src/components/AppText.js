import { Text } from 'react-native';
import { TEXT_TONE_CLASSES } from '../styles/tones';

const VARIANTS = {
  display: { classes: 'font-bold text-[38px] tracking-[-1.2px]', tone: 'foreground' },
  title: { classes: 'font-bold text-[26px] tracking-[-0.7px]', tone: 'foreground' },
  headline: { classes: 'font-bold text-[22px] tracking-[-0.5px]', tone: 'foreground' },
  heading: { classes: 'font-semibold text-[18px]', tone: 'foreground' },
  button: { classes: 'font-bold text-[16px]', tone: 'foreground' },
  rowTitle: { classes: 'font-semibold text-[15px]', tone: 'foreground' },
  body: { classes: 'font-regular text-[15px] leading-[21px]', tone: 'foreground' },
  chip: { classes: 'font-bold text-[13px]', tone: 'foreground' },
  secondary: { classes: 'font-regular text-[13px]', tone: 'mutedForeground' },
  section: { classes: 'font-bold text-[12px] uppercase tracking-[1.2px]', tone: 'mutedForeground' },
  tag: { classes: 'font-bold text-[12px]', tone: 'foreground' },
  label: { classes: 'font-bold text-[11px] uppercase tracking-[0.6px]', tone: 'mutedForeground' },
};

const MAX_FONT_SCALE = 1.5;

export default function AppText({
  variant = 'body',
  tone,
  className = '',
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  ...textProps
}) {
  const { classes, tone: defaultTone } = VARIANTS[variant];
  return (
    <Text
      className={`${classes} ${TEXT_TONE_CLASSES[tone ?? defaultTone]} ${className}`}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...textProps}
    />
  );
}
