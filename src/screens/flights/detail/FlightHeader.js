import { View } from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import ScoreTag from '../../../components/soaring/ScoreTag';
import { getEndTime } from '../../../domain/logbook/flightTimes';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import FlightStatusTag from '../FlightStatusTag';
import { useIsCurrentYear } from '../useIsCurrentYear';

export function FlightTitle({ flight, onOpenMenu }) {
  const t = useTranslator();
  return (
    <View className="-mb-3 -mr-2.5 flex-row items-center gap-1">
      <AppText role="heading" variant="headline" numberOfLines={2} className="flex-1 py-1">
        {flight.name}
      </AppText>
      <IconButton
        icon="ellipsis-horizontal"
        tone="mutedForeground"
        label={t('common.moreActions')}
        onPress={onOpenMenu}
      />
    </View>
  );
}

export function FlightSubtitle({ flight, status, analysis }) {
  const { formatDate, formatDay, formatTime } = useFormatter();
  const { startedAt } = flight;
  const day = useIsCurrentYear(startedAt) ? formatDay(startedAt) : formatDate(startedAt);
  const times = status === 'recording' ? [startedAt] : [startedAt, getEndTime(flight)];
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
      <AppText variant="secondary">
        {day} · {times.map(formatTime).join('–')}
      </AppText>
      <FlightStatusTag status={status} />
      <ScoreTag analysis={analysis} />
    </View>
  );
}
