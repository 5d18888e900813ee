import { AppState, Platform } from 'react-native';

/** A native timer fires on the next frame. React Native's setImmediate is only a microtask. */
async function yieldToEventLoop() {
  // Work would wait there for the next location task, and there is nothing to draw.
  const areTimersStopped = Platform.OS === 'android' && AppState.currentState === 'background';
  if (!areTimersStopped) {
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
}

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
    yieldToEventLoop,
  };
}
