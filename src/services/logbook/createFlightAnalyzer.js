import pLimit from 'p-limit';
import { isAirTransport } from '../../config/transportTypes';
import { selectTerrainPoints } from '../../domain/legs/findLegs';
import { selectTimeRange } from '../../domain/legs/trackSamples';
import { summarizeFlight } from '../../domain/logbook/flightSummary';
import {
  applyAltitudeSource,
  getAltitudeSource,
  selectFlightTrack,
} from '../../domain/logbook/flightTrack';
import { analyzeFlightInSteps } from '../../domain/soaring/flightAnalysis';
import { parseStoredJson } from '../../utils/parseStoredJson';
import { runStepsInSlices } from '../../utils/runSteps';

// The instruments and the map load first.
const STARTUP_DELAY_MILLIS = 5000;

/** Returns the flight legs that the terrain could still prove to be drives. */
function listLegsWithoutThermal({ legs, thermals }) {
  return legs.filter(
    (leg) =>
      leg.kind === 'flight' &&
      !thermals.some(({ startTime }) => startTime >= leg.startTime && startTime <= leg.endTime),
  );
}

/**
 * Calculates the summary of each finished flight, and the analysis of each air flight, newest first.
 * It starts no work of its own during a recording.
 */
export function createFlightAnalyzer({
  platform,
  messages,
  backgroundTasks,
  dataChanges,
  terrain,
  flightRepository,
  flightAnalysisRepository,
  logbookRepository,
}) {
  // A change of a flight shares the queue of the analyses, so that none is saved for an older state.
  const enqueueFlightTask = pLimit(1);
  const enqueueBacklog = pLimit(1);
  // A failed flight must not block the others. It is tried again at the next launch.
  const failedFlightIds = new Set();

  async function loadElevations(points, legs) {
    const terrainPoints = selectTerrainPoints(points);
    const positions = legs.flatMap((leg) => selectTimeRange(terrainPoints, leg));
    const elevationsM = await terrain.loadElevations(positions);
    return positions
      .map(({ t }, index) => ({ t, elevationM: elevationsM[index] }))
      .filter(({ elevationM }) => elevationM !== null);
  }

  /** Decoding terrain is slow, so it is loaded only for the legs that are ambiguous from the track alone. */
  async function analyzePoints(points, { transport, legEditsJson }) {
    const options = { transport, legEdits: parseStoredJson(legEditsJson, [], Array.isArray) };
    const runAnalysis = (elevations) =>
      runStepsInSlices(
        analyzeFlightInSteps(applyAltitudeSource(points), { ...options, elevations }),
        platform.clock,
      );
    const analysis = await runAnalysis([]);
    const ambiguousLegs = listLegsWithoutThermal(analysis);
    if (ambiguousLegs.length === 0 || getAltitudeSource(points) !== 'gps') {
      return analysis;
    }
    const elevations = await loadElevations(points, ambiguousLegs);
    return elevations.length === 0 ? analysis : runAnalysis(elevations);
  }

  async function analyzeFlight(flightId) {
    const flight = await flightRepository.getFlight(flightId);
    if (flight?.state !== 'finished') {
      return;
    }
    const storedPoints = await flightRepository.listTrackPoints(flightId);
    const { untrimmedPoints, points } = await runStepsInSlices(
      selectFlightTrack(storedPoints, flight),
      platform.clock,
    );
    const analysis = isAirTransport(flight.transport) ? await analyzePoints(points, flight) : null;
    const summary =
      points.length > 0
        ? await runStepsInSlices(
            summarizeFlight(untrimmedPoints, points, analysis?.legs),
            platform.clock,
          )
        : {};
    await flightAnalysisRepository.saveAnalysis(flightId, analysis, summary);
    await logbookRepository.assignSites(flightId);
  }

  /** Resolves with false if no flight was pending. */
  async function analyzeNextFlight() {
    const ids = await flightAnalysisRepository.listPendingFlightIds(failedFlightIds.size + 1);
    const flightId = ids.find((id) => !failedFlightIds.has(id));
    if (flightId === undefined) {
      return false;
    }
    await analyzeFlight(flightId).catch((error) => {
      failedFlightIds.add(flightId);
      messages.showError(error);
    });
    return true;
  }

  function analyzePendingFlights() {
    return enqueueBacklog(async () => {
      while (await enqueueFlightTask(analyzeNextFlight)) {
        await platform.clock.yieldToEventLoop();
      }
    });
  }

  function requestAnalysis() {
    if (enqueueBacklog.pendingCount === 0) {
      backgroundTasks.addTask(analyzePendingFlights());
    }
  }

  return {
    startService() {
      platform.clock.startTimeout(requestAnalysis, STARTUP_DELAY_MILLIS);
      dataChanges.addListener((entity) => {
        if (entity === 'flights') {
          requestAnalysis();
        } else if (entity === 'bookmarks') {
          backgroundTasks.addTask(logbookRepository.assignSites(null));
        }
      });
    },

    /** Resolves when no flight is pending. */
    analyzePendingFlights,

    /** Calls writeChange, then analyzes the flight ahead of all pending ones. */
    changeAndAnalyzeFlight: (flightId, writeChange) =>
      enqueueFlightTask(async () => {
        await writeChange();
        await analyzeFlight(flightId);
      }),
  };
}
