import { getCategory } from './airspaceClasses';
import { isGroundLimit, resolveLimits } from './altitudeLimits';
import { createOutline } from './outline';

/** Converts a parsed or stored airspace to the form that all measurements take. */
export function prepareAirspace({ polygon, ...fields }) {
  const { floorLimit, ceilingLimit } = resolveLimits(fields);
  return {
    ...fields,
    category: getCategory(fields),
    floorLimit,
    ceilingLimit,
    needsTerrain: [floorLimit, ceilingLimit].some(
      (limit) => limit.reference === 'AGL' && !isGroundLimit(limit),
    ),
    outline: createOutline(polygon),
  };
}
