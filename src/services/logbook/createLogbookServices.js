import { createFlightImport } from './createFlightImport';

export function createLogbookServices(services) {
  return { flightImport: createFlightImport(services) };
}
