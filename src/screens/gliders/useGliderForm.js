import { useState } from 'react';
import { UNIT_SIZES, UNIT_SYSTEMS } from '../../config/units';
import { useServices } from '../../context/ServicesContext';
import { buildClassGlider, getDefaultGlider } from '../../domain/glide/glider';
import { getTypedLimits, parseGliderForm } from '../../formats/parseGliderForm';
import { useFormatter, useSetting, useTranslator } from '../../hooks/useSettings';

/** The state of the glider editor, for the stored glider gliderId or, with null, a new one. */
export function useGliderForm(gliderId) {
  const t = useTranslator();
  const formatter = useFormatter();
  const speedUnitSize = UNIT_SIZES[UNIT_SYSTEMS[useSetting('units')].speed];
  const currentTransport = useSetting('transport');
  const { store } = useServices().gliders;
  // Saving or deleting changes the store while the screen is still shown.
  const [{ gliders }] = useState(store.getState);
  const savedGlider =
    gliders.find(({ id }) => id === gliderId) ?? getDefaultGlider(currentTransport);
  const { transport } = savedGlider;

  const formatFigures = ({ trimSpeedMs, glideRatio }) => ({
    trimSpeedMs: formatter.formatSpeed(trimSpeedMs).value,
    glideRatio: formatter.formatNumber(glideRatio, 1),
  });
  const [initialForm] = useState(() => ({
    name: savedGlider.name ?? '',
    gliderClass: savedGlider.gliderClass,
    ...formatFigures(savedGlider),
  }));
  const [form, setForm] = useState(initialForm);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const otherNames = gliders.filter(({ id }) => id !== gliderId).map(({ name }) => name);
  const { glider, errors } = parseGliderForm(form, {
    id: gliderId,
    transport,
    speedUnitSize,
    otherNames,
  });

  function describeError(field) {
    if (field === 'name') {
      return t(
        errors.name === 'nameRequired' ? 'common.nameRequired' : 'glide.gliders.duplicateName',
      );
    }
    const unitSize = field === 'trimSpeedMs' ? speedUnitSize : 1;
    return t('glide.gliders.outOfRange', getTypedLimits(transport, field, unitSize));
  }

  return {
    transport,
    savedName: savedGlider.name,
    gliderClass: form.gliderClass,
    hasChanges: form !== initialForm,
    hasErrors: isSubmitted && glider === null,

    /** Own figures start from those of the class that was selected before. */
    selectClass: (gliderClass) =>
      setForm({
        ...form,
        gliderClass,
        ...(gliderClass && formatFigures(buildClassGlider(gliderClass))),
      }),

    getFieldProps: (field) => ({
      value: form[field],
      error: isSubmitted && errors[field] && describeError(field),
      onChangeText: (text) => setForm((previous) => ({ ...previous, [field]: text })),
    }),

    /** Shows the errors from now on, and returns the glider, or null if there are any. */
    submitForm() {
      setIsSubmitted(true);
      return glider;
    },
  };
}
