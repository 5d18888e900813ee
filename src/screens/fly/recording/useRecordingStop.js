import { useState } from 'react';
import NameDialog from '../../../components/overlays/NameDialog';
import { useServices } from '../../../context/ServicesContext';
import { useFinishFlight } from '../../../hooks/useRecording';
import { useTranslator } from '../../../hooks/useSettings';

/** Returns `requestStop`, and the nameDialog that it opens. Recording continues until its Save. */
export function useRecordingStop() {
  const t = useTranslator();
  const { recorder } = useServices();
  const finishFlight = useFinishFlight();
  const [flightToSave, setFlightToSave] = useState(null);

  return {
    requestStop: () => setFlightToSave(recorder.store.getState().flight),
    nameDialog: flightToSave && (
      <NameDialog
        title={t('recording.stopTitle')}
        message={t('recording.stopMessage')}
        initialName={flightToSave.name}
        cancelLabel={t('recording.keepRecording')}
        onSave={(name) => finishFlight(flightToSave.id, name)}
        onClose={() => setFlightToSave(null)}
      />
    ),
  };
}
