import { useMemo, useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import BottomSheet from '../../../components/overlays/BottomSheet';
import ConfirmDialog from '../../../components/overlays/ConfirmDialog';
import { getPointName } from '../../../components/routes/getPointName';
import PointBadge, { getKindVariant } from '../../../components/routes/PointBadge';
import StatGrid from '../../../components/StatGrid';
import Tag from '../../../components/Tag';
import { describeTaskPoint } from '../../../components/tasks/taskText';
import { MILLIS_PER_SECOND } from '../../../config/units';
import { measureSpeedSection } from '../../../domain/task/course';
import { findRoleIndexes, getPointKind } from '../../../domain/task/taskModel';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import { formatStartTime } from '../../../i18n/describeRaceNotice';
import { TABULAR_FIGURES } from '../../../styles/tokens';

/** Returns the time from the start to ESS, or null. */
export function getSpeedSectionMillis({ startTime, essTime }) {
  return startTime === null || essTime === null ? null : essTime - startTime;
}

export default function TaskResultSheet({ route, result, onChooseTask, onRemove, onClose }) {
  const t = useTranslator();
  const [isRemoving, setIsRemoving] = useState(false);
  const footer = (
    <ButtonRow>
      <Button
        label={t('tasks.result.remove')}
        variant="text"
        isCompact
        onPress={() => setIsRemoving(true)}
      />
      <Button
        label={t('tasks.result.checkAnother')}
        variant="secondary"
        isCompact
        onPress={onChooseTask}
      />
    </ButtonRow>
  );
  return (
    <>
      <BottomSheet title={route.name} footer={footer} onClose={onClose}>
        <ResultSummary route={route} result={result} />
        <Card>
          {route.points.map(
            (_, index) =>
              getPointKind(route.points, index) !== 'takeoff' && (
                <CrossingRow
                  key={index}
                  route={route}
                  index={index}
                  time={result.crossingTimes[index]}
                />
              ),
          )}
        </Card>
        <AppText variant="secondary" className="px-1">
          {t('tasks.result.method')}
        </AppText>
      </BottomSheet>
      {isRemoving && (
        <ConfirmDialog
          title={t('tasks.result.removeTitle')}
          message={t('tasks.result.removeMessage')}
          confirmLabel={t('tasks.result.remove')}
          onConfirm={onRemove}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}

function ResultSummary({ route, result }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const speedSectionM = useMemo(() => measureSpeedSection(route), [route]);
  const durationMillis = getSpeedSectionMillis(result);
  const speedMs =
    speedSectionM && durationMillis && (speedSectionM / durationMillis) * MILLIS_PER_SECOND;
  const needsStart = findRoleIndexes(route.points).startIndex !== null;
  const stats = [
    { label: t('tasks.result.distance'), ...formatter.formatDistance(result.flownDistanceM) },
    { label: t('tasks.result.time'), value: formatter.formatElapsedTime(durationMillis) },
    { label: t('tasks.result.speed'), ...formatter.formatSpeed(speedMs) },
  ];
  return (
    <View className="gap-3 px-1 pb-1">
      <View className="flex-row flex-wrap gap-2">
        {result.isInGoal && <Tag tone="success" label={t('tasks.result.inGoal')} />}
        {result.startTime !== null && (
          <Tag
            label={t('tasks.result.startTime', {
              time: formatStartTime(result.startTime, route.task, formatter),
            })}
          />
        )}
        {result.startTime === null && needsStart && (
          <Tag tone="warning" label={t('tasks.result.noStart')} />
        )}
        <Tag tone="mutedForeground" label={t('tasks.result.unofficial')} />
      </View>
      <StatGrid stats={stats} />
    </View>
  );
}

function CrossingRow({ route, index, time }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const variant = time ? getKindVariant(getPointKind(route.points, index)) : 'list';
  return (
    <ListRow
      leading={<PointBadge variant={variant}>{index + 1}</PointBadge>}
      title={getPointName(route.points[index], index + 1, t)}
      subtitle={describeTaskPoint(route, index, t, formatter)}
      trailing={
        <AppText variant={time ? 'rowTitle' : 'secondary'} style={TABULAR_FIGURES}>
          {time ? formatter.formatTimeWithSeconds(time) : t('tasks.result.notReached')}
        </AppText>
      }
    />
  );
}
