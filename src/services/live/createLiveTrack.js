import { createStore } from 'zustand/vanilla';
import { MILLIS_PER_MINUTE } from '../../config/units';
import { appendToTrack, buildChunkedTrack, EMPTY_TRACK } from '../../domain/track/chunkedTrack';
import { shouldLogPoint } from '../../domain/track/loggingRules';
import { createTrackPoint } from '../../domain/track/trackPoint';

/** The track on the Fly screen: the recorded flight, or without one the path since the last gap. */
export function createLiveTrack({ instruments, recorder, flightRepository, messages }) {
  const store = createStore(() => EMPTY_TRACK);

  instruments.addFixListener((flightState) => {
    const track = store.getState();
    const previousPoint = track.livePoints[track.livePoints.length - 1];
    const point = createTrackPoint(flightState.fix, flightState);
    const isAfterGap = previousPoint && Math.abs(point.t - previousPoint.t) > MILLIS_PER_MINUTE;
    if (isAfterGap && recorder.store.getState().flight === null) {
      store.setState(appendToTrack(EMPTY_TRACK, point));
    } else if (shouldLogPoint(previousPoint, point)) {
      store.setState(appendToTrack(track, point));
    }
  });

  async function loadStoredTrack(flightId) {
    store.setState(EMPTY_TRACK);
    const storedPoints = await flightRepository.listTrackPoints(flightId);
    const lastStoredTime = storedPoints[storedPoints.length - 1]?.t ?? -Infinity;
    const newerPoints = store.getState().livePoints.filter((point) => point.t > lastStoredTime);
    store.setState(buildChunkedTrack([...storedPoints, ...newerPoints]));
  }

  function showFlight(flight) {
    if (flight !== null) {
      loadStoredTrack(flight.id).catch(messages.showError);
    }
  }

  return {
    store,
    startService() {
      showFlight(recorder.store.getState().flight);
      recorder.store.subscribe(({ flight }, previous) => {
        if (flight?.id !== previous.flight?.id) {
          showFlight(flight);
        }
      });
    },
  };
}
