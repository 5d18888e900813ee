import { useNavigation } from '@react-navigation/native';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { isAirTransport } from '../../config/transportTypes';
import { useAirspaceRules } from '../../hooks/useAirspace';
import { useSetting, useTranslator } from '../../hooks/useSettings';
import { joinDetails } from '../../i18n/airspaceText';

/** Leads to the day's choices and counts them, so that a forgotten "Always off" shows before launch. */
export default function TodayAirspaceRow() {
  const t = useTranslator();
  const navigation = useNavigation();
  const rules = useAirspaceRules();
  const isAir = isAirTransport(useSetting('transport'));
  if (!isAir || !rules?.index.hasData) {
    return null;
  }
  const openCount = [...rules.choices.values()].filter(({ mode }) => mode === 'open').length;
  const offCount = rules.choices.size - openCount;
  const choicesText = joinDetails([
    openCount > 0 && t('airspace.today.choiceCounts.open', { count: openCount }),
    offCount > 0 && t('airspace.today.choiceCounts.off', { count: offCount }),
  ]);
  return (
    <Card>
      <ListRow
        icon="today-outline"
        title={t('airspace.today.title')}
        subtitle={choicesText || t('airspace.today.noChoices')}
        onPress={() => navigation.navigate('TodayAirspace')}
      />
    </Card>
  );
}
