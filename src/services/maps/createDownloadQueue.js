import { createDownloadProgress } from './createDownloadProgress';
import { isRegionActive } from './createRegionCatalog';
import { createRegionDownloader } from './createRegionDownloader';

const KEEP_AWAKE_TAG = 'tileDownload';
const UNREACHABLE_RETRY_MILLIS = 30_000;

// A pause for one of these reasons ends by itself. Any other waits for the user.
const NETWORK_STOP_REASONS = ['offline', 'unreachable'];

/** Downloads the queued regions one at a time, and pauses and resumes them with the network. */
export function createDownloadQueue(services) {
  const { platform, messages, backgroundTasks, connectivity, regionCatalog, mapSources } = services;
  const { updateDownloadState } = regionCatalog;
  const downloader = createRegionDownloader(services);
  const progress = createDownloadProgress(services);
  let activeDownload = null;
  let cancelRetryTimeout = null;

  async function finishDownload(regionId, totals) {
    const region = regionCatalog.getRegion(regionId);
    await updateDownloadState(regionId, { ...totals, state: 'done' });
    await mapSources.offerRegionSource(region);
    const isComplete = totals.savedTileCount === region.tileCount;
    messages.showMessage(isComplete ? 'maps.regionSaved' : 'maps.regionSavedWithoutTerrain', {
      name: region.name,
    });
  }

  async function runDownload(region, signal) {
    await updateDownloadState(region.id, { state: 'downloading' });
    const { totals, stopTracking } = progress.startTracking(region);
    const stopReason = await downloader.downloadTiles({ region, totals, signal });
    const knownTotals = stopTracking();

    if (signal.aborted) {
      await updateDownloadState(region.id, knownTotals);
    } else if (stopReason === null) {
      await finishDownload(region.id, totals);
    } else if (stopReason === 'unreachable' || stopReason === 'timeout') {
      cancelRetryTimeout?.();
      cancelRetryTimeout = platform.clock.startTimeout(
        resumeNetworkPauses,
        UNREACHABLE_RETRY_MILLIS,
      );
      await updateDownloadState(region.id, {
        ...knownTotals,
        state: 'paused',
        stopReason: 'unreachable',
      });
    } else {
      await updateDownloadState(region.id, { ...knownTotals, state: 'failed', stopReason });
      const messageKey =
        stopReason === 'noMapTiles' ? 'maps.regionWithoutMap' : 'maps.regionFailed';
      messages.showMessage(messageKey, { name: region.name });
    }
  }

  function startNextDownload() {
    if (activeDownload !== null) {
      return;
    }
    const region = regionCatalog.listRegions().find(({ state }) => state === 'queued');
    platform.display.setKeepAwake(KEEP_AWAKE_TAG, region !== undefined);
    if (region === undefined) {
      return;
    }
    const controller = new AbortController();
    const completion = runDownload(region, controller.signal).finally(() => {
      activeDownload = null;
      startNextDownload();
    });
    backgroundTasks.addTask(completion);
    activeDownload = { regionId: region.id, controller, completion };
  }

  /** Queues a region. While the phone is offline, it waits for the network instead. */
  async function enqueueRegion(regionId) {
    if (regionCatalog.getRegion(regionId).state === 'downloading') {
      return;
    }
    const changes = connectivity.store.getState().isConnected
      ? { state: 'queued', stopReason: null }
      : { state: 'paused', stopReason: 'offline' };
    await updateDownloadState(regionId, changes);
    startNextDownload();
  }

  /** Resolves when no request or write of the region is running any more. */
  async function pauseRegion(regionId, stopReason) {
    const region = regionCatalog.getRegion(regionId);
    const download = activeDownload?.regionId === regionId ? activeDownload : null;
    download?.controller.abort();
    if (isRegionActive(region) || region.state === 'paused') {
      await updateDownloadState(regionId, { state: 'paused', stopReason });
    }
    await download?.completion;
  }

  function resumeNetworkPauses() {
    regionCatalog
      .listRegions()
      .filter((region) => NETWORK_STOP_REASONS.includes(region.stopReason))
      .forEach((region) => backgroundTasks.addTask(enqueueRegion(region.id)));
  }

  function handleConnectivityChange({ isConnected }) {
    if (!isConnected) {
      regionCatalog
        .listRegions()
        .filter(isRegionActive)
        .forEach((region) => backgroundTasks.addTask(pauseRegion(region.id, 'offline')));
      return;
    }
    resumeNetworkPauses();
  }

  return {
    store: progress.store,
    enqueueRegion,
    pauseRegion,

    startService() {
      connectivity.store.subscribe(handleConnectivityChange);
      resumeNetworkPauses();
    },
  };
}
