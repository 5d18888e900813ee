import { createStore } from 'zustand/vanilla';
import { killApp, launchHeadless } from '../test/support/createTestServices';
import { createPreviewPlatform } from './createPreviewPlatform';
import { createSimulation } from './createSimulation';
import { createSnapshots } from './createSnapshots';
import { FEATURES } from './features';
import { loadStartingScene } from './loadStartingScene';
import { enableLocalImages } from './localImages';
import { mapComponents } from './map/mapComponents';
import { mountedMaps } from './map/mapContext';
import { registerTileProtocol } from './map/tileProtocol';
import { setSafeAreaInsets } from './safeArea';
import { openSnapshotStorage } from './snapshotStorage';
import { fetchTile, listSampleFiles, readSampleFile, TILE_HOST_URL } from './tileHost';

const DEFAULT_CONDITIONS = {
  speed: 1,
  hasSignal: true,
  hasBarometer: true,
  hasMapToken: true,
  hasStartupFailure: false,
};

/**
 * Builds the fake phone and returns the object through which the control panel and the browser tests
 * operate it. Its store holds the running app's `services`, or null while the app is killed.
 */
export async function createPreview(options) {
  const storage = await openSnapshotStorage();
  const [snapshot, sampleFileNames] = await Promise.all([
    storage.readSnapshot(),
    listSampleFiles(),
  ]);
  const conditions = { ...DEFAULT_CONDITIONS, ...options.conditions };
  const platform = await createPreviewPlatform({ options, conditions, snapshot });
  const context = { options, sampleFileNames, readSampleFile, fetchTile };
  for (const [name, feature] of Object.entries(FEATURES)) {
    await feature.extendPlatform?.(platform, { ...context, savedState: snapshot?.features[name] });
  }
  registerTileProtocol(platform);
  enableLocalImages(platform);

  const simulation = createSimulation(platform, conditions);
  const { scenario = 'flight', simulator } = options;
  await simulation.startScenario(snapshot?.simulation ?? { scenario, ...simulator });
  const store = createStore(() => ({ services: null }));

  /** Mounts the app with `settings` stored, and resolves when its startup has succeeded or failed. */
  async function launchApp(settings) {
    platform.mapComponents = conditions.hasMapToken ? mapComponents : null;
    await platform.appState.setActive(true);
    const services = launchHeadless(platform);
    if (settings) {
      await services.settings.loadSettings();
      await services.settings.updateSettings(settings);
    }
    await new Promise((resolve) => {
      const startServices = () => services.startServices().finally(resolve);
      store.setState({ services: { ...services, startServices } });
    });
  }

  /** Ends the process. With `keepsTask`, the system restarts it without the UI to deliver fixes. */
  async function terminateApp({ keepsTask = false } = {}) {
    store.setState({ services: null });
    await platform.clock.yieldToEventLoop();
    killApp(platform, { keepsTask });
    await platform.appState.setActive(false);
    if (keepsTask) {
      launchHeadless(platform);
    }
  }

  async function loadSampleData(featureNames = Object.keys(FEATURES)) {
    for (const name of featureNames) {
      await FEATURES[name].loadSampleData?.(store.getState().services, context);
    }
  }

  return {
    store,
    platform,
    conditions,
    simulation,
    snapshots: createSnapshots({ storage, platform, simulation }),
    ...context,
    tileHostUrl: TILE_HOST_URL,
    get services() {
      return store.getState().services;
    },
    /** The MapLibre map of the topmost screen that shows one. */
    get map() {
      return [...mountedMaps].findLast((map) => isElementShown(map.getContainer()));
    },
    setSafeAreaInsets,
    loadSampleData,
    killApp: terminateApp,

    /** Kills the app and opens it again. By default only an already headless task survives. */
    async restartApp({ keepsTask = store.getState().services === null } = {}) {
      await terminateApp({ keepsTask });
      await launchApp();
    },

    async startPreview() {
      await launchApp(snapshot ? null : options.settings);
      if (options.sampleData && !snapshot) {
        await loadSampleData(options.sampleData === true ? undefined : options.sampleData);
      }
      if (options.hasStartingScene && !snapshot) {
        await loadStartingScene(store.getState().services);
      }
      simulation.runContinuously();
    },
  };
}

function isElementShown(element) {
  return element.checkVisibility() && element.closest('[aria-hidden="true"]') === null;
}
