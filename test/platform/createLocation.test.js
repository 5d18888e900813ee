import {
  createNativeLocation,
  createPermissionResponse,
  emitWatcherLocation,
  executeTask,
  locationModule,
  resetLocationModule,
} from '../nativeModules/location';
import { PermissionsAndroid, Platform } from 'react-native';
import { createLocation } from '../../src/platform/createLocation';

const TASK_OPTIONS = { notificationTitle: 'Title', notificationBody: 'Body', isAirborne: true };

// Values of the native enumerations.
const ACCURACY_BEST_FOR_NAVIGATION = 6;
const ACTIVITY_OTHER_NAVIGATION = 4;
const ACTIVITY_AIRBORNE = 5;

const location = createLocation();

beforeEach(() => {
  jest.clearAllMocks();
  resetLocationModule();
});

describe('getAccess', () => {
  test('reports foreground access without "Always"', async () => {
    expect(await location.getAccess()).toEqual({
      permission: 'granted',
      isPrecise: true,
      hasBackgroundPermission: false,
      areServicesEnabled: true,
      hasGps: true,
      isGpsUncertain: false,
    });
  });

  test.each(['denied', 'undetermined'])('reports a permission that is %s', async (status) => {
    locationModule.getForegroundPermissionsAsync.mockResolvedValue(
      createPermissionResponse({ status }),
    );

    expect(await location.getAccess()).toMatchObject({ permission: status });
  });

  test('detects an approximate permission', async () => {
    locationModule.getForegroundPermissionsAsync.mockResolvedValue(
      createPermissionResponse({ isPrecise: false }),
    );

    expect(await location.getAccess()).toMatchObject({ permission: 'granted', isPrecise: false });
  });

  test('reports no GPS when services are on without the GPS provider', async () => {
    locationModule.getProviderStatusAsync.mockResolvedValue({
      locationServicesEnabled: true,
      gpsAvailable: false,
    });

    expect(await location.getAccess()).toMatchObject({ hasGps: false });
  });

  test('does not report disabled services as missing GPS', async () => {
    locationModule.getProviderStatusAsync.mockResolvedValue({
      locationServicesEnabled: false,
      gpsAvailable: false,
    });

    expect(await location.getAccess()).toMatchObject({ areServicesEnabled: false, hasGps: true });
  });
});

describe('requestBackgroundPermission', () => {
  const requestPermission = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  const getVersion = jest.spyOn(Platform, 'Version', 'get');

  test('asks for notifications only on Android', async () => {
    getVersion.mockReturnValue(33);

    await location.requestBackgroundPermission();

    expect(requestPermission.mock.calls).toEqual(
      Platform.select({ android: [['android.permission.POST_NOTIFICATIONS']], ios: [] }),
    );
  });

  test('does not ask for notifications before Android 13', async () => {
    getVersion.mockReturnValue(32);

    await location.requestBackgroundPermission();

    expect(requestPermission).not.toHaveBeenCalled();
  });

  test('asks for "Always" although notifications are refused', async () => {
    getVersion.mockReturnValue(33);

    await location.requestBackgroundPermission();

    expect(locationModule.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('watcher', () => {
  const listener = jest.fn();
  let stopWatcher;

  beforeEach(async () => {
    stopWatcher = await location.watchFixes(listener);
  });
  afterEach(() => stopWatcher());

  test('requests every fix without a settings dialog', () => {
    expect(locationModule.watchPositionImplAsync).toHaveBeenCalledWith(expect.any(Number), {
      accuracy: ACCURACY_BEST_FOR_NAVIGATION,
      timeInterval: 1000,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    });
  });

  test('subtracts the geoid height only on Android', () => {
    emitWatcherLocation(createNativeLocation({ altitude: 1000 }));

    expect(listener.mock.lastCall[0].gpsAltM).toBeCloseTo(
      Platform.select({ ios: 1000, android: 982.84 }),
    );
  });

  test('delivers nothing after it is stopped', () => {
    stopWatcher();

    emitWatcherLocation(createNativeLocation());

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('task', () => {
  const handleFixes = jest.fn();
  location.defineTask(handleFixes);

  test('starts with options that keep fixes coming in the background', async () => {
    await location.startTask(TASK_OPTIONS);

    expect(locationModule.startLocationUpdatesAsync).toHaveBeenCalledWith('flight-recording', {
      accuracy: ACCURACY_BEST_FOR_NAVIGATION,
      timeInterval: 1000,
      distanceInterval: 0,
      deferredUpdatesInterval: Platform.select({ android: 10_000 }),
      activityType: ACTIVITY_AIRBORNE,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Title',
        notificationBody: 'Body',
        killServiceOnDestroy: false,
      },
    });
  });

  test('uses the navigation activity for ground transport', async () => {
    await location.startTask({ ...TASK_OPTIONS, isAirborne: false });

    const [, options] = locationModule.startLocationUpdatesAsync.mock.lastCall;
    expect(options.activityType).toBe(ACTIVITY_OTHER_NAVIGATION);
  });

  test('is registered after a start', async () => {
    await location.startTask(TASK_OPTIONS);

    expect(await location.isTaskRegistered()).toBe(true);
  });

  test('is unregistered after a stop', async () => {
    await location.startTask(TASK_OPTIONS);

    await location.stopTask();

    expect(await location.isTaskRegistered()).toBe(false);
  });

  test('subtracts the geoid height', async () => {
    await executeTask({ locations: [createNativeLocation({ altitude: 1000 })] });

    expect(handleFixes.mock.lastCall[0]).toMatchObject([{ gpsAltM: expect.closeTo(982.84) }]);
  });

  test('omits an invalid position from its batch', async () => {
    await executeTask({
      locations: [createNativeLocation({ accuracy: -1 }), createNativeLocation({ accuracy: 7 })],
    });

    expect(handleFixes.mock.lastCall[0]).toMatchObject([{ accuracyM: 7 }]);
  });

  test('ignores an error event', async () => {
    const logError = jest.spyOn(console, 'error');

    await executeTask({ error: { code: 0, message: 'kCLErrorLocationUnknown' } });

    expect(handleFixes).not.toHaveBeenCalled();
    expect(logError).not.toHaveBeenCalled();
  });

  test('reports its end only after the callback has finished', async () => {
    let isWritten = false;
    handleFixes.mockImplementationOnce(async () => {
      await new Promise((resolve) => setImmediate(resolve));
      isWritten = true;
    });

    await executeTask({ locations: [createNativeLocation()] });

    expect(isWritten).toBe(true);
  });
});
