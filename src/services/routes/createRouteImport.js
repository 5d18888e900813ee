import { MIN_ROUTE_POINT_COUNT } from '../../config/limits';
import { calculatePathLength } from '../../domain/geo/sphere';
import { FormatError } from '../../formats/FormatError';

function assertPointCount({ points }) {
  if (points.length < MIN_ROUTE_POINT_COUNT) {
    throw new FormatError(
      'routes.import.tooFewPoints',
      `points.length ${points.length} is below the minimum ${MIN_ROUTE_POINT_COUNT}`,
    );
  }
}

export function createRouteImport({ settings, routeRepository }) {
  function createReport({ name, points }, routeId) {
    const distance = settings.getFormatter().formatDistance(calculatePathLength(points)).text;
    return {
      summary: { key: 'routes.import.summary', values: { name, count: points.length, distance } },
      details: [],
      destination: { name: 'RouteEditor', params: { routeId } },
    };
  }

  /** Stores all of the `{ name, points }` routes, unthinned, or none. Resolves with a report for each. */
  async function importRoutes(routes) {
    routes.forEach(assertPointCount);
    const routeIds = await routeRepository.createRoutes(routes);
    return routes.map((route, index) => createReport(route, routeIds[index]));
  }

  return { importRoutes };
}
