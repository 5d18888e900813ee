import { useLiveState } from '../../hooks/useLiveState';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import { describeWarning } from '../../services/airspace/describeWarning';

/** Returns `{ airspaceId, level, title, message }` of the live flight's most urgent alert, or null. */
export function useFirstAlert() {
  const t = useTranslator();
  const formatter = useFormatter();
  return useLiveState(({ airspace: { alerts, status } }) => {
    if (alerts.length === 0) {
      return null;
    }
    const [alert] = alerts;
    const { title, message } = describeWarning(alert, status !== 'noFix', { formatter, t });
    const otherCount = alerts.length - 1;
    return {
      airspaceId: alert.airspace.id,
      level: alert.level,
      title,
      message: otherCount > 0 ? t('airspace.warning.withOthers', { message, otherCount }) : message,
    };
  });
}
