import { bisector } from 'd3-array';
import { MAX_SIMPLIFIED_POINT_COUNT } from '../../config/limits';
import { createPlaneProjection } from '../geo/localPlane';

const MIN_TOLERANCE_M = 50;
const TOLERANCE_GROWTH_FACTOR = 1.1;
const MAX_SPLIT_COUNT = MAX_SIMPLIFIED_POINT_COUNT - 2;

const DEVIATION_BISECTOR = bisector((span) => span.deviationM);

/** A span has the vertex at splitIndex that is farthest from its chord, by deviationM. */
function createSpan(vertices, firstIndex, lastIndex) {
  const { x: firstX, y: firstY } = vertices[firstIndex];
  const chordX = vertices[lastIndex].x - firstX;
  const chordY = vertices[lastIndex].y - firstY;
  const chordSquared = chordX * chordX + chordY * chordY;
  let splitIndex = firstIndex;
  let maxDeviationSquared = 0;
  // Nearly all of the time is spent here, so the loop calls no function.
  for (let index = firstIndex + 1; index < lastIndex; index += 1) {
    const vertex = vertices[index];
    let deviationX = vertex.x - firstX;
    let deviationY = vertex.y - firstY;
    const dotProduct = deviationX * chordX + deviationY * chordY;
    if (dotProduct > 0) {
      const fraction = dotProduct < chordSquared ? dotProduct / chordSquared : 1;
      deviationX -= fraction * chordX;
      deviationY -= fraction * chordY;
    }
    const deviationSquared = deviationX * deviationX + deviationY * deviationY;
    if (deviationSquared > maxDeviationSquared) {
      maxDeviationSquared = deviationSquared;
      splitIndex = index;
    }
  }
  return { firstIndex, lastIndex, splitIndex, deviationM: Math.sqrt(maxDeviationSquared) };
}

/**
 * Douglas–Peucker with the largest deviation first, which needs one pass for all tolerances. Returns
 * up to one split more than fits, as `{ index, limitM }`. Any tolerance below limitM keeps that vertex.
 */
function listSplits(vertices) {
  // In ascending order of deviationM.
  const spans = [createSpan(vertices, 0, vertices.length - 1)];
  const insertSpan = (span) =>
    spans.splice(DEVIATION_BISECTOR.left(spans, span.deviationM), 0, span);
  const splits = [];
  let limitM = Infinity;
  while (splits.length <= MAX_SPLIT_COUNT && spans.at(-1).deviationM > MIN_TOLERANCE_M) {
    const { firstIndex, lastIndex, splitIndex, deviationM } = spans.pop();
    limitM = Math.min(limitM, deviationM);
    splits.push({ index: splitIndex, limitM });
    insertSpan(createSpan(vertices, firstIndex, splitIndex));
    insertSpan(createSpan(vertices, splitIndex, lastIndex));
  }
  return splits;
}

/**
 * Returns at most 200 of `points`, always with the first and the last: Douglas–Peucker at 50 m,
 * with the tolerance raised until the result fits.
 */
export function simplifyTrack(points) {
  if (points.length <= 2) {
    return points.slice();
  }
  const origin = points[Math.floor(points.length / 2)];
  const splits = listSplits(points.map(createPlaneProjection(origin)));
  let toleranceM = MIN_TOLERANCE_M;
  while (splits.length > MAX_SPLIT_COUNT && toleranceM < splits[MAX_SPLIT_COUNT].limitM) {
    toleranceM *= TOLERANCE_GROWTH_FACTOR;
  }
  const innerIndexes = splits
    .filter(({ limitM }) => limitM > toleranceM)
    .map(({ index }) => index)
    .sort((first, second) => first - second);
  return [0, ...innerIndexes, points.length - 1].map((index) => points[index]);
}
