import { INITIAL_LIVE_STATE } from '../../src/domain/live/updateLiveState';
import { replayTrackPoint } from '../../src/domain/replay/replayTrackPoint';
import { simulateManeuvers } from '../simulator/simulateManeuvers';

/** Returns the soaring state after each of `points`. */
export function replaySoaringStates(points) {
  let state = INITIAL_LIVE_STATE;
  return points.map((point) => {
    state = replayTrackPoint(state, point);
    return state.soaring;
  });
}

/** Returns the soaring state at the end of `simulateManeuvers`. */
export function flyManeuvers(maneuvers, wind) {
  return replaySoaringStates(simulateManeuvers(maneuvers, wind)).at(-1);
}

/** Returns what a logger with this interval stores of 1 Hz points: no speed and no heading. */
export function downsamplePoints(points, intervalS) {
  return points
    .filter((_point, index) => index % intervalS === 0)
    .map((point) => ({ ...point, speedMs: null, headingDeg: null }));
}

export function hasOnlyFiniteNumbers(value) {
  if (typeof value === 'object' && value !== null) {
    return Object.values(value).every(hasOnlyFiniteNumbers);
  }
  return typeof value !== 'number' || Number.isFinite(value);
}
