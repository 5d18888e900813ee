import airspace from './airspace';
import altimeter from './altimeter';
import bookmarks from './bookmarks';
import device from './device';
import display from './display';
import files from './files';
import flights from './flights';
import maps from './maps';
import routes from './routes';
import tasks from './tasks';

/**
 * What each feature adds to the preview. Every member is optional:
 * - `extendPlatform(platform, context)` adds browser-only fakes before the services are created.
 * - `exportState(platform)` returns what the next page load receives as `context.savedState`.
 * - `onSimulatorSample(platform, sample)` runs five times per simulated second.
 * - `loadSampleData(services, context)` stores the feature's sample data.
 * - `controls` lists panel entries; see panel/Control.js.
 */
export const FEATURES = {
  device,
  display,
  altimeter,
  files,
  maps,
  routes,
  tasks,
  airspace,
  bookmarks,
  flights,
};
