import { measureDistance } from './scoringPlane';
import { MIN_FAI_SIDE_RATIO, TRIANGLE_RULES } from './scoringRules';

const UNSCORED = { type: null, distanceM: 0, scoreM: 0 };
const FAI_RULES = TRIANGLE_RULES.filter((rule) => rule.isFai);
const FLAT_RULES = TRIANGLE_RULES.filter((rule) => !rule.isFai);

// The searches spend most of their time here, so bounds are calculated without allocating.

/** Returns `{ type, distanceM, scoreM }` under the best rule that the three corners meet. */
export function rateTriangle(corners, gapM) {
  const side0M = measureDistance(corners[1], corners[2]);
  const side1M = measureDistance(corners[2], corners[0]);
  const side2M = measureDistance(corners[0], corners[1]);
  const perimeterM = side0M + side1M + side2M;
  const isFai = Math.min(side0M, side1M, side2M) >= MIN_FAI_SIDE_RATIO * perimeterM;
  const rule = findBestRule(perimeterM, isFai, gapM);
  const distanceM = perimeterM - gapM;
  return rule === null
    ? UNSCORED
    : { type: rule.type, distanceM, scoreM: distanceM * rule.multiplier };
}

/** Returns a scoreM that no triangle with one corner in each of the three cells can exceed. */
export function calculateTriangleBound(cells, minGapM) {
  // Each side is opposite the cell with the same index.
  const side0M = measureDistance(cells[1], cells[2]);
  const side1M = measureDistance(cells[2], cells[0]);
  const side2M = measureDistance(cells[0], cells[1]);
  const perimeterM = side0M + side1M + side2M;
  const radiusSumM = cells[0].radiusM + cells[1].radiusM + cells[2].radiusM;
  const maxPerimeterM = perimeterM + 2 * radiusSumM;
  const maxFaiPerimeterM = Math.min(
    maxPerimeterM,
    boundFaiPerimeter(cells, side0M, side1M, side2M),
  );
  const canBeFai = maxFaiPerimeterM >= perimeterM - 2 * radiusSumM;
  const flatBoundM = calculateScore(maxPerimeterM, false, minGapM);
  const faiBoundM = canBeFai ? calculateScore(maxFaiPerimeterM, true, minGapM) : 0;
  return faiBoundM > flatBoundM ? faiBoundM : flatBoundM;
}

/** Returns the longest FAI perimeter that the shortest side between the cells allows. */
export function boundFaiPerimeter(cells, side0M, side1M, side2M) {
  const radiusSumM = cells[0].radiusM + cells[1].radiusM + cells[2].radiusM;
  const maxShortestSideM = Math.min(
    side0M + radiusSumM - cells[0].radiusM,
    side1M + radiusSumM - cells[1].radiusM,
    side2M + radiusSumM - cells[2].radiusM,
  );
  return maxShortestSideM / MIN_FAI_SIDE_RATIO;
}

/** Returns the scoreM under the best FAI or flat rule that gapM meets, or 0. */
export function calculateScore(perimeterM, isFai, gapM) {
  const rule = findBestRule(perimeterM, isFai, gapM);
  return rule === null ? 0 : (perimeterM - gapM) * rule.multiplier;
}

function findBestRule(perimeterM, isFai, gapM) {
  const rules = isFai ? FAI_RULES : FLAT_RULES;
  for (let index = 0; index < rules.length; index += 1) {
    if (gapM < rules[index].maxGapRatio * perimeterM) {
      return rules[index];
    }
  }
  return null;
}
