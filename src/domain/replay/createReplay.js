import { cumsum, pairs } from 'd3-array';
import { calculateMedian } from '../../utils/quantiles';
import { isDropout } from '../fixFilter/dropout';
import { calculateAngleDifference, normalizeBearing } from '../geo/angles';
import { calculateDistance } from '../geo/sphere';
import { INITIAL_FLIGHT_STATE } from '../instruments/flightState';
import { updateCourse } from '../instruments/groundMotion';
import { INITIAL_LIVE_STATE } from '../live/updateLiveState';
import { buildChunkedTrack, MAX_CHUNK_POINT_COUNT } from '../track/chunkedTrack';
import { findPointIndex, interpolatePosition } from '../track/trackInterpolation';
import { createStateLookup } from './createStateLookup';

// The trail is 20 to 25 minutes at 1 Hz, so a seek sends a bounded number of points to the map.
const TRAIL_CHUNK_COUNT = 4;

// Consecutive chunks share one point.
const CHUNK_STEP_COUNT = MAX_CHUNK_POINT_COUNT - 1;

const NEIGHBOR_COUNT = 10;

function isGapAfter(points, index) {
  const intervalMillis = points[index + 1].t - points[index].t;
  if (!isDropout(intervalMillis)) {
    return false;
  }
  const neighbors = points.slice(Math.max(0, index - NEIGHBOR_COUNT), index + NEIGHBOR_COUNT);
  const usualMillis = calculateMedian(pairs(neighbors, (from, to) => to.t - from.t));
  return isDropout(intervalMillis, usualMillis);
}

function listRunningMaxSpeeds(points) {
  let maxSpeedMs = null;
  return points.map(({ speedMs }) => {
    maxSpeedMs = speedMs === null ? maxSpeedMs : Math.max(maxSpeedMs ?? 0, speedMs);
    return maxSpeedMs;
  });
}

/** Moves the position and course towards nextPoint. The meters keep the recorded values. */
function interpolateFlightState(flightState, nextPoint, time) {
  const { fix, courseDeg } = flightState;
  const fraction = (time - fix.t) / (nextPoint.t - fix.t);
  const turnDeg = calculateAngleDifference(courseDeg, updateCourse(courseDeg, nextPoint));
  return {
    ...flightState,
    now: time,
    lastFix: { ...nextPoint, ...interpolatePosition([fix, nextPoint], time) },
    courseDeg: courseDeg === null ? null : normalizeBearing(courseDeg + turnDeg * fraction),
  };
}

/** Gives the readings at any time of a recorded track, at a cost independent of its length. */
export function createReplay(points) {
  const stateLookup = createStateLookup(points);
  const { chunks } = buildChunkedTrack(points);
  const distancesM = cumsum([0, ...pairs(points, calculateDistance)]);
  const maxSpeedsMs = listRunningMaxSpeeds(points);

  function calculateState(index, time) {
    const state = stateLookup.getLiveState(index);
    const { flightState } = state;
    const point = points[index];
    const nextPoint = points[index + 1];
    if (!nextPoint || time <= point.t) {
      return state;
    }
    if (!isGapAfter(points, index)) {
      return { ...state, flightState: interpolateFlightState(flightState, nextPoint, time) };
    }
    const { courseDeg } = flightState;
    return {
      ...INITIAL_LIVE_STATE,
      flightState: { ...INITIAL_FLIGHT_STATE, now: time, lastFix: point, courseDeg },
    };
  }

  function selectTrail(index, position) {
    const chunkCount = Math.min(Math.floor(index / CHUNK_STEP_COUNT), chunks.length);
    return {
      chunks: chunks.slice(Math.max(0, chunkCount - TRAIL_CHUNK_COUNT), chunkCount),
      livePoints: points.slice(chunkCount * CHUNK_STEP_COUNT, index + 1).concat(position),
    };
  }

  return {
    buildCheckpoints: stateLookup.buildCheckpoints,

    /** Returns a state in the shape of the live one. */
    getReadings(time) {
      const index = findPointIndex(points, time);
      const state = calculateState(index, time);
      return {
        ...state,
        track: selectTrail(index, state.flightState.lastFix),
        trip: {
          durationMillis: time - points[0].t,
          distanceM: distancesM[index],
          maxSpeedMs: maxSpeedsMs[index],
        },
      };
    },
  };
}
