import { createNumberFormat } from './numberFormat';
import { createRadiusFormat } from './radiusFormat';
import { createTimeFormat } from './timeFormat';
import { createUnitFormat } from './unitFormat';

const formatterCache = new Map();

/** Returns the number, unit and time formatters; the same object for the same arguments. */
export function getFormatter(language, unitSystem) {
  const cacheKey = `${language}/${unitSystem}`;
  if (!formatterCache.has(cacheKey)) {
    formatterCache.set(cacheKey, {
      ...createNumberFormat(language),
      ...createUnitFormat(language, unitSystem),
      ...createRadiusFormat(language),
      ...createTimeFormat(language),
    });
  }
  return formatterCache.get(cacheKey);
}
