import { createAirspaceImport } from './createAirspaceImport';
import { createAirspaceLibrary } from './createAirspaceLibrary';
import { createAirspaceMonitor } from './createAirspaceMonitor';
import { createAirspaceSettings } from './createAirspaceSettings';
import { createFlightAirspaceCheck } from './createFlightAirspaceCheck';

export function createAirspaceServices(services) {
  const airspaceSettings = createAirspaceSettings(services);
  const airspaceLibrary = createAirspaceLibrary(services);
  const dependencies = { ...services, airspaceSettings, airspaceLibrary };
  return {
    airspaceSettings,
    airspaceLibrary,
    airspaceImport: createAirspaceImport(dependencies),
    airspaceMonitor: createAirspaceMonitor(dependencies),
    flightAirspaceCheck: createFlightAirspaceCheck(dependencies),
  };
}
