import { least } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area } from 'd3-shape';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { isGroundLimit } from '../../domain/airspace/altitudeLimits';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import { AIRSPACE_COLORS } from '../../styles/airspaceColors';
import { COLORS } from '../../styles/tokens';
import { clampNumber } from '../../utils/clampNumber';
import { describeLimit, getShortName } from '../../i18n/airspaceText';
import MeterText from '../meters/MeterText';

const LABEL_FONT_SIZE = 11;
const LABEL_CLASSES = 'flex-row gap-[3px] rounded px-[3px]';
const NAME_STYLE = { flexShrink: 1 };
const LIMIT_STYLE = { flexShrink: 0 };

// The rows of the airspace label and of the distances.
const TOP_PADDING = 17;
const BOTTOM_PADDING = 18;
const SIDE_PADDING = 12;
const MIN_MIDDLE_LABEL_WIDTH = 200;

// An outline this far outside the chart is not visible, which leaves an unlimited side open.
const OVERSHOOT = 4;

/** Returns the volume and the limit that lie nearest to altitudeM, among those in view. */
function findLabelledLimit(volumes, altitudeM, [minAltitudeM, maxAltitudeM]) {
  const candidates = volumes.flatMap(({ airspace, limits: [{ floorM, ceilingM }] }) => {
    const isFloor = ceilingM > altitudeM && !isGroundLimit(airspace.floorLimit);
    const limit = isFloor ? airspace.floorLimit : airspace.ceilingLimit;
    const gapM = Math.max(floorM - altitudeM, altitudeM - ceilingM, 0);
    const isInView = floorM <= maxAltitudeM && ceilingM >= minAltitudeM;
    return isInView ? [{ airspace, limit, isFloor, gapM }] : [];
  });
  return least(candidates, ({ gapM }) => gapM) ?? null;
}

/**
 * Draws a result of `buildProfileInSteps`: terrain, airspace and distances. The airspace nearest to
 * referenceAltitudeM is named. `children` receives the scales `{ x, y }` and returns SVG elements.
 * `warning` is a text beside that name. `colors` are those of `useMeterColors`.
 */
export default function ProfileChart({
  profile,
  altitudeRangeM,
  referenceAltitudeM,
  warning = null,
  colors,
  width,
  height,
  children,
}) {
  const formatter = useFormatter();
  const { lengthM, samples, volumes } = profile;
  const x = scaleLinear([0, lengthM], [SIDE_PADDING, width - SIDE_PADDING]);
  const y = scaleLinear(altitudeRangeM, [height - BOTTOM_PADDING, TOP_PADDING]);
  const isSunlight = colors.background === COLORS.white;
  const colorName = isSunlight ? 'line' : 'tint';
  const labelled = findLabelledLimit(volumes, referenceAltitudeM, altitudeRangeM);
  const labelledDistancesM = width >= MIN_MIDDLE_LABEL_WIDTH ? [lengthM / 2, lengthM] : [lengthM];
  const distanceTexts = [
    '0',
    ...labelledDistancesM.map((distanceM) => formatter.formatDistance(distanceM).text),
  ];

  /** The first and the last sample extend through the padding. */
  function getAreaX({ distanceM }) {
    if (distanceM <= 0) {
      return -OVERSHOOT;
    }
    return distanceM >= lengthM - 1 ? width + OVERSHOOT : x(distanceM);
  }

  function getLimitY(altitudeM) {
    return y(clampNumber(altitudeM, y.invert(height + OVERSHOOT), y.invert(-OVERSHOOT)));
  }

  const buildVolumePath = area(
    getAreaX,
    ({ floorM }) => getLimitY(floorM),
    ({ ceilingM }) => getLimitY(ceilingM),
  ).digits(1);
  const buildGroundPath = area(getAreaX, height, ({ elevationM }) => y(elevationM))
    .defined(({ elevationM }) => elevationM !== null)
    .digits(1);

  return (
    <View style={{ width, height }}>
      <Svg width={width} height={height}>
        {volumes.map(({ airspace, limits }, index) => (
          <Path
            key={index}
            d={buildVolumePath(limits)}
            fill={AIRSPACE_COLORS[airspace.category][colorName]}
            fillOpacity={0.2}
            stroke={AIRSPACE_COLORS[airspace.category][colorName]}
            strokeWidth={1.5}
          />
        ))}
        <Path
          d={buildGroundPath(samples) ?? ''}
          fill={isSunlight ? COLORS.mutedForeground : COLORS.outline}
        />
        {children({ x, y })}
      </Svg>
      <View className="absolute left-2.5 right-2.5 top-0.5 flex-row">
        {warning !== null && (
          <View className={LABEL_CLASSES} style={{ backgroundColor: colors.background }}>
            <MeterText fontSize={LABEL_FONT_SIZE} color={colors.warning}>
              {warning}
            </MeterText>
          </View>
        )}
        {labelled && (
          <LimitLabel
            {...labelled}
            color={AIRSPACE_COLORS[labelled.airspace.category][colorName]}
            backgroundColor={colors.background}
          />
        )}
      </View>
      <View className="absolute bottom-0.5 left-3 right-3 flex-row justify-between">
        {distanceTexts.map((text, index) => (
          <MeterText key={index} fontSize={LABEL_FONT_SIZE} color={colors.foreground}>
            {text}
          </MeterText>
        ))}
      </View>
    </View>
  );
}

/** A long name is truncated, and the limit never. */
function LimitLabel({ airspace, limit, isFloor, color, backgroundColor }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const limitText = describeLimit(limit, { formatter, t });
  const textProps = { fontSize: LABEL_FONT_SIZE, color };
  return (
    <View className={`ml-auto shrink ${LABEL_CLASSES}`} style={{ backgroundColor }}>
      <MeterText {...textProps} style={NAME_STYLE}>
        {getShortName(airspace, t)}
      </MeterText>
      <MeterText {...textProps} style={LIMIT_STYLE}>
        {`· ${isFloor ? limitText : t('sideView.ceiling', { limit: limitText })}`}
      </MeterText>
    </View>
  );
}
