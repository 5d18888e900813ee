// Reading the clock after every item would cost more than a short item does.
const ITEMS_PER_STEP = 20;
const FILTERED_ITEMS_PER_STEP = 1000;

/** `Array.prototype.map` as a generator for `runSteps`, which yields the fraction done. */
export function* mapInSteps(items, convertItem, itemsPerStep = ITEMS_PER_STEP) {
  const results = [];
  for (let index = 0; index < items.length; index += 1) {
    results.push(convertItem(items[index], index));
    if ((index + 1) % itemsPerStep === 0) {
      yield index / items.length;
    }
  }
  return results;
}

/** `Array.prototype.filter` as a generator for `runSteps`. `isIncluded` must be cheap. */
export function* filterInSteps(items, isIncluded) {
  const results = [];
  for (let index = 0; index < items.length; index += 1) {
    if (isIncluded(items[index], index, items)) {
      results.push(items[index]);
    }
    if ((index + 1) % FILTERED_ITEMS_PER_STEP === 0) {
      yield;
    }
  }
  return results;
}
