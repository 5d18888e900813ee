import { AIR_TRANSPORTS } from '../config/transportTypes';
import { MILLIS_PER_DAY } from '../config/units';
import { createMatchCriteria, isSameFlight } from '../domain/logbook/flightMatch';
import { summarizeFlight } from '../domain/logbook/flightSummary';
import { runSteps } from '../utils/runSteps';
import { buildFlightFilter, updateSearchTexts } from './flightFilter';
import { insertRows, updateRow } from './statements';
import { insertTrackPoints, selectSurroundingPoints, selectTrackPoints } from './trackPointQueries';

const PAGE_SIZE = 20;
const FIRST_CURSOR = { startedAt: Number.MAX_SAFE_INTEGER, id: '' };
const ANALYZED_FLIGHTS = 'flights LEFT JOIN flightAnalyses ON flightId = id';

const AIR_TRANSPORT_PLACEHOLDERS = AIR_TRANSPORTS.map(() => '?').join(',');

function buildFinishedRow({ id, name, transport, site, wing, points, summary }) {
  return {
    id,
    name,
    transport,
    site,
    wing,
    state: 'finished',
    pointCount: points.length,
    ...(summary ?? runSteps(summarizeFlight(points))),
  };
}

function insertOriginalFile(connection, flightId, { fileName, bytes }) {
  return connection.runStatement(
    'INSERT OR IGNORE INTO flightFiles (flightId, fileName, bytes) VALUES (?, ?, ?)',
    [flightId, fileName, bytes],
  );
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

  async function prepareFilter(filter) {
    if (filter?.text) {
      await updateSearchTexts(database);
    }
    return buildFlightFilter(filter);
  }

  async function updateFlight(flightId, changes) {
    await updateRow(database, 'flights', flightId, changes);
    dataChanges.emitEvent('flights');
  }

  return {
    getFlight,

    /**
     * Resolves with `{ flights, nextCursor }`, newest first. nextCursor is null on the last page.
     * The optional `filter` is that of `buildFlightFilter`.
     */
    async listFlightPage(cursor, filter) {
      const { startedAt, id } = cursor ?? FIRST_CURSOR;
      const { condition, parameters } = await prepareFilter(filter);
      const flights = await database.selectRows(
        `SELECT flights.*, xcType, xcDistanceM, airtimeMillis FROM ${ANALYZED_FLIGHTS}
         WHERE (startedAt, id) < (?, ?) AND ${condition}
         ORDER BY startedAt DESC, id DESC LIMIT ${PAGE_SIZE}`,
        [startedAt, id, ...parameters],
      );
      const last = flights[PAGE_SIZE - 1];
      return { flights, nextCursor: last ? { startedAt: last.startedAt, id: last.id } : null };
    },

    /** Totals the flights that started from fromTime to toTime, both inclusive, and pass `filter`. */
    async calculateTotals(fromTime, toTime, filter) {
      const { condition, parameters } = await prepareFilter(filter);
      const [totals] = await database.selectRows(
        `SELECT COUNT(*) AS flightCount,
           TOTAL(transport IN (${AIR_TRANSPORT_PLACEHOLDERS}) AND airtimeMillis IS NOT 0)
             AS airFlightCount,
           SUM(IFNULL(trimEndTime, endedAt) - IFNULL(trimStartTime, startedAt)) AS durationMillis,
           SUM(distanceM) AS distanceM,
           SUM(airtimeMillis) AS airtimeMillis, MAX(xcDistanceM) AS maxXcDistanceM
         FROM ${ANALYZED_FLIGHTS} WHERE startedAt BETWEEN ? AND ? AND ${condition}`,
        [...AIR_TRANSPORTS, fromTime, toTime, ...parameters],
      );
      return totals;
    },

    /** Resolves with the points as they are stored. Results use `selectFlightTrack` of them. */
    listTrackPoints: (flightId) => selectTrackPoints(database, flightId),

    /** Resolves with the `{ fileName, bytes }` that the flight was imported from, or with null. */
    async getOriginalFile(flightId) {
      const [file] = await database.selectRows(
        'SELECT fileName, bytes FROM flightFiles WHERE flightId = ?',
        [flightId],
      );
      return file ?? null;
    },

    /** Does nothing if the flight has a file already. */
    addOriginalFile: (flightId, originalFile) =>
      insertOriginalFile(database, flightId, originalFile),

    /** Resolves with the number of the flight among those of its UTC day, from 1. */
    async getNumberOfDay({ id, startedAt }) {
      const [{ earlierCount }] = await database.selectRows(
        `SELECT COUNT(*) AS earlierCount FROM flights
         WHERE startedAt >= ? AND (startedAt, id) < (?, ?)`,
        [startedAt - (startedAt % MILLIS_PER_DAY), startedAt, id],
      );
      return earlierCount + 1;
    },

    async hasFlightBetween(fromTime, toTime) {
      const rows = await database.selectRows(
        'SELECT 1 FROM flights WHERE startedAt <= ? AND IFNULL(endedAt, lastFixAt) >= ? LIMIT 1',
        [toTime, fromTime],
      );
      return rows.length > 0;
    },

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

    /**
     * Stores finished `{ id, name, transport, site, wing, points, originalFile }` flights in one
     * transaction. A long flight brings its `summary`, which would block the transaction.
     */
    async insertFlights(flights) {
      await database.runTransaction(async (connection) => {
        for (const flight of flights) {
          const row = buildFinishedRow(flight);
          await insertRows(connection, 'flights', Object.keys(row), [row]);
          await insertTrackPoints(connection, flight.id, flight.points);
          if (flight.originalFile) {
            await insertOriginalFile(connection, flight.id, flight.originalFile);
          }
        }
      });
      dataChanges.emitEvent('flights');
    },

    renameFlight: (flightId, name) => updateFlight(flightId, { name }),

    /** A site that the pilot has chosen, or removed with null, no longer follows the bookmarks. */
    changeSite: (flightId, site) => updateFlight(flightId, { site, isSiteEdited: 1 }),

    changeWing: (flightId, wing) => updateFlight(flightId, { wing }),

    changeNote: (flightId, note) => updateFlight(flightId, { note }),

    /** A time of null removes the trim at that end. */
    changeTrim: (flightId, { trimStartTime, trimEndTime }) =>
      updateFlight(flightId, { trimStartTime, trimEndTime, analysisVersion: 0 }),

    changeLegEdits: (flightId, legEdits) =>
      updateFlight(flightId, { legEditsJson: JSON.stringify(legEdits), analysisVersion: 0 }),

    /** Also deletes the analysis, which is calculated again only for an air transport. */
    async changeTransport(flightId, transport) {
      await database.runTransaction(async (connection) => {
        await updateRow(connection, 'flights', flightId, { transport, analysisVersion: 0 });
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
