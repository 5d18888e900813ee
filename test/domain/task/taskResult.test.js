import { evaluateTrackInSteps } from '../../../src/domain/task/taskResult';
import { runSteps } from '../../../src/utils/runSteps';
import { createStraightTask, createTask, flyCorners } from '../../support/tasks';

const NOON = Date.UTC(2026, 4, 22, 12);
const NOON_S = 12 * 3600;
const TO_GOAL = [[2], [10_002]];

const getTimeAfterNoon = (seconds) => NOON + seconds * 1000;

function evaluateFlight(route, corners, startTime = NOON) {
  return runSteps(evaluateTrackInSteps(route, flyCorners(startTime, corners)));
}

test('times each cylinder by the first fix beyond its boundary', () => {
  const { crossingTimes } = evaluateFlight(createStraightTask(), [[8], [10_008]]);

  expect(crossingTimes).toEqual([null, ...[100, 399, 799, 959].map(getTimeAfterNoon)]);
});

test('starts a race at the last gate before the crossing', () => {
  const route = createStraightTask({ gateTimesS: [NOON_S - 900, NOON_S, NOON_S + 900] });

  expect(evaluateFlight(route, TO_GOAL).startTime).toBe(NOON);
});

test('starts elapsed time at the crossing', () => {
  const route = createStraightTask({ startType: 'elapsed', gateTimesS: [NOON_S] });

  expect(evaluateFlight(route, TO_GOAL).startTime).toBe(getTimeAfterNoon(101));
});

test('does not count a start before the first gate', () => {
  const route = createStraightTask({ gateTimesS: [NOON_S + 200] });

  expect(evaluateFlight(route, TO_GOAL)).toMatchObject({ startTime: null, isInGoal: false });
});

test('takes the last start that reaches goal', () => {
  const route = createStraightTask({ gateTimesS: [NOON_S, NOON_S + 600] });

  const { startTime } = evaluateFlight(route, [[2], [4502], [502], [10_002]]);

  expect(startTime).toBe(getTimeAfterNoon(600));
});

test('keeps the first start when a restart gets less far', () => {
  const route = createStraightTask({ gateTimesS: [NOON_S, NOON_S + 600] });

  expect(evaluateFlight(route, [[2], [4502], [502], [2002]]).startTime).toBe(NOON);
});

test('finds gates on both sides of midnight UTC', () => {
  const route = createStraightTask({ gateTimesS: [86_400 - 600, 60], deadlineS: 3 * 3600 });
  const midnight = Date.UTC(2026, 4, 23);

  expect(evaluateFlight(route, TO_GOAL, midnight).startTime).toBe(midnight + 60_000);
});

test('counts nothing after the deadline', () => {
  const route = createStraightTask({ gateTimesS: [NOON_S], deadlineS: NOON_S + 600 });

  const { flownDistanceM } = evaluateFlight(route, TO_GOAL);

  expect(flownDistanceM).toBeCloseTo(6002, 0);
});

test('credits the best distance, not the landing', () => {
  const { flownDistanceM } = evaluateFlight(createStraightTask(), [[2], [7002], [6002, 500]]);

  expect(flownDistanceM).toBeCloseTo(7002, -1);
});

test.each([
  [9596, true],
  [9594, false],
])('with the tolerance of 5 m, a flight to %d m is in goal: %s', (northM, expected) => {
  expect(evaluateFlight(createStraightTask(), [[0], [northM]]).isInGoal).toBe(expected);
});

test('needs a crossing, so being inside a cylinder is not enough', () => {
  const route = createTask([
    [0, 0, 0],
    [3000, 0, 400],
    [3000, 0, 5000],
  ]);

  expect(evaluateFlight(route, [[0], [4000]]).isInGoal).toBe(false);
});

describe('a goal line of 800 m', () => {
  const route = createStraightTask({ goalType: 'line' });

  test.each([
    ['short of the line', [[0], [9900]], false],
    ['across the line', [[0], [9000], [10_050, 300]], true],
    ['past its end', [[0], [9000], [9900, 500], [10_500, 500]], false],
    ['into its zone from behind', [[0], [9000], [9900, 500], [10_500, 500], [10_200, 0]], true],
  ])('a flight %s', (_, corners, expected) => {
    expect(evaluateFlight(route, corners).isInGoal).toBe(expected);
  });
});

test('gives a flight without fixes no distance', () => {
  expect(runSteps(evaluateTrackInSteps(createStraightTask(), [])).flownDistanceM).toBe(0);
});
