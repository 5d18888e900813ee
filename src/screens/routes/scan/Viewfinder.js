import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { useServices } from '../../../context/ServicesContext';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useTranslator } from '../../../hooks/useSettings';

const FRAME_FRACTION = 0.72;

/** The camera, or why it is unavailable. Asks for the permission when it mounts. */
export default function Viewfinder({ onScan }) {
  const t = useTranslator();
  const { appState, camera } = useServices().platform;
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);
  const [size, handleLayout] = useLayoutSize();
  const accessQuery = useQuery({
    queryKey: ['cameraAccess'],
    queryFn: camera.requestAccess,
    gcTime: 0,
  });
  const settingsMutation = useMutation({ mutationFn: () => appState.openSystemSettings('app') });

  function retryCamera() {
    setHasFailed(false);
    accessQuery.refetch();
  }

  const isDenied = accessQuery.data === false;
  if (isDenied || hasFailed || accessQuery.isError) {
    return (
      <EmptyState
        isNarrow
        icon="qr-code-outline"
        title={t(isDenied ? 'tasks.scan.deniedTitle' : 'tasks.scan.failedTitle')}
        message={t(isDenied ? 'tasks.scan.deniedMessage' : 'tasks.scan.failedMessage')}
      >
        {isDenied && (
          <Button label={t('common.openSettings')} onPress={() => settingsMutation.mutate()} />
        )}
        <Button
          label={t('common.retry')}
          variant={isDenied ? 'text' : 'primary'}
          onPress={retryCamera}
        />
      </EmptyState>
    );
  }

  const frameSide = size ? FRAME_FRACTION * Math.min(size.width, size.height) : 0;
  return (
    <>
      <View
        className="flex-1 items-center justify-center overflow-hidden rounded-card bg-black"
        onLayout={handleLayout}
      >
        {accessQuery.data && isFocused && (
          <camera.QrScanner
            style={StyleSheet.absoluteFill}
            onScan={onScan}
            onError={() => setHasFailed(true)}
          />
        )}
        <View
          className="rounded-card border-[3px] border-accent"
          style={{ width: frameSide, height: frameSide }}
        />
      </View>
      <AppText tone="mutedForeground" className="text-center">
        {t('tasks.scan.hint')}
      </AppText>
    </>
  );
}
