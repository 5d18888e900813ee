import { MILLIS_PER_MINUTE } from '../../config/units';
import { clampNumber } from '../../utils/clampNumber';
import { findAirbornePeriods } from '../soaring/airbornePeriods';

// In multiples of the track's mean interval, so that a sparse track is not all gaps.
const GAP_INTERVAL_COUNT = 5;
const MIN_GAP_MILLIS = MILLIS_PER_MINUTE;
const MAX_INTERVAL_MILLIS = 10 * MILLIS_PER_MINUTE;

function splitAtGaps(points) {
  const meanIntervalMillis = (points.at(-1).t - points[0].t) / points.length;
  const gapMillis = clampNumber(
    GAP_INTERVAL_COUNT * meanIntervalMillis,
    MIN_GAP_MILLIS,
    MAX_INTERVAL_MILLIS,
  );
  const sections = [];
  let startIndex = 0;
  for (let index = 1; index <= points.length; index += 1) {
    if (index === points.length || points[index].t - points[index - 1].t >= gapMillis) {
      sections.push(points.slice(startIndex, index));
      startIndex = index;
    }
  }
  return sections;
}

/**
 * A generator that returns the periods of `findAirbornePeriods`, which include drives. The detector
 * starts anew after each gap, because a landing can fall into one.
 */
export function* findMovingPeriods(points) {
  const periods = [];
  for (const section of splitAtGaps(points)) {
    periods.push(...(yield* findAirbornePeriods(section)));
  }
  return periods;
}
