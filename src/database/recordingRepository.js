import { selectPlausiblePoints } from '../domain/fixFilter/plausiblePoints';
import { mergeTrackPoints, sortByTime } from '../domain/track/loggingRules';
import { parseStoredPoint } from '../domain/track/storedPoint';
import { buildThumbnailPath } from '../domain/track/thumbnail';
import { addSeals } from '../domain/track/trackSeal';
import { extendRunningSummary, summarizeTrack } from '../domain/track/trackSummary';
import { updateRow } from './statements';
import {
  insertMissingPoints,
  selectSurroundingPoints,
  selectTrackPoints,
} from './trackPointQueries';

/**
 * Writes the flight in progress. Each operation is one transaction that reads all it needs from
 * SQLite, so the process can end between any two of them.
 */
export function createRecordingRepository({ database, dataChanges, trackSealer }) {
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

    /** Makes a new or interrupted flight the only one in state 'recording', and returns it. */
    openFlight: ({ id, name, transport, wing = null, startedAt }, lastFixAt) =>
      changeFlight(async (connection) => {
        await interruptRecording(connection);
        await connection.runStatement(
          `INSERT INTO flights (id, name, transport, wing, seal, startedAt, lastFixAt, state)
           VALUES (?, ?, ?, ?, ?, ?, ?, 'recording')
           ON CONFLICT (id) DO UPDATE
           SET state = 'recording', endedAt = NULL, lastFixAt = excluded.lastFixAt`,
          [id, name, transport, wing, trackSealer.createSeal(), startedAt, lastFixAt],
        );
        return selectFlight(connection, id);
      }),

    /**
     * Stores the candidates that pass the logging rule, and returns the updated flight. Besides the
     * fields of a track point, a candidate can have isMock, and those of `extendRunningSummary`.
     */
    appendPoints: (flightId, candidates, lastFixAt, fixFilter = null) =>
      database.runTransaction(async (connection) => {
        const flight = await selectFlight(connection, flightId);
        const changes = await insertCandidates(
          connection,
          flight,
          sortByTime(candidates),
          trackSealer,
        );
        const fixFilterJson = fixFilter && JSON.stringify(fixFilter);
        return updateFlight(connection, flight, { ...changes, lastFixAt, fixFilterJson });
      }),

    /** Stores the last accepted fix and the final summary, applies `changes` and returns the flight. */
    closeFlight: (flightId, changes) =>
      changeFlight((connection) => closeFlight(connection, flightId, changes)),

    /** Closes the flight in state 'recording', if there is one, as 'interrupted'. */
    interruptRecording: () => changeFlight(interruptRecording),
  };
}

async function closeFlight(connection, flightId, changes) {
  const flight = await selectFlight(connection, flightId);
  const points = await selectTrackPoints(connection, flightId);
  const lastPoint = parseStoredPoint(flight.lastPointJson);
  let { seal } = flight;
  if (lastPoint !== null && lastPoint.t > (points.at(-1)?.t ?? -Infinity)) {
    await insertMissingPoints(connection, flightId, [lastPoint]);
    points.push(lastPoint);
    // It was sealed on arrival. Sealing it now would authenticate an edited lastPointJson.
    seal = addSeals(seal, lastPoint.seal);
  }
  const plausiblePoints = selectPlausiblePoints(points);
  return updateFlight(connection, flight, {
    ...summarizeTrack(plausiblePoints),
    pointCount: points.length,
    seal,
    lastCountedPointJson: JSON.stringify(plausiblePoints.at(-1) ?? null),
    lastPointJson: lastPoint && flight.lastPointJson,
    endedAt: points.at(-1)?.t ?? flight.startedAt,
    thumbnailPath: buildThumbnailPath(plausiblePoints),
    ...changes,
  });
}

async function interruptRecording(connection) {
  const flights = await connection.selectRows(
    "SELECT id FROM flights WHERE state = 'recording'",
    [],
  );
  for (const { id } of flights) {
    await closeFlight(connection, id, { state: 'interrupted' });
  }
}

async function selectFlight(connection, flightId) {
  const [flight] = await connection.selectRows('SELECT * FROM flights WHERE id = ?', [flightId]);
  if (!flight) {
    throw new Error(`No flight has the id ${flightId}`);
  }
  return flight;
}

function updateFlight(connection, flight, changes) {
  const updatedFlight = { ...flight, ...changes };
  return updateRow(connection, 'flights', flight.id, changes).then(() => updatedFlight);
}

/** Inserts the ordered candidates that pass the logging rule; returns the flight's changed columns. */
async function insertCandidates(connection, flight, candidates, trackSealer) {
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
  await insertMissingPoints(connection, flight.id, newPoints);

  const isFirstBatch = flight.pointCount === 0;
  const lastFix = parseStoredPoint(flight.lastPointJson);
  const isLateBatch = lastFix !== null && newest.t <= lastFix.t;
  const lastCountedPoint = parseStoredPoint(flight.lastCountedPointJson ?? flight.lastPointJson);
  const { summary, lastPoint } = extendRunningSummary(flight, lastCountedPoint, newPoints);
  const hasMockLocation =
    flight.hasMockLocation || Number(candidates.some((point) => point.isMock));
  const sealPoints = (points) => trackSealer.sealPoints({ ...flight, hasMockLocation }, points);
  const addedSeal = sealPoints(newPoints);
  // A batch is usually one fix, which is then hashed only once.
  const isSingleFix = newPoints.length === 1 && newPoints[0] === newest;
  return {
    ...summary,
    lastCountedPointJson: JSON.stringify(lastPoint),
    hasMockLocation,
    seal: addSeals(flight.seal, addedSeal),
    startedAt: isFirstBatch ? mergedPoints[0].t : Math.min(flight.startedAt, mergedPoints[0].t),
    lastPointJson: isLateBatch
      ? flight.lastPointJson
      : JSON.stringify({ ...newest, seal: isSingleFix ? addedSeal : sealPoints([newest]) }),
  };
}
