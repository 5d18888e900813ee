import { range } from 'd3-array';
import { calculatePathLength } from '../geo/sphere';
import { buildThumbnailPath } from './thumbnail';

const POINTS_PER_STEP = 2000;

/** `calculatePathLength` as a generator for `runSteps`. */
export function* measureLongPath(points) {
  let distanceM = 0;
  for (let index = 0; index < points.length; index += POINTS_PER_STEP) {
    distanceM += calculatePathLength(points.slice(index, index + POINTS_PER_STEP + 1));
    yield;
  }
  return distanceM;
}

/** `buildThumbnailPath` of evenly spaced points, whose cost does not grow with the track. */
export function buildLongThumbnailPath(points) {
  const stride = Math.ceil(points.length / POINTS_PER_STEP);
  const samples = range(0, points.length - 1, stride).map((index) => points[index]);
  return buildThumbnailPath([...samples, ...points.slice(-1)]);
}
