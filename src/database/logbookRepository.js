import { group, least } from 'd3-array';
import { calculateDistance, METERS_PER_DEGREE } from '../domain/geo/sphere';
import { getYear } from '../domain/logbook/logbookStatistics';
import { updateRow } from './statements';

// A site has several launches, and the first fix in the air is some way from the ramp.
const MAX_LAUNCH_DISTANCE_M = 1000;

/** Returns the `{ id, site }` of each flight whose site differs from its nearest launch. */
function listSiteChanges(pairs) {
  const measurePair = (pair) =>
    calculateDistance(pair, { lat: pair.launchLat, lon: pair.launchLon });
  const nearPairs = pairs.filter((pair) => measurePair(pair) <= MAX_LAUNCH_DISTANCE_M);
  return Array.from(group(nearPairs, (pair) => pair.id).values())
    .map((flightPairs) => least(flightPairs, measurePair))
    .filter(({ site, name }) => site !== name)
    .map(({ id, name }) => ({ id, site: name }));
}

/** Queries and updates over the whole logbook. */
export function createLogbookRepository({ database, dataChanges }) {
  async function listUsedValues(column) {
    const rows = await database.selectRows(
      `SELECT ${column} AS value FROM flights WHERE ${column} IS NOT NULL
       GROUP BY ${column} ORDER BY MAX(startedAt) DESC`,
    );
    return rows.map((row) => row.value);
  }

  /** Reads one flight of each year. */
  async function listYears(beforeTime = Number.MAX_SAFE_INTEGER) {
    const [flight] = await database.selectRows(
      'SELECT startedAt FROM flights WHERE startedAt < ? ORDER BY startedAt DESC LIMIT 1',
      [beforeTime],
    );
    const year = flight ? getYear(flight) : NaN;
    return Number.isNaN(year)
      ? []
      : [year, ...(await listYears(Math.min(flight.startedAt, new Date(year, 0))))];
  }

  return {
    /** Resolves with the rows that `calculateStatistics` needs, of the flights with airtime. */
    listFlownFlights: () =>
      database.selectRows(
        `SELECT id, name, startedAt, site, wing, maxAltM, altitudeSource,
           airtimeMillis, bestClimbMs, xcType, xcDistanceM, xcScore
         FROM flights JOIN flightAnalyses ON flightId = id WHERE airtimeMillis > 0`,
      ),

    /** Resolves with the values of the logbook's `year`, `site` and `wing`, most recently used first. */
    async listFilterValues() {
      return {
        year: await listYears(),
        site: await listUsedValues('site'),
        wing: await listUsedValues('wing'),
      };
    },

    /**
     * Names the site of a flight, or of all flights if flightId is null, after the nearest launch
     * bookmark. A flight without one keeps the site of its file, and a site that the pilot chose stays.
     */
    async assignSites(flightId) {
      const changes = await database.runTransaction(async (connection) => {
        const pairs = await connection.selectRows(
          `SELECT flights.id, site, launchLat, launchLon, bookmarks.name, lat, lon
           FROM bookmarks CROSS JOIN flights
           WHERE kind = 'launch' AND bookmarks.name != '' AND NOT isSiteEdited
             AND ${flightId === null ? '?1 IS NULL' : 'flights.id = ?1'}
             AND ABS(lat - launchLat) <= ?2`,
          [flightId, MAX_LAUNCH_DISTANCE_M / METERS_PER_DEGREE],
        );
        const siteChanges = listSiteChanges(pairs);
        for (const { id, site } of siteChanges) {
          await updateRow(connection, 'flights', id, { site });
        }
        return siteChanges;
      });
      if (changes.length > 0) {
        dataChanges.emitEvent('flights');
      }
    },
  };
}
