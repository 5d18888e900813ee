import Icon from './Icon';
import SpringPressable from './SpringPressable';

const VARIANTS = {
  plain: { classes: 'h-11 w-11', tone: 'foreground' },
  large: { classes: 'h-[52px] w-[52px]', tone: 'foreground' },
  header: { classes: 'h-[46px] w-[46px] bg-control', tone: 'accent' },
  map: { classes: 'h-[52px] w-[52px] bg-panel', tone: 'foreground' },
  mapActive: { classes: 'h-[52px] w-[52px] bg-accent', tone: 'onAccent' },
};

export default function IconButton({
  icon,
  iconSet,
  label,
  variant = 'plain',
  tone,
  ...pressableProps
}) {
  const { classes, tone: defaultTone } = VARIANTS[variant];
  // The map must not show through a button.
  const isOpaque = variant === 'map';
  const iconTone = isOpaque && pressableProps.disabled ? 'outline' : (tone ?? defaultTone);
  return (
    <SpringPressable
      aria-label={label}
      isOpaque={isOpaque}
      className={`items-center justify-center rounded-mapButton ${classes}`}
      {...pressableProps}
    >
      <Icon name={icon} iconSet={iconSet} size={24} tone={iconTone} />
    </SpringPressable>
  );
}
