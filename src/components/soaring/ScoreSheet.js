import { sum } from 'd3-array';
import { View } from 'react-native';
import { getMultiplier } from '../../domain/scoring/scoringRules';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import { TABULAR_FIGURES } from '../../styles/tokens';
import AppText from '../AppText';
import Card from '../Card';
import BottomSheet from '../overlays/BottomSheet';
import StatGrid from '../StatGrid';

export default function ScoreSheet({ analysis, onClose }) {
  const t = useTranslator();
  const { formatDistance, formatNumber } = useFormatter();
  const { xcType, xcDistanceM, xcScore, course } = analysis;
  const isTriangle = course.gapM !== null;
  const unit = t('soaring.score.pointsUnit');
  const formatShare = (lengthM) => `${formatNumber((100 * lengthM) / sum(course.legsM), 1)}%`;
  const stats = [
    { label: t('soaring.score.distance'), ...formatDistance(xcDistanceM) },
    { label: t('soaring.score.multiplier'), value: formatNumber(getMultiplier(xcType), 1), unit },
    { label: t('soaring.score.points'), value: formatNumber(xcScore, 1), unit },
  ];
  return (
    <BottomSheet title={t(`soaring.xcTypes.${xcType}`)} onClose={onClose}>
      <View className="px-1 pb-1">
        <StatGrid stats={stats} />
      </View>
      <Card>
        {course.legsM.map((legM, index) => (
          <DistanceRow
            key={index}
            label={t('soaring.score.leg', { number: index + 1 })}
            share={isTriangle ? formatShare(legM) : ''}
            distance={formatDistance(legM).text}
          />
        ))}
        {isTriangle && (
          <DistanceRow
            label={t('soaring.score.gap')}
            share={formatShare(course.gapM)}
            distance={formatDistance(course.gapM).text}
          />
        )}
      </Card>
      <AppText variant="secondary" className="px-1">
        {t('soaring.score.note')}
      </AppText>
    </BottomSheet>
  );
}

function DistanceRow({ label, share, distance }) {
  return (
    <View accessible className="flex-row items-baseline gap-3 px-3.5 py-3">
      <AppText className="flex-1">{label}</AppText>
      <AppText variant="secondary" style={TABULAR_FIGURES}>
        {share}
      </AppText>
      <AppText variant="rowTitle" className="min-w-[64px] text-right" style={TABULAR_FIGURES}>
        {distance}
      </AppText>
    </View>
  );
}
