import { View } from 'react-native';
import { UNKNOWN_VALUE } from '../../i18n/numberFormat';
import { FONTS } from '../../styles/tokens';
import { clampNumber } from '../../utils/clampNumber';
import MeterText, { LINE_HEIGHT_EM } from './MeterText';
import { estimateTextWidth } from './textWidth';
import { useMeterColors } from './useMeterColors';

const UNIT_GAP = 3;
const UNIT_STYLE = { fontFamily: FONTS.semibold, marginLeft: UNIT_GAP };

const MIN_UNIT_FONT_SIZE = 9;

// The most that a long unit such as ft/min takes from the digits.
const UNIT_WIDTH_FRACTION = 0.26;

/**
 * A value and its unit, as large as fits `width` and `height`. The size also fits `sizingText`, so
 * that it stays the same while the number of digits changes.
 */
export default function MeterValue({ value, unit = '', sizingText = '', color, width, height }) {
  const colors = useMeterColors();
  const unitWidthEm = estimateTextWidth(unit);
  const valueWidthEm = Math.max(estimateTextWidth(value), estimateTextWidth(sizingText));
  const maxFontSize = height / LINE_HEIGHT_EM;
  const spareWidth = width - UNIT_GAP - valueWidthEm * maxFontSize;
  const maxUnitWidth = Math.max(spareWidth, width * UNIT_WIDTH_FRACTION);
  const unitFontSize = clampNumber(
    Math.min(height * 0.3, maxUnitWidth / unitWidthEm),
    MIN_UNIT_FONT_SIZE,
    Math.max(13, height * 0.18),
  );
  const valueWidth = width - UNIT_GAP - unitWidthEm * unitFontSize;
  const fontSize = Math.max(1, Math.floor(Math.min(maxFontSize, valueWidth / valueWidthEm)));
  const valueColor = value === UNKNOWN_VALUE ? colors.muted : (color ?? colors.foreground);
  return (
    <View className="flex-row items-baseline">
      <MeterText fontSize={fontSize} color={valueColor}>
        {value}
      </MeterText>
      <MeterText fontSize={unitFontSize} color={colors.muted} style={UNIT_STYLE}>
        {unit}
      </MeterText>
    </View>
  );
}
