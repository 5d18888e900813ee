import { calculatePathLength } from '../domain/geo/sphere';
import { mergeTrackPoints, sortByTime } from '../domain/track/loggingRules';
import { buildThumbnailPath } from '../domain/track/thumbnail';
import { EMPTY_SUMMARY, extendSummary, summarizeTrack } from '../domain/track/trackSummary';
import { insertRows, updateRow } from './statements';
import { insertTrackPoints, selectSurroundingPoints, selectTrackPoints } from './trackPointQueries';

/**
 * Writes the flight in progress. Each operation is one transaction that reads all it needs from
 * SQLite, so the process can end between any two of them.
 */
export function createRecordingRepository({ database, dataChanges }) {
  async function changeFlight(task) {
    const flight = await database.runTransaction(task);
    dataChanges.emitEvent('flights');
    return flight;
  }

  return {
    /** Returns the newest flight in `state`, or null. */
    async findLatestFlight(state) {
      const [flight] = await database.selectRows(
        'SELECT * FROM flights WHERE state = ? ORDER BY startedAt DESC LIMIT 1',
        [state],
      );
      return flight ?? null;
    },

    createFlight: ({ id, name, transport, startedAt }) =>
      changeFlight(async (connection) => {
        const row = { id, name, transport, startedAt, state: 'recording', lastFixAt: startedAt };
        await insertRows(connection, 'flights', Object.keys(row), [row]);
        return { ...row, ...EMPTY_SUMMARY };
      }),

    /** Stores the candidates that pass the logging rule, and returns the updated flight. */
    appendPoints: (flightId, candidates, lastFixAt) =>
      database.runTransaction(async (connection) => {
        const flight = await selectFlight(connection, flightId);
        const changes = await insertCandidates(connection, flight, sortByTime(candidates));
        return updateFlight(connection, flight, { ...changes, lastFixAt });
      }),

    /** Stores the last accepted fix and the final summary, applies `changes` and returns the flight. */
    closeFlight: (flightId, changes) =>
      changeFlight(async (connection) => {
        const flight = await selectFlight(connection, flightId);
        const points = await selectTrackPoints(connection, flightId);
        const lastPoint = JSON.parse(flight.lastPointJson);
        if (lastPoint !== null && lastPoint.t > points[points.length - 1].t) {
          await insertTrackPoints(connection, flightId, [lastPoint]);
          points.push(lastPoint);
        }
        return updateFlight(connection, flight, {
          ...summarizeTrack(points),
          endedAt: lastPoint?.t ?? flight.startedAt,
          thumbnailPath: buildThumbnailPath(points),
          ...changes,
        });
      }),

    reopenFlight: (flightId, lastFixAt) =>
      changeFlight(async (connection) => {
        const flight = await selectFlight(connection, flightId);
        return updateFlight(connection, flight, { state: 'recording', endedAt: null, lastFixAt });
      }),
  };
}

async function selectFlight(connection, flightId) {
  const [flight] = await connection.selectRows('SELECT * FROM flights WHERE id = ?', [flightId]);
  if (!flight) {
    throw new Error(`No flight has the id ${flightId}`);
  }
  return flight;
}

async function updateFlight(connection, flight, changes) {
  await updateRow(connection, 'flights', flight.id, changes);
  return { ...flight, ...changes };
}

/** Inserts the ordered candidates that pass the logging rule; returns the flight's changed columns. */
async function insertCandidates(connection, flight, candidates) {
  if (candidates.length === 0) {
    return {};
  }
  const newest = candidates[candidates.length - 1];
  const storedPoints = await selectSurroundingPoints(
    connection,
    flight.id,
    candidates[0].t,
    newest.t,
  );
  const { newPoints, mergedPoints } = mergeTrackPoints(storedPoints, candidates);
  await insertTrackPoints(connection, flight.id, newPoints);

  const addedDistanceM = calculatePathLength(mergedPoints) - calculatePathLength(storedPoints);
  const isFirstBatch = flight.pointCount === 0;
  const isLateBatch = !isFirstBatch && newest.t <= JSON.parse(flight.lastPointJson).t;
  return {
    ...extendSummary(flight, newPoints, addedDistanceM),
    startedAt: isFirstBatch ? mergedPoints[0].t : Math.min(flight.startedAt, mergedPoints[0].t),
    lastPointJson: isLateBatch ? flight.lastPointJson : JSON.stringify(newest),
  };
}
