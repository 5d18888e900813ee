import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../../../context/ServicesContext';
import { useIsRecording } from '../../../hooks/useRecording';
import { useTranslator } from '../../../hooks/useSettings';
import NoticeBanner from './NoticeBanner';

/** Says why there is no position. */
export default function LocationBanner() {
  const t = useTranslator();
  const { locationAccess, sensorInput } = useServices();
  const problem = useStore(locationAccess.store, (state) => state.problem);
  const signal = useStore(sensorInput.store, (state) => state.signal);
  const isRecording = useIsRecording();
  const resolution = useMutation({ mutationFn: locationAccess.resolveProblem });

  if (problem === 'noGps') {
    return <NoticeBanner notice={problem} tone="info" icon="locate-outline" />;
  }
  if (problem !== null) {
    const label = t(
      problem === 'permissionUndetermined' ? 'recording.allow' : 'recording.settings',
    );
    return (
      <NoticeBanner
        notice={problem}
        icon="location"
        actions={[{ label, onPress: () => resolution.mutate() }]}
      />
    );
  }
  if (signal === 'lost') {
    return <NoticeBanner notice={isRecording ? 'lostWhileRecording' : 'lost'} icon="locate" />;
  }
  return signal === 'timedOut' ? <NoticeBanner notice={signal} icon="locate" /> : null;
}
