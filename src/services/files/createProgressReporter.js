const MIN_FRACTION_STEP = 0.01;

/**
 * Returns `reportProgress(fraction)` for long work. It calls onProgress at most a hundred times,
 * and awaiting it then lets the screen and the recorder run.
 */
export function createProgressReporter(clock, onProgress) {
  let reportedFraction = 0;
  return async (fraction) => {
    if (Math.abs(fraction - reportedFraction) >= MIN_FRACTION_STEP) {
      reportedFraction = fraction;
      onProgress(fraction);
      await clock.yieldToEventLoop();
    }
  };
}
