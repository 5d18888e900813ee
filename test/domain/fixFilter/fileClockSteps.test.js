import { removeClockSteps } from '../../../src/domain/fixFilter/fileTimes';
import { runSteps } from '../../../src/utils/runSteps';
import { TEST_START_TIME } from '../../fakes/createFakeClock';
import { createFixAt } from '../../support/fixes';

const YEAR_S = 365 * 86_400;

/** Returns the corrected times of points that are 10 m apart and have the timestamps timesS. */
function correctTimes(timesS) {
  const points = timesS.map((timeS, index) =>
    createFixAt(index, { t: TEST_START_TIME + timeS * 1000 }),
  );
  return runSteps(removeClockSteps(points)).map(({ t }) => (t - TEST_START_TIME) / 1000);
}

test.each([
  ['a step of a year', [0, 1, 2, YEAR_S, YEAR_S + 1], [0, 1, 2, 3, 4]],
  ['a step back in a track of one point per 10 s', [0, 10, 20, -600, -590], [0, 10, 20, 30, 40]],
  [
    'a step back, but not a later rest',
    [0, 1, 2, 3, 4, -595, -594, 3000, 3001],
    [0, 1, 2, 3, 4, 5, 6, 3600, 3601],
  ],
])('removes %s', (_description, timesS, expected) => {
  expect(correctTimes(timesS)).toEqual(expected);
});

test.each([
  ['points that are out of order', [0, 10, 20, 40, 50, 30, 41]],
  ['a second copy of the track', [0, 1, 2, 3, 4, 5, 6, 0, 1, 2]],
  ['a step without a regular point after it', [0, 1, 2, -600, -500]],
  ['a step in the last point', [0, 1, 2, -600]],
  ['a step after a repeated time', [0, 1, 1, -600, -599]],
])('keeps the times of %s', (_description, timesS) => {
  expect(correctTimes(timesS)).toEqual(timesS);
});
