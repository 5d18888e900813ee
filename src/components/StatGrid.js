import { View } from 'react-native';
import { TABULAR_FIGURES } from '../styles/tokens';
import AppText from './AppText';

// Beyond this, a value and its unit would not fit a third of a phone's width.
const MAX_UNIT_FONT_SCALE = 1.2;

/**
 * Labelled figures, three to a line. Each of `stats` is `{ label, value, unit }`. With isSpread they
 * take the widths that they need, and not equal ones.
 */
export default function StatGrid({ stats, isSpread = false }) {
  return (
    <View className={`flex-row flex-wrap gap-y-3 ${isSpread ? 'justify-between' : ''}`}>
      {stats.map(({ label, value, unit = '' }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value} ${unit}`.trim()}
          className={`justify-between pr-1 ${isSpread ? '' : 'w-1/3'}`}
        >
          <AppText variant="label">{label}</AppText>
          <View className="flex-row flex-wrap items-baseline gap-x-1">
            <AppText variant="headline" style={TABULAR_FIGURES}>
              {value}
            </AppText>
            <AppText variant="secondary" maxFontSizeMultiplier={MAX_UNIT_FONT_SCALE}>
              {unit}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
