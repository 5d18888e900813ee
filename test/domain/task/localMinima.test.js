import { range } from 'd3-array';
import { createCourse, measureRemainingPath, measureTask } from '../../../src/domain/task/course';
import { createPositionAt, createTask } from '../../support/tasks';

// Random tasks from the launch whose length has a misleading local minimum, or converges slowly.
// Each has its length in meters, and the kilometers north, east and of radius of each cylinder in turn.
// The lengths come from an exhaustive search on a plane, over 720 points per cylinder and then finer.
const TASKS = [
  [66_822, [-1, 3, 0.4, 1, -1, 35, -2, 0, 5, 0, -2, 3, -1, 1, 1, -5, -2, 5]],
  [36_249, [-1, -1, 12, 2, 2, 20, 0, 2, 5, -1, 2, 3, 3, 2, 3, 3, -1, 5]],
  [21_787, [4, -5, 3, 5, -4, 5, 3, -4, 20]],
  [9244, [3, -4, 0.4, 3, -4, 5, 3, 4, 3]],
  [6099, [-2, -2, 3, 4, 0, 1, 5, 1, 1, 5, 1, 3]],
  [16_003, [14, -13, 20, -4, 20, 35]],
  [15_143, [-4, 13, 1, -1, 3, 12]],
  [30_265, [2, -5, 35, -4, -4, 35]],
  [32_853, [-14, -1, 3, -19, -1, 5, -7, 19, 1]],
  [24_994, [-8, 3, 0.4, -8, 3, 0.4, 12, 6, 3]],
  [11_169, [-1, -4, 0.4, 4, -4, 5, 1, 4, 0.4]],
  [44_239, [-7, 15, 35, 12, -14, 1, -15, 12, 12]],
  [39_687, [-22, -16, 35, -22, -18, 5, -3, -3, 20]],
  [27_433, [-9, 1, 20, 9, 3, 20, -10, 10, 5]],
  [76_267, [-9, -12, 35, 5, 5, 35, 5, 5, 0.4, -6, -13, 12]],
  [30_970, [-5, 7, 20, 10, -2, 5, -12, -1, 3, 2, -2, 12]],
  [24_267, [-3, 3, 12, -4, 1, 0.4, 0, -1, 3, 4, 3, 3, -2, -3, 5]],
  [41_533, [21, 9, 1, 23, 13, 1, 8, 13, 5, 18, 16, 3, 21, 22, 5]],
  [64_090, [-8, -13, 35, 10, 20, 3, 10, 22, 3, 8, 22, 20, 6, 15, 0.4, 20, 7, 3]],
  [42_897, [-2, -2, 1, -4, -1, 12, -1, -2, 3, 4, -5, 3, -4, 1, 20, 1, -2, 1]],
  [58_174, [6, 5, 3, 2, 12, 1, -8, 0, 5, 14, 1, 20, -3, 13, 0.4, 3, 9, 35]],
  [
    165_408,
    [
      -5, 9, 5, 14, 7, 12, -11, 5, 35, 14, -7, 3, -1, 13, 0.4, 10, -12, 5, 5, 3, 1, 0, 7, 0.4, 8,
      -2, 35, 8, -2, 1, 6, -10, 1,
    ],
  ],
  [
    113_374,
    [
      2, 0, 3, -5, -1, 5, 5, -3, 35, 1, -2, 12, 0, 4, 1, 0, 4, 20, -4, 4, 3, -3, -1, 3, -4, 0, 5, 5,
      1, 20, 5, 1, 5,
    ],
  ],
  [
    86_201,
    [
      -1, 2, 1, -2, 3, 35, -2, -2, 35, -1, -5, 0.4, 1, 3, 3, 1, 3, 0.4, 1, -1, 5, -3, -1, 5, -4, 4,
      0.4, 2, 2, 0.4, 1, -1, 3,
    ],
  ],
  [
    166_216,
    [
      -1, -3, 0.4, -3, 5, 0.4, -3, 5, 35, 0, 1, 20, 5, 4, 35, -3, 5, 0.4, -1, -2, 35, 3, 3, 0.4, 5,
      -3, 0.4, 5, -3, 5, 2, 4, 3,
    ],
  ],
  [
    172_171,
    [
      -18, -10, 35, 13, -19, 20, -2, 14, 0.4, 1, -1, 20, -10, 18, 0.4, 6, -20, 0.4, 8, 22, 5, 19,
      -5, 1, -15, -13, 35, -7, 23, 35, -18, -14, 12,
    ],
  ],
];

function listCylinders(valuesKm) {
  return range(0, valuesKm.length, 3).map((index) =>
    valuesKm.slice(index, index + 3).map((valueKm) => valueKm * 1000),
  );
}

describe.each(TASKS)('an optimum of %d m', (expectedM, valuesKm) => {
  test('is the length of the task', () => {
    const route = createTask([[0, 0, 400], ...listCylinders(valuesKm)]);

    expect(measureTask(route).distanceM).toBeCloseTo(expectedM, -1);
  });

  test('is the remaining distance of a pilot who took off elsewhere', () => {
    const course = createCourse(createTask([[-30_000, 40_000, 400], ...listCylinders(valuesKm)]));

    const { distanceM } = measureRemainingPath(course, createPositionAt(0), 1);

    expect(distanceM).toBeCloseTo(expectedM, -1);
  });
});

// Two local minima of these lie close together. The pilot's kilometers north and east come first.
describe.each([
  [6264, [-1.95, 5.7], [1.8, 1, 1, 3.2, -2, 3]],
  [14_373, [0, 1.35], [4.7, 9.3, 3, -0.8, 6.5, 12, 3.8, -3.6, 12, 10, 9.4, 5]],
  [28_406, [-7.8, -10.5], [4.7, 9.3, 3, -0.8, 6.5, 12, 3.8, -3.6, 12, 10, 9.4, 5]],
  [14_652, [-2.25, 7.05], [4.7, 9.3, 3, -0.8, 6.5, 12, 3.8, -3.6, 12, 10, 9.4, 5]],
])('an optimum of %d m beside another minimum', (expectedM, [northKm, eastKm], valuesKm) => {
  test('is the remaining distance', () => {
    const course = createCourse(createTask([[-30_000, 40_000, 400], ...listCylinders(valuesKm)]));

    const position = createPositionAt(northKm * 1000, eastKm * 1000);

    expect(measureRemainingPath(course, position, 1).distanceM).toBeCloseTo(expectedM, -1);
  });
});
