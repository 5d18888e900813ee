import { splitCell } from './cellTree';
import { measureDistance } from './scoringPlane';
import { MIN_FAI_SIDE_RATIO } from './scoringRules';
import { calculateScore } from './triangleRating';

// The searches spend most of their time here. On Hermes, a named field is much faster than an array
// element, and a comparison than a call of Math.min.

/**
 * A branch stands for all triangles with one corner in each of its three cells. Each side joins the
 * centers of two cells and is opposite the cell with the same number. faiLimitM is the longest FAI
 * perimeter that the shortest side allows. No triangle has a smaller gap than `closing`. The search
 * narrows `closing` and sets boundM.
 */
export function createBranch(cell0, cell1, cell2, closing) {
  const side0M = measureDistance(cell1, cell2);
  const side1M = measureDistance(cell2, cell0);
  const side2M = measureDistance(cell0, cell1);
  const radiusSumM = cell0.radiusM + cell1.radiusM + cell2.radiusM;
  const maxShortestSideM = selectMin(
    side0M + radiusSumM - cell0.radiusM,
    side1M + radiusSumM - cell1.radiusM,
    side2M + radiusSumM - cell2.radiusM,
  );
  const faiLimitM = maxShortestSideM / MIN_FAI_SIDE_RATIO;
  return { cell0, cell1, cell2, side0M, side1M, side2M, radiusSumM, faiLimitM, closing, boundM: 0 };
}

function selectMin(first, second, third) {
  const smaller = first < second ? first : second;
  return smaller < third ? smaller : third;
}

/** Returns a scoreM that no triangle of `branch` can exceed. */
export function calculateTriangleBound(branch) {
  const { radiusSumM, faiLimitM } = branch;
  const { gapM } = branch.closing;
  const perimeterM = branch.side0M + branch.side1M + branch.side2M;
  const maxPerimeterM = perimeterM + 2 * radiusSumM;
  const maxFaiPerimeterM = faiLimitM < maxPerimeterM ? faiLimitM : maxPerimeterM;
  const canBeFai = maxFaiPerimeterM >= perimeterM - 2 * radiusSumM;
  const flatBoundM = calculateScore(maxPerimeterM, false, gapM);
  const faiBoundM = canBeFai ? calculateScore(maxFaiPerimeterM, true, gapM) : 0;
  return faiBoundM > flatBoundM ? faiBoundM : flatBoundM;
}

/** Adds to `children` the branches that result from halving the largest cell of `branch`. */
export function splitBranch({ cell0, cell1, cell2, closing }, children) {
  if (cell2.radiusM > cell0.radiusM && cell2.radiusM > cell1.radiusM) {
    addChildren(children, cell2, cell0, cell1, closing);
  } else if (cell1.radiusM > cell0.radiusM) {
    addChildren(children, cell1, cell0, cell2, closing);
  } else {
    addChildren(children, cell0, cell1, cell2, closing);
  }
}

/** Corners have no order, so n corners in largestCell give n + 1 branches and not 2ⁿ. */
function addChildren(children, largestCell, first, second, closing) {
  if (largestCell.isLeaf) {
    return;
  }
  const halves = splitCell(largestCell);
  const lower = halves[0];
  const upper = halves[1];
  const other = first === largestCell ? second : first;
  if (first !== largestCell && second !== largestCell) {
    children.push(
      createBranch(first, second, upper, closing),
      createBranch(first, second, lower, closing),
    );
  } else if (other !== largestCell) {
    children.push(
      createBranch(other, upper, upper, closing),
      createBranch(other, lower, upper, closing),
      createBranch(other, lower, lower, closing),
    );
  } else {
    children.push(
      createBranch(upper, upper, upper, closing),
      createBranch(lower, upper, upper, closing),
      createBranch(lower, lower, upper, closing),
      createBranch(lower, lower, lower, closing),
    );
  }
}
