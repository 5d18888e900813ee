import { cleanTrack } from '../../domain/logbook/cleanTrack';
import { deriveMotion } from '../../domain/logbook/deriveMotion';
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

export function createFlightImport({ platform, settings, flightRepository }) {
  function createReport(key, flight, details) {
    const { formatDate, formatDistance, formatDuration } = settings.getFormatter();
    const values = {
      name: flight.name,
      date: formatDate(flight.startedAt),
      duration: formatDuration(getDurationMillis(flight)).text,
      distance: formatDistance(flight.distanceM).text,
    };
    const destination = { name: 'FlightDetail', params: { flightId: flight.id } };
    return { summary: { key, values }, details, destination };
  }

  return {
    /**
     * Stores timed `points`, in any order, as a flight of the current transport type, unless the log
     * has that flight already. Resolves with the import report.
     */
    async importFlight({ name, points: filePoints }) {
      const { points, ...faultCounts } = cleanTrack(filePoints);
      if (points.length < MIN_POINT_COUNT) {
        throw new FormatError(
          'flights.import.tooFewPoints',
          `${points.length} of ${filePoints.length} points are valid; the minimum is ${MIN_POINT_COUNT}`,
        );
      }
      const storedFlight = await flightRepository.findMatchingFlight(points);
      if (storedFlight !== null) {
        return createReport('flights.import.duplicate', storedFlight, []);
      }
      const flight = await flightRepository.insertFlight({
        id: platform.createUuid(),
        name,
        transport: settings.store.getState().transport,
        points: deriveMotion(points),
      });
      return createReport('flights.import.summary', flight, listNotes(flight, faultCounts));
    },
  };
}
