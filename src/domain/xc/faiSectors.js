import { least, range } from 'd3-array';
import {
  createInverseProjection,
  createProjection,
  measureDistance,
} from '../scoring/scoringPlane';
import { MIN_FAI_SIDE_RATIO } from '../scoring/scoringRules';

const POINTS_PER_EDGE = 32;

/**
 * Returns the outline, in the scoring plane, of the area in which a third corner makes an FAI
 * triangle with `from` and `to`. `side` is 1 for the left of that leg and -1 for its right.
 *
 * Along each of the three edges one side has minSideRatio of the perimeter, and the other two
 * divide the rest.
 */
function listSectorVertices(from, to, side, minSideRatio = MIN_FAI_SIDE_RATIO) {
  const baseM = measureDistance(from, to);
  const directionX = (to.x - from.x) / baseM;
  const directionY = (to.y - from.y) / baseM;
  const spareRatio = 1 - 3 * minSideRatio;
  return range(3 * POINTS_PER_EDGE).map((index) => {
    const edgeIndex = Math.floor(index / POINTS_PER_EDGE);
    const fraction = index / POINTS_PER_EDGE - edgeIndex;
    const ratios = [minSideRatio, minSideRatio, minSideRatio];
    ratios[edgeIndex] += spareRatio * (1 - fraction);
    ratios[(edgeIndex + 1) % 3] += spareRatio * fraction;
    const fromSideM = (baseM * ratios[1]) / ratios[0];
    const toSideM = (baseM * ratios[2]) / ratios[0];
    const alongM = (fromSideM * fromSideM - toSideM * toSideM + baseM * baseM) / (2 * baseM);
    const acrossM = side * Math.sqrt(fromSideM * fromSideM - alongM * alongM);
    return {
      x: from.x + alongM * directionX - acrossM * directionY,
      y: from.y + alongM * directionY + acrossM * directionX,
    };
  });
}

/**
 * Returns `findSectorPoint(leg, side, position)`, which gives the point of the outline of
 * `listSectorVertices` that is nearest to `position`. All sectors are similar to that of a unit leg.
 */
export function createSectorPointFinder(minSideRatio) {
  const unitSector = listSectorVertices({ x: 0, y: 0 }, { x: 1, y: 0 }, 1, minSideRatio);
  return ([from, to], side, position) => {
    const legX = to.x - from.x;
    const legY = to.y - from.y;
    const legSquared = legX * legX + legY * legY;
    const offsetX = position.x - from.x;
    const offsetY = position.y - from.y;
    const unitPosition = {
      x: (offsetX * legX + offsetY * legY) / legSquared,
      y: (side * (offsetY * legX - offsetX * legY)) / legSquared,
    };
    const { x, y } = least(unitSector, (vertex) => measureDistance(vertex, unitPosition));
    return { x: from.x + x * legX - side * y * legY, y: from.y + x * legY + side * y * legX };
  };
}

function findSide(from, to, vertex) {
  const crossProduct =
    (to.x - from.x) * (vertex.y - from.y) - (to.y - from.y) * (vertex.x - from.x);
  return crossProduct >= 0 ? 1 : -1;
}

/**
 * Returns the outlines, as lists of positions, of the FAI sectors over the leg from `from` to `to`:
 * the one on the side of the position `corner`, or both without it. A leg of no length has none.
 */
export function listFaiSectors(from, to, corner = null) {
  const projectPosition = createProjection(from);
  const leg = [projectPosition(from), projectPosition(to)];
  if (measureDistance(...leg) === 0) {
    return [];
  }
  const sides = corner === null ? [1, -1] : [findSide(...leg, projectPosition(corner))];
  return sides.map((side) => listSectorVertices(...leg, side).map(createInverseProjection(from)));
}

/** Returns for each of the three corners the sector in which it must lie if the others stay. */
export function listTriangleSectors(corners) {
  return corners.flatMap((corner, index) =>
    listFaiSectors(corners[(index + 1) % 3], corners[(index + 2) % 3], corner),
  );
}
