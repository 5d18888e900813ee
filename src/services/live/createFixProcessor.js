import { createStore } from 'zustand/vanilla';
import {
  filterFixes,
  INITIAL_FIX_FILTER,
  restoreFixFilter,
} from '../../domain/fixFilter/fixFilter';
import { createTrackPoint } from '../../domain/track/trackPoint';
import { createPressureQueue } from './createPressureQueue';

/**
 * Takes fixes from the watcher and the task through the fix filter to the pipeline and the recorder.
 * Its store says whether the device clock has jumped during the current recording, and whether the
 * newest position is implausible.
 */
export function createFixProcessor({ platform, messages, live, recorder, startHeadlessServices }) {
  const { clock } = platform;
  const store = createStore(() => ({ hasClockJumped: false, isPositionImplausible: false }));
  const pressureQueue = createPressureQueue({ platform, live });
  let filter = INITIAL_FIX_FILTER;
  let recordingStartedAt = null;
  let hasStartedServices = false;

  /** Returns the point to record. Only a plausible fix moves the instruments, but each is recorded. */
  function applyResult({ fix, status }, deviceTimeOffsetMillis, stream) {
    const { isMock } = fix;
    if (status !== 'plausible') {
      return Object.assign(createTrackPoint(fix), { isMock, isExcluded: true });
    }
    const t = fix.t + deviceTimeOffsetMillis;
    pressureQueue.flushSamples(t);
    const { flightState } = live.addSample({ type: 'fix', t, fix, stream });
    // flightState.fix can have a derived speed and a corrected altitude, which are not recorded.
    const plausibleAltM = flightState.fix?.gpsAltM;
    return Object.assign(createTrackPoint(fix, flightState), { isMock, plausibleAltM });
  }

  function processFixes(batch, stream) {
    const now = clock.getTime();
    const monotonicTime = clock.getMonotonicTime();
    const outcome = filterFixes(filter, batch, { now, monotonicTime, recordingStartedAt });
    filter = outcome.filter;
    if (outcome.hasDeviceClockStepped && recordingStartedAt !== null) {
      store.setState({ hasClockJumped: true });
    }
    if (filter.position.isPlausible === store.getState().isPositionImplausible) {
      store.setState({ isPositionImplausible: !filter.position.isPlausible });
    }
    // GPS time and device time can differ, so a fix's age counts from the newest fix.
    const deviceTimeOffsetMillis = now - filter.clock.last?.time;
    return outcome.results.map((result) => applyResult(result, deviceTimeOffsetMillis, stream));
  }

  /** A stored flight continues after its own points, unless newer fixes have arrived since. */
  function selectFilter(flight) {
    const storedFilter = restoreFixFilter(flight);
    const getLastTime = ({ clock: { last } }) => last?.time ?? -Infinity;
    return getLastTime(storedFilter) > getLastTime(filter) ? storedFilter : filter;
  }

  recorder.store.subscribe(({ flight }, previous) => {
    if (flight?.id !== previous.flight?.id) {
      // A correction of the clock ends with its recording.
      filter =
        flight === null ? { ...filter, clock: INITIAL_FIX_FILTER.clock } : selectFilter(flight);
      // startedAt becomes the time of the first point, which can be ahead of the device clock.
      recordingStartedAt = flight && Math.min(flight.startedAt, flight.lastFixAt);
      store.setState({ hasClockJumped: false });
    }
  });

  return {
    store,
    dismissClockJump: () => store.setState({ hasClockJumped: false }),

    /** Takes a sample of the external altimeter, which also delivers between two batches. */
    handlePressure: pressureQueue.addSample,

    handleWatcherFix(fix) {
      // The watcher stops a moment after the task has started.
      if (recordingStartedAt === null) {
        recorder.bufferPoints(processFixes([fix], 'watcher'));
      }
    },

    /** The location task's callback. It awaits the write, because Android stops timers afterwards. */
    async handleTaskFixes(fixes) {
      if (!hasStartedServices) {
        hasStartedServices = await startHeadlessServices();
      }
      if (recorder.store.getState().flight === null) {
        // After a failure, appendPoints keeps the points and loads the flight again.
        await recorder.loadHeadlessFlight().catch(messages.showError);
      }
      const points = processFixes(fixes, 'task');
      await recorder.appendPoints(points, filter);
    },
  };
}
