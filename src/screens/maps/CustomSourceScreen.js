import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import * as v from 'valibot';
import AppText from '../../components/AppText';
import FormLayout from '../../components/FormLayout';
import UnsavedChangesGuard from '../../components/overlays/UnsavedChangesGuard';
import SegmentedControl from '../../components/SegmentedControl';
import TextField from '../../components/TextField';
import { useServices } from '../../context/ServicesContext';
import { CUSTOM_SOURCE_SCHEMA, TILE_SIZES } from '../../domain/tiles/customSourceSchema';
import { useTranslator } from '../../hooks/useSettings';

const NEW_SOURCE_INPUT = {
  name: '',
  urlTemplate: '',
  attribution: '',
  minZoom: '0',
  maxZoom: '16',
  tileSize: 256,
};

function convertToInput(fields) {
  return { ...fields, minZoom: String(fields.minZoom), maxZoom: String(fields.maxZoom) };
}

/**
 * Edits the source `params.sourceId`. Without one, it adds a source and selects it: for the region
 * selection if `params.isForSelection`, else for Fly.
 */
export default function CustomSourceScreen({ navigation, route }) {
  const t = useTranslator();
  const { mapSources, messages } = useServices();
  const { sourceId: editedSourceId, isForSelection } = route.params;
  const [initialInput] = useState(() =>
    editedSourceId
      ? convertToInput(mapSources.getCustomSourceInput(editedSourceId))
      : NEW_SOURCE_INPUT,
  );
  const [input, setInput] = useState(initialInput);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { success: isValid, issues } = v.safeParse(CUSTOM_SOURCE_SCHEMA, input);
  const hasVisibleErrors = isSubmitted && !isValid;
  const errorCodes = hasVisibleErrors ? v.flatten(issues).nested : {};

  const saveMutation = useMutation({
    async mutationFn() {
      if (editedSourceId) {
        await mapSources.updateCustomSource(editedSourceId, input);
        messages.showMessage('maps.customSource.saved');
        return editedSourceId;
      }
      const sourceId = await mapSources.addCustomSource(input);
      if (!isForSelection) {
        await mapSources.selectSource(sourceId);
      }
      messages.showMessage('maps.customSource.added');
      return sourceId;
    },
  });

  // The screen is left in an effect, after a render in which the guard has released it.
  const savedSourceId = saveMutation.data;
  useEffect(() => {
    if (savedSourceId && isForSelection) {
      navigation.popTo('RegionSelection', { sourceId: savedSourceId });
    } else if (savedSourceId) {
      navigation.goBack();
    }
  }, [navigation, savedSourceId, isForSelection]);

  function saveSource() {
    setIsSubmitted(true);
    if (isValid) {
      saveMutation.mutate();
    }
  }

  function getFieldProps(fieldName) {
    const errorCode = errorCodes[fieldName]?.[0];
    return {
      value: input[fieldName],
      error: errorCode && t(`maps.customSource.errors.${errorCode}`),
      onChangeText: (text) => setInput((previous) => ({ ...previous, [fieldName]: text })),
    };
  }

  return (
    <>
      <FormLayout
        title={t('maps.customSource.title')}
        hasErrors={hasVisibleErrors}
        saveButtonProps={{
          isBusy: saveMutation.isPending || saveMutation.isSuccess,
          onPress: saveSource,
        }}
      >
        <View className="gap-4">
          <TextField label={t('common.name')} {...getFieldProps('name')} />
          <TextField
            label={t('maps.customSource.urlTemplate')}
            hint={t('maps.customSource.urlHint')}
            placeholder="https://…/{z}/{x}/{y}.png"
            autoCapitalize="none"
            autoCorrect={false}
            {...getFieldProps('urlTemplate')}
          />
          <View className="flex-row gap-3">
            {['minZoom', 'maxZoom'].map((fieldName) => (
              <View key={fieldName} className="flex-1">
                <TextField
                  label={t(`maps.customSource.${fieldName}`)}
                  inputMode="numeric"
                  selectTextOnFocus
                  {...getFieldProps(fieldName)}
                />
              </View>
            ))}
          </View>
          <View className="gap-1.5">
            <AppText variant="chip" tone="mutedForeground">
              {t('maps.customSource.tileSize')}
            </AppText>
            <SegmentedControl
              label={t('maps.customSource.tileSize')}
              options={TILE_SIZES.map((size) => ({
                value: size,
                label: t('maps.customSource.pixels', { size }),
              }))}
              value={input.tileSize}
              onChange={(tileSize) => setInput({ ...input, tileSize })}
            />
          </View>
          <TextField
            label={t('maps.customSource.attribution')}
            hint={t('maps.customSource.termsNotice')}
            {...getFieldProps('attribution')}
          />
        </View>
      </FormLayout>
      <UnsavedChangesGuard hasChanges={input !== initialInput && !saveMutation.isSuccess} />
    </>
  );
}
