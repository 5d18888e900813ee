import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

const FREE_SPACE_REFRESH_MILLIS = 5000;

export function useRegions() {
  return useStore(useServices().regionCatalog.store, (state) => state.regions);
}

/** Returns the regions on a map: those of sourceId, or without one those of every source. */
export function useDrawnRegions(sourceId) {
  return useRegions().filter((region) =>
    sourceId === undefined ? region.sourceId !== null : region.sourceId === sourceId,
  );
}

export function useTileRevision() {
  return useStore(useServices().regionCatalog.store, (state) => state.tileRevision);
}

/** Returns the live progress of a region, or null unless it is downloading. */
export function useDownloadProgress(regionId) {
  return useStore(useServices().downloadQueue.store, ({ progress }) =>
    progress?.regionId === regionId ? progress : null,
  );
}

export function useIsConnected() {
  return useStore(useServices().connectivity.store, (state) => state.isConnected);
}

/** Returns the device's free space in bytes, or null while it is unknown. */
export function useFreeBytes() {
  const { fileSystem } = useServices().platform;
  const query = useQuery({
    queryKey: ['regions', 'freeBytes'],
    queryFn: () => fileSystem.getFreeBytes(),
    staleTime: 0,
    refetchInterval: FREE_SPACE_REFRESH_MILLIS,
  });
  return query.data ?? null;
}
