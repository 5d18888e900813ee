import { useDeferredValue, useMemo, useState } from 'react';
import { listRouteCrossings } from '../../domain/airspace/routeCrossings';
import { startsBelow } from '../../domain/airspace/todayAirspaces';
import { useAirspaceLibrary, useAirspaceRules, useTopAltitude } from '../../hooks/useAirspace';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import AppPressable from '../AppPressable';
import Tag from '../Tag';
import AirspaceCard from './AirspaceCard';
import AirspaceListSheet from './AirspaceListSheet';

/** Counts the airspaces that the route through `points` crosses within the glider's reach, and lists them when pressed. */
export default function RouteAirspaceTag({ points }) {
  const t = useTranslator();
  const { formatAltitude, formatDistance } = useFormatter();
  const { index } = useAirspaceLibrary();
  const rules = useAirspaceRules();
  const [isOpen, setIsOpen] = useState(false);
  const deferredPoints = useDeferredValue(points);
  const topAltitudeM = useTopAltitude(deferredPoints);
  const allCrossings = useMemo(
    () => listRouteCrossings(index, deferredPoints),
    [index, deferredPoints],
  );
  const crossings = allCrossings.filter(({ airspace }) => startsBelow(airspace, topAltitudeM));
  if (crossings.length === 0) {
    return null;
  }

  function renderCard({ airspace, entryDistanceM, lengthM }) {
    const values = {
      length: formatDistance(lengthM).text,
      distance: formatDistance(entryDistanceM).text,
    };
    const text =
      entryDistanceM === 0
        ? t('airspace.route.fromStart', values)
        : t('airspace.route.crossing', values);
    return <AirspaceCard airspace={airspace} note={{ icon: 'navigate-outline', text }} />;
  }

  const canWarn = crossings.some(({ airspace }) => rules?.listActiveParts(airspace).length > 0);
  return (
    <>
      <AppPressable
        role="button"
        className="-my-2.5 min-h-[44px] justify-center active:opacity-70"
        onPress={() => setIsOpen(true)}
      >
        <Tag
          tone={canWarn ? 'warning' : 'mutedForeground'}
          label={t('airspace.count', { count: crossings.length })}
        />
      </AppPressable>
      {isOpen && (
        <AirspaceListSheet
          title={t('airspace.route.title')}
          message={t('airspace.route.message', { altitude: formatAltitude(topAltitudeM).text })}
          items={crossings}
          renderCard={renderCard}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
