import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

export function useMapSources() {
  return useStore(useServices().mapSources.store, (state) => state.sources);
}

/** Returns the source with sourceId, or else the one that the user has selected. */
export function useMapSource(sourceId) {
  return useStore(
    useServices().mapSources.store,
    ({ sources, selectedSource }) => sources.find(({ id }) => id === sourceId) ?? selectedSource,
  );
}
