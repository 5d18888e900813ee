import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { getPointName } from '../../../components/routes/getPointName';
import PointBadge from '../../../components/routes/PointBadge';
import { calculateDistance } from '../../../domain/geo/sphere';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import { useIsNarrowPanel } from './useIsNarrowPanel';
import { usePointElevation } from './usePointElevation';

/** A point's number, name, elevation and position or radius, and the length of the leg that ends at it. */
export default memo(function PointRow({ point, previousPoint, pointNumber, isSelected }) {
  const t = useTranslator();
  const { formatAltitude, formatCoordinates, formatDistance, formatRadius } = useFormatter();
  const isNarrow = useIsNarrowPanel();
  const elevationM = usePointElevation(point);
  const legLabel = (
    <AppText variant="secondary" className="shrink-0">
      {previousPoint
        ? formatDistance(calculateDistance(previousPoint, point)).text
        : t('routes.editor.start')}
    </AppText>
  );
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <PointBadge variant={isSelected ? 'listSelected' : 'list'}>{pointNumber}</PointBadge>
      <View className="flex-1">
        <View className="flex-row items-baseline gap-1.5">
          <AppText variant="rowTitle" numberOfLines={1} className="shrink">
            {getPointName(point, pointNumber, t)}
          </AppText>
          <AppText variant="secondary" className="shrink-0 grow">
            {elevationM === null ? '' : formatAltitude(elevationM).text}
          </AppText>
          {isNarrow && legLabel}
        </View>
        <AppText variant="secondary" numberOfLines={1}>
          {point.radiusM
            ? t('tasks.radius', { radius: formatRadius(point.radiusM).text })
            : formatCoordinates(point)}
        </AppText>
      </View>
      {!isNarrow && legLabel}
    </View>
  );
});
