import barometerModule from 'expo-sensors/build/ExpoBarometer';
import motionModule from 'expo-sensors/build/ExponentDeviceMotion';
import { Platform } from 'react-native';
import { emitAppState } from './appState';

// On Android expo-sensors requires this module at import, and ships no mock for it.
globalThis.expo.modules.ExpoLightSensor = {};

/** As on a phone, the first listener starts the sensor, and a stopped sensor emits nothing. */
function addLifecycle(sensorModule) {
  const emitEvent = sensorModule.emit.bind(sensorModule);
  Object.assign(sensorModule, {
    isRunning: false,
    hasStarted: false,
    startObserving: () => Object.assign(sensorModule, { isRunning: true, hasStarted: true }),
    stopObserving: () => Object.assign(sensorModule, { isRunning: false }),
    emit: (...eventArguments) => sensorModule.isRunning && emitEvent(...eventArguments),
  });
}

addLifecycle(barometerModule);
addLifecycle(motionModule);

export { barometerModule, motionModule };

/** Closes and reopens the app's window while its JavaScript runtime keeps running. */
export function recreateActivity() {
  emitAppState('background');
  if (Platform.OS === 'android') {
    // SensorProxy.onHostDestroy clears isObserving, and DeviceMotionModule never does.
    barometerModule.isRunning = false;
    motionModule.isRunning = motionModule.hasStarted;
  }
  emitAppState('active');
}
