import { View } from 'react-native';
import { useTranslator } from '../../hooks/useSettings';
import MeterFrame from '../meters/MeterFrame';
import MeterLabel, { LABEL_HEIGHT } from '../meters/MeterLabel';
import MeterText from '../meters/MeterText';
import MeterValue from '../meters/MeterValue';
import TargetRow, { TargetSymbol } from '../meters/TargetRow';
import { useMeterColors } from '../meters/useMeterColors';
import ValueMeter from '../meters/ValueMeter';

// A narrower meter has no room for both the name and the distance.
const MIN_ROW_WIDTH = 240;

const ARROW_SIZE = 16;
const ARROW_GAP = 2;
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

  const arrow = <TargetSymbol {...symbol} size={ARROW_SIZE} />;
  const renderValue = (content, valueWidth) => (
    <MeterValue
      value={value}
      unit={unit}
      sizingText={needsLabel ? '' : '+000'}
      color={colors[tone]}
      width={valueWidth}
      height={content.height - LABEL_HEIGHT}
    />
  );
  // A name may be truncated. A label explains the value, so it has the whole line.
  const renderNamedContent = (content) => (
    <>
      <View className="flex-row items-center" style={{ height: LABEL_HEIGHT, gap: ARROW_GAP }}>
        <View className="flex-1">
          <MeterText fontSize={LABEL_FONT_SIZE} color={colors.muted}>
            {name.toUpperCase()}
          </MeterText>
        </View>
        {arrow}
      </View>
      {renderValue(content, content.width)}
    </>
  );
  const renderLabeledContent = (content) => (
    <>
      <MeterLabel label={arrivalLabel} width={content.width} />
      <View className="flex-row items-center justify-between">
        {renderValue(content, content.width - ARROW_SIZE - ARROW_GAP)}
        {arrow}
      </View>
    </>
  );
  return (
    <MeterFrame
      description={`${fullLabel}: ${name}, ${arrivalLabel} ${value} ${unit}`}
      width={width}
      height={height}
    >
      {needsLabel ? renderLabeledContent : renderNamedContent}
    </MeterFrame>
  );
}
