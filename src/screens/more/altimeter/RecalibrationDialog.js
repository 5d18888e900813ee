import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import AppDialog from '../../../components/overlays/AppDialog';
import { useQnh } from '../../../hooks/useAltimeter';
import { useTranslator } from '../../../hooks/useSettings';

/** Opens when a vario is paired after QNH was set, because two sensors differ by several hPa. */
export default function RecalibrationDialog({ isPaired }) {
  const t = useTranslator();
  const navigation = useNavigation();
  const hasCurrentQnh = useQnh().state === 'current';
  const [wasPaired, setWasPaired] = useState(isPaired);
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  if (isPaired !== wasPaired) {
    setWasPaired(isPaired);
    setIsOpen(isPaired && hasCurrentQnh);
  }

  function openQnh() {
    closeDialog();
    navigation.navigate('Qnh', undefined, { pop: true });
  }

  return (
    isOpen && (
      <AppDialog
        icon="speedometer-outline"
        title={t('altimeter.recalibration.title')}
        message={t('altimeter.recalibration.message')}
        onClose={closeDialog}
        actions={[
          { label: t('altimeter.recalibration.later'), variant: 'secondary', onPress: closeDialog },
          { label: t('altimeter.recalibration.confirm'), onPress: openQnh },
        ]}
      />
    )
  );
}
