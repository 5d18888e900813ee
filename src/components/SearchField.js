import { Searchbar } from 'react-native-paper';
import { COLORS } from '../styles/tokens';
import { MAX_FONT_SCALE } from './AppText';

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
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={COLORS.mutedForeground}
      style={BAR_STYLE}
      inputStyle={INPUT_STYLE}
      onChangeText={onChangeText}
    />
  );
}
