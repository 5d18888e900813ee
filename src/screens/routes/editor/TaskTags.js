import AppPressable from '../../../components/AppPressable';
import Tag from '../../../components/Tag';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import { useTaskTimes } from './useTaskTimes';

/** The start and the deadline of a task, in local time. A tap edits them. */
export default function TaskTags({ task, onPress }) {
  const t = useTranslator();
  const { formatTime } = useFormatter();
  const { gateTimes, deadline } = useTaskTimes(task);
  const gatesLabel = t(gateTimes.length > 1 ? 'tasks.editor.moreGates' : 'tasks.editor.gates', {
    type: t(`tasks.startTypes.${task.startType}`),
    time: formatTime(gateTimes[0]),
    count: gateTimes.length - 1,
  });
  return (
    <AppPressable
      role="button"
      accessibilityHint={t('tasks.rules.title')}
      hitSlop={10}
      className="flex-row gap-2 active:opacity-60"
      onPress={onPress}
    >
      <Tag label={gateTimes.length === 0 ? t('tasks.editor.noGate') : gatesLabel} />
      {deadline !== null && (
        <Tag
          tone="mutedForeground"
          label={t('tasks.editor.until', { time: formatTime(deadline) })}
        />
      )}
    </AppPressable>
  );
}
