import { View } from 'react-native';
import { useTranslator } from '../hooks/useSettings';
import AppText from './AppText';
import Card from './Card';
import ListRow from './ListRow';

export default function RiskNotice() {
  const t = useTranslator();
  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading" className="px-3.5 pb-1 pt-4">
          {t('welcome.riskTitle')}
        </AppText>
        <ListRow
          icon="eye-outline"
          title={t('welcome.pilotTitle')}
          subtitle={t('welcome.pilotMessage')}
        />
      </View>
      <ListRow
        icon="layers-outline"
        title={t('welcome.dataTitle')}
        subtitle={t('welcome.dataMessage')}
      />
      <ListRow
        icon="battery-half-outline"
        title={t('welcome.batteryTitle')}
        subtitle={t('welcome.batteryMessage')}
      />
    </Card>
  );
}
