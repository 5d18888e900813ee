import { View } from 'react-native';
import AppPressable from '../../components/AppPressable';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import PathThumbnail from '../../components/PathThumbnail';
import Tag from '../../components/Tag';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import { COLORS } from '../../styles/tokens';

export default function RouteCard({ route, onOpen, onOpenMenu }) {
  const t = useTranslator();
  const { formatDistance } = useFormatter();
  const pointCount = t('routes.pointCount', { count: route.pointCount });
  return (
    <Card>
      <View className="justify-center">
        <AppPressable
          role="button"
          className="flex-row items-center gap-3.5 p-3 pr-12 active:bg-control"
          onPress={onOpen}
        >
          <PathThumbnail path={route.thumbnailPath} color={COLORS.routeArrow} />
          <View className="flex-1 items-start gap-1">
            <AppText variant="rowTitle" numberOfLines={2}>
              {route.name}
            </AppText>
            <AppText variant="secondary">
              {pointCount} · {formatDistance(route.distanceM).text}
            </AppText>
            {(route.isActive || route.task) && (
              <View className="flex-row gap-1.5">
                {route.isActive && <Tag label={t('routes.active')} tone="success" />}
                {route.task && <Tag label={t('tasks.task')} />}
              </View>
            )}
          </View>
        </AppPressable>
        <View className="absolute right-1">
          <IconButton
            icon="ellipsis-horizontal"
            tone="mutedForeground"
            label={t('routes.list.actions', { name: route.name })}
            onPress={onOpenMenu}
          />
        </View>
      </View>
    </Card>
  );
}
