import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import FormLayout from '../../components/FormLayout';
import IconButton from '../../components/IconButton';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import UnsavedChangesGuard from '../../components/overlays/UnsavedChangesGuard';
import SectionLabel from '../../components/SectionLabel';
import TextField from '../../components/TextField';
import { useServices } from '../../context/ServicesContext';
import { buildClassGlider, listGliderClasses } from '../../domain/glide/glider';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import ChoiceRow from './ChoiceRow';
import { describePerformance } from './describePerformance';
import { useGliderForm } from './useGliderForm';

const MAX_NAME_LENGTH = 40;

/** Edits the glider params.gliderId, or adds one if that is null. */
export default function GliderEditorScreen({ navigation, route }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const { gliders, messages } = useServices();
  const { gliderId } = route.params;
  const form = useGliderForm(gliderId);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  // A change that cannot be written stays in effect, and the store has said so.
  const changeMutation = useMutation({
    async mutationFn({ applyChange, messageKey }) {
      if (await applyChange()) {
        messages.showMessage(messageKey);
      }
    },
  });

  // The screen is left in an effect, after a render in which the guard has released it.
  const isDone = changeMutation.isSuccess;
  useEffect(() => {
    if (isDone) {
      navigation.goBack();
    }
  }, [navigation, isDone]);

  function saveGlider() {
    const glider = form.submitForm();
    if (glider !== null) {
      const applyChange = () => gliders.saveGlider(glider);
      changeMutation.mutate({ applyChange, messageKey: 'glide.gliders.saved' });
    }
  }

  function deleteGlider() {
    const applyChange = () => gliders.deleteGlider(gliderId);
    return changeMutation.mutateAsync({ applyChange, messageKey: 'glide.gliders.deleted' });
  }

  const deleteButton = (
    <IconButton
      variant="header"
      icon="trash-outline"
      tone="danger"
      label={t('glide.gliders.delete')}
      onPress={() => setIsConfirmingDelete(true)}
    />
  );
  return (
    <>
      <FormLayout
        title={t(gliderId === null ? 'glide.gliders.newTitle' : 'glide.gliders.editTitle')}
        headerAction={gliderId !== null && deleteButton}
        hasErrors={form.hasErrors}
        saveButtonProps={{ isBusy: changeMutation.isPending || isDone, onPress: saveGlider }}
      >
        <TextField
          label={t('common.name')}
          placeholder={t('glide.gliders.namePlaceholder')}
          maxLength={MAX_NAME_LENGTH}
          {...form.getFieldProps('name')}
        />
        <SectionLabel>{t('glide.gliders.class')}</SectionLabel>
        <View role="radiogroup" aria-label={t('glide.gliders.class')}>
          <Card>
            {listGliderClasses(form.transport).map((gliderClass) => (
              <ChoiceRow
                key={gliderClass}
                title={t(`glide.classes.${gliderClass}`)}
                subtitle={describePerformance(buildClassGlider(gliderClass), { formatter, t })}
                isSelected={form.gliderClass === gliderClass}
                onPress={() => form.selectClass(gliderClass)}
              />
            ))}
            <ChoiceRow
              title={t('glide.gliders.custom')}
              subtitle={t('glide.gliders.customHint')}
              isSelected={form.gliderClass === null}
              onPress={() => form.selectClass(null)}
            />
          </Card>
        </View>
        {form.gliderClass === null && <FigureFields getFieldProps={form.getFieldProps} />}
      </FormLayout>
      {isConfirmingDelete && (
        <ConfirmDialog
          title={t('glide.gliders.deleteTitle', { name: form.savedName })}
          message={t('glide.gliders.deleteMessage')}
          onConfirm={deleteGlider}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
      <UnsavedChangesGuard hasChanges={form.hasChanges && !isDone} />
    </>
  );
}

function FigureFields({ getFieldProps }) {
  const t = useTranslator();
  const { unit } = useFormatter().formatSpeed(0);
  const labels = {
    trimSpeedMs: t('glide.gliders.trimSpeed', { unit }),
    glideRatio: t('glide.gliders.glideRatio'),
  };
  return (
    <>
      <View className="flex-row gap-3 pt-1">
        {Object.entries(labels).map(([field, label]) => (
          <View key={field} className="flex-1">
            <TextField
              label={label}
              inputMode="decimal"
              selectTextOnFocus
              {...getFieldProps(field)}
            />
          </View>
        ))}
      </View>
      <AppText variant="secondary" className="px-1">
        {t('glide.gliders.figuresHint')}
      </AppText>
    </>
  );
}
