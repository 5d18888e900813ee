import { ActivityIndicator } from 'react-native';
import ListRow from '../../../components/ListRow';
import { useTranslator } from '../../../hooks/useSettings';
import { COLORS } from '../../../styles/tokens';

// Typical of a device within a few meters, which tells the pilot's own vario from others at launch.
const MIN_STRONG_RSSI_DBM = -70;

/** A discovered device. `pairing` is the mutation that takes a device and resolves with its failure. */
export default function DeviceRow({ device, pairMutation }) {
  const t = useTranslator();
  const isSelected = pairMutation.variables?.id === device.id;

  function describeState() {
    if (isSelected && pairMutation.isPending) {
      return {
        subtitle: t('altimeter.pairing'),
        trailing: <ActivityIndicator color={COLORS.accent} />,
      };
    }
    if (isSelected && pairMutation.data) {
      return {
        icon: 'alert-circle-outline',
        tone: 'warning',
        subtitle: t(`altimeter.pairingFailures.${pairMutation.data}`),
      };
    }
    const isStrong = device.rssiDbm >= MIN_STRONG_RSSI_DBM;
    return { subtitle: isStrong ? t('altimeter.strongSignal') : t('altimeter.weakSignal') };
  }

  return (
    <ListRow
      icon="radio-outline"
      title={device.name}
      disabled={pairMutation.isPending}
      onPress={() => pairMutation.mutate(device)}
      {...describeState()}
    />
  );
}
