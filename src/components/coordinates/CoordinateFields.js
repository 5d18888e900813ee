import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import AppText from '../AppText';
import Icon from '../Icon';
import TextField from '../TextField';

/** Latitude and longitude inputs, and the position as it was read. See `useCoordinateFields`. */
export default function CoordinateFields({ fields, autoFocus = false }) {
  const t = useTranslator();
  const { formatCoordinates } = useFormatter();
  const isLandscape = useIsLandscape();
  const longitudeRef = useRef(null);
  const hasError = fields.lat.errorCode !== null || fields.lon.errorCode !== null;
  const fieldClass = isLandscape ? 'flex-1' : '';
  return (
    <View className="gap-3">
      <View className={`gap-3 ${isLandscape ? 'flex-row' : 'flex-col'}`}>
        <View className={fieldClass}>
          <CoordinateField
            fields={fields}
            axis="lat"
            autoFocus={autoFocus}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => longitudeRef.current.focus()}
          />
        </View>
        <View className={fieldClass}>
          <CoordinateField fields={fields} axis="lon" returnKeyType="done" ref={longitudeRef} />
        </View>
      </View>
      {fields.position === null && !hasError && (
        <AppText variant="secondary">{t('routes.coordinates.hint')}</AppText>
      )}
      {fields.position !== null && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="checkmark-circle" size={16} tone="success" />
          <AppText variant="secondary" className="flex-1">
            {formatCoordinates(fields.position)}
          </AppText>
        </View>
      )}
    </View>
  );
}

function CoordinateField({ fields, axis, ...inputProps }) {
  const t = useTranslator();
  const { text, errorCode } = fields[axis];
  const axisTexts = t(`routes.coordinates.${axis}`);
  const [isFocused, setIsFocused] = useState(false);
  // A lone sign or letter is the start of a coordinate, not yet an error.
  const isIncomplete = isFocused && text.trim().length === 1;

  function handleBlur() {
    setIsFocused(false);
    fields.finishTyping();
  }

  return (
    <TextField
      label={axisTexts.label}
      value={text}
      error={errorCode && !isIncomplete && t(`routes.coordinates.errors.${errorCode}`, axisTexts)}
      // A numeric keypad has no letters, quotes or space. On Android this type is the full keyboard.
      keyboardType="numbers-and-punctuation"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      onChangeText={(nextText) => fields.changeText(axis, nextText)}
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
      {...inputProps}
    />
  );
}
