import { createStore } from 'zustand/vanilla';
import { advanceFixTimeline, createFixTimeline } from '../../domain/track/fixTimeline';
import { isFixAccurate, sortByTime } from '../../domain/track/loggingRules';
import { createTrackPoint } from '../../domain/track/trackPoint';

// A stream can start with the system's cached position, from another time and place.
const MAX_FIRST_FIX_AGE_MILLIS = 30_000;

/**
 * Takes fixes from the watcher and the task to the instruments and the recorder.
 * Its store says whether the device clock has jumped during the current recording.
 */
export function createFixProcessor({ platform, settings, messages, instruments, recorder }) {
  const { clock } = platform;
  const store = createStore(() => ({ hasClockJumped: false }));
  let timeline = createFixTimeline();
  let instrumentTime = -Infinity;
  let currentStream = null;

  function removeCachedFix(fixes, stream) {
    const isNewStream = stream !== currentStream;
    currentStream = stream;
    const { flight } = recorder.store.getState();
    // A task without the UI has no flight in memory yet, and its first batch is no cached position.
    const streamStartedAt =
      stream === 'watcher' ? clock.getTime() : (flight?.lastFixAt ?? -Infinity);
    const isCached = isNewStream && streamStartedAt - fixes[0]?.t > MAX_FIRST_FIX_AGE_MILLIS;
    return isCached ? fixes.slice(1) : fixes;
  }

  function correctTimes(fixes) {
    const hadClockJumped = timeline.hasClockJumped;
    timeline = advanceFixTimeline(timeline, fixes, {
      now: clock.getTime(),
      monotonicTime: clock.getMonotonicTime(),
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
    try {
      const flightState = instruments.addSample({ type: 'fix', t: receivedAt, fix, stream });
      return createTrackPoint(flightState.fix, flightState);
    } catch (error) {
      // A fault in an instrument or a warning must not cost the track.
      messages.showError(error);
      return createTrackPoint(fix);
    }
  }

  function processFixes(batch, stream) {
    const acceptedFixes = removeCachedFix(sortByTime(batch), stream).filter(isFixAccurate);
    if (acceptedFixes.length === 0) {
      return [];
    }
    const fixes = correctTimes(acceptedFixes);
    // GPS time and device time can differ, so a fix's age counts from the newest fix of its batch.
    const deviceTimeOffset = clock.getTime() - fixes[fixes.length - 1].t;
    return fixes.map((fix) => applyFix(fix, fix.t + deviceTimeOffset, stream));
  }

  // Each recording has its own timeline, which continues after its stored points.
  recorder.store.subscribe(({ flight }, previous) => {
    if (flight?.id !== previous.flight?.id) {
      const lastPointTime = JSON.parse(flight?.lastPointJson ?? null)?.t ?? null;
      timeline = createFixTimeline(lastPointTime);
      instrumentTime = lastPointTime ?? -Infinity;
      store.setState({ hasClockJumped: false });
    }
  });

  return {
    store,
    dismissClockJump: () => store.setState({ hasClockJumped: false }),

    /** Marks the next fix as the first of a stream. */
    resetStream() {
      currentStream = null;
    },

    handleWatcherFix(fix) {
      processFixes([fix], 'watcher');
    },

    /** The location task's callback. It awaits the write, because Android stops timers afterwards. */
    async handleTaskFixes(fixes) {
      // Without stored settings the points are recorded with the default QNH.
      await settings.loadSettings().catch(messages.showError);
      await recorder.appendPoints(processFixes(fixes, 'task'));
    },
  };
}
