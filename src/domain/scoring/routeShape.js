import { scoreFlight } from './scoreFlight';
import { isFaiType } from './scoringRules';

const MIN_POINT_COUNT = 4;

/** Says whether flying over the route's points scores as an FAI triangle, which must be closed. */
export function isFaiTriangleRoute(points) {
  return points.length >= MIN_POINT_COUNT && isFaiType(scoreFlight(points).type);
}
