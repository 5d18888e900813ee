import { restoreFlightState } from '../instruments/flightState';
import { updateSoaringState } from '../soaring/soaringState';
import { updateWindState } from '../wind/windState';

/**
 * Returns the live state at a stored track point. The active route, the compass and airspace warnings
 * belong to the present, not to a recording, so they keep their initial values.
 */
export function replayTrackPoint(state, point) {
  const flightState = restoreFlightState(state.flightState, point);
  const soaring = updateSoaringState(state.soaring, flightState);
  // A recording does not say how fast its glider is, so only circles give the wind.
  const wind = updateWindState(state.wind, { fix: point, soaring, trimSpeedMs: null });
  return { ...state, flightState, soaring, wind };
}
