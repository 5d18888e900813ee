import { View } from 'react-native';
import { useStore } from 'zustand';
import Icon from '../../../components/Icon';
import { useServices } from '../../../context/ServicesContext';
import { useReadings } from '../../../hooks/useReadings';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import { getRectStyle } from '../rectStyle';
import Chip from './Chip';

const WARNING_ACCURACY_M = 20;

// A narrower row omits the word before the recording time.
const MIN_FULL_ROW_WIDTH = 320;
const MIN_BATTERY_ROW_WIDTH = 290;
const MAX_LOW_BATTERY_PERCENT = 20;

export default function StatusChips({ rect, isInFlight }) {
  return (
    <View pointerEvents="none" className="flex-row gap-1" style={getRectStyle(rect)}>
      <RecordingChip isCompact={isInFlight || rect.width < MIN_FULL_ROW_WIDTH} />
      <GpsChip isCompact={isInFlight} />
      <BluetoothChip />
      {isInFlight && rect.width >= MIN_BATTERY_ROW_WIDTH && <BatteryChip />}
    </View>
  );
}

function RecordingChip({ isCompact }) {
  const t = useTranslator();
  const { formatElapsedTime } = useFormatter();
  const time = useReadings(({ trip }) => trip && formatElapsedTime(trip.durationMillis));
  if (time === null) {
    return null;
  }
  return (
    <Chip
      text={isCompact ? time : t('fly.chips.recording', { time })}
      label={t('fly.chips.recordingLabel', { time })}
    >
      <View className="h-2.5 w-2.5 rounded-full bg-danger" />
    </Chip>
  );
}

function GpsChip({ isCompact }) {
  const t = useTranslator();
  const { formatAltitude } = useFormatter();
  const { locationAccess, sensorInput } = useServices();
  const hasAccess = useStore(locationAccess.store, ({ problem }) => problem === null);
  const isSearching = useStore(sensorInput.store, ({ signal }) => signal === 'searching');
  const { text, tone } = useReadings(({ flightState: { fix } }) => {
    if (fix === null) {
      return hasAccess && isSearching
        ? { text: t('fly.chips.searching'), tone: 'warning' }
        : { text: t('fly.chips.noGps'), tone: 'danger' };
    }
    if (fix.accuracyM === null) {
      return { text: t('meters.sources.gps'), tone: 'success' };
    }
    return {
      text: t(
        isCompact ? 'fly.chips.compactAccuracy' : 'fly.chips.accuracy',
        formatAltitude(fix.accuracyM),
      ),
      tone: fix.accuracyM <= WARNING_ACCURACY_M ? 'success' : 'warning',
    };
  });
  return (
    <Chip text={text}>
      <Icon name="locate" size={15} tone={tone} />
    </Chip>
  );
}

function BluetoothChip() {
  const t = useTranslator();
  const status = useStore(useServices().externalAltimeter.store, (state) => state.status);
  if (status === 'unpaired') {
    return null;
  }
  return status === 'connected' ? (
    <Chip label={t('fly.chips.altimeterConnected')}>
      <Icon iconSet="material" name="bluetooth" size={16} tone="info" />
    </Chip>
  ) : (
    <Chip label={t('fly.chips.altimeterDisconnected')}>
      <Icon iconSet="material" name="bluetooth-off" size={16} tone="warning" />
    </Chip>
  );
}

function BatteryChip() {
  const t = useTranslator();
  const { levelPercent = null, isCharging } = useReadings(({ battery }) => battery ?? {});
  if (levelPercent === null) {
    return null;
  }
  const isLow = levelPercent <= MAX_LOW_BATTERY_PERCENT && !isCharging;
  return (
    <View className="ml-auto">
      <Chip text={`${levelPercent}%`} label={t('fly.chips.battery', { levelPercent })}>
        <Icon
          name={isCharging ? 'battery-charging' : 'battery-half'}
          size={16}
          tone={isLow ? 'danger' : 'foreground'}
        />
      </Chip>
    </View>
  );
}
