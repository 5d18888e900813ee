import { BYTES_PER_MEGABYTE } from '../config/limits';
import { UNIT_SIZES, UNIT_SYSTEMS } from '../config/units';
import { createNumberFormat, createQuantity, UNKNOWN_VALUE } from './numberFormat';
import { getTranslator } from './translator';

const MAX_SHORT_DISTANCE = 1000;
const FEET_PER_MINUTE_STEP = 10;
const ESTIMATE_STEP = 10;

function convertToUnit(valueSi, unit) {
  return Number.isFinite(valueSi) ? valueSi / UNIT_SIZES[unit] : NaN;
}

function getDistanceDecimalCount(distance) {
  if (distance < 0.995) {
    return 2;
  }
  return distance < 99.95 ? 1 : 0;
}

/** Each function takes an SI value or null and returns a quantity; see `createQuantity`. */
export function createUnitFormat(language, unitSystem) {
  const { formatNumber } = createNumberFormat(language);
  const labels = getTranslator(language)('units');
  const units = UNIT_SYSTEMS[unitSystem];

  function formatInUnit(valueSi, unit, decimalCount, options) {
    const value = formatNumber(convertToUnit(valueSi, unit), decimalCount, options);
    return createQuantity(value, labels[unit]);
  }

  function formatDegrees(angleDeg, positiveLabel, negativeLabel) {
    return `${formatNumber(Math.abs(angleDeg), 5)}°\u00A0${angleDeg < 0 ? negativeLabel : positiveLabel}`;
  }

  return {
    /** `options` is that of `formatNumber`. */
    formatAltitude: (altitudeM, options) => formatInUnit(altitudeM, units.altitude, 0, options),

    /** Rounds to tens of the unit with `round`, which is Math.floor or Math.ceil: the safe side. */
    formatEstimatedAltitude(altitudeM, round, options) {
      const altitude = round(convertToUnit(altitudeM, units.altitude) / ESTIMATE_STEP);
      const value = formatNumber(altitude * ESTIMATE_STEP, 0, options);
      return createQuantity(value, labels[units.altitude]);
    },

    formatSpeed: (speedMs) => formatInUnit(speedMs, units.speed, 0),

    formatVario(varioMs) {
      if (units.vario !== 'fpm') {
        return formatInUnit(varioMs, units.vario, 1, { showPlusSign: true });
      }
      const stepCount = Math.round(convertToUnit(varioMs, 'fpm') / FEET_PER_MINUTE_STEP);
      const value = formatNumber(stepCount * FEET_PER_MINUTE_STEP, 0, { showPlusSign: true });
      return createQuantity(value, labels.fpm);
    },

    formatDistance(distanceM) {
      const { shortDistance, distance } = units;
      const isShort =
        shortDistance !== null &&
        Math.round(convertToUnit(distanceM, shortDistance)) < MAX_SHORT_DISTANCE;
      if (isShort) {
        return formatInUnit(distanceM, shortDistance, 0);
      }
      const decimalCount = getDistanceDecimalCount(convertToUnit(distanceM, distance));
      return formatInUnit(distanceM, distance, decimalCount);
    },

    formatPressure: (pressureHpa, decimalCount = 1) =>
      createQuantity(formatNumber(pressureHpa, decimalCount), labels.hpa),

    formatFileSize(byteCount) {
      const megabytes = Number.isFinite(byteCount) ? byteCount / BYTES_PER_MEGABYTE : NaN;
      if (megabytes < 0.1) {
        return createQuantity(formatNumber(Math.ceil(megabytes * 1024)), labels.kb);
      }
      const [size, label] =
        megabytes >= 999.5 ? [megabytes / 1024, labels.gb] : [megabytes, labels.mb];
      return createQuantity(formatNumber(size, size < 9.95 ? 1 : 0), label);
    },

    /** Returns text: 062°. */
    formatBearing: (bearingDeg) =>
      Number.isFinite(bearingDeg)
        ? `${String(Math.round(bearingDeg) % 360).padStart(3, '0')}°`
        : UNKNOWN_VALUE,

    /** Returns text: 47.30500° N, 11.37700° E. */
    formatCoordinates: ({ lat, lon }) =>
      `${formatDegrees(lat, labels.north, labels.south)}, ${formatDegrees(lon, labels.east, labels.west)}`,
  };
}
