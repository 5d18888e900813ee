import { simplifyTrack } from './simplifyTrack';

// About 20 ms of `simplifyTrack` on a phone.
const SECTION_POINT_COUNT = 2000;

/** `simplifyTrack` as a generator for `runSteps`. A long track is first simplified by sections. */
export function* simplifyLongTrack(points) {
  if (points.length <= SECTION_POINT_COUNT) {
    return simplifyTrack(points);
  }
  const remainingPoints = [];
  for (let index = 0; index < points.length; index += SECTION_POINT_COUNT) {
    remainingPoints.push(...simplifyTrack(points.slice(index, index + SECTION_POINT_COUNT)));
    yield index / points.length;
  }
  return yield* simplifyLongTrack(remainingPoints);
}
