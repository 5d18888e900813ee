import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import SectionLabel from '../../components/SectionLabel';
import { useServices } from '../../context/ServicesContext';
import { useFormatter, useTranslator } from '../../hooks/useSettings';

/** A damaged file can be deleted only after its rescue. */
export default function DamagedFileSection({ file }) {
  const t = useTranslator();
  const { rescue } = useServices();
  const size = useFormatter().formatFileSize(file.size).text;
  const [isConfirming, setIsConfirming] = useState(false);
  const shareMutation = useMutation({ mutationFn: () => rescue.shareFile(file) });
  return (
    <>
      <SectionLabel>{t('backup.rescue.file.section')}</SectionLabel>
      <Card>
        <ListRow
          icon="share-outline"
          title={t('backup.rescue.file.share')}
          subtitle={file.name}
          disabled={shareMutation.isPending}
          onPress={() => shareMutation.mutate()}
        />
        {file.result !== null && (
          <ListRow
            icon="trash-outline"
            tone="danger"
            title={t('backup.rescue.file.delete')}
            subtitle={t('backup.rescue.file.deleteHint', { size })}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </Card>
      {isConfirming && (
        <ConfirmDialog
          title={t('backup.rescue.file.deleteTitle')}
          message={t('backup.rescue.file.deleteMessage')}
          onConfirm={() => rescue.deleteFile(file)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
