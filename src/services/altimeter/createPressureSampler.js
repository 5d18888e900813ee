// Just under 200 ms, so that jitter does not change the number of readings in a batch.
const MIN_BATCH_MILLIS = 180;
const STALL_FACTOR = 2.5;
// The batch that ends with the first delayed packet, and the one with the rest of the backlog.
const STALE_BATCH_COUNT = 2;
const MAX_CLOCK_STEP_MILLIS = 50;

/**
 * Averages an altimeter's readings into about five instrument samples a second, whatever its rate.
 * It uses no timer, so it also runs in the background on Android.
 */
export function createPressureSampler({ platform, instruments }) {
  const { clock } = platform;
  let batch = createBatch(-Infinity, Infinity);
  let staleBatchCount = 0;
  let clockOffsetMillis = clock.getTime() - clock.getMonotonicTime();

  function addSample(pressureHpa) {
    instruments.addSample({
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
      // Packets carry no time, so those that were queued behind a blocked thread cannot be used.
      if (durationMillis > batch.previousDurationMillis * STALL_FACTOR) {
        staleBatchCount = STALE_BATCH_COUNT;
      }
      if (staleBatchCount > 0) {
        staleBatchCount -= 1;
      } else {
        publishBatch(now);
      }
      batch = createBatch(now, durationMillis);
    },

    /** Makes the instruments fall back, and starts a new vario window with the next packet. */
    resetSource() {
      batch = createBatch(-Infinity, Infinity);
      staleBatchCount = 0;
      addSample(null);
    },
  };
}

function createBatch(startTime, previousDurationMillis) {
  return { startTime, previousDurationMillis, pressureSumHpa: 0, readingCount: 0 };
}
