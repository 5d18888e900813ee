import { Geodesic } from 'geographiclib-geodesic';
import { MAX_TASK_POINT_COUNT } from '../../../src/config/limits';
import { selectContactElevation } from '../../../src/domain/task/contactElevation';
import { createCourse } from '../../../src/domain/task/course';
import { findOutlineRange, listOutlines } from '../../../src/domain/task/outlines';
import {
  createSchedule,
  findDeadline,
  findStartTime,
  hasDeadlineAfterGates,
} from '../../../src/domain/task/schedule';
import {
  assignRole,
  completeTaskPoints,
  convertToPlainRoute,
  convertToTask,
  findTaskProblem,
} from '../../../src/domain/task/taskEdits';
import { DEFAULT_TASK, getPointKind, isEnterStart } from '../../../src/domain/task/taskModel';
import { createPositionAt, createStraightTask, createTask } from '../../support/tasks';

const createPoints = (roles) => roles.map((role) => ({ role, radiusM: null }));
const listRoles = (points) => points.map(({ role }) => role);
const measureGeodesic = (from, to) =>
  Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon).s12;

describe('the schedule', () => {
  const getTime = (hour) => Date.UTC(2026, 4, 22, hour);
  const createTimes = (gateHours, deadlineHour) => ({
    startType: 'race',
    gateTimesS: gateHours.map((hour) => hour * 3600),
    deadlineS: deadlineHour === null ? null : deadlineHour * 3600,
  });

  test.each([
    [[12], 18, true],
    [[22], 4, true],
    [[12], null, true],
    [[], 11, true],
    [[12], 11, false],
    [[12, 14], 13, false],
    [[14, 12], 13, false],
    [[14, 12], 15, true],
    [[12, 14], 14, false],
  ])(
    'with gates at %j h and the deadline at %s h is valid: %s',
    (gateHours, deadlineHour, expected) => {
      expect(hasDeadlineAfterGates(createTimes(gateHours, deadlineHour))).toBe(expected);
    },
  );

  test.each([
    [[22], 4, 23, 28],
    [[12], 18, 5, 18],
    [[12], 18, 26, 18],
    [[], 18, 5, 18],
    [[], 18, 26, 18],
  ])(
    'with gates at %j h and the deadline at %d h ends, seen from %d h, at %d h',
    (gateHours, deadlineHour, hour, expectedHour) => {
      const schedule = createSchedule(createTimes(gateHours, deadlineHour));

      expect(findDeadline(schedule, getTime(hour))).toBe(getTime(expectedHour));
    },
  );

  test('starts at the last open gate when the gates were typed out of order', () => {
    expect(findStartTime(createSchedule(createTimes([14, 12, 13], null)), getTime(15))).toBe(
      getTime(14),
    );
  });

  test.each([
    [12, getTime(12)],
    [25, getTime(12)],
    [4, null],
  ])('with only a gate at 12 h gives a crossing at %d h the start time %s', (hour, expected) => {
    expect(findStartTime(createSchedule(createTimes([12], null)), getTime(hour))).toBe(expected);
  });
});

describe('the altitude to clear at a point of 1,000 m', () => {
  test.each([
    ['a small cylinder', 1000, { radiusM: 400, terrainM: 800 }],
    ['a small cylinder on higher terrain', 1200, { radiusM: 400, terrainM: 1200 }],
    ['the edge of a large cylinder', 800, { radiusM: 5000, terrainM: 800 }],
    ['a large cylinder without terrain', 1000, { radiusM: 5000 }],
    ['an elevated goal', 1300, { radiusM: 5000, terrainM: 800, finishHeightM: 300 }],
    ['an elevated goal under higher terrain', 1500, { terrainM: 1500, finishHeightM: 300 }],
    ['a turnpoint before an elevated goal', 1000, { pointIndex: 0, finishHeightM: 300 }],
    ['an elevated goal without any elevation', null, { altM: null, finishHeightM: 300 }],
  ])('as %s is %s', (_description, expectedM, options) => {
    const {
      radiusM = 400,
      altM = 1000,
      terrainM = null,
      finishHeightM = null,
      pointIndex = 1,
    } = options;
    const route = {
      points: [
        { radiusM, altM },
        { radiusM, altM },
      ],
      task: { finishHeightM },
    };

    expect(selectContactElevation(route, pointIndex, terrainM)).toBe(expectedM);
  });
});

describe('roles', () => {
  test('give each point its kind', () => {
    const { points } = createStraightTask();

    expect(points.map((_, index) => getPointKind(points, index))).toEqual([
      'takeoff',
      'start',
      'turnpoint',
      'ess',
      'goal',
    ]);
  });

  test.each([
    [[null, 'start', 'ess', null], null],
    [[null, null], null],
    [[null], null],
    [[null, 'ess', 'start', null], 'roleOrder'],
    [[null, null, 'start'], 'roleOrder'],
    [['ess', null], 'roleOrder'],
    [['start', 'start', null], 'roleOrder'],
  ])('%j have the problem %s', (roles, expected) => {
    expect(findTaskProblem({ points: createPoints(roles), task: DEFAULT_TASK })).toBe(expected);
  });

  test('move to the point that is given one', () => {
    const points = assignRole(createPoints(['start', null, 'ess']), 1, 'start');

    expect(listRoles(points)).toEqual([null, 'start', 'ess']);
  });

  test.each([
    [[null, null, null], 2, [null, 'start', null]],
    [[null, null], 1, [null, null]],
    [[null, null, null, null], 3, [null, null, null, null]],
    [['start', null, null], 2, ['start', null, null]],
  ])('%j of a task that had %d points become %j', (roles, previousCount, expected) => {
    expect(listRoles(completeTaskPoints(createPoints(roles), previousCount))).toEqual(expected);
  });

  test('are removed from a plain route', () => {
    expect(convertToPlainRoute({ points: [{ role: 'start', radiusM: 900 }] })).toEqual({
      points: [{ role: null, radiusM: 900 }],
      task: null,
    });
  });
});

test.each([
  [MAX_TASK_POINT_COUNT, DEFAULT_TASK, null],
  [MAX_TASK_POINT_COUNT + 1, DEFAULT_TASK, 'tooManyPoints'],
  [MAX_TASK_POINT_COUNT + 1, null, null],
])('only a task has a limit of points (%#)', (pointCount, task, expected) => {
  expect(findTaskProblem({ points: createPoints(Array(pointCount).fill(null)), task })).toBe(
    expected,
  );
});

test('a route that becomes a task keeps its radii, and gets 400 m elsewhere', () => {
  const { points } = convertToTask({ points: [{ radiusM: 900 }, { radiusM: null }] });

  expect(points.map(({ radiusM }) => radiusM)).toEqual([900, 400]);
});

test.each([
  [3000, 'start', true],
  [4800, 'start', false],
  [3000, null, false],
])(
  'with a 400 m cylinder %d m from the center of a 5 km %s, isEnterStart is %s',
  (northM, role, expected) => {
    const { points } = createTask([
      [-9000, 0, 400],
      [0, 0, 5000, role],
      [northM, 0, 400],
    ]);

    expect(isEnterStart(points)).toBe(expected);
  },
);

describe('outlines', () => {
  // Each has 50 edges, so 60 of them fit.
  const LONG_ROUTE_POINTS = Array(200).fill({ lat: 47, lon: 11, radiusM: 500 });

  test.each([
    [0, { firstIndex: 0, endIndex: 60 }],
    [100, { firstIndex: 99, endIndex: 159 }],
    [190, { firstIndex: 140, endIndex: 200 }],
  ])('of a long route with the target %d are those of %j', (nextIndex, expected) => {
    expect(findOutlineRange(LONG_ROUTE_POINTS, nextIndex)).toEqual(expected);
  });

  test('of a part of a task keep their indexes and kinds', () => {
    expect(listOutlines(createStraightTask(), null, 3, 4)).toMatchObject([
      { pointIndex: 3, kind: 'ess' },
    ]);
  });

  test('leave out the takeoff', () => {
    expect(listOutlines(createStraightTask(), null).map(({ kind }) => kind)).toEqual([
      'start',
      'turnpoint',
      'ess',
      'goal',
    ]);
  });

  test('of a plain route exist for the points with a radius', () => {
    const { points } = createTask([
      [0, 0, 400],
      [5000, 0, null],
    ]);

    expect(listOutlines({ points, task: null }, null)).toMatchObject([
      { pointIndex: 0, kind: 'turnpoint' },
    ]);
  });

  test('of a 20 km cylinder stay within 1 m of it between their corners', () => {
    const route = createTask([
      [0, 0, 400],
      [0, 0, 20_000],
    ]);

    const [
      {
        positions: [first, second],
      },
    ] = listOutlines(route, null);

    const middle = { lat: (first.lat + second.lat) / 2, lon: (first.lon + second.lon) / 2 };
    expect(measureGeodesic(route.points[1], middle)).toBeCloseTo(20_000, -0.35);
  });

  test('of a cylinder are closed', () => {
    const [{ positions }] = listOutlines(createStraightTask(), null);

    expect(measureGeodesic(positions[0], positions.at(-1))).toBeCloseTo(0);
  });

  test('of the cylinders before a goal line stay whole', () => {
    const route = createStraightTask({ goalType: 'line' });

    const [start] = listOutlines(route, createCourse(route));

    expect(start).toEqual(listOutlines(route, null)[0]);
  });

  test('of a goal line are the half circle beyond it', () => {
    const route = createStraightTask({ goalType: 'line' });

    const { positions } = listOutlines(route, createCourse(route)).at(-1);

    const [rightEnd, leftEnd] = [400, -400].map((eastM) => createPositionAt(10_000, eastM));
    const gapsM = [
      measureGeodesic(positions[0], rightEnd),
      measureGeodesic(positions[(positions.length - 2) / 2], createPositionAt(10_400)),
      measureGeodesic(positions.at(-2), leftEnd),
      measureGeodesic(positions.at(-1), rightEnd),
    ];
    expect(Math.max(...gapsM)).toBeLessThan(1);
  });
});
