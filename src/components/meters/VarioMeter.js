import { View } from 'react-native';
import { getClimbBandIndex } from '../../domain/instruments/climbBand';
import { CLIMB_COLORS } from '../../styles/tokens';
import { clampNumber } from '../../utils/clampNumber';
import MeterFrame from './MeterFrame';
import MeterLabel, { LABEL_HEIGHT } from './MeterLabel';
import MeterValue from './MeterValue';
import { useMeterColors } from './useMeterColors';

// Top to bottom. A segment covers the 1 m/s that ends at its level.
const SEGMENT_LEVELS = [4, 3, 2, 1, -1, -2, -3, -4];

// Sensor noise alone must not light a segment.
const DEAD_BAND_MS = 0.15;

/** Returns the number of lit segments, negative in sink. */
export function calculateBarLevel(varioMs) {
  const magnitudeMs = Math.abs(varioMs ?? 0);
  return magnitudeMs < DEAD_BAND_MS ? 0 : Math.sign(varioMs) * Math.ceil(magnitudeMs);
}

export default function VarioMeter({ label, caption, barLevel, width, height, ...quantity }) {
  const barWidth = clampNumber(Math.round(Math.min(width * 0.07, height * 0.14)), 7, 22);
  const barGap = Math.round(barWidth * 0.7);
  const description = `${label}: ${quantity.value} ${quantity.unit}`;
  return (
    <MeterFrame description={description} width={width} height={height}>
      {(content) => {
        const textWidth = content.width - barWidth - barGap;
        return (
          <View className="flex-1 flex-row" style={{ gap: barGap }}>
            <ClimbBar barLevel={barLevel} width={barWidth} />
            <View className="justify-between">
              <MeterLabel label={label} caption={caption} width={textWidth} />
              <MeterValue {...quantity} width={textWidth} height={content.height - LABEL_HEIGHT} />
            </View>
          </View>
        );
      }}
    </MeterFrame>
  );
}

function ClimbBar({ barLevel, width }) {
  const colors = useMeterColors();
  return (
    <View className="pb-1" style={{ width, gap: Math.round(width / 6) }}>
      {SEGMENT_LEVELS.map((level) => {
        const isLit = level > 0 ? barLevel >= level : barLevel <= level;
        const litColor = CLIMB_COLORS[getClimbBandIndex(level - Math.sign(level) / 2)];
        return (
          <View
            key={level}
            className="flex-1"
            style={{ borderRadius: width / 5, backgroundColor: isLit ? litColor : colors.control }}
          />
        );
      })}
    </View>
  );
}
