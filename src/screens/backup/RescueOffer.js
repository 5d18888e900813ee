import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FileProgressBar from '../../components/files/FileProgressBar';
import AppDialog from '../../components/overlays/AppDialog';
import { useServices } from '../../context/ServicesContext';
import { useTranslator } from '../../hooks/useSettings';
import { describeError } from '../../services/describeError';
import NoticeCard from '../more/NoticeCard';

/** Explains `problem`, and runs the rescue. */
export default function RescueOffer({ problem }) {
  const t = useTranslator();
  const { rescue } = useServices();
  const fraction = useStore(rescue.store, (state) => state.fraction);
  const rescueMutation = useMutation({
    mutationFn: rescue.rescueData,
    meta: { showsOwnError: true },
  });
  const cause = rescueMutation.isError ? describeError(rescueMutation.error) : null;
  return (
    <NoticeCard
      icon="warning-outline"
      tone="warning"
      title={t(`backup.rescue.${problem}.title`)}
      message={t(`backup.rescue.${problem}.message`)}
    >
      {cause && (
        <Banner
          tone="danger"
          title={t('backup.rescue.failed')}
          message={t(cause.key, cause.values)}
        />
      )}
      <Button
        icon="medkit-outline"
        label={t('backup.rescue.action')}
        onPress={() => rescueMutation.mutate()}
      />
      {fraction !== null && (
        <AppDialog
          icon="medkit-outline"
          title={t('backup.rescue.progress')}
          actions={[
            { label: t('common.cancel'), variant: 'secondary', onPress: rescue.cancelRescue },
          ]}
        >
          <FileProgressBar label={t('backup.rescue.progress')} fraction={fraction} />
        </AppDialog>
      )}
    </NoticeCard>
  );
}
