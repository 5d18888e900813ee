import { AIR_TRANSPORTS } from '../config/transportTypes';
import { ANALYSIS_VERSION } from '../domain/soaring/flightAnalysis';
import { parseStoredJson } from '../utils/parseStoredJson';
import { insertRows, updateRow } from './statements';
import { replaceThermals } from './thermalRepository';

async function insertAnalysis(connection, flightId, analysis) {
  const { airtimeMillis, bestClimbMs, xcType, xcDistanceM, xcScore, ...details } = analysis;
  const detailsJson = JSON.stringify(details);
  const row = { flightId, airtimeMillis, bestClimbMs, xcType, xcDistanceM, xcScore, detailsJson };
  await insertRows(connection, 'flightAnalyses', Object.keys(row), [row]);
}

export function createFlightAnalysisRepository({ database, dataChanges }) {
  return {
    /** Returns the result of `analyzeFlightInSteps`, or null if the flight has not been analyzed. */
    async getAnalysis(flightId) {
      const [row] = await database.selectRows(
        `SELECT airtimeMillis, bestClimbMs, xcType, xcDistanceM, xcScore, detailsJson
         FROM flightAnalyses WHERE flightId = ?`,
        [flightId],
      );
      if (!row) {
        return null;
      }
      const { detailsJson, ...columns } = row;
      const details = parseStoredJson(detailsJson);
      if (details === null) {
        // The analyzer replaces a missing analysis.
        await database.runStatement('DELETE FROM flightAnalyses WHERE flightId = ?', [flightId]);
        dataChanges.emitEvent('flights');
        return null;
      }
      // The analysis of an earlier version is shown until its successor is ready.
      return { legs: [], glides: [], ...columns, ...details };
    },

    /** Returns the `{ t, lat, lon, altM }` of every landing that a track confirms. */
    async listLandings() {
      const rows = await database.selectRows(
        `SELECT json_extract(detailsJson, '$.landings') AS landingsJson FROM flightAnalyses
         WHERE json_valid(detailsJson)`,
      );
      return rows.flatMap((row) => JSON.parse(row.landingsJson) ?? []);
    },

    /**
     * Returns the ids of at most maxCount finished flights without current results, newest first.
     * None is pending during a recording, which needs the battery.
     */
    async listPendingFlightIds(maxCount) {
      const rows = await database.selectRows(
        `SELECT id FROM flights
         WHERE state = 'finished'
           AND (analysisVersion < ? OR (
             transport IN (${AIR_TRANSPORTS.map(() => '?').join(',')})
             AND NOT EXISTS (SELECT 1 FROM flightAnalyses WHERE flightId = flights.id)))
           AND NOT EXISTS (SELECT 1 FROM flights WHERE state = 'recording')
         ORDER BY startedAt DESC LIMIT ?`,
        [ANALYSIS_VERSION, ...AIR_TRANSPORTS, maxCount],
      );
      return rows.map((row) => row.id);
    },

    /**
     * Stores `analysis`, which is null for ground and water transport, and the flight's `summary`
     * columns. It stores nothing if the flight has been deleted in the meantime.
     */
    async saveAnalysis(flightId, analysis, summary) {
      await database.runTransaction(async (connection) => {
        const rows = await connection.selectRows('SELECT 1 FROM flights WHERE id = ?', [flightId]);
        if (rows.length === 0) {
          return;
        }
        const changes = { ...summary, analysisVersion: ANALYSIS_VERSION };
        await updateRow(connection, 'flights', flightId, changes);
        await connection.runStatement('DELETE FROM flightAnalyses WHERE flightId = ?', [flightId]);
        if (analysis !== null) {
          await insertAnalysis(connection, flightId, analysis);
        }
        await replaceThermals(connection, flightId, analysis?.thermals ?? []);
      });
      dataChanges.emitEvent('flights');
    },
  };
}
