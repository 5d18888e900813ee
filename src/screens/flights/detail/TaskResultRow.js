import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import ListRow from '../../../components/ListRow';
import { useServices } from '../../../context/ServicesContext';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import TaskChooserSheet from './TaskChooserSheet';
import TaskResultSheet, { getSpeedSectionMillis } from './TaskResultSheet';

/** The query's data is `{ route, result }`, or null if the flight has no task. */
function useTaskResult(flightId, fixes) {
  const { flightTasks } = useServices();
  return useQuery({
    queryKey: ['flightTasks', flightId, fixes.length, fixes[0]?.t],
    async queryFn() {
      const route = await flightTasks.getFlightTask(flightId);
      return route && { route, result: await flightTasks.evaluateTrack(route, fixes) };
    },
    gcTime: 0,
  });
}

function summarizeResult(result, t, { formatDistance, formatElapsedTime }) {
  if (!result.isInGoal) {
    return t('tasks.result.flown', {
      flown: formatDistance(result.flownDistanceM).text,
      total: formatDistance(result.taskDistanceM).text,
    });
  }
  const durationMillis = getSpeedSectionMillis(result);
  return durationMillis === null
    ? t('tasks.result.inGoal')
    : t('tasks.result.inGoalTime', { time: formatElapsedTime(durationMillis) });
}

/** The result of the flight's task over `fixes`, its airborne part, or the offer to choose a task. */
export default function TaskResultRow({ flight, fixes }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const { flightTasks } = useServices();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const query = useTaskResult(flight.id, fixes);
  const assignMutation = useMutation({
    mutationFn: (routeId) => flightTasks.assignTask(flight.id, routeId),
    onSuccess: () => setSheetName('result'),
  });
  const removeMutation = useMutation({
    mutationFn: () => flightTasks.removeTask(flight.id),
    onSuccess: closeSheet,
  });

  function getRowProps() {
    if (query.isError) {
      return {
        title: t('tasks.result.failed'),
        subtitle: t('common.retry'),
        onPress: () => query.refetch(),
      };
    }
    if (query.isPending) {
      return { title: t('tasks.result.title'), subtitle: t('tasks.result.calculating') };
    }
    if (query.data === null) {
      return {
        title: t('tasks.result.check'),
        subtitle: t('tasks.result.checkHint'),
        onPress: () => setSheetName('chooser'),
      };
    }
    const { route, result } = query.data;
    return {
      tone: result.isInGoal ? 'success' : 'accent',
      title: route.name,
      subtitle: `${summarizeResult(result, t, formatter)} · ${t('tasks.result.unofficial').toLowerCase()}`,
      onPress: () => setSheetName('result'),
    };
  }

  return (
    <>
      <ListRow icon="stopwatch-outline" {...getRowProps()} />
      {sheetName === 'chooser' && (
        <TaskChooserSheet onSelect={assignMutation.mutate} onClose={closeSheet} />
      )}
      {sheetName === 'result' && query.data && !query.isFetching && (
        <TaskResultSheet
          {...query.data}
          onChooseTask={() => setSheetName('chooser')}
          onRemove={removeMutation.mutateAsync}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
