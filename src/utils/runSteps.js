/** Half a frame, which leaves the other half for a last step and a garbage collection. */
export const SLICE_MILLIS = 8;

/** Runs a generator to its end and returns its result. */
export function runSteps(steps) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Like `runSteps`, but lets touches and rendering run after every 8 ms of work. */
export async function runStepsInSlices(steps, clock) {
  let sliceStartTime = clock.getMonotonicTime();
  let step = steps.next();
  while (!step.done) {
    if (clock.getMonotonicTime() - sliceStartTime >= SLICE_MILLIS) {
      await clock.yieldToEventLoop();
      sliceStartTime = clock.getMonotonicTime();
    }
    step = steps.next();
  }
  return step.value;
}
