import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';

/** The query's data is null until the flight is analyzed, and stays null unless it is an air flight. */
export function useFlightAnalysis(flightId) {
  const { flightAnalysisRepository } = useServices();
  return useQuery({
    queryKey: ['flights', 'analysis', flightId],
    queryFn: () => flightAnalysisRepository.getAnalysis(flightId),
  });
}
