export { default as barometerModule } from 'expo-sensors/build/ExpoBarometer';

// On Android expo-sensors requires this module at import, and ships no mock for it.
globalThis.expo.modules.ExpoLightSensor = {};
