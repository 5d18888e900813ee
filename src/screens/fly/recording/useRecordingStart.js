import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import AppDialog from '../../../components/overlays/AppDialog';
import { useServices } from '../../../context/ServicesContext';
import { useSetting, useTranslator } from '../../../hooks/useSettings';

/**
 * Returns `requestRecording`, and the batteryDialog that it opens before the first recording. In the air
 * it opens nothing, and the warning is a banner.
 */
export function useRecordingStart() {
  const t = useTranslator();
  const { flightPhase, live, locationAccess, settings } = useServices();
  const isWarningAccepted = useSetting('batteryWarningAccepted');
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const recordingStart = useMutation({
    async mutationFn({ acceptsWarning }) {
      setIsDialogOpen(false);
      // Recording does not need "Always", so it starts before that prompt and whatever its answer.
      await Promise.all([
        flightPhase.startRecording(),
        acceptsWarning && settings.updateSettings({ batteryWarningAccepted: true }),
      ]);
      if (acceptsWarning) {
        await locationAccess.requestBackgroundPermission();
      }
    },
  });

  function requestRecording() {
    if (isWarningAccepted || live.store.getState().phase.isInFlight) {
      recordingStart.mutate({ acceptsWarning: false });
    } else {
      setIsDialogOpen(true);
    }
  }

  return {
    requestRecording,
    batteryDialog: isDialogOpen && (
      <AppDialog
        icon="battery-half-outline"
        title={t('recording.batteryTitle')}
        message={t('recording.batteryMessage')}
        onClose={() => setIsDialogOpen(false)}
        actions={[
          {
            label: t('common.cancel'),
            variant: 'secondary',
            onPress: () => setIsDialogOpen(false),
          },
          {
            label: t('recording.startRecording'),
            onPress: () => recordingStart.mutate({ acceptsWarning: true }),
          },
        ]}
      />
    ),
  };
}
