import { View } from 'react-native';
import { useTranslator } from '../../hooks/useSettings';
import MeterFrame from '../meters/MeterFrame';
import { LABEL_HEIGHT } from '../meters/MeterLabel';
import MeterText from '../meters/MeterText';
import MeterValue from '../meters/MeterValue';
import TargetRow, { TargetSymbol } from '../meters/TargetRow';
import { useMeterColors } from '../meters/useMeterColors';
import ValueMeter from '../meters/ValueMeter';

// A narrower meter has no room for the distance.
const MIN_ROW_WIDTH = 170;

const ARROW_SIZE = 16;
const LABEL_FONT_SIZE = 10;

/** `name` is null without a field. needsLabel says that `value` is no plain arrival height. */
export default function BestLandingMeter({ label, name, width, height, ...values }) {
  const t = useTranslator();
  const colors = useMeterColors();
  const { arrivalLabel, value, unit, tone, needsLabel, distanceValue, distanceUnit } = values;
  const fullLabel = t('landingFields.meter.name');
  const symbol = { arrowDeg: values.arrowDeg, arrowTone: tone, icon: 'flag-outline' };
  if (name === null) {
    return <ValueMeter label={label} value={value} width={width} height={height} />;
  }
  if (width >= MIN_ROW_WIDTH) {
    const columns = [
      { label: name, value: distanceValue, unit: distanceUnit },
      { label: arrivalLabel, value, unit, tone },
    ];
    return (
      <TargetRow label={fullLabel} columns={columns} {...symbol} width={width} height={height} />
    );
  }
  return (
    <MeterFrame
      description={`${fullLabel}: ${name}, ${arrivalLabel} ${value} ${unit}`}
      width={width}
      height={height}
    >
      {(content) => (
        <>
          <View className="flex-row items-center gap-0.5" style={{ height: LABEL_HEIGHT }}>
            <View className="flex-1">
              <MeterText fontSize={LABEL_FONT_SIZE} color={colors.muted}>
                {(needsLabel ? arrivalLabel : name).toUpperCase()}
              </MeterText>
            </View>
            <TargetSymbol {...symbol} size={ARROW_SIZE} />
          </View>
          <MeterValue
            value={value}
            unit={unit}
            sizingText="+000"
            color={colors[tone]}
            width={content.width}
            height={content.height - LABEL_HEIGHT}
          />
        </>
      )}
    </MeterFrame>
  );
}
