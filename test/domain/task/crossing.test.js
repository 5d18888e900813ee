import { createCourse, measureSpeedSection, measureTask } from '../../../src/domain/task/course';
import { findCrossing } from '../../../src/domain/task/crossing';
import { convertToVector } from '../../../src/domain/task/earthModel';
import { evaluateTrackInSteps } from '../../../src/domain/task/taskResult';
import { runSteps } from '../../../src/utils/runSteps';
import { createPositionAt, createStraightTask, createTask, flyCorners } from '../../support/tasks';

const NOON = Date.UTC(2026, 4, 22, 12);

/** `from` and `to` are `[northM, eastM]`. */
function crossPoint(course, pointIndex, from, to, toleranceM = 0) {
  const vectors = [from, to].map((offsets) =>
    convertToVector(course.earth, createPositionAt(...offsets)),
  );
  return findCrossing(course, pointIndex, ...vectors, toleranceM);
}

describe('a start cylinder of 1,000 m', () => {
  const crossStart = (fromM, toM, toleranceM) =>
    crossPoint(createCourse(createStraightTask()), 1, [fromM], [toM], toleranceM);

  test('is crossed a quarter of the way from 900 m to 1,300 m', () => {
    expect(crossStart(900, 1300, 0)).toBeCloseTo(0.25);
  });

  test.each([
    [900, 996, true],
    [900, 994, false],
    [996, 900, true],
    [1100, 1004, true],
    [1100, 1006, false],
  ])('with a tolerance of 5 m is crossed from %d m to %d m: %s', (fromM, toM, expected) => {
    expect(crossStart(fromM, toM, 5) !== null).toBe(expected);
  });
});

describe('a goal line of 800 m after a turn toward 3 km north and 4 km east', () => {
  const ROUTE = createTask(
    [
      [-3000, 0, 400],
      [-3000, -4000, 1],
      [0, 0, 400],
    ],
    { goalType: 'line' },
  );

  /** Converts meters beyond the line and to its right into `[northM, eastM]`. */
  const convertOffsets = ([alongM, acrossM]) => [
    0.6 * alongM - 0.8 * acrossM,
    0.8 * alongM + 0.6 * acrossM,
  ];

  test.each([
    ['across its right end', true, [-10, 390], [10, 390]],
    ['across its left end', true, [-10, -390], [10, -390]],
    ['past its end', false, [-10, 410], [10, 410]],
    ['to 3 m short of it', true, [-20, 300], [-3, 300]],
    ['to 7 m short of it', false, [-20, -300], [-7, -300]],
    ['3 m past its end', true, [-10, 403], [10, 403]],
    ['through the zone near its end', true, [-20, 370], [60, 470]],
    ['diagonally past its end', false, [-60, 370], [20, 470]],
    ['diagonally past its end, far beyond the line', false, [-50, 395], [150, 455]],
    ['within the zone', false, [50, 0], [100, 0]],
    ['behind the zone', false, [500, 0], [600, 0]],
  ])('is crossed by a move %s: %s', (_description, expected, from, to) => {
    const crossing = crossPoint(
      createCourse(ROUTE),
      2,
      convertOffsets(from),
      convertOffsets(to),
      5,
    );

    expect(crossing !== null).toBe(expected);
  });
});

describe('the optimized route', () => {
  test('touches a cylinder on a diagonal leg at its near edge', () => {
    const route = createTask([
      [0, 0, 400],
      [3000, 4000, 1000],
      [6000, 8000, 400],
    ]);

    expect(measureTask(route).distancesM[1]).toBeCloseTo(4000, 0);
  });

  test('begins at the edge of a start that is the first point', () => {
    const route = createTask([
      [0, 0, 1000, 'start'],
      [5000, 0, 400],
    ]);

    expect(measureSpeedSection(route)).toBeCloseTo(3600, 0);
  });

  test.each([
    ['a goal line at ESS', 9000, [[10_000, 0, 400]]],
    [
      'ESS, straight and whatever follows',
      7000,
      [
        [10_000, 0, 2000, 'ess'],
        [10_000, 9000, 400],
      ],
    ],
  ])('has a speed section to %s of %d m', (_description, expectedM, lastPoints) => {
    const route = createTask([[0, 0, 400], [0, 0, 1000, 'start'], ...lastPoints], {
      goalType: 'line',
    });

    expect(measureSpeedSection(route)).toBeCloseTo(expectedM, 0);
  });

  test('has no speed section without a start', () => {
    expect(
      measureSpeedSection(
        createTask([
          [0, 0, 400],
          [5000, 0, 400],
        ]),
      ),
    ).toBeNull();
  });

  test.each([30, 150, 260])(
    'leaves a concentric 20 km cylinder toward a goal at %d°',
    (bearingDeg) => {
      const bearingRad = (bearingDeg * Math.PI) / 180;
      const goal = [5000 * Math.cos(bearingRad), 5000 * Math.sin(bearingRad), 400];

      const { distanceM } = measureTask(createTask([[0, 0, 400], [0, 0, 20_000], goal]));

      expect(distanceM).toBeCloseTo(20_000 + 15_000 - 400, 0);
    },
  );
});

describe('the result', () => {
  const evaluateFlight = (route, corners) =>
    runSteps(evaluateTrackInSteps(route, flyCorners(NOON, corners)));
  const OPEN_TASK = createTask([
    [0, 0, 400],
    [3000, 0, 400],
  ]);

  test('has the time of ESS', () => {
    const route = createTask([
      [0, 0, 400],
      [1000, 0, 400, 'ess'],
      [3000, 0, 400],
    ]);

    expect(evaluateFlight(route, [[8], [708]]).essTime).toBe(NOON + 59_000);
  });

  test('of a task without a start counts from the takeoff', () => {
    expect(evaluateFlight(OPEN_TASK, [[0], [500]]).startTime).toBe(NOON);
  });

  test('credits the best distance before the first point', () => {
    expect(evaluateFlight(OPEN_TASK, [[0], [700], [400]]).flownDistanceM).toBeCloseTo(700, -1);
  });

  test('of a task without a start has no start time without fixes', () => {
    expect(runSteps(evaluateTrackInSteps(OPEN_TASK, [])).startTime).toBeNull();
  });
});
