import { AIR_TRANSPORTS } from '../config/transportTypes';
import { createMatchCriteria, isSameFlight } from '../domain/logbook/flightMatch';
import { buildThumbnailPath } from '../domain/track/thumbnail';
import { summarizeTrack } from '../domain/track/trackSummary';
import { insertRows, updateRow } from './statements';
import { insertTrackPoints, selectSurroundingPoints, selectTrackPoints } from './trackPointQueries';

const PAGE_SIZE = 20;
const FIRST_CURSOR = { startedAt: Number.MAX_SAFE_INTEGER, id: '' };
const ANALYZED_FLIGHTS = 'flights LEFT JOIN flightAnalyses ON flightId = id';

function buildFinishedRow({ id, name, transport, points }) {
  return {
    id,
    name,
    transport,
    state: 'finished',
    startedAt: points[0].t,
    endedAt: points.at(-1).t,
    thumbnailPath: buildThumbnailPath(points),
    ...summarizeTrack(points),
  };
}

/** Reads and edits the flight log. `recordingRepository` writes the flight in progress. */
export function createFlightRepository({ database, dataChanges }) {
  async function getFlight(flightId) {
    const [flight] = await database.selectRows('SELECT * FROM flights WHERE id = ?', [flightId]);
    return flight ?? null;
  }

  async function selectPointAt(flightId, time) {
    const [point] = await selectSurroundingPoints(database, flightId, time, time);
    return point;
  }

  return {
    getFlight,

    /** Resolves with `{ flights, nextCursor }`, newest first. nextCursor is null on the last page. */
    async listFlightPage(cursor) {
      const { startedAt, id } = cursor ?? FIRST_CURSOR;
      const flights = await database.selectRows(
        `SELECT flights.*, xcType FROM ${ANALYZED_FLIGHTS}
         WHERE (startedAt, id) < (?, ?) ORDER BY startedAt DESC, id DESC LIMIT ${PAGE_SIZE}`,
        [startedAt, id],
      );
      const last = flights[PAGE_SIZE - 1];
      return { flights, nextCursor: last ? { startedAt: last.startedAt, id: last.id } : null };
    },

    /** Totals the flights that started from fromTime to toTime, both inclusive. */
    async calculateTotals(fromTime, toTime) {
      const [totals] = await database.selectRows(
        `SELECT COUNT(*) AS flightCount,
           TOTAL(transport IN (${AIR_TRANSPORTS.map(() => '?').join(',')})) AS airFlightCount,
           SUM(endedAt - startedAt) AS durationMillis, SUM(distanceM) AS distanceM,
           SUM(airtimeMillis) AS airtimeMillis, MAX(xcDistanceM) AS maxXcDistanceM
         FROM ${ANALYZED_FLIGHTS} WHERE startedAt BETWEEN ? AND ?`,
        [...AIR_TRANSPORTS, fromTime, toTime],
      );
      return totals;
    },

    listTrackPoints: (flightId) => selectTrackPoints(database, flightId),

    /** Returns the stored flight that was at the positions of `points` at their times, or null. */
    async findMatchingFlight(points) {
      const { maxStartTime, minEndTime, sampleTimes } = createMatchCriteria(points);
      const candidates = await database.selectRows(
        `SELECT * FROM flights
         WHERE startedAt <= ? AND IFNULL(endedAt, lastFixAt) >= ? AND pointCount > 0`,
        [maxStartTime, minEndTime],
      );
      for (const flight of candidates) {
        const samples = await Promise.all(
          sampleTimes.map((time) => selectPointAt(flight.id, time)),
        );
        if (isSameFlight(points, samples)) {
          return flight;
        }
      }
      return null;
    },

    /** Stores finished `{ id, name, transport, points }` flights in one transaction. */
    async insertFlights(flights) {
      await database.runTransaction(async (connection) => {
        for (const flight of flights) {
          const row = buildFinishedRow(flight);
          await insertRows(connection, 'flights', Object.keys(row), [row]);
          await insertTrackPoints(connection, flight.id, flight.points);
        }
      });
      dataChanges.emitEvent('flights');
    },

    async renameFlight(flightId, name) {
      await updateRow(database, 'flights', flightId, { name });
      dataChanges.emitEvent('flights');
    },

    /** Also deletes the analysis, which is calculated again only for an air transport. */
    async changeTransport(flightId, transport) {
      await database.runTransaction(async (connection) => {
        await updateRow(connection, 'flights', flightId, { transport });
        await connection.runStatement('DELETE FROM flightAnalyses WHERE flightId = ?', [flightId]);
      });
      dataChanges.emitEvent('flights');
    },

    /** Deletes the flight with its points and analysis. Rejects while it is being recorded. */
    async deleteFlight(flightId) {
      await database.runStatement("DELETE FROM flights WHERE id = ? AND state != 'recording'", [
        flightId,
      ]);
      if ((await getFlight(flightId)) !== null) {
        throw new Error(`Flight ${flightId} is in state 'recording' and cannot be deleted`);
      }
      dataChanges.emitEvent('flights');
    },
  };
}
