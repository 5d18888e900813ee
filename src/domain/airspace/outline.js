import { wrapLongitude } from '../geo/angles';
import { buildLineCoordinates, calculateCoordinateBbox } from '../geo/lineCoordinates';
import { METERS_PER_DEGREE } from '../geo/sphere';
import { mergeBboxes } from '../geo/bbox';
import { alignLongitude, measureSquaredGap } from '../geo/bboxDistance';
import { subdivideLongEdges } from './subdivideLongEdges';

// Edges are grouped under common bounds, so that a measurement skips most of a long border.
const EDGES_PER_GROUP = 8;

/**
 * Returns `{ rings, bbox, edgeGroups }`. A ring is closed, in continuous `[lon, lat]`, and one that
 * runs against the ring around it is a hole.
 */
export function createOutlineFromRings(rings) {
  const edgeGroups = [];
  for (const ring of rings) {
    for (let startIndex = 0; startIndex < ring.length - 1; startIndex += EDGES_PER_GROUP) {
      const coordinates = ring.slice(startIndex, startIndex + EDGES_PER_GROUP + 1);
      edgeGroups.push({ coordinates, bbox: calculateCoordinateBbox(coordinates) });
    }
  }
  return { rings, edgeGroups, bbox: mergeBboxes(edgeGroups.map((group) => group.bbox)) };
}

/** Returns the outline of a `[lat, lon]` polygon, with its only ring as `ring`. */
export function createOutline(polygon) {
  const vertices = [...polygon, polygon[0]].map((vertex) => ({ lat: vertex[0], lon: vertex[1] }));
  const ring = buildLineCoordinates(subdivideLongEdges(vertices));
  return { ring, ...createOutlineFromRings([ring]) };
}

/** Uses the winding number, so that an area where the outline overlaps itself counts as inside. */
export function containsPosition({ bbox, edgeGroups }, position) {
  const { lat } = position;
  const lon = alignLongitude(bbox, position.lon);
  if (measureSquaredGap(bbox, lat, lon, 1) > 0) {
    return false;
  }
  let windingNumber = 0;
  for (let groupIndex = 0; groupIndex < edgeGroups.length; groupIndex += 1) {
    const { coordinates, bbox: groupBbox } = edgeGroups[groupIndex];
    if (lat < groupBbox[1] || lat > groupBbox[3] || lon > groupBbox[2]) {
      continue;
    }
    for (let index = 1; index < coordinates.length; index += 1) {
      const start = coordinates[index - 1];
      const end = coordinates[index];
      const isEndNorth = end[1] > lat;
      const isStartNorth = start[1] > lat;
      if (
        isStartNorth !== isEndNorth &&
        lon < start[0] + ((end[0] - start[0]) * (lat - start[1])) / (end[1] - start[1])
      ) {
        windingNumber += isEndNorth ? 1 : -1;
      }
    }
  }
  return windingNumber !== 0;
}

/** Returns the offset `{ x, y }` to the closest point of a line, with its `square`, in degrees of latitude. */
function findClosestOffset(coordinates, lat, lon, lonScale) {
  let minSquare = Infinity;
  let closestX = 0;
  let closestY = 0;
  let startX = (coordinates[0][0] - lon) * lonScale;
  let startY = coordinates[0][1] - lat;
  for (let index = 1; index < coordinates.length; index += 1) {
    const end = coordinates[index];
    const edgeX = (end[0] - lon) * lonScale - startX;
    const edgeY = end[1] - lat - startY;
    const projection = -(startX * edgeX + startY * edgeY);
    const edgeSquare = edgeX * edgeX + edgeY * edgeY;
    let fraction = 0;
    if (projection > 0) {
      fraction = projection < edgeSquare ? projection / edgeSquare : 1;
    }
    const x = startX + edgeX * fraction;
    const y = startY + edgeY * fraction;
    if (x * x + y * y < minSquare) {
      minSquare = x * x + y * y;
      closestX = x;
      closestY = y;
    }
    startX += edgeX;
    startY += edgeY;
  }
  return { x: closestX, y: closestY, square: minSquare };
}

/** Returns the point of the outline that is closest to `origin`, as `{ lat, lon, distanceM }`. */
export function findClosestPoint({ bbox, edgeGroups }, origin) {
  const { lat, lonScale } = origin;
  const lon = alignLongitude(bbox, origin.lon);
  const gapSquares = [];
  let nearestIndex = 0;
  for (let index = 0; index < edgeGroups.length; index += 1) {
    gapSquares[index] = measureSquaredGap(edgeGroups[index].bbox, lat, lon, lonScale);
    nearestIndex = gapSquares[index] < gapSquares[nearestIndex] ? index : nearestIndex;
  }
  // After the group with the nearest bounds, hardly any other can be closer.
  let closest = findClosestOffset(edgeGroups[nearestIndex].coordinates, lat, lon, lonScale);
  for (let index = 0; index < edgeGroups.length; index += 1) {
    if (gapSquares[index] < closest.square && index !== nearestIndex) {
      const offset = findClosestOffset(edgeGroups[index].coordinates, lat, lon, lonScale);
      closest = offset.square < closest.square ? offset : closest;
    }
  }
  return {
    lat: lat + closest.y,
    lon: wrapLongitude(lon + closest.x / lonScale),
    distanceM: Math.sqrt(closest.square) * METERS_PER_DEGREE,
  };
}

/** Linear in degrees, which is accurate over a few kilometers. */
export function interpolatePosition(from, to, fraction) {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: wrapLongitude(from.lon + wrapLongitude(to.lon - from.lon) * fraction),
  };
}

function listCrossingFractions({ bbox, edgeGroups }, from, to) {
  const lon = alignLongitude(bbox, from.lon);
  const pathX = wrapLongitude(to.lon - from.lon);
  const pathY = to.lat - from.lat;
  const pathSquare = pathX * pathX + pathY * pathY;
  const fractions = [];
  for (const { coordinates, bbox: groupBbox } of edgeGroups) {
    if (measureSquaredGap(groupBbox, from.lat, lon, 1) > pathSquare) {
      continue;
    }
    for (let index = 1; index < coordinates.length; index += 1) {
      const startX = coordinates[index - 1][0] - lon;
      const startY = coordinates[index - 1][1] - from.lat;
      const endX = coordinates[index][0] - lon;
      const endY = coordinates[index][1] - from.lat;
      const startSide = pathX * startY - pathY * startX;
      const endSide = pathX * endY - pathY * endX;
      const fraction = (startX * endY - startY * endX) / (endSide - startSide);
      if (startSide * endSide <= 0 && fraction > 0 && fraction < 1) {
        fractions.push(fraction);
      }
    }
  }
  return fractions.sort((first, second) => first - second);
}

/** Returns the parts of a segment that are inside, in order, as `{ start, end }` fractions of its length. */
export function listInsideIntervals(outline, from, to) {
  const fractions = listCrossingFractions(outline, from, to);
  fractions.push(1);
  return fractions
    .map((end, index) => ({ start: index === 0 ? 0 : fractions[index - 1], end }))
    .filter(({ start, end }) =>
      containsPosition(outline, interpolatePosition(from, to, (start + end) / 2)),
    );
}
