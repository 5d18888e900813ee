import { useFinishFlight } from '../hooks/useRecording';
import { useTranslator } from '../hooks/useSettings';
import ConfirmDialog from './overlays/ConfirmDialog';

/** Asks before an interrupted flight is finished, after which it cannot be resumed. */
export default function FinishFlightDialog({ flightId, onClose }) {
  const t = useTranslator();
  const finishFlight = useFinishFlight();
  return (
    <ConfirmDialog
      icon="flag-outline"
      title={t('recording.finishTitle')}
      message={t('recording.finishMessage')}
      confirmLabel={t('recording.finish')}
      onConfirm={() => finishFlight(flightId)}
      onClose={onClose}
    />
  );
}
