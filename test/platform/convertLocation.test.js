import { convertLocation } from '../../src/platform/convertLocation';
import unknownMotionCase from '../fixtures/cases/unknown-speed-and-heading.json';
import { createNativeLocation } from '../nativeModules/location';

const IOS_WATCHER = { os: 'ios', stream: 'watcher' };
const ANDROID_TASK = { os: 'android', stream: 'task' };

test('converts the first iOS fix, whose speed and heading are -1', () => {
  expect(convertLocation(unknownMotionCase.location, IOS_WATCHER)).toEqual({
    t: 1720000000000,
    lat: 46.1,
    lon: 10.1,
    gpsAltM: 1500,
    speedMs: null,
    headingDeg: null,
    accuracyM: 8,
  });
});

test('rounds a fractional timestamp', () => {
  expect(convertLocation(createNativeLocation({ timestamp: 1999.7 }), IOS_WATCHER).t).toBe(2000);
});

test.each([
  ['ios', 0, 0, { speedMs: 0, headingDeg: 0 }],
  ['android', 0, 0, { speedMs: null, headingDeg: null }],
  ['android', 0, 135, { speedMs: 0, headingDeg: 135 }],
  ['android', 9, 0, { speedMs: 9, headingDeg: null }],
])('on %s converts speed %d and heading %d to %j', (os, speed, heading, expected) => {
  expect(
    convertLocation(createNativeLocation({ speed, heading }), { os, stream: 'task' }),
  ).toMatchObject(expected);
});

test.each([
  ['iOS', { altitude: 0, altitudeAccuracy: -1 }, IOS_WATCHER],
  ['Android', { altitude: 0, altitudeAccuracy: 0 }, ANDROID_TASK],
  ['Android 7', { altitude: 0, altitudeAccuracy: null }, ANDROID_TASK],
])('converts the absent altitude of %s to null', (_, coords, source) => {
  expect(convertLocation(createNativeLocation(coords), source).gpsAltM).toBeNull();
});

test.each([0, null])('keeps an Android altitude whose accuracy is %p', (altitudeAccuracy) => {
  const location = createNativeLocation({ altitude: 1000, altitudeAccuracy });

  expect(convertLocation(location, ANDROID_TASK).gpsAltM).toBeCloseTo(982.84);
});

test('drops an iOS altitude whose accuracy is negative', () => {
  const location = createNativeLocation({ altitude: 1000, altitudeAccuracy: -1 });

  expect(convertLocation(location, IOS_WATCHER).gpsAltM).toBeNull();
});

test.each([-1, 0])('rejects a position whose accuracy is %d', (accuracy) => {
  expect(convertLocation(createNativeLocation({ accuracy }), ANDROID_TASK)).toBeNull();
});

// Test points of the EGM96 model, with their geoid heights.
test.each([
  [38.628155, -90.220845, -31.63],
  [46.874319, 102.448729, -43.58],
  [38.625473, -0.0005, 50.07],
])('subtracts the geoid height at %d, %d', (latitude, longitude, geoidHeightM) => {
  const fix = convertLocation(
    createNativeLocation({ latitude, longitude, altitude: 1000 }),
    ANDROID_TASK,
  );

  expect(fix.gpsAltM).toBeCloseTo(1000 - geoidHeightM, 1);
});

test('marks a location from a mock provider', () => {
  const location = { ...createNativeLocation(), mocked: true };

  expect(convertLocation(location, ANDROID_TASK).isMock).toBe(true);
});
