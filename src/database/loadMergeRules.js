import { prepareAirspace } from '../domain/airspace/prepareAirspace';
import { findUniqueName } from '../utils/findUniqueName';
import { convertFromRow } from './airspaceRepository';

// The same file, imported on two phones, has two ids.
const describeFlight = ({ startedAt, endedAt, pointCount }) =>
  [startedAt, endedAt, pointCount].join();
const describeRoute = ({ name, distanceM, taskJson }) => [name, distanceM, taskJson].join();

/** Release 1.0 stored no bbox. */
function addBbox(row) {
  try {
    const [west, south, east, north] = prepareAirspace(convertFromRow(row)).outline.bbox;
    return { ...row, west, south, east, north };
  } catch {
    return row;
  }
}

/**
 * Resolves with a function by table that returns a row as it is to be stored, or null if the phone has
 * all of it already. A returned row whose key exists stays as it is, but gets its missing children.
 * regionIds are the tile directories of the phone.
 */
export async function loadMergeRules(connection, { regionIds }) {
  const selectRows = (sql) => connection.selectRows(sql, []);
  const indexById = (rows) => new Map(rows.map((row) => [row.id, row]));
  const flights = await selectRows(`SELECT id, state, startedAt, endedAt, pointCount,
       (SELECT min(t) FROM trackPoints WHERE flightId = id) AS firstTime
     FROM flights`);
  const flightsById = indexById(flights);
  const flightKeys = new Set(flights.map(describeFlight));
  const routes = await selectRows('SELECT id, name, distanceM, taskJson FROM routes');
  const routesById = indexById(routes);
  const routeKeys = new Set(routes.map(describeRoute));
  const airspaceFiles = await selectRows('SELECT id, fileName FROM airspaceFiles');
  const bookmarkSets = await selectRows('SELECT name FROM bookmarkSets');

  return {
    flights(row) {
      const stored = flightsById.get(row.id);
      const isComplete = stored
        ? stored.state === 'recording' ||
          (stored.pointCount >= row.pointCount && stored.firstTime <= row.startedAt)
        : flightKeys.has(describeFlight(row));
      // A flight from elsewhere is never resumed, and its analysis is calculated again.
      return isComplete ? null : { ...row, state: 'finished', analysisVersion: 0 };
    },

    routes: (row) =>
      routesById.has(row.id) || routeKeys.has(describeRoute(row))
        ? null
        : { ...row, isActive: 0, targetIndex: 0, raceJson: null, approachJson: null },

    airspaceFiles(row) {
      const isOtherEdition = ({ id, fileName }) =>
        id !== row.id && fileName.toLowerCase() === row.fileName.toLowerCase();
      return airspaceFiles.some(isOtherEdition) ? null : row;
    },

    airspaces: (row) => (row.west === null ? addBbox(row) : row),

    bookmarkSets: (row) => ({
      ...row,
      name: findUniqueName(row.name, (name) => bookmarkSets.some((set) => set.name === name)),
    }),

    offlineRegions(row) {
      const isActive = row.state === 'queued' || row.state === 'downloading';
      const region = isActive ? { ...row, state: 'paused', stopReason: 'interrupted' } : row;
      return regionIds.includes(row.id) ? region : null;
    },
  };
}
