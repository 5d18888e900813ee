// Just under 200 ms, so that jitter does not change the number of readings in a batch.
const MIN_BATCH_MILLIS = 190;
const MAX_CLOCK_STEP_MILLIS = 50;

const STALL_FACTOR = 2.5;
const RECENT_BATCH_COUNT = 8;
// The batch that ends with the first delayed packet, and the one with the rest of the backlog.
const BACKLOG_BATCH_COUNT = 2;

function createBatch(startTime) {
  return { startTime, pressureSumHpa: 0, readingCount: 0 };
}

/**
 * Returns `isBacklog(durationMillis)`, to call for each batch. Packets carry no time, so those that
 * were queued in the device before the first batch, or behind a blocked thread, would bend the slope.
 */
function createBacklogDetector() {
  let recentDurationsMillis = [];
  let batchCountSinceStall = 0;

  return function isBacklog(durationMillis) {
    const isStall = durationMillis > Math.max(...recentDurationsMillis) * STALL_FACTOR;
    recentDurationsMillis = [...recentDurationsMillis, durationMillis].slice(-RECENT_BATCH_COUNT);
    batchCountSinceStall = isStall ? 0 : batchCountSinceStall + 1;
    return batchCountSinceStall < BACKLOG_BATCH_COUNT;
  };
}

/**
 * Averages an altimeter's readings into about five instrument samples a second, whatever its rate.
 * It uses no timer, so it also runs in the background on Android.
 */
export function createPressureSampler({ platform, fixProcessor }) {
  const { clock } = platform;
  let batch = createBatch(-Infinity);
  let isBacklog = createBacklogDetector();
  let clockOffsetMillis = clock.getTime() - clock.getMonotonicTime();

  function addSample(pressureHpa) {
    fixProcessor.handlePressure({
      type: 'pressure',
      source: 'external',
      t: clock.getTime(),
      pressureHpa,
    });
  }

  function publishBatch(now) {
    const previousOffsetMillis = clockOffsetMillis;
    clockOffsetMillis = clock.getTime() - now;
    // A correction of the device time inside the vario's window would change the slope.
    if (Math.abs(clockOffsetMillis - previousOffsetMillis) > MAX_CLOCK_STEP_MILLIS) {
      addSample(null);
    }
    addSample(batch.pressureSumHpa / batch.readingCount);
  }

  return {
    /** Adds the pressures of one packet. */
    addPressures(pressuresHpa) {
      for (const pressureHpa of pressuresHpa) {
        batch.pressureSumHpa += pressureHpa;
        batch.readingCount += 1;
      }
      const now = clock.getMonotonicTime();
      const durationMillis = now - batch.startTime;
      if (durationMillis < MIN_BATCH_MILLIS) {
        return;
      }
      if (!isBacklog(durationMillis)) {
        publishBatch(now);
      }
      batch = createBatch(now);
    },

    /** Makes the instruments fall back, and starts a new vario window with the next packets. */
    resetSource() {
      batch = createBatch(-Infinity);
      isBacklog = createBacklogDetector();
      addSample(null);
    },
  };
}
