import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import { useExternalAltimeter, useQnh } from '../../../hooks/useAltimeter';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import ConnectionTag from '../altimeter/ConnectionTag';

export default function AltimeterCard() {
  const t = useTranslator();
  const navigation = useNavigation();
  const { formatPressure, formatTime } = useFormatter();
  const { status, deviceName } = useExternalAltimeter();
  const { qnhHpa, qnhSetAt, state } = useQnh();
  return (
    <Card>
      <ListRow
        icon="bluetooth"
        title={t('altimeter.title')}
        subtitle={deviceName ?? t('altimeter.statuses.unpaired')}
        trailing={status === 'unpaired' ? undefined : <ConnectionTag status={status} />}
        onPress={() => navigation.navigate('ExternalAltimeter')}
      />
      <ListRow
        icon="speedometer-outline"
        title={t('altimeter.qnh.title')}
        subtitle={t(`altimeter.qnh.summaries.${state}`, {
          pressure: formatPressure(qnhHpa).text,
          time: formatTime(qnhSetAt),
        })}
        onPress={() => navigation.navigate('Qnh')}
      />
    </Card>
  );
}
