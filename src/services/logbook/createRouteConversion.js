import { createRoutePoint } from '../../domain/route/pointEdits';
import { simplifyTrack } from '../../domain/route/simplifyTrack';

export function createRouteConversion({ flightRepository, routeRepository }) {
  return {
    /**
     * Stores a flight's track as a route and resolves with `{ routeId, pointCount }`. The route has no
     * altitudes, because an arrival height would take the flown altitude for the ground.
     */
    async convertFlight({ id, name }) {
      const trackPoints = await flightRepository.listTrackPoints(id);
      const points = simplifyTrack(trackPoints).map((point) => createRoutePoint(point));
      const routeId = await routeRepository.createRoute({ name, points });
      return { routeId, pointCount: points.length };
    },
  };
}
