import { createFakeClock } from '../test/fakes/createFakeClock';

/** Unlike setTimeout, a message has no minimum delay. */
function waitForNextTask() {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

/** A fake clock whose `yieldToEventLoop` lets the browser paint. */
export function createPreviewClock(startTime) {
  const pendingYields = new Set();

  return {
    ...createFakeClock(startTime),

    async yieldToEventLoop() {
      const nextTask = waitForNextTask();
      pendingYields.add(nextTask);
      await nextTask;
      pendingYields.delete(nextTask);
    },

    /** Resolves when no sliced job, such as the reach or terrain decoding, has a slice left. */
    async waitForSlicedJobs() {
      do {
        await waitForNextTask();
      } while (pendingYields.size > 0);
    },
  };
}
