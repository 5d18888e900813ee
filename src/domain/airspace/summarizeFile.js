import { rollup, sum } from 'd3-array';
import { mergeBboxes } from '../geo/bbox';
import { getCategory } from './airspaceClasses';

/** Combines a file's groups, one for each class and type, into its counts and its bbox. */
export function summarizeFile(groups) {
  const countAirspaces = (members) => sum(members, (group) => group.airspaceCount);
  const bboxes = groups.map(({ west, south, east, north }) => [west, south, east, north]);
  return {
    airspaceCount: countAirspaces(groups),
    incompleteCount: sum(groups, (group) => group.incompleteCount),
    categoryCounts: Object.fromEntries(rollup(groups, countAirspaces, getCategory)),
    bbox: bboxes.length > 0 ? mergeBboxes(bboxes) : null,
  };
}
