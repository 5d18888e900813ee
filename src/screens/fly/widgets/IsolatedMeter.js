import Meter from '../../../components/meters/Meter';
import { METERS } from '../../../components/meters/meterTable';
import ValueMeter from '../../../components/meters/ValueMeter';
import PartBoundary from '../../../components/PartBoundary';
import { useTranslator } from '../../../hooks/useSettings';
import { UNKNOWN_VALUE } from '../../../i18n/numberFormat';

/** A Meter that shows no value, instead of failing the screen, if it cannot be rendered. */
export default function IsolatedMeter({ type, ...meterProps }) {
  const t = useTranslator();
  const fallback = (
    <ValueMeter
      label={t(METERS[type].labelKey)}
      caption={t('fly.meterFailed')}
      value={UNKNOWN_VALUE}
      {...meterProps}
    />
  );
  return (
    <PartBoundary fallback={fallback}>
      <Meter type={type} {...meterProps} />
    </PartBoundary>
  );
}
