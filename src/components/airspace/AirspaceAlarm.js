import { useServices } from '../../context/ServicesContext';
import { useFlyDisplay } from '../../hooks/useFlyDisplay';
import { useTranslator } from '../../hooks/useSettings';
import Banner from '../Banner';
import { useFirstAlert } from './useFirstAlert';

// Longer than an accidental touch by the harness or a riser.
const HOLD_MILLIS = 800;

/** The most urgent warning that is not acknowledged. Under the touch lock, only a long press counts. */
export default function AirspaceAlarm() {
  const t = useTranslator();
  const { airspaceMonitor, messages } = useServices();
  const isLocked = useFlyDisplay((display) => display.isLocked);
  const alert = useFirstAlert();
  if (alert === null) {
    return null;
  }
  const { airspaceId, level, title, message } = alert;
  const acknowledgeWarning = () => airspaceMonitor.acknowledgeWarning({ airspaceId, level });

  function acknowledgeAndOfferMute() {
    acknowledgeWarning();
    messages.showMessage('airspace.warning.acknowledged', undefined, {
      labelKey: 'airspace.warning.muteToday',
      onPress: () => airspaceMonitor.muteForToday({ airspaceId, level }),
    });
  }

  const action = isLocked
    ? {
        label: t('airspace.warning.hold'),
        'aria-label': t('airspace.warning.holdLabel'),
        delayLongPress: HOLD_MILLIS,
        onLongPress: acknowledgeWarning,
      }
    : { label: t('common.ok'), onPress: acknowledgeAndOfferMute };
  // The key keeps a press that began on one warning from acknowledging the next.
  return (
    <Banner
      key={`${airspaceId}/${level}`}
      tone={level === 'inside' ? 'danger' : 'warning'}
      title={title}
      message={message}
      actions={[action]}
    />
  );
}
