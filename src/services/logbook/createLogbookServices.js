import { createFlightImport } from './createFlightImport';
import { createRouteConversion } from './createRouteConversion';

export function createLogbookServices(services) {
  return {
    flightImport: createFlightImport(services),
    routeConversion: createRouteConversion(services),
  };
}
