import { View } from 'react-native';
import { FONTS } from '../../styles/tokens';
import { clampNumber } from '../../utils/clampNumber';
import MeterText, { LINE_HEIGHT_EM } from './MeterText';
import { estimateTextWidth } from './textWidth';
import { useMeterColors } from './useMeterColors';

const UNIT_GAP = 3;
const UNIT_STYLE = { fontFamily: FONTS.semibold, marginLeft: UNIT_GAP };

/**
 * A value and its unit, as large as fits `width` and `height`. The size also fits `sizingText`, so
 * that it stays the same while the number of digits changes.
 */
export default function MeterValue({ value, unit = '', sizingText = '', color, width, height }) {
  const colors = useMeterColors();
  const unitFontSize = clampNumber(Math.min(height * 0.36, width * 0.14), 9, 16);
  const valueWidth = width - estimateTextWidth(unit) * unitFontSize - UNIT_GAP;
  const valueWidthEm = Math.max(estimateTextWidth(value), estimateTextWidth(sizingText));
  const fontSize = Math.max(
    1,
    Math.floor(Math.min(height / LINE_HEIGHT_EM, valueWidth / valueWidthEm)),
  );
  return (
    <View className="flex-row items-baseline">
      <MeterText fontSize={fontSize} color={color ?? colors.foreground}>
        {value}
      </MeterText>
      <MeterText fontSize={unitFontSize} color={colors.muted} style={UNIT_STYLE}>
        {unit}
      </MeterText>
    </View>
  );
}
