import { useFormatter, useSetting, useTranslator } from '../../hooks/useSettings';
import ValueMeter from './ValueMeter';

/** A barometric altitude depends on its QNH, so that is the caption. */
export default function BarometricMeter(meterProps) {
  const t = useTranslator();
  const qnh = useFormatter().formatPressure(useSetting('qnhHpa'));
  return <ValueMeter caption={t('meters.qnhCaption', qnh)} {...meterProps} />;
}
