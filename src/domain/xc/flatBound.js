import { measureDistance } from '../scoring/scoringPlane';
import { calculateScore, calculateTriangleBound } from '../scoring/triangleRating';

// A cell with little slack still loosens the closing gap, so it is not left whole for too long.
const MIN_SLACK_RATIO = 0.1;

/**
 * Returns how much a corner in `cell` can add to the perimeter between the cells' centers. A side
 * of length d whose ends move by a and b grows by at most their parts along it plus (a² + b²) / d.
 */
function calculateSlack(cell, first, firstSideM, second, secondSideM) {
  const { x, y, radiusM } = cell;
  const slopeX = (x - first.x) / firstSideM + (x - second.x) / secondSideM;
  const slopeY = (y - first.y) / firstSideM + (y - second.y) / secondSideM;
  return (
    (slopeX < 0 ? -slopeX : slopeX) * (cell.maxX - x) +
    (slopeY < 0 ? -slopeY : slopeY) * (cell.maxY - y) +
    radiusM * radiusM * (1 / firstSideM + 1 / secondSideM)
  );
}

/**
 * The `refineBranch` of `searchTriangle` for a search that runs many times per flight.
 *
 * On an out-and-return, the third corner scores almost the same anywhere along the legs. The plain
 * bound has to split all of their cells; this one accounts for the angle at each corner.
 */
export function refineFlatBranch(branch, minBoundM) {
  const { cells, closing } = branch;
  const side0M = measureDistance(cells[1], cells[2]);
  const side1M = measureDistance(cells[2], cells[0]);
  const side2M = measureDistance(cells[0], cells[1]);
  if (side0M * side1M * side2M === 0) {
    return branch;
  }
  const faiBoundM = calculateTriangleBound(cells, closing.gapM, 0);
  if (faiBoundM > minBoundM) {
    return branch;
  }
  const slack0M = calculateSlack(cells[0], cells[1], side2M, cells[2], side1M);
  const slack1M = calculateSlack(cells[1], cells[2], side0M, cells[0], side2M);
  const slack2M = calculateSlack(cells[2], cells[0], side1M, cells[1], side0M);
  const maxPerimeterM = side0M + side1M + side2M + slack0M + slack1M + slack2M;
  const boundM = calculateScore(maxPerimeterM, false, closing.gapM);
  const priority0 = slack0M + MIN_SLACK_RATIO * cells[0].radiusM;
  const priority1 = slack1M + MIN_SLACK_RATIO * cells[1].radiusM;
  const priority2 = slack2M + MIN_SLACK_RATIO * cells[2].radiusM;
  const index = priority1 > priority0 ? 1 : 0;
  const splitIndex = priority2 > priority0 && priority2 > priority1 ? 2 : index;
  return boundM < branch.boundM && !cells[splitIndex].isLeaf
    ? { cells, closing, boundM, splitIndex }
    : branch;
}
