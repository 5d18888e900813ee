/**
 * The tables that a backup and a rescue copy, each after its parent. `kind` is what the user calls the
 * data, `parent` the table and the column that names a row of it, and pageSize the rows read at once.
 * A table that is in neither this list nor OMITTED_TABLES fails a test.
 */
export const BACKUP_TABLES = {
  flights: { kind: 'flights', pageSize: 20 },
  trackPoints: { kind: 'flights', parent: { table: 'flights', column: 'flightId' } },
  flightFiles: { kind: 'flights', parent: { table: 'flights', column: 'flightId' }, pageSize: 1 },
  flightTasks: { kind: 'flights', parent: { table: 'flights', column: 'flightId' }, pageSize: 20 },
  routes: { kind: 'routes', pageSize: 50 },
  routePoints: { kind: 'routes', parent: { table: 'routes', column: 'routeId' }, pageSize: 500 },
  airspaceFiles: { kind: 'airspaces', pageSize: 100 },
  airspaces: {
    kind: 'airspaces',
    parent: { table: 'airspaceFiles', column: 'fileId' },
    pageSize: 20,
  },
  bookmarkSets: { kind: 'bookmarks', pageSize: 100 },
  bookmarks: {
    kind: 'bookmarks',
    parent: { table: 'bookmarkSets', column: 'setId' },
    pageSize: 200,
  },
  // Without tiles. A region is restored only on a phone that still has them.
  offlineRegions: { kind: 'maps', pageSize: 50 },
};

/** The tables that are not copied, each with its reason. */
export const OMITTED_TABLES = {
  flightAnalyses: 'derived from the track',
  thermals: 'derived from the track',
  importedFiles: 'describes the shared directory of one phone',
  disposableFiles: 'describes the files of one phone',
  pendingItems: 'part of a restore in progress',
  rescues: 'describes the files of one phone',
};

/** Resolves with the numbers of flights, routes, bookmarks, airspaces, maps and track points. */
export async function countStoredItems(connection) {
  const [counts] = await connection.selectRows(
    `SELECT (SELECT count(*) FROM flights) AS flights,
       (SELECT count(*) FROM routes) AS routes,
       (SELECT count(*) FROM bookmarks) AS bookmarks,
       (SELECT count(*) FROM airspaces) AS airspaces,
       (SELECT count(*) FROM offlineRegions) AS maps,
       (SELECT total(pointCount) FROM flights) AS points`,
    [],
  );
  return counts;
}
