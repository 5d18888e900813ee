import { useState } from 'react';
import { Platform, View } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import TextField from '../../../components/TextField';
import { MAX_QNH_HPA, MIN_QNH_HPA } from '../../../config/limits';
import { useServices } from '../../../context/ServicesContext';
import {
  MAX_ELEVATION_M,
  MIN_ELEVATION_M,
  parseElevationEntry,
  parseQnhEntry,
} from '../../../formats/altimeter/qnhEntry';
import { useFormatter, useSetting, useTranslator } from '../../../hooks/useSettings';

// The decimal pad has no minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

export function QnhForm(formProps) {
  const t = useTranslator();
  const { formatPressure } = useFormatter();
  const limits = [MIN_QNH_HPA, MAX_QNH_HPA].map((qnhHpa) => formatPressure(qnhHpa, 0));
  return (
    <EntryForm
      label={t('altimeter.qnh.qnhLabel', { unit: limits[0].unit })}
      hint={t('altimeter.qnh.qnhHint')}
      keyboardType="decimal-pad"
      limits={limits}
      parseEntry={parseQnhEntry}
      {...formProps}
    />
  );
}

export function ElevationForm(formProps) {
  const t = useTranslator();
  const { formatAltitude } = useFormatter();
  const { live } = useServices();
  const unitSystem = useSetting('units');
  const limits = [MIN_ELEVATION_M, MAX_ELEVATION_M].map((elevationM) => formatAltitude(elevationM));

  function parseEntry(text) {
    const { pressureHpa } = live.store.getState().flightState;
    return parseElevationEntry(text, { unitSystem, pressureHpa });
  }

  return (
    <EntryForm
      label={t('altimeter.qnh.elevationLabel', { unit: limits[0].unit })}
      hint={t('altimeter.qnh.elevationHint')}
      keyboardType={SIGNED_KEYBOARD_TYPE}
      limits={limits}
      parseEntry={parseEntry}
      {...formProps}
    />
  );
}

/** The entry is validated on submission, because every valid number starts as an invalid one. */
function EntryForm({ text, limits: [min, max], parseEntry, onChangeText, onSave, ...fieldProps }) {
  const t = useTranslator();
  const [error, setError] = useState(null);

  function changeText(nextText) {
    setError(null);
    onChangeText(nextText);
  }

  function submitEntry() {
    const result = parseEntry(text);
    setError(result.error);
    if (result.error === null) {
      onSave(result.qnhHpa);
    }
  }

  return (
    <Card>
      <View className="gap-3 p-3.5">
        <TextField
          value={text}
          error={error && t(`altimeter.qnh.errors.${error}`, { min: min.value, max: max.text })}
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={changeText}
          onSubmitEditing={submitEntry}
          {...fieldProps}
        />
        <Button label={t('altimeter.qnh.set')} onPress={submitEntry} />
      </View>
    </Card>
  );
}
