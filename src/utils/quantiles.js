import { ascending, quantileSorted } from 'd3-array';

/**
 * Returns undefined for no values. d3's own `quantile` and `median` always do so on the Hermes VM,
 * whose `Float64Array.from` reads no iterator.
 */
export function calculateQuantile(values, probability) {
  return quantileSorted([...values].sort(ascending), probability);
}

export function calculateMedian(values) {
  return calculateQuantile(values, 0.5);
}
