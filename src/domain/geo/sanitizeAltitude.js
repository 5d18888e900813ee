// Below the Dead Sea's pressure altitude, and above the records of sailplanes and hot-air balloons.
const MIN_ALTITUDE_M = -1000;
const MAX_ALTITUDE_M = 25_000;

/** Returns null for an impossible altitude, such as the -9999 or 99999 that files write for "unknown". */
export function sanitizeAltitude(altitudeM) {
  return altitudeM >= MIN_ALTITUDE_M && altitudeM <= MAX_ALTITUDE_M ? altitudeM : null;
}
