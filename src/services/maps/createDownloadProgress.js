import { createStore } from 'zustand/vanilla';

const PUBLISH_INTERVAL_MILLIS = 500;
const CHECKPOINT_INTERVAL_MILLIS = 5000;
const MIN_RATE_SAMPLE_MILLIS = 3000;
const STALL_MILLIS = 15_000;

/**
 * Publishes the running download as `progress`: `{ regionId, savedTileCount, remainingMillis,
 * isStalled }` or null. It has its own store and a fixed rate, so a fast host causes no more renders.
 */
export function createDownloadProgress({ platform, regionCatalog }) {
  const { clock } = platform;
  const store = createStore(() => ({ progress: null }));

  /** Returns the `totals` for the downloader to count in, and the function that ends the tracking. */
  function startTracking(region) {
    const totals = { savedTileCount: 0, bytes: 0 };
    const startTime = clock.getMonotonicTime();
    let lastChangeTime = startTime;

    // A resumed download counts its files again, during which the progress must not move back.
    function getTotals() {
      const { savedTileCount, bytes } =
        totals.savedTileCount > region.savedTileCount ? totals : region;
      return { savedTileCount, bytes };
    }

    function publishProgress() {
      const { savedTileCount } = getTotals();
      const now = clock.getMonotonicTime();
      if (savedTileCount !== store.getState().progress?.savedTileCount) {
        lastChangeTime = now;
      }
      const tilesPerMilli = (savedTileCount - region.savedTileCount) / (now - startTime);
      const hasRate = tilesPerMilli > 0 && now - startTime >= MIN_RATE_SAMPLE_MILLIS;
      store.setState({
        progress: {
          regionId: region.id,
          savedTileCount,
          remainingMillis: hasRate ? (region.tileCount - savedTileCount) / tilesPerMilli : null,
          isStalled: now - lastChangeTime >= STALL_MILLIS,
        },
      });
    }

    const stopPublishing = clock.startInterval(publishProgress, PUBLISH_INTERVAL_MILLIS);
    const stopCheckpoints = clock.startInterval(
      () => regionCatalog.storeCheckpoint(region.id, getTotals()),
      CHECKPOINT_INTERVAL_MILLIS,
    );

    return {
      totals,
      /** Returns the region's `{ savedTileCount, bytes }`. */
      stopTracking() {
        stopPublishing();
        stopCheckpoints();
        store.setState({ progress: null });
        return getTotals();
      },
    };
  }

  return { store, startTracking };
}
