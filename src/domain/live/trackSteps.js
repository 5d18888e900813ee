import { isDropout } from '../fixFilter/dropout';
import { appendToTrack, buildChunkedTrack, EMPTY_TRACK } from '../track/chunkedTrack';
import { shouldLogPoint } from '../track/loggingRules';
import { createTrackPoint } from '../track/trackPoint';

function appendFix({ track, flightState }, isRecording) {
  const previousPoint = track.livePoints.at(-1);
  const point = createTrackPoint(flightState.fix, flightState);
  const isAfterGap = previousPoint && isDropout(Math.abs(point.t - previousPoint.t));
  if (isAfterGap && !isRecording) {
    return appendToTrack(EMPTY_TRACK, point);
  }
  return shouldLogPoint(previousPoint, point) ? appendToTrack(track, point) : track;
}

/** Keeps the points since startedAt that arrived while the stored `points` were being read. */
function mergeStoredPoints(track, { points, startedAt }) {
  const lastStoredTime = points.at(-1)?.t ?? startedAt;
  return buildChunkedTrack(points.concat(track.livePoints.filter(({ t }) => t > lastStoredTime)));
}

/** The track on the map: the recorded flight, or without one the path since the last gap. */
export const TRACK_STEP = {
  key: 'track',
  initialValue: EMPTY_TRACK,
  sampleTypes: ['fix', 'storedTrack'],
  update: (state, sample, { recorder }) =>
    sample.type === 'fix'
      ? appendFix(state, recorder.flight !== null)
      : mergeStoredPoints(state.track, sample),
  getFailedValue: (track) => track,
};

/** A flight starts at its first point and is timed by its fixes, whose clock can differ from the device's. */
function calculateElapsedTime(flight, { now, fixTimeOffsetMillis }) {
  return flight.pointCount > 0 ? Math.max(0, now + fixTimeOffsetMillis - flight.startedAt) : 0;
}

export const TRIP_STEP = {
  key: 'trip',
  initialValue: null,
  update: ({ flightState }, _sample, { recorder: { flight, writeFailure } }) =>
    flight && {
      durationMillis: calculateElapsedTime(flight, flightState),
      // The summary covers only the written points.
      distanceM: writeFailure ? null : flight.distanceM,
      maxSpeedMs: writeFailure ? null : flight.maxSpeedMs,
    },
};
