import { useState } from 'react';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { COLORS } from '../styles/tokens';
import AppText from './AppText';

const INPUT_STYLE = { backgroundColor: COLORS.control };
const OUTLINE_STYLE = { borderRadius: 14 };

/** A labelled input. `error` is the message shown below it; without one, `hint` is shown there. */
export default function TextField(props) {
  const { label, error, hint, value, onChangeText, ...inputProps } = props;

  // In a portal, new props arrive one commit late, and React Native would meanwhile write the old
  // value back to the native field. The typed text is therefore shown until the next props arrive.
  const [lastEdit, setLastEdit] = useState(null);
  function handleChangeText(text) {
    setLastEdit({ text, props });
    onChangeText(text);
  }

  return (
    <View className="gap-1.5">
      <AppText variant="chip" tone="mutedForeground">
        {label}
      </AppText>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={Boolean(error)}
        keyboardAppearance="dark"
        style={INPUT_STYLE}
        outlineStyle={OUTLINE_STYLE}
        value={lastEdit?.props === props ? lastEdit.text : value}
        onChangeText={handleChangeText}
        {...inputProps}
      />
      {Boolean(error) && (
        <AppText role="alert" variant="secondary" tone="danger">
          {error}
        </AppText>
      )}
      {!error && Boolean(hint) && <AppText variant="secondary">{hint}</AppText>}
    </View>
  );
}
