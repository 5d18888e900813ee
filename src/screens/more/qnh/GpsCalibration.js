import Button from '../../../components/Button';
import { isFixAccurate } from '../../../domain/track/loggingRules';
import { deriveQnh } from '../../../formats/altimeter/qnhEntry';
import { useReadings } from '../../../hooks/useReadings';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import NoticeCard from '../NoticeCard';

export default function GpsCalibration({ onSave, onEnterElevation }) {
  const t = useTranslator();
  const { formatAltitude } = useFormatter();
  const { gpsAltM, pressureHpa } = useReadings(({ flightState: { fix, pressureHpa } }) => ({
    gpsAltM: fix !== null && isFixAccurate(fix) ? fix.gpsAltM : null,
    pressureHpa,
  }));
  const qnhHpa = gpsAltM === null ? null : deriveQnh(pressureHpa, gpsAltM).qnhHpa;

  if (qnhHpa === null) {
    return (
      <NoticeCard
        icon="locate-outline"
        tone="warning"
        title={t('altimeter.qnh.noFixTitle')}
        message={t('altimeter.qnh.noFixMessage')}
      >
        <Button
          label={t('altimeter.qnh.enterElevation')}
          variant="secondary"
          onPress={onEnterElevation}
        />
      </NoticeCard>
    );
  }
  return (
    <NoticeCard
      icon="locate-outline"
      title={t('altimeter.qnh.gpsTitle', { altitude: formatAltitude(gpsAltM).text })}
      message={t('altimeter.qnh.gpsMessage')}
    >
      <Button label={t('altimeter.qnh.setFromGps')} onPress={() => onSave(qnhHpa)} />
    </NoticeCard>
  );
}
