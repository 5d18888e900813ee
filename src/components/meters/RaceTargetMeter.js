import { useTranslator } from '../../hooks/useSettings';
import TargetRow from './TargetRow';

/** An arrow to the next contact point, its distance and time, and the distance to the goal. */
export default function RaceTargetMeter({
  label,
  width,
  height,
  status,
  arrowDeg = null,
  ...values
}) {
  const t = useTranslator();
  const columns = [
    { label: values.name, value: values.distanceValue, unit: values.distanceUnit, weight: 1.2 },
    {
      label: t('routes.meters.time'),
      value: values.timeValue,
      unit: values.timeUnit,
      isOptional: true,
    },
    {
      label: t('tasks.meters.toGoal'),
      value: values.goalValue,
      unit: values.goalUnit,
      weight: 1.2,
    },
  ];
  return (
    <TargetRow
      label={label}
      columns={columns}
      status={status}
      arrowDeg={arrowDeg}
      width={width}
      height={height}
    />
  );
}
