import { memo, useMemo } from 'react';
import { buildLineCoordinates } from '../../domain/geo/lineCoordinates';
import { LABEL_PRIORITIES } from '../../domain/map/labelPlacement';
import { useReadings } from '../../hooks/useReadings';
import { useRouteGuidance } from '../../hooks/useRoutes';
import Icon from '../Icon';
import PointBadge from '../routes/PointBadge';
import ActiveTaskLayer from './ActiveTaskLayer';
import CylinderLayer from './CylinderLayer';
import GlideLegLayer from './GlideLegLayer';
import MapAnnotation from './MapAnnotation';
import RouteLineLayer from './RouteLineLayer';

const NO_POINTS = [];
const ROUTE_WIDTH = 2.5;
const BADGE_SIZE = 30;
const PASSED_OPACITY = 0.35;

/** The active route, faded where it has been flown. A fix sends only the active leg to the map. */
export default memo(function ActiveRouteLayer() {
  const { plainRoute } = useRouteGuidance(({ activeRoute, race }) => ({
    plainRoute: race ? null : activeRoute,
  }));
  const points = plainRoute?.points ?? NO_POINTS;
  const targetIndex = useRouteGuidance((state) => state.targetIndex);
  const [passedPoints, remainingPoints] = useMemo(
    () => [points.slice(0, targetIndex), points.slice(Math.max(0, targetIndex - 1))],
    [points, targetIndex],
  );
  return (
    <>
      <RouteLineLayer
        id="route-passed"
        points={passedPoints}
        width={ROUTE_WIDTH}
        opacity={PASSED_OPACITY}
      />
      <RouteLineLayer id="route-remaining" points={remainingPoints} width={ROUTE_WIDTH} />
      {plainRoute && (
        <CylinderLayer id="route-cylinders" route={plainRoute} nextIndex={targetIndex} />
      )}
      <ActiveTaskLayer />
      <ActiveLeg previousPoint={passedPoints.at(-1)} isPlainRoute={plainRoute !== null} />
    </>
  );
});

/** The line to the target: from the pilot, or before the first fix from the previous route point. */
function ActiveLeg({ previousPoint, isPlainRoute }) {
  const target = useReadings((readings) => readings.navigation.target);
  const position = useReadings(({ flightState }) => target && flightState.lastFix);
  if (target === null) {
    return null;
  }
  const isGoTo = target.pointNumber === null;
  const start = position ?? (isGoTo ? null : previousPoint);
  const legPoints = start ? [start, target] : [target];
  return (
    <>
      <GlideLegLayer points={legPoints} />
      {(isGoTo || isPlainRoute) && (
        <MapAnnotation
          coordinate={buildLineCoordinates(legPoints).at(-1)}
          priority={LABEL_PRIORITIES.fixedMarker}
          markerSize={BADGE_SIZE}
          marker={
            <PointBadge variant="map">
              {isGoTo ? <Icon name="flag" size={14} tone="white" /> : target.pointNumber}
            </PointBadge>
          }
        />
      )}
    </>
  );
}
