import { memo } from 'react';
import { useReadings } from '../../hooks/useReadings';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import { METERS } from './meterTable';

export default memo(function Meter({ type, width, height }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const { labelKey, selectValues, Renderer } = METERS[type];
  const values = useReadings((readings) => selectValues(readings, { formatter, t }));
  return <Renderer label={t(labelKey)} width={width} height={height} {...values} />;
});
