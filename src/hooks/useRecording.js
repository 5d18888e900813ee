import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

export function useIsRecording() {
  return useStore(useServices().recorder.store, ({ flight }) => flight !== null);
}

/** Recording needs the location permission and a GPS receiver. It may start before the first fix. */
export function useCanRecord() {
  const { locationAccess, sensorInput } = useServices();
  const hasAccess = useStore(locationAccess.store, ({ problem }) => problem === null);
  const hasTimedOut = useStore(sensorInput.store, ({ signal }) => signal === 'timedOut');
  return hasAccess && !hasTimedOut;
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
