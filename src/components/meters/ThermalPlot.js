import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { getClimbBandIndex } from '../../domain/instruments/climbBand';
import { frameThermalTrail, TRAIL_DURATION_S } from '../../domain/soaring/thermalTrail';
import { CLIMB_COLORS } from '../../styles/tokens';
import { useMeterColors } from './useMeterColors';

// Lengths are in units of the view box, which is 100 wide.
const DIAL_RADIUS = 49;
const TRAIL_RADIUS = 41;
const CORE_RADIUS = 15;
const DOT_RADIUS_RANGE = [1.5, 4.2];
const GLIDER_PATH = 'M0 -8L6 6.5L0 3.2L-6 6.5Z';
const IDLE_SPIRAL_PATH = 'M-4 0A6 6 0 0 1 8 0A12 12 0 0 1 -16 0A19 19 0 0 1 22 0A26 26 0 0 1 -30 0';

// In even lift, a smaller range would draw noise as a strong and a weak side.
const MIN_CLIMB_RANGE_MS = 1.5;

const CORE_COLOR = CLIMB_COLORS.at(-1);
const getDotOpacity = scaleLinear([0, TRAIL_DURATION_S], [1, 0.12]);

/** The last circles, oriented like the map. Without a trail it shows a symbolic spiral. */
export default function ThermalPlot({ trail, core, courseDeg, mapHeadingDeg, size }) {
  const colors = useMeterColors();
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <Circle r={DIAL_RADIUS} fill="none" stroke={colors.control} strokeWidth={1} />
      {trail === null ? (
        <Path
          d={IDLE_SPIRAL_PATH}
          fill="none"
          stroke={colors.muted}
          strokeWidth={3.5}
          strokeDasharray="0.1 7"
          strokeLinecap="round"
        />
      ) : (
        <G transform={`rotate(${-mapHeadingDeg})`}>
          <TrailMarks trail={trail} core={core} courseDeg={courseDeg} colors={colors} />
        </G>
      )}
    </Svg>
  );
}

/** A dot's color is its climb band. Its size is relative, so weak lift shows its best side too. */
function TrailMarks({ trail, core, courseDeg, colors }) {
  const { center, radiusM } = frameThermalTrail(trail);
  const getX = scaleLinear([center.x, center.x + radiusM], [0, TRAIL_RADIUS]);
  const getY = scaleLinear([center.y, center.y + radiusM], [0, -TRAIL_RADIUS]);
  const [minClimbMs, maxClimbMs] = extent(trail, (dot) => dot.climbMs);
  const climbDomain = [Math.min(minClimbMs, maxClimbMs - MIN_CLIMB_RANGE_MS), maxClimbMs];
  const getDotRadius = scaleLinear(climbDomain, DOT_RADIUS_RANGE);
  return (
    <>
      {core !== null && (
        <Circle
          cx={getX(core.x)}
          cy={getY(core.y)}
          r={CORE_RADIUS}
          fill={CORE_COLOR}
          fillOpacity={0.18}
          stroke={CORE_COLOR}
          strokeWidth={1.4}
          strokeDasharray="3 2.2"
        />
      )}
      {trail.map(({ x, y, climbMs, ageS }, index) => (
        <Circle
          key={index}
          cx={getX(x)}
          cy={getY(y)}
          r={getDotRadius(climbMs)}
          fill={CLIMB_COLORS[getClimbBandIndex(climbMs)]}
          fillOpacity={getDotOpacity(ageS)}
          stroke={colors.muted}
          strokeOpacity={getDotOpacity(ageS)}
          strokeWidth={0.4}
        />
      ))}
      <Path
        d={GLIDER_PATH}
        transform={`translate(${getX(0)} ${getY(0)}) rotate(${courseDeg})`}
        fill={colors.foreground}
        stroke={colors.background}
        strokeWidth={1.2}
        strokeLinejoin="round"
      />
    </>
  );
}
