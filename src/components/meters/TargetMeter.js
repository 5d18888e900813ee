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
const GAP = 10;
const ROW_GAP = 4;
const LABEL_FONT_SIZE = 11;
const MIN_COLUMN_WIDTH = 70;
const MAX_STATUS_HEIGHT = 24;

// Limits the values' height to what the narrowest column fits, so that all have the same size.
const VALUE_HEIGHT_PER_WIDTH = 0.45;

// A meter at least this high, in points and relative to its width, gives the distance its own row.
const MIN_STACKED_HEIGHT = 104;
const MIN_STACKED_ASPECT = 0.34;
const DISTANCE_ROW_FRACTION = 0.56;

/** An arrow to the target, and its name, distance, time and arrival height, as far as they fit. */
export default function TargetMeter({ label, width, height, name, isFinished, ...values }) {
  const t = useTranslator();
  // `weight` is the relative width of a column.
  const columns = [
    { label: name, value: values.distanceValue, unit: values.distanceUnit, weight: 1.45 },
    { label: t('routes.meters.time'), value: values.timeValue, unit: values.timeUnit, weight: 1 },
  ];
  if (isAirTransport(useSetting('transport'))) {
    const { arrivalValue: value, arrivalUnit: unit } = values;
    columns.push({ label: t('routes.meters.arrival'), value, unit, weight: 1.25 });
  }
  const hasTarget = name !== null;
  const isStacked = hasTarget && height >= Math.max(MIN_STACKED_HEIGHT, width * MIN_STACKED_ASPECT);
  const status = t(isFinished ? 'routes.guidance.finished' : 'routes.guidance.noRoute');
  const figures = columns.map((column) => `${column.label} ${column.value} ${column.unit}`);

  function renderContent(content) {
    const rowHeight = content.height * (isStacked ? DISTANCE_ROW_FRACTION : 1);
    const symbolSize = Math.min(rowHeight * 0.62, content.width * 0.2);
    const textWidth = content.width - symbolSize - GAP;
    return (
      <>
        <View className="flex-row items-center" style={{ height: rowHeight, gap: GAP }}>
          <TargetSymbol arrowDeg={values.arrowDeg} isFinished={isFinished} size={symbolSize} />
          {hasTarget ? (
            <TargetColumns
              columns={isStacked ? columns.slice(0, 1) : columns}
              width={textWidth}
              height={rowHeight}
            />
          ) : (
            <TargetColumn
              label={label}
              value={status}
              width={textWidth}
              valueHeight={Math.min(rowHeight - LABEL_HEIGHT, MAX_STATUS_HEIGHT)}
            />
          )}
        </View>
        {isStacked && (
          <TargetColumns
            columns={columns.slice(1)}
            width={content.width}
            height={content.height - rowHeight - ROW_GAP}
          />
        )}
      </>
    );
  }

  return (
    <MeterFrame
      description={`${label}: ${hasTarget ? figures.join(', ') : status}`}
      width={width}
      height={height}
    >
      {renderContent}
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
  const totalWidth = width - (visibleColumns.length - 1) * GAP;
  const totalWeight = sum(visibleColumns, (column) => column.weight);
  const widths = visibleColumns.map((column) => (totalWidth * column.weight) / totalWeight);
  const valueHeight = Math.min(height - LABEL_HEIGHT, Math.min(...widths) * VALUE_HEIGHT_PER_WIDTH);
  return (
    <View className="flex-row" style={{ gap: GAP }}>
      {visibleColumns.map((column, index) => (
        <TargetColumn key={index} {...column} width={widths[index]} valueHeight={valueHeight} />
      ))}
    </View>
  );
}

function TargetColumn({ label, value, unit, width, valueHeight }) {
  const colors = useMeterColors();
  return (
    <View style={{ width }}>
      <MeterText fontSize={LABEL_FONT_SIZE} color={colors.muted}>
        {label.toUpperCase()}
      </MeterText>
      <View className="justify-end" style={{ height: valueHeight }}>
        <MeterValue value={value} unit={unit} width={width} height={valueHeight} />
      </View>
    </View>
  );
}
