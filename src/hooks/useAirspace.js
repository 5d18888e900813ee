import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { estimateTopAltitude } from '../domain/airspace/todayAirspaces';
import { useElevations } from './useElevations';
import { useLiveState } from './useLiveState';
import { useSetting } from './useSettings';

/** Returns `{ status, error, files, index }`; see `createAirspaceLibrary`. */
export function useAirspaceLibrary() {
  return useStore(useServices().airspaceLibrary.store);
}

export function useAirspaceSetting(name) {
  return useStore(useServices().airspaceSettings.store, (settings) => settings[name]);
}

/** Returns the rules of `updateAirspaceRules` that apply now, or null while airspace loads. */
export function useAirspaceRules() {
  return useLiveState(({ airspace }) => airspace.rules);
}

/** Returns the highest altitude that the pilot can expect over `positions`, which must keep its identity. */
export function useTopAltitude(positions) {
  return estimateTopAltitude(useSetting('transport'), useElevations(positions) ?? []);
}

/** Calls closeOverlay on each new airspace warning, so that the pilot sees the map. */
export function useCloseOnAirspaceAlert(closeOverlay) {
  const { live } = useServices();
  useEffect(
    () => live.addEventListener('airspaceAlert', () => closeOverlay()),
    [live, closeOverlay],
  );
}
