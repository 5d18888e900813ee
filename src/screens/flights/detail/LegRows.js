import { View } from 'react-native';
import Button from '../../../components/Button';
import ListRow from '../../../components/ListRow';
import { MILLIS_PER_HOUR, MILLIS_PER_MINUTE } from '../../../config/units';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import { getLegStyle } from './legStyles';

// Every flight has a moment on the ground at each end.
const MIN_LISTED_REST_MILLIS = 10 * MILLIS_PER_MINUTE;

// Below it, a hike shows its length instead of its ascent.
const MIN_LISTED_ASCENT_M = 100;

function describeResult(leg, t, { formatAltitude, formatDistance, formatNumber }) {
  if (leg.kind === 'flight' && leg.xcType) {
    const type = t(`soaring.xcTypes.${leg.xcType}`);
    return [t('logbook.legs.score', { type, points: formatNumber(leg.xcScore, 1) })];
  }
  if (leg.kind === 'hike' && leg.ascentM >= MIN_LISTED_ASCENT_M) {
    const hourlyAscentM = (leg.ascentM * MILLIS_PER_HOUR) / (leg.endTime - leg.startTime);
    return [
      `↑\u00A0${formatAltitude(leg.ascentM).text}`,
      t('logbook.legs.hourlyAscent', { ascent: formatAltitude(hourlyAscentM).text }),
    ];
  }
  if (leg.kind === 'hike') {
    return [formatDistance(leg.distanceM).text];
  }
  return leg.kind === 'drive' ? [t('logbook.legs.notCounted')] : [];
}

export function describeLeg(leg, t, formatter) {
  return [
    formatter.formatTime(leg.startTime),
    formatter.formatDuration(leg.endTime - leg.startTime).text,
    ...describeResult(leg, t, formatter),
  ].join(' · ');
}

/** Returns the trim that cuts off a drive at either end of the day, or null for any other leg. */
function getDriveTrim(leg, legs) {
  const movingLegs = legs.filter(({ kind }) => kind !== 'rest');
  if (leg.kind !== 'drive' || movingLegs.length < 2) {
    return null;
  }
  if (leg === movingLegs[0]) {
    return { startTime: leg.endTime };
  }
  return leg === movingLegs.at(-1) ? { endTime: leg.startTime } : null;
}

/** onOpen receives the name of an overlay and its props. */
export default function LegRows({ flight, legs, onOpen }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const isListed = ({ kind, startTime, endTime }) =>
    kind !== 'rest' || legs.length === 1 || endTime - startTime >= MIN_LISTED_REST_MILLIS;

  return legs.filter(isListed).map((leg) => {
    const trim = getDriveTrim(leg, legs);
    return (
      <View key={leg.startTime} className="flex-row items-center">
        <View className="flex-1">
          <ListRow
            {...getLegStyle(leg.kind, flight.transport)}
            title={t(`logbook.legs.kinds.${leg.kind}`)}
            subtitle={describeLeg(leg, t, formatter)}
            trailing={trim ? null : undefined}
            onPress={() => onOpen('leg', { leg })}
          />
        </View>
        {trim && (
          <Button
            isCompact
            variant="text"
            label={t('logbook.trim.action')}
            onPress={() => onOpen('trim', { initialRange: trim })}
          />
        )}
      </View>
    );
  });
}
