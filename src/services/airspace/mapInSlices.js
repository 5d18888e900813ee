import { mapInSteps } from '../../utils/mapInSteps';
import { runStepsInSlices } from '../../utils/runSteps';

/** Maps a long array without blocking the UI and the instruments. */
export function mapInSlices(clock, items, convertItem) {
  return runStepsInSlices(mapInSteps(items, convertItem), clock);
}
