import { max } from 'd3-array';
import { View } from 'react-native';
import { UNKNOWN_VALUE } from '../../i18n/numberFormat';
import { FONTS } from '../../styles/tokens';
import { clampNumber } from '../../utils/clampNumber';
import MeterText, { LINE_HEIGHT_EM } from './MeterText';
import { estimateTextWidth } from './textWidth';
import { useMeterColors } from './useMeterColors';

const DESCENT_EM = 0.24;
const UNIT_GAP = 3;
const UNIT_STYLE = { fontFamily: FONTS.semibold };
const MIN_UNIT_FONT_SIZE = 9;

// A renderer may round each glyph's advance to a whole pixel, and a value must never be truncated.
const MAX_GLYPH_ROUNDING = 0.5;

// Up to this size, digits grow into the empty space that their line has above them.
const SMALL_FONT_SIZE = 28;

// The most that a unit takes from the digits. A longer one, such as ft/min, is written as a fraction.
const UNIT_WIDTH_FRACTION = 0.26;
const MAX_SHORT_UNIT_LENGTH = 4;

function calculateTypography({ value, unit, sizingText, width, height }) {
  const valueWidthEm = Math.max(estimateTextWidth(value), estimateTextWidth(sizingText));
  const maxFontSize = Math.max(height / LINE_HEIGHT_EM, Math.min(height, SMALL_FONT_SIZE));
  const spareWidth = width - UNIT_GAP - valueWidthEm * maxFontSize;
  const maxUnitWidth = Math.max(spareWidth, width * UNIT_WIDTH_FRACTION);
  const maxUnitFontSize = clampNumber(
    height * 0.3,
    MIN_UNIT_FONT_SIZE,
    Math.max(13, height * 0.18),
  );

  const isFraction =
    unit.length > MAX_SHORT_UNIT_LENGTH && estimateTextWidth(unit) * maxUnitFontSize > maxUnitWidth;
  const unitLines = isFraction ? unit.split('/') : [unit];
  const unitWidthEm = max(unitLines, estimateTextWidth);
  const unitFontSize = clampNumber(maxUnitWidth / unitWidthEm, MIN_UNIT_FONT_SIZE, maxUnitFontSize);

  const roundingWidth = Math.max(value.length, sizingText.length) * MAX_GLYPH_ROUNDING;
  const valueWidth = width - UNIT_GAP - unitWidthEm * unitFontSize - roundingWidth;
  const fontSize = Math.floor(clampNumber(valueWidth / valueWidthEm, 1, maxFontSize));
  return { fontSize, maxFontSize, unitFontSize, unitLines };
}

/**
 * A value and its unit, as large as fits `width` and `height`. The size also fits `sizingText`, so
 * that it stays the same while the number of digits changes.
 */
export default function MeterValue({ value, unit = '', sizingText = '', color, width, height }) {
  const colors = useMeterColors();
  const typography = calculateTypography({ value, unit, sizingText, width, height });
  const isUnknown = value === UNKNOWN_VALUE;
  const fontSize = isUnknown ? Math.min(typography.fontSize, SMALL_FONT_SIZE) : typography.fontSize;
  // Meters of one height share a baseline, whatever the size of their digits.
  const marginBottom = (typography.maxFontSize - fontSize) * DESCENT_EM;
  const marginTop = Math.min(0, height - fontSize * LINE_HEIGHT_EM - marginBottom);
  const [numerator, denominator] = typography.unitLines.map((line) => (
    <MeterText
      key={line}
      fontSize={typography.unitFontSize}
      color={colors.muted}
      style={UNIT_STYLE}
    >
      {line}
    </MeterText>
  ));
  return (
    <View
      className={`flex-row ${denominator ? 'items-center' : 'items-baseline'}`}
      style={{ gap: UNIT_GAP, marginTop, marginBottom }}
    >
      <MeterText
        fontSize={fontSize}
        color={isUnknown ? colors.muted : (color ?? colors.foreground)}
      >
        {value}
      </MeterText>
      {denominator ? (
        <View className="items-center">
          {numerator}
          <View className="h-px self-stretch" style={{ backgroundColor: colors.muted }} />
          {denominator}
        </View>
      ) : (
        numerator
      )}
    </View>
  );
}
