import pLimit from 'p-limit';
import { analyzeFlightInSteps } from '../../domain/soaring/flightAnalysis';
import { runStepsInSlices } from '../../utils/runSteps';

// The instruments and the map load first.
const STARTUP_DELAY_MILLIS = 5000;

/** Analyzes each finished air flight once, newest first. It starts no work during a recording. */
export function createFlightAnalyzer(dependencies) {
  const { platform, messages, dataChanges, flightRepository, flightAnalysisRepository } =
    dependencies;
  const enqueueTask = pLimit(1);
  // A failed flight must not block the others. It is tried again at the next launch.
  const failedFlightIds = new Set();

  async function analyzeFlight(flightId) {
    try {
      const points = await flightRepository.listTrackPoints(flightId);
      const analysis = await runStepsInSlices(analyzeFlightInSteps(points), platform.clock);
      await flightAnalysisRepository.saveAnalysis(flightId, analysis);
    } catch (error) {
      failedFlightIds.add(flightId);
      messages.showError(error);
    }
  }

  async function findNextFlightId() {
    const ids = await flightAnalysisRepository.listPendingFlightIds(failedFlightIds.size + 1);
    return ids.find((id) => !failedFlightIds.has(id)) ?? null;
  }

  async function analyzePendingFlights() {
    let flightId = await findNextFlightId();
    while (flightId !== null) {
      await analyzeFlight(flightId);
      await platform.clock.yieldToEventLoop();
      flightId = await findNextFlightId();
    }
  }

  function requestAnalysis() {
    if (enqueueTask.pendingCount === 0) {
      enqueueTask(analyzePendingFlights).catch(messages.showError);
    }
  }

  return {
    startService() {
      platform.clock.startTimeout(requestAnalysis, STARTUP_DELAY_MILLIS);
      dataChanges.addListener((entity) => {
        if (entity === 'flights') {
          requestAnalysis();
        }
      });
    },
  };
}
