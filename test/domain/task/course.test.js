import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';
import {
  createCourse,
  createCourseShape,
  measureRemainingPath,
  measureSpeedSection,
  measureTask,
} from '../../../src/domain/task/course';
import { createPositionAt, createStraightTask, createTask } from '../../support/tasks';

const measureGeodesic = (from, to) =>
  Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon).s12;

/** An upper bound of the optimum: the shortest path through sampleCount points of each boundary, on a plane. */
function searchExhaustively([takeoff, ...cylinders], sampleCount = 180) {
  let ends = [{ x: takeoff[0], y: takeoff[1], lengthM: 0 }];
  for (const [northM, eastM, radiusM] of cylinders) {
    const previousEnds = ends;
    ends = Array.from({ length: sampleCount }, (_, index) => {
      const x = northM + radiusM * Math.cos((2 * Math.PI * index) / sampleCount);
      const y = eastM + radiusM * Math.sin((2 * Math.PI * index) / sampleCount);
      const lengthsM = previousEnds.map((end) => end.lengthM + Math.hypot(x - end.x, y - end.y));
      return { x, y, lengthM: Math.min(...lengthsM) };
    });
  }
  return Math.min(...ends.map(({ lengthM }) => lengthM));
}

test('measures from the center of the takeoff to the edge of the goal', () => {
  expect(measureTask(createStraightTask()).distanceM).toBeCloseTo(9600, 0);
});

test('measures to the center of a goal line', () => {
  expect(measureTask(createStraightTask({ goalType: 'line' })).distanceM).toBeCloseTo(10_000, 0);
});

test('touches a cylinder on the way at its near edge', () => {
  expect(measureTask(createStraightTask()).distancesM[2]).toBeCloseTo(4000, 0);
});

test('measures the speed section from the start to ESS', () => {
  expect(measureSpeedSection(createStraightTask())).toBeCloseTo(7000, 0);
});

test('makes concentric cylinders an out-and-return', () => {
  const route = createTask([
    [0, 0, 0],
    [5000, 0, 200],
    [5000, 0, 7000],
    [5000, 0, 200],
  ]);

  // Straight through the small cylinder, or back from its near edge: 12,000 m or 11,600 m, then 6,800 m.
  expect(measureTask(route).distanceM).toBeCloseTo(18_400, 0);
});

test('agrees with GeographicLib over 300 km to a radius of 67 km', () => {
  const route = createTask([
    [0, 0, 0],
    [180_000, 240_000, 67_000],
  ]);

  expect(Math.abs(measureTask(route).distanceM - 233_000)).toBeLessThan(1);
});

test('puts a contact on its boundary', () => {
  const route = createTask([
    [0, 0, 0],
    [80_000, 50_000, 60_000],
    [0, 30_000, 400],
  ]);

  const { contacts } = measureTask(route);

  expect(measureGeodesic(route.points[1], contacts[1])).toBeCloseTo(60_000, 0);
});

test('measures on the FAI sphere, across the antimeridian', () => {
  const { task } = createStraightTask({ earthModel: 'sphere' });
  const points = [179.5, -179.5].map((lon) => ({ lat: 0, lon, radiusM: 1000, role: null }));

  expect(measureTask({ points, task }).distanceM).toBeCloseTo(110_195, 0);
});

test('re-optimizes from the position of the pilot', () => {
  const course = createCourse(createStraightTask());

  const { distanceM } = measureRemainingPath(course, createPositionAt(10_000, 3000), 3);

  expect(distanceM).toBeCloseTo(2600, 0);
});

// Each has a minimum that is narrower than the spacing of a circle's samples.
const OVERLAPPING_TASKS = [
  [
    [
      [0, 0, 400],
      [0, 0, 1000],
      [-33_662, -9157, 35_000],
      [-26_403, -14_278, 66_000],
    ],
  ],
  [
    [
      [0, 0, 400],
      [5503, -16_723, 66_000],
      [-2457, 13_423, 35_000],
    ],
  ],
  [
    [
      [0, 0, 400],
      [-2654, 9836, 1000],
      [-2654, 9836, 1000],
      [-2654, 9836, 35_000],
      [19_637, 30_145, 20_000],
    ],
  ],
  [
    [
      [0, 0, 400],
      [42_386, 786, 12_000],
      [42_386, 786, 20_000],
      [26_660, 10_200, 5000],
      [34_865, 2728, 12_000],
      [13_517, 41_748, 400],
      [8409, 42_070, 1000],
    ],
  ],
];

describe.each(OVERLAPPING_TASKS)('overlapping cylinders, case %#', (points) => {
  const maxDistanceM = searchExhaustively(points, 720) + 2;

  test('give a task no longer than an exhaustive search', () => {
    expect(measureTask(createTask(points)).distanceM).toBeLessThan(maxDistanceM);
  });

  test('give a remaining distance no longer than it, away from the optimized line', () => {
    const course = createCourse(createTask([[-30_000, 40_000, 400], ...points.slice(1)]));

    expect(measureRemainingPath(course, createPositionAt(0), 1).distanceM).toBeLessThan(
      maxDistanceM,
    );
  });
});

test('finds the optimum at every point of a long task', () => {
  const coordinate = fc.integer({ min: -15_000, max: 15_000 });
  const point = fc.tuple(coordinate, coordinate, fc.constantFrom(200, 1000, 5000, 12_000));
  const points = fc.sample(point, { seed: 1, numRuns: 100 });

  expect(measureTask(createTask(points)).distanceM).toBeLessThan(searchExhaustively(points));
});

test('is never longer than an exhaustive search', () => {
  const coordinate = fc.integer({ min: -15, max: 15 }).map((value) => value * 1000);
  const point = fc.tuple(coordinate, coordinate, fc.constantFrom(200, 1000, 5000, 12_000));

  fc.assert(
    fc.property(fc.array(point, { minLength: 2, maxLength: 7 }), (points) => {
      expect(measureTask(createTask(points)).distanceM).toBeLessThan(
        searchExhaustively(points) + 2,
      );
    }),
    { seed: 1, numRuns: 25 },
  );
});

// From these positions, an undamped step jumps across the minimum to a path of the same length.
test.each([
  [400, -348, 257],
  [3000, -3180, 202],
  [35_000, -35_875, 947],
])(
  'near a goal with a radius of %d m, the rest is the distance to its edge',
  (radiusM, northM, eastM) => {
    const course = createCourse(
      createTask([
        [-50_000, 0, 400],
        [0, 0, radiusM],
      ]),
    );

    const { distanceM } = measureRemainingPath(course, createPositionAt(northM, eastM), 1);

    expect(distanceM).toBeCloseTo(Math.hypot(northM, eastM) - radiusM, 0);
  },
);

test('the shape of a course has its goal line across the last leg', () => {
  const { goalLine } = createCourseShape(createStraightTask({ goalType: 'line' }));

  expect(goalLine).toMatchObject({
    radiusM: 400,
    forward: { x: expect.closeTo(0), y: expect.closeTo(1) },
  });
});
