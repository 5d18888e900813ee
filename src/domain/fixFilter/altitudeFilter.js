import { EMPTY_JUMP_FILTER, updateJumpFilter } from './jumpFilter';
import { ALTITUDE_OFFSET_RULE, ALTITUDE_RULE } from './jumpRules';

/**
 * Judges the GPS altitude of live fixes. altitudeM is the altitude to use, or null if it is unknown.
 * carriedSince is the time since which it has come from the barometer, or null. offsetM is the last
 * plausible difference between GPS and pressure altitude.
 */
export const INITIAL_ALTITUDE_FILTER = {
  gps: EMPTY_JUMP_FILTER,
  offset: EMPTY_JUMP_FILTER,
  lastPair: null,
  offsetM: null,
  altitudeM: null,
  carriedSince: null,
};

function updateOffset({ offset, lastPair }, t, pair) {
  const sample = { t, altitudeM: pair.gpsAltM - pair.pressureAltM };
  const nextOffset = updateJumpFilter(offset, sample, ALTITUDE_OFFSET_RULE);
  const isPressureStep =
    nextOffset.hasJumped &&
    Math.abs(pair.pressureAltM - lastPair.pressureAltM) > Math.abs(pair.gpsAltM - lastPair.gpsAltM);
  return isPressureStep
    ? updateJumpFilter(EMPTY_JUMP_FILTER, sample, ALTITUDE_OFFSET_RULE)
    : nextOffset;
}

/** pressureAltM is the current standard altitude, or null without a barometer. */
export function updateAltitudeFilter(filter, { t, gpsAltM }, pressureAltM) {
  if (gpsAltM === null) {
    return { ...filter, altitudeM: null, carriedSince: null };
  }
  const gps = updateJumpFilter(filter.gps, { t, altitudeM: gpsAltM }, ALTITUDE_RULE);
  if (pressureAltM === null) {
    return { ...filter, gps, altitudeM: gps.isPlausible ? gpsAltM : null, carriedSince: null };
  }
  const lastPair = { gpsAltM, pressureAltM };
  const offset = updateOffset(filter, t, lastPair);
  if (gps.isPlausible && offset.isPlausible) {
    const offsetM = offset.runs.at(-1).anchor.altitudeM;
    return { gps, offset, lastPair, offsetM, altitudeM: gpsAltM, carriedSince: null };
  }
  const { offsetM } = filter;
  const altitudeM = offsetM === null ? null : pressureAltM + offsetM;
  const carriedSince = altitudeM === null ? null : (filter.carriedSince ?? t);
  return { gps, offset, lastPair, offsetM, altitudeM, carriedSince };
}
