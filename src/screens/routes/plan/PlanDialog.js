import { useState } from 'react';
import AppDialog from '../../../components/overlays/AppDialog';
import TextField from '../../../components/TextField';
import { UNIT_SIZES, UNIT_SYSTEMS } from '../../../config/units';
import { useServices } from '../../../context/ServicesContext';
import { DEFAULT_PACE_MS } from '../../../domain/xc/routePlan';
import { parseGroupedNumber } from '../../../formats/parseGroupedNumber';
import { useFormatter, useSetting, useTranslator } from '../../../hooks/useSettings';

const PACE_RANGE_MS = [2 * UNIT_SIZES.kmh, 300 * UNIT_SIZES.kmh];
const ALTITUDE_RANGE_M = [100, 9000];

/** An optional number in `unit`. valueSi is null while the text is empty, and undefined if invalid. */
function useQuantityField(initialSi, unit, [minSi, maxSi]) {
  const unitSize = UNIT_SIZES[unit];
  const initialText = initialSi === null ? '' : String(Number((initialSi / unitSize).toFixed(1)));
  const [text, setText] = useState(initialText);
  const [minValue, maxValue] = [Math.ceil(minSi / unitSize), Math.floor(maxSi / unitSize)];
  const value = parseGroupedNumber(text.trim());
  const validSi =
    value !== null && value >= minValue && value <= maxValue ? value * unitSize : undefined;
  return {
    valueSi: text.trim() === '' ? null : validSi,
    hasChanges: text !== initialText,
    limits: { minValue, maxValue },
    inputProps: { value: text, onChangeText: setText, keyboardType: 'decimal-pad' },
  };
}

/** The form of the pace and the altitude that routes are planned with. */
export default function PlanDialog({ pace, typedAltitudeM, onClose }) {
  const t = useTranslator();
  const { formatAltitude, formatSpeed } = useFormatter();
  const { savedXc } = useServices();
  const units = UNIT_SYSTEMS[useSetting('units')];
  const [showsErrors, setShowsErrors] = useState(false);
  const paceField = useQuantityField(pace.typedPaceMs, units.speed, PACE_RANGE_MS);
  const altitudeField = useQuantityField(typedAltitudeM, units.altitude, ALTITUDE_RANGE_M);
  const getError = ({ valueSi, limits }) =>
    showsErrors && valueSi === undefined ? t('xc.plan.rangeError', limits) : null;

  function saveValues() {
    if (paceField.valueSi === undefined || altitudeField.valueSi === undefined) {
      setShowsErrors(true);
      return;
    }
    onClose();
    savedXc.updateValues({ paceMs: paceField.valueSi, cruiseAltitudeM: altitudeField.valueSi });
  }

  return (
    <AppDialog
      title={t('xc.plan.settings')}
      // Once text has been typed, only a button closes the dialog.
      onClose={paceField.hasChanges || altitudeField.hasChanges ? undefined : onClose}
      actions={[
        { label: t('common.cancel'), variant: 'secondary', onPress: onClose },
        { label: t('common.save'), onPress: saveValues },
      ]}
    >
      <TextField
        label={t('xc.plan.paceField', { unit: formatSpeed(0).unit })}
        hint={t(pace.ownPaceMs === null ? 'xc.plan.defaultPaceHint' : 'xc.plan.ownPaceHint', {
          speed: formatSpeed(pace.ownPaceMs ?? DEFAULT_PACE_MS).text,
        })}
        error={getError(paceField)}
        {...paceField.inputProps}
      />
      <TextField
        label={t('xc.plan.altitudeField', { unit: formatAltitude(0).unit })}
        hint={t('xc.plan.altitudeHint')}
        error={getError(altitudeField)}
        {...altitudeField.inputProps}
      />
    </AppDialog>
  );
}
