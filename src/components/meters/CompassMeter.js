import { range } from 'd3-array';
import { pointRadial } from 'd3-shape';
import { G, Path } from 'react-native-svg';
import { RADIANS_PER_DEGREE } from '../../domain/geo/angles';
import { COLORS } from '../../styles/tokens';
import DialMeter, { DIAL_METER_MIN_SIZE } from './DialMeter';
import { useMeterColors } from './useMeterColors';
import ValueMeter from './ValueMeter';

/** Returns the SVG path of radial lines every stepDeg. */
export function buildTicksPath(stepDeg, innerRadius, outerRadius) {
  return range(0, 360, stepDeg)
    .map((angleDeg) => angleDeg * RADIANS_PER_DEGREE)
    .map((angle) => `M${pointRadial(angle, innerRadius)}L${pointRadial(angle, outerRadius)}`)
    .join('');
}

const MINOR_TICKS_PATH = buildTicksPath(15, 43, 48);
const CARDINAL_TICKS_PATH = buildTicksPath(90, 38, 47);

/** The card turns so that the heading is at the top. A meter too small for it shows only the digits. */
export default function CompassMeter({ headingDeg, ...meterProps }) {
  const colors = useMeterColors();
  if (Math.min(meterProps.width, meterProps.height) < DIAL_METER_MIN_SIZE.height) {
    return <ValueMeter {...meterProps} />;
  }
  return (
    <DialMeter {...meterProps}>
      <G transform={`rotate(${-(headingDeg ?? 0)})`} strokeLinecap="round">
        <Path d={MINOR_TICKS_PATH} stroke={colors.muted} strokeWidth={1.6} />
        {headingDeg !== null && (
          <>
            <Path d={CARDINAL_TICKS_PATH} stroke={colors.foreground} strokeWidth={3} />
            <Path
              d="M0-48 7-35H-7Z"
              fill={COLORS.danger}
              stroke={COLORS.danger}
              strokeWidth={3}
              strokeLinejoin="round"
            />
          </>
        )}
      </G>
    </DialMeter>
  );
}
