import * as v from 'valibot';
import { MIN_ROUTE_POINT_COUNT } from '../config/limits';
import { measureRouteDistanceInSteps } from '../domain/route/routeDistance';
import { buildThumbnailPath } from '../domain/track/thumbnail';
import { parseStoredJson } from '../utils/parseStoredJson';
import { runStepsInSlices } from '../utils/runSteps';
import { insertRows, updateRow } from './statements';

const POINT_FIELDS = ['name', 'description', 'lat', 'lon', 'altM', 'radiusM', 'role'];
const POINT_COLUMNS = ['id', 'routeId', 'order', ...POINT_FIELDS];
const CLEAR_ACTIVE_SQL = 'UPDATE routes SET isActive = 0 WHERE isActive = 1';

const APPROACH_SCHEMA = v.object({
  closestM: v.nullable(v.number()),
  hasPassed: v.boolean(),
  isPassDismissed: v.boolean(),
});

/** Returns the columns of a route. They let the list show it without loading its points. */
function* convertToRowInSteps({ name, points, task = null }) {
  if (points.length < MIN_ROUTE_POINT_COUNT) {
    throw new Error(`points.length ${points.length} is below the minimum ${MIN_ROUTE_POINT_COUNT}`);
  }
  return {
    name,
    taskJson: task && JSON.stringify(task),
    pointCount: points.length,
    distanceM: yield* measureRouteDistanceInSteps({ points, task }),
    thumbnailPath: buildThumbnailPath(points),
  };
}

function convertRow({ taskJson, raceJson, approachJson, ...row }) {
  return {
    ...row,
    isActive: row.isActive === 1,
    task: parseStoredJson(taskJson),
    race: parseStoredJson(raceJson),
    approach: parseStoredJson(approachJson, null, (value) => v.is(APPROACH_SCHEMA, value)),
  };
}

/** Routes `{ name, points, task }`. A point has POINT_FIELDS, of which only lat and lon are required. */
export function createRouteRepository({ platform, database, dataChanges }) {
  const convertToRow = (route) => runStepsInSlices(convertToRowInSteps(route), platform.clock);

  function insertPoints(connection, routeId, points) {
    const convertPoint = (point, order) => ({
      ...point,
      id: platform.createUuid(),
      routeId,
      order,
      name: point.name ?? '',
      description: point.description ?? '',
    });
    return insertRows(connection, 'routePoints', POINT_COLUMNS, points, convertPoint);
  }

  async function selectRoute(condition, parameters) {
    const [row] = await database.selectRows(`SELECT * FROM routes WHERE ${condition}`, parameters);
    if (!row) {
      return null;
    }
    const points = await database.selectRows(
      `SELECT ${POINT_FIELDS.join(', ')} FROM routePoints WHERE routeId = ? ORDER BY "order"`,
      [row.id],
    );
    return { ...convertRow(row), points };
  }

  async function changeRoutes(task) {
    await database.runTransaction(task);
    dataChanges.emitEvent('routes');
  }

  /** Stores `{ name, points }` routes in one transaction, and resolves with their ids. */
  async function createRoutes(routes) {
    const createdAt = platform.clock.getTime();
    const ids = routes.map(() => platform.createUuid());
    await changeRoutes(async (connection) => {
      for (const [index, route] of routes.entries()) {
        const row = { id: ids[index], createdAt, ...(await convertToRow(route)) };
        await insertRows(connection, 'routes', Object.keys(row), [row]);
        await insertPoints(connection, row.id, route.points);
      }
    });
    return ids;
  }

  return {
    /** Resolves with the routes without their points: the active one, then the newest first. */
    async listRoutes() {
      const rows = await database.selectRows(
        'SELECT * FROM routes ORDER BY isActive DESC, createdAt DESC, rowid DESC',
      );
      return rows.map(convertRow);
    },

    getRoute: (routeId) => selectRoute('id = ?', [routeId]),
    getActiveRoute: () => selectRoute('isActive = 1'),

    createRoutes,
    createRoute: async (route) => (await createRoutes([route]))[0],

    /** Replaces the name, the points and the task. The navigation step adjusts the progress. */
    updateRoute: (routeId, route) =>
      changeRoutes(async (connection) => {
        await updateRow(connection, 'routes', routeId, await convertToRow(route));
        await connection.runStatement('DELETE FROM routePoints WHERE routeId = ?', [routeId]);
        await insertPoints(connection, routeId, route.points);
      }),

    renameRoute: (routeId, name) =>
      changeRoutes((connection) => updateRow(connection, 'routes', routeId, { name })),

    deleteRoute: (routeId) =>
      changeRoutes((connection) =>
        connection.runStatement('DELETE FROM routes WHERE id = ?', [routeId]),
      ),

    /** Makes the route the only active one, and resets its progress. */
    setActiveRoute: (routeId) =>
      changeRoutes(async (connection) => {
        await connection.runStatement(CLEAR_ACTIVE_SQL, []);
        await updateRow(connection, 'routes', routeId, {
          isActive: 1,
          targetIndex: 0,
          raceJson: null,
          approachJson: null,
        });
      }),

    clearActiveRoute: () =>
      changeRoutes((connection) => connection.runStatement(CLEAR_ACTIVE_SQL, [])),

    /**
     * Clears the approach, which belongs to the previous target. Reports no change: only guidance reads
     * the progress, and it already has this value.
     */
    saveProgress: (routeId, targetIndex, race = null) =>
      updateRow(database, 'routes', routeId, {
        targetIndex,
        raceJson: race && JSON.stringify(race),
        approachJson: null,
      }),

    /** `approach` is a result of `selectApproach`. Like saveProgress, this reports no change. */
    saveApproach: (routeId, approach) =>
      updateRow(database, 'routes', routeId, {
        approachJson: approach && JSON.stringify(approach),
      }),
  };
}
