import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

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

export function useRouteGuidance(selectValue) {
  return useStore(useServices().routeGuidance.store, selectValue);
}
