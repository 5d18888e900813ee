import { View } from 'react-native';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';

const USUAL_RADII_M = [100, 200, 400, 1000, 2000, 3000, 5000];

/** The usual radii, and a last chip that calls onOther and shows any other radiusM. */
export default function RadiusChips({ radiusM, onSelect, onOther }) {
  const t = useTranslator();
  const { formatRadius } = useFormatter();
  const isOther = radiusM !== null && !USUAL_RADII_M.includes(radiusM);
  return (
    <View
      role="radiogroup"
      aria-label={t('tasks.editor.radius')}
      className="flex-row flex-wrap gap-1.5"
    >
      {USUAL_RADII_M.map((valueM) => (
        <Chip
          key={valueM}
          label={formatRadius(valueM).text}
          isSelected={valueM === radiusM}
          onPress={() => onSelect(valueM)}
        />
      ))}
      <Chip
        label={isOther ? formatRadius(radiusM).text : t('tasks.editor.otherRadius')}
        isSelected={isOther}
        onPress={onOther}
      />
    </View>
  );
}

function Chip({ label, isSelected, onPress }) {
  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      className={`min-h-11 w-[22%] grow items-center justify-center rounded-[13px] active:opacity-70 ${isSelected ? 'bg-accent' : 'bg-control'}`}
      onPress={onPress}
    >
      <AppText variant="chip" tone={isSelected ? 'onAccent' : 'foreground'} numberOfLines={1}>
        {label}
      </AppText>
    </AppPressable>
  );
}
