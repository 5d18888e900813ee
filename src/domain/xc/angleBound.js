import { MIN_FAI_SIDE_RATIO } from '../scoring/scoringRules';
import { calculateScore } from '../scoring/triangleRating';

const MAX_FAI_SIDE_RATIO = 1 - 2 * MIN_FAI_SIDE_RATIO;

/** Returns the weights of the three sides of a branch. */
function createWeights(getWeight) {
  return { weight0: getWeight(0), weight1: getWeight(1), weight2: getWeight(2) };
}

const PERIMETER_WEIGHTS = createWeights(() => 1);

// For each side, the weights of a sum that is negative if that side is too short, or too long.
const SIDE_INDEXES = [0, 1, 2];
const SHORT_SIDE_WEIGHTS = SIDE_INDEXES.map((side) =>
  createWeights((index) => Number(index === side) - MIN_FAI_SIDE_RATIO),
);
const LONG_SIDE_WEIGHTS = SIDE_INDEXES.map((side) =>
  createWeights((index) => MAX_FAI_SIDE_RATIO - Number(index === side)),
);

/**
 * Returns how much a corner in `cell` can add, to first order, to the weighted sum of its sides to
 * `first` and `second`. A side's scale is its weight divided by its length.
 */
function boundLinearGain(cell, first, firstScale, second, secondScale) {
  const { x, y } = cell;
  const slopeX = (x - first.x) * firstScale + (x - second.x) * secondScale;
  const slopeY = (y - first.y) * firstScale + (y - second.y) * secondScale;
  return (
    (slopeX < 0 ? -slopeX : slopeX) * (cell.maxX - x) +
    (slopeY < 0 ? -slopeY : slopeY) * (cell.maxY - y)
  );
}

/** A side of length d whose ends move by at most r in all exceeds its first order by 0 to r² / 2d. */
function boundQuadraticGain(first, second, scale) {
  const radiusSumM = first.radiusM + second.radiusM;
  return scale > 0 ? (scale * radiusSumM * radiusSumM) / 2 : 0;
}

/** Returns a limit for the weighted sum of the sides of any triangle of `branch`. */
function boundWeightedSum(branch, { weight0, weight1, weight2 }) {
  const { cell0, cell1, cell2, side0M, side1M, side2M } = branch;
  const scale0 = weight0 / side0M;
  const scale1 = weight1 / side1M;
  const scale2 = weight2 / side2M;
  return (
    weight0 * side0M +
    weight1 * side1M +
    weight2 * side2M +
    boundLinearGain(cell0, cell1, scale2, cell2, scale1) +
    boundLinearGain(cell1, cell2, scale0, cell0, scale2) +
    boundLinearGain(cell2, cell0, scale1, cell1, scale0) +
    boundQuadraticGain(cell1, cell2, scale0) +
    boundQuadraticGain(cell2, cell0, scale1) +
    boundQuadraticGain(cell0, cell1, scale2)
  );
}

/** `ratio` is the share of the side with the index `side` in the perimeter between the centers. */
function canBeFaiSide(branch, side, ratio) {
  if (ratio < MIN_FAI_SIDE_RATIO) {
    return boundWeightedSum(branch, SHORT_SIDE_WEIGHTS[side]) >= 0;
  }
  return ratio <= MAX_FAI_SIDE_RATIO || boundWeightedSum(branch, LONG_SIDE_WEIGHTS[side]) >= 0;
}

function canBeFai(branch) {
  const { side0M, side1M, side2M } = branch;
  const perimeterM = side0M + side1M + side2M;
  return (
    canBeFaiSide(branch, 0, side0M / perimeterM) &&
    canBeFaiSide(branch, 1, side1M / perimeterM) &&
    canBeFaiSide(branch, 2, side2M / perimeterM)
  );
}

/**
 * Returns false if no triangle of `branch` can score more than minScoreM.
 *
 * On an out-and-return, the third corner scores almost the same anywhere along the legs. Unlike
 * `calculateTriangleBound`, this accounts for the angle at each corner, and so drops long stretches
 * of such a leg at once.
 */
export function canExceedScore(branch, minScoreM) {
  if (branch.side0M * branch.side1M * branch.side2M === 0) {
    return true;
  }
  const { faiLimitM } = branch;
  const { gapM } = branch.closing;
  const maxPerimeterM = boundWeightedSum(branch, PERIMETER_WEIGHTS);
  if (calculateScore(maxPerimeterM, false, gapM) > minScoreM) {
    return true;
  }
  const maxFaiPerimeterM = faiLimitM < maxPerimeterM ? faiLimitM : maxPerimeterM;
  return calculateScore(maxFaiPerimeterM, true, gapM) > minScoreM && canBeFai(branch);
}
