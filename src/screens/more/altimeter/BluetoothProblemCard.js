import { useMutation } from '@tanstack/react-query';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import { useServices } from '../../../context/ServicesContext';
import { useTranslator } from '../../../hooks/useSettings';
import NoticeCard from '../NoticeCard';

const PROBLEMS = {
  off: { settingsPage: 'bluetooth', canRetry: false },
  denied: { settingsPage: 'app', canRetry: true },
  locationOff: { settingsPage: 'location', canRetry: true },
  scanFailed: { settingsPage: null, canRetry: true },
  unsupported: { settingsPage: null, canRetry: false },
};

export default function BluetoothProblemCard({ problem, onRetry }) {
  const t = useTranslator();
  const { appState } = useServices().platform;
  const { settingsPage, canRetry } = PROBLEMS[problem];
  const openMutation = useMutation({ mutationFn: () => appState.openSystemSettings(settingsPage) });
  const settingsButton = settingsPage && (
    <Button label={t('common.openSettings')} onPress={() => openMutation.mutate()} />
  );
  const retryButton = canRetry && onRetry && (
    <Button label={t('common.retry')} variant="secondary" onPress={onRetry} />
  );
  return (
    <NoticeCard
      icon={problem === 'locationOff' ? 'locate-outline' : 'bluetooth'}
      tone="warning"
      title={t(`altimeter.problems.${problem}.title`)}
      message={t(`altimeter.problems.${problem}.message`)}
    >
      {(settingsButton || retryButton) && (
        <ButtonRow>
          {settingsButton}
          {retryButton}
        </ButtonRow>
      )}
    </NoticeCard>
  );
}
