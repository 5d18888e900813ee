import { useTranslator } from '../../hooks/useSettings';
import ConfirmDialog from './ConfirmDialog';

export default function DiscardDialog({ onConfirm, onClose }) {
  const t = useTranslator();
  return (
    <ConfirmDialog
      icon="create-outline"
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
