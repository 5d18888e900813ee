import { useLiveState } from '../../../hooks/useLiveState';
import { useTranslator } from '../../../hooks/useSettings';

export function useStepFailureNotice() {
  const t = useTranslator();
  const failedKeys = useLiveState(({ failedSteps }) => Object.keys(failedSteps));
  if (failedKeys.length === 0) {
    return null;
  }
  const kind = failedKeys.includes('airspace') ? 'airspace' : 'other';
  return {
    name: 'stepFailure',
    tone: 'danger',
    title: t(`live.failure.${kind}.title`),
    message: t(`live.failure.${kind}.message`),
  };
}
