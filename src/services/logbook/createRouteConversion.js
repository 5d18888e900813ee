import { selectFlightTrack } from '../../domain/logbook/flightTrack';
import { createRoutePoint } from '../../domain/route/pointEdits';
import { simplifyTrack } from '../../domain/route/simplifyTrack';
import { runSteps } from '../../utils/runSteps';

export function createRouteConversion({ flightRepository, routeRepository }) {
  return {
    /**
     * Stores a flight's track as a route and resolves with `{ routeId, pointCount }`. The route has no
     * altitudes, because an arrival height would take the flown altitude for the ground.
     */
    async convertFlight(flight) {
      const track = runSteps(
        selectFlightTrack(await flightRepository.listTrackPoints(flight.id), flight),
      );
      const points = simplifyTrack(track.points).map((point) => createRoutePoint(point));
      const routeId = await routeRepository.createRoute({ name: flight.name, points });
      return { routeId, pointCount: points.length };
    },
  };
}
