import { selectPlausiblePointsInSteps } from '../../domain/fixFilter/plausiblePoints';
import { runStepsInSlices } from '../../utils/runSteps';

/** Reads the recording's stored track for the pipeline. */
export function connectLiveLoaders({ platform, messages, live, recorder, flightRepository }) {
  async function loadStoredTrack({ id, startedAt }) {
    const storedPoints = await flightRepository.listTrackPoints(id);
    const points = await runStepsInSlices(
      selectPlausiblePointsInSteps(storedPoints),
      platform.clock,
    );
    if (recorder.store.getState().flight?.id === id) {
      live.addSample({ type: 'storedTrack', points, startedAt });
    }
  }

  recorder.store.subscribe(({ flight }, previous) => {
    if (flight !== null && flight.id !== previous.flight?.id) {
      loadStoredTrack(flight).catch(messages.showError);
    }
  });
}
