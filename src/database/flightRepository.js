import { updateRow } from './statements';
import { selectTrackPoints } from './trackPointQueries';

/** Reads and edits the flight log. `recordingRepository` writes the flight in progress. */
export function createFlightRepository({ database, dataChanges }) {
  return {
    async getFlight(flightId) {
      const [flight] = await database.selectRows('SELECT * FROM flights WHERE id = ?', [flightId]);
      return flight ?? null;
    },

    listTrackPoints: (flightId) => selectTrackPoints(database, flightId),

    async renameFlight(flightId, name) {
      await updateRow(database, 'flights', flightId, { name });
      dataChanges.emitEvent('flights');
    },

    async deleteFlight(flightId) {
      await database.runStatement('DELETE FROM flights WHERE id = ?', [flightId]);
      dataChanges.emitEvent('flights');
    },
  };
}
