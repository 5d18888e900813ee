import { Searchbar } from 'react-native-paper';
import { COLORS } from '../styles/tokens';

const BAR_STYLE = { backgroundColor: COLORS.control };
const INPUT_STYLE = { minHeight: 48, color: COLORS.foreground };
const MAX_LENGTH = 100;

export default function SearchField({ label, clearLabel, value, onChangeText }) {
  return (
    <Searchbar
      value={value}
      placeholder={label}
      aria-label={label}
      searchAccessibilityLabel={label}
      clearAccessibilityLabel={clearLabel}
      autoCorrect={false}
      maxLength={MAX_LENGTH}
      placeholderTextColor={COLORS.mutedForeground}
      style={BAR_STYLE}
      inputStyle={INPUT_STYLE}
      onChangeText={onChangeText}
    />
  );
}
