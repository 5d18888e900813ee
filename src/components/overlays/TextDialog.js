import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../hooks/useSettings';
import { describeError } from '../../services/describeError';
import Chip from '../Chip';
import TextField from '../TextField';
import AppDialog from './AppDialog';

const MAX_SUGGESTION_COUNT = 6;

function selectSuggestions(suggestions, typedText) {
  const foldedText = typedText.trim().toLowerCase();
  return suggestions
    .filter((suggestion) => suggestion.toLowerCase().includes(foldedText))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/**
 * Edits a text that may be empty. It closes when onSave resolves; a failure is shown below the text.
 * A tap on one of `suggestions` saves it. fieldProps are those of a TextField.
 */
export default function TextDialog({
  title,
  initialText,
  suggestions = [],
  onSave,
  onClose,
  ...fieldProps
}) {
  const t = useTranslator();
  const [text, setText] = useState(initialText);
  const saveMutation = useMutation({
    mutationFn: async (newText) => onSave(newText),
    onSuccess: () => onClose(),
    meta: { showsOwnError: true },
  });
  const isChanged = text !== initialText;
  const cause = saveMutation.isError ? describeError(saveMutation.error) : null;
  const shownSuggestions = selectSuggestions(suggestions, isChanged ? text : '');
  const saveText = () => saveMutation.mutate(text);

  return (
    <AppDialog
      title={title}
      // Once text has been typed, only a button closes the dialog.
      onClose={isChanged ? undefined : onClose}
      actions={[
        { label: t('common.cancel'), variant: 'secondary', onPress: onClose },
        { label: t('common.save'), isBusy: saveMutation.isPending, onPress: saveText },
      ]}
    >
      <TextField
        value={text}
        error={cause && t(cause.key, cause.values)}
        autoFocus={suggestions.length === 0}
        onChangeText={setText}
        onSubmitEditing={fieldProps.multiline ? undefined : saveText}
        {...fieldProps}
      />
      {shownSuggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {shownSuggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === text}
              onPress={() => saveMutation.mutate(suggestion)}
            />
          ))}
        </View>
      )}
    </AppDialog>
  );
}
