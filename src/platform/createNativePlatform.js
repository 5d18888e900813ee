import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { createBluetoothAdapters } from './bluetoothAdapters';
import { createAppState } from './createAppState';
import { createBackButton } from './createBackButton';
import { createBarometer } from './createBarometer';
import { createBattery } from './createBattery';
import { createCamera } from './createCamera';
import { createClock } from './createClock';
import { createFileSystem } from './createFileSystem';
import { createHaptics } from './createHaptics';
import { createIgcSigning } from './createIgcSigning';
import { createLocation } from './createLocation';
import { createMapComponents } from './createMapComponents';
import { createNotifications } from './createNotifications';
import { createSqlite } from './createSqlite';
import { createDisplayAdapters } from './displayAdapters';
import { createFileAdapters } from './fileAdapters';
import { createPhotoAdapters } from './photoAdapters';
import { createTileAdapters } from './tileAdapters';

// Each factory receives the adapters of the factories before it and returns its own by name.
const ADAPTER_FACTORIES = [
  createDisplayAdapters,
  createBluetoothAdapters,
  createFileAdapters,
  createTileAdapters,
  createPhotoAdapters,
];

/** Builds every device adapter. It starts no sensor and shows no prompt: it also runs without the UI. */
export function createNativePlatform() {
  const clock = createClock();
  const fileSystem = createFileSystem();
  const platform = {
    clock,
    fileSystem,
    appState: createAppState(),
    backButton: createBackButton(),
    sqlite: createSqlite(fileSystem),
    keyValueStorage: {
      getItem: (key) => AsyncStorage.getItem(key),
      setItem: (key, text) => AsyncStorage.setItem(key, text),
    },
    location: createLocation(),
    barometer: createBarometer(clock),
    battery: createBattery(),
    camera: createCamera(),
    haptics: createHaptics(),
    notifications: createNotifications(),
    igcSigning: createIgcSigning(),
    locale: { getLanguageCode: () => getLocales()[0].languageCode },
    logger: { logError: (error) => console.error(error) },
    createUuid: randomUUID,
    mapComponents: createMapComponents(),
  };
  for (const createAdapters of ADAPTER_FACTORIES) {
    Object.assign(platform, createAdapters(platform));
  }
  return platform;
}
