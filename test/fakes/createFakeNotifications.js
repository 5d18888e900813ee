/** Like a phone, it discards a notification in the foreground or without permission. */
export function createFakeNotifications({ appState }) {
  const visibleNotifications = new Map();
  const deliveredNotifications = [];
  let permission = 'undetermined';

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined' && appState.isActive()) {
        permission = 'granted';
      }
      return permission;
    },
    async showNotification({ id, title, body, channelName }) {
      if (!channelName) {
        throw new Error('channelName is required to create the notification channel');
      }
      if (permission === 'granted' && !appState.isActive()) {
        visibleNotifications.set(id, { id, title, body });
        deliveredNotifications.push({ id, title, body });
      }
    },
    async dismissNotification(id) {
      visibleNotifications.delete(id);
    },

    setPermission(status) {
      permission = status;
    },
    listVisibleNotifications: () => [...visibleNotifications.values()],
    /** One entry per vibration, including notifications that were replaced or dismissed. */
    listDeliveredNotifications: () => deliveredNotifications,
  };
}
