import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { buildFeatureCollection } from '../../domain/geo/geoJson';
import { MAX_FEATURE_COUNT } from '../../domain/map/mapView';
import { useMapView } from './mapViewContext';

const NO_AIRSPACES = { airspaces: [], shape: buildFeatureCollection([]) };
const NO_BOOKMARKS = [];
const NO_SPOTS = [];

/** The previous view's data stays on the map until the next has loaded, and is then released. */
function useViewData(key, loadData) {
  const view = useMapView();
  return useQuery({
    queryKey: [...key, 'view', view],
    queryFn: () => loadData(view),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  }).data;
}

/** Returns `{ airspaces, shape }`. The objects can be copies of the warnings': compare by `id`. */
export function useAirspacesInView() {
  return useViewData(['airspaces'], useServices().airspaceLibrary.loadView) ?? NO_AIRSPACES;
}

export function useBookmarksInView() {
  const { bookmarkRepository } = useServices();
  const loadBookmarks = ({ bbox }) =>
    bookmarkRepository.listBookmarksInView(bbox, MAX_FEATURE_COUNT);
  return useViewData(['bookmarks'], loadBookmarks) ?? NO_BOOKMARKS;
}

/** Returns the spots of the personal thermal map; see `mergeThermalsInSteps`. */
export function useThermalSpotsInView(time) {
  const { thermals } = useServices();
  const loadSpots = ({ bbox }) => thermals.listSpots(bbox, time);
  return useViewData(['flights', 'thermalSpots', time], loadSpots) ?? NO_SPOTS;
}
