import { cleanTrack } from '../../src/domain/logbook/cleanTrack';
import { deriveMotion } from '../../src/domain/logbook/deriveMotion';
import { createReplay } from '../../src/domain/replay/createReplay';
import { selectProfilePoints } from '../../src/domain/track/elevationProfile';
import { runSteps } from '../../src/utils/runSteps';
import { createFilePoints } from '../../test/support/flightTracks';

const FAULTS = { 40: { lat: 0, lon: 0 }, 120: { lon: 11.379 }, 300: { gpsAltM: 9000 } };

export function runCheck() {
  const filePoints = createFilePoints({ count: 600, getChanges: (index) => FAULTS[index] });
  const { points: cleanPoints, ...faultCounts } = cleanTrack(filePoints.reverse());
  const points = deriveMotion(cleanPoints);
  const replay = createReplay(points);
  runSteps(replay.buildCheckpoints());
  const { flightState, trip } = replay.getReadings(points[500].t + 250);
  return {
    faultCounts,
    trip,
    position: flightState.lastFix,
    profileTimes: selectProfilePoints(points).map((point) => point.t),
  };
}
