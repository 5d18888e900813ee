import { MAX_QNH_HPA, MIN_QNH_HPA } from '../../config/limits';
import { UNIT_SIZES, UNIT_SYSTEMS } from '../../config/units';
import { calculateQnh } from '../../domain/instruments/atmosphere';

// Each exported function returns `{ qnhHpa, error }`, one of which is null.

// From below the Dead Sea to above Everest.
export const MIN_ELEVATION_M = -500;
export const MAX_ELEVATION_M = 9000;

const HECTOPASCALS_PER_INCH_OF_MERCURY = 33.8639;
const HECTOPASCALS_PER_MILLIMETER_OF_MERCURY = 1.333224;

const DECIMAL_PATTERN = /^[+-]?\d+(\.\d*)?$/;
// In 1,900 and 1.900 the separator groups digits: no elevation is typed to a millimeter.
const DIGIT_GROUP_PATTERN = /^([+-]?[1-9]\d?)[.,'’](\d{3})(?!\d)/;

function parseTypedNumber(text) {
  const decimalText = text
    .replace(/\s/g, '')
    .replace(/[−–]/, '-')
    .replace(DIGIT_GROUP_PATTERN, '$1$2')
    .replace(',', '.');
  return DECIMAL_PATTERN.test(decimalText) ? Number(decimalText) : null;
}

function isValidQnh(qnhHpa) {
  return qnhHpa >= MIN_QNH_HPA && qnhHpa <= MAX_QNH_HPA;
}

function rejectEntry(error) {
  return { qnhHpa: null, error };
}

/** Reads hPa, or inches or millimeters of mercury, whose valid ranges do not overlap. */
export function parseQnhEntry(text) {
  const value = parseTypedNumber(text);
  if (value === null) {
    return rejectEntry('notNumber');
  }
  const qnhHpa = [
    value,
    value * HECTOPASCALS_PER_INCH_OF_MERCURY,
    value * HECTOPASCALS_PER_MILLIMETER_OF_MERCURY,
  ].find(isValidQnh);
  return qnhHpa === undefined ? rejectEntry('qnhOutOfRange') : { qnhHpa, error: null };
}

/** Returns the QNH with which pressureHpa reads as elevationM. */
export function deriveQnh(pressureHpa, elevationM) {
  const qnhHpa = calculateQnh(pressureHpa, elevationM);
  return isValidQnh(qnhHpa) ? { qnhHpa, error: null } : rejectEntry('pressureMismatch');
}

/** `text` is the present elevation in the altitude unit of unitSystem. */
export function parseElevationEntry(text, { unitSystem, pressureHpa }) {
  const value = parseTypedNumber(text);
  if (value === null) {
    return rejectEntry('notNumber');
  }
  const elevationM = value * UNIT_SIZES[UNIT_SYSTEMS[unitSystem].altitude];
  if (Math.round(elevationM) < MIN_ELEVATION_M || Math.round(elevationM) > MAX_ELEVATION_M) {
    return rejectEntry('elevationOutOfRange');
  }
  return deriveQnh(pressureHpa, elevationM);
}
