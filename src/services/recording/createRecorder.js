import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { MILLIS_PER_HOUR } from '../../config/units';
import { isStorageFullError } from '../../utils/isStorageFullError';
import { createLocationTask } from './createLocationTask';

const MAX_CONTINUATION_GAP_MILLIS = 30_000;
const MAX_HEADLESS_GAP_MILLIS = MILLIS_PER_HOUR;

// Every fix retries a failed write, so its cost must not grow with the number of pending points.
const MAX_POINTS_PER_WRITE = 60;

/**
 * The flight recorder. Its store holds the `flight` being recorded, the newest `interruptedFlight`,
 * and `writeFailure` ('storageFull' or 'writeFailed') while points wait in memory.
 */
export function createRecorder(dependencies) {
  const { platform, settings, messages, dataChanges, flightRepository, recordingRepository } =
    dependencies;
  const { clock } = platform;
  const locationTask = createLocationTask(dependencies);
  const store = createStore(() => ({ flight: null, interruptedFlight: null, writeFailure: null }));

  // Task callbacks overlap each other and the user's actions, so every operation is queued.
  const enqueueTask = pLimit(1);
  let pendingPoints = [];
  let isRecovered = false;

  async function writePendingPoints(flightId) {
    try {
      // Without any point it still runs once, to store lastFixAt.
      do {
        const points = pendingPoints.slice(0, MAX_POINTS_PER_WRITE);
        const flight = await recordingRepository.appendPoints(flightId, points, clock.getTime());
        pendingPoints.splice(0, points.length);
        store.setState({ flight, writeFailure: null });
      } while (pendingPoints.length > 0);
    } catch (error) {
      store.setState({ writeFailure: isStorageFullError(error) ? 'storageFull' : 'writeFailed' });
      throw error;
    }
  }

  async function loadHeadlessFlight() {
    // While writes fail, lastFixAt is outdated although fixes keep arriving.
    if (isRecovered || store.getState().writeFailure !== null) {
      return;
    }
    const flight =
      store.getState().flight ?? (await recordingRepository.findLatestFlight('recording'));
    const isRecent =
      flight !== null && clock.getTime() - flight.lastFixAt <= MAX_HEADLESS_GAP_MILLIS;
    store.setState({ flight: isRecent ? flight : null });
  }

  async function appendPoints(points) {
    pendingPoints.push(...points);
    await loadHeadlessFlight();
    const { flight } = store.getState();
    if (flight === null) {
      pendingPoints = [];
      await locationTask.stopTask();
      return;
    }
    // A failure is in the store, and the next batch retries the pending points.
    await writePendingPoints(flight.id).catch(() => {});
  }

  async function refreshInterruptedFlight() {
    // A stored recording that is not running is one whose interruption could not be written.
    const abandonedFlight =
      store.getState().flight === null
        ? await recordingRepository.findLatestFlight('recording')
        : null;
    store.setState({
      interruptedFlight:
        abandonedFlight ?? (await recordingRepository.findLatestFlight('interrupted')),
    });
  }

  async function interruptStoredRecording() {
    const flight = await recordingRepository.findLatestFlight('recording');
    if (flight !== null) {
      await recordingRepository.closeFlight(flight.id, { state: 'interrupted' });
    }
  }

  async function isStillRunning(flight) {
    // While writes fail, the stored lastFixAt is outdated, and an interruption would drop the points.
    if (pendingPoints.length > 0) {
      return true;
    }
    const hasRecentFix = clock.getTime() - flight.lastFixAt < MAX_CONTINUATION_GAP_MILLIS;
    return hasRecentFix && locationTask.isTaskRegistered();
  }

  async function recoverFlight() {
    if (isRecovered) {
      return;
    }
    const flight = await recordingRepository.findLatestFlight('recording');
    if (flight !== null && (await isStillRunning(flight))) {
      store.setState({ flight });
    } else {
      store.setState({ flight: null, writeFailure: null });
      await locationTask.stopTask();
      // A full disk must not keep the app from starting.
      await interruptStoredRecording().catch(messages.showError);
    }
    await refreshInterruptedFlight();
    isRecovered = true;
  }

  /** Starts the task before `openFlight` writes, so that a refused start leaves no flight behind. */
  async function beginRecording(transport, openFlight) {
    if (store.getState().flight === null) {
      await interruptStoredRecording();
      await locationTask.startTask(transport);
      const flight = await openFlight().catch(async (error) => {
        await locationTask.stopTask();
        throw error;
      });
      store.setState({ flight });
      await refreshInterruptedFlight();
    }
    return store.getState().flight.id;
  }

  function startRecording() {
    const { transport } = settings.store.getState();
    const startedAt = clock.getTime();
    const name = settings.getFormatter().formatDateTime(startedAt);
    return beginRecording(transport, () =>
      recordingRepository.createFlight({ id: platform.createUuid(), name, transport, startedAt }),
    );
  }

  async function resumeFlight(flightId) {
    const flight = await flightRepository.getFlight(flightId);
    // A gloved finger can press Finish and Resume together.
    if (flight !== null && flight.state !== 'finished') {
      await beginRecording(flight.transport, () =>
        recordingRepository.reopenFlight(flightId, clock.getTime()),
      );
    }
  }

  async function finishFlight(flightId, name) {
    const isRecording = store.getState().flight?.id === flightId;
    if (isRecording) {
      await writePendingPoints(flightId);
    }
    const changes = name ? { state: 'finished', name } : { state: 'finished' };
    const flight = await recordingRepository.closeFlight(flightId, changes);
    if (isRecording) {
      store.setState({ flight: null });
      await locationTask.stopTask();
    }
    if (flight.pointCount === 0) {
      await flightRepository.deleteFlight(flightId);
    }
    await refreshInterruptedFlight();
    return flight.pointCount === 0 ? null : flightId;
  }

  async function restartTask() {
    const { flight } = store.getState();
    if (flight !== null && platform.appState.isActive()) {
      await locationTask.startTask(flight.transport);
    }
  }

  async function enqueueInForeground(task, ...taskArguments) {
    await locationTask.waitUntilActive();
    return enqueueTask(task, ...taskArguments);
  }

  // The interrupted flight can also be renamed or deleted in the log.
  dataChanges.addListener((entity) => {
    if (entity === 'flights' && store.getState().interruptedFlight !== null) {
      enqueueTask(refreshInterruptedFlight).catch(messages.showError);
    }
  });

  return {
    store,
    /** Loads the flight that a task without the UI appends to. Does nothing after recoverFlight. */
    loadHeadlessFlight: () => enqueueTask(loadHeadlessFlight),
    /** Resolves when the points are committed, or queued after a write failure. */
    appendPoints: (points) => enqueueTask(appendPoints, points),
    /**
     * Decides whether a stored recording continues or was interrupted. It waits for the user to open
     * the app, because iOS also mounts the UI when it relaunches the app in the background.
     */
    recoverFlight: () => enqueueInForeground(recoverFlight),
    /** Resolves with the id of the new flight. */
    startRecording: () => enqueueInForeground(startRecording),
    resumeFlight: (flightId) => enqueueInForeground(resumeFlight, flightId),
    /**
     * Ends a recording or interrupted flight and resolves with its id, or with null if it had no
     * points and was discarded. If it rejects, the flight is still open.
     */
    finishFlight: (flightId, name) => enqueueTask(finishFlight, flightId, name),
    /** Starts location updates again; Android cannot restart its service from the background. */
    restartTask: () => enqueueTask(restartTask),
  };
}
