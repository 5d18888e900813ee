import { minIndex } from 'd3-array';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { UNIT_SIZES, UNIT_SYSTEMS } from '../../config/units';
import { describeWind } from '../../domain/soaring/wind';
import { estimateWind, listMeasuredAltitudes } from '../../domain/wind/windProfile';
import { useFormatter, useSetting, useTranslator } from '../../hooks/useSettings';
import { clampNumber } from '../../utils/clampNumber';
import AppText from '../AppText';
import MeterFrame from './MeterFrame';
import MeterLabel, { LABEL_HEIGHT } from './MeterLabel';
import MeterText from './MeterText';
import { estimateTextWidth } from './textWidth';
import { useMeterColors } from './useMeterColors';

const ROW_STEPS = { m: 300, ft: 1000 };
const MIN_ROW_HEIGHT = 26;
const MAX_ROW_HEIGHT = 46;
const ROW_PADDING = 5;
const ARROW_PATH = 'M0 -11L8 9L0 5L-8 9Z';

// A wind of this share of the airspeed halves the glide into it.
const STRONG_WIND_SHARE = 0.5;

/** Returns the rowCount altitudes nearest to the pilot's, and which of them the pilot is in. */
function selectRows(altitudesM, { altitudeM, stepM, rowCount }) {
  const nearestIndex = minIndex(altitudesM, (rowM) => Math.abs(rowM - (altitudeM ?? Infinity)));
  const maxFirstIndex = Math.max(0, altitudesM.length - rowCount);
  const firstIndex = clampNumber(nearestIndex - Math.floor(rowCount / 2), 0, maxFirstIndex);
  return altitudesM.slice(firstIndex, firstIndex + rowCount).map((rowM) => ({
    altitudeM: rowM,
    isCurrent: altitudeM !== null && Math.round(altitudeM / stepM) === Math.round(rowM / stepM),
  }));
}

/** The wind at each altitude at which it was measured. The arrows point downwind on the map. */
export default function WindProfileMeter({ label, bands, altitudeM, width, height, ...rowProps }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const colors = useMeterColors();
  const altitudeUnit = UNIT_SYSTEMS[useSetting('units')].altitude;
  const stepM = ROW_STEPS[altitudeUnit] * UNIT_SIZES[altitudeUnit];
  const rowCount = Math.max(1, Math.floor((height - 2 * LABEL_HEIGHT) / MIN_ROW_HEIGHT));
  const rows = selectRows(listMeasuredAltitudes(bands, stepM), { altitudeM, stepM, rowCount }).map(
    (row) => ({ ...row, ...describeWind(estimateWind(bands, row.altitudeM)) }),
  );
  const rowTexts = rows.map((row) =>
    t('glide.meters.windRow', {
      altitude: formatter.formatAltitude(row.altitudeM).text,
      speed: formatter.formatSpeed(row.speedMs).text,
      direction: formatter.formatBearing(row.fromDeg),
    }),
  );
  const emptyText = t('glide.meters.noWind');
  const description = `${label}: ${rows.length === 0 ? emptyText : rowTexts.join('; ')}`;
  return (
    <MeterFrame description={description} width={width} height={height}>
      {(content) => (
        <>
          <MeterLabel label={label} caption={formatter.formatSpeed(0).unit} width={content.width} />
          <View className="flex-1 justify-center">
            {rows.length === 0 && (
              <AppText
                variant="tag"
                allowFontScaling={false}
                className="text-center"
                style={{ color: colors.muted }}
              >
                {emptyText}
              </AppText>
            )}
            {rows.map((row) => (
              <WindRow
                key={row.altitudeM}
                row={row}
                width={content.width}
                height={Math.min(MAX_ROW_HEIGHT, (content.height - LABEL_HEIGHT) / rows.length)}
                {...rowProps}
              />
            ))}
          </View>
        </>
      )}
    </MeterFrame>
  );
}

function WindRow({ row, airspeedMs, mapHeadingDeg, width, height }) {
  const formatter = useFormatter();
  const colors = useMeterColors();
  const isStrong = airspeedMs !== null && row.speedMs >= STRONG_WIND_SHARE * airspeedMs;
  const color = isStrong ? colors.warning : colors.foreground;
  const altitudeText = formatter.formatAltitude(row.altitudeM).value;
  const altitudeWidth = width * 0.4;
  const arrowSize = Math.min(width * 0.21, height * 0.6);
  return (
    <View
      className="flex-row items-center rounded-[10px]"
      style={{
        height,
        marginHorizontal: -ROW_PADDING,
        paddingHorizontal: ROW_PADDING,
        backgroundColor: row.isCurrent ? colors.control : colors.background,
      }}
    >
      <View style={{ width: altitudeWidth }}>
        <MeterText
          fontSize={Math.min(13, altitudeWidth / estimateTextWidth(altitudeText.padStart(4, '0')))}
          color={colors.muted}
        >
          {altitudeText}
        </MeterText>
      </View>
      <Svg width={arrowSize} height={arrowSize} viewBox="-12 -12 24 24" style={{ marginLeft: 2 }}>
        <Path
          d={ARROW_PATH}
          fill={color}
          transform={`rotate(${Math.round(row.fromDeg) + 180 - mapHeadingDeg})`}
        />
      </Svg>
      <View className="flex-1 items-end">
        <MeterText fontSize={Math.min(width * 0.26, height * 0.68)} color={color}>
          {formatter.formatSpeed(row.speedMs).value}
        </MeterText>
      </View>
    </View>
  );
}
