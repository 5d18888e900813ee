import { Pressable, View } from 'react-native';
import AppText from './AppText';

const ACCENT_STYLE = { surface: 'bg-accent', tone: 'onAccent' };
const MUTED_STYLE = { surface: 'bg-outline', tone: 'foreground' };
const UNSELECTED_STYLE = { surface: 'bg-control', tone: 'mutedForeground' };

/** Each of `options` is `{ value, label, isMuted }`. A muted option is selected without the accent. */
export default function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-2xl bg-control p-[3px]">
      {options.map((option) => {
        const isSelected = option.value === value;
        const selectedStyle = option.isMuted ? MUTED_STYLE : ACCENT_STYLE;
        const { surface, tone } = isSelected ? selectedStyle : UNSELECTED_STYLE;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-[44px] min-w-[22%] shrink grow items-center justify-center rounded-[13px] px-1.5 active:opacity-70 ${surface}`}
          >
            <AppText variant="chip" tone={tone} className="text-center">
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
