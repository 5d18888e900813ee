import { createBluetoothFakes } from './bluetoothFakes';
import { createFakeAppState } from './createFakeAppState';
import { createFakeBackButton } from './createFakeBackButton';
import { createFakeBarometer } from './createFakeBarometer';
import { createFakeBattery } from './createFakeBattery';
import { createFakeCamera } from './createFakeCamera';
import { createFakeClock } from './createFakeClock';
import { createFakeDisk } from './createFakeDisk';
import { createFakeFileSystem } from './createFakeFileSystem';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeIgcSigning } from './createFakeIgcSigning';
import { createFakeKeyValueStorage } from './createFakeKeyValueStorage';
import { createFakeLocation } from './createFakeLocation';
import { createFakeLogger } from './createFakeLogger';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakeSqlite } from './createFakeSqlite';
import { createDisplayFakes } from './displayFakes';
import { createFileFakes } from './fileFakes';
import { createPhotoFakes } from './photoFakes';
import { createTileFakes } from './tileFakes';

/**
 * An in-memory phone. Each fake has its adapter's methods, then the controls that tests and the
 * preview use. `endProcess` drops what a phone loses when the app's process ends.
 */
export function createFakePlatform({
  SQL,
  clock = createFakeClock(),
  languageCode = 'en',
  databaseBytes,
  storedItems,
  storedFiles,
  mapComponents = null,
}) {
  const disk = createFakeDisk();
  const appState = createFakeAppState({ clock });
  const fileSystem = createFakeFileSystem({ disk, clock, initialFiles: storedFiles });
  const platform = {
    clock,
    disk,
    appState,
    backButton: createFakeBackButton(),
    sqlite: createFakeSqlite({ SQL, disk, fileSystem, initialBytes: databaseBytes }),
    keyValueStorage: createFakeKeyValueStorage({ disk, initialItems: storedItems }),
    fileSystem,
    location: createFakeLocation({ appState }),
    barometer: createFakeBarometer({ appState, clock }),
    battery: createFakeBattery(),
    haptics: createFakeHaptics(),
    notifications: createFakeNotifications({ appState }),
    igcSigning: createFakeIgcSigning(),
    locale: { getLanguageCode: () => languageCode },
    logger: createFakeLogger(),
    createUuid: () => crypto.randomUUID(),
    mapComponents,
  };
  const fakeFactories = [
    createDisplayFakes,
    createBluetoothFakes,
    createFileFakes,
    createTileFakes,
    createPhotoFakes,
  ];
  fakeFactories.forEach((createFakes) => Object.assign(platform, createFakes(platform)));
  platform.camera = createFakeCamera(platform);
  return platform;
}
