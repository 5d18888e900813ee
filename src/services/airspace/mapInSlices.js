import { runStepsInSlices } from '../../utils/runSteps';

// Reading the clock after every item would cost more than a short item does.
const ITEMS_PER_STEP = 20;

function* mapInSteps(items, convertItem) {
  const results = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += ITEMS_PER_STEP) {
    results.push(...items.slice(startIndex, startIndex + ITEMS_PER_STEP).map(convertItem));
    yield;
  }
  return results;
}

/** Maps a long array without blocking the UI and the instruments. */
export function mapInSlices(clock, items, convertItem) {
  return runStepsInSlices(mapInSteps(items, convertItem), clock);
}
