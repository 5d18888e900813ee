import { BACKGROUND_BATCH_MILLIS } from '../../config/limits';

const MAX_AGE_MILLIS = 2 * BACKGROUND_BATCH_MILLIS;

/**
 * Keeps pressure samples in time order with the fixes. In the background those arrive in batches,
 * and the pressure at a batch's end is not that of its earlier fixes.
 */
export function createPressureQueue({ platform, live }) {
  const { appState, clock } = platform;
  const samples = [];

  function removeExpiredSamples() {
    while (samples.length > 0 && Math.abs(clock.getTime() - samples[0].t) > MAX_AGE_MILLIS) {
      samples.shift();
    }
  }

  /** Passes the samples up to the device time `time` to the pipeline. */
  function flushSamples(time) {
    removeExpiredSamples();
    while (samples.length > 0 && samples[0].t <= time) {
      live.addSample(samples.shift());
    }
  }

  return {
    flushSamples,

    addSample(sample) {
      samples.push(sample);
      if (appState.isActive()) {
        flushSamples(Infinity);
      } else {
        removeExpiredSamples();
      }
    },
  };
}
