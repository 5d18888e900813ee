import dayjs from 'dayjs';
import { isMuted } from '../../domain/airspace/acknowledgements';
import { describeWarning } from './describeWarning';

const NOTIFICATION_ID = 'airspace';

/** The effects of the pipeline's airspace step, and the pilot's answers to its alerts. */
export function createAirspaceMonitor({ platform, settings, live, airspaceSettings }) {
  const { appState, clock, haptics, notifications } = platform;
  let hasNotification = false;

  function announceAlert({ alert }, { flightState }) {
    if (appState.isActive()) {
      return haptics.playFeedback('warning');
    }
    const t = settings.getTranslator();
    const formatter = settings.getFormatter();
    const { title, message } = describeWarning(alert, flightState.fix !== null, { formatter, t });
    hasNotification = true;
    return notifications.showNotification({
      id: NOTIFICATION_ID,
      title,
      body: message,
      channelName: t('airspace.warning.channel'),
    });
  }

  async function dismissNotification() {
    if (hasNotification) {
      hasNotification = false;
      await notifications.dismissNotification(NOTIFICATION_ID);
    }
  }

  live.addEventListener('airspaceAlert', announceAlert);
  live.addEventListener('airspaceAlertEnd', dismissNotification);

  return {
    /** Silences the alert that the pilot saw, and those stacked with it, for this encounter. */
    acknowledgeWarning({ airspaceId, level }) {
      live.addSample({ type: 'airspaceAcknowledgement', airspaceId, level });
    },

    /** Silences `level` and the levels below it for one airspace until midnight. */
    async muteForToday({ airspaceId, level }) {
      const now = clock.getTime();
      const { dayMutes } = airspaceSettings.store.getState();
      if (isMuted(level, dayMutes[airspaceId], now)) {
        return;
      }
      await airspaceSettings.setDayMutes({
        ...Object.fromEntries(Object.entries(dayMutes).filter(([, mute]) => mute.expiresAt > now)),
        [airspaceId]: { level, expiresAt: dayjs(now).endOf('day').valueOf() },
      });
    },
  };
}
