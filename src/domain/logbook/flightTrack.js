import { count } from 'd3-array';
import { selectPlausiblePointsInSteps } from '../fixFilter/plausiblePoints';
import { selectTimeRange } from '../legs/trackSamples';

// A logger that writes only pressure altitude can still have a stray GPS value.
const MIN_GPS_ALTITUDE_FRACTION = 0.1;

/** Returns 'pressure' for a track that has next to no GPS altitude but a barometer's, or else 'gps'. */
export function getAltitudeSource(points) {
  const gpsCount = count(points, (point) => point.gpsAltM);
  const pressureCount = count(points, (point) => point.baroAltM);
  return gpsCount < MIN_GPS_ALTITUDE_FRACTION * pressureCount ? 'pressure' : 'gps';
}

/** Returns the points with the altitude of `getAltitudeSource` as gpsAltM, which graphs and summaries read. */
export function applyAltitudeSource(points) {
  return getAltitudeSource(points) === 'gps'
    ? points
    : points.map((point) => ({ ...point, gpsAltM: point.baroAltM }));
}

/** Returns the points between the flight's trim times, or all of them if none lies there. */
export function trimPoints(points, { trimStartTime, trimEndTime }) {
  const range = { startTime: trimStartTime ?? -Infinity, endTime: trimEndTime ?? Infinity };
  const trimmedPoints = selectTimeRange(points, range);
  return trimmedPoints.length > 0 ? trimmedPoints : points;
}

/** A generator that returns a stored track's plausible `untrimmedPoints`, and the `points` that count. */
export function* selectFlightTrack(storedPoints, flight) {
  const untrimmedPoints = yield* selectPlausiblePointsInSteps(storedPoints);
  return { untrimmedPoints, points: trimPoints(untrimmedPoints, flight) };
}
