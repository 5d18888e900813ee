import { View } from 'react-native';
import AppText from '../../components/AppText';
import { TABULAR_FIGURES } from '../../styles/tokens';

/** The main figure of a card. `pressure` is a formatted quantity. */
export default function PressureValue({ pressure }) {
  return (
    <View
      accessible
      role="group"
      aria-label={pressure.text}
      className="flex-row items-baseline gap-1.5"
    >
      <AppText variant="display" style={TABULAR_FIGURES}>
        {pressure.value}
      </AppText>
      <AppText variant="rowTitle" tone="mutedForeground">
        {pressure.unit}
      </AppText>
    </View>
  );
}
