import simplify from 'simplify-js';
import { MAX_SIMPLIFIED_POINT_COUNT } from '../../config/limits';
import { projectToPlane } from '../geo/localPlane';

const MIN_TOLERANCE_M = 50;
const TOLERANCE_GROWTH_FACTOR = 1.1;

// The library's radial-distance pass is skipped, because it can cut a corner by a second tolerance.
const IS_HIGHEST_QUALITY = true;

/**
 * Returns at most 200 of `points`, always with the first and the last: Douglas–Peucker at 50 m,
 * with the tolerance raised until the result fits.
 */
export function simplifyTrack(points) {
  const origin = points[Math.floor(points.length / 2)];
  let vertices = points.map((point) => {
    const { x, y } = projectToPlane(origin, point);
    return { x, y, point };
  });
  let toleranceM = MIN_TOLERANCE_M;
  // A larger tolerance keeps a subset of the vertices, so only the first pass reads the whole track.
  do {
    vertices = simplify(vertices, toleranceM, IS_HIGHEST_QUALITY);
    toleranceM *= TOLERANCE_GROWTH_FACTOR;
  } while (vertices.length > MAX_SIMPLIFIED_POINT_COUNT);
  return vertices.map((vertex) => vertex.point);
}
