import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../context/ServicesContext';
import { useFlyDisplay } from '../../../hooks/useFlyDisplay';
import { useLiveState } from '../../../hooks/useLiveState';
import { useCanRecord, useIsRecording, useIsResumable } from '../../../hooks/useRecording';
import { useFormatter, useSetting, useTranslator } from '../../../hooks/useSettings';

// A single faulty altitude is not worth a banner.
const MIN_ALTITUDE_FAULT_MILLIS = 3000;

// Just after a takeoff the pilot has no hand free to dismiss a banner.
const BATTERY_WARNING_MILLIS = 30_000;

export function useWriteFailureNotice() {
  const writeFailure = useStore(useServices().recorder.store, (state) => state.writeFailure);
  return writeFailure && { name: writeFailure, tone: 'danger' };
}

export function useLocationNotice() {
  const t = useTranslator();
  const { fixProcessor, locationAccess, sensorInput } = useServices();
  const problem = useStore(locationAccess.store, (state) => state.problem);
  const signal = useStore(sensorInput.store, (state) => state.signal);
  const isImplausible = useStore(fixProcessor.store, (state) => state.isPositionImplausible);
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
  if (signal === 'lost' && isImplausible) {
    return { name: 'positionFault', icon: 'locate' };
  }
  if (signal === 'lost') {
    return { name: isRecording ? 'lostWhileRecording' : 'lost', icon: 'locate' };
  }
  return signal === 'timedOut' ? { name: signal, icon: 'locate' } : null;
}

export function useFlightPhaseNotice({ requestRecording, requestStop }) {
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

export function useInterruptionNotice({ requestFinish }) {
  const t = useTranslator();
  const { formatDateTime } = useFormatter();
  const { recorder } = useServices();
  const flight = useStore(recorder.store, (state) => state.interruptedFlight);
  const isRecording = useIsRecording();
  const canRecord = useCanRecord();
  const isResumable = useIsResumable(flight);
  const resumeMutation = useMutation({ mutationFn: () => recorder.resumeFlight(flight.id) });

  if (flight === null || isRecording) {
    return null;
  }
  const finishAction = { label: t('recording.finish'), onPress: () => requestFinish(flight.id) };
  const resumeAction = {
    label: t('recording.resume'),
    disabled: !canRecord,
    onPress: () => resumeMutation.mutate(),
  };
  return {
    name: 'interrupted',
    values: { time: formatDateTime(flight.endedAt ?? flight.lastFixAt) },
    icon: 'pause-circle',
    actions: isResumable ? [finishAction, resumeAction] : [finishAction],
  };
}

export function useClockNotice() {
  const t = useTranslator();
  const { fixProcessor } = useServices();
  const hasClockJumped = useStore(fixProcessor.store, (state) => state.hasClockJumped);
  if (!hasClockJumped) {
    return null;
  }
  const action = { label: t('common.ok'), onPress: fixProcessor.dismissClockJump };
  return { name: 'clockJumped', tone: 'info', icon: 'time-outline', actions: [action] };
}

export function useAltitudeNotice() {
  const isCarried = useLiveState(
    ({
      flightState: {
        fix,
        altitudeFilter: { carriedSince },
      },
    }) =>
      fix !== null && carriedSince !== null && fix.t - carriedSince >= MIN_ALTITUDE_FAULT_MILLIS,
  );
  return isCarried ? { name: 'altitudeFault', icon: 'locate' } : null;
}

/** The battery warning of a first recording that started in the air. */
export function useBatteryWarningNotice() {
  const t = useTranslator();
  const { platform, settings } = useServices();
  const isWarningAccepted = useSetting('batteryWarningAccepted');
  const isRecording = useIsRecording();
  const isInFlight = useLiveState(({ phase }) => phase.isInFlight);
  const isFlyVisible = useFlyDisplay((state) => state.isVisible);
  const isShown = !isWarningAccepted && isRecording && isInFlight && isFlyVisible;
  const acceptWarning = useCallback(
    () => settings.updateSettings({ batteryWarningAccepted: true }),
    [settings],
  );

  useEffect(
    () =>
      isShown ? platform.clock.startTimeout(acceptWarning, BATTERY_WARNING_MILLIS) : undefined,
    [platform, isShown, acceptWarning],
  );

  if (!isShown) {
    return null;
  }
  const actions = [{ label: t('common.ok'), onPress: acceptWarning }];
  return { name: 'batteryWarning', tone: 'info', icon: 'battery-half-outline', actions };
}
