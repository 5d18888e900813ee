import { channelModule } from '../nativeModules/notifications';
import permissionsModule from 'expo-notifications/build/NotificationPermissionsModule';
import schedulerModule from 'expo-notifications/build/NotificationScheduler';
import pushTokenModule from 'expo-notifications/build/PushTokenManager';
import { Platform } from 'react-native';
import appConfig from '../../app.json';
import { createNotifications } from '../../src/platform/createNotifications';

const WARNING = { id: 'airspace', title: 'CTR Annecy', body: 'Inside', channelName: 'Warnings' };

const { scheduleNotificationAsync } = schedulerModule;
const { requestPermissionsAsync } = permissionsModule;
const { setNotificationChannelAsync } = channelModule;
const { getDevicePushTokenAsync } = pushTokenModule;

beforeEach(() => jest.clearAllMocks());

test('delivers a notification immediately under its identifier', async () => {
  await createNotifications().showNotification(WARNING);

  expect(scheduleNotificationAsync).toHaveBeenCalledWith(
    'airspace',
    expect.objectContaining({ title: 'CTR Annecy', body: 'Inside' }),
    Platform.select({ ios: null, android: { type: 'channel', channelId: 'flight-warnings' } }),
  );
});

test('names a bundled sound, without which iOS does not vibrate', async () => {
  const [, { sounds }] = appConfig.expo.plugins.find(([name]) => name === 'expo-notifications');

  await createNotifications().showNotification(WARNING);

  expect(sounds).toContain(`./assets/${scheduleNotificationAsync.mock.calls[0][1].sound}`);
});

test('creates a vibrating channel without sound on Android only', async () => {
  const channel = expect.objectContaining({ name: 'Warnings', enableVibrate: true, sound: null });

  await createNotifications().showNotification(WARNING);

  expect(setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ ios: [], android: [['flight-warnings', channel]] }),
  );
});

test('resolves a permission request with its status', async () => {
  requestPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });

  expect(await createNotifications().requestPermission()).toBe('denied');
});

test('requests no push token', async () => {
  const notifications = createNotifications();
  requestPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });

  await notifications.requestPermission();
  await notifications.showNotification(WARNING);

  expect(getDevicePushTokenAsync).not.toHaveBeenCalled();
});
