import { INITIAL_ALTITUDE_FILTER, updateAltitudeFilter } from '../fixFilter/altitudeFilter';
import { selectAltitude } from './altimeter';
import {
  EMPTY_CHANNELS,
  expireChannels,
  MAX_FIX_AGE_MILLIS,
  updateGpsChannel,
  updatePressureChannel,
} from './altitudeChannels';
import { calculateBarometricAltitude } from './atmosphere';
import { completeGroundMotion, updateCourse } from './groundMotion';

const PRESSURE_SOURCES = ['external', 'phone'];
const MAX_DELIVERY_JITTER_MILLIS = 2000;

/** Every instrument value, in SI units. An unknown or expired value is null. */
export const INITIAL_FLIGHT_STATE = {
  now: null,
  // By how much the time of the fixes is ahead of the device time `now`.
  fixTimeOffsetMillis: 0,
  // `fix` expires after 5 s. `lastFix` and `courseDeg` do not, so that the map keeps its position.
  fix: null,
  // The gpsAltM of both fixes has passed altitudeFilter.
  lastFix: null,
  courseDeg: null,
  pressureHpa: null,
  pressureSource: null,
  baroAltM: null,
  altitudeM: null,
  altitudeSource: null,
  varioMs: null,
  channels: EMPTY_CHANNELS,
  altitudeFilter: INITIAL_ALTITUDE_FILTER,
};

/**
 * Returns the flight state after one sample. `sample.t` is the device time of the sample:
 * `{ type: 'fix', t, fix, stream }`, `{ type: 'pressure', t, source, pressureHpa }` with source
 * 'phone' or 'external', or `{ type: 'tick', t }`, which only expires old values.
 * instrumentConfig is `{ qnhHpa, hasCurrentQnh }`.
 */
export function updateFlightState(flightState, sample, instrumentConfig) {
  const channels = expireChannels(flightState.channels, sample.t);
  let { lastFix, fixTimeOffsetMillis, altitudeFilter } = flightState;
  if (sample.type === 'pressure') {
    channels[sample.source] = updatePressureChannel(channels[sample.source], sample);
  }
  const pressureSource = PRESSURE_SOURCES.find((source) => channels[source]?.pressureHpa) ?? null;
  const pressureHpa = channels[pressureSource]?.pressureHpa ?? null;
  if (sample.type === 'fix') {
    const pressureAltM = pressureHpa === null ? null : calculateBarometricAltitude(pressureHpa);
    altitudeFilter = updateAltitudeFilter(altitudeFilter, sample.fix, pressureAltM);
    channels.gps = updateGpsChannel(channels.gps, sample, altitudeFilter.gps.hasJumped);
    fixTimeOffsetMillis = updateTimeOffset(fixTimeOffsetMillis, sample.fix.t - sample.t);
    const gpsAltM = altitudeFilter.altitudeM;
    const filteredFix = gpsAltM === sample.fix.gpsAltM ? sample.fix : { ...sample.fix, gpsAltM };
    lastFix = completeGroundMotion(lastFix, filteredFix, MAX_FIX_AGE_MILLIS);
  }

  const fix = channels.gps === null ? null : lastFix;
  const { qnhHpa, hasCurrentQnh } = instrumentConfig;
  const baroAltM = pressureHpa === null ? null : calculateBarometricAltitude(pressureHpa, qnhHpa);
  const altimeter = selectAltitude({
    baroAltM,
    gpsAltM: fix?.gpsAltM ?? null,
    hasCurrentQnh,
    isCarried: altitudeFilter.carriedSince !== null,
  });
  return {
    now: sample.t,
    fixTimeOffsetMillis,
    fix,
    lastFix,
    courseDeg: fix === null ? flightState.courseDeg : updateCourse(flightState.courseDeg, fix),
    pressureHpa,
    pressureSource,
    baroAltM,
    altitudeM: altimeter.altitudeM,
    altitudeSource: altimeter.altitudeSource,
    varioMs: channels.external?.varioMs ?? channels.phone?.varioMs ?? channels.gps?.varioMs ?? null,
    channels,
    altitudeFilter,
  };
}

/** Ignores delivery jitter, which would make the flight timer stutter. */
function updateTimeOffset(offsetMillis, measuredMillis) {
  return Math.abs(measuredMillis - offsetMillis) > MAX_DELIVERY_JITTER_MILLIS
    ? measuredMillis
    : offsetMillis;
}

/** Returns the flight state at a stored track point, with the values that were recorded there. */
export function restoreFlightState(flightState, point) {
  return {
    now: point.t,
    fixTimeOffsetMillis: 0,
    fix: point,
    lastFix: point,
    courseDeg: updateCourse(flightState.courseDeg, point),
    pressureHpa: point.pressureHpa,
    pressureSource: null,
    baroAltM: point.baroAltM,
    altitudeM: point.gpsAltM,
    altitudeSource: point.gpsAltM === null ? null : 'gps',
    varioMs: point.varioMs,
    channels: EMPTY_CHANNELS,
    altitudeFilter: INITIAL_ALTITUDE_FILTER,
  };
}
