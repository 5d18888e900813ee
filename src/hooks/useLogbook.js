import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { calculateStatistics } from '../domain/logbook/logbookStatistics';

/** The query's data has the `year`, `site` and `wing` values that occur in the logbook. */
export function useFilterValues() {
  const { logbookRepository } = useServices();
  return useQuery({
    queryKey: ['flights', 'filterValues'],
    queryFn: logbookRepository.listFilterValues,
  });
}

export function useLogbookStatistics() {
  const { logbookRepository } = useServices();
  return useQuery({
    queryKey: ['flights', 'statistics'],
    queryFn: async () => calculateStatistics(await logbookRepository.listFlownFlights()),
  });
}

/** Checking a seal reads every point, so the key does not start with 'flights', which any edit invalidates. */
export function useIgcDescription({ id, state, startedAt }) {
  const { flightExport } = useServices();
  return useQuery({
    queryKey: ['igcDescription', id, state, startedAt],
    queryFn: () => flightExport.describeIgcFile(id),
    gcTime: 0,
  });
}
