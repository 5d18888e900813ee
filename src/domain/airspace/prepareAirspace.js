import { getCategory, isGlidingSector } from './airspaceClasses';
import { dependsOnTerrain, resolveLimits } from './altitudeLimits';
import { createOutline } from './outline';

/** Converts a parsed or stored airspace to the form that all measurements take. */
export function prepareAirspace({ polygon, ...fields }) {
  const { floorLimit, ceilingLimit } = resolveLimits(fields);
  return {
    ...fields,
    category: getCategory(fields),
    isSector: isGlidingSector(fields),
    floorLimit,
    ceilingLimit,
    needsTerrain: dependsOnTerrain({ floorLimit, ceilingLimit }),
    outline: createOutline(polygon),
  };
}
