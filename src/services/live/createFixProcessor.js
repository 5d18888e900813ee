import { createStore } from 'zustand/vanilla';
import { advanceFixTimeline, createFixTimeline } from '../../domain/track/fixTimeline';
import { isFixAccurate, sortByTime } from '../../domain/track/loggingRules';
import { createTimestampFilter, filterTimestamps } from '../../domain/track/timestampFilter';
import { createTrackPoint } from '../../domain/track/trackPoint';

function getLastDelivery(flight) {
  if (!flight?.lastPointJson) {
    return null;
  }
  return { t: JSON.parse(flight.lastPointJson).t, receivedAt: flight.lastFixAt };
}

/**
 * Takes fixes from the watcher and the task to the instruments and the recorder.
 * Its store says whether the clock of the fixes has jumped during the current recording.
 */
export function createFixProcessor({ platform, messages, live, recorder, startHeadlessServices }) {
  const { clock } = platform;
  const store = createStore(() => ({ hasClockJumped: false }));
  let timestampFilter = createTimestampFilter();
  let timeline = createFixTimeline();
  let instrumentTime = -Infinity;
  let recordingStartedAt = null;

  function selectUsableFixes(batch) {
    const now = clock.getTime();
    const accurateFixes = sortByTime(batch.filter(isFixAccurate));
    const { filter, fixes } = filterTimestamps(timestampFilter, accurateFixes, {
      now,
      // A late batch can be from any part of the recording.
      maxAgeMillis: Math.max(0, now - (recordingStartedAt ?? now)),
    });
    timestampFilter = filter;
    return fixes;
  }

  function correctTimes(fixes) {
    const hadClockJumped = timeline.hasClockJumped;
    timeline = advanceFixTimeline(timeline, fixes, {
      now: clock.getTime(),
      monotonicTime: clock.getMonotonicTime(),
      skewMillis: timestampFilter.skewMillis,
    });
    if (timeline.hasClockJumped && !hadClockJumped && recorder.store.getState().flight !== null) {
      store.setState({ hasClockJumped: true });
    }
    return fixes.map((fix) => ({ ...fix, t: fix.t + timeline.offsetMillis }));
  }

  /** Returns the track point of `fix`. A late fix is stored, but does not move the instruments. */
  function applyFix(fix, receivedAt, stream) {
    if (fix.t <= instrumentTime) {
      return createTrackPoint(fix);
    }
    instrumentTime = fix.t;
    const { flightState } = live.addSample({ type: 'fix', t: receivedAt, fix, stream });
    // flightState.fix can have a derived speed, with which a position jump would set the maximum.
    return createTrackPoint(fix, flightState);
  }

  function processFixes(batch, stream) {
    const usableFixes = selectUsableFixes(batch);
    if (usableFixes.length === 0) {
      return [];
    }
    const fixes = correctTimes(usableFixes);
    // GPS time and device time can differ, so a fix's age counts from the newest fix of its batch.
    const deviceTimeOffset = clock.getTime() - fixes.at(-1).t;
    return fixes.map((fix) => applyFix(fix, fix.t + deviceTimeOffset, stream));
  }

  // Each recording has its own timeline, which continues after its stored points.
  recorder.store.subscribe(({ flight }, previous) => {
    if (flight?.id !== previous.flight?.id) {
      const lastDelivery = getLastDelivery(flight);
      timestampFilter = createTimestampFilter(lastDelivery);
      timeline = createFixTimeline(lastDelivery?.t);
      instrumentTime = lastDelivery?.t ?? -Infinity;
      // startedAt becomes the time of the first point, which can be ahead of the device clock.
      recordingStartedAt = flight && Math.min(flight.startedAt, flight.lastFixAt);
      store.setState({ hasClockJumped: false });
    }
  });

  return {
    store,
    dismissClockJump: () => store.setState({ hasClockJumped: false }),

    handleWatcherFix(fix) {
      processFixes([fix], 'watcher');
    },

    /** The location task's callback. It awaits the write, because Android stops timers afterwards. */
    async handleTaskFixes(fixes) {
      await startHeadlessServices();
      if (recorder.store.getState().flight === null) {
        // After a failure, appendPoints keeps the points and loads the flight again.
        await recorder.loadHeadlessFlight().catch(messages.showError);
      }
      await recorder.appendPoints(processFixes(fixes, 'task'));
    },
  };
}
