import { selectTimeRange } from './trackSamples';

export const LEG_KINDS = ['hike', 'flight', 'drive', 'rest'];

function mergeEqualNeighbors(legs) {
  const mergedLegs = [];
  for (const leg of legs) {
    const previous = mergedLegs.at(-1);
    if (previous?.kind === leg.kind && previous.endTime === leg.startTime) {
      previous.endTime = leg.endTime;
    } else {
      mergedLegs.push({ ...leg });
    }
  }
  return mergedLegs;
}

/**
 * Returns the adjoining `{ kind, startTime, endTime }` legs with newLeg in place of what they had in
 * its time range. The part of newLeg outside the legs is ignored.
 */
export function overwriteLegs(legs, newLeg) {
  const parts = legs.flatMap(({ kind, startTime, endTime }) => [
    { kind, startTime, endTime: Math.min(endTime, newLeg.startTime) },
    {
      kind: newLeg.kind,
      startTime: Math.max(startTime, newLeg.startTime),
      endTime: Math.min(endTime, newLeg.endTime),
    },
    { kind, startTime: Math.max(startTime, newLeg.endTime), endTime },
  ]);
  return mergeEqualNeighbors(parts.filter(({ startTime, endTime }) => endTime > startTime));
}

/** Returns the points from the first takeoff to the last landing; none without a flight leg. */
export function selectFlownSpan(points, legs) {
  const flights = legs.filter((leg) => leg.kind === 'flight');
  return flights.length === 0
    ? []
    : selectTimeRange(points, { startTime: flights[0].startTime, endTime: flights.at(-1).endTime });
}
