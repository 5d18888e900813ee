import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import FinishFlightDialog from '../../../components/FinishFlightDialog';
import { useServices } from '../../../context/ServicesContext';
import { useCanRecord, useIsRecording, useIsResumable } from '../../../hooks/useRecording';
import { useTranslator } from '../../../hooks/useSettings';

function useOpenFly() {
  const navigation = useNavigation();
  return () => navigation.popTo('Tabs', { screen: 'Fly' });
}

export function RecordingActions() {
  const t = useTranslator();
  return <Button label={t('flights.list.goToFly')} onPress={useOpenFly()} />;
}

/** Resume is offered only when it can work: with GPS, within 3 hours, and without another recording. */
export function InterruptedActions({ flight }) {
  const t = useTranslator();
  const { recorder } = useServices();
  const [isFinishing, setIsFinishing] = useState(false);
  const isResumable = useIsResumable(flight);
  const canRecord = useCanRecord();
  const isRecording = useIsRecording();
  const resumeMutation = useMutation({
    mutationFn: () => recorder.resumeFlight(flight.id),
    onSuccess: useOpenFly(),
  });
  return (
    <>
      <ButtonRow>
        {isResumable && canRecord && !isRecording && (
          <Button
            variant="secondary"
            label={t('recording.resume')}
            isBusy={resumeMutation.isPending}
            onPress={() => resumeMutation.mutate()}
          />
        )}
        <Button label={t('recording.finish')} onPress={() => setIsFinishing(true)} />
      </ButtonRow>
      {isFinishing && (
        <FinishFlightDialog flightId={flight.id} onClose={() => setIsFinishing(false)} />
      )}
    </>
  );
}
