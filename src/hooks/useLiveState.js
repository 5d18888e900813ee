import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../context/ServicesContext';

/** Selects from the present live state, also below a player; see `useReadings`. */
export function useLiveState(selectValues) {
  return useStore(useServices().live.store, useShallow(selectValues));
}
