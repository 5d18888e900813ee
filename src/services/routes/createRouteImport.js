import { MIN_ROUTE_POINT_COUNT } from '../../config/limits';
import { calculatePathLength } from '../../domain/geo/sphere';
import { FormatError } from '../../formats/FormatError';

export function createRouteImport({ settings, routeRepository }) {
  return {
    /** Stores every point, so the caller thins a track first. Resolves with the import report. */
    async importRoute({ name, points }) {
      if (points.length < MIN_ROUTE_POINT_COUNT) {
        throw new FormatError(
          'routes.import.tooFewPoints',
          `points.length ${points.length} is below the minimum ${MIN_ROUTE_POINT_COUNT}`,
        );
      }
      const routeId = await routeRepository.createRoute({ name, points });
      const distance = settings.getFormatter().formatDistance(calculatePathLength(points)).text;
      return {
        summary: { key: 'routes.import.summary', values: { name, count: points.length, distance } },
        details: [],
        destination: { name: 'RouteEditor', params: { routeId } },
      };
    },
  };
}
