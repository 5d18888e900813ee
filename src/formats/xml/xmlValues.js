import { MILLIS_PER_MINUTE, MILLIS_PER_SECOND } from '../../config/units';
import { sanitizeAltitude } from '../../domain/geo/sanitizeAltitude';
import { FormatError } from '../FormatError';
import { parseGroupedNumber } from '../parseGroupedNumber';

// Seven decimals are about a centimeter.
const DEGREE_DECIMAL_COUNT = 7;
const ALTITUDE_DECIMAL_COUNT = 1;
const MAX_QUOTED_LENGTH = 60;

const GROUP_SEPARATOR_PATTERN = /[,'’\s]/;
const TIME_PATTERN =
  /^(\d{4})-(\d\d?)-(\d\d?)[T ](\d\d?):(\d\d)(?::(\d\d(?:[.,]\d+)?))?\s*(?:Z|UTC|([+-])(\d\d):?(\d\d)?)?$/i;

/** Returns the number in trimmed text, with a decimal point or comma, or null. */
function parseDecimal(text) {
  const value = Number(text.replace(',', '.'));
  return text !== '' && Number.isFinite(value) ? value : null;
}

/** Returns `{ lat, lon }`, or null if a value is missing, not a number or out of range. */
export function parsePosition(latText, lonText) {
  const lat = parseDecimal(latText);
  const lon = parseDecimal(lonText);
  const isValid = lat !== null && lon !== null && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isValid ? { lat, lon } : null;
}

/** Returns meters, or null. XML has a decimal point, so only with a comma is 1,460 ambiguous. */
export function parseAltitude(text, hasDecimalComma = false) {
  const isPlain = hasDecimalComma || !GROUP_SEPARATOR_PATTERN.test(text);
  return sanitizeAltitude(isPlain ? parseDecimal(text) : parseGroupedNumber(text));
}

export function createPositionError(sourceText) {
  const value = sourceText.slice(0, MAX_QUOTED_LENGTH);
  return new FormatError('invalidPosition', `Invalid position: ${value}`, { value });
}

/** Returns epoch milliseconds or null. A time without a zone is UTC, unlike in `Date.parse`. */
export function parseTime(text) {
  const match = TIME_PATTERN.exec(text);
  if (match === null) {
    return null;
  }
  const [, year, month, day, hour, minute, second = '0', sign, zoneHour = 0, zoneMinute = 0] =
    match;
  const zoneOffsetMinutes = (sign === '-' ? -1 : 1) * (Number(zoneHour) * 60 + Number(zoneMinute));
  return (
    Date.UTC(Number(year), Number(month) - 1, Number(day), Number(hour), Number(minute)) +
    Math.round(parseDecimal(second) * MILLIS_PER_SECOND) -
    zoneOffsetMinutes * MILLIS_PER_MINUTE
  );
}

/** Never uses an exponent, which xsd:decimal forbids. */
export function formatDegrees(angleDeg) {
  return angleDeg.toFixed(DEGREE_DECIMAL_COUNT);
}

/** Returns undefined for an unknown altitude, so that the XML builder omits it. */
export function formatAltitude(altitudeM) {
  return altitudeM?.toFixed(ALTITUDE_DECIMAL_COUNT);
}

export function formatTime(time) {
  return new Date(time).toISOString().replace('.000Z', 'Z');
}
