import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { canResumeFlight } from '../domain/track/resumeRules';
import { useLiveState } from './useLiveState';

export function useIsRecording() {
  return useStore(useServices().recorder.store, ({ flight }) => flight !== null);
}

/**
 * Recording needs the location permission and a GPS receiver. It may start before the first fix,
 * indoors for example; a search timeout prevents it only on a device that may have no receiver.
 */
export function useCanRecord() {
  const { locationAccess, sensorInput } = useServices();
  const problem = useStore(locationAccess.store, (state) => state.problem);
  const isGpsUncertain = useStore(locationAccess.store, (state) => state.isGpsUncertain);
  const hasTimedOut = useStore(sensorInput.store, ({ signal }) => signal === 'timedOut');
  return problem === null && !(isGpsUncertain && hasTimedOut);
}

/** `flight` is an interrupted flight or null. The result follows the time. */
export function useIsResumable(flight) {
  const { clock } = useServices().platform;
  return useLiveState(() => flight !== null && canResumeFlight(flight, clock.getTime()));
}

/** Returns the function that ends a recording or interrupted flight and opens it. */
export function useFinishFlight() {
  const navigation = useNavigation();
  const { messages, recorder } = useServices();
  return async (flightId, name) => {
    const isSaved = (await recorder.finishFlight(flightId, name)) !== null;
    messages.showMessage(isSaved ? 'recording.saved' : 'recording.discarded');
    if (isSaved) {
      navigation.navigate('FlightDetail', { flightId });
    }
  };
}
