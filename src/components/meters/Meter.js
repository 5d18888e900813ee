import { memo } from 'react';
import { useReadings } from '../../hooks/useReadings';
import { useFormatter, useSetting, useTranslator } from '../../hooks/useSettings';
import { METERS } from './meterTable';

/** A live meter of `width` and `height`. Another prop, such as `label`, replaces the table's value. */
export default memo(function Meter({ type, ...rendererProps }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const compassMode = useSetting('compass');
  const { labelKey, selectValues, Renderer } = METERS[type];
  const values = useReadings((readings) => selectValues(readings, { formatter, t, compassMode }));
  return <Renderer label={t(labelKey)} {...values} {...rendererProps} />;
});
