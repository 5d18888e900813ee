import { EMPTY_JUMP_FILTER, updateJumpFilter } from '../fixFilter/jumpFilter';
import { ALTITUDE_RULE } from '../fixFilter/jumpRules';
import { calculateBarometricAltitude } from './atmosphere';
import { appendVarioSample, calculateVerticalSpeed } from './vario';

// A channel is the recent history of one altitude source. Each source has its own vario window,
// because the offset between two sources inside one window would read as a strong climb.

const MAX_PRESSURE_AGE_MILLIS = 3000;
export const MAX_FIX_AGE_MILLIS = 5000;

export const EMPTY_CHANNELS = { external: null, phone: null, gps: null };

/**
 * A sample's null pressureHpa means that the source has disconnected. The channel's is null during a
 * spike, and its window restarts at a jump.
 */
export function updatePressureChannel(channel, { t, pressureHpa }) {
  if (pressureHpa === null) {
    return null;
  }
  // Standard altitude makes the window independent of QNH changes.
  const altitudeM = calculateBarometricAltitude(pressureHpa);
  const sample = { t, altitudeM };
  const filter = updateJumpFilter(channel?.filter ?? EMPTY_JUMP_FILTER, sample, ALTITUDE_RULE);
  const window = appendVarioSample(
    channel === null || filter.hasJumped ? [] : channel.window,
    sample,
  );
  return {
    updatedAt: t,
    filter,
    pressureHpa: filter.isPlausible ? pressureHpa : null,
    window,
    varioMs: calculateVerticalSpeed(window),
  };
}

/**
 * The window restarts at a jump of the altitude, and when `stream` changes, because location streams
 * differ in their geoid model.
 */
export function updateGpsChannel(channel, { t, fix, stream }, hasJumped) {
  const previousWindow =
    channel !== null && channel.stream === stream && !hasJumped ? channel.window : [];
  const window =
    fix.gpsAltM === null
      ? []
      : appendVarioSample(previousWindow, { t: fix.t, altitudeM: fix.gpsAltM }, MAX_FIX_AGE_MILLIS);
  return { updatedAt: t, stream, window, varioMs: calculateVerticalSpeed(window) };
}

/** Replaces each channel whose last sample is too old at time `now` with null. */
export function expireChannels(channels, now) {
  return {
    external: expireChannel(channels.external, now, MAX_PRESSURE_AGE_MILLIS),
    phone: expireChannel(channels.phone, now, MAX_PRESSURE_AGE_MILLIS),
    gps: expireChannel(channels.gps, now, MAX_FIX_AGE_MILLIS),
  };
}

function expireChannel(channel, now, maxAgeMillis) {
  // The absolute value also expires samples when the clock has been set back.
  return channel !== null && Math.abs(now - channel.updatedAt) <= maxAgeMillis ? channel : null;
}
