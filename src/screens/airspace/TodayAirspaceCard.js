import { View } from 'react-native';
import AirspaceChoice from '../../components/airspace/AirspaceChoice';
import {
  describeActivation,
  describeLimits,
  getAirspaceName,
  joinDetails,
} from '../../i18n/airspaceText';
import CategoryTag from '../../components/airspace/CategoryTag';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { useFormatter, useTranslator } from '../../hooks/useSettings';

function describeLocation({ distanceM, entryDistanceM }, { formatter, t }) {
  if (entryDistanceM > 0) {
    return t('airspace.today.after', { distance: formatter.formatDistance(entryDistanceM).text });
  }
  return (
    distanceM !== undefined &&
    t('airspace.check.beside', { distance: formatter.formatDistance(distanceM).text })
  );
}

/** One item of `listTodaySections`. */
export default function TodayAirspaceCard({ item }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const { airspace } = item;
  const name = getAirspaceName(airspace, t);
  const lines = [
    joinDetails([
      describeLimits(airspace, { formatter, t }),
      describeLocation(item, { formatter, t }),
      airspace.isIncomplete && t('airspace.warning.incomplete'),
    ]),
    joinDetails([airspace.frequency, airspace.station]),
    describeActivation(airspace, t),
  ];
  return (
    <Card>
      <View role="group" aria-label={name} className="gap-1.5 p-3.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <AppText variant="rowTitle" className="shrink">
            {name}
          </AppText>
          <CategoryTag category={airspace.isSector ? 'gliding' : airspace.category} />
        </View>
        <AppText variant="secondary">{lines.filter(Boolean).join('\n')}</AppText>
        <AirspaceChoice airspace={airspace} />
      </View>
    </Card>
  );
}
