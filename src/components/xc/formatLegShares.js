import { sum } from 'd3-array';
import { MIN_FAI_SIDE_RATIO } from '../../domain/scoring/scoringRules';

/** Returns whole percentages. A side just short of the FAI minimum of 28% never reads 28. */
export function formatLegShares(legsM, separator) {
  const perimeterM = sum(legsM);
  const roundShare = (share) => (share < MIN_FAI_SIDE_RATIO ? Math.floor : Math.round)(100 * share);
  return legsM.map((legM) => roundShare(legM / perimeterM)).join(separator);
}
