import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

/** Returns `{ status, error, files, index }`; see `createAirspaceLibrary`. */
export function useAirspaceLibrary() {
  return useStore(useServices().airspaceLibrary.store);
}

export function useAirspaceSetting(name) {
  return useStore(useServices().airspaceSettings.store, (settings) => settings[name]);
}
