import { emitAppState } from '../nativeModules/appState';
import { Platform } from 'react-native';
import { createClock } from '../../src/platform/createClock';

jest.useFakeTimers();

const clock = createClock();

afterEach(() => {
  emitAppState('active');
  jest.clearAllTimers();
});

test('keeps the monotonic time when the device time is set', () => {
  const monotonicTime = clock.getMonotonicTime();

  jest.setSystemTime(1000);

  expect([clock.getTime(), clock.getMonotonicTime()]).toEqual([1000, monotonicTime]);
});

test.each([
  ['startTimeout', 1],
  ['startInterval', 3],
])('%s of 100 ms calls back %d times in 350 ms', (method, callCount) => {
  const callback = jest.fn();
  clock[method](callback, 100);

  jest.advanceTimersByTime(350);

  expect(callback).toHaveBeenCalledTimes(callCount);
});

test.each(['startTimeout', 'startInterval'])(
  '%s returns the function that cancels it',
  (method) => {
    const callback = jest.fn();
    const cancelTimer = clock[method](callback, 100);

    cancelTimer();
    jest.advanceTimersByTime(350);

    expect(callback).not.toHaveBeenCalled();
  },
);

test('yields until a timer fires, not only to microtasks', async () => {
  const events = [];
  setTimeout(() => events.push('timer'), 0);

  const yielding = clock.yieldToEventLoop().then(() => events.push('resumed'));
  await jest.advanceTimersByTimeAsync(0);
  await yielding;

  expect(events).toEqual(['timer', 'resumed']);
});

test('yields without a timer only in the background on Android, where timers stop', () => {
  emitAppState('background');

  clock.yieldToEventLoop();

  expect(jest.getTimerCount()).toBe(Platform.select({ ios: 1, android: 0 }));
});
