import { ascending, quantileSorted } from 'd3-array';

/** Returns undefined for no values. d3's own `median` always does so on the Hermes VM. */
export function calculateMedian(values) {
  return quantileSorted([...values].sort(ascending), 0.5);
}
