import { parseStoredJson } from '../utils/parseStoredJson';

/** The copy of the task `{ name, points, task }` that a flight is scored against. */
export function createFlightTaskRepository({ database, dataChanges }) {
  async function changeData(sql, parameters) {
    await database.runStatement(sql, parameters);
    dataChanges.emitEvent('flightTasks');
  }

  return {
    async getFlightTask(flightId) {
      const [row] = await database.selectRows(
        'SELECT routeJson FROM flightTasks WHERE flightId = ?',
        [flightId],
      );
      return parseStoredJson(row?.routeJson);
    },

    /** Does nothing if the flight has been deleted. */
    saveFlightTask: (flightId, { name, points, task }) =>
      changeData(
        'INSERT OR REPLACE INTO flightTasks (flightId, routeJson) SELECT id, ? FROM flights WHERE id = ?',
        [JSON.stringify({ name, points, task }), flightId],
      ),

    deleteFlightTask: (flightId) =>
      changeData('DELETE FROM flightTasks WHERE flightId = ?', [flightId]),
  };
}
