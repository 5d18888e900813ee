import { useMemo } from 'react';
import { View } from 'react-native';
import { calculatePathLength } from '../../domain/geo/sphere';
import { useLiveState } from '../../hooks/useLiveState';
import { useRouteGuidance } from '../../hooks/useRoutes';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import Card from '../Card';
import ListRow from '../ListRow';
import StatGrid from '../StatGrid';
import { formatLiveTimeToTarget } from './formatTimeToTarget';
import { getPointName } from './getPointName';
import PointBadge from './PointBadge';

/** The current target with its live figures, or the finished state of the route. */
export default function TargetCard() {
  const t = useTranslator();
  const formatter = useFormatter();
  const target = useRouteGuidance((state) => state.target);
  const time = useLiveState((state) => formatLiveTimeToTarget(state, formatter));
  if (target === null) {
    return (
      <Card>
        <ListRow
          icon="flag"
          tone="success"
          title={t('routes.guidance.finished')}
          subtitle={t('routes.guidance.finishedMessage')}
        />
      </Card>
    );
  }

  const stats = [
    { label: t('routes.guidance.distance'), ...formatter.formatDistance(target.distanceM) },
    { label: t('routes.meters.time'), ...time },
    { label: t('routes.guidance.bearing'), value: formatter.formatBearing(target.bearingDeg) },
  ];
  return (
    <Card>
      {target.pointNumber === null ? (
        <ListRow icon="flag" title={target.name} subtitle={formatter.formatCoordinates(target)} />
      ) : (
        <RoutePointRow target={target} />
      )}
      <View className="p-3.5">
        <StatGrid stats={stats} />
      </View>
    </Card>
  );
}

function RoutePointRow({ target }) {
  const t = useTranslator();
  const { formatDistance } = useFormatter();
  const points = useRouteGuidance(({ activeRoute }) => activeRoute?.points);
  const taskDistanceM = useRouteGuidance(({ task }) => task?.distancesM.at(-1));
  const { pointNumber, distanceM } = target;
  const laterLegsM = useMemo(
    () => calculatePathLength(points.slice(pointNumber - 1)),
    [points, pointNumber],
  );
  const progress = t('routes.guidance.progress', { number: pointNumber, total: points.length });
  const remainder =
    distanceM === null
      ? t('routes.guidance.noFix')
      : t('routes.guidance.toFinish', {
          distance: formatDistance(taskDistanceM ?? distanceM + laterLegsM).text,
        });
  return (
    <ListRow
      leading={<PointBadge variant="map">{pointNumber}</PointBadge>}
      title={getPointName(points[pointNumber - 1], pointNumber, t)}
      subtitle={`${progress} · ${remainder}`}
    />
  );
}
