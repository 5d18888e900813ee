import { extent, max } from 'd3-array';
import { selectCoursePoints } from '../soaring/flightAnalysis';
import { buildLongThumbnailPath, measureLongPath } from '../track/longPath';
import { applyAltitudeSource, getAltitudeSource } from './flightTrack';

/**
 * A generator that returns the columns of a finished flight that follow from its plausible points, of which `points`
 * count. With flight `legs`, the extremes and the thumbnail are theirs, and not those of a retrieve.
 */
export function* summarizeFlight(untrimmedPoints, points = untrimmedPoints, legs = []) {
  const flownPoints = legs.flatMap((leg, index) =>
    leg.kind === 'flight' ? selectCoursePoints(points, legs, index) : [],
  );
  const mainPoints = applyAltitudeSource(flownPoints.length > 0 ? flownPoints : points);
  yield;
  const maxSpeedMs = max(mainPoints, (point) => point.speedMs) ?? null;
  yield;
  const [minAltM = null, maxAltM = null] = extent(mainPoints, (point) => point.gpsAltM);
  const distanceM = yield* measureLongPath(points);
  return {
    startedAt: untrimmedPoints[0].t,
    endedAt: untrimmedPoints.at(-1).t,
    distanceM,
    maxSpeedMs,
    maxAltM,
    minAltM,
    altitudeSource: getAltitudeSource(points),
    thumbnailPath: buildLongThumbnailPath(mainPoints),
    launchLat: flownPoints[0]?.lat ?? null,
    launchLon: flownPoints[0]?.lon ?? null,
  };
}
