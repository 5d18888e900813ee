import { MAX_GLIDE_RATIO } from './glideRatio';

/** The default of XCSoar and LK8000. */
export const SAFETY_HEIGHT_M = 300;

function calculateHeightAboveTarget({ fix }, target) {
  const altitudeM = fix?.gpsAltM ?? null;
  const elevationM = target?.elevationM ?? null;
  if (altitudeM === null || elevationM === null || target.distanceM === null) {
    return null;
  }
  return altitudeM - elevationM;
}

/**
 * Returns the height in meters above the target at the current glide ratio, without a safety
 * height. It is negative if the glide ends short, and null unless the pilot is gliding.
 */
export function calculateArrivalHeight({ flightState, soaring, navigation: { target } }) {
  const heightM = calculateHeightAboveTarget(flightState, target);
  const { glideRatio } = soaring;
  return heightM === null || glideRatio === null ? null : heightM - target.distanceM / glideRatio;
}

/** Returns the glide ratio that arrives SAFETY_HEIGHT_M above the target, or null if none does. */
export function calculateRequiredGlideRatio({ flightState, navigation: { target } }) {
  const heightM = calculateHeightAboveTarget(flightState, target);
  if (heightM === null || heightM <= SAFETY_HEIGHT_M) {
    return null;
  }
  const glideRatio = target.distanceM / (heightM - SAFETY_HEIGHT_M);
  return glideRatio > MAX_GLIDE_RATIO ? null : glideRatio;
}
