import { createFixAt } from '../support/fixes';
import { STEPS_PER_SECOND } from './createFlightSimulator';
import { createTrackReplay } from './createTrackReplay';

function replayAltitudes(intervalS) {
  const replay = createTrackReplay([
    createFixAt(0, { gpsAltM: 1000, pressureHpa: null }),
    createFixAt(intervalS, { gpsAltM: 1010, pressureHpa: null }),
  ]);
  return Array.from({ length: 10 * STEPS_PER_SECOND }, replay.advanceStep)
    .filter(({ fix }) => fix !== null)
    .map(({ fix }) => fix.gpsAltM);
}

test('interpolates an interval of 5 s to 1 Hz', () => {
  expect(replayAltitudes(5)).toEqual([1000, 1002, 1004, 1006, 1008, 1010]);
});

test('leaves an interval of 6 s as a dropout', () => {
  expect(replayAltitudes(6)).toEqual([1000, 1010]);
});
