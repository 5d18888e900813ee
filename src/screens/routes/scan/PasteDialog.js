import { useState } from 'react';
import AppDialog from '../../../components/overlays/AppDialog';
import TextField from '../../../components/TextField';
import { useTranslator } from '../../../hooks/useSettings';

const CONTENT_STYLE = { height: 120 };

export default function PasteDialog({ error, isBusy, onSubmit, onClose }) {
  const t = useTranslator();
  const [text, setText] = useState('');
  return (
    <AppDialog
      title={t('tasks.scan.paste')}
      onClose={text === '' ? onClose : undefined}
      actions={[
        { label: t('common.cancel'), variant: 'secondary', onPress: onClose },
        {
          label: t('tasks.scan.add'),
          disabled: text === '',
          isBusy,
          onPress: () => onSubmit(text),
        },
      ]}
    >
      <TextField
        label={t('tasks.scan.pasteField')}
        hint={t('tasks.scan.pasteHint')}
        error={error}
        value={text}
        contentStyle={CONTENT_STYLE}
        multiline
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setText}
      />
    </AppDialog>
  );
}
