/** Android runs no timer in the background, except during a callback of the location task. */
export function createClock() {
  return {
    getTime: () => Date.now(),
    /** Milliseconds on a clock that cannot be set. It can stop while the phone sleeps. */
    getMonotonicTime: () => performance.now(),
    startTimeout(callback, delayMillis) {
      const timerId = setTimeout(callback, delayMillis);
      return () => clearTimeout(timerId);
    },
    startInterval(callback, intervalMillis) {
      const timerId = setInterval(callback, intervalMillis);
      return () => clearInterval(timerId);
    },
    /** A native timer fires on the next frame. React Native's setImmediate is only a microtask. */
    yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
  };
}
