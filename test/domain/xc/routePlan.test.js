import { MILLIS_PER_HOUR, UNIT_SIZES } from '../../../src/config/units';
import { createRoutePoint, movePoint } from '../../../src/domain/route/pointEdits';
import {
  calculateOwnPace,
  findLatestLaunch,
  listPlanSectors,
  rateRoute,
} from '../../../src/domain/xc/routePlan';
import { locateKm } from '../../support/xc';

const createRoute = (...positionsKm) => positionsKm.map(locateKm).map(createRoutePoint);

const TRIANGLE = createRoute([0, 0], [30, 0], [15, 25.98], [0, 0]);

describe('rateRoute', () => {
  test.each([
    ['a closed FAI triangle', TRIANGLE, 'closedFai', 144],
    [
      'a triangle with a short side',
      createRoute([0, 0], [40, 0], [40, 9], [0, 0]),
      'closedFlat',
      126,
    ],
    ['an open route', TRIANGLE.slice(0, 3), 'free', 60],
  ])('scores %s', (_title, points, type, score) => {
    expect(rateRoute(points).score).toMatchObject({ type, score: expect.closeTo(score, 1) });
  });

  test('gives the sides of a triangle that is not closed yet, in flying order', () => {
    const { legsM } = rateRoute(createRoute([0, 0], [40, 0], [40, 30]));

    expect(legsM.map((legM) => Math.round(legM / 1000))).toEqual([40, 30, 50]);
  });

  test('finds the corners of a triangle that starts on a leg', () => {
    const points = createRoute([10, 0], [30, 0], [15, 25.98], [0, 0], [10, 0]);

    expect(rateRoute(points).corners).toEqual(points.slice(1, 4));
  });

  test.each([
    ['a first leg', TRIANGLE.slice(0, 2), 2],
    ['a triangle', TRIANGLE, 3],
    ['two points at one position', [TRIANGLE[0], TRIANGLE[0]], 0],
  ])('lists the sectors of %s', (_title, points, expectedCount) => {
    expect(listPlanSectors(rateRoute(points).corners)).toHaveLength(expectedCount);
  });
});

describe('movePoint', () => {
  const position = locateKm([1, 1]);

  test.each([0, 3])('keeps a route closed when point %i moves', (index) => {
    expect(movePoint(TRIANGLE, index, position)).toMatchObject([
      position,
      TRIANGLE[1],
      TRIANGLE[2],
      position,
    ]);
  });

  test('moves only the start of an open route', () => {
    expect(movePoint(TRIANGLE.slice(0, 3), 0, position)).toMatchObject([
      position,
      TRIANGLE[1],
      TRIANGLE[2],
    ]);
  });
});

describe('calculateOwnPace', () => {
  const createFlight = (distanceKm, hours, startedAt = 0) => ({
    startedAt,
    xcDistanceM: distanceKm * 1000,
    airtimeMillis: hours * MILLIS_PER_HOUR,
  });

  test('is the median of the cross-country flights', () => {
    const flights = [
      createFlight(60, 4),
      createFlight(90, 5),
      createFlight(200, 5),
      createFlight(5, 3),
    ];

    expect(calculateOwnPace(flights) / UNIT_SIZES.kmh).toBeCloseTo(18);
  });

  test('is null without one', () => {
    expect(calculateOwnPace([createFlight(5, 3)])).toBeNull();
  });
});

describe('findLatestLaunch', () => {
  // The sun sets over Innsbruck at 19:14 UTC around 21 June.
  test.each([
    ['today in the morning', '2026-06-21T06:00Z', '2026-06-21T14:14Z'],
    ['tomorrow after sunset', '2026-06-21T20:30Z', '2026-06-22T14:14Z'],
  ])('plans for %s', (_title, now, expectedTime) => {
    const { launchTime } = findLatestLaunch(TRIANGLE, 5 * MILLIS_PER_HOUR, Date.parse(now));

    expect(Math.abs(launchTime - Date.parse(expectedTime))).toBeLessThan(180_000);
  });

  test('says when the route takes longer than the daylight', () => {
    const launch = findLatestLaunch(
      TRIANGLE,
      10 * MILLIS_PER_HOUR,
      Date.parse('2026-12-21T06:00Z'),
    );

    expect(launch.fitsDaylight).toBe(false);
  });
});
