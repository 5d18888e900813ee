import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

const LIST_KEY = ['flights', 'list'];

function selectFlights({ pages }) {
  return pages.flatMap((page) => page.flights);
}

/** The query's data is the flights of all loaded pages, newest first. */
export function useFlightList() {
  const { flightRepository } = useServices();
  return useInfiniteQuery({
    queryKey: LIST_KEY,
    queryFn: ({ pageParam }) => flightRepository.listFlightPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectFlights,
  });
}

/** Totals the calendar year that starts at yearStartTime. */
export function useYearTotals(yearStartTime) {
  const { flightRepository } = useServices();
  return useQuery({
    queryKey: ['flights', 'totals', yearStartTime],
    queryFn: () =>
      flightRepository.calculateTotals(yearStartTime, dayjs(yearStartTime).endOf('year').valueOf()),
  });
}

/** The query's data is null if the flight has been deleted. */
export function useFlight(flightId) {
  const { flightRepository } = useServices();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['flights', 'detail', flightId],
    queryFn: () => flightRepository.getFlight(flightId),
    // The list's row gives the summary in the first frame, even while the database is busy.
    placeholderData: () =>
      selectFlights(queryClient.getQueryData(LIST_KEY) ?? { pages: [] }).find(
        (flight) => flight.id === flightId && flight.state === 'finished',
      ),
    // A recording grows without a data change event, so a cached row could be out of date.
    gcTime: 0,
  });
}

/** Returns `flight`, or its current summary while it is being recorded. */
export function useLiveFlight(flight) {
  return useStore(useServices().recorder.store, (state) =>
    state.flight?.id === flight.id ? state.flight : flight,
  );
}

/** Returns 'recording', 'interrupted' or 'finished'. A stored recording that is not running was interrupted. */
export function useFlightStatus(flight) {
  const isRecording = useStore(
    useServices().recorder.store,
    (state) => state.flight?.id === flight.id,
  );
  if (isRecording) {
    return 'recording';
  }
  return flight.state === 'finished' ? 'finished' : 'interrupted';
}

/** The key does not start with 'flights', so that a rename or an import reloads no points. */
export function useTrackPoints({ id, pointCount }) {
  const { flightRepository } = useServices();
  return useQuery({
    queryKey: ['trackPoints', id, pointCount],
    queryFn: () => flightRepository.listTrackPoints(id),
    // A long track takes megabytes, so it is neither compared with an older copy nor kept.
    structuralSharing: false,
    gcTime: 0,
  });
}
