import { getTimes } from 'suncalc';
import { MILLIS_PER_DAY } from '../../config/units';

// 0.1° moves the sunset by less than a minute.
const POSITION_STEPS_PER_DEGREE = 10;

let cachedSunset = { key: null, time: null };

/** Returns the mean solar time at `lon` in days since the epoch. Its fraction is 0.5 at noon. */
export function calculateSolarDays(time, lon) {
  return time / MILLIS_PER_DAY + lon / 360;
}

/** Returns the time of this solar day's sunset at a level horizon, or null in polar day and night. */
export function findSunsetTime(time, position) {
  const [lat, lon] = [position.lat, position.lon].map(
    (angleDeg) => Math.round(angleDeg * POSITION_STEPS_PER_DEGREE) / POSITION_STEPS_PER_DEGREE,
  );
  const key = `${Math.floor(calculateSolarDays(time, lon))}/${lat}/${lon}`;
  if (key !== cachedSunset.key) {
    cachedSunset = { key, time: getTimes(new Date(time), lat, lon).sunset?.getTime() ?? null };
  }
  return cachedSunset.time;
}

/** Like `findSunsetTime`, for the sunrise. */
export function findSunriseTime(time, { lat, lon }) {
  return getTimes(new Date(time), lat, lon).sunrise?.getTime() ?? null;
}
