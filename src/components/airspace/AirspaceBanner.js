import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../context/ServicesContext';
import { useFlyDisplay } from '../../hooks/useFlyDisplay';
import { useLiveState } from '../../hooks/useLiveState';
import { useTranslator } from '../../hooks/useSettings';
import Banner from '../Banner';
import { useHasOverlay } from '../overlays/OverlayCount';
import AirspaceAlarm from './AirspaceAlarm';
import { useFirstAlert } from './useFirstAlert';

function GroundNotice() {
  const t = useTranslator();
  const navigation = useNavigation();
  const { airspaceMonitor } = useServices();
  const isLocked = useFlyDisplay((display) => display.isLocked);
  const alert = useFirstAlert();
  if (alert === null) {
    return null;
  }
  const actions = [
    { label: t('airspace.today.title'), onPress: () => navigation.navigate('TodayAirspace') },
    { label: t('common.ok'), onPress: () => airspaceMonitor.acknowledgeWarning(alert) },
  ];
  return (
    <Banner
      tone="info"
      icon="layers-outline"
      title={t(`airspace.warning.ground.${alert.level === 'inside' ? 'inside' : 'near'}`)}
      message={alert.message}
      actions={isLocked ? [] : actions}
    />
  );
}

/** The Fly screen's airspace banner. Over a sheet or dialog, `AirspaceAlarmFrame` shows the alarm. */
export default function AirspaceBanner() {
  const isOnGround = useLiveState(({ airspace }) => airspace.isOnGround);
  if (useHasOverlay()) {
    return null;
  }
  return isOnGround ? <GroundNotice /> : <AirspaceAlarm />;
}
