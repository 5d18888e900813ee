import { selectPlausiblePointsInSteps } from '../../domain/fixFilter/plausiblePoints';
import { listGridPositions, padBbox } from '../../domain/geo/bbox';
import { runStepsInSlices } from '../../utils/runSteps';

// Tiles this close to the pilot are decoded ahead, so the value has no gap at a tile's edge.
const PREFETCH_DISTANCE_M = 1500;

/** Reads the terrain around the pilot and the recording's stored track for the pipeline. */
export function connectLiveLoaders({
  platform,
  messages,
  dataChanges,
  live,
  terrain,
  recorder,
  flightRepository,
}) {
  async function loadNearbyTerrain() {
    const { fix } = live.store.getState().flightState;
    if (fix === null) {
      return;
    }
    const surroundings = padBbox([fix.lon, fix.lat, fix.lon, fix.lat], PREFETCH_DISTANCE_M);
    await terrain.loadElevations([fix, ...listGridPositions(surroundings, 2)]);
    const { flightState, groundElevationM } = live.store.getState();
    if (flightState.fix !== null && terrain.getElevation(flightState.fix) !== groundElevationM) {
      live.addSample({ type: 'terrain' });
    }
  }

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

  live.addEventListener('fix', loadNearbyTerrain);
  dataChanges.addListener((entity) => {
    if (entity === 'regions') {
      loadNearbyTerrain().catch(messages.showError);
    }
  });
  recorder.store.subscribe(({ flight }, previous) => {
    if (flight !== null && flight.id !== previous.flight?.id) {
      loadStoredTrack(flight).catch(messages.showError);
    }
  });
}
