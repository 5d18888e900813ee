import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import ConfirmDialog from '../../../components/overlays/ConfirmDialog';
import StatGrid from '../../../components/StatGrid';
import { useServices } from '../../../context/ServicesContext';
import { useBluetoothState, useExternalAltimeter } from '../../../hooks/useAltimeter';
import { useReadings } from '../../../hooks/useReadings';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import PressureValue from '../PressureValue';
import BluetoothProblemCard from './BluetoothProblemCard';
import ConnectionTag from './ConnectionTag';

export default function PairedDevice() {
  const t = useTranslator();
  const { externalAltimeter } = useServices();
  const { status, deviceName, batteryPercent } = useExternalAltimeter();
  const bluetoothState = useBluetoothState();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {!['on', 'unknown'].includes(bluetoothState) && (
        <BluetoothProblemCard problem={bluetoothState} />
      )}
      <Card>
        <ListRow icon="bluetooth" title={deviceName} trailing={<ConnectionTag status={status} />} />
        <View className="gap-2 p-3.5">
          {status === 'connected' ? (
            <LiveReadings batteryPercent={batteryPercent} />
          ) : (
            <FallbackText />
          )}
        </View>
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('altimeter.forget')}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      {isConfirming && (
        <ConfirmDialog
          icon="bluetooth"
          title={t('altimeter.forgetTitle', { name: deviceName })}
          message={t('altimeter.forgetMessage')}
          confirmLabel={t('altimeter.forgetConfirm')}
          onConfirm={externalAltimeter.forgetDevice}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function LiveReadings({ batteryPercent }) {
  const t = useTranslator();
  const { formatAltitude, formatNumber, formatPressure, formatVario } = useFormatter();
  const { pressureHpa, varioMs, baroAltM } = useReadings(({ flightState }) => ({
    pressureHpa: flightState.channels.external?.pressureHpa,
    varioMs: flightState.channels.external?.varioMs,
    baroAltM: flightState.pressureSource === 'external' ? flightState.baroAltM : null,
  }));
  const stats = [
    { label: t('altimeter.qnh.baroAltitude'), ...formatAltitude(baroAltM) },
    { label: t('altimeter.vario'), ...formatVario(varioMs) },
  ];
  if (batteryPercent !== null) {
    stats.push({ label: t('altimeter.battery'), value: formatNumber(batteryPercent), unit: '%' });
  }
  return (
    <>
      <View>
        <AppText variant="label">{t('altimeter.pressure')}</AppText>
        <PressureValue pressure={formatPressure(pressureHpa, 2)} />
      </View>
      <StatGrid stats={stats} />
    </>
  );
}

function FallbackText() {
  const t = useTranslator();
  const hasBarometer = useReadings(({ flightState }) => flightState.channels.phone !== null);
  return (
    <>
      <AppText>{t('altimeter.reconnecting')}</AppText>
      <AppText variant="secondary">
        {hasBarometer ? t('altimeter.fallbacks.phone') : t('altimeter.fallbacks.gps')}
      </AppText>
    </>
  );
}
