import { UNIT_SIZES } from '../config/units';
import { createNumberFormat, createQuantity } from './numberFormat';
import { getTranslator } from './translator';

export function createRadiusFormat(language) {
  const { formatNumber } = createNumberFormat(language);
  const labels = getTranslator(language)('units');
  return {
    /** Returns a quantity as on a task board: metric in every unit system, and not rounded. */
    formatRadius(radiusM) {
      const isInKilometers = radiusM >= UNIT_SIZES.km && radiusM % 100 === 0;
      if (!isInKilometers) {
        return createQuantity(formatNumber(radiusM), labels.m);
      }
      const decimalCount = radiusM % UNIT_SIZES.km === 0 ? 0 : 1;
      return createQuantity(formatNumber(radiusM / UNIT_SIZES.km, decimalCount), labels.km);
    },
  };
}
