import { describeLastExit } from '../../i18n/lastExitText';

const NOTIFICATION_ID = 'lastExit';

/** Signals the last exit by haptics on screen, and by a notification with the screen off. */
export function connectLastExit({ platform, messages, settings, live, flyDisplay }) {
  const { appState, haptics, notifications } = platform;

  live.addEventListener('lastExit', (_event, { lastExit, flightState }) => {
    const t = settings.getTranslator();
    const { title, message } = describeLastExit(lastExit.alert.field, flightState.courseDeg, {
      formatter: settings.getFormatter(),
      t,
    });
    if (!appState.isActive()) {
      const channelName = t('glide.lastExit.channelName');
      return notifications.showNotification({
        id: NOTIFICATION_ID,
        title,
        body: message,
        channelName,
      });
    }
    // Only the Fly screen has the banner.
    if (!flyDisplay.store.getState().isVisible) {
      messages.showMessage('glide.lastExit.snackbar', { title, message });
    }
    return haptics.playFeedback('warning');
  });
  live.addEventListener('lastExitEnd', () => notifications.dismissNotification(NOTIFICATION_ID));
}
