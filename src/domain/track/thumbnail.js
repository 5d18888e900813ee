import { extent } from 'd3-array';
import simplify from 'simplify-js';
import { projectToPlane } from '../geo/localPlane';

export const THUMBNAIL_SIZE = 100;

const TOLERANCE = 1.2;

/** Returns the outline of a track or route as SVG path data, centered in a 100 × 100 box. */
export function buildThumbnailPath(points) {
  if (points.length === 0) {
    return '';
  }
  const planePoints = points.map((point) => projectToPlane(points[0], point));
  const [minX, maxX] = extent(planePoints, (point) => point.x);
  const [minY, maxY] = extent(planePoints, (point) => point.y);
  const scale = THUMBNAIL_SIZE / Math.max(maxX - minX, maxY - minY, 1);
  const vertices = simplify(planePoints, TOLERANCE / scale).map((point) => {
    const x = THUMBNAIL_SIZE / 2 + (point.x - (minX + maxX) / 2) * scale;
    const y = THUMBNAIL_SIZE / 2 - (point.y - (minY + maxY) / 2) * scale;
    return `${Math.round(x)} ${Math.round(y)}`;
  });
  // The first vertex is repeated, so that a single point draws as a dot.
  return `M${vertices[0]}L${vertices.join(' ')}`;
}
