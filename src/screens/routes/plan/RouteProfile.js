import { cumsum, max, min, pairs } from 'd3-array';
import { View } from 'react-native';
import { G, Line, Text } from 'react-native-svg';
import { CARD_COLORS } from '../../../components/meters/useMeterColors';
import ProfileChart from '../../../components/sideView/ProfileChart';
import { calculateDistance } from '../../../domain/geo/sphere';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { COLORS, FONTS } from '../../../styles/tokens';

const HEIGHT = 112;
const HEADROOM_M = 500;
const MAX_MARKED_POINT_COUNT = 12;
const NUMBER_BASELINE = HEIGHT - 22;

/** The route's terrain and airspace, with the line at altitudeM highlighted over each of `gaps`. */
export default function RouteProfile({ points, profile, altitudeM, gaps }) {
  const [size, handleLayout] = useLayoutSize();

  function renderMarks({ x, y }) {
    const hasMarks = points.length <= MAX_MARKED_POINT_COUNT;
    const distancesM = hasMarks ? cumsum(pairs(points.slice(0, -1), calculateDistance)) : [];
    const level = { y1: y(altitudeM), y2: y(altitudeM) };
    return (
      <>
        {Array.from(distancesM, (distanceM, index) => (
          <G key={index} transform={`translate(${x(distanceM)} 0)`}>
            <Line y1={18} y2={HEIGHT - 18} stroke={COLORS.routeLine} strokeWidth={1.5} />
            <Text
              x={4}
              y={NUMBER_BASELINE}
              fill={COLORS.routeArrow}
              fontFamily={FONTS.bold}
              fontSize={11}
            >
              {String(index + 2)}
            </Text>
          </G>
        ))}
        <Line
          {...level}
          x1={x(0)}
          x2={x(profile.lengthM)}
          stroke={COLORS.mutedForeground}
          strokeDasharray="3 4"
        />
        {gaps?.map(({ startM, endM }) => (
          <Line
            key={startM}
            {...level}
            x1={x(startM)}
            x2={x(endM)}
            stroke={COLORS.warning}
            strokeWidth={4}
            strokeLinecap="round"
          />
        ))}
      </>
    );
  }

  const elevationsM = profile?.samples.map(({ elevationM }) => elevationM) ?? [];
  const bottomM = Math.min(min(elevationsM) ?? 0, altitudeM);
  return (
    <View
      className="overflow-hidden rounded-2xl bg-card"
      style={{ height: HEIGHT }}
      onLayout={handleLayout}
    >
      {size && profile?.lengthM > 0 && (
        <ProfileChart
          profile={profile}
          altitudeRangeM={[bottomM, max([altitudeM, ...elevationsM]) + HEADROOM_M]}
          referenceAltitudeM={altitudeM}
          colors={CARD_COLORS}
          width={size.width}
          height={HEIGHT}
        >
          {renderMarks}
        </ProfileChart>
      )}
    </View>
  );
}
