import { isAirTransport } from '../../config/transportTypes';
import { findLegs } from '../../domain/legs/findLegs';
import { selectFlownSpan } from '../../domain/legs/legList';
import { findMovingPeriods } from '../../domain/legs/movingPeriods';
import { cleanTrackInSteps } from '../../domain/logbook/cleanTrack';
import { deriveMotionInSteps } from '../../domain/logbook/deriveMotion';
import { containsTrack } from '../../domain/logbook/flightMatch';
import { summarizeFlight } from '../../domain/logbook/flightSummary';
import { getDurationMillis } from '../../domain/logbook/flightTimes';
import { FormatError } from '../../formats/FormatError';
import { runStepsInSlices } from '../../utils/runSteps';

const MIN_POINT_COUNT = 2;
const DEFAULT_AIR_TRANSPORT = 'paraglider';

function listNotes(flight, { outlierCount, altitudeSpikeCount }) {
  return [
    outlierCount > 0 && { key: 'flights.import.outliers', values: { count: outlierCount } },
    altitudeSpikeCount > 0 && {
      key: 'flights.import.altitudeSpikes',
      values: { count: altitudeSpikeCount },
    },
    flight.maxAltM === null && { key: 'flights.import.noAltitude', values: {} },
    flight.altitudeSource === 'pressure' && { key: 'flights.import.pressureAltitude', values: {} },
  ].filter(Boolean);
}

function* prepareTrack(filePoints) {
  const { points, ...faultCounts } = yield* cleanTrackInSteps(filePoints);
  if (points.length < MIN_POINT_COUNT) {
    throw new FormatError(
      'flights.import.tooFewPoints',
      `${points.length} of ${filePoints.length} points are valid; the minimum is ${MIN_POINT_COUNT}`,
    );
  }
  return { points: yield* deriveMotionInSteps(points), faultCounts };
}

/** Release 1.0 kept no imported file, so importing a signed one again brings back its signature. */
function isSourceOfFlight({ isSigned, points }, storedFlight) {
  return (
    isSigned &&
    storedFlight.seal === null &&
    storedFlight.startedAt === points[0].t &&
    storedFlight.endedAt === points.at(-1).t
  );
}

function* selectFlownPoints(points, transport) {
  const periods = yield* findMovingPeriods(points);
  return selectFlownSpan(points, findLegs(points, periods, { transport }));
}

export function createFlightImport({ platform, settings, flightRepository }) {
  async function createReport({ flightId, isDuplicate, faultCounts }) {
    const flight = await flightRepository.getFlight(flightId);
    const { formatDate, formatDuration } = settings.getFormatter();
    const values = {
      name: flight.name,
      date: formatDate(flight.startedAt),
      duration: formatDuration(getDurationMillis(flight)).text,
    };
    return {
      summary: { key: isDuplicate ? 'flights.import.duplicate' : 'flights.import.summary', values },
      details: isDuplicate ? [] : listNotes(flight, faultCounts),
      destination: { name: 'FlightDetail', params: { flightId } },
    };
  }

  /** Only flight instruments write IGC files, which are the tracks with an originalFile. */
  function getTransport({ originalFile }) {
    const { transport } = settings.store.getState();
    return originalFile && !isAirTransport(transport) ? DEFAULT_AIR_TRANSPORT : transport;
  }

  async function findFlightContaining(points, newFlights) {
    return (
      newFlights.find((flight) => containsTrack(flight.points, points)) ??
      flightRepository.findMatchingFlight(points)
    );
  }

  /** A second instrument was switched on earlier or off later, so its time in the air is compared too. */
  async function findSameFlight({ points, transport }, newFlights, runSteps) {
    const flight = await findFlightContaining(points, newFlights);
    if (flight !== null || !isAirTransport(transport)) {
      return flight;
    }
    const hasOverlap =
      newFlights.length > 0 ||
      (await flightRepository.hasFlightBetween(points[0].t, points.at(-1).t));
    const flownPoints = hasOverlap ? await runSteps(selectFlownPoints(points, transport)) : [];
    return flownPoints.length > 0 ? findFlightContaining(flownPoints, newFlights) : null;
  }

  /**
   * Stores all of the `{ name, points }` tracks that the log lacks, or none. Points are timed and in
   * any order. A track can have a `site`, a `wing` and an `originalFile`. Resolves with a report for each.
   */
  async function importFlights(
    tracks,
    { runSteps = (steps) => runStepsInSlices(steps, platform.clock) } = {},
  ) {
    const newFlights = [];
    const results = [];
    for (const track of tracks) {
      const { points, faultCounts } = await runSteps(prepareTrack(track.points));
      const flight = {
        ...track,
        id: platform.createUuid(),
        transport: getTransport(track),
        points,
      };
      const sameFlight = await findSameFlight(flight, newFlights, runSteps);
      if (sameFlight === null) {
        newFlights.push({ ...flight, summary: await runSteps(summarizeFlight(points)) });
      } else if (isSourceOfFlight(flight, sameFlight)) {
        await flightRepository.addOriginalFile(sameFlight.id, track.originalFile);
      }
      results.push({
        flightId: (sameFlight ?? flight).id,
        isDuplicate: sameFlight !== null,
        faultCounts,
      });
    }
    await flightRepository.insertFlights(newFlights);
    return Promise.all(results.map(createReport));
  }

  return { importFlights };
}
