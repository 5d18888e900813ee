import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import * as ScreenOrientation from 'expo-screen-orientation';
import { Platform } from 'react-native';

const { Orientation, OrientationLock } = ScreenOrientation;

const LOCKS_BY_ORIENTATION = {
  [Orientation.UNKNOWN]: OrientationLock.PORTRAIT_UP,
  [Orientation.PORTRAIT_UP]: OrientationLock.PORTRAIT_UP,
  [Orientation.PORTRAIT_DOWN]: OrientationLock.PORTRAIT_DOWN,
  [Orientation.LANDSCAPE_LEFT]: OrientationLock.LANDSCAPE_LEFT,
  [Orientation.LANDSCAPE_RIGHT]: OrientationLock.LANDSCAPE_RIGHT,
};

/** An iPhone with a notch throws on any lock that includes upside-down portrait. */
async function applyLock(preferredLock, fallbackLock) {
  const isSupported = await ScreenOrientation.supportsOrientationLockAsync(preferredLock);
  await ScreenOrientation.lockAsync(isSupported ? preferredLock : fallbackLock);
}

export function createDisplay() {
  return {
    /** The screen stays on while at least one tag is on. */
    setKeepAwake(tag, isOn) {
      const request = isOn ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag);
      // Android rejects without an activity, in which case there is no screen to keep on.
      return request.catch(() => {});
    },

    /** Holds the current orientation, or allows all of them. */
    async setOrientationLock(isLocked) {
      if (!isLocked) {
        return applyLock(OrientationLock.ALL, OrientationLock.DEFAULT);
      }
      const orientation = await ScreenOrientation.getOrientationAsync();
      return applyLock(LOCKS_BY_ORIENTATION[orientation], OrientationLock.PORTRAIT_UP);
    },

    setNavigationBarHidden(isHidden) {
      if (Platform.OS === 'android') {
        NavigationBar.setHidden(isHidden);
      }
    },
  };
}
