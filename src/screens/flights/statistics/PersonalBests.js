import { useNavigation } from '@react-navigation/native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import { TABULAR_FIGURES } from '../../../styles/tokens';

const BESTS = {
  xcDistance: { icon: 'swap-horizontal', formatterName: 'formatDistance' },
  faiTriangle: { icon: 'triangle-outline', formatterName: 'formatDistance' },
  xcScore: { icon: 'trophy-outline' },
  airtime: { icon: 'time-outline', formatterName: 'formatDuration' },
  maxAltitude: { icon: 'arrow-up', formatterName: 'formatAltitude' },
  bestClimb: { icon: 'trending-up', formatterName: 'formatVario' },
};

export default function PersonalBests({ bests }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const navigation = useNavigation();

  function formatValue(name, value) {
    const { formatterName } = BESTS[name];
    return formatterName
      ? formatter[formatterName](value).text
      : `${formatter.formatNumber(value, 1)}\u00A0${t('soaring.score.pointsUnit')}`;
  }

  return (
    <Card>
      {bests.map(({ name, value, flight }) => (
        <ListRow
          key={name}
          icon={BESTS[name].icon}
          title={t(`logbook.statistics.bestNames.${name}`)}
          subtitle={formatter.formatDate(flight.startedAt)}
          trailing={
            <AppText variant="button" style={TABULAR_FIGURES}>
              {formatValue(name, value)}
            </AppText>
          }
          onPress={() => navigation.navigate('FlightDetail', { flightId: flight.id })}
        />
      ))}
    </Card>
  );
}
