import { selectPlausiblePointsInSteps } from '../../domain/fixFilter/plausiblePoints';
import { replayHikeInSteps } from '../../domain/instruments/hike';
import { runStepsInSlices } from '../../utils/runSteps';

/** Reads the recording's stored track, and which part of it is scored, for the pipeline. */
export function connectLiveLoaders({
  platform,
  messages,
  backgroundTasks,
  live,
  recorder,
  savedXc,
  flightRepository,
}) {
  async function loadStoredTrack({ id, startedAt }) {
    const storedPoints = await flightRepository.listTrackPoints(id);
    const points = await runStepsInSlices(
      selectPlausiblePointsInSteps(storedPoints),
      platform.clock,
    );
    const hike = await runStepsInSlices(replayHikeInSteps(points), platform.clock);
    await savedXc.startService().catch(messages.showError);
    const savedPeriod = savedXc.store.getState().period;
    if (recorder.store.getState().flight?.id === id) {
      live.addSample({ type: 'storedTrack', points, hike, startedAt, savedPeriod });
    }
  }

  recorder.store.subscribe(({ flight }, previous) => {
    if (flight !== null && flight.id !== previous.flight?.id) {
      backgroundTasks.addTask(loadStoredTrack(flight));
    }
  });
}
