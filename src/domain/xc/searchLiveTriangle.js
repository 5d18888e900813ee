import { createCell } from '../scoring/cellTree';
import { searchTriangle } from '../scoring/triangle';
import { refineFlatBranch } from './flatBound';

/** Returns the three corners of a triangle course, or null for a free flight. */
export function getCorners({ type, vertices }) {
  return type === 'free' ? null : vertices.slice(1, -1);
}

/**
 * `searchTriangle` for a track that has grown. It first tries seedCorners, which can be null, with
 * the new finishes: the better the known course, the more the search can skip.
 */
export function* searchLiveTriangle(tree, knownCourse, { seedCorners, ...options }) {
  const course = seedCorners
    ? yield* searchTriangle(tree, knownCourse, {
        ...options,
        cornerCells: seedCorners.map((corner) => createCell([corner])),
        tolerance: 1,
      })
    : knownCourse;
  return yield* searchTriangle(tree, course, { ...options, refineBranch: refineFlatBranch });
}
