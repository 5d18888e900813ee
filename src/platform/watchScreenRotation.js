import { getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';

// The clockwise angle from the top of a phone to the top of its picture.
const ROTATIONS_DEG = {
  [Orientation.UNKNOWN]: 0,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: 270,
};

// Android has no event for a half turn, which leaves the window's size unchanged.
const POLL_INTERVAL_MILLIS = 1000;

/** Calls `listener(rotationDeg)` with the angle from the sensors' y axis to the top of the picture. */
export function watchScreenRotation(clock, listener) {
  let axisOffsetDeg = 0;

  async function reportRotation(displayRotationDeg) {
    const orientation = await getOrientationAsync().catch(() => null);
    if (orientation === null) {
      return;
    }
    if (displayRotationDeg !== undefined) {
      axisOffsetDeg = displayRotationDeg - ROTATIONS_DEG[orientation];
    }
    listener(ROTATIONS_DEG[orientation] + axisOffsetDeg);
  }

  // The sensors of many Android tablets are aligned with landscape. Only DeviceMotion reports the
  // display's rotation relative to them, and one sample is enough.
  const motionSubscription =
    Platform.OS === 'android'
      ? DeviceMotion.addListener(({ orientation: displayRotationDeg }) => {
          motionSubscription.remove();
          reportRotation(displayRotationDeg);
        })
      : null;
  const stopPolling = clock.startInterval(() => reportRotation(), POLL_INTERVAL_MILLIS);
  reportRotation();

  return () => {
    motionSubscription?.remove();
    stopPolling();
  };
}
