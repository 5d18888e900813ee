import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

/** Selects from `{ isVisible, isLocked, pageKind, meterTypes }`; see `createFlyDisplay`. */
export function useFlyDisplay(selectValue) {
  return useStore(useServices().flyDisplay.store, selectValue);
}
