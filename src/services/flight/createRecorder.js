import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { MILLIS_PER_HOUR } from '../../config/units';
import { isStorageFullError } from '../../utils/isStorageFullError';
import { createLocationTask } from './createLocationTask';

const MAX_CONTINUATION_GAP_MILLIS = 30_000;
const MAX_HEADLESS_GAP_MILLIS = MILLIS_PER_HOUR;

/**
 * The flight recorder. Its store holds the `flight` being recorded, the newest `interruptedFlight`,
 * and `writeFailure` ('storageFull' or 'writeFailed') while points wait in memory.
 */
export function createRecorder(dependencies) {
  const { platform, settings, dataChanges, flightRepository, recordingRepository } = dependencies;
  const { clock } = platform;
  const locationTask = createLocationTask(dependencies);
  const store = createStore(() => ({ flight: null, interruptedFlight: null, writeFailure: null }));

  // Task callbacks overlap each other and the user's actions, so every operation is queued.
  const enqueueTask = pLimit(1);
  let pendingPoints = [];
  let isRecovered = false;

  async function writePendingPoints(flightId) {
    try {
      const flight = await recordingRepository.appendPoints(
        flightId,
        pendingPoints,
        clock.getTime(),
      );
      pendingPoints = [];
      store.setState({ flight, writeFailure: null });
    } catch (error) {
      store.setState({ writeFailure: isStorageFullError(error) ? 'storageFull' : 'writeFailed' });
      throw error;
    }
  }

  /** Returns the flight that a task without the UI appends to, or null. */
  async function findHeadlessFlight() {
    const flight = isRecovered ? null : await recordingRepository.findLatestFlight('recording');
    return flight && clock.getTime() - flight.lastFixAt <= MAX_HEADLESS_GAP_MILLIS ? flight : null;
  }

  async function appendPoints(points) {
    pendingPoints.push(...points);
    const flight = store.getState().flight ?? (await findHeadlessFlight());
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

  async function recoverFlight() {
    if (isRecovered) {
      return;
    }
    const flight = await recordingRepository.findLatestFlight('recording');
    const isStillRunning =
      flight !== null &&
      clock.getTime() - flight.lastFixAt < MAX_CONTINUATION_GAP_MILLIS &&
      (await locationTask.isTaskRegistered());
    store.setState({ flight: isStillRunning ? flight : null });
    if (!isStillRunning) {
      await locationTask.stopTask();
      // A full disk must not keep the app from starting.
      await interruptStoredRecording().catch(dependencies.messages.showError);
    }
    await refreshInterruptedFlight();
    isRecovered = true;
  }

  /** Starts the task before `openFlight` writes, so that a refused start leaves no flight behind. */
  async function beginRecording(openFlight) {
    if (store.getState().flight === null) {
      await locationTask.startTask(settings.store.getState().transport);
      try {
        await interruptStoredRecording();
        store.setState({ flight: await openFlight() });
      } catch (error) {
        await locationTask.stopTask();
        throw error;
      }
      await refreshInterruptedFlight();
    }
    return store.getState().flight.id;
  }

  function createFlight() {
    const startedAt = clock.getTime();
    return recordingRepository.createFlight({
      id: platform.createUuid(),
      name: settings.getFormatter().formatDateTime(startedAt),
      transport: settings.store.getState().transport,
      startedAt,
    });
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
      enqueueTask(refreshInterruptedFlight).catch(dependencies.messages.showError);
    }
  });

  return {
    store,
    /** Resolves when the points are committed, or queued after a write failure. */
    appendPoints: (points) => enqueueTask(appendPoints, points),
    /**
     * Decides whether a stored recording continues or was interrupted. It waits for the user to open
     * the app, because iOS also mounts the UI when it relaunches the app in the background.
     */
    recoverFlight: () => enqueueInForeground(recoverFlight),
    /** Resolves with the id of the new flight. */
    startRecording: () => enqueueInForeground(beginRecording, createFlight),
    resumeFlight: (flightId) =>
      enqueueInForeground(beginRecording, () =>
        recordingRepository.reopenFlight(flightId, clock.getTime()),
      ),
    /**
     * Ends a recording or interrupted flight and resolves with its id, or with null if it had no
     * points and was discarded. If it rejects, the flight is still open.
     */
    finishFlight: (flightId, name) => enqueueTask(finishFlight, flightId, name),
    /** Starts location updates again; Android cannot restart its service from the background. */
    restartTask: () => enqueueTask(restartTask),
  };
}
