import { splitAtAntimeridian } from '../domain/geo/bbox';
import { insertRows } from './statements';

const COLUMNS = ['startTime', 'durationMillis', 'gainM', 'averageClimbMs', 'topAltM', 'lat', 'lon'];

/** Replaces the thermals of a flight, in the caller's transaction. The flight must exist. */
export async function replaceThermals(connection, flightId, thermals) {
  await connection.runStatement('DELETE FROM thermals WHERE flightId = ?', [flightId]);
  const rows = thermals.map((thermal) => ({ ...thermal, flightId }));
  await insertRows(connection, 'thermals', ['flightId', ...COLUMNS], rows);
}

export function createThermalRepository({ database }) {
  return {
    /** Returns the thermals of all flights that began at minStartTime or later, oldest first. */
    listThermalsSince: (minStartTime) =>
      database.selectRows(
        `SELECT ${COLUMNS.join(', ')} FROM thermals WHERE startTime >= ? ORDER BY startTime`,
        [minStartTime],
      ),

    /** Returns at most maxCount thermals that began in `bbox`, strongest first. */
    listStrongestThermals(bbox, maxCount) {
      const parts = splitAtAntimeridian(bbox);
      const condition = parts.map(() => 'lon >= ? AND lat >= ? AND lon <= ? AND lat <= ?');
      return database.selectRows(
        `SELECT startTime, averageClimbMs, lat, lon FROM thermals WHERE ${condition.join(' OR ')}
         ORDER BY averageClimbMs DESC LIMIT ?`,
        [...parts.flat(), maxCount],
      );
    },

    /** Stores a thermal of a flight that is being recorded. The flight's analysis replaces it. */
    async saveThermal(flightId, thermal) {
      await database.runStatement(
        `INSERT OR REPLACE INTO thermals (flightId, ${COLUMNS.join(', ')})
         SELECT id, ${COLUMNS.map(() => '?').join(', ')} FROM flights WHERE id = ?`,
        [...COLUMNS.map((column) => thermal[column]), flightId],
      );
    },
  };
}
