import { range } from 'd3-array';
import {
  INITIAL_ALTITUDE_FILTER,
  updateAltitudeFilter,
} from '../../../src/domain/fixFilter/altitudeFilter';
import { isDropout } from '../../../src/domain/fixFilter/dropout';
import { EMPTY_JUMP_FILTER, updateJumpFilter } from '../../../src/domain/fixFilter/jumpFilter';
import { POSITION_RULE } from '../../../src/domain/fixFilter/jumpRules';
import { createPosition } from '../../support/airspace';
import { TEST_START_TIME } from '../../fakes/createFakeClock';

/** Returns those of timesS at which the live position, getDistance(timeS) meters north, is rejected. */
function listRejectedTimes(timesS, getDistance, speedMs = null) {
  let filter = EMPTY_JUMP_FILTER;
  return timesS.filter((timeS) => {
    const fix = {
      t: TEST_START_TIME + timeS * 1000,
      ...createPosition(0, getDistance(timeS)),
      speedMs,
    };
    filter = updateJumpFilter(filter, fix, POSITION_RULE);
    return !filter.isPlausible;
  });
}

const createExcursion = (startS, endS, offsetM) => (timeS) =>
  10 * timeS + (timeS >= startS && timeS < endS ? offsetM : 0);

describe('live positions', () => {
  // A glider's limit is 20 m of noise plus 50 m/s.
  test.each([
    [65, []],
    [75, [40]],
  ])('a step of %d m in a second rejects %j', (stepM, expected) => {
    expect(listRejectedTimes(range(41), createExcursion(40, 41, stepM - 10))).toEqual(expected);
  });

  test.each([
    [200, []],
    [220, [40]],
  ])('at 60 m/s the limit triples the speed, so %d m rejects %j', (stepM, expected) => {
    const getDistance = (timeS) => 60 * timeS + (timeS === 40 ? stepM - 61 : 0);

    expect(listRejectedTimes(range(41), getDistance)).toEqual(expected);
  });

  test('an aircraft that accelerates to 240 m/s is followed', () => {
    expect(listRejectedTimes(range(60), (timeS) => 2 * timeS ** 2)).toEqual([]);
  });

  test('an aircraft that is already at 240 m/s is followed', () => {
    expect(listRejectedTimes(range(20), (timeS) => 240 * timeS)).toEqual([]);
  });

  test('an excursion is rejected although it lasts longer than the established track', () => {
    expect(listRejectedTimes(range(200), createExcursion(40, 160, 50_000))).toEqual(range(40, 160));
  });

  test('a lasting jump of 50 km is accepted after ten minutes at the latest', () => {
    const rejectedTimesS = listRejectedTimes(range(0, 1000, 5), createExcursion(300, 1000, 50_000));

    expect(rejectedTimesS.at(-1)).toBe(300 + 595);
  });

  test('a lasting correction of 270 m is accepted after the time that it takes at 20 m/s', () => {
    const rejectedTimesS = listRejectedTimes(range(70), createExcursion(40, 70, 260));

    expect(rejectedTimesS.length).toBeCloseTo((270 - 70) / 20, -0.5);
  });

  test('a false start of 10 s is overruled by the next 10 s', () => {
    expect(listRejectedTimes(range(40), createExcursion(0, 10, 50_000))).toEqual(range(10, 19));
  });

  test('the track resumes after many scattered positions', () => {
    const getDistance = (timeS) => (timeS >= 40 && timeS < 70 ? 5000 * timeS : 10 * timeS);

    expect(listRejectedTimes(range(75), getDistance)).toEqual(range(40, 70));
  });

  test.each([
    [240, [280]],
    [300, []],
  ])('a position 50 km away after a dropout of %d s rejects %j', (dropoutS, expected) => {
    const timesS = [...range(41), 40 + dropoutS];

    expect(listRejectedTimes(timesS, createExcursion(41, Infinity, 50_000))).toEqual(expected);
  });

  test.each([
    ['frozen in flight', [], 10],
    ['at rest', [60], 0],
  ])('a step of 200 m after 20 s %s rejects %j', (_description, expected, speedMs) => {
    const getDistance = (timeS) => (timeS > 40 && timeS < 60 ? 400 : 10 * timeS);

    expect(listRejectedTimes(range(61), getDistance, speedMs)).toEqual(expected);
  });
});

describe('the live filter', () => {
  const updateFilter = (filter, timeS, distanceM) =>
    updateJumpFilter(filter, { t: timeS * 1000, ...createPosition(0, distanceM) }, POSITION_RULE);
  const createEstablishedFilter = () =>
    range(40).reduce((filter, timeS) => updateFilter(filter, timeS, 10 * timeS), EMPTY_JUMP_FILTER);

  test('leaves its previous value unchanged', () => {
    const filter = createEstablishedFilter();

    updateFilter(filter, 40, 400);

    expect(filter).toEqual(createEstablishedFilter());
  });

  test('does not grow with scattered positions', () => {
    const filter = range(40, 80).reduce(
      (previous, timeS) => updateFilter(previous, timeS, 5000 * timeS),
      createEstablishedFilter(),
    );

    expect(filter.runs).toHaveLength(8);
  });

  test('resets when the time steps back', () => {
    expect(updateFilter(createEstablishedFilter(), -600, 400).isPlausible).toBe(true);
  });
});

describe('the live altitude after a minute at 2,000 m, with a pressure altitude of 1,900 m,', () => {
  /** Each of `readings` is `[gpsAltM, pressureAltM]`, one per second from 60 s on. */
  function filterAltitudes(readings, pressureAltM = 1900) {
    return [...range(60).map((timeS) => [2000 + (timeS % 2), pressureAltM]), ...readings].reduce(
      (filter, [gpsAltM, currentPressureAltM], timeS) =>
        updateAltitudeFilter(filter, { t: timeS * 1000, gpsAltM }, currentPressureAltM),
      INITIAL_ALTITUDE_FILTER,
    );
  }

  test('follows the barometer from the moment that GPS drops by 800 m', () => {
    const filter = filterAltitudes([
      [1200, 1900],
      [1205, 1905],
      [1210, 1910],
    ]);

    expect(filter).toMatchObject({ altitudeM: expect.closeTo(2010.5, 0), carriedSince: 60_000 });
  });

  test('follows the barometer when GPS drifts away at 20 m/s', () => {
    const readings = range(20).map((timeS) => [2000 - 20 * timeS, 1900]);

    expect(filterAltitudes(readings).altitudeM).toBeGreaterThan(1950);
  });

  test('follows the barometer through a GPS spike of 60 m', () => {
    expect(filterAltitudes([[2060, 1900]]).altitudeM).toBeLessThan(2005);
  });

  test('returns to GPS when that recovers', () => {
    const filter = filterAltitudes([
      [1200, 1900],
      [2003, 1900],
    ]);

    expect(filter).toMatchObject({ altitudeM: 2003, carriedSince: null });
  });

  test('stays with GPS when the barometer steps', () => {
    expect(filterAltitudes([[2003, 1700]])).toMatchObject({ altitudeM: 2003, carriedSince: null });
  });

  test('is unknown without a GPS altitude', () => {
    expect(filterAltitudes([[null, 1900]]).altitudeM).toBeNull();
  });

  test.each([
    [1980, 1980],
    [1200, null],
  ])('is, for %d m and no barometer, %s', (gpsAltM, expected) => {
    expect(filterAltitudes([[gpsAltM, null]], null).altitudeM).toBe(expected);
  });

  test('is unknown if the barometer starts only with the GPS fault', () => {
    expect(filterAltitudes([[1200, 1900]], null)).toMatchObject({
      altitudeM: null,
      carriedSince: null,
    });
  });
});

test.each([
  [30, 1, false],
  [31, 1, true],
  [180, 60, false],
  [181, 60, true],
])(
  'a gap of %d s in a track of one point per %d s is a dropout: %s',
  (gapS, intervalS, expected) => {
    expect(isDropout(gapS * 1000, intervalS * 1000)).toBe(expected);
  },
);
