import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import { useServices } from '../../../context/ServicesContext';
import { useCanRecord, useFinishFlight, useIsRecording } from '../../../hooks/useRecording';
import { useTranslator } from '../../../hooks/useSettings';

function useOpenFly() {
  const navigation = useNavigation();
  return () => navigation.popTo('Tabs', { screen: 'Fly' });
}

export function RecordingActions() {
  const t = useTranslator();
  return <Button label={t('flights.list.goToFly')} onPress={useOpenFly()} />;
}

/** Resume is offered only when it can work: with GPS, and while no other flight is being recorded. */
export function InterruptedActions({ flight }) {
  const t = useTranslator();
  const { recorder } = useServices();
  const finishFlight = useFinishFlight();
  const canRecord = useCanRecord();
  const isRecording = useIsRecording();
  const resuming = useMutation({
    mutationFn: () => recorder.resumeFlight(flight.id),
    onSuccess: useOpenFly(),
  });
  const finishing = useMutation({ mutationFn: () => finishFlight(flight.id) });
  return (
    <ButtonRow>
      {canRecord && !isRecording && (
        <Button
          variant="secondary"
          label={t('recording.resume')}
          isBusy={resuming.isPending}
          onPress={() => resuming.mutate()}
        />
      )}
      <Button
        label={t('recording.finish')}
        isBusy={finishing.isPending}
        onPress={() => finishing.mutate()}
      />
    </ButtonRow>
  );
}
