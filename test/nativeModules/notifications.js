// jest-expo lacks the modules that exist only on Android.
export const channelModule = { setNotificationChannelAsync: jest.fn(async () => null) };

Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelManager: channelModule,
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
});
