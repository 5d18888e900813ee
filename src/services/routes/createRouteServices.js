import { createRouteRepository } from '../../database/routeRepository';
import { createRouteGuidance } from './createRouteGuidance';
import { createRouteImport } from './createRouteImport';

export function createRouteServices(services) {
  const routeRepository = createRouteRepository(services);
  const dependencies = { ...services, routeRepository };
  return {
    routeRepository,
    routeGuidance: createRouteGuidance(dependencies),
    routeImport: createRouteImport(dependencies),
  };
}
