import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslator } from '../../hooks/useSettings';
import { describeError } from '../../services/describeError';
import TextField from '../TextField';
import AppDialog from './AppDialog';

/** Asks for a name. It closes when onSave resolves; a failure is shown below the typed text. */
export default function NameDialog({
  title,
  message,
  initialName = '',
  cancelLabel,
  onSave,
  onClose,
}) {
  const t = useTranslator();
  const [name, setName] = useState(initialName);
  const saveMutation = useMutation({
    mutationFn: async () => onSave(name.trim()),
    onSuccess: () => onClose(),
    meta: { showsOwnError: true },
  });
  const isEmpty = name.trim() === '';

  function saveName() {
    if (!isEmpty && !saveMutation.isPending) {
      saveMutation.mutate();
    }
  }

  function getErrorMessage() {
    if (isEmpty && name !== initialName) {
      return t('common.nameRequired');
    }
    const cause = saveMutation.isError ? describeError(saveMutation.error) : null;
    return cause && t(cause.key, cause.values);
  }

  return (
    <AppDialog
      title={title}
      message={message}
      // Once text has been typed, only a button closes the dialog.
      onClose={name === initialName ? onClose : undefined}
      actions={[
        { label: cancelLabel ?? t('common.cancel'), variant: 'secondary', onPress: onClose },
        {
          label: t('common.save'),
          disabled: isEmpty,
          isBusy: saveMutation.isPending,
          onPress: saveName,
        },
      ]}
    >
      <TextField
        label={t('common.name')}
        value={name}
        error={getErrorMessage()}
        autoFocus={initialName === ''}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={saveName}
      />
    </AppDialog>
  );
}
