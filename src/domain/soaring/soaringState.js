/** The values describe the last fix, so they are current only while `flightState.fix` is. */
export const INITIAL_SOARING_STATE = {
  isAirborne: false,
  isCircling: false,
  averageClimbMs: null,
  thermalGainM: null,
  glideRatio: null,
  // `{ fromDeg, speedMs, measuredAt }`
  wind: null,
};

export function updateSoaringState(soaringState) {
  return soaringState;
}
