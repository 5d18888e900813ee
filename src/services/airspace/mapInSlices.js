import { mapInSteps } from '../../utils/mapInSteps';
import { runStepsInSlices } from '../../utils/runSteps';

/** Maps airspaces without blocking the UI and the instruments. One long border can fill a slice. */
export function mapInSlices(clock, items, convertItem) {
  return runStepsInSlices(mapInSteps(items, convertItem, 1), clock);
}
