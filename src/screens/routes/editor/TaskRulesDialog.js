import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import AppDialog from '../../../components/overlays/AppDialog';
import SegmentedControl from '../../../components/SegmentedControl';
import TextField from '../../../components/TextField';
import { MAX_GATE_COUNT } from '../../../config/limits';
import { measureSpeedSection } from '../../../domain/task/course';
import { hasDeadlineAfterGates } from '../../../domain/task/schedule';
import { parseTimesEntry } from '../../../formats/taskEntry/parseTaskEntry';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import { useTaskTimes } from './useTaskTimes';

/** Returns the `task` that the form describes, or the translation key of each field's error. */
function readForm({ gatesText, deadlineText, ...rules }, now) {
  const gateTimesS = parseTimesEntry(gatesText, now);
  const deadlineTimesS = parseTimesEntry(deadlineText, now);
  if (gateTimesS === null || gateTimesS.length > MAX_GATE_COUNT) {
    return { gatesError: 'tasks.rules.timeError' };
  }
  if (deadlineTimesS === null || deadlineTimesS.length > 1) {
    return { deadlineError: 'tasks.rules.timeError' };
  }
  const task = {
    ...rules,
    gateTimesS: [...new Set(gateTimesS)],
    deadlineS: deadlineTimesS[0] ?? null,
  };
  return hasDeadlineAfterGates(task) ? { task } : { deadlineError: 'tasks.rules.deadlineError' };
}

/** The start type, gates, deadline and goal type of a task. isComplete says that it can be measured. */
export default function TaskRulesDialog({ route, isComplete, onSave, onClose }) {
  const t = useTranslator();
  const { formatTimeWithSeconds } = useFormatter();
  const { now, gateTimes, deadline } = useTaskTimes(route.task);
  const formatEntry = (time) => formatTimeWithSeconds(time).replace(/:00$/, '');
  const [initialForm] = useState({
    ...route.task,
    gatesText: gateTimes.map(formatEntry).join(', '),
    deadlineText: deadline === null ? '' : formatEntry(deadline),
  });
  const [form, setForm] = useState(initialForm);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const changeField = (name) => (value) => setForm((current) => ({ ...current, [name]: value }));
  const { task, gatesError, deadlineError } = readForm(form, now);

  function saveRules() {
    setIsSubmitted(true);
    if (task) {
      onClose();
      if (form !== initialForm) {
        onSave(task);
      }
    }
  }

  return (
    <AppDialog
      title={t('tasks.rules.title')}
      onClose={form === initialForm ? onClose : undefined}
      actions={[
        { label: t('common.cancel'), variant: 'secondary', onPress: onClose },
        { label: t('common.save'), onPress: saveRules },
      ]}
    >
      <SegmentedControl
        label={t('tasks.rules.startType')}
        options={['race', 'elapsed'].map((value) => ({
          value,
          label: t(`tasks.startTypes.${value}`),
        }))}
        value={form.startType}
        onChange={changeField('startType')}
      />
      <TextField
        label={t('tasks.rules.gates')}
        value={form.gatesText}
        hint={t('tasks.rules.gatesHint')}
        error={isSubmitted && gatesError && t(gatesError)}
        keyboardType="numbers-and-punctuation"
        onChangeText={changeField('gatesText')}
      />
      <TextField
        label={t('tasks.rules.deadline')}
        value={form.deadlineText}
        hint={t('tasks.rules.deadlineHint')}
        error={isSubmitted && deadlineError && t(deadlineError)}
        keyboardType="numbers-and-punctuation"
        onChangeText={changeField('deadlineText')}
      />
      <View className="gap-1.5">
        <AppText variant="chip" tone="mutedForeground">
          {t('tasks.rules.goalType')}
        </AppText>
        <SegmentedControl
          label={t('tasks.rules.goalType')}
          options={['cylinder', 'line'].map((value) => ({
            value,
            label: t(`tasks.rules.${value}`),
          }))}
          value={form.goalType}
          onChange={changeField('goalType')}
        />
        {isComplete && <TaskFacts route={route} />}
      </View>
    </AppDialog>
  );
}

function TaskFacts({ route }) {
  const t = useTranslator();
  const { formatAltitude, formatDistance } = useFormatter();
  const [speedSectionM] = useState(() => measureSpeedSection(route));
  const { finishHeightM } = route.task;
  const facts = [
    speedSectionM &&
      t('tasks.rules.speedSection', { distance: formatDistance(speedSectionM).text }),
    finishHeightM && t('tasks.rules.finishHeight', { height: formatAltitude(finishHeightM).text }),
  ];
  return <AppText variant="secondary">{facts.filter(Boolean).join(' ')}</AppText>;
}
