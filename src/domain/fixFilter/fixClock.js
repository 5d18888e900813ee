import { MILLIS_PER_HOUR, MILLIS_PER_SECOND } from '../../config/units';
import { CLOCK_TOLERANCE_MILLIS, isClockStep } from './clockStep';
import { isDropout } from './dropout';

// A timestamp that is off by more is suspect wherever its position is.
const MAX_TIMESTAMP_ERROR_MILLIS = 30_000;

const MAX_SKEW_JITTER_MILLIS = 2000;

// Deliveries that are closer together are a backlog, whose timing does not measure the clock.
const MIN_DELIVERY_INTERVAL_MILLIS = 400;

// Up to this difference the device clock is more likely wrong; beyond it, GPS time is.
const MAX_DEVICE_CLOCK_ERROR_MILLIS = MILLIS_PER_HOUR;

/**
 * Keeps the time of a flight continuous when the clock of its fixes steps: a disturbed receiver's, or
 * the device's on iOS. A fix's skew is its timestamp minus the device time at which it was measured.
 * - skewMillis: the skew that a current fix is expected to have;
 * - offsetMillis: the correction that is added to each timestamp;
 * - last: the newest accepted fix, with its corrected `time` and the fields of its `delivery`;
 * - previous: the preceding fix if it was late or suspect, or else null.
 */
export const INITIAL_FIX_CLOCK = { skewMillis: 0, offsetMillis: 0, last: null, previous: null };

function measureMonotonicInterval(last, delivery) {
  return last.monotonicTime === null
    ? delivery.measuredAt - last.measuredAt
    : delivery.monotonicTime - last.monotonicTime;
}

function acceptFix(clock, fix, delivery, hasDeviceClockStepped = false) {
  const time = fix.t + clock.offsetMillis;
  const { deliveredAt, measuredAt, monotonicTime } = delivery;
  const last = { fix, time, deliveredAt, measuredAt, monotonicTime };
  return {
    clock: { ...clock, last, previous: null },
    status: 'current',
    time,
    hasDeviceClockStepped,
  };
}

/** Returns the offset with which `fix` follows the last one after the time that really passed. */
function calculateOffset({ last, offsetMillis }, fix, delivery) {
  if (last === null) {
    const skewMillis = fix.t - delivery.measuredAt;
    return Math.abs(skewMillis) > MAX_DEVICE_CLOCK_ERROR_MILLIS ? -skewMillis : 0;
  }
  const monotonicMillis = measureMonotonicInterval(last, delivery);
  if (Math.abs(fix.t - last.fix.t - monotonicMillis) <= CLOCK_TOLERANCE_MILLIS) {
    return offsetMillis;
  }
  // The monotonic clock stops while the phone sleeps, and the device clock can have been set back.
  const deviceMillis = delivery.measuredAt - last.measuredAt;
  const elapsedMillis = Math.max(monotonicMillis, deviceMillis, MILLIS_PER_SECOND);
  const nextOffsetMillis = Math.round(last.time + elapsedMillis - fix.t);
  return Math.abs(nextOffsetMillis) <= CLOCK_TOLERANCE_MILLIS ? 0 : nextOffsetMillis;
}

/** Returns 'current', 'late' for a delayed part of the track, or 'suspect' for a wrong timestamp. */
function classifyFix({ skewMillis, offsetMillis, last, previous }, fix, delivery) {
  const ageMillis = delivery.deliveredAt + skewMillis - fix.t;
  if (
    ageMillis < -MAX_TIMESTAMP_ERROR_MILLIS ||
    ageMillis > delivery.maxAgeMillis + MAX_TIMESTAMP_ERROR_MILLIS
  ) {
    return 'suspect';
  }
  if (last === null) {
    return 'current';
  }
  const intervalMillis = fix.t + offsetMillis - last.time;
  const elapsedMillis = delivery.measuredAt - last.measuredAt;
  const isAhead = fix.t - delivery.measuredAt - skewMillis > CLOCK_TOLERANCE_MILLIS;
  const continuesLateBatch =
    previous?.status === 'late' && previous.deliveredAt === delivery.deliveredAt;
  // A batch that starts before the last fix is late, unless the next delivery has its skew.
  const startsBatch =
    delivery.deliveredAt !== last.deliveredAt && delivery.measuredAt < delivery.deliveredAt;
  const hasStepped =
    (isAhead || (intervalMillis < 0 && !startsBatch)) &&
    !continuesLateBatch &&
    elapsedMillis >= MIN_DELIVERY_INTERVAL_MILLIS &&
    isClockStep(last.fix, fix, elapsedMillis);
  if (hasStepped) {
    return 'suspect';
  }
  return intervalMillis > 0 ? 'current' : 'late';
}

/** Two consecutive fixes with the same new skew show another clock; one alone is an error. */
function confirmsNewSkew({ skewMillis: expectedMillis, previous }, fix, delivery) {
  const skewMillis = fix.t - delivery.measuredAt;
  return (
    previous !== null &&
    fix.t > previous.t &&
    Math.abs(skewMillis - previous.skewMillis) <= MAX_SKEW_JITTER_MILLIS &&
    Math.abs(skewMillis - expectedMillis) > CLOCK_TOLERANCE_MILLIS &&
    (previous.status === 'suspect' ||
      delivery.deliveredAt - previous.deliveredAt >= MIN_DELIVERY_INTERVAL_MILLIS)
  );
}

/** True if the device clock is slow by too little to make a fix suspect. A delay only lowers a skew. */
function isSteadilyAhead({ skewMillis: expectedMillis, last }, skewMillis) {
  return (
    last !== null &&
    skewMillis - expectedMillis > CLOCK_TOLERANCE_MILLIS &&
    Math.abs(skewMillis - (last.fix.t - last.measuredAt)) <= MAX_SKEW_JITTER_MILLIS
  );
}

/** A forward step of the device clock stays a gap, because sleep looks the same. */
function hasDeviceSteppedForward({ last }, fix, delivery) {
  return (
    last !== null &&
    isDropout(fix.t - last.fix.t) &&
    measureMonotonicInterval(last, delivery) <= CLOCK_TOLERANCE_MILLIS &&
    isDropout(delivery.deliveredAt - last.deliveredAt)
  );
}

/**
 * Returns `{ clock, status, time, hasDeviceClockStepped }` for the next fix, with the status of
 * `classifyFix` and the corrected `time`. `delivery` has the device times deliveredAt and measuredAt,
 * the monotonicTime of the measurement, maxAgeMillis for a late fix, and isRecording.
 */
export function updateFixClock(clock, fix, delivery) {
  const skewMillis = fix.t - delivery.measuredAt;
  const hasSteppedBackWithDevice =
    delivery.deliveredAt < clock.last?.deliveredAt - CLOCK_TOLERANCE_MILLIS &&
    Math.abs(skewMillis - clock.skewMillis) <= CLOCK_TOLERANCE_MILLIS;
  if (hasSteppedBackWithDevice) {
    const offsetMillis = delivery.isRecording
      ? calculateOffset(clock, fix, delivery)
      : clock.offsetMillis;
    return acceptFix({ ...clock, offsetMillis }, fix, delivery, true);
  }
  const status = classifyFix(clock, fix, delivery);
  if (status === 'current') {
    const nextClock = isSteadilyAhead(clock, skewMillis) ? { ...clock, skewMillis } : clock;
    return acceptFix(nextClock, fix, delivery, hasDeviceSteppedForward(clock, fix, delivery));
  }
  if (confirmsNewSkew(clock, fix, delivery)) {
    const offsetMillis = calculateOffset(clock, fix, delivery);
    return acceptFix({ ...clock, skewMillis, offsetMillis }, fix, delivery);
  }
  const previous = { t: fix.t, status, skewMillis, deliveredAt: delivery.deliveredAt };
  return {
    clock: { ...clock, previous },
    status,
    time: fix.t + clock.offsetMillis,
    hasDeviceClockStepped: false,
  };
}
