import permissionsModule from 'expo-notifications/build/NotificationPermissionsModule';

// jest-expo lacks the modules that exist only on Android.
export const channelModule = { setNotificationChannelAsync: jest.fn(async () => null) };

Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelManager: channelModule,
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
});

// jest-expo's stub resolves with undefined, which no phone does.
permissionsModule.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
