import { View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { useStore } from 'zustand';
import { buildTicksPath } from '../../../components/meters/CompassMeter';
import { normalizeBearing } from '../../../domain/geo/angles';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import { COLORS, FONTS } from '../../../styles/tokens';
import Chip from './Chip';

const RADIUS = 110;
const TICKS_PATH = buildTicksPath(10, 103, 107);
const CARDINAL_DIRECTIONS = ['north', 'east', 'south', 'west'];

/** The compass rose around the map's center while a finger turns the map. */
export default function CompassRing({ camera, center }) {
  const t = useTranslator();
  const { formatBearing } = useFormatter();
  const headingDeg = useStore(camera.store, (state) => normalizeBearing(state.headingDeg));
  return (
    <View
      pointerEvents="none"
      className="absolute items-center"
      style={{ left: center.x - RADIUS, top: center.y - RADIUS }}
    >
      <Svg width={2 * RADIUS} height={2 * RADIUS}>
        <G transform={`translate(${RADIUS} ${RADIUS}) rotate(${-headingDeg})`}>
          <Circle r={96} fill="none" stroke={COLORS.panel} strokeWidth={28} opacity={0.9} />
          <Path d={TICKS_PATH} stroke={COLORS.mutedForeground} strokeWidth={1.5} />
          {CARDINAL_DIRECTIONS.map((direction, index) => (
            <Text
              key={direction}
              y={-87}
              transform={`rotate(${index * 90})`}
              textAnchor="middle"
              fontFamily={FONTS.bold}
              fontSize={16}
              fill={index === 0 ? COLORS.danger : COLORS.foreground}
            >
              {t(`units.${direction}`)}
            </Text>
          ))}
        </G>
      </Svg>
      <View className="absolute top-10">
        <Chip text={formatBearing(headingDeg)} />
      </View>
    </View>
  );
}
