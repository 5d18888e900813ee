import { AIR_TRANSPORTS } from '../config/transportTypes';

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
      return { ...columns, ...JSON.parse(detailsJson) };
    },

    /**
     * Returns the ids of at most maxCount finished air flights without an analysis, newest first.
     * None is pending during a recording, which needs the battery.
     */
    async listPendingFlightIds(maxCount) {
      const rows = await database.selectRows(
        `SELECT id FROM flights
         WHERE state = 'finished' AND transport IN (${AIR_TRANSPORTS.map(() => '?').join(',')})
           AND NOT EXISTS (SELECT 1 FROM flightAnalyses WHERE flightId = flights.id)
           AND NOT EXISTS (SELECT 1 FROM flights WHERE state = 'recording')
         ORDER BY startedAt DESC LIMIT ?`,
        [...AIR_TRANSPORTS, maxCount],
      );
      return rows.map((row) => row.id);
    },

    /** Stores nothing if the flight has been deleted in the meantime. */
    async saveAnalysis(flightId, analysis) {
      const { airtimeMillis, bestClimbMs, xcType, xcDistanceM, xcScore, ...details } = analysis;
      await database.runStatement(
        `INSERT OR REPLACE INTO flightAnalyses
           (flightId, airtimeMillis, bestClimbMs, xcType, xcDistanceM, xcScore, detailsJson)
         SELECT id, ?, ?, ?, ?, ?, ? FROM flights WHERE id = ?`,
        [
          airtimeMillis,
          bestClimbMs,
          xcType,
          xcDistanceM,
          xcScore,
          JSON.stringify(details),
          flightId,
        ],
      );
      dataChanges.emitEvent('flights');
    },
  };
}
