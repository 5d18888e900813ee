import { View } from 'react-native';
import AppText from '../../../components/AppText';
import SpringPressable from '../../../components/SpringPressable';
import { useCanRecord, useIsRecording } from '../../../hooks/useRecording';
import { useTranslator } from '../../../hooks/useSettings';
import { useRecordingStart } from './useRecordingStart';
import { useRecordingStop } from './useRecordingStop';

// A narrower button has its symbol above the label.
const MIN_ROW_WIDTH = 104;

export default function RecordButton({ width }) {
  const t = useTranslator();
  const isRecording = useIsRecording();
  const canRecord = useCanRecord();
  const { requestRecording, batteryDialog } = useRecordingStart();
  const { requestStop, nameDialog } = useRecordingStop();
  const label = t(isRecording ? 'recording.stop' : 'recording.record');
  const isRow = width >= MIN_ROW_WIDTH;

  // The backing keeps a disabled, translucent button legible on the map.
  return (
    <View className="rounded-full bg-control" style={{ width }}>
      <SpringPressable
        aria-label={label}
        disabled={!isRecording && !canRecord}
        className={`h-[52px] items-center justify-center rounded-full bg-panel ${isRow ? 'flex-row gap-2' : 'gap-0.5'}`}
        onPress={isRecording ? requestStop : requestRecording}
      >
        <View className={`h-4 w-4 bg-danger ${isRecording ? 'rounded' : 'rounded-full'}`} />
        <AppText variant={isRow ? 'button' : 'tag'} maxFontSizeMultiplier={1}>
          {label}
        </AppText>
      </SpringPressable>
      {batteryDialog}
      {nameDialog}
    </View>
  );
}
