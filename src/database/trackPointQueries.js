import { POINT_FIELDS } from '../domain/track/storedPoint';
import { ignoreCorruption, visitReadableRows } from './corruption';
import { insertMissingRows, insertRows } from './statements';

// SQLite orders text above every number, so these conditions skip a row with a damaged value.
const VALIDITY_CONDITIONS = [
  'lat BETWEEN -90 AND 90',
  'lon BETWEEN -180 AND 180',
  ...POINT_FIELDS.map((field) => `IFNULL(${field}, 0) < 1e15`),
];
const SELECT_POINTS = `SELECT ${POINT_FIELDS.join(', ')} FROM trackPoints
  WHERE flightId = ?1 AND ${VALIDITY_CONDITIONS.join(' AND ')}`;

// Other statements, such as the recorder's, run between two pages.
const PAGE_SIZE = 4000;

export function insertTrackPoints(connection, flightId, points) {
  const convertToRow = (point) => ({ ...point, flightId });
  return insertRows(connection, 'trackPoints', ['flightId', ...POINT_FIELDS], points, convertToRow);
}

/** For a recording: a stored row that is hidden as damaged must not block the point of its time. */
export function insertMissingPoints(connection, flightId, points) {
  const rows = points.map((point) => ({ ...point, flightId }));
  return insertMissingRows(connection, 'trackPoints', ['flightId', ...POINT_FIELDS], rows);
}

/** Awaits visitPage(points) for the readable points, and resolves with whether a page was damaged. */
export function visitTrackPoints(connection, flightId, visitPage) {
  const selectPage = (afterTime, maxCount) =>
    connection.selectRows(`${SELECT_POINTS} AND t > ?2 ORDER BY t LIMIT ${maxCount}`, [
      flightId,
      afterTime,
    ]);
  const selectLastRow = (maxTime) =>
    connection.selectRows(`${SELECT_POINTS} AND t <= ?2 ORDER BY t DESC LIMIT 1`, [
      flightId,
      maxTime,
    ]);
  async function findMinKey() {
    const query = connection.selectRows('SELECT startedAt FROM flights WHERE id = ?', [flightId]);
    return (await ignoreCorruption(query))?.[0]?.startedAt;
  }
  return visitReadableRows(
    { selectPage, selectLastRow, findMinKey, keyName: 't', pageSize: PAGE_SIZE },
    visitPage,
  );
}

export async function selectTrackPoints(connection, flightId) {
  const points = [];
  await visitTrackPoints(connection, flightId, (page) => points.push(...page));
  return points;
}

/** Returns the points from fromTime to toTime, and the nearest point on each side of that range. */
export function selectSurroundingPoints(connection, flightId, fromTime, toTime) {
  return connection.selectRows(
    `${SELECT_POINTS}
       AND t >= IFNULL((SELECT MAX(t) FROM trackPoints WHERE flightId = ?1 AND t <= ?2), ?2)
       AND t <= IFNULL((SELECT MIN(t) FROM trackPoints WHERE flightId = ?1 AND t >= ?3), ?3)
     ORDER BY t`,
    [flightId, fromTime, toTime],
  );
}
