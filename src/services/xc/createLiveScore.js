import { createScoreTracker, SCORE_INTERVAL_MILLIS } from '../../domain/xc/createScoreTracker';
import { createSlowJob } from '../live/createSlowJob';

function showsAdvice({ isVisible, pageKind, meterTypes }) {
  return isVisible && (pageKind === 'xc' || meterTypes.includes('nextMove'));
}

/** Scores the flight every 20 s, and looks for the next move while the screen shows it. */
export function createLiveScore({ platform, live, terrain, flyDisplay, savedXc }) {
  const job = createSlowJob({ platform, live }, 'xcScore');
  let tracker = null;
  let scoredStartTime = null;
  let lastRunTime = -Infinity;
  let isOutdated = false;
  let pendingJob = Promise.resolve();

  function* runTracker({ xc: { period }, track }, time) {
    const needsAdvice = period.endTime === null && showsAdvice(flyDisplay.store.getState());
    // After an exception or a cancellation, the next run starts with a new tracker.
    const runningTracker = tracker ?? createScoreTracker(period.startTime);
    tracker = null;
    const result = yield* runningTracker.updateScore(track, time, { needsAdvice });
    tracker = runningTracker;
    return result;
  }

  function updateScore() {
    const state = live.store.getState();
    const { period } = state.xc;
    if (period === null || job.isRunning()) {
      return;
    }
    const time = period.endTime ?? state.flightState.lastFix.t;
    if (isOutdated || Math.abs(time - lastRunTime) >= SCORE_INTERVAL_MILLIS) {
      isOutdated = false;
      lastRunTime = time;
      pendingJob = job.startJob(runTracker(state, time)).then(updateScore);
    }
  }

  function requestUpdate() {
    isOutdated = true;
    updateScore();
  }

  live.addEventListener('scoredPeriodChange', async (_event, { xc: { period } }) => {
    if (period?.startTime !== scoredStartTime) {
      job.cancelJob();
      tracker = null;
      scoredStartTime = period?.startTime;
    }
    requestUpdate();
    if (period?.flightId) {
      await savedXc.updateValues({ period });
    }
  });
  live.addEventListener('fix', updateScore);
  live.addEventListener('moveChange', async (_event, { xc: { move } }) => {
    const [elevationM] = await terrain.loadElevations([move]);
    live.addSample({ type: 'moveElevation', move, elevationM });
  });
  flyDisplay.store.subscribe((display, previous) => {
    if (showsAdvice(display) && !showsAdvice(previous)) {
      requestUpdate();
    }
  });

  return {
    /** Resolves when the score covers every fix for which it is due. */
    async waitUntilScored() {
      while (job.isRunning()) {
        await pendingJob;
      }
    },
  };
}
