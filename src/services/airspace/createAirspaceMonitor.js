import dayjs from 'dayjs';
import { MILLIS_PER_MINUTE } from '../../config/units';
import { isAcknowledged } from '../../domain/airspace/warnings';

const SHORT_ACKNOWLEDGEMENT_MILLIS = 5 * MILLIS_PER_MINUTE;

function calculateExpiryTime(now, duration) {
  const shortExpiryTime = now + SHORT_ACKNOWLEDGEMENT_MILLIS;
  return duration === 'day'
    ? Math.max(dayjs(now).endOf('day').valueOf(), shortExpiryTime)
    : shortExpiryTime;
}

/** The acknowledgements and the haptics of the pipeline's airspace step. */
export function createAirspaceMonitor({ platform, live, airspaceSettings }) {
  const { clock, haptics } = platform;
  live.addEventListener('airspaceAlert', () => haptics.playFeedback('warning'));

  return {
    /**
     * Silences `level` and the levels below it for one airspace, unless they are silent for longer
     * already. `duration` is 'short' or 'day'.
     */
    async acknowledgeWarning({ airspaceId, level }, duration) {
      const now = clock.getTime();
      const expiresAt = calculateExpiryTime(now, duration);
      const { acknowledgements } = airspaceSettings.store.getState();
      if (isAcknowledged({ level }, acknowledgements[airspaceId], expiresAt)) {
        return;
      }
      const currentEntries = Object.entries(acknowledgements).filter(
        ([, acknowledgement]) => acknowledgement.expiresAt > now,
      );
      await airspaceSettings.setAcknowledgements({
        ...Object.fromEntries(currentEntries),
        [airspaceId]: { level, expiresAt },
      });
    },
  };
}
