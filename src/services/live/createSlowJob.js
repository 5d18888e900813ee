import { runStepsInSlices } from '../../utils/runSteps';

/**
 * Runs one generator at a time, in slices. Its result enters the pipeline as the sample
 * `{ type, result, hasFailed }`; after an exception, `result` is null.
 */
export function createSlowJob({ platform, live }, type) {
  let runningSteps = null;

  /** Cancels the running job. Resolves when the sample has been added or `steps` was cancelled. */
  async function startJob(steps) {
    cancelJob();
    runningSteps = steps;
    let outcome;
    try {
      // The caller is usually the effect of a fix, whose task must stay short.
      await platform.clock.yieldToEventLoop();
      outcome = { result: await runStepsInSlices(steps, platform.clock), hasFailed: false };
    } catch (error) {
      platform.logger.logError(error);
      outcome = { result: null, hasFailed: true };
    }
    if (runningSteps === steps) {
      runningSteps = null;
      live.addSample({ type, ...outcome });
    }
  }

  function cancelJob() {
    runningSteps?.return();
    runningSteps = null;
  }

  return { startJob, cancelJob, isRunning: () => runningSteps !== null };
}
