import initSqlJs from 'sql.js';
import { createServices } from '../../src/services/createServices';
import { createFakePlatform } from '../fakes/createFakePlatform';

export async function createTestPlatform(options) {
  return createFakePlatform({ SQL: await initSqlJs(), ...options });
}

/** Does what index.js does, without the UI. */
export function launchHeadless(platform) {
  const services = createServices(platform);
  platform.location.defineTask(services.fixProcessor.handleTaskFixes);
  return services;
}

/** Returns started services with the risk notice accepted. The fakes are in `services.platform`. */
export async function createTestServices({ settings, ...platformOptions } = {}) {
  const services = launchHeadless(await createTestPlatform(platformOptions));
  await services.startServices();
  await services.settings.updateSettings({ riskAccepted: true, ...settings });
  return services;
}

/** Ends the process. Stored data survives; the location task does only with `keepsTask`. */
export function killApp(platform, { keepsTask = false } = {}) {
  Object.values(platform).forEach((fake) => fake?.endProcess?.({ keepsTask }));
}

/** Kills the app, opens it again on the same phone and returns the new services. */
export async function restartApp({ platform }, killOptions) {
  killApp(platform, killOptions);
  await platform.appState.setActive(true);
  const services = launchHeadless(platform);
  await services.startServices();
  return services;
}
