import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

/** Returns `{ status, error, files, index }`; see `createAirspaceLibrary`. */
export function useAirspaceLibrary() {
  return useStore(useServices().airspaceLibrary.store);
}

export function useAirspaceSetting(name) {
  return useStore(useServices().airspaceSettings.store, (settings) => settings[name]);
}

/** Calls closeOverlay on each new airspace warning, whose banner the overlay would cover. */
export function useCloseOnAirspaceAlert(closeOverlay) {
  const { live } = useServices();
  useEffect(
    () => live.addEventListener('airspaceAlert', () => closeOverlay()),
    [live, closeOverlay],
  );
}
