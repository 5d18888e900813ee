import { memo, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import RouteAirspaceTag from '../../../components/airspace/RouteAirspaceTag';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import Tag from '../../../components/Tag';
import { MAX_TASK_POINT_COUNT, MIN_ROUTE_POINT_COUNT } from '../../../config/limits';
import { isAirTransport } from '../../../config/transportTypes';
import { calculatePathLength } from '../../../domain/geo/sphere';
import { scoreFlight } from '../../../domain/scoring/scoreFlight';
import { useFormatter, useSetting, useTranslator } from '../../../hooks/useSettings';
import { formatRouteScore } from '../plan/formatRouteScore';
import TaskTags from './TaskTags';
import { useIsNarrowPanel } from './useIsNarrowPanel';

const MAX_LARGE_NAME_LENGTH = 14;

export default function EditorHeader({ draft, showsPlan, onTogglePlan, onOpenOverlay }) {
  const t = useTranslator();
  const { formatDistance } = useFormatter();
  const isNarrow = useIsNarrowPanel();
  const { route, course, problem, isComplete } = draft;
  const { name, points, task } = route;
  const hasLargeName = !isNarrow && name.length <= MAX_LARGE_NAME_LENGTH;
  const distanceM = useMemo(() => calculatePathLength(points), [points]);
  // Scoring and the airspace check take longer than a frame, so they follow after an edit is drawn.
  const deferredPoints = useDeferredValue(course?.contacts ?? points);
  const routeSummary = [
    !showsPlan && t('routes.pointCount', { count: points.length }),
    isComplete && formatDistance(distanceM).text,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <View>
      <View className="-mr-2.5 flex-row items-center">
        <AppPressable
          role="button"
          accessibilityHint={t('routes.editor.rename')}
          className="min-h-11 flex-1 justify-center active:opacity-60"
          onPress={() => onOpenOverlay('rename')}
        >
          <AppText variant={hasLargeName ? 'title' : 'heading'} numberOfLines={2}>
            {name}
          </AppText>
        </AppPressable>
        {!task && (
          <IconButton
            icon={showsPlan ? 'list-outline' : 'analytics-outline'}
            tone="accent"
            label={t(showsPlan ? 'xc.plan.showPoints' : 'xc.plan.showPlan')}
            disabled={!isComplete}
            onPress={onTogglePlan}
          />
        )}
        <IconButton
          icon="share-outline"
          tone="accent"
          label={t('common.export')}
          disabled={!isComplete}
          onPress={() => onOpenOverlay('export')}
        />
        <IconButton
          icon="ellipsis-horizontal"
          tone="mutedForeground"
          label={t('common.moreActions')}
          onPress={() => onOpenOverlay('routeMenu')}
        />
      </View>
      <View className="min-h-6 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <AppText variant={isNarrow ? 'secondary' : 'body'} tone="mutedForeground">
          {course
            ? t('tasks.optimized', { distance: formatDistance(course.distanceM).text })
            : routeSummary}
        </AppText>
        {task && <TaskTags task={task} onPress={() => onOpenOverlay('rules')} />}
        <RouteTags points={deferredPoints} isTask={Boolean(task)} />
      </View>
      {problem && (
        <AppText role="alert" variant="secondary" tone="warning" className="pt-1">
          {t(`tasks.editor.${problem}`, { limit: MAX_TASK_POINT_COUNT })}
        </AppText>
      )}
    </View>
  );
}

const RouteTags = memo(function RouteTags({ points, isTask }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const isScored = isAirTransport(useSetting('transport')) && !isTask;
  if (points.length < MIN_ROUTE_POINT_COUNT) {
    return null;
  }
  return (
    <>
      {isScored && <Tag label={formatRouteScore(scoreFlight(points), { formatter, t })} />}
      <RouteAirspaceTag points={points} />
    </>
  );
});
