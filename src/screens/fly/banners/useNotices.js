import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../../../context/ServicesContext';
import { useCanRecord, useFinishFlight, useIsRecording } from '../../../hooks/useRecording';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import { useStepFailureNotice } from './useStepFailureNotice';

/** Returns the props of a NoticeBanner for each current notice, most urgent first. */
export function useNotices(recordingActions) {
  return [
    useWriteFailureNotice(),
    useStepFailureNotice(),
    useLocationNotice(),
    // After a restart in the air, the takeoff reminder's Record would split the flight in two.
    useInterruptionNotice(),
    useFlightPhaseNotice(recordingActions),
    useClockNotice(),
  ].filter((notice) => notice !== null);
}

function useWriteFailureNotice() {
  const writeFailure = useStore(useServices().recorder.store, (state) => state.writeFailure);
  return writeFailure && { name: writeFailure, tone: 'danger' };
}

function useLocationNotice() {
  const t = useTranslator();
  const { locationAccess, sensorInput } = useServices();
  const problem = useStore(locationAccess.store, (state) => state.problem);
  const signal = useStore(sensorInput.store, (state) => state.signal);
  const isRecording = useIsRecording();
  const resolution = useMutation({ mutationFn: locationAccess.resolveProblem });

  if (problem === 'noGps') {
    return { name: problem, tone: 'info', icon: 'locate-outline' };
  }
  if (problem !== null) {
    const labelKey =
      problem === 'permissionUndetermined' ? 'recording.allow' : 'recording.settings';
    const action = { label: t(labelKey), onPress: () => resolution.mutate() };
    return { name: problem, icon: 'location', actions: [action] };
  }
  if (signal === 'lost') {
    return { name: isRecording ? 'lostWhileRecording' : 'lost', icon: 'locate' };
  }
  return signal === 'timedOut' ? { name: signal, icon: 'locate' } : null;
}

function useFlightPhaseNotice({ requestRecording, requestStop }) {
  const t = useTranslator();
  const { flightPhase } = useServices();
  const prompt = useStore(flightPhase.store, (state) => state.prompt);
  const dismissAction = { label: t('recording.notNow'), onPress: flightPhase.dismissPrompt };

  if (prompt === 'takeoff') {
    const action = { label: t('recording.record'), onPress: requestRecording };
    return { name: prompt, actions: [dismissAction, action] };
  }
  if (prompt === 'landing') {
    const action = { label: t('recording.stop'), onPress: requestStop };
    return { name: prompt, tone: 'info', icon: 'flag', actions: [dismissAction, action] };
  }
  return null;
}

function useInterruptionNotice() {
  const t = useTranslator();
  const { formatDateTime } = useFormatter();
  const { recorder } = useServices();
  const flight = useStore(recorder.store, (state) => state.interruptedFlight);
  const isRecording = useIsRecording();
  const canRecord = useCanRecord();
  const finishFlight = useFinishFlight();
  const finishing = useMutation({ mutationFn: () => finishFlight(flight.id) });
  const resuming = useMutation({ mutationFn: () => recorder.resumeFlight(flight.id) });

  if (flight === null || isRecording) {
    return null;
  }
  return {
    name: 'interrupted',
    values: { time: formatDateTime(flight.endedAt ?? flight.lastFixAt) },
    icon: 'pause-circle',
    actions: [
      {
        label: t('recording.finish'),
        disabled: finishing.isPending,
        onPress: () => finishing.mutate(),
      },
      { label: t('recording.resume'), disabled: !canRecord, onPress: () => resuming.mutate() },
    ],
  };
}

function useClockNotice() {
  const t = useTranslator();
  const { fixProcessor } = useServices();
  const hasClockJumped = useStore(fixProcessor.store, (state) => state.hasClockJumped);
  if (!hasClockJumped) {
    return null;
  }
  const action = { label: t('common.ok'), onPress: fixProcessor.dismissClockJump };
  return { name: 'clockJumped', tone: 'info', icon: 'time-outline', actions: [action] };
}
