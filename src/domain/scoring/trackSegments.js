import { range } from 'd3-array';

/** Divides the vertices from firstIndex to lastIndex into at most segmentCount segments. */
export function splitIntoSegments(vertices, { firstIndex, lastIndex }, segmentCount) {
  const stepCount = Math.ceil((lastIndex - firstIndex) / segmentCount);
  return range(firstIndex, lastIndex, stepCount).map((index) =>
    createSegment(vertices, index, Math.min(index + stepCount, lastIndex)),
  );
}

/**
 * deviationM is the farthest that a vertex is from its counterpart on the chord. The counterparts
 * never move backwards, so flying back along the chord counts as a deviation too.
 */
function createSegment(vertices, firstIndex, lastIndex) {
  const first = vertices[firstIndex];
  const chordX = vertices[lastIndex].x - first.x;
  const chordY = vertices[lastIndex].y - first.y;
  const chordSquared = chordX * chordX + chordY * chordY;
  let fraction = 0;
  let maxDeviationSquared = 0;
  for (let index = firstIndex + 1; index < lastIndex; index += 1) {
    const x = vertices[index].x - first.x;
    const y = vertices[index].y - first.y;
    const dotProduct = x * chordX + y * chordY;
    if (dotProduct > fraction * chordSquared) {
      fraction = dotProduct < chordSquared ? dotProduct / chordSquared : 1;
    }
    const deviationX = x - fraction * chordX;
    const deviationY = y - fraction * chordY;
    const deviationSquared = deviationX * deviationX + deviationY * deviationY;
    if (deviationSquared > maxDeviationSquared) {
      maxDeviationSquared = deviationSquared;
    }
  }
  return { firstIndex, lastIndex, deviationM: Math.sqrt(maxDeviationSquared) };
}
