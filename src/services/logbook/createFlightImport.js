import { cleanTrack } from '../../domain/logbook/cleanTrack';
import { deriveMotion } from '../../domain/logbook/deriveMotion';
import { containsTrack } from '../../domain/logbook/flightMatch';
import { getDurationMillis } from '../../domain/logbook/flightTimes';
import { FormatError } from '../../formats/FormatError';

const MIN_POINT_COUNT = 2;

function listNotes(flight, { outlierCount, altitudeSpikeCount }) {
  return [
    outlierCount > 0 && { key: 'flights.import.outliers', values: { count: outlierCount } },
    altitudeSpikeCount > 0 && {
      key: 'flights.import.altitudeSpikes',
      values: { count: altitudeSpikeCount },
    },
    flight.maxAltM === null && { key: 'flights.import.noAltitude', values: {} },
  ].filter(Boolean);
}

function assertPointCount(points, filePoints) {
  if (points.length < MIN_POINT_COUNT) {
    throw new FormatError(
      'flights.import.tooFewPoints',
      `${points.length} of ${filePoints.length} points are valid; the minimum is ${MIN_POINT_COUNT}`,
    );
  }
}

export function createFlightImport({ platform, settings, flightRepository }) {
  async function createReport({ flightId, isDuplicate, faultCounts }) {
    const flight = await flightRepository.getFlight(flightId);
    const { formatDate, formatDistance, formatDuration } = settings.getFormatter();
    const values = {
      name: flight.name,
      date: formatDate(flight.startedAt),
      duration: formatDuration(getDurationMillis(flight)).text,
      distance: formatDistance(flight.distanceM).text,
    };
    return {
      summary: { key: isDuplicate ? 'flights.import.duplicate' : 'flights.import.summary', values },
      details: isDuplicate ? [] : listNotes(flight, faultCounts),
      destination: { name: 'FlightDetail', params: { flightId } },
    };
  }

  /**
   * Stores all of the `{ name, points }` tracks that the log lacks, or none, as flights of the current
   * transport type. Points are timed and in any order. Resolves with a report for each track.
   */
  async function importFlights(tracks) {
    const { transport } = settings.store.getState();
    const newFlights = [];
    const results = [];
    for (const { name, points: filePoints } of tracks) {
      const { points, ...faultCounts } = cleanTrack(filePoints);
      assertPointCount(points, filePoints);
      const matchingFlight =
        newFlights.find((flight) => containsTrack(flight.points, points)) ??
        (await flightRepository.findMatchingFlight(points));
      const isDuplicate = matchingFlight !== null;
      const flightId = isDuplicate ? matchingFlight.id : platform.createUuid();
      if (!isDuplicate) {
        newFlights.push({ id: flightId, name, transport, points: deriveMotion(points) });
      }
      results.push({ flightId, isDuplicate, faultCounts });
    }
    await flightRepository.insertFlights(newFlights);
    return Promise.all(results.map(createReport));
  }

  return { importFlights };
}
