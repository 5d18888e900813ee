import { useTranslator } from '../../hooks/useSettings';
import TargetRow from './TargetRow';

/** An arrow to the target, and its name, distance, time and arrival height, as far as they fit. */
export default function TargetMeter({ label, width, height, name, isFinished, ...values }) {
  const t = useTranslator();
  const hasArrival = values.arrivalLabel !== null;
  const columns = [
    { label: name, value: values.distanceValue, unit: values.distanceUnit, weight: 1.3 },
    {
      label: t('routes.meters.time'),
      value: values.timeValue,
      unit: values.timeUnit,
      isOptional: hasArrival,
    },
    hasArrival && {
      label: values.arrivalLabel,
      value: values.arrivalValue,
      unit: values.arrivalUnit,
      tone: values.arrivalTone,
      weight: 1.35,
    },
  ].filter(Boolean);
  const status = t(isFinished ? 'routes.guidance.finished' : 'routes.guidance.noRoute');
  return (
    <TargetRow
      label={label}
      columns={columns}
      status={name === null ? status : null}
      arrowDeg={values.arrowDeg}
      {...(isFinished && { icon: 'flag', iconTone: 'success' })}
      width={width}
      height={height}
    />
  );
}
