import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import SectionLabel from '../../../components/SectionLabel';
import { useServices } from '../../../context/ServicesContext';
import { useTranslator } from '../../../hooks/useSettings';
import { COLORS } from '../../../styles/tokens';
import NoticeCard from '../NoticeCard';
import BluetoothProblemCard from './BluetoothProblemCard';
import DeviceRow from './DeviceRow';

export default function DeviceSearch() {
  const t = useTranslator();
  const { altimeterScanner, externalAltimeter, messages } = useServices();
  const { status, problem, devices } = useStore(altimeterScanner.store);
  const scanMutation = useMutation({
    mutationFn: altimeterScanner.startScan,
    onError: altimeterScanner.resetScan,
  });
  const pairMutation = useMutation({
    mutationFn(device) {
      // Many Android phones fail to connect while they scan.
      altimeterScanner.finishScan();
      return externalAltimeter.pairDevice(device);
    },
    onSuccess(failure, { name }) {
      if (failure === null) {
        messages.showMessage('altimeter.paired', { name });
      }
    },
  });
  useEffect(() => altimeterScanner.resetScan, [altimeterScanner]);

  function startScan() {
    pairMutation.reset();
    scanMutation.mutate();
  }

  if (status === 'blocked') {
    return <BluetoothProblemCard problem={problem} onRetry={startScan} />;
  }
  if (status === 'idle') {
    return (
      <NoticeCard
        icon="bluetooth"
        title={t('altimeter.introTitle')}
        message={t('altimeter.introMessage')}
      >
        <Button label={t('altimeter.search')} icon="search" onPress={startScan} />
      </NoticeCard>
    );
  }
  return (
    <>
      <ScanStatusCard
        isScanning={status === 'scanning'}
        hasDevices={devices.length > 0}
        isPairing={pairMutation.isPending}
        onRetry={startScan}
      />
      {devices.length > 0 && (
        <>
          <SectionLabel>{t('altimeter.devicesSection')}</SectionLabel>
          <Card>
            {devices.map((device) => (
              <DeviceRow key={device.id} device={device} pairMutation={pairMutation} />
            ))}
          </Card>
        </>
      )}
    </>
  );
}

function ScanStatusCard({ isScanning, hasDevices, isPairing, onRetry }) {
  const t = useTranslator();
  if (!isScanning && !hasDevices) {
    return (
      <NoticeCard
        icon="search"
        tone="warning"
        title={t('altimeter.nothingFoundTitle')}
        message={t('altimeter.nothingFoundMessage')}
      >
        <Button label={t('altimeter.searchAgain')} onPress={onRetry} />
      </NoticeCard>
    );
  }
  // The card keeps its height when the scan ends, so that the rows below it do not move.
  return (
    <NoticeCard
      icon="bluetooth"
      title={t('altimeter.chooseTitle')}
      message={t('altimeter.chooseMessage')}
    >
      {isScanning ? (
        <View role="status" className="min-h-[52px] flex-row items-center justify-center gap-3">
          <ActivityIndicator color={COLORS.accent} />
          <AppText variant="rowTitle">{t('altimeter.searching')}</AppText>
        </View>
      ) : (
        <Button
          label={t('altimeter.searchAgain')}
          variant="secondary"
          disabled={isPairing}
          onPress={onRetry}
        />
      )}
    </NoticeCard>
  );
}
