import { isAirTransport } from '../../config/transportTypes';

/** Starts and stops the system task that delivers fixes while a flight is recorded. */
export function createLocationTask({ platform, settings }) {
  const { appState, location, logger } = platform;

  function waitUntilActive() {
    if (appState.isActive()) {
      return Promise.resolve();
    }
    return new Promise((resolve) => {
      const removeListener = appState.addListener((isActive) => {
        if (isActive) {
          removeListener();
          resolve();
        }
      });
    });
  }

  async function isTaskRegistered() {
    try {
      return await location.isTaskRegistered();
    } catch (error) {
      logger.logError(error);
      return false;
    }
  }

  return {
    /** Android refuses to start the task unless the app is active, as it is not under a prompt. */
    waitUntilActive,

    startTask(transport) {
      const t = settings.getTranslator();
      return location.startTask({
        notificationTitle: t('app.recordingNotificationTitle'),
        notificationBody: t('app.recordingNotificationBody'),
        isAirborne: isAirTransport(transport),
      });
    },

    /** Never rejects: the recorder stops a task without a flight again at its next fix. */
    async stopTask() {
      if (await isTaskRegistered()) {
        await location.stopTask().catch(logger.logError);
      }
    },

    isTaskRegistered,
  };
}
