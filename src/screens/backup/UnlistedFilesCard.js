import { useState } from 'react';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import { useServices } from '../../context/ServicesContext';
import { useTranslator } from '../../hooks/useSettings';
import NoticeCard from '../more/NoticeCard';

export default function UnlistedFilesCard({ regionIds, photoNames }) {
  const t = useTranslator();
  const { rescue } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const list = Object.entries({ maps: regionIds.length, photos: photoNames.length })
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`backup.counts.${kind}`, { count }))
    .join(', ');
  return (
    <NoticeCard
      icon="warning-outline"
      tone="warning"
      title={t('backup.rescue.unlisted.title')}
      message={t('backup.rescue.unlisted.message', { list })}
    >
      <Button
        isCompact
        variant="secondary"
        icon="trash-outline"
        label={t('backup.rescue.unlisted.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('backup.rescue.unlisted.deleteTitle')}
          message={t('backup.rescue.unlisted.deleteMessage')}
          onConfirm={rescue.deleteUnlistedFiles}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </NoticeCard>
  );
}
