export const TEST_START_TIME = Date.UTC(2026, 4, 23, 11, 28);

/** A clock that moves only when a test advances it. As on Android, its timers can be suspended. */
export function createFakeClock(startTime = TEST_START_TIME) {
  const timers = new Set();
  let monotonicTime = 0;
  let epochOffset = startTime;
  let isSuspended = false;
  const suspendedYields = [];

  function addTimer(callback, delayMillis, intervalMillis) {
    const timer = { callback, dueAt: monotonicTime + delayMillis, intervalMillis };
    timers.add(timer);
    return () => {
      timers.delete(timer);
    };
  }

  function findNextTimer(endTime) {
    return (isSuspended ? [] : [...timers])
      .filter((timer) => timer.dueAt <= endTime)
      .sort((first, second) => first.dueAt - second.dueAt)[0];
  }

  /** Moves time forward and runs each timer that falls due, in order. An overdue timer runs once. */
  function advanceTime(durationMillis) {
    const endTime = monotonicTime + durationMillis;
    for (let timer = findNextTimer(endTime); timer; timer = findNextTimer(endTime)) {
      monotonicTime = Math.max(monotonicTime, timer.dueAt);
      if (timer.intervalMillis === null) {
        timers.delete(timer);
      } else {
        timer.dueAt = monotonicTime + timer.intervalMillis;
      }
      timer.callback();
    }
    monotonicTime = endTime;
  }

  return {
    getTime: () => epochOffset + monotonicTime,
    getMonotonicTime: () => monotonicTime,
    startTimeout: (callback, delayMillis) => addTimer(callback, delayMillis, null),
    startInterval: (callback, intervalMillis) => addTimer(callback, intervalMillis, intervalMillis),
    yieldToEventLoop: () =>
      isSuspended ? new Promise((resolve) => suspendedYields.push(resolve)) : Promise.resolve(),

    advanceTime,

    /** Like `advanceTime`, then resolves when all remaining work waits for a later timer. */
    async advanceTimeAsync(durationMillis) {
      advanceTime(durationMillis);
      await new Promise(setImmediate);
    },

    setSuspended(nextIsSuspended) {
      const isResuming = isSuspended && !nextIsSuspended;
      isSuspended = nextIsSuspended;
      if (isResuming) {
        suspendedYields.splice(0).forEach((resolve) => resolve());
        advanceTime(0);
      }
    },

    /** Sets the device time without any time passing. */
    setTime(time) {
      epochOffset = time - monotonicTime;
    },

    endProcess() {
      timers.clear();
      suspendedYields.length = 0;
    },
  };
}
