import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import PathThumbnail from '../../../components/PathThumbnail';
import Tag from '../../../components/Tag';
import { isAirTransport } from '../../../config/transportTypes';
import { getDurationMillis, getTrimmedRange } from '../../../domain/logbook/flightTimes';
import { isFaiTriangle } from '../../../domain/logbook/logbookStatistics';
import { useFlightStatus, useLiveFlight } from '../../../hooks/useFlights';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import { getMaxAltitudeName, hasFlightFigures } from '../flightFigures';
import FlightStatusTag from '../FlightStatusTag';

// On a narrower screen, or with large text, the three figures share a line only without their icons.
const MIN_ICON_WINDOW_WIDTH = 375;

function FlightFigure({ icon, label, text }) {
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = width / fontScale >= MIN_ICON_WINDOW_WIDTH;
  return (
    <View className="flex-row items-center gap-1">
      {hasIcon && <Icon name={icon} size={15} tone="mutedForeground" />}
      <AppText variant="chip" aria-label={`${label}: ${text}`}>
        {text}
      </AppText>
    </View>
  );
}

export default memo(function FlightCard({ flight: storedFlight }) {
  const t = useTranslator();
  const { formatAltitude, formatDay, formatDistance, formatDuration, formatTime } = useFormatter();
  const navigation = useNavigation();
  const flight = useLiveFlight(storedFlight);
  const status = useFlightStatus(flight);
  const altitude = formatAltitude(flight.maxAltM).text;
  const { startTime } = getTrimmedRange(flight);
  const details = [
    formatDay(startTime),
    formatTime(startTime),
    flight.site !== flight.name && flight.site,
  ];
  const [duration, distance] = hasFlightFigures(flight, flight)
    ? [
        { name: 'airtime', value: flight.airtimeMillis },
        { name: 'xcDistance', value: flight.xcDistanceM },
      ]
    : [
        { name: 'duration', value: getDurationMillis(flight) },
        { name: 'distance', value: flight.distanceM },
      ];
  return (
    <Card>
      <AppPressable
        role="button"
        className="flex-row items-center gap-3 p-3 active:bg-control"
        onPress={() => navigation.navigate('FlightDetail', { flightId: flight.id })}
      >
        <View className="items-center justify-center">
          <PathThumbnail path={flight.thumbnailPath} />
          {flight.thumbnailPath === '' && (
            <View className="absolute">
              <Icon name={flight.transport} iconSet="transport" size={32} tone="accent" />
            </View>
          )}
        </View>
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
            <AppText variant="rowTitle" numberOfLines={2} className="shrink">
              {flight.name}
            </AppText>
            <FlightStatusTag status={status} />
            {isFaiTriangle(flight.xcType) && <Tag label={t('flights.tags.fai')} />}
          </View>
          <View className="flex-row items-center gap-1.5">
            {!isAirTransport(flight.transport) && (
              <Icon name={flight.transport} iconSet="transport" size={15} tone="mutedForeground" />
            )}
            <AppText variant="secondary" numberOfLines={2} className="shrink">
              {details.filter(Boolean).join(' · ')}
            </AppText>
          </View>
          <View className="max-w-[300px] flex-row flex-wrap justify-between gap-x-2 gap-y-0.5 pt-1.5">
            <FlightFigure
              icon="time-outline"
              label={t(`flights.stats.${duration.name}`)}
              text={formatDuration(duration.value).text}
            />
            <FlightFigure
              icon="swap-horizontal"
              label={t(`flights.stats.${distance.name}`)}
              text={formatDistance(distance.value).text}
            />
            <FlightFigure
              icon="arrow-up"
              label={t(`flights.stats.${getMaxAltitudeName(flight)}`)}
              text={
                flight.altitudeSource === 'pressure'
                  ? t('flights.list.pressureAltitude', { altitude })
                  : altitude
              }
            />
          </View>
        </View>
      </AppPressable>
    </Card>
  );
});
