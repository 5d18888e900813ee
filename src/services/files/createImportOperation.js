import { ImportInterruption } from './ImportInterruption';

const MIN_FRACTION_STEP = 0.01;
const SLICE_MILLIS = 30;

/** The progress and the interruption of one file's import. `onProgress` receives a fraction. */
export function createImportOperation(clock, onProgress) {
  let interruption = null;
  let reportedFraction = 0;
  let source = { index: 0, count: 1 };
  let sliceStartTime = clock.getMonotonicTime();

  function assertRunning() {
    if (interruption !== null) {
      throw interruption;
    }
  }

  const isSliceOver = () => clock.getMonotonicTime() - sliceStartTime >= SLICE_MILLIS;

  /** Lets touches and rendering run, and rejects if one of them has interrupted the import. */
  async function yieldToUi() {
    await clock.yieldToEventLoop();
    sliceStartTime = clock.getMonotonicTime();
    assertRunning();
  }

  /** `sourceFraction` is that of the current source. The bar never moves back for a later stage. */
  async function reportProgress(sourceFraction = 0) {
    assertRunning();
    const fraction = (source.index + sourceFraction) / source.count;
    if (fraction - reportedFraction >= MIN_FRACTION_STEP) {
      reportedFraction = fraction;
      onProgress(fraction);
    }
    if (isSliceOver()) {
      await yieldToUi();
    }
  }

  return {
    yieldToUi,
    reportProgress,

    startSource(index, count) {
      source = { index, count };
    },

    /** Runs a generator, which may yield its progress as a fraction, and resolves with its result. */
    async runSteps(steps) {
      let step = steps.next();
      while (!step.done) {
        if (isSliceOver()) {
          await reportProgress(step.value);
        }
        step = steps.next();
      }
      return step.value;
    },

    interrupt(reason) {
      interruption = new ImportInterruption(reason);
    },
  };
}
