import { insertRows } from './statements';

const COLUMNS = [
  't',
  'lat',
  'lon',
  'gpsAltM',
  'baroAltM',
  'pressureHpa',
  'speedMs',
  'headingDeg',
  'accuracyM',
  'varioMs',
];
const SELECT_POINTS = `SELECT ${COLUMNS.join(', ')} FROM trackPoints WHERE flightId = ?1`;

// Other statements, such as the recorder's, run between two pages.
const PAGE_SIZE = 4000;

export function insertTrackPoints(connection, flightId, points) {
  const convertToRow = (point) => ({ ...point, flightId });
  return insertRows(connection, 'trackPoints', ['flightId', ...COLUMNS], points, convertToRow);
}

export async function selectTrackPoints(connection, flightId) {
  const points = [];
  let page;
  do {
    const afterTime = points[points.length - 1]?.t ?? Number.MIN_SAFE_INTEGER;
    page = await connection.selectRows(
      `${SELECT_POINTS} AND t > ?2 ORDER BY t LIMIT ${PAGE_SIZE}`,
      [flightId, afterTime],
    );
    points.push(...page);
  } while (page.length === PAGE_SIZE);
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
