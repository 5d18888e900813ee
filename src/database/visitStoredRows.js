import { BACKUP_TABLES } from './backupTables';
import { ignoreCorruption, listTableNames, visitReadableRows } from './corruption';
import { visitTrackPoints } from './trackPointQueries';

// The share of the progress bar for the tracks. Most of the rest is their original files.
const TRACK_SHARE = 0.7;

// Flight ids are UUIDs, so the search for the next one can continue at any of these.
const ID_PREFIXES = Array.from({ length: 256 }, (_, index) => index.toString(16).padStart(2, '0'));

/** Resolves with the flightId and first time `t` of each track, whether or not its flight row exists. */
async function listTrackStarts(connection) {
  const starts = [];
  let afterId = '';
  while (afterId !== undefined) {
    const rows = await ignoreCorruption(
      connection.selectRows(
        'SELECT flightId, t FROM trackPoints WHERE flightId > ? ORDER BY flightId, t LIMIT 1',
        [afterId],
      ),
    );
    starts.push(...(rows ?? []));
    afterId = rows === null ? ID_PREFIXES.find((prefix) => prefix > afterId) : rows[0]?.flightId;
  }
  return starts;
}

/**
 * Awaits `visitRows({ table, rows, fraction })` for each page of BACKUP_TABLES that can be read, in a
 * database of this or an earlier schema. A track whose flight is unreadable gets a new row, named by
 * `nameFlight(startedAt)`. Resolves with the Set of the kinds of data that had damaged pages.
 */
export async function visitStoredRows(connection, { nameFlight }, visitRows) {
  const damagedKinds = new Set();
  const idsByTable = { flights: new Set(), routes: new Set() };
  let fraction = 0;

  async function visitPage(table, rows) {
    rows.forEach(({ id }) => idsByTable[table]?.add(id));
    await visitRows({ table, rows, fraction });
  }

  function visitByRowId(table) {
    const selectPage = (afterKey, maxCount) =>
      connection.selectRows(
        `SELECT rowid AS rowKey, * FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ?`,
        [afterKey, maxCount],
      );
    const { pageSize } = BACKUP_TABLES[table];
    return visitReadableRows({ selectPage, keyName: 'rowKey', pageSize }, (rows) =>
      visitPage(
        table,
        rows.map(({ rowKey, ...row }) => row),
      ),
    );
  }

  async function visitFlights() {
    const hasGap = await visitByRowId('flights');
    for (const { flightId, t } of hasGap ? await listTrackStarts(connection) : []) {
      if (!idsByTable.flights.has(flightId)) {
        const flight = { id: flightId, name: nameFlight(t), startedAt: t, state: 'finished' };
        await visitPage('flights', [flight]);
      }
    }
    return hasGap;
  }

  async function visitTracks() {
    let hasGap = false;
    for (const flightId of idsByTable.flights) {
      fraction += TRACK_SHARE / idsByTable.flights.size;
      const isDamaged = await visitTrackPoints(connection, flightId, (points) =>
        visitPage(
          'trackPoints',
          points.map((point) => Object.assign(point, { flightId })),
        ),
      );
      hasGap ||= isDamaged;
    }
    return hasGap;
  }

  async function visitRoutePoints() {
    let hasGap = false;
    for (const routeId of idsByTable.routes) {
      const selectPage = (afterKey, maxCount) =>
        connection.selectRows(
          'SELECT * FROM routePoints WHERE routeId = ? AND "order" > ? ORDER BY "order" LIMIT ?',
          [routeId, afterKey, maxCount],
        );
      const { pageSize } = BACKUP_TABLES.routePoints;
      const isDamaged = await visitReadableRows(
        { selectPage, keyName: 'order', pageSize },
        (rows) => visitPage('routePoints', rows),
      );
      hasGap ||= isDamaged;
    }
    return hasGap;
  }

  const visitors = {
    flights: visitFlights,
    trackPoints: visitTracks,
    routePoints: visitRoutePoints,
  };
  const storedTables = await ignoreCorruption(listTableNames(connection));
  for (const [table, { kind }] of Object.entries(BACKUP_TABLES)) {
    const visitTable = visitors[table] ?? visitByRowId;
    if (storedTables === null || (storedTables.includes(table) && (await visitTable(table)))) {
      damagedKinds.add(kind);
    }
    if (table === 'flightFiles') {
      fraction = (1 + TRACK_SHARE) / 2;
    }
  }
  return damagedKinds;
}
