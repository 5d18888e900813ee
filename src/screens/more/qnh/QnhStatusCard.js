import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import StatGrid from '../../../components/StatGrid';
import Tag from '../../../components/Tag';
import { useServices } from '../../../context/ServicesContext';
import { STANDARD_PRESSURE_HPA } from '../../../domain/instruments/atmosphere';
import { useQnh } from '../../../hooks/useAltimeter';
import { useReadings } from '../../../hooks/useReadings';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import PressureValue from '../PressureValue';

export default function QnhStatusCard() {
  const t = useTranslator();
  const { formatAltitude, formatPressure, formatTime } = useFormatter();
  const { settings } = useServices();
  const { qnhHpa, qnhSetAt, state } = useQnh();
  const { baroAltM, gpsAltM, terrainAltM } = useReadings(({ flightState, groundElevationM }) => ({
    baroAltM: flightState.baroAltM,
    gpsAltM: flightState.fix?.gpsAltM,
    terrainAltM: groundElevationM,
  }));
  return (
    <Card>
      <View className="gap-1 p-3.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <PressureValue pressure={formatPressure(qnhHpa, state === 'unset' ? 2 : 1)} />
          <Tag
            label={t(`altimeter.qnh.states.${state}`, { time: formatTime(qnhSetAt) })}
            tone={state === 'current' ? 'success' : 'warning'}
          />
        </View>
        <AppText variant="secondary">{t(`altimeter.qnh.explanations.${state}`)}</AppText>
      </View>
      <View className="p-3.5">
        <StatGrid
          stats={[
            { label: t('altimeter.qnh.baroAltitude'), ...formatAltitude(baroAltM) },
            { label: t('altimeter.qnh.gpsAltitude'), ...formatAltitude(gpsAltM) },
            { label: t('altimeter.qnh.terrainAltitude'), ...formatAltitude(terrainAltM) },
          ]}
        />
      </View>
      {state !== 'unset' && (
        <ListRow
          icon="close-circle-outline"
          tone="danger"
          title={t('altimeter.qnh.clear')}
          subtitle={t('altimeter.qnh.clearHint')}
          trailing={null}
          onPress={() => settings.updateSettings({ qnhHpa: STANDARD_PRESSURE_HPA, qnhSetAt: null })}
        />
      )}
    </Card>
  );
}
