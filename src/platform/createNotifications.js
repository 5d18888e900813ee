import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// Android fixes a channel's sound and vibration at its creation, so a change needs a new identifier.
const CHANNEL_ID = 'flight-warnings';

// Alternating durations of pause and vibration, long enough to be felt through a harness.
const VIBRATION_PATTERN_MILLIS = [0, 600, 200, 600, 200, 600];

// iOS vibrates only for a notification that has a sound. app.json bundles this file.
const SILENT_SOUND_NAME = 'silence.wav';

function createChannel(name) {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    sound: null,
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MILLIS,
    showBadge: false,
  });
}

/** Local notifications. Nothing here requests a push token, so the library contacts no server. */
export function createNotifications() {
  return {
    /** Resolves with 'granted', 'denied' or 'undetermined'. */
    getPermission: async () => (await Notifications.getPermissionsAsync()).status,

    /** Needs the app in the foreground. Resolves like `getPermission`. */
    async requestPermission() {
      const ios = { allowAlert: true, allowSound: true, allowBadge: false };
      return (await Notifications.requestPermissionsAsync({ ios })).status;
    },

    /**
     * Vibrates and replaces the notification with the same `id`. The system discards it without an
     * error in the foreground or without permission. Android's settings show `channelName`.
     */
    async showNotification({ id, title, body, channelName }) {
      if (Platform.OS === 'android') {
        await createChannel(channelName);
      }
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        // Android 7 has no channels and reads the pattern from the content.
        content: { title, body, sound: SILENT_SOUND_NAME, vibrate: VIBRATION_PATTERN_MILLIS },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    dismissNotification: (id) => Notifications.dismissNotificationAsync(id),
  };
}
