import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { MILLIS_PER_MINUTE, MILLIS_PER_SECOND } from '../../config/units';

// A receiver under open sky has a fix well within this time.
const SEARCH_TIMEOUT_MILLIS = 2 * MILLIS_PER_MINUTE;
// After a return to the foreground the receiver starts again, or a deferred batch is still due.
const REACQUISITION_MILLIS = 10_000;
const ACCESS_CHECK_INTERVAL_MILLIS = 5000;

/**
 * Keeps the right sensors running. While a flight is recorded the instruments read the task instead
 * of the watcher, so a position on screen is always one that is being stored.
 * `signal` in the store is 'searching', 'timedOut' (no fix since launch), 'fixed' or 'lost'.
 */
export function createSensorInput(dependencies) {
  const {
    platform,
    settings,
    messages,
    backgroundTasks,
    locationAccess,
    live,
    recorder,
    fixProcessor,
  } = dependencies;
  const { appState, barometer, clock, location } = platform;
  const store = createStore(() => ({ signal: 'searching' }));
  const enqueueTask = pLimit(1);
  let stopWatcher = null;
  let isBarometerStarted = false;
  let searchStartedAt = clock.getMonotonicTime();
  let reacquisitionEndTime = -Infinity;

  function hasLocationAccess() {
    return locationAccess.store.getState().problem === null;
  }

  function synchronizeWatcher() {
    return enqueueTask(async () => {
      const isRecording = recorder.store.getState().flight !== null;
      const shouldWatch = appState.isActive() && hasLocationAccess() && !isRecording;
      if (shouldWatch && stopWatcher === null) {
        searchStartedAt = clock.getMonotonicTime();
        stopWatcher = await location.watchFixes(fixProcessor.handleWatcherFix);
      } else if (!shouldWatch && stopWatcher !== null) {
        stopWatcher();
        stopWatcher = null;
      }
    }).catch(messages.showError);
  }

  async function restartLocationUpdates() {
    await synchronizeWatcher();
    if (hasLocationAccess()) {
      await recorder.restartTask().catch(messages.showError);
    }
  }

  // iOS asks for the motion permission on subscription, which must not precede the risk notice.
  function startBarometer({ riskAccepted }) {
    if (riskAccepted && !isBarometerStarted) {
      isBarometerStarted = true;
      barometer.addListener(({ t, pressureHpa }) =>
        live.addSample({ type: 'pressure', source: 'phone', t, pressureHpa }),
      );
    }
  }

  function getSignal({ fix, lastFix }) {
    if (fix !== null) {
      return 'fixed';
    }
    if (lastFix !== null) {
      return clock.getMonotonicTime() < reacquisitionEndTime ? 'searching' : 'lost';
    }
    const hasTimedOut = clock.getMonotonicTime() - searchStartedAt > SEARCH_TIMEOUT_MILLIS;
    return hasTimedOut ? 'timedOut' : 'searching';
  }

  function updateSignal({ flightState }) {
    const signal = getSignal(flightState);
    if (signal !== store.getState().signal) {
      store.setState({ signal });
    }
  }

  function expireReadings() {
    live.addSample({ type: 'tick', t: clock.getTime() });
  }

  // Location can be switched off from the system's quick settings without leaving the app.
  function checkAccessWithoutFix() {
    if (appState.isActive() && live.store.getState().flightState.fix === null) {
      backgroundTasks.addTask(locationAccess.refreshAccess());
    }
  }

  function checkAccessAtFix() {
    return hasLocationAccess() ? null : locationAccess.refreshAccess();
  }

  async function handleAppStateChange(isActive) {
    reacquisitionEndTime = isActive ? clock.getMonotonicTime() + REACQUISITION_MILLIS : Infinity;
    if (isActive) {
      expireReadings();
      await locationAccess.refreshAccess().catch(messages.showError);
    }
    await restartLocationUpdates();
  }

  async function startService() {
    await locationAccess.refreshAccess().catch(messages.showError);
    live.store.subscribe(updateSignal);
    live.addEventListener('fix', checkAccessAtFix);
    settings.store.subscribe(startBarometer);
    appState.addListener(handleAppStateChange);
    locationAccess.store.subscribe(({ problem }, previous) => {
      if (problem !== previous.problem) {
        backgroundTasks.addTask(restartLocationUpdates());
      }
    });
    recorder.store.subscribe(({ flight }, previous) => {
      if (flight?.id !== previous.flight?.id) {
        backgroundTasks.addTask(synchronizeWatcher());
      }
    });
    clock.startInterval(expireReadings, MILLIS_PER_SECOND);
    clock.startInterval(checkAccessWithoutFix, ACCESS_CHECK_INTERVAL_MILLIS);
    startBarometer(settings.store.getState());
    expireReadings();
    await restartLocationUpdates();
  }

  return { store, startService };
}
