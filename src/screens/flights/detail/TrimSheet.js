import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import IconButton from '../../../components/IconButton';
import BottomSheet from '../../../components/overlays/BottomSheet';
import SegmentedControl from '../../../components/SegmentedControl';
import { useServices } from '../../../context/ServicesContext';
import { getTrimmedRange } from '../../../domain/logbook/flightTimes';
import { convertRangeToTrim, moveRangeEnd } from '../../../domain/logbook/trimRange';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import { TABULAR_FIGURES } from '../../../styles/tokens';
import TrimGraph from './TrimGraph';

const STEP_MILLIS = 30_000;

/** `points` are the whole track. initialRange can propose a startTime or an endTime. */
export default function TrimSheet({ flight, points, initialRange, onClose }) {
  const t = useTranslator();
  const { formatDuration, formatTimeWithSeconds } = useFormatter();
  const { flightEditor, messages } = useServices();
  const [range, setRange] = useState({ ...getTrimmedRange(flight), ...initialRange });
  const [endName, setEndName] = useState(initialRange?.startTime ? 'startTime' : 'endTime');
  const moveEnd = useCallback(
    (time) => setRange((current) => moveRangeEnd(points, current, endName, time)),
    [points, endName],
  );
  const trimMutation = useMutation({
    mutationFn: () => flightEditor.trimFlight(flight.id, convertRangeToTrim(points, range)),
    onSuccess: () => messages.showMessage('logbook.trim.saved'),
  });
  const endOptions = ['startTime', 'endTime'].map((value) => ({
    value,
    label: t(`logbook.trim.${value}`),
  }));
  const renderStepButton = (icon, label, stepMillis) => (
    <IconButton
      isRepeatable
      variant="header"
      icon={icon}
      label={label}
      onPress={() => moveEnd(range[endName] + stepMillis)}
    />
  );

  return (
    <BottomSheet
      title={t('logbook.trim.title')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('logbook.trim.reset')}
            onPress={() => setRange({ startTime: points[0].t, endTime: points.at(-1).t })}
          />
          <Button
            label={t('common.save')}
            isBusy={trimMutation.isPending}
            onPress={() => trimMutation.mutate(undefined, { onSuccess: onClose })}
          />
        </ButtonRow>
      }
    >
      <SegmentedControl
        label={t('logbook.trim.title')}
        options={endOptions}
        value={endName}
        onChange={setEndName}
      />
      <TrimGraph
        points={points}
        range={range}
        label={t(`logbook.trim.${endName}`)}
        time={range[endName]}
        onChange={moveEnd}
      />
      <View className="flex-row items-center gap-2">
        {renderStepButton('remove', t('logbook.trim.earlier'), -STEP_MILLIS)}
        <View className="flex-1 items-center">
          <AppText variant="headline" style={TABULAR_FIGURES}>
            {formatTimeWithSeconds(range[endName])}
          </AppText>
          <AppText variant="secondary">
            {t('logbook.trim.kept', {
              duration: formatDuration(range.endTime - range.startTime).text,
            })}
          </AppText>
        </View>
        {renderStepButton('add', t('logbook.trim.later'), STEP_MILLIS)}
      </View>
      <AppText variant="secondary" className="px-1">
        {t('logbook.trim.hint')}
      </AppText>
    </BottomSheet>
  );
}
