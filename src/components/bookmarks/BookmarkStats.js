import { useMemo } from 'react';
import { View } from 'react-native';
import { calculateBearing, calculateDistance } from '../../domain/geo/sphere';
import { selectPointElevation } from '../../domain/route/target';
import { useElevations } from '../../hooks/useElevations';
import { useReadings } from '../../hooks/useReadings';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import StatGrid from '../StatGrid';

/** A row for a Card: the way to a bookmark from the current fix, and the elevation that arrival uses. */
export default function BookmarkStats({ bookmark }) {
  const t = useTranslator();
  const { formatAltitude, formatBearing, formatDistance } = useFormatter();
  const fix = useReadings(({ flightState }) => flightState.fix);
  const terrainElevationsM = useElevations(useMemo(() => [bookmark], [bookmark]));
  const elevationM = selectPointElevation(bookmark, terrainElevationsM?.[0] ?? null);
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
