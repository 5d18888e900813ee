import dayjs from 'dayjs';
import { MAX_RADIUS_M } from '../../config/limits';
import { MILLIS_PER_DAY, MILLIS_PER_SECOND, UNIT_SIZES } from '../../config/units';

// Below this, a number without a unit is more likely kilometers, and GPS cannot resolve it.
const MIN_RADIUS_M = 10;
const METERS_PATTERN = /^(\d+|\d{1,3}(?:[.,]\d{3})+)(?:m|м)?$/;
const KILOMETERS_PATTERN = /^(\d+(?:[.,]\d+)?)(?:km?|км?)$/;
const TIME_PATTERN = /^([01]?\d|2[0-3])[:.h]?([0-5]\d)(?::([0-5]\d))?$/;

/** Reads "2500", "2,500 m" or "2.5 km". Returns meters, or null. */
export function parseRadiusEntry(text) {
  const entry = text.toLowerCase().replace(/\s/g, '');
  const meters = METERS_PATTERN.exec(entry)?.[1].replace(/\D/g, '');
  const kilometers = KILOMETERS_PATTERN.exec(entry)?.[1].replace(',', '.');
  const radiusM = Math.round(Number(meters ?? kilometers * UNIT_SIZES.km));
  return radiusM >= MIN_RADIUS_M && radiusM <= MAX_RADIUS_M ? radiusM : null;
}

/**
 * Reads a list of local times of the day of `now`, such as "12:30, 12.45 1300". Returns their seconds
 * after midnight UTC, or null if one is invalid.
 */
export function parseTimesEntry(text, now) {
  const matches = text
    .split(/[\s,;/]+/)
    .filter(Boolean)
    .map((word) => TIME_PATTERN.exec(word));
  if (matches.includes(null)) {
    return null;
  }
  return matches.map(([, hour, minute, second = 0]) => {
    const time = dayjs(now).hour(hour).minute(minute).second(second).millisecond(0).valueOf();
    return (time % MILLIS_PER_DAY) / MILLIS_PER_SECOND;
  });
}
