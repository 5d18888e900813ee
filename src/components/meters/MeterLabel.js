import { View } from 'react-native';
import MeterText from './MeterText';
import { estimateTextWidth } from './textWidth';
import { useMeterColors } from './useMeterColors';

export const LABEL_HEIGHT = 14;

const MAX_FONT_SIZE = 11.5;
const MIN_CAPTION_FONT_SIZE = 8;
const CAPTION_GAP = 8;

/**
 * A meter's top line: its label, and at the right an optional caption such as the source.
 * The caption is omitted if both together would be too small to read.
 */
export default function MeterLabel({ label, caption = '', width }) {
  const colors = useMeterColors();
  const labelText = label.toUpperCase();
  const sharedFontSize = (width - CAPTION_GAP) / estimateTextWidth(labelText + caption);
  const hasCaption = caption !== '' && sharedFontSize >= MIN_CAPTION_FONT_SIZE;
  const fittingFontSize = hasCaption ? sharedFontSize : width / estimateTextWidth(labelText);
  const fontSize = Math.min(MAX_FONT_SIZE, fittingFontSize);
  return (
    <View className="flex-row items-center justify-between" style={{ width, height: LABEL_HEIGHT }}>
      <MeterText fontSize={fontSize} color={colors.muted}>
        {labelText}
      </MeterText>
      {hasCaption && (
        <MeterText fontSize={fontSize} color={colors.muted}>
          {caption}
        </MeterText>
      )}
    </View>
  );
}
