import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import StatGrid from '../../../components/StatGrid';
import Tag from '../../../components/Tag';
import { useQnh } from '../../../hooks/useAltimeter';
import { useReadings } from '../../../hooks/useReadings';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import PressureValue from '../PressureValue';

export default function QnhStatusCard() {
  const t = useTranslator();
  const { formatAltitude, formatPressure, formatTime } = useFormatter();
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
    </Card>
  );
}
