import dayjs from 'dayjs';
import { View } from 'react-native';
import Card from '../../../components/Card';
import StatGrid from '../../../components/StatGrid';
import { useYearTotals } from '../../../hooks/useFlights';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import { useIsCurrentYear } from '../useIsCurrentYear';

/** The totals of a year's air flights, or of its trips if it has only ground and water transport. */
export default function YearTotals({ time, filter }) {
  const t = useTranslator();
  const { formatDistance, formatDuration, formatNumber } = useFormatter();
  const totals = useYearTotals(time, filter).data ?? {};
  const yearLabel = useIsCurrentYear(time)
    ? t('flights.list.thisYear')
    : dayjs(time).format('YYYY');

  const createCountStat = (unitKey, count) => ({
    label: yearLabel,
    value: formatNumber(count),
    unit: t(unitKey, { count: count ?? 0 }),
  });
  const stats =
    totals.airFlightCount === 0
      ? [
          createCountStat('flights.list.tripUnit', totals.flightCount),
          { label: t('flights.stats.duration'), ...formatDuration(totals.durationMillis) },
          { label: t('flights.stats.distance'), ...formatDistance(totals.distanceM) },
        ]
      : [
          createCountStat('flights.list.flightUnit', totals.airFlightCount),
          { label: t('flights.list.airtime'), ...formatDuration(totals.airtimeMillis) },
          { label: t('flights.list.bestXc'), ...formatDistance(totals.maxXcDistanceM) },
        ];
  return (
    <Card>
      <View className="py-3.5 pl-4 pr-1">
        <StatGrid stats={stats} />
      </View>
    </Card>
  );
}
