import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import BaseMap, { CREDITS_HEIGHT } from '../../components/map/BaseMap';
import PositionLayer from '../../components/map/PositionLayer';
import RouteLineLayer from '../../components/map/RouteLineLayer';
import { calculateBoundingBox } from '../../domain/geo/lineCoordinates';
import { PREFLIGHT_MARGIN_M } from '../../domain/preflight/preflightArea';
import { useFormatter, useTranslator } from '../../hooks/useSettings';

const CREDIT_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const MAP_INSETS = { ...CREDIT_INSETS, bottom: CREDITS_HEIGHT / 2 };

export default function SummaryCard({ area, problemCount, pendingCount }) {
  const t = useTranslator();
  const { formatDistance } = useFormatter();
  const isReady = problemCount === 0 && pendingCount === 0;

  function describeResult() {
    if (problemCount > 0) {
      return t('preflight.problemCount', { count: problemCount });
    }
    return isReady ? t('preflight.allReady') : t('preflight.pendingCount', { count: pendingCount });
  }

  function describeArea() {
    if (area === null) {
      return t('preflight.noArea');
    }
    return area.route === null
      ? t('preflight.aroundPosition', { distance: formatDistance(PREFLIGHT_MARGIN_M).text })
      : `${area.route.name} · ${formatDistance(area.route.distanceM).text}`;
  }

  return (
    <Card>
      <View>
        {area !== null && <AreaMap area={area} />}
        <View className="flex-row items-center gap-3 px-4 py-3">
          <View className="flex-1 gap-0.5">
            <AppText role="heading" aria-live="polite" variant="heading">
              {describeResult()}
            </AppText>
            <AppText variant="secondary" numberOfLines={2}>
              {describeArea()}
            </AppText>
          </View>
          {isReady && <Icon name="checkmark-circle" size={32} tone="success" />}
        </View>
      </View>
    </Card>
  );
}

const AreaMap = memo(function AreaMap({ area: { route, bbox } }) {
  return (
    <View className="h-[180px]">
      <BaseMap
        bbox={route === null ? bbox : calculateBoundingBox(route.points)}
        insets={MAP_INSETS}
        creditInsets={CREDIT_INSETS}
        scrollEnabled={false}
        zoomEnabled={false}
        // Android cannot clip a SurfaceView to the card's corners or scroll it smoothly.
        surfaceView={false}
      >
        {route !== null && <RouteLineLayer id="preflight-route" points={route.points} />}
        <PositionLayer />
      </BaseMap>
    </View>
  );
});
