import { MILLIS_PER_MINUTE, MILLIS_PER_SECOND } from '../../config/units';

const MIN_DROPOUT_MILLIS = 30_000;
const MIN_DROPOUT_INTERVAL_COUNT = 3;
const MIN_LONG_DROPOUT_MILLIS = 5 * MILLIS_PER_MINUTE;

/** True if intervalMillis between two points is a loss of signal, and not a sparse track's rate. */
export function isDropout(intervalMillis, usualIntervalMillis = MILLIS_PER_SECOND) {
  return (
    intervalMillis > MIN_DROPOUT_MILLIS &&
    intervalMillis > MIN_DROPOUT_INTERVAL_COUNT * usualIntervalMillis
  );
}

/** True if the live fixes before a dropout of intervalMillis do not constrain those after it. */
export function isLongDropout(intervalMillis) {
  return intervalMillis >= MIN_LONG_DROPOUT_MILLIS;
}
