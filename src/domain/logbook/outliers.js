import { maxIndex, pairs } from 'd3-array';
import { calculateMedian } from '../../utils/calculateMedian';

// A jump exceeds the median of the steps around it by this factor, so that a jet is no outlier.
const JUMP_FACTOR = 3;
const NEIGHBOR_COUNT = 5;

// A longer run is kept even after a jump: removing it could remove half of a flight.
const MAX_OUTLIER_RUN_LENGTH = 60;

/** Returns the median of the values within `radius` indexes of `index`. */
export function calculateLocalMedian(values, index, radius) {
  return calculateMedian(values.slice(Math.max(0, index - radius), index + radius + 1));
}

/** Returns `{ startIndex, endIndex }`, both inclusive, of each run of items without a jump. */
function splitAtJumps(steps, isJump) {
  const runs = [{ startIndex: 0, endIndex: 0 }];
  steps.forEach((step, index) => {
    if (isJump(step, index)) {
      runs.push({ startIndex: index + 1 });
    }
    runs[runs.length - 1].endIndex = index + 1;
  });
  return runs;
}

/**
 * Returns the items of the short runs that a jump separates from the rest of the sequence.
 * `measureStep(earlier, later)` returns a size: up to minJump it is never a jump, above maxStep always.
 */
export function findOutliers(items, { measureStep, minJump, maxStep }) {
  const steps = pairs(items, measureStep);
  const isJump = (step, index) =>
    step > maxStep ||
    (step > minJump && step > JUMP_FACTOR * calculateLocalMedian(steps, index, NEIGHBOR_COUNT));
  const isConnected = ({ endIndex }, { startIndex }) =>
    !isJump(measureStep(items[endIndex], items[startIndex]), endIndex);

  // The longest run is trusted. Each other run is compared with the nearest accepted one.
  const runs = splitAtJumps(steps, isJump);
  const longestIndex = maxIndex(runs, (run) => run.endIndex - run.startIndex);
  const outliers = [];
  for (const direction of [-1, 1]) {
    let acceptedRun = runs[longestIndex];
    for (let index = longestIndex + direction; runs[index]; index += direction) {
      const run = runs[index];
      const isLong = run.endIndex - run.startIndex >= MAX_OUTLIER_RUN_LENGTH;
      const [earlierRun, laterRun] = direction > 0 ? [acceptedRun, run] : [run, acceptedRun];
      if (isLong || isConnected(earlierRun, laterRun)) {
        acceptedRun = run;
      } else {
        outliers.push(...items.slice(run.startIndex, run.endIndex + 1));
      }
    }
  }
  return outliers;
}
