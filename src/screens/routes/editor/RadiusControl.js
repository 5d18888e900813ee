import { useState } from 'react';
import AppDialog from '../../../components/overlays/AppDialog';
import TextField from '../../../components/TextField';
import { parseRadiusEntry } from '../../../formats/taskEntry/parseTaskEntry';
import { useTranslator } from '../../../hooks/useSettings';
import RadiusChips from './RadiusChips';

/** Chooses a usual radius in one tap, or any other in a dialog. radiusM can be null. */
export default function RadiusControl({ radiusM, onChange }) {
  const [isTyping, setIsTyping] = useState(false);
  return (
    <>
      <RadiusChips radiusM={radiusM} onSelect={onChange} onOther={() => setIsTyping(true)} />
      {isTyping && <RadiusDialog onSave={onChange} onClose={() => setIsTyping(false)} />}
    </>
  );
}

function RadiusDialog({ onSave, onClose }) {
  const t = useTranslator();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const radiusM = parseRadiusEntry(text);

  function saveRadius() {
    setIsSubmitted(true);
    if (radiusM !== null) {
      onClose();
      onSave(radiusM);
    }
  }

  return (
    <AppDialog
      title={t('tasks.editor.radius')}
      onClose={text === '' ? onClose : undefined}
      actions={[
        { label: t('common.cancel'), variant: 'secondary', onPress: onClose },
        { label: t('common.save'), disabled: text === '', onPress: saveRadius },
      ]}
    >
      <TextField
        label={t('tasks.editor.radiusField')}
        value={text}
        error={isSubmitted && radiusM === null && t('tasks.editor.radiusError')}
        hint={t('tasks.editor.lineHint')}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        autoFocus
        onChangeText={setText}
        onSubmitEditing={saveRadius}
      />
    </AppDialog>
  );
}
