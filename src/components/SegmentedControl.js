import { Pressable, View } from 'react-native';
import AppText from './AppText';

/** Each of `options` is `{ value, label }`. */
export default function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-2xl bg-control p-[3px]">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-[44px] min-w-[22%] shrink grow items-center justify-center rounded-[13px] px-1.5 active:opacity-70 ${isSelected ? 'bg-accent' : 'bg-control'}`}
          >
            <AppText
              variant="chip"
              tone={isSelected ? 'onAccent' : 'mutedForeground'}
              className="text-center"
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
