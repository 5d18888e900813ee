import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../../../context/ServicesContext';
import { calculateOwnPace, DEFAULT_PACE_MS } from '../../../domain/xc/routePlan';

/** Returns the pace to plan with: the typed one, else the logbook's (isOwn), else the default. */
export function useRoutePace() {
  const { logbookRepository, savedXc } = useServices();
  const typedPaceMs = useStore(savedXc.store, (values) => values.paceMs);
  const { data: ownPaceMs = null } = useQuery({
    queryKey: ['flights', 'pace'],
    queryFn: async () => calculateOwnPace(await logbookRepository.listFlownFlights()),
  });
  return {
    paceMs: typedPaceMs ?? ownPaceMs ?? DEFAULT_PACE_MS,
    isOwn: typedPaceMs === null && ownPaceMs !== null,
    typedPaceMs,
    ownPaceMs,
  };
}
