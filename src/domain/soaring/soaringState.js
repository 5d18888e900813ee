export const INITIAL_SOARING_STATE = {};

export function updateSoaringState(soaringState) {
  return soaringState;
}
