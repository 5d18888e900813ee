import { sum } from 'd3-array';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { isAirTransport } from '../../config/transportTypes';
import { useSetting, useTranslator } from '../../hooks/useSettings';
import { COLORS } from '../../styles/tokens';
import Icon from '../Icon';
import MeterFrame from './MeterFrame';
import { LABEL_HEIGHT } from './MeterLabel';
import MeterText from './MeterText';
import MeterValue from './MeterValue';
import { useMeterColors } from './useMeterColors';

const ARROW_PATH = 'M12 1L19.5 20L12 16L4.5 20Z';
const SYMBOL_GAP = 10;
const COLUMN_GAP = 4;
const LABEL_FONT_SIZE = 11;
const MIN_COLUMN_WIDTH = 70;
const MAX_STATUS_HEIGHT = 24;

// Relative widths of the distance, time and arrival columns; the first one also holds the name.
const COLUMN_WEIGHTS = [1.3, 1, 1.15];

// Limits the values' height to what the narrowest column fits, so that all have the same size.
const VALUE_HEIGHT_PER_WIDTH = 0.4;

/** An arrow to the target, and its name, distance, time and arrival height, as far as they fit. */
export default function TargetMeter({ label, width, height, name, isFinished, ...values }) {
  const t = useTranslator();
  const columns = [
    { label: name, value: values.distanceValue, unit: values.distanceUnit },
    { label: t('routes.meters.time'), value: values.timeValue, unit: values.timeUnit },
  ];
  if (isAirTransport(useSetting('transport'))) {
    const { arrivalValue: value, arrivalUnit: unit } = values;
    columns.push({ label: t('routes.meters.arrival'), value, unit });
  }
  const hasTarget = name !== null;
  const status = t(isFinished ? 'routes.guidance.finished' : 'routes.guidance.noRoute');
  const figures = columns.map((column) => `${column.label} ${column.value} ${column.unit}`);

  return (
    <MeterFrame
      description={`${label}: ${hasTarget ? figures.join(', ') : status}`}
      width={width}
      height={height}
    >
      {(content) => {
        const symbolSize = Math.min(content.height * 0.62, content.width * 0.2);
        const textSize = {
          width: content.width - symbolSize - SYMBOL_GAP,
          height: content.height - LABEL_HEIGHT,
        };
        return (
          <View className="flex-1 flex-row items-center" style={{ gap: SYMBOL_GAP }}>
            <TargetSymbol arrowDeg={values.arrowDeg} isFinished={isFinished} size={symbolSize} />
            {hasTarget ? (
              <TargetColumns columns={columns} {...textSize} />
            ) : (
              <TargetColumn
                label={label}
                value={status}
                width={textSize.width}
                height={Math.min(textSize.height, MAX_STATUS_HEIGHT)}
              />
            )}
          </View>
        );
      }}
    </MeterFrame>
  );
}

/** arrowDeg is clockwise from straight ahead. Without it no arrow is drawn, as it would mislead. */
function TargetSymbol({ arrowDeg, isFinished, size }) {
  const isSunlight = useSetting('sunlightMeters');
  if (isFinished) {
    return <Icon name="flag" size={size} tone={isSunlight ? 'black' : 'success'} />;
  }
  if (arrowDeg === null) {
    const tone = isSunlight ? 'sunlightMutedForeground' : 'mutedForeground';
    return <Icon name="trail-sign-outline" size={size} tone={tone} />;
  }
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={ARROW_PATH}
        fill={isSunlight ? COLORS.routeLine : COLORS.routeArrow}
        transform={`rotate(${arrowDeg} 12 12)`}
      />
    </Svg>
  );
}

function TargetColumns({ columns, width, height }) {
  const visibleColumns = columns.slice(0, Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH)));
  const baseWidth = width / sum(COLUMN_WEIGHTS.slice(0, visibleColumns.length));
  return (
    <View className="flex-row">
      {visibleColumns.map((column, index) => (
        <TargetColumn
          key={index}
          {...column}
          width={baseWidth * COLUMN_WEIGHTS[index]}
          height={Math.min(height, baseWidth * VALUE_HEIGHT_PER_WIDTH)}
        />
      ))}
    </View>
  );
}

function TargetColumn({ label, value, unit, width, height }) {
  const colors = useMeterColors();
  return (
    <View style={{ width, paddingRight: COLUMN_GAP }}>
      <MeterText fontSize={LABEL_FONT_SIZE} color={colors.muted}>
        {label.toUpperCase()}
      </MeterText>
      <View className="justify-end" style={{ height }}>
        <MeterValue value={value} unit={unit} width={width - COLUMN_GAP} height={height} />
      </View>
    </View>
  );
}
