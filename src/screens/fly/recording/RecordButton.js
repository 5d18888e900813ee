import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import NameDialog from '../../../components/overlays/NameDialog';
import SpringPressable from '../../../components/SpringPressable';
import { useServices } from '../../../context/ServicesContext';
import { useCanRecord, useFinishFlight, useIsRecording } from '../../../hooks/useRecording';
import { useTranslator } from '../../../hooks/useSettings';
import { useRecordingStart } from './useRecordingStart';

export default function RecordButton({ style }) {
  const t = useTranslator();
  const { recorder } = useServices();
  const isRecording = useIsRecording();
  const canRecord = useCanRecord();
  const finishFlight = useFinishFlight();
  const { requestRecording, batteryDialog } = useRecordingStart();
  const [flightToSave, setFlightToSave] = useState(null);
  const label = t(isRecording ? 'recording.stop' : 'recording.record');

  return (
    <>
      <SpringPressable
        aria-label={label}
        disabled={!isRecording && !canRecord}
        style={style}
        className="h-[52px] flex-row items-center justify-center gap-2 rounded-full bg-panel"
        onPress={
          isRecording ? () => setFlightToSave(recorder.store.getState().flight) : requestRecording
        }
      >
        <View className={`h-4 w-4 bg-danger ${isRecording ? 'rounded' : 'rounded-full'}`} />
        <AppText variant="button" maxFontSizeMultiplier={1}>
          {label}
        </AppText>
      </SpringPressable>
      {batteryDialog}
      {flightToSave && (
        <NameDialog
          title={t('recording.stopTitle')}
          message={t('recording.stopMessage')}
          initialName={flightToSave.name}
          cancelLabel={t('recording.keepRecording')}
          onSave={(name) => finishFlight(flightToSave.id, name)}
          onClose={() => setFlightToSave(null)}
        />
      )}
    </>
  );
}
