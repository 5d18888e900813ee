import { line } from 'd3-shape';
import { View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { useTranslator } from '../../hooks/useSettings';
import { UNKNOWN_VALUE } from '../../i18n/numberFormat';
import { useMeterColors } from '../meters/useMeterColors';
import ValueMeter from '../meters/ValueMeter';
import ProfileChart from './ProfileChart';

const DOT_RADIUS = 4.5;
const END_TONES = { reachable: 'success', ends: 'danger' };

export default function SideViewMeter({ label, sideView, width, height }) {
  const t = useTranslator();
  const colors = useMeterColors();
  if (sideView === null) {
    return <ValueMeter label={label} value={UNKNOWN_VALUE} width={width} height={height} />;
  }
  const { profile, altitudeRangeM, glidePoints, outcome } = sideView;
  const [start] = glidePoints;
  const end = glidePoints.at(-1);
  const lacksTerrain = profile.samples.some(({ elevationM }) => elevationM === null);

  function renderGlide({ x, y }) {
    const buildPath = line(
      ({ distanceM }) => x(distanceM),
      ({ altitudeM }) => y(altitudeM),
    ).digits(1);
    const renderDot = ({ distanceM, altitudeM }, color) => (
      <Circle cx={x(distanceM)} cy={y(altitudeM)} r={DOT_RADIUS} fill={color} />
    );
    return (
      <>
        <Path d={buildPath(glidePoints)} fill="none" stroke={colors.accent} strokeWidth={2.5} />
        {renderDot(start, colors.foreground)}
        {outcome in END_TONES && renderDot(end, colors[END_TONES[outcome]])}
      </>
    );
  }

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${t(`sideView.outcomes.${lacksTerrain ? 'unchecked' : outcome}`)}`}
      className="overflow-hidden rounded-meter"
      style={{ backgroundColor: colors.background }}
    >
      <ProfileChart
        profile={profile}
        altitudeRangeM={altitudeRangeM}
        referenceAltitudeM={start.altitudeM}
        warning={lacksTerrain ? t('sideView.outcomes.unchecked') : null}
        colors={colors}
        width={width}
        height={height}
      >
        {renderGlide}
      </ProfileChart>
    </View>
  );
}
