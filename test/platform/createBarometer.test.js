import { barometerModule, recreateActivity } from '../nativeModules/sensors';
import { createBarometer } from '../../src/platform/createBarometer';
import { createFakeClock, TEST_START_TIME } from '../fakes/createFakeClock';

const BOOT_AGE_S = 86_400;

let clock;
let samples;
let removeListener;

beforeEach(() => {
  clock = createFakeClock();
  samples = [];
  removeListener = createBarometer(clock).addListener((sample) => samples.push(sample));
});
afterEach(() => removeListener());

/** Emits samples measured and received at the given milliseconds, and returns each `t` likewise. */
function emitSamples({ measuredAt, receivedAt, pressure = 850 }) {
  measuredAt.forEach((sensorMillis, index) => {
    clock.setTime(TEST_START_TIME + receivedAt[index]);
    barometerModule.emit('barometerDidUpdate', {
      pressure,
      timestamp: BOOT_AGE_S + sensorMillis / 1000,
    });
  });
  return samples.map(({ t }) => t - TEST_START_TIME);
}

test('delivers hPa with epoch time', () => {
  emitSamples({ measuredAt: [0], receivedAt: [0], pressure: 850.25 });

  expect(samples).toEqual([{ t: TEST_START_TIME, pressureHpa: 850.25 }]);
});

test("keeps the sensor's intervals despite delivery jitter", () => {
  expect(emitSamples({ measuredAt: [0, 200, 410], receivedAt: [0, 390, 415] })).toEqual([
    0, 200, 410,
  ]);
});

test('keeps the times of the recent samples that queued behind a blocked thread', () => {
  const times = emitSamples({
    measuredAt: [0, 500, 1000, 1500, 2000, 2500],
    receivedAt: [0, 2400, 2401, 2402, 2403, 2500],
  });

  expect(times).toEqual([0, 1500, 2000, 2500]);
});

test('returns to the device time after a sleep that stopped the sensor clock', () => {
  const times = emitSamples({
    measuredAt: [0, 1000, 2000, 3000],
    receivedAt: [0, 61_000, 62_000, 63_030],
  });

  expect(times).toEqual([0, 62_000, 63_000]);
});

test('follows a device clock that is set back', () => {
  const times = emitSamples({
    measuredAt: [0, 200, 400, 600],
    receivedAt: [0, -59_800, -59_600, -59_400],
  });

  expect(times).toEqual([0, -59_600, -59_400]);
});

test('delivers again after Android has destroyed the activity', () => {
  recreateActivity();

  expect(emitSamples({ measuredAt: [0], receivedAt: [0] })).toEqual([0]);
});

test('drops a pressure of zero', () => {
  expect(emitSamples({ measuredAt: [0], receivedAt: [0], pressure: 0 })).toEqual([]);
});

test('delivers nothing after the listener is removed', () => {
  removeListener();

  expect(emitSamples({ measuredAt: [0], receivedAt: [0] })).toEqual([]);
});
