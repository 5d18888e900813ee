import { motionModule, recreateActivity } from '../nativeModules/sensors';
import { Orientation } from 'expo-screen-orientation';
import orientationModule from 'expo-screen-orientation/build/ExpoScreenOrientation';
import accelerometerModule from 'expo-sensors/build/ExponentAccelerometer';
import magnetometerModule from 'expo-sensors/build/ExponentMagnetometer';
import { Platform } from 'react-native';
import { createHeading } from '../../src/platform/createHeading';
import { createFakeClock } from '../fakes/createFakeClock';
import {
  createPermissionResponse,
  locationModule,
  resetLocationModule,
} from '../nativeModules/location';

jest.mock('expo-screen-orientation/build/ExpoScreenOrientation', () => ({
  getOrientationAsync: jest.fn(),
}));

const clock = createFakeClock();
const listener = jest.fn();
let stopWatching;

function waitForNativeCalls() {
  return new Promise((resolve) => setTimeout(resolve));
}

async function startWatching(orientation = Orientation.PORTRAIT_UP) {
  orientationModule.getOrientationAsync.mockResolvedValue(orientation);
  stopWatching = await createHeading(clock).watchHeading(listener);
  await waitForNativeCalls();
}

function emitServiceEvent(eventName, payload) {
  const [watchId] = locationModule.watchDeviceHeading.mock.lastCall;
  locationModule.emit(eventName, { watchId, ...payload });
}

function emitServiceHeading(magHeading, trueHeading) {
  emitServiceEvent('Expo.headingChanged', { heading: { magHeading, trueHeading, accuracy: 3 } });
}

function emitSensorsFacingEast() {
  const z = Platform.select({ ios: -1, android: 1 });
  accelerometerModule.emit('accelerometerDidUpdate', { x: 0, y: 0, z });
  magnetometerModule.emit('magnetometerDidUpdate', { x: -20, y: 0, z: -40 });
}

beforeEach(() => {
  resetLocationModule();
  listener.mockClear();
});
afterEach(() => stopWatching());

test('reports a true heading of -1 as unknown', async () => {
  await startWatching();

  emitServiceHeading(100, -1);

  expect(listener).toHaveBeenLastCalledWith({ magneticDeg: 100, trueDeg: null });
});

test('wraps a true heading that a western declination made negative', async () => {
  await startWatching();

  emitServiceHeading(5, -7);

  expect(listener).toHaveBeenLastCalledWith({ magneticDeg: 5, trueDeg: 353 });
});

test('adds 90° when the top of the phone points left', async () => {
  await startWatching(Orientation.LANDSCAPE_RIGHT);

  emitServiceHeading(270, 274);

  expect(listener).toHaveBeenLastCalledWith({ magneticDeg: 0, trueDeg: 4 });
});

test('follows a half turn of the screen within a second', async () => {
  await startWatching(Orientation.LANDSCAPE_RIGHT);
  emitServiceHeading(90, 94);

  orientationModule.getOrientationAsync.mockResolvedValue(Orientation.LANDSCAPE_LEFT);
  clock.advanceTime(1000);
  await waitForNativeCalls();

  expect(listener).toHaveBeenLastCalledWith({ magneticDeg: 0, trueDeg: 4 });
});

test('adds nothing in landscape on an Android tablet whose display is not rotated', async () => {
  await startWatching(Orientation.LANDSCAPE_RIGHT);
  motionModule.emit('deviceMotionDidUpdate', { orientation: 0 });
  await waitForNativeCalls();

  emitServiceHeading(10, -1);

  const magneticDeg = Platform.select({ android: 10, ios: 100 });
  expect(listener).toHaveBeenLastCalledWith({ magneticDeg, trueDeg: null });
});

test('stops the motion sensors that Android restarts at a return to the foreground', async () => {
  await startWatching();
  motionModule.emit('deviceMotionDidUpdate', { orientation: 0 });
  stopWatching();

  recreateActivity();
  motionModule.emit('deviceMotionDidUpdate', { orientation: 0 });

  expect(motionModule.isRunning).toBe(false);
});

test('uses the magnetometer without the location permission', async () => {
  const denial = createPermissionResponse({ status: 'denied' });
  locationModule.getForegroundPermissionsAsync.mockResolvedValue(denial);
  await startWatching();

  emitSensorsFacingEast();

  expect(listener).toHaveBeenLastCalledWith({ magneticDeg: 90, trueDeg: null });
});

test('uses the magnetometer after the heading service fails', async () => {
  await startWatching();
  emitServiceEvent('Expo.locationError', { reason: 'Heading updates not available' });

  emitSensorsFacingEast();

  expect(listener).toHaveBeenLastCalledWith({ magneticDeg: 90, trueDeg: null });
});
