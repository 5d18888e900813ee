export const MIN_FAI_SIDE_RATIO = 0.28;

/** XContest's world rules, highest multiplier first. A free flight has the multiplier 1. */
export const TRIANGLE_RULES = [
  { type: 'closedFai', multiplier: 1.6, maxGapRatio: 0.05, isFai: true },
  { type: 'fai', multiplier: 1.4, maxGapRatio: 0.2, isFai: true },
  { type: 'closedFlat', multiplier: 1.4, maxGapRatio: 0.05, isFai: false },
  { type: 'flat', multiplier: 1.2, maxGapRatio: 0.2, isFai: false },
];

/** A search ends when no course can exceed the best one by more than this factor. */
export const SEARCH_TOLERANCE = 1.001;

export function getMultiplier(type) {
  return TRIANGLE_RULES.find((rule) => rule.type === type)?.multiplier ?? 1;
}

export function isFaiType(type) {
  return TRIANGLE_RULES.some((rule) => rule.type === type && rule.isFai);
}
