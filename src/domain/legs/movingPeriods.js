import { MILLIS_PER_MINUTE } from '../../config/units';
import { isDropout } from '../fixFilter/dropout';
import { findAirbornePeriods } from '../soaring/airbornePeriods';

// A long gap raises the mean interval, which must not hide the other gaps.
const MAX_USUAL_INTERVAL_MILLIS = 5 * MILLIS_PER_MINUTE;

function splitAtGaps(points) {
  const meanIntervalMillis = (points.at(-1).t - points[0].t) / points.length;
  const usualIntervalMillis = Math.min(meanIntervalMillis, MAX_USUAL_INTERVAL_MILLIS);
  const followsGap = (index) =>
    isDropout(points[index].t - points[index - 1].t, usualIntervalMillis);
  const sections = [];
  let startIndex = 0;
  for (let index = 1; index <= points.length; index += 1) {
    if (index === points.length || followsGap(index)) {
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
