import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { COLORS } from '../styles/tokens';

const TRACK_COLORS = { false: COLORS.outline, true: COLORS.accent };

/** Shows the state of the pressable around it, which has the role "switch" and takes the touches. */
export default function SwitchIndicator({ value }) {
  return (
    <View aria-hidden pointerEvents="none">
      <Switch value={value} trackColor={TRACK_COLORS} thumbColor={COLORS.white} />
    </View>
  );
}
