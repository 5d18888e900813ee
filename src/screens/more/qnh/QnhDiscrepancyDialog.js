import AppDialog from '../../../components/overlays/AppDialog';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';

/** Questions a QNH before it is set; see `findQnhDiscrepancy` for errorM. */
export default function QnhDiscrepancyDialog({ qnhHpa, errorM, onConfirm, onClose }) {
  const t = useTranslator();
  const { formatAltitude, formatPressure } = useFormatter();
  return (
    <AppDialog
      icon="speedometer-outline"
      tone="warning"
      title={t('altimeter.qnh.discrepancy.title', { pressure: formatPressure(qnhHpa).text })}
      message={
        errorM === null
          ? t('altimeter.qnh.discrepancy.unusual')
          : t('altimeter.qnh.discrepancy.offGps', { error: formatAltitude(errorM).text })
      }
      onClose={onClose}
      actions={[
        { label: t('altimeter.qnh.discrepancy.confirm'), variant: 'secondary', onPress: onConfirm },
        { label: t('altimeter.qnh.discrepancy.correct'), onPress: onClose },
      ]}
    />
  );
}
