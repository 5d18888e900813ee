import throat from 'throat';
import { createStore } from 'zustand/vanilla';
import { MILLIS_PER_HOUR } from '../../config/units';
import { getEndTime } from '../../domain/logbook/flightTimes';
import { canResumeFlight, shouldResumeFlight } from '../../domain/track/resumeRules';
import { EMPTY_SUMMARY } from '../../domain/track/trackSummary';
import { createFlightWriter } from './createFlightWriter';
import { createLocationTask } from './createLocationTask';
import { createPointBuffer } from './createPointBuffer';

const MAX_CONTINUATION_GAP_MILLIS = 30_000;
const MAX_HEADLESS_GAP_MILLIS = MILLIS_PER_HOUR;

/**
 * The flight recorder. Its store holds the `flight` being recorded, the newest `interruptedFlight`,
 * and `writeFailure` ('storageFull' or 'writeFailed') while points wait in memory.
 */
export function createRecorder(dependencies) {
  const {
    platform,
    settings,
    messages,
    backgroundTasks,
    dataChanges,
    flightRepository,
    recordingRepository,
  } = dependencies;
  const { clock } = platform;
  const locationTask = createLocationTask(dependencies);
  const store = createStore(() => ({ flight: null, interruptedFlight: null, writeFailure: null }));
  const writer = createFlightWriter({ platform, store, recordingRepository });
  const pointBuffer = createPointBuffer();

  // Task callbacks overlap each other and the user's actions, so every operation is queued.
  const enqueueTask = throat(1);
  let isRecovered = false;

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

  async function appendPoints(points, fixFilter = null) {
    writer.addPoints(points, fixFilter);
    if (!isRecovered) {
      await loadHeadlessFlight();
    }
    const { flight } = store.getState();
    if (flight === null) {
      writer.discardPending();
      await locationTask.stopTask();
      return;
    }
    // A failure is in the store, and the next batch retries the pending points.
    await writer.writePending(flight);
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

  async function isStillRunning(flight) {
    // While writes fail, the stored lastFixAt is outdated, and an interruption would drop the points.
    if (writer.hasPendingPoints()) {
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
      if (flight !== null) {
        // A full disk must not keep the app from starting.
        await recordingRepository.interruptRecording().catch(messages.showError);
      }
    }
    await refreshInterruptedFlight();
    isRecovered = true;
  }

  /** Starts the task before it writes, so that a refused start leaves no flight behind. */
  async function beginRecording(flight, fromTime) {
    if (store.getState().flight === null) {
      await locationTask.startTask(flight.transport);
      await writer.openFlight(flight, pointBuffer.takePoints(fromTime));
      await refreshInterruptedFlight();
    }
    return store.getState().flight.id;
  }

  function continueRecording(flight) {
    return beginRecording(flight, getEndTime(flight) + 1);
  }

  function startRecording({ fromTime = Infinity } = {}) {
    const { transport } = settings.store.getState();
    const { interruptedFlight } = store.getState();
    const now = clock.getTime();
    if (interruptedFlight !== null && shouldResumeFlight(interruptedFlight, { now, transport })) {
      return continueRecording(interruptedFlight);
    }
    const name = settings.getFormatter().formatDateTime(now);
    const flight = { id: platform.createUuid(), name, transport, startedAt: now, lastFixAt: now };
    const wing = dependencies.gliders.getActiveGlider()?.name ?? null;
    return beginRecording({ ...flight, ...EMPTY_SUMMARY, wing }, fromTime);
  }

  async function resumeFlight(flightId) {
    const flight = await flightRepository.getFlight(flightId);
    // Finish and Resume can be pressed simultaneously.
    if (flight !== null && canResumeFlight(flight, clock.getTime())) {
      await continueRecording(flight);
    }
  }

  async function endRecording() {
    writer.discardPending();
    store.setState({ flight: null, writeFailure: null });
    await locationTask.stopTask();
  }

  async function finishFlight(flightId, name) {
    const { flight: recordingFlight } = store.getState();
    const isRecording = recordingFlight?.id === flightId;
    if (isRecording && writer.isOpeningPending() && recordingFlight.pointCount === 0) {
      await endRecording();
      return null;
    }
    const writeError = isRecording ? await writer.writePending(recordingFlight) : null;
    if (writeError !== null) {
      throw writeError;
    }
    const changes = name ? { state: 'finished', name } : { state: 'finished' };
    const flight = await recordingRepository.closeFlight(flightId, changes);
    if (isRecording) {
      await endRecording();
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
      backgroundTasks.addTask(enqueueTask(refreshInterruptedFlight));
    }
  });

  return {
    store,
    /** Loads the flight that a task without the UI appends to. Does nothing after recoverFlight. */
    loadHeadlessFlight: () => enqueueTask(loadHeadlessFlight),
    /** Resolves when the points and the fix filter are committed, or queued after a write failure. */
    appendPoints: (points, fixFilter) => enqueueTask(appendPoints, points, fixFilter),
    /** Holds points that were measured without a recording, for one that starts soon. */
    bufferPoints: pointBuffer.addPoints,
    /**
     * Decides whether a stored recording continues or was interrupted. It waits for the user to open
     * the app, because iOS also mounts the UI when it relaunches the app in the background.
     */
    recoverFlight: () => enqueueInForeground(recoverFlight),
    /**
     * Resumes a flight that was just interrupted, or starts one with the buffered points from
     * `options.fromTime` on. Resolves with the flight's id.
     */
    startRecording: (options) => enqueueInForeground(startRecording, options),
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
