import { restoreFlightState } from '../instruments/flightState';
import { updateSoaringState } from '../soaring/soaringState';

/**
 * Returns the live state at a stored track point. The active route, the compass and airspace warnings
 * belong to the present, not to a recording, so they keep their initial values.
 */
export function replayTrackPoint(state, point) {
  const flightState = restoreFlightState(state.flightState, point);
  return { ...state, flightState, soaring: updateSoaringState(state.soaring, flightState) };
}
