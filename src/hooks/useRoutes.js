import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { useLiveState } from './useLiveState';

export function useRouteList() {
  const { routeRepository } = useServices();
  return useQuery({ queryKey: ['routes', 'list'], queryFn: routeRepository.listRoutes });
}

/** The query's data is the route with its points, or null if it has been deleted. */
export function useStoredRoute(routeId) {
  const { routeRepository } = useServices();
  return useQuery({
    queryKey: ['routes', 'detail', routeId],
    queryFn: () => routeRepository.getRoute(routeId),
    // The editor copies the first data that it receives, which must not be an outdated cache entry.
    gcTime: 0,
  });
}

/** Selects from the navigation step's value, with the fields of its progress beside the others. */
export function useRouteGuidance(selectValue) {
  return useLiveState(({ navigation }) => selectValue({ ...navigation, ...navigation.progress }));
}
