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

export const MAX_FONT_SCALE = 1.5;

// Large styles, and the labels of controls that share a line, grow less than body text.
const MAX_VARIANT_FONT_SCALES = {
  display: 1.1,
  title: 1.1,
  headline: 1.2,
  heading: 1.35,
  button: 1.3,
  chip: 1.3,
  tag: 1.25,
  label: 1.25,
};

export default function AppText({
  variant = 'body',
  tone,
  className = '',
  maxFontSizeMultiplier = MAX_VARIANT_FONT_SCALES[variant] ?? MAX_FONT_SCALE,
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
