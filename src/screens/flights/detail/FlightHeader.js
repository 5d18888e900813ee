import { View } from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import ScoreTag from '../../../components/soaring/ScoreTag';
import Tag from '../../../components/Tag';
import { getTrimmedRange } from '../../../domain/logbook/flightTimes';
import { useIgcDescription } from '../../../hooks/useLogbook';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import FlightStatusTag from '../FlightStatusTag';
import { useIsCurrentYear } from '../useIsCurrentYear';

export function FlightTitle({ flight, onOpenMenu }) {
  const t = useTranslator();
  return (
    <View className="-mb-2 -mr-2.5 flex-row items-center gap-1">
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

function SignedTag({ flight }) {
  const t = useTranslator();
  const isSigned = useIgcDescription(flight).data?.status === 'signed';
  return isSigned && <Tag label={t('logbook.tags.signed')} tone="success" />;
}

export function FlightSubtitle({ flight, status, analysis }) {
  const t = useTranslator();
  const { formatDate, formatDay, formatTime } = useFormatter();
  const { startTime, endTime } = getTrimmedRange(flight);
  const day = useIsCurrentYear(startTime) ? formatDay(startTime) : formatDate(startTime);
  const times = status === 'recording' ? [startTime] : [startTime, endTime];
  const isTrimmed = Boolean(flight.trimStartTime ?? flight.trimEndTime);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
      <AppText variant="secondary">
        {[day, times.map(formatTime).join('–'), flight.site].filter(Boolean).join(' · ')}
      </AppText>
      <FlightStatusTag status={status} />
      {Boolean(flight.wing) && <Tag label={flight.wing} tone="mutedForeground" />}
      {Boolean(flight.seal) && <SignedTag flight={flight} />}
      <ScoreTag analysis={analysis} />
      {isTrimmed && <Tag label={t('logbook.tags.trimmed')} tone="mutedForeground" />}
    </View>
  );
}
