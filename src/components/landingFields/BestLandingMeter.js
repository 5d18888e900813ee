import { useTranslator } from '../../hooks/useSettings';
import TargetRow from '../meters/TargetRow';
import ValueMeter from '../meters/ValueMeter';

// A narrower meter has room for one column only.
const MIN_TWO_COLUMN_WIDTH = 170;

/** `name` is null without a field. needsLabel says that `value` is no plain arrival height. */
export default function BestLandingMeter({ label, name, width, height, ...values }) {
  const t = useTranslator();
  const { arrivalLabel, value, unit, tone, needsLabel, distanceValue, distanceUnit } = values;
  if (name === null) {
    return <ValueMeter label={label} value={value} width={width} height={height} />;
  }
  const arrivalColumn = { label: arrivalLabel, value, unit, tone };
  const columns =
    width >= MIN_TWO_COLUMN_WIDTH
      ? [{ label: name, value: distanceValue, unit: distanceUnit }, arrivalColumn]
      : [{ ...arrivalColumn, label: needsLabel ? arrivalLabel : name }];
  return (
    <TargetRow
      label={t('landingFields.meter.name')}
      columns={columns}
      arrowDeg={values.arrowDeg}
      arrowTone={tone}
      icon="flag-outline"
      width={width}
      height={height}
    />
  );
}
