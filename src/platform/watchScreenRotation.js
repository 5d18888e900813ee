import { getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { AppState, Platform } from 'react-native';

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

/**
 * The sensors of many Android tablets are aligned with landscape. Only DeviceMotion reports the
 * display's rotation relative to them, and one sample is enough.
 */
function sampleDisplayRotation(listener) {
  const subscription = DeviceMotion.addListener(({ orientation: displayRotationDeg }) => {
    subscription.remove();
    listener(displayRotationDeg);
  });
}

/**
 * Once it has had a listener, DeviceMotion on Android restarts five sensors at each return to the
 * foreground. Only the removal of another listener stops them.
 */
export function stopMotionSensorsOnResume() {
  AppState.addEventListener('change', (state) => {
    if (Platform.OS === 'android' && state === 'active') {
      sampleDisplayRotation(() => {});
    }
  });
}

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

  if (Platform.OS === 'android') {
    sampleDisplayRotation(reportRotation);
  }
  reportRotation();
  return clock.startInterval(() => reportRotation(), POLL_INTERVAL_MILLIS);
}
