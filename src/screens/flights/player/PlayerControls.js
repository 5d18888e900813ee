import { View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import SegmentedControl from '../../../components/SegmentedControl';
import SpringPressable from '../../../components/SpringPressable';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import { TABULAR_FIGURES } from '../../../styles/tokens';

const SPEED_OPTIONS = [1, 4, 16, 64].map((factor) => ({ value: factor, label: `${factor}×` }));
const ACTION_ICONS = { play: 'play', pause: 'pause', replay: 'refresh' };

export function PlayerClock({ player }) {
  const t = useTranslator();
  const { formatElapsedTime, formatTimeWithSeconds } = useFormatter();
  const time = useStore(player.store, (state) => state.time);
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 pt-1.5">
      <AppText variant="headline" style={TABULAR_FIGURES}>
        {formatTimeWithSeconds(time)}
      </AppText>
      <AppText tone="mutedForeground" style={TABULAR_FIGURES}>
        {t('flights.player.progress', {
          elapsed: formatElapsedTime(time - player.startTime),
          total: formatElapsedTime(player.endTime - player.startTime),
        })}
      </AppText>
    </View>
  );
}

export function PlayerControls({ player }) {
  const t = useTranslator();
  const speedFactor = useStore(player.store, (state) => state.speedFactor);
  const action = useStore(player.store, ({ isPlaying, time }) => {
    if (isPlaying) {
      return 'pause';
    }
    return time === player.endTime ? 'replay' : 'play';
  });
  return (
    <View className="flex-row items-center gap-3.5">
      <SpringPressable
        aria-label={t(`flights.player.${action}`)}
        className="h-14 w-14 items-center justify-center rounded-full bg-accent"
        onPress={player.togglePlayback}
      >
        <Icon name={ACTION_ICONS[action]} size={28} tone="onAccent" />
      </SpringPressable>
      <View className="flex-1">
        <SegmentedControl
          label={t('flights.player.speed')}
          options={SPEED_OPTIONS}
          value={speedFactor}
          onChange={player.setSpeedFactor}
        />
      </View>
    </View>
  );
}
