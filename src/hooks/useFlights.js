import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { selectPlausiblePointsInSteps } from '../domain/fixFilter/plausiblePoints';
import { applyAltitudeSource, trimPoints } from '../domain/logbook/flightTrack';
import { runStepsInSlices } from '../utils/runSteps';

const LIST_KEY = ['flights', 'list'];

function selectFlights({ pages }) {
  return pages.flatMap((page) => page.flights);
}

/** The query's data is the flights of all loaded pages that pass `filter`, newest first. */
export function useFlightList(filter) {
  const { flightRepository } = useServices();
  return useInfiniteQuery({
    queryKey: [...LIST_KEY, filter],
    queryFn: ({ pageParam }) => flightRepository.listFlightPage(pageParam, filter),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectFlights,
    // The search field keeps its focus while the next result loads.
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Totals the calendar year that starts at yearStartTime. */
export function useYearTotals(yearStartTime, filter) {
  const { flightRepository } = useServices();
  return useQuery({
    queryKey: ['flights', 'totals', yearStartTime, filter],
    queryFn: () =>
      flightRepository.calculateTotals(
        yearStartTime,
        dayjs(yearStartTime).endOf('year').valueOf(),
        filter,
      ),
    placeholderData: keepPreviousData,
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
      queryClient
        .getQueriesData({ queryKey: LIST_KEY })
        .flatMap(([, list]) => selectFlights(list ?? { pages: [] }))
        .find((flight) => flight.id === flightId && flight.state === 'finished'),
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
export function useUntrimmedPoints({ id, pointCount }, select) {
  const { flightRepository, platform } = useServices();
  return useQuery({
    queryKey: ['trackPoints', id, pointCount],
    async queryFn() {
      const steps = selectPlausiblePointsInSteps(await flightRepository.listTrackPoints(id));
      return applyAltitudeSource(await runStepsInSlices(steps, platform.clock));
    },
    select,
    // A long track takes megabytes, so it is neither compared with an older copy nor kept.
    structuralSharing: false,
    gcTime: 0,
  });
}

/** The query's data is the plausible points that the pilot has not trimmed off. */
export function useTrackPoints(flight) {
  const { trimStartTime, trimEndTime } = flight;
  const selectPoints = useCallback(
    (points) => trimPoints(points, { trimStartTime, trimEndTime }),
    [trimStartTime, trimEndTime],
  );
  return useUntrimmedPoints(flight, selectPoints);
}
