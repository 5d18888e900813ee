import { range } from 'd3-array';
import { arc } from 'd3-shape';
import { Line, Path } from 'react-native-svg';
import { RADIANS_PER_DEGREE } from '../../domain/geo/angles';
import { useSetting } from '../../hooks/useSettings';
import DialMeter from './DialMeter';
import { useMeterColors } from './useMeterColors';

const FULL_SCALE_SPEEDS_MS = {
  paraglider: 20,
  hangGlider: 35,
  sailplane: 70,
  airship: 35,
  balloon: 15,
  aircraft: 90,
  car: 50,
  bike: 17,
  snowboard: 25,
  ship: 15,
};
const START_DEG = -125;
const SWEEP_DEG = 250;
const TICK_ANGLES_DEG = range(11).map((index) => START_DEG + (index * SWEEP_DEG) / 10);

const buildArcPath = arc()
  .innerRadius(41)
  .outerRadius(50)
  .cornerRadius(5)
  .startAngle(START_DEG * RADIANS_PER_DEGREE)
  .endAngle((fraction) => (START_DEG + fraction * SWEEP_DEG) * RADIANS_PER_DEGREE);

/** A dial whose range suits the transport type. The digits continue past its end. */
export default function SpeedometerMeter({ speedMs, ...dialProps }) {
  const colors = useMeterColors();
  const fullScaleMs = FULL_SCALE_SPEEDS_MS[useSetting('transport')];
  return (
    <DialMeter {...dialProps}>
      <Path d={buildArcPath(1)} fill={colors.control} />
      {speedMs > 0 && (
        <Path d={buildArcPath(Math.min(speedMs / fullScaleMs, 1))} fill={colors.accent} />
      )}
      {TICK_ANGLES_DEG.map((angleDeg) => (
        <Line
          key={angleDeg}
          y1={-38}
          y2={-35}
          stroke={colors.muted}
          transform={`rotate(${angleDeg})`}
        />
      ))}
    </DialMeter>
  );
}
