import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../../../context/ServicesContext';
import { useCanRecord, useFinishFlight, useIsRecording } from '../../../hooks/useRecording';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import NoticeBanner from './NoticeBanner';

/** Reports a write failure, a clock jump or an interrupted flight. */
export default function RecorderBanner() {
  const t = useTranslator();
  const { fixProcessor, recorder } = useServices();
  const writeFailure = useStore(recorder.store, (state) => state.writeFailure);
  const interruptedFlight = useStore(recorder.store, (state) => state.interruptedFlight);
  const hasClockJumped = useStore(fixProcessor.store, (state) => state.hasClockJumped);
  const isRecording = useIsRecording();

  if (writeFailure !== null) {
    return <NoticeBanner notice={writeFailure} tone="danger" />;
  }
  if (hasClockJumped) {
    const actions = [{ label: t('common.ok'), onPress: fixProcessor.dismissClockJump }];
    return <NoticeBanner notice="clockJumped" tone="info" icon="time-outline" actions={actions} />;
  }
  return interruptedFlight && !isRecording ? (
    <InterruptedBanner flight={interruptedFlight} />
  ) : null;
}

function InterruptedBanner({ flight }) {
  const t = useTranslator();
  const { formatDateTime } = useFormatter();
  const { recorder } = useServices();
  const canRecord = useCanRecord();
  const finishFlight = useFinishFlight();
  const finishing = useMutation({ mutationFn: () => finishFlight(flight.id) });
  const resuming = useMutation({ mutationFn: () => recorder.resumeFlight(flight.id) });
  return (
    <NoticeBanner
      notice="interrupted"
      values={{ time: formatDateTime(flight.endedAt ?? flight.lastFixAt) }}
      icon="pause-circle"
      actions={[
        {
          label: t('recording.finish'),
          isBusy: finishing.isPending,
          onPress: () => finishing.mutate(),
        },
        { label: t('recording.resume'), disabled: !canRecord, onPress: () => resuming.mutate() },
      ]}
    />
  );
}
