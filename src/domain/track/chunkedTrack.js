/**
 * A track for display: finished `chunks` that never change, and the short `livePoints` after them.
 * A new point changes only livePoints, so its cost does not grow with the flight. Each part starts
 * with the last point of the part before it.
 */
export const EMPTY_TRACK = { chunks: [], livePoints: [] };

export const MAX_CHUNK_POINT_COUNT = 300;

export function appendToTrack({ chunks, livePoints }, point) {
  if (livePoints.length < MAX_CHUNK_POINT_COUNT) {
    return { chunks, livePoints: livePoints.concat(point) };
  }
  return {
    chunks: [...chunks, livePoints],
    livePoints: [livePoints[livePoints.length - 1], point],
  };
}

/** Returns the track that appending each of the points to an empty track would give. */
export function buildChunkedTrack(points) {
  const chunks = [];
  let startIndex = 0;
  while (points.length - startIndex > MAX_CHUNK_POINT_COUNT) {
    chunks.push(points.slice(startIndex, startIndex + MAX_CHUNK_POINT_COUNT));
    startIndex += MAX_CHUNK_POINT_COUNT - 1;
  }
  return { chunks, livePoints: points.slice(startIndex) };
}

/** Returns the points after `time`, at a cost that depends only on their number. */
export function listPointsAfter({ chunks, livePoints }, time) {
  const parts = [livePoints];
  for (let index = chunks.length - 1; index >= 0 && parts[0][0].t > time; index -= 1) {
    parts.unshift(chunks[index].slice(0, -1));
  }
  const [firstPart, ...laterParts] = parts;
  return firstPart.filter(({ t }) => t > time).concat(...laterParts);
}
