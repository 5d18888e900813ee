const BAND_UPPER_LIMITS_MS = [-1.8, -0.3, 0.4, 1.6, 2.8, Infinity];

/** Returns 0 (strong sink) to 5 (strong climb). An unknown varioMs counts as level flight. */
export function getClimbBandIndex(varioMs) {
  return BAND_UPPER_LIMITS_MS.findIndex((limitMs) => (varioMs ?? 0) < limitMs);
}
