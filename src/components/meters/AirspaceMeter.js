import { View } from 'react-native';
import { useSetting } from '../../hooks/useSettings';
import { AIRSPACE_COLORS } from '../../styles/airspaceColors';
import { COLORS } from '../../styles/tokens';
import MeterFrame from './MeterFrame';
import MeterLabel, { LABEL_HEIGHT } from './MeterLabel';
import MeterText from './MeterText';
import MeterValue from './MeterValue';
import { estimateTextWidth } from './textWidth';
import { useMeterColors } from './useMeterColors';

const NOTE_HEIGHT = 17;
const MIN_NOTE_FONT_SIZE = 8.5;
const MAX_NOTE_FONT_SIZE = 12;

/** A name that is too long even at the smallest size is cut off at a readable one instead. */
function calculateNoteFontSize(note, width) {
  const fittingSize = width / estimateTextWidth(note);
  return fittingSize < MIN_NOTE_FONT_SIZE
    ? MAX_NOTE_FONT_SIZE
    : Math.min(fittingSize, MAX_NOTE_FONT_SIZE);
}

/** A value with an optional `note` under it: an airspace's name, or why the value is unknown. */
export default function AirspaceMeter({
  label,
  value,
  unit = '',
  sizingText,
  note = '',
  isAlarming = false,
  width,
  height,
}) {
  const colors = useMeterColors();
  const alarmColor = useSetting('sunlightMeters') ? AIRSPACE_COLORS.restricted.line : COLORS.danger;
  const noteHeight = note === '' ? 0 : NOTE_HEIGHT;
  const description = [`${label}: ${value} ${unit}`.trim(), note].filter(Boolean).join(', ');
  return (
    <MeterFrame description={description} width={width} height={height}>
      {(content) => (
        <>
          <MeterLabel label={label} width={content.width} />
          <View>
            <MeterValue
              value={value}
              unit={unit}
              sizingText={sizingText}
              color={isAlarming ? alarmColor : undefined}
              width={content.width}
              height={content.height - LABEL_HEIGHT - noteHeight}
            />
            {note !== '' && (
              <MeterText
                fontSize={calculateNoteFontSize(note, content.width)}
                color={colors.muted}
                style={{ height: NOTE_HEIGHT }}
              >
                {note}
              </MeterText>
            )}
          </View>
        </>
      )}
    </MeterFrame>
  );
}
