import simplify from 'simplify-js';
import { alignLongitude } from '../geo/bboxDistance';
import { calculateLonScale } from '../geo/sphere';

const MIN_RING_VERTEX_COUNT = 4;

/** Returns one bit for each side of `bbox` that the point lies beyond. */
function getOutsideBits(bbox, lon, lat) {
  return (
    (lon < bbox[0] ? 1 : 0) |
    (lat < bbox[1] ? 2 : 0) |
    (lon > bbox[2] ? 4 : 0) |
    (lat > bbox[3] ? 8 : 0)
  );
}

/** A vertex beyond the same side as both of its neighbors cannot change what is inside `bbox`. */
function dropOutsideVertices(ring, bbox) {
  const bits = ring.map((vertex) => getOutsideBits(bbox, vertex[0], vertex[1]));
  let keptBits = 0;
  return ring.filter((_, index) => {
    const isKept = (keptBits & bits[index] & (bits[index + 1] ?? 0)) === 0;
    if (isKept) {
      keptBits = bits[index];
    }
    return isKept;
  });
}

/** Keeps a closed `[lon, lat]` ring within toleranceDeg of longitude of itself inside `bbox`. */
export function simplifyRing(ring, bbox, toleranceDeg) {
  const [lon, lat] = ring[0];
  const shiftDeg = lon - alignLongitude(bbox, lon);
  const alignedBbox = [bbox[0] + shiftDeg, bbox[1], bbox[2] + shiftDeg, bbox[3]];
  const lonScale = calculateLonScale(lat);
  const points = dropOutsideVertices(ring, alignedBbox).map((vertex) => ({
    x: vertex[0],
    y: vertex[1] / lonScale,
    vertex,
  }));
  const vertices = simplify(points, toleranceDeg).map((point) => point.vertex);
  // A ring thinner than the tolerance collapses to a line, which GeoJSON needs four vertices for.
  while (vertices.length < MIN_RING_VERTEX_COUNT) {
    vertices.push(ring[0]);
  }
  return vertices;
}
