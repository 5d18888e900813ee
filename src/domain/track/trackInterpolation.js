import { bisector } from 'd3-array';
import { calculateAngleDifference, wrapLongitude } from '../geo/angles';

const TIME_BISECTOR = bisector((point) => point.t);

/** Returns the index of the last point at or before `time`, or 0 for an earlier time. */
export function findPointIndex(points, time) {
  return Math.max(0, TIME_BISECTOR.right(points, time) - 1);
}

/** Returns `{ t, lat, lon, gpsAltM }` at `time`; outside the track, that of its nearer end. */
export function interpolatePosition(points, time) {
  const index = findPointIndex(points, time);
  const from = points[index];
  const to = points[index + 1];
  if (!to || time <= from.t) {
    return from;
  }
  const fraction = (time - from.t) / (to.t - from.t);
  const hasAltitudes = from.gpsAltM !== null && to.gpsAltM !== null;
  return {
    t: time,
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: wrapLongitude(from.lon + calculateAngleDifference(from.lon, to.lon) * fraction),
    gpsAltM: hasAltitudes ? from.gpsAltM + (to.gpsAltM - from.gpsAltM) * fraction : null,
  };
}
