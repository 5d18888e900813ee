import { INITIAL_LIVE_STATE } from '../live/updateLiveState';
import { replayTrackPoint } from './replayTrackPoint';

// Bounds the points that one lookup replays.
const CHECKPOINT_INTERVAL = 60;

// Enough to detect flight and circling, and to fill the 80 s history of the soaring instruments.
const WARM_UP_POINT_COUNT = 120;

/**
 * Looks up the live state at any point of a track in constant time. Wind and thermal gain depend
 * on the whole flight before, so a lookup continues from a checkpoint of one complete replay.
 * Where there is no checkpoint yet, it replays only the preceding points and the gain is unknown.
 */
export function createStateLookup(points) {
  // Checkpoints and the cursor are `{ index, state, isComplete }`.
  const origin = { index: -1, state: INITIAL_LIVE_STATE, isComplete: true };
  const checkpoints = [];
  let cursor = origin;

  function replayTo(start, index) {
    if (start.index === index) {
      return start;
    }
    const { isComplete } = start;
    const state = points.slice(start.index + 1, index + 1).reduce(replayTrackPoint, start.state);
    if (!isComplete) {
      state.soaring = { ...state.soaring, thermalGainM: null };
    }
    return { index, state, isComplete };
  }

  function selectStart(index) {
    const checkpoint = checkpoints[Math.floor(index / CHECKPOINT_INTERVAL)];
    const isCursorNear = cursor.index <= index && index - cursor.index <= CHECKPOINT_INTERVAL;
    if (isCursorNear && (cursor.isComplete || !checkpoint)) {
      return cursor;
    }
    const warmUpIndex = index - WARM_UP_POINT_COUNT;
    const warmUpStart = { ...origin, index: warmUpIndex, isComplete: false };
    return checkpoint ?? (warmUpIndex < 0 ? origin : warmUpStart);
  }

  return {
    getLiveState(index) {
      cursor = replayTo(selectStart(index), index);
      return cursor.state;
    },

    /** Replays the whole track, and yields after each checkpoint. */
    *buildCheckpoints() {
      while (checkpoints.length * CHECKPOINT_INTERVAL < points.length) {
        const index = checkpoints.length * CHECKPOINT_INTERVAL;
        checkpoints.push(replayTo(checkpoints.at(-1) ?? origin, index));
        yield;
      }
    },
  };
}
