import { createFlightCheck } from '../../domain/airspace/flightCheck';
import { createAltimeterReplay } from '../../domain/instruments/qnhHistory';
import { runStepsInSlices } from '../../utils/runSteps';

const POINTS_PER_BATCH = 600;

export function createFlightAirspaceCheck({
  platform,
  terrain,
  airspaceLibrary,
  airspaceSettings,
  qnhHistory,
}) {
  const { clock } = platform;
  return {
    /** Resolves with the result of `createFlightCheck`, or with null once `signal` is aborted. */
    async checkFlight(points, signal) {
      const { index } = await airspaceLibrary.getLoadedState(points);
      const { mutedCategories, choices } = airspaceSettings.store.getState();
      const flightCheck = createFlightCheck({
        ruleSource: { index, mutedCategories, choices },
        getAltimeterAltitude: createAltimeterReplay(
          qnhHistory.store.getState().entries,
          points[0]?.t,
        ),
      });
      for (let startIndex = 0; startIndex < points.length; startIndex += POINTS_PER_BATCH) {
        await clock.yieldToEventLoop();
        if (signal?.aborted) {
          return null;
        }
        const batch = flightCheck.prepareBatch(
          points.slice(startIndex, startIndex + POINTS_PER_BATCH),
        );
        const elevationsM = await terrain.loadElevations(batch.terrainPositions);
        await runStepsInSlices(flightCheck.checkBatch(batch, elevationsM), clock);
      }
      return flightCheck.getResult();
    },
  };
}
