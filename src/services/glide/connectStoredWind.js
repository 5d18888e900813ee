import { MILLIS_PER_MINUTE } from '../../config/units';
import { INITIAL_LIVE_STATE } from '../../domain/live/updateLiveState';
import { replayTrackPoint } from '../../domain/replay/replayTrackPoint';
import { createSlowJob } from '../live/createSlowJob';

// Older circles have almost no weight beside the last thermal's.
const REPLAY_MILLIS = 40 * MILLIS_PER_MINUTE;

function* replayWind(points) {
  const startTime = points.at(-1).t - REPLAY_MILLIS;
  let state = INITIAL_LIVE_STATE;
  for (const point of points.filter(({ t }) => t >= startTime)) {
    state = replayTrackPoint(state, point);
    yield;
  }
  return state.wind.bands;
}

/** Measures the wind again from the recording, so that a restart in the air does not assume calm. */
export function connectStoredWind({ platform, live }) {
  const job = createSlowJob({ platform, live }, 'storedWind');
  live.addEventListener('windlessTrack', ({ points }) => job.startJob(replayWind(points)));
}
