// The native modules that index.js needs beyond those that jest-expo provides. Import this first.
import '../nativeModules/appState';
import { resetBluetoothModule } from '../nativeModules/bluetooth';
import { resetLocationModule } from '../nativeModules/location';
import '../nativeModules/mapbox';
import '../nativeModules/notifications';
import '../nativeModules/sensors';
import '../nativeModules/sqlite';
import { randomUUID } from 'node:crypto';
import cryptoModule from 'expo-crypto/build/ExpoCrypto';
import { Linking, NativeModules, PermissionsAndroid } from 'react-native';

const ORIENTATION_PORTRAIT_UP = 1;

const storedItems = new Map();

resetBluetoothModule();
resetLocationModule();
cryptoModule.randomUUID.mockImplementation(() => randomUUID());
Linking.getInitialURL.mockResolvedValue(null);
jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');

NativeModules.RNCAsyncStorage = {
  multiGet: (keys, callback) =>
    callback(
      null,
      keys.map((key) => [key, storedItems.get(key) ?? null]),
    ),
  multiSet(entries, callback) {
    entries.forEach(([key, text]) => storedItems.set(key, text));
    callback(null);
  },
};

Object.assign(NativeModules.RNCNetInfo, {
  configure() {},
  getCurrentState: async () => ({ type: 'none', isConnected: false, details: null }),
});

globalThis.expo.modules.ExpoScreenOrientation = {
  getOrientationAsync: async () => ORIENTATION_PORTRAIT_UP,
  supportsOrientationLockAsync: async () => true,
  lockAsync: async () => {},
};
