import { createCompass } from './createCompass';
import { createFlyDisplay } from './createFlyDisplay';

export function createDisplayServices(services) {
  const flyDisplay = createFlyDisplay(services);
  return { flyDisplay, compass: createCompass({ ...services, flyDisplay }) };
}
