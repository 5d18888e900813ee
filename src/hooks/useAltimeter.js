import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { isQnhCurrent } from '../domain/instruments/altimeter';
import { useReadings } from './useReadings';
import { useSetting } from './useSettings';

export function useExternalAltimeter() {
  return useStore(useServices().externalAltimeter.store);
}

export function useBluetoothState() {
  return useStore(useServices().bluetoothAccess.store, (state) => state.bluetoothState);
}

/** Returns `{ qnhHpa, qnhSetAt, state }` with state 'unset', 'current' or 'expired'. */
export function useQnh() {
  const { recorder } = useServices();
  const qnhHpa = useSetting('qnhHpa');
  const qnhSetAt = useSetting('qnhSetAt');
  const recordingStartedAt = useStore(recorder.store, ({ flight }) => flight?.startedAt);
  const isCurrent = useReadings(({ flightState: { now } }) =>
    isQnhCurrent({ qnhSetAt, now, recordingStartedAt }),
  );
  if (qnhSetAt === null) {
    return { qnhHpa, qnhSetAt, state: 'unset' };
  }
  return { qnhHpa, qnhSetAt, state: isCurrent ? 'current' : 'expired' };
}
