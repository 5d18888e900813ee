import AppText from './AppText';
import Icon from './Icon';
import SpringPressable from './SpringPressable';

const CHIP_STYLE = { maxWidth: '100%', flexShrink: 1 };

/** A small pill that picks a value. trailingIcon is optional. */
export default function Chip({ label, trailingIcon, isSelected = false, ...pressableProps }) {
  const tone = isSelected ? 'onAccent' : 'foreground';
  return (
    <SpringPressable
      aria-label={label}
      style={CHIP_STYLE}
      className={`min-h-[44px] flex-row items-center gap-1 rounded-full px-3 ${isSelected ? 'bg-accent' : 'bg-control'}`}
      {...pressableProps}
    >
      <AppText variant="chip" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
    </SpringPressable>
  );
}
