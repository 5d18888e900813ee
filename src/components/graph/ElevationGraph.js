import { area, line } from 'd3-shape';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { selectProfilePoints } from '../../domain/track/elevationProfile';
import { useElevations } from '../../hooks/useElevations';
import { COLORS } from '../../styles/tokens';
import GraphAxes from './GraphAxes';
import { createGraphScales } from './graphScales';

const DEFAULT_COLORS = {
  accent: COLORS.accent,
  muted: COLORS.mutedForeground,
  control: COLORS.control,
  terrain: COLORS.terrain,
};

/** Returns `{ t, elevationM }` points. Those of a growing track stay until its next ones have loaded. */
function useGroundPoints(profilePoints) {
  const elevationsM = useElevations(profilePoints, { isCoarse: true });
  const [loaded, setLoaded] = useState({ elevationsM: null, groundPoints: [] });
  if (elevationsM !== null && elevationsM !== loaded.elevationsM) {
    const groundPoints = profilePoints.map(({ t }, index) => ({
      t,
      elevationM: elevationsM[index],
    }));
    setLoaded({ elevationsM, groundPoints });
  }
  return loaded.groundPoints;
}

/**
 * GPS altitude over time, above the ground where terrain is saved. `points` must keep its identity
 * between renders. `colors` are those of a meter. renderOverlay receives the graph's scales.
 */
export default function ElevationGraph({
  points,
  width,
  height,
  hasAxes = false,
  colors = DEFAULT_COLORS,
  renderOverlay,
}) {
  const profilePoints = useMemo(() => selectProfilePoints(points), [points]);
  const groundPoints = useGroundPoints(profilePoints);
  if (points.length === 0) {
    return <View style={{ width, height }} />;
  }

  const timeRange = [points[0].t, points.at(-1).t];
  const altitudesM = [
    ...profilePoints.map((point) => point.gpsAltM),
    ...groundPoints.map((point) => point.elevationM),
  ];
  const scales = createGraphScales({ timeRange, altitudesM, width, height, hasAxes });
  const { timeScale, altitudeScale } = scales;
  const buildGroundPath = area()
    .digits(1)
    .defined((point) => point.elevationM !== null)
    .x((point) => timeScale(point.t))
    .y0(altitudeScale.range()[0])
    .y1((point) => altitudeScale(point.elevationM));
  const buildAltitudePath = line()
    .digits(1)
    .x((point) => timeScale(point.t))
    .y((point) => altitudeScale(point.gpsAltM));

  return (
    <View style={{ width, height }}>
      <Svg aria-hidden width={width} height={height} pointerEvents="none">
        {hasAxes && (
          <GraphAxes
            {...scales}
            hasAltitudes={altitudesM.length > 0}
            width={width}
            colors={colors}
          />
        )}
        <Path d={buildGroundPath(groundPoints) ?? ''} fill={colors.terrain ?? colors.control} />
        <Path
          d={buildAltitudePath(profilePoints) ?? ''}
          fill="none"
          stroke={colors.accent}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeWidth={2}
        />
      </Svg>
      {renderOverlay?.(scales)}
    </View>
  );
}
