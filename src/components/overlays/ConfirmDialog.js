import { useMutation } from '@tanstack/react-query';
import { useTranslator } from '../../hooks/useSettings';
import AppDialog from './AppDialog';

/** Asks before a destructive action. It closes when onConfirm resolves, and stays open on failure. */
export default function ConfirmDialog({
  icon = 'trash-outline',
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}) {
  const t = useTranslator();
  const confirmation = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => onClose(),
  });
  return (
    <AppDialog
      icon={icon}
      tone="danger"
      title={title}
      message={message}
      onClose={onClose}
      actions={[
        { label: cancelLabel ?? t('common.cancel'), variant: 'secondary', onPress: onClose },
        {
          label: confirmLabel ?? t('common.delete'),
          variant: 'danger',
          isBusy: confirmation.isPending,
          onPress: () => confirmation.mutate(),
        },
      ]}
    />
  );
}
