import { range } from 'd3-array';
import {
  EMPTY_JUMP_FILTER,
  selectPlausibleSamples,
  updateJumpFilter,
} from '../../../src/domain/fixFilter/jumpFilter';
import { ALTITUDE_RULE, POSITION_RULE } from '../../../src/domain/fixFilter/jumpRules';
import { runSteps } from '../../../src/utils/runSteps';
import { createPosition } from '../../support/airspace';

/** Returns a fix for each of timesS, getDistance(timeS) meters north. */
const createFixes = (timesS, getDistance, speedMs = null) =>
  timesS.map((timeS) => ({ t: timeS * 1000, ...createPosition(0, getDistance(timeS)), speedMs }));

/** Returns the times in seconds of the live `fixes` after which isMatch(filter) holds. */
function listLiveTimes(fixes, isMatch) {
  let filter = EMPTY_JUMP_FILTER;
  return fixes.flatMap((fix) => {
    filter = updateJumpFilter(filter, fix, POSITION_RULE);
    return isMatch(filter) ? [fix.t / 1000] : [];
  });
}

const listRejectedTimes = (fixes) => listLiveTimes(fixes, ({ isPlausible }) => !isPlausible);

/** Returns the distance of a flight at 10 m/s that is offsetM off from startS on. */
const createShift = (startS, offsetM) => (timeS) => 10 * timeS + (timeS >= startS ? offsetM : 0);

// A glider's limit is 20 m of noise plus 50 m/s, or three times its recent speed.
describe('live positions', () => {
  test('are not suspect before the first fix', () => {
    expect(EMPTY_JUMP_FILTER).toMatchObject({ isPlausible: true, hasJumped: false });
  });

  test('a fix that is delivered twice does not switch the filter off', () => {
    const fixes = createFixes([...range(21), ...range(20, 41)], createShift(40, 5000));

    expect(listRejectedTimes(fixes)).toEqual([40]);
  });

  test('one step of 69 m does not allow a step of 200 m', () => {
    const getDistance = (timeS) => 10 * timeS + ({ 40: 59, 41: 59 + 190 }[timeS] ?? 0);

    expect(listRejectedTimes(createFixes(range(42), getDistance))).toEqual([41]);
  });

  test('a first fix that is 300 m off does not allow a step of 200 m', () => {
    const getDistance = (timeS) => 10 * timeS + ({ 0: -300, 3: 190 }[timeS] ?? 0);

    expect(listRejectedTimes(createFixes(range(4), getDistance))).toEqual([3]);
  });

  test('a sudden speed of 100 m/s is followed from its third fix', () => {
    const getDistance = (timeS) => 10 * timeS + 90 * Math.max(0, timeS - 39);

    expect(listRejectedTimes(createFixes(range(50), getDistance))).toEqual([40, 41]);
  });

  test.each([
    ['an unknown speed', null, []],
    ['0.5 m/s', 0.5, [73]],
  ])('a step of 330 m after 32 s frozen at %s rejects %j', (_description, speedMs, expected) => {
    const getDistance = (timeS) => (timeS > 40 && timeS < 73 ? 400 : 10 * timeS);

    expect(listRejectedTimes(createFixes(range(74), getDistance, speedMs))).toEqual(expected);
  });

  test('after the time has stepped back, a position 1 km away resets the filter', () => {
    expect(listRejectedTimes(createFixes([...range(1000, 1040), 900], createShift(0, 0)))).toEqual(
      [],
    );
  });

  test('after many dropouts, a correction of 280 m is accepted within 12 s', () => {
    const timesS = [
      ...range(0, 400, 40).flatMap((timeS) => range(timeS, timeS + 3)),
      ...range(400, 440),
    ];

    expect(listRejectedTimes(createFixes(timesS, createShift(420, 270)))).toEqual(range(420, 431));
  });

  test.each([
    ['a jump', [40], range(45), createShift(40, 5000)],
    ['a dropout', [], [...range(40), 100, 101], createShift(0, 0)],
  ])('%s is reported as a jump at %j', (_description, expected, timesS, getDistance) => {
    const fixes = createFixes(timesS, getDistance);

    expect(listLiveTimes(fixes, ({ hasJumped }) => hasJumped)).toEqual(expected);
  });
});

describe('a stored track', () => {
  const selectSamples = (samples, rule) => runSteps(selectPlausibleSamples(samples, rule));

  test('loses a first fix that is 300 m off', () => {
    const fixes = createFixes(range(20), createShift(1, 300));

    expect(selectSamples(fixes, POSITION_RULE)).toEqual(fixes.slice(1));
  });

  test('keeps 20 s of flight after a minute at a placeholder position', () => {
    const fixes = createFixes(range(80), (timeS) => (timeS < 60 ? 50_000 : 10 * timeS));

    expect(selectSamples(fixes, POSITION_RULE)).toEqual(fixes.slice(60));
  });

  test('of 2,100 samples that climb loses only its spike', () => {
    const samples = range(2100).map((timeS) => ({
      t: timeS * 1000,
      altitudeM: timeS === 2050 ? 9000 : timeS,
    }));

    expect(selectSamples(samples, ALTITUDE_RULE)).toHaveLength(2099);
  });
});
