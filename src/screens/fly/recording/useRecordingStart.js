import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import AppDialog from '../../../components/overlays/AppDialog';
import { useServices } from '../../../context/ServicesContext';
import { useSetting, useTranslator } from '../../../hooks/useSettings';

/** Returns `requestRecording`, and the batteryDialog that it opens before the first recording. */
export function useRecordingStart() {
  const t = useTranslator();
  const { locationAccess, recorder, settings } = useServices();
  const isWarningAccepted = useSetting('batteryWarningAccepted');
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const recordingStart = useMutation({
    async mutationFn() {
      setIsDialogOpen(false);
      // Recording does not need "Always", so it starts before that prompt and whatever its answer.
      await recorder.startRecording();
      if (!isWarningAccepted) {
        await settings.updateSettings({ batteryWarningAccepted: true });
        await locationAccess.requestBackgroundPermission();
      }
    },
  });

  return {
    requestRecording: () => (isWarningAccepted ? recordingStart.mutate() : setIsDialogOpen(true)),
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
          { label: t('recording.startRecording'), onPress: () => recordingStart.mutate() },
        ]}
      />
    ),
  };
}
