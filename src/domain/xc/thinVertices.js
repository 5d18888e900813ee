import { findNearestSegmentPoint } from '../route/segment';
import { measureDistance } from '../scoring/scoringPlane';

// A straight stretch needs points too, because a closing gap or an FAI corner can lie anywhere on it.
const SPACING_WEIGHT = 0.1;

const CANDIDATE_FRACTION = 0.5;

function measureImportance(previous, vertex, next) {
  const deviationM = measureDistance(vertex, findNearestSegmentPoint(vertex, previous, next));
  return deviationM + SPACING_WEIGHT * measureDistance(previous, next);
}

/**
 * Removes about a third of `vertices`: those that shape the track least, but never two neighbors,
 * an end or one of pinnedVertices.
 */
export function thinVertices(vertices, pinnedVertices) {
  const pinnedSet = new Set([vertices[0], vertices.at(-1), ...pinnedVertices]);
  const importances = vertices.map((vertex, index) =>
    pinnedSet.has(vertex)
      ? Infinity
      : measureImportance(vertices[index - 1], vertex, vertices[index + 1]),
  );
  const sortedImportances = Float64Array.from(importances).sort();
  const maxImportance = sortedImportances[Math.floor(vertices.length * CANDIDATE_FRACTION)];
  let isPreviousRemoved = false;
  return vertices.filter((_vertex, index) => {
    isPreviousRemoved = !isPreviousRemoved && importances[index] <= maxImportance;
    return !isPreviousRemoved;
  });
}
