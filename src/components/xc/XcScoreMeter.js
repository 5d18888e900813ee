import { View } from 'react-native';
import { useTranslator } from '../../hooks/useSettings';
import MeterFrame from '../meters/MeterFrame';
import MeterLabel, { LABEL_HEIGHT } from '../meters/MeterLabel';
import MeterText, { LINE_HEIGHT_EM } from '../meters/MeterText';
import MeterValue from '../meters/MeterValue';
import { estimateTextWidth } from '../meters/textWidth';
import { useMeterColors } from '../meters/useMeterColors';

const MAX_DETAIL_FONT_SIZE = 13;
const MIN_DETAIL_FONT_SIZE = 10.5;
const DETAIL_HEIGHT = MAX_DETAIL_FONT_SIZE * LINE_HEIGHT_EM + 3;
const DISTANCE_WIDTH_FRACTION = 0.36;
const MAX_DISTANCE_WIDTH = 92;
const MAX_DISTANCE_HEIGHT = 30;
const MIN_LABELED_ROW_HEIGHT = 38;
const MIN_DETAILED_HEIGHT = 62;
const COLUMN_GAP = 12;
const SEPARATOR = ' · ';

/** Joins as many of `details` as fit `width` at a readable size. */
function fitDetails(details, width) {
  const text = details.join(SEPARATOR);
  const fontSize = Math.min(MAX_DETAIL_FONT_SIZE, width / estimateTextWidth(text));
  return fontSize >= MIN_DETAIL_FONT_SIZE || details.length === 1
    ? { text, fontSize }
    : fitDetails(details.slice(0, -1), width);
}

/** The points and the scoring distance, above a line of details that a low meter omits. */
export default function XcScoreMeter({ label, points, width, height, ...values }) {
  const t = useTranslator();
  const colors = useMeterColors();
  const { distanceValue, distanceUnit } = values;
  const details = [values.legs, values.speed, values.daylight].filter(Boolean);
  const unit = t('xc.points');
  const description = [
    `${label}: ${points} ${unit}`,
    `${distanceValue} ${distanceUnit}`,
    ...details,
  ];

  function renderContent(content) {
    const hasDetails = content.height >= MIN_DETAILED_HEIGHT && details.length > 0;
    const rowHeight = content.height - LABEL_HEIGHT - (hasDetails ? DETAIL_HEIGHT : 0);
    const distanceWidth = Math.min(MAX_DISTANCE_WIDTH, content.width * DISTANCE_WIDTH_FRACTION);
    const hasDistanceLabel = rowHeight >= MIN_LABELED_ROW_HEIGHT;
    const distanceHeight = rowHeight - (hasDistanceLabel ? LABEL_HEIGHT : 0);
    const detail = hasDetails && fitDetails(details, content.width);
    return (
      <>
        <MeterLabel label={label} caption={t('xc.score.estimate')} width={content.width} />
        <View className="flex-row items-end justify-between" style={{ height: rowHeight }}>
          <MeterValue
            value={points}
            unit={unit}
            sizingText="00.0"
            width={content.width - distanceWidth - COLUMN_GAP}
            height={rowHeight}
          />
          <View style={{ width: distanceWidth, marginBottom: hasDistanceLabel ? 3 : 0 }}>
            {hasDistanceLabel && (
              <MeterLabel label={t('soaring.score.distance')} width={distanceWidth} />
            )}
            <MeterValue
              value={distanceValue}
              unit={distanceUnit}
              width={distanceWidth}
              height={Math.min(MAX_DISTANCE_HEIGHT, distanceHeight)}
            />
          </View>
        </View>
        {detail && (
          <View style={{ height: DETAIL_HEIGHT }}>
            <MeterText fontSize={detail.fontSize} color={colors.muted}>
              {detail.text}
            </MeterText>
          </View>
        )}
      </>
    );
  }

  return (
    <MeterFrame description={description.join(', ')} width={width} height={height}>
      {renderContent}
    </MeterFrame>
  );
}
