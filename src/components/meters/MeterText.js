import { Text } from 'react-native';
import { FONTS, TABULAR_FIGURES } from '../../styles/tokens';

// Inter's own line height. A smaller one clips the glyphs on iOS.
export const LINE_HEIGHT_EM = 1.21;

const TEXT_STYLE = { ...TABULAR_FIGURES, fontFamily: FONTS.bold, includeFontPadding: false };

/** One line of a meter. It scales with the meter, not with the system's text size. */
export default function MeterText({ fontSize, color, style, children }) {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[TEXT_STYLE, { fontSize, color, lineHeight: fontSize * LINE_HEIGHT_EM }, style]}
    >
      {children}
    </Text>
  );
}
