import { useMemo } from 'react';
import { View } from 'react-native';
import { calculateBearing, calculateDistance } from '../../domain/geo/sphere';
import { useElevations } from '../../hooks/useElevations';
import { useReadings } from '../../hooks/useReadings';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import StatGrid from '../StatGrid';

/** A row for a Card: the way to a bookmark from the current fix, and its elevation. */
export default function BookmarkStats({ bookmark }) {
  const t = useTranslator();
  const { formatAltitude, formatBearing, formatDistance } = useFormatter();
  const fix = useReadings(({ flightState }) => flightState.fix);
  const terrainElevationsM = useElevations(useMemo(() => [bookmark], [bookmark]));
  const elevationM = bookmark.altM ?? terrainElevationsM?.[0] ?? null;
  return (
    <View className="p-3.5">
      <StatGrid
        stats={[
          {
            label: t('bookmarks.distance'),
            ...formatDistance(fix && calculateDistance(fix, bookmark)),
          },
          {
            label: t('bookmarks.bearing'),
            value: formatBearing(fix && calculateBearing(fix, bookmark)),
          },
          { label: t('bookmarks.elevation'), ...formatAltitude(elevationM) },
        ]}
      />
    </View>
  );
}
