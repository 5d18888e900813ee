import { useStore } from 'zustand';
import { GLIDING_TRANSPORTS } from '../../config/gliderClasses';
import { useServices } from '../../context/ServicesContext';
import { useSetting } from '../../hooks/useSettings';
import { METERS } from './meterTable';

export const NON_GLIDING_METERS = Object.fromEntries(
  Object.entries(METERS).filter(([, { needsGlider }]) => !needsGlider),
);

/** Returns the part of the meter table that suits the current transport. */
export function useAvailableMeters() {
  const selectedTransport = useSetting('transport');
  const recordedTransport = useStore(
    useServices().recorder.store,
    ({ flight }) => flight?.transport,
  );
  return GLIDING_TRANSPORTS.includes(recordedTransport ?? selectedTransport)
    ? METERS
    : NON_GLIDING_METERS;
}
