import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import { TABULAR_FIGURES } from '../../../styles/tokens';

/** The totals of one year, wing or site. The bar is its share of all airtime. */
export default function TotalsCard({ title, totals, airtimeFraction }) {
  const t = useTranslator();
  const { formatCount, formatDistance, formatDuration } = useFormatter();
  const { flightCount, airtimeMillis, xcDistanceM, maxXcDistanceM } = totals;
  const details = t('logbook.statistics.details', {
    flights: `${formatCount(flightCount)}\u00A0${t('flights.list.flightUnit', { count: flightCount })}`,
    distance: formatDistance(xcDistanceM).text,
    best: formatDistance(maxXcDistanceM).text,
  });
  return (
    <Card>
      <View accessible className="gap-1.5 p-3.5">
        <View className="flex-row items-baseline gap-3">
          <AppText variant="rowTitle" className="flex-1">
            {title}
          </AppText>
          <AppText variant="button" style={TABULAR_FIGURES}>
            {formatDuration(airtimeMillis).text}
          </AppText>
        </View>
        <View className="h-1 rounded-full bg-control">
          <View
            className="h-1 rounded-full bg-accent"
            style={{ width: `${100 * airtimeFraction}%` }}
          />
        </View>
        <AppText variant="secondary">{details}</AppText>
      </View>
    </Card>
  );
}
