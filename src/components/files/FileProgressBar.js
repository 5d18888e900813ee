import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

const BAR_STYLE = { height: 6, borderRadius: 3 };

/** `fraction` is from 0 to 1, or null while it is unknown. */
export default function FileProgressBar({ label, fraction, color }) {
  return (
    <View className="h-1.5">
      <ProgressBar
        aria-label={label}
        color={color}
        indeterminate={fraction === null}
        progress={fraction ?? 0}
        style={BAR_STYLE}
      />
    </View>
  );
}
