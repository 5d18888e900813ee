import { measureDistance } from '../scoring/scoringPlane';
import { MIN_FAI_SIDE_RATIO } from '../scoring/scoringRules';
import { boundFaiPerimeter, calculateScore } from '../scoring/triangleRating';

const MAX_FAI_SIDE_RATIO = 1 - 2 * MIN_FAI_SIDE_RATIO;

// Weights of the three sides. Side i is opposite cell i.
const PERIMETER_WEIGHTS = [1, 1, 1];

// For each side, the weights of a sum that is negative if that side is too short, or too long.
const SIDE_INDEXES = [0, 1, 2];
const SHORT_SIDE_WEIGHTS = SIDE_INDEXES.map((side) =>
  SIDE_INDEXES.map((index) => Number(index === side) - MIN_FAI_SIDE_RATIO),
);
const LONG_SIDE_WEIGHTS = SIDE_INDEXES.map((side) =>
  SIDE_INDEXES.map((index) => MAX_FAI_SIDE_RATIO - Number(index === side)),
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

/** Returns a limit for the sum of the sides times `weights`. sidesM are those between the centers. */
function boundWeightedSum(cells, sidesM, weights) {
  const scale0 = weights[0] / sidesM[0];
  const scale1 = weights[1] / sidesM[1];
  const scale2 = weights[2] / sidesM[2];
  return (
    weights[0] * sidesM[0] +
    weights[1] * sidesM[1] +
    weights[2] * sidesM[2] +
    boundLinearGain(cells[0], cells[1], scale2, cells[2], scale1) +
    boundLinearGain(cells[1], cells[2], scale0, cells[0], scale2) +
    boundLinearGain(cells[2], cells[0], scale1, cells[1], scale0) +
    boundQuadraticGain(cells[1], cells[2], scale0) +
    boundQuadraticGain(cells[2], cells[0], scale1) +
    boundQuadraticGain(cells[0], cells[1], scale2)
  );
}

function canBeFai(cells, sidesM) {
  const perimeterM = sidesM[0] + sidesM[1] + sidesM[2];
  for (let side = 0; side < 3; side += 1) {
    const ratio = sidesM[side] / perimeterM;
    if (ratio < MIN_FAI_SIDE_RATIO || ratio > MAX_FAI_SIDE_RATIO) {
      const weights = (ratio < MIN_FAI_SIDE_RATIO ? SHORT_SIDE_WEIGHTS : LONG_SIDE_WEIGHTS)[side];
      if (boundWeightedSum(cells, sidesM, weights) < 0) {
        return false;
      }
    }
  }
  return true;
}

/**
 * Returns false if no triangle with one corner in each of `cells` can score more than minScoreM.
 *
 * On an out-and-return, the third corner scores almost the same anywhere along the legs. Unlike
 * `calculateTriangleBound`, this accounts for the angle at each corner, and so drops long stretches
 * of such a leg at once.
 */
export function canExceedScore(cells, minGapM, minScoreM) {
  const side0M = measureDistance(cells[1], cells[2]);
  const side1M = measureDistance(cells[2], cells[0]);
  const side2M = measureDistance(cells[0], cells[1]);
  if (side0M * side1M * side2M === 0) {
    return true;
  }
  const sidesM = [side0M, side1M, side2M];
  const maxPerimeterM = boundWeightedSum(cells, sidesM, PERIMETER_WEIGHTS);
  if (calculateScore(maxPerimeterM, false, minGapM) > minScoreM) {
    return true;
  }
  const maxFaiPerimeterM = Math.min(
    maxPerimeterM,
    boundFaiPerimeter(cells, side0M, side1M, side2M),
  );
  return calculateScore(maxFaiPerimeterM, true, minGapM) > minScoreM && canBeFai(cells, sidesM);
}
