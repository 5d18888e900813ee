import { useTranslator } from '../../hooks/useSettings';
import TargetRow from '../meters/TargetRow';

/** The arrow has the accent color for a suggestion, and the target's once the pilot has taken it. */
export default function NextMoveMeter({ label, status, isTarget, width, height, ...values }) {
  const t = useTranslator();
  const columns = [
    { label: values.name, value: values.distanceValue, unit: values.distanceUnit, weight: 1.35 },
    {
      label: t('xc.move.gain'),
      value: values.gain,
      unit: t('xc.points'),
      tone: 'success',
      isOptional: values.arrivalLabel !== null,
    },
    values.arrivalLabel !== null && {
      label: values.arrivalLabel,
      value: values.arrivalValue,
      unit: values.arrivalUnit,
      tone: values.arrivalTone,
      weight: 1.25,
    },
  ].filter(Boolean);
  return (
    <TargetRow
      label={label}
      columns={status === null ? columns : []}
      status={status}
      arrowDeg={values.arrowDeg ?? null}
      arrowTone={isTarget ? undefined : 'accent'}
      icon="triangle-outline"
      width={width}
      height={height}
    />
  );
}
