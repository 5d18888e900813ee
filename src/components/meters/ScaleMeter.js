import { useContext } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { UNIT_SYSTEMS } from '../../config/units';
import { calculateScaleBar } from '../../domain/map/mapScale';
import { useFormatter, useSetting, useTranslator } from '../../hooks/useSettings';
import { UNKNOWN_VALUE } from '../../i18n/numberFormat';
import { COLORS, FONTS } from '../../styles/tokens';
import { clampNumber } from '../../utils/clampNumber';
import { MeterColorsContext } from './useMeterColors';

const TEXT_GAP = 4;
const END_TICK_HEIGHT = 6;
const MAP_COLORS = { foreground: COLORS.black, background: COLORS.white };

/** A bar of a round distance. It has no card: a white halo keeps it legible on any map. */
export default function ScaleMeter({ label, metersPerPoint, width, height }) {
  const t = useTranslator();
  const { formatNumber } = useFormatter();
  const units = UNIT_SYSTEMS[useSetting('units')];
  const colors = useContext(MeterColorsContext) ?? MAP_COLORS;
  const margin = clampNumber(height / 8, 4, 12);
  const maxLength = width - 2 * margin;
  const bar = metersPerPoint && calculateScaleBar(metersPerPoint, maxLength, units);

  function formatBar({ count, unit }) {
    const decimalCount = Math.max(0, -Math.floor(Math.log10(count)));
    return `${formatNumber(count, decimalCount)} ${t(`units.${unit}`)}`;
  }

  const text = bar ? formatBar(bar) : UNKNOWN_VALUE;
  const tickTop = height - margin - END_TICK_HEIGHT;
  const barLength = bar ? bar.length : maxLength;
  const barPath = `M${margin} ${tickTop}v${END_TICK_HEIGHT}h${barLength}V${tickTop}`;
  const haloProps = { stroke: colors.background, strokeLinejoin: 'round', strokeLinecap: 'round' };
  const textProps = {
    x: margin,
    y: tickTop - TEXT_GAP,
    fontFamily: FONTS.bold,
    fontSize: clampNumber(Math.min(height * 0.38, width / 7), 12, 24),
  };
  return (
    <View accessible role="group" aria-label={`${label}: ${text}`}>
      <Svg width={width} height={height}>
        <Path d={barPath} fill="none" strokeWidth={5} {...haloProps} />
        <Path d={barPath} fill="none" strokeWidth={2} stroke={colors.foreground} />
        <Text {...textProps} {...haloProps} strokeWidth={3.5}>
          {text}
        </Text>
        <Text {...textProps} fill={colors.foreground}>
          {text}
        </Text>
      </Svg>
    </View>
  );
}
