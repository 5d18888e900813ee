import { createDatabase } from '../database/createDatabase';
import { createEmitter } from '../utils/createEmitter';
import { memoizeSuccess } from '../utils/memoizeSuccess';
import { createAirspaceServices } from './airspace/createAirspaceServices';
import { createAltimeterServices } from './altimeter/createAltimeterServices';
import { createBookmarkServices } from './bookmarks/createBookmarkServices';
import { createMessages } from './createMessages';
import { createDisplayServices } from './display/createDisplayServices';
import { createFileServices } from './files/createFileServices';
import { createFlightServices } from './flight/createFlightServices';
import { createReadings } from './flight/createReadings';
import { createLayoutServices } from './layout/createLayoutServices';
import { createLogbookServices } from './logbook/createLogbookServices';
import { createMapServices } from './maps/createMapServices';
import { createRouteServices } from './routes/createRouteServices';
import { createSettings } from './settings/createSettings';
import { createSoaringServices } from './soaring/createSoaringServices';

// Each factory receives the services of the factories before it and returns its own by name.
const SERVICE_FACTORIES = [
  createFlightServices,
  createDisplayServices,
  createLayoutServices,
  createAltimeterServices,
  createMapServices,
  createRouteServices,
  createAirspaceServices,
  createBookmarkServices,
  createSoaringServices,
  createLogbookServices,
  createFileServices,
];

/**
 * Builds every service on `platform`, without I/O. The location task can use them at once;
 * the UI calls `startServices` first.
 */
export function createServices(platform) {
  const messages = createMessages(platform);
  const services = {
    platform,
    messages,
    settings: createSettings({ platform, messages }),
    database: createDatabase(platform.sqlite),
    // Repositories emit the name of a changed entity, which is the first element of its query keys.
    dataChanges: createEmitter(),
  };
  for (const createFeatureServices of SERVICE_FACTORIES) {
    Object.assign(services, createFeatureServices(services));
  }
  services.readings = createReadings(services);

  /** Rejects, and can be called again, if the settings or the database cannot be opened. */
  async function startServices() {
    await services.settings.loadSettings();
    await services.database.openDatabase();
    await services.recorder.recoverFlight();
    for (const service of Object.values(services)) {
      try {
        await service.startService?.();
      } catch (error) {
        // One failed feature must not keep the pilot from the instruments.
        messages.showError(error);
      }
    }
  }

  // Android can mount the UI again in a process that a recording has kept alive.
  return { ...services, startServices: memoizeSuccess(startServices) };
}
