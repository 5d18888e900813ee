import AppText from '../../../components/AppText';
import { useReadings } from '../../../hooks/useReadings';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import { TABULAR_FIGURES } from '../../../styles/tokens';

/** The XC score at the played moment. The line keeps its height while there is none. */
export default function PlayerScore() {
  const t = useTranslator();
  const { formatDistance, formatNumber } = useFormatter();
  const score = useReadings(({ xc }) => xc.score);
  const points = `${formatNumber(score?.score, 1)} ${t('xc.points')}`;
  const parts =
    score === null
      ? [points]
      : [points, formatDistance(score.distanceM).text, t(`soaring.xcTypes.${score.type}`)];
  return (
    <AppText variant="chip" tone="accent" numberOfLines={1} style={TABULAR_FIGURES}>
      {parts.join(' · ')}
    </AppText>
  );
}
