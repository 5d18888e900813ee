import { ticks } from 'd3-array';
import { scaleTime } from 'd3-scale';
import { G, Line, Text } from 'react-native-svg';
import { MILLIS_PER_MINUTE, UNIT_SIZES, UNIT_SYSTEMS } from '../../config/units';
import { useFormatter, useSetting } from '../../hooks/useSettings';
import { FONTS } from '../../styles/tokens';

const FONT_SIZE = 11;
const ALTITUDE_TICK_SPACING = 34;
const TIME_TICK_SPACING = 85;
const MIN_TIME_TICK_SPACING = 58;
const LABEL_GAP = 5;
const TIME_LABEL_HALF_WIDTH = 24;

/** d3 chooses the nearest round interval, which can give twice the requested number of ticks. */
function listTimeTicks(timeScale) {
  const [left, right] = timeScale.range();
  const tickCount = Math.max(2, Math.round((right - left) / TIME_TICK_SPACING));
  const times = scaleTime().domain(timeScale.domain()).ticks(tickCount).map(Number);
  const isTooDense =
    times.length > 1 && timeScale(times[1]) - timeScale(times[0]) < MIN_TIME_TICK_SPACING;
  return isTooDense ? times.filter((_, index) => index % 2 === 0) : times;
}

/** Grid lines at round altitudes in the user's unit, and labels at round local times. */
export default function GraphAxes({ timeScale, altitudeScale, hasAltitudes, width, colors }) {
  const { formatAltitude, formatTime, formatTimeWithSeconds } = useFormatter();
  const unitSizeM = UNIT_SIZES[UNIT_SYSTEMS[useSetting('units')].altitude];
  const [left, right] = timeScale.range();
  const [bottom, top] = altitudeScale.range();

  const [lowest, highest] = altitudeScale.domain().map((altitudeM) => altitudeM / unitSizeM);
  const altitudeTickCount = Math.max(2, Math.round((bottom - top) / ALTITUDE_TICK_SPACING));
  const altitudesM = ticks(lowest, highest, altitudeTickCount).map((tick) => tick * unitSizeM);

  const times = listTimeTicks(timeScale).filter(
    (time) => timeScale(time) + TIME_LABEL_HALF_WIDTH <= width,
  );
  const hasSeconds = times.some((time) => time % MILLIS_PER_MINUTE !== 0);

  return (
    <G fill={colors.muted} fontFamily={FONTS.regular} fontSize={FONT_SIZE}>
      {hasAltitudes &&
        altitudesM.map((altitudeM) => (
          <G key={altitudeM} transform={`translate(0 ${altitudeScale(altitudeM)})`}>
            <Line x1={left} x2={right} stroke={colors.control} />
            <Text x={left - LABEL_GAP} y={FONT_SIZE / 3} textAnchor="end">
              {formatAltitude(altitudeM).value}
            </Text>
          </G>
        ))}
      {times.map((time) => (
        <Text key={time} x={timeScale(time)} y={bottom + LABEL_GAP + FONT_SIZE} textAnchor="middle">
          {hasSeconds ? formatTimeWithSeconds(time) : formatTime(time)}
        </Text>
      ))}
    </G>
  );
}
