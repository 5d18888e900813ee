import { insertRows } from './statements';

const COLUMNS = ['startTime', 'durationMillis', 'gainM', 'averageClimbMs', 'topAltM', 'lat', 'lon'];

/** Replaces the thermals of a flight, in the caller's transaction. The flight must exist. */
export async function replaceThermals(connection, flightId, thermals) {
  await connection.runStatement('DELETE FROM thermals WHERE flightId = ?', [flightId]);
  const rows = thermals.map((thermal) => ({ ...thermal, flightId }));
  await insertRows(connection, 'thermals', ['flightId', ...COLUMNS], rows);
}

export function createThermalRepository({ database, dataChanges }) {
  return {
    /** Returns the thermals of all flights that began at minStartTime or later, oldest first. */
    listThermals: (minStartTime = 0) =>
      database.selectRows(
        `SELECT ${COLUMNS.join(', ')} FROM thermals WHERE startTime >= ? ORDER BY startTime`,
        [minStartTime],
      ),

    /** Stores a thermal of a flight that is being recorded. The flight's analysis replaces it. */
    async saveThermal(flightId, thermal) {
      await database.runStatement(
        `INSERT OR REPLACE INTO thermals (flightId, ${COLUMNS.join(', ')})
         SELECT id, ${COLUMNS.map(() => '?').join(', ')} FROM flights WHERE id = ?`,
        [...COLUMNS.map((column) => thermal[column]), flightId],
      );
      dataChanges.emitEvent('thermals');
    },
  };
}
