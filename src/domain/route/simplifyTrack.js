import { range } from 'd3-array';
import simplify from 'simplify-js';
import { MAX_SIMPLIFIED_POINT_COUNT } from '../../config/limits';
import { createPlaneProjection } from '../geo/localPlane';

const MIN_TOLERANCE_M = 50;
const TOLERANCE_GROWTH_FACTOR = 1.1;

// The library's radial-distance pass is skipped, because it can cut a corner by a second tolerance.
const IS_HIGHEST_QUALITY = true;

// The tolerance that a sample of the track needs, less this many steps, is nearly always too small.
const SAMPLE_INTERVAL = 32;
const ESTIMATE_MARGIN_STEP_COUNT = 3;

/** Raises the tolerance from firstStep on. Returns the first `vertices` that fit, and their `step`. */
function simplifyUntilFit(allVertices, firstStep) {
  let vertices = allVertices;
  // A larger tolerance keeps a subset of the vertices, so only the first pass reads all of them.
  for (let step = firstStep; ; step += 1) {
    const toleranceM = MIN_TOLERANCE_M * TOLERANCE_GROWTH_FACTOR ** step;
    vertices = simplify(vertices, toleranceM, IS_HIGHEST_QUALITY);
    if (vertices.length <= MAX_SIMPLIFIED_POINT_COUNT) {
      return { vertices, step };
    }
  }
}

/**
 * Returns at most 200 of `points`, always with the first and the last: Douglas–Peucker at 50 m,
 * with the tolerance raised until the result fits.
 */
export function simplifyTrack(points) {
  if (points.length === 0) {
    return [];
  }
  const origin = points[Math.floor(points.length / 2)];
  const vertices = points.map(createPlaneProjection(origin));
  // A pass at a small tolerance is slow on a long track, so the search skips those that cannot fit.
  const sample = range(0, vertices.length, SAMPLE_INTERVAL).map((index) => vertices[index]);
  const firstStep = Math.max(0, simplifyUntilFit(sample, 0).step - ESTIMATE_MARGIN_STEP_COUNT);
  const result = simplifyUntilFit(vertices, firstStep);
  const hasSkippedTooMany = firstStep > 0 && result.step === firstStep;
  const fittedVertices = (hasSkippedTooMany ? simplifyUntilFit(vertices, 0) : result).vertices;
  let pointIndex = 0;
  return fittedVertices.map((vertex) => {
    pointIndex = vertices.indexOf(vertex, pointIndex);
    return points[pointIndex];
  });
}
