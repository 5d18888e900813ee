import { measureDistance } from './scoringPlane';
import { MIN_FAI_SIDE_RATIO, TRIANGLE_RULES } from './scoringRules';

const UNSCORED = { type: null, distanceM: 0, scoreM: 0 };
const [CLOSED_FAI_RULE, OPEN_FAI_RULE] = TRIANGLE_RULES.filter((rule) => rule.isFai);
const [CLOSED_FLAT_RULE, OPEN_FLAT_RULE] = TRIANGLE_RULES.filter((rule) => !rule.isFai);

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

/** Returns the scoreM under the best FAI or flat rule that gapM meets, or 0. */
export function calculateScore(perimeterM, isFai, gapM) {
  const rule = findBestRule(perimeterM, isFai, gapM);
  return rule === null ? 0 : (perimeterM - gapM) * rule.multiplier;
}

function findBestRule(perimeterM, isFai, gapM) {
  const closedRule = isFai ? CLOSED_FAI_RULE : CLOSED_FLAT_RULE;
  if (gapM < closedRule.maxGapRatio * perimeterM) {
    return closedRule;
  }
  const openRule = isFai ? OPEN_FAI_RULE : OPEN_FLAT_RULE;
  return gapM < openRule.maxGapRatio * perimeterM ? openRule : null;
}
