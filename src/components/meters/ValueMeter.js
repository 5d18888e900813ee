import MeterFrame from './MeterFrame';
import MeterLabel, { LABEL_HEIGHT } from './MeterLabel';
import MeterValue from './MeterValue';
import { useMeterColors } from './useMeterColors';

export const VALUE_METER_MIN_SIZE = { width: 88, height: 52 };

export default function ValueMeter({
  label,
  caption,
  value,
  unit = '',
  sizingText,
  tone,
  description = `${label}: ${value} ${unit}`.trim(),
  width,
  height,
}) {
  const colors = useMeterColors();
  return (
    <MeterFrame description={description} width={width} height={height}>
      {(content) => (
        <>
          <MeterLabel label={label} caption={caption} width={content.width} />
          <MeterValue
            value={value}
            unit={unit}
            sizingText={sizingText}
            color={colors[tone]}
            width={content.width}
            height={content.height - LABEL_HEIGHT}
          />
        </>
      )}
    </MeterFrame>
  );
}
