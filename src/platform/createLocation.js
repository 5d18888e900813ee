import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';
import { BACKGROUND_BATCH_MILLIS } from '../config/limits';
import { convertLocation } from './convertLocation';

// The system stores this name with the registration, which outlives an app update.
const TASK_NAME = 'flight-recording';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

// Android can ignore the intervals in favor of the accuracy's preset; only this one has 0 m.
const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

// In the background each delivery is a job, and Android 16 drops them silently after 30 minutes of
// jobs a day. Batches of this interval keep a long flight within that quota.
const BACKGROUND_BATCH_OPTIONS = Platform.select({
  android: { deferredUpdatesInterval: BACKGROUND_BATCH_MILLIS },
});

function convertLocations(locations, stream) {
  return locations
    .map((location) => convertLocation(location, { os: Platform.OS, stream }))
    .filter((fix) => fix !== null);
}

async function getAccess() {
  const [foreground, background, provider] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.getProviderStatusAsync(),
  ]);
  return {
    permission: foreground.status,
    isPrecise: foreground.android?.accuracy === 'fine' || foreground.ios?.accuracy === 'full',
    hasBackgroundPermission: background.granted,
    areServicesEnabled: provider.locationServicesEnabled,
    // Android's gpsAvailable is also false while services are off, and iOS omits it.
    hasGps: !provider.locationServicesEnabled || provider.gpsAvailable !== false,
    // Every iPhone has GPS, but a Wi-Fi iPad has none.
    isGpsUncertain: Platform.OS === 'ios' && Platform.isPad,
  };
}

/** Recording works without either permission. */
async function requestBackgroundPermission() {
  if (Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
  await Location.requestBackgroundPermissionsAsync();
}

/** Delivers fixes in the foreground only. Resolves with the function that stops the watcher. */
async function watchFixes(listener) {
  const subscription = await Location.watchPositionAsync(
    // The dialog asks for Android's network positioning, and declining it would reject the watcher.
    { ...UPDATE_OPTIONS, mayShowUserSettingsDialog: false },
    (location) => convertLocations([location], 'watcher').forEach((fix) => listener(fix)),
  );
  return () => subscription.remove();
}

/** The system keeps the app running until the promise of `handleFixes(fixes)` settles. */
function defineTask(handleFixes) {
  TaskManager.defineTask(TASK_NAME, async ({ data, error }) => {
    // iOS reports a lost signal as an error without data; the age of the last fix shows it.
    if (!error) {
      await handleFixes(convertLocations(data.locations, 'task'));
    }
  });
}

/** On Android this rejects unless the app is active. */
function startTask({ notificationTitle, notificationBody, isAirborne }) {
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    ...UPDATE_OPTIONS,
    ...BACKGROUND_BATCH_OPTIONS,
    activityType: isAirborne
      ? Location.ActivityType.Airborne
      : Location.ActivityType.OtherNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle, notificationBody, killServiceOnDestroy: false },
  });
}

export function createLocation() {
  return {
    getAccess,
    async requestForegroundPermission() {
      await Location.requestForegroundPermissionsAsync();
    },
    requestBackgroundPermission,
    watchFixes,
    defineTask,
    startTask,
    /** Rejects if the task is not registered. */
    stopTask: () => Location.stopLocationUpdatesAsync(TASK_NAME),
    /** A registered task is not necessarily delivering fixes. */
    isTaskRegistered: () => Location.hasStartedLocationUpdatesAsync(TASK_NAME),
  };
}
