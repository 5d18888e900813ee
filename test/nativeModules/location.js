import locationModule from 'expo-location/build/ExpoLocation';
import taskManagerModule from 'expo-task-manager/build/ExpoTaskManager';
import { DeviceEventEmitter, Platform } from 'react-native';

// jest-expo imitates Expo Go, which has no background location.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));

export { locationModule };

const registeredTasks = new Set();

export function createPermissionResponse({ status = 'granted', isPrecise = true } = {}) {
  return {
    status,
    granted: status === 'granted',
    ...Platform.select({
      ios: { ios: { accuracy: isPrecise ? 'full' : 'reduced' } },
      android: { android: { accuracy: isPrecise ? 'fine' : 'coarse' } },
    }),
  };
}

/** A phone with GPS, on which foreground permission is granted and "Always" is refused. */
export function resetLocationModule() {
  registeredTasks.clear();
  locationModule.getForegroundPermissionsAsync.mockResolvedValue(createPermissionResponse());
  locationModule.getBackgroundPermissionsAsync.mockResolvedValue(
    createPermissionResponse({ status: 'denied' }),
  );
  locationModule.getProviderStatusAsync.mockResolvedValue({
    locationServicesEnabled: true,
    ...Platform.select({ android: { gpsAvailable: true } }),
  });
  locationModule.startLocationUpdatesAsync.mockImplementation(async (name) =>
    registeredTasks.add(name),
  );
  locationModule.hasStartedLocationUpdatesAsync.mockImplementation(async (name) =>
    registeredTasks.has(name),
  );
  locationModule.stopLocationUpdatesAsync.mockImplementation(async (name) => {
    if (!registeredTasks.delete(name)) {
      throw new Error(`Task ${name} not found`);
    }
  });
}

/** A location at 0° N, 0° E, where the EGM96 geoid is 17.16 m above the ellipsoid. */
export function createNativeLocation({ timestamp = Date.now(), ...coords } = {}) {
  return {
    timestamp,
    coords: {
      latitude: 0,
      longitude: 0,
      altitude: 1000,
      accuracy: 4,
      altitudeAccuracy: 6,
      speed: 10,
      heading: 90,
      ...coords,
    },
  };
}

export function emitWatcherLocation(location) {
  const [watchId] = locationModule.watchPositionImplAsync.mock.lastCall;
  locationModule.emit('Expo.locationChanged', { watchId, location });
}

/** Runs the recording task as the system does, and resolves when the app reports its end. */
export function executeTask({ locations, error = null }) {
  return new Promise((resolve) => {
    taskManagerModule.notifyTaskFinishedAsync.mockImplementationOnce(async () => resolve());
    DeviceEventEmitter.emit(taskManagerModule.EVENT_NAME, {
      data: error ? null : { locations },
      error,
      executionInfo: { eventId: 'event', taskName: 'flight-recording' },
    });
  });
}
