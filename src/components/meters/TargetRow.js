import { sum } from 'd3-array';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useSetting } from '../../hooks/useSettings';
import { COLORS } from '../../styles/tokens';
import { clampNumber } from '../../utils/clampNumber';
import Icon from '../Icon';
import MeterFrame from './MeterFrame';
import { LABEL_HEIGHT } from './MeterLabel';
import MeterText from './MeterText';
import MeterValue from './MeterValue';
import { estimateTextWidth } from './textWidth';
import { useMeterColors } from './useMeterColors';

const ARROW_PATH = 'M12 1L19.5 20L12 16L4.5 20Z';
const GAP = 8;
const ROW_GAP = 4;
const MIN_LABEL_FONT_SIZE = 8;
const MAX_LABEL_FONT_SIZE = 11;
const TRUNCATED_LABEL_FONT_SIZE = 10;

// The width of a text is an estimate, so a label that misses by this much can still fit.
const FIT_TOLERANCE = 1;

const MIN_COLUMN_WIDTH = 72;
const MIN_PAIRED_COLUMN_WIDTH = 44;
const MAX_STATUS_HEIGHT = 19;

// Limits the values' height to what the narrowest column fits, so that all have the same size.
const VALUE_HEIGHT_PER_WIDTH = 0.45;

// A meter at least this high, in points and relative to its width, gives the first column its own row.
const MIN_STACKED_HEIGHT = 104;
const MIN_STACKED_ASPECT = 0.34;
const FIRST_ROW_FRACTION = 0.56;

/**
 * A meter with an arrow and up to three `columns`, each `{ label, value, unit, tone, weight }`, where
 * `weight` is the relative width. A narrow meter drops the column with isOptional. With a `status`
 * text, that replaces the columns. arrowDeg is clockwise from straight ahead; while it is null,
 * `icon` takes the arrow's position. arrowTone and each `tone` name a meter color.
 */
export default function TargetRow({ label, columns, status = null, width, height, ...symbol }) {
  const isStacked =
    status === null && height >= Math.max(MIN_STACKED_HEIGHT, width * MIN_STACKED_ASPECT);
  const figures = columns.map((column) =>
    `${column.label} ${column.value} ${column.unit ?? ''}`.trim(),
  );

  function renderContent(content) {
    const rowHeight = content.height * (isStacked ? FIRST_ROW_FRACTION : 1);
    const symbolSize = Math.min(rowHeight * 0.62, content.width * 0.2);
    const textWidth = content.width - symbolSize - GAP;
    return (
      <>
        <View className="flex-row items-center" style={{ height: rowHeight, gap: GAP }}>
          <TargetSymbol {...symbol} size={symbolSize} />
          {status === null ? (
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
      description={`${label}: ${status ?? figures.join(', ')}`}
      width={width}
      height={height}
    >
      {renderContent}
    </MeterFrame>
  );
}

/** Without arrowDeg no arrow is drawn, as it would mislead. */
export function TargetSymbol({ arrowDeg, arrowTone, icon = 'trail-sign-outline', iconTone, size }) {
  const isSunlight = useSetting('sunlightMeters');
  const colors = useMeterColors();
  if (arrowDeg === null) {
    const tone = isSunlight ? 'sunlightMutedForeground' : (iconTone ?? 'mutedForeground');
    return <Icon name={icon} size={size} tone={tone} />;
  }
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={ARROW_PATH}
        fill={colors[arrowTone] ?? (isSunlight ? COLORS.routeLine : COLORS.routeArrow)}
        transform={`rotate(${arrowDeg} 12 12)`}
      />
    </Svg>
  );
}

function selectVisibleColumns(columns, width) {
  if (width >= columns.length * MIN_COLUMN_WIDTH) {
    return columns;
  }
  const requiredColumns = columns.filter(({ isOptional }) => !isOptional);
  const maxCount = width >= 2 * MIN_PAIRED_COLUMN_WIDTH ? 2 : 1;
  return requiredColumns.slice(0, Math.max(maxCount, Math.floor(width / MIN_COLUMN_WIDTH)));
}

function TargetColumns({ columns, width, height }) {
  const visibleColumns = selectVisibleColumns(columns, width);
  const totalWidth = width - (visibleColumns.length - 1) * GAP;
  const totalWeight = sum(visibleColumns, ({ weight = 1 }) => weight);
  const widths = visibleColumns.map(({ weight = 1 }) => (totalWidth * weight) / totalWeight);
  const valueHeight = Math.min(height - LABEL_HEIGHT, Math.min(...widths) * VALUE_HEIGHT_PER_WIDTH);
  return (
    <View className="flex-row" style={{ gap: GAP }}>
      {visibleColumns.map((column, index) => (
        <TargetColumn key={index} {...column} width={widths[index]} valueHeight={valueHeight} />
      ))}
    </View>
  );
}

/** A label shrinks to fit `width`. One that is truncated anyway stays large enough to read. */
function calculateLabelFontSize(text, width) {
  const fittingFontSize = width / estimateTextWidth(text);
  return fittingFontSize < MIN_LABEL_FONT_SIZE - FIT_TOLERANCE
    ? TRUNCATED_LABEL_FONT_SIZE
    : clampNumber(fittingFontSize, MIN_LABEL_FONT_SIZE, MAX_LABEL_FONT_SIZE);
}

function TargetColumn({ label, value, unit, tone, width, valueHeight }) {
  const colors = useMeterColors();
  const labelText = label.toUpperCase();
  const fontSize = calculateLabelFontSize(labelText, width);
  return (
    <View style={{ width }}>
      <View className="justify-center" style={{ height: LABEL_HEIGHT }}>
        <MeterText fontSize={fontSize} color={colors.muted}>
          {labelText}
        </MeterText>
      </View>
      <View className="justify-end" style={{ height: valueHeight }}>
        <MeterValue
          value={value}
          unit={unit}
          color={colors[tone]}
          width={width}
          height={valueHeight}
        />
      </View>
    </View>
  );
}
