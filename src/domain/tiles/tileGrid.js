import { range, sum } from 'd3-array';
import { wrapLongitude } from '../geo/angles';
import { projectToMercator } from '../geo/webMercator';
import { normalizeBbox } from '../geo/bbox';

// A tile is `{ z, x, y }` in the XYZ scheme, whose row 0 is at the north edge.

export const MAX_TILE_ZOOM = 22;

/** Returns the edges of the box in tile units. Across the antimeridian, `right` exceeds 2^zoom. */
export function projectBbox(bbox, zoom) {
  const [west, south, east, north] = normalizeBbox(bbox);
  const northWest = projectToMercator({ lat: north, lon: west });
  const southEast = projectToMercator({ lat: south, lon: east });
  const sideCount = 2 ** zoom;
  return {
    left: northWest.x * sideCount,
    top: northWest.y * sideCount,
    right: southEast.x * sideCount,
    bottom: southEast.y * sideCount,
  };
}

function getTileRange(bbox, zoom) {
  const { left, top, right, bottom } = projectBbox(bbox, zoom);
  const minX = Math.floor(left);
  const minY = Math.floor(top);
  return {
    minX,
    minY,
    columnCount: Math.min(Math.max(Math.ceil(right) - minX, 1), 2 ** zoom),
    rowCount: Math.max(Math.ceil(bottom) - minY, 1),
  };
}

export function countTilesAtZoom(bbox, zoom) {
  const { columnCount, rowCount } = getTileRange(bbox, zoom);
  return columnCount * rowCount;
}

/** Counts the tiles that overlap bbox without listing them, so the cost is the same for any area. */
export function countTiles(bbox, minZoom, maxZoom) {
  if (minZoom > maxZoom) {
    throw new RangeError(`minZoom ${minZoom} exceeds maxZoom ${maxZoom}`);
  }
  return sum(range(minZoom, maxZoom + 1), (zoom) => countTilesAtZoom(bbox, zoom));
}

/** Yields the tiles that overlap bbox at each of `zooms`. */
export function* iterateTiles(bbox, zooms) {
  for (const z of zooms) {
    const { minX, minY, columnCount, rowCount } = getTileRange(bbox, z);
    for (let x = minX; x < minX + columnCount; x += 1) {
      for (let y = minY; y < minY + rowCount; y += 1) {
        yield { z, x: x % 2 ** z, y };
      }
    }
  }
}

export function overlapsTile(bbox, { z, x, y }) {
  const { minX, minY, columnCount, rowCount } = getTileRange(bbox, z);
  const columnOffset = (x - minX + 2 ** z) % 2 ** z;
  return columnOffset < columnCount && y >= minY && y < minY + rowCount;
}

/** Returns the tile under a position, and the position's offset in it as fractions of its side. */
export function locateTile({ lat, lon }, z) {
  const point = projectToMercator({ lat, lon: wrapLongitude(lon) });
  const x = point.x * 2 ** z;
  const y = point.y * 2 ** z;
  return { z, x: Math.floor(x), y: Math.floor(y), xFraction: x % 1, yFraction: y % 1 };
}

/** Converts a row between the XYZ and TMS schemes, in either direction. */
export function flipRow(row, zoom) {
  return 2 ** zoom - 1 - row;
}
