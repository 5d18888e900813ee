// What TextDecoder leaves of a letter in a legacy encoding.
const REPLACEMENT_CHARACTER = '\uFFFD';

export function listEncodingNotes(names) {
  const hasUnreadableLetters = names.some((name) => name.includes(REPLACEMENT_CHARACTER));
  return hasUnreadableLetters ? [{ key: 'files.notes.unreadableLetters' }] : [];
}

export function listSkippedPointNotes(count) {
  return count > 0 ? [{ key: 'files.notes.skippedPoints', values: { count } }] : [];
}

export function listSkippedWaypointNotes(names) {
  const values = { count: names.length, name: names[0] };
  return names.length > 0 ? [{ key: 'files.notes.skippedWaypoints', values }] : [];
}

export function listElevationNotes(points) {
  const unclearPoints = points.filter((point) => point.unclearElevation !== undefined);
  const values = { count: unclearPoints.length, value: unclearPoints[0]?.unclearElevation };
  return unclearPoints.length > 0 ? [{ key: 'files.notes.unclearElevations', values }] : [];
}

export function listThinningNotes(sourceCount, count) {
  const values = { sourceCount, count };
  return count < sourceCount ? [{ key: 'files.notes.thinned', values }] : [];
}

export function appendNotes(report, notes) {
  return { ...report, details: [...report.details, ...notes] };
}
