import { sum } from 'd3-array';

/** Rounds down, so that a side just short of the FAI minimum of 28% never reads 28. */
export function formatLegShares(legsM, separator) {
  const perimeterM = sum(legsM);
  return legsM.map((legM) => Math.floor((100 * legM) / perimeterM)).join(separator);
}
