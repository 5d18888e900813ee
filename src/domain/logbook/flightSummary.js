import { calculatePathLength } from '../geo/sphere';
import { selectCoursePoints } from '../soaring/flightAnalysis';
import { buildThumbnailPath } from '../track/thumbnail';
import { summarizeTrack } from '../track/trackSummary';
import { applyAltitudeSource, getAltitudeSource } from './flightTrack';

/**
 * Returns the columns of a finished flight that follow from its plausible points, of which `points`
 * count. With flight `legs`, the extremes and the thumbnail are theirs, and not those of a retrieve.
 */
export function summarizeFlight(untrimmedPoints, points = untrimmedPoints, legs = []) {
  const flownPoints = legs.flatMap((leg, index) =>
    leg.kind === 'flight' ? selectCoursePoints(points, legs, index) : [],
  );
  const mainPoints = applyAltitudeSource(flownPoints.length > 0 ? flownPoints : points);
  const { maxSpeedMs, maxAltM, minAltM } = summarizeTrack(mainPoints);
  return {
    startedAt: untrimmedPoints[0].t,
    endedAt: untrimmedPoints.at(-1).t,
    distanceM: calculatePathLength(points),
    maxSpeedMs,
    maxAltM,
    minAltM,
    altitudeSource: getAltitudeSource(points),
    thumbnailPath: buildThumbnailPath(mainPoints),
    launchLat: flownPoints[0]?.lat ?? null,
    launchLon: flownPoints[0]?.lon ?? null,
  };
}
