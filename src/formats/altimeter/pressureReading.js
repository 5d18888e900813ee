import { calculatePressure } from '../../domain/instruments/atmosphere';

export const PASCALS_PER_HECTOPASCAL = 100;

// From about 10 km up to below the Dead Sea. Markers for a missing value are outside this range.
const MIN_PRESSURE_HPA = 250;
const MAX_PRESSURE_HPA = 1100;

function isPlausiblePressure(pressureHpa) {
  return pressureHpa >= MIN_PRESSURE_HPA && pressureHpa <= MAX_PRESSURE_HPA;
}

/**
 * Returns `{ pressureHpa, formatName, isFromAltitude, batteryPercent }`, or null without a plausible
 * pressure. standardAltitudeM refers to 1013.25 hPa and is used only if pressureHpa is missing.
 */
export function createPressureReading(formatName, values) {
  const { pressureHpa, standardAltitudeM, batteryPercent = null } = values;
  const isFromAltitude = !isPlausiblePressure(pressureHpa);
  const reading = {
    pressureHpa: isFromAltitude ? calculatePressure(standardAltitudeM) : pressureHpa,
    formatName,
    isFromAltitude,
    batteryPercent,
  };
  return isPlausiblePressure(reading.pressureHpa) ? reading : null;
}
