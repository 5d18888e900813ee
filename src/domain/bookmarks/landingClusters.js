import { calculateDistance } from '../geo/sphere';

// The size of a large landing field.
const SAME_FIELD_DISTANCE_M = 300;

/**
 * Merges `landings`, which are newest first, by position, and leaves out those on one of
 * knownFields. Each result is the newest landing there, with the `count` of landings.
 */
export function clusterLandings(landings, knownFields) {
  const clusters = [];
  for (const landing of landings) {
    const isSameField = (field) => calculateDistance(field, landing) <= SAME_FIELD_DISTANCE_M;
    const cluster = clusters.find(isSameField);
    if (cluster !== undefined) {
      cluster.count += 1;
    } else if (!knownFields.some(isSameField)) {
      clusters.push({ ...landing, count: 1 });
    }
  }
  return clusters;
}
