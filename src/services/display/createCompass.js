import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

// The sensors report up to 50 times a second, and each published heading can move the map.
const PUBLISH_INTERVAL_MILLIS = 200;

/** Holds `deviceHeading`. The sensors run only while Fly is visible and the compass mode needs them. */
export function createCompass({ platform, settings, backgroundTasks, locationAccess, flyDisplay }) {
  const store = createStore(() => ({ deviceHeading: null }));
  const enqueueTask = pLimit(1);
  let stopFunctions = [];

  async function startSensors() {
    let latestHeading = null;
    const stopWatching = await platform.heading.watchHeading((heading) => {
      latestHeading = heading;
    });
    const stopPublishing = platform.clock.startInterval(() => {
      if (!shallow(latestHeading, store.getState().deviceHeading)) {
        store.setState({ deviceHeading: latestHeading });
      }
    }, PUBLISH_INTERVAL_MILLIS);
    stopFunctions = [stopWatching, stopPublishing];
  }

  function stopSensors() {
    stopFunctions.splice(0).forEach((stop) => stop());
    store.setState({ deviceHeading: null });
  }

  function synchronizeSensors() {
    const update = enqueueTask(async () => {
      const isNeeded =
        flyDisplay.store.getState().isVisible && settings.store.getState().compass !== 'gps';
      const isRunning = stopFunctions.length > 0;
      if (isNeeded && !isRunning) {
        await startSensors();
      } else if (!isNeeded && isRunning) {
        stopSensors();
      }
    });
    backgroundTasks.addTask(update);
  }

  return {
    store,
    startService() {
      flyDisplay.store.subscribe(synchronizeSensors);
      settings.store.subscribe(synchronizeSensors);
      // The adapter chooses its source by the location permission, when it subscribes.
      locationAccess.store.subscribe(({ problem }, previous) => {
        if (problem !== previous.problem) {
          enqueueTask(stopSensors);
          synchronizeSensors();
        }
      });
    },
  };
}
