const MAX_TIMESTAMP_ERROR_MILLIS = 30_000;

/**
 * A fix's skew is its timestamp minus the device time of its delivery. It is not always near 0,
 * because Android can report GPS time. skewMillis is the skew that a current fix is expected to have.
 * lastDelivery is `{ t, receivedAt }` of the latest fix, or null.
 */
export function createTimestampFilter(lastDelivery = null) {
  return { skewMillis: 0, lastDelivery };
}

/** Two consecutive fixes with the same skew show a different clock; one alone is an error. */
function hasSameSkew(previous, next) {
  const skewChangeMillis = next.t - next.receivedAt - (previous.t - previous.receivedAt);
  return next.t > previous.t && Math.abs(skewChangeMillis) <= MAX_TIMESTAMP_ERROR_MILLIS;
}

/**
 * Removes from an ordered batch the fixes that are from the future or older than maxAgeMillis, such
 * as the system's cached position. `now` is the device time. Returns `{ filter, fixes }`.
 */
export function filterTimestamps(filter, batch, { now, maxAgeMillis }) {
  function isPlausible(fix, skewMillis) {
    const ageMillis = now + skewMillis - fix.t;
    return (
      ageMillis >= -MAX_TIMESTAMP_ERROR_MILLIS &&
      ageMillis <= maxAgeMillis + MAX_TIMESTAMP_ERROR_MILLIS
    );
  }

  if (batch.length === 0) {
    return { filter, fixes: [] };
  }
  const newest = { t: batch.at(-1).t, receivedAt: now };
  const previous = batch.length > 1 ? { t: batch.at(-2).t, receivedAt: now } : filter.lastDelivery;
  const hasSkewChanged =
    !isPlausible(newest, filter.skewMillis) && previous !== null && hasSameSkew(previous, newest);
  const skewMillis = hasSkewChanged ? newest.t - now : filter.skewMillis;
  return {
    filter: { skewMillis, lastDelivery: newest },
    fixes: batch.filter((fix) => isPlausible(fix, skewMillis)),
  };
}
