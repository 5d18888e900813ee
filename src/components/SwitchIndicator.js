import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { COLORS } from '../styles/tokens';

const TRACK_COLORS = { true: COLORS.accent, false: COLORS.outline };

/** Shows the state of the pressable around it, which has the role "switch" and takes the touches. */
export default function SwitchIndicator({ value }) {
  return (
    <View aria-hidden pointerEvents="none">
      <Switch
        value={value}
        color={COLORS.white}
        thumbColor={COLORS.white}
        trackColor={TRACK_COLORS}
        ios_backgroundColor={COLORS.outline}
      />
    </View>
  );
}
