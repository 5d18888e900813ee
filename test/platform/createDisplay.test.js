import keepAwakeModule from '../../node_modules/expo-keep-awake/src/ExpoKeepAwake';
import navigationBarModule from '../../node_modules/expo-navigation-bar/src/ExpoNavigationBar';
import { Orientation, OrientationLock } from 'expo-screen-orientation';
import orientationModule from 'expo-screen-orientation/build/ExpoScreenOrientation';
import { Platform } from 'react-native';
import { createDisplay } from '../../src/platform/createDisplay';

jest.mock('../../node_modules/expo-keep-awake/src/ExpoKeepAwake', () => ({
  activate: jest.fn(),
  deactivate: jest.fn(),
}));
jest.mock('../../node_modules/expo-navigation-bar/src/ExpoNavigationBar', () => ({
  setHidden: jest.fn(),
}));
jest.mock('expo-screen-orientation/build/ExpoScreenOrientation', () => ({
  getOrientationAsync: jest.fn(),
  supportsOrientationLockAsync: jest.fn(async () => true),
  lockAsync: jest.fn(),
}));

test('locks the current orientation', async () => {
  orientationModule.getOrientationAsync.mockResolvedValue(Orientation.LANDSCAPE_LEFT);

  await createDisplay().setOrientationLock(true);

  expect(orientationModule.lockAsync).toHaveBeenLastCalledWith(OrientationLock.LANDSCAPE_LEFT);
});

test('allows all four orientations when unlocked', async () => {
  await createDisplay().setOrientationLock(false);

  expect(orientationModule.lockAsync).toHaveBeenLastCalledWith(OrientationLock.ALL);
});

test('unlocks to the default orientations on a phone that cannot be upside down', async () => {
  orientationModule.supportsOrientationLockAsync.mockResolvedValueOnce(false);

  await createDisplay().setOrientationLock(false);

  expect(orientationModule.lockAsync).toHaveBeenLastCalledWith(OrientationLock.DEFAULT);
});

test('keeps the screen on under the given tag', async () => {
  await createDisplay().setKeepAwake('fly', true);

  expect(keepAwakeModule.activate).toHaveBeenLastCalledWith('fly');
});

test('ignores a keep-awake rejection, which means that there is no activity', async () => {
  keepAwakeModule.deactivate.mockRejectedValueOnce(new Error('No activity'));

  await expect(createDisplay().setKeepAwake('fly', false)).resolves.toBeUndefined();
});

test('hides the navigation bar only on Android', () => {
  createDisplay().setNavigationBarHidden(true);

  expect(navigationBarModule.setHidden.mock.calls).toEqual(
    Platform.select({ android: [[true]], ios: [] }),
  );
});
