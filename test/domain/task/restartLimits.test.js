import { pairs, range } from 'd3-array';
import { advanceRace, createRace, getTargetIndex } from '../../../src/domain/task/race';
import { createPositionAt, createTask } from '../../support/tasks';

const NOON = Date.UTC(2026, 4, 22, 12);
const NOON_S = 12 * 3600;
const TWO_GATES = { gateTimesS: [NOON_S, NOON_S + 600] };

// Out of the start, into the first turnpoint and back into the start.
const BACK_TO_START = [850, 9650, 850];

/** The points lie on a line to the north: the start, a turnpoint at 10 km, one at secondM and the goal. */
function createLineTask(secondM, { task = TWO_GATES, firstRole = null } = {}) {
  const points = [
    [0, 0, 400],
    [0, 0, 1000, 'start'],
    [10_000, 0, 400, firstRole],
    [secondM, 0, 400],
    [3 * secondM, 0, 400],
  ];
  return createTask(points, task);
}

/** Flies through cornersM along the line, with a fix every 200 m and 20 s. */
function flyLine(route, cornersM) {
  const distancesM = pairs(cornersM, (fromM, toM) =>
    range(fromM, toM, 200 * Math.sign(toM - fromM)),
  ).flat();
  return [...distancesM, cornersM.at(-1)].reduce(
    (race, northM, index) =>
      advanceRace(race, { t: NOON + index * 20_000, ...createPositionAt(northM) }, true),
    createRace(route, null),
  );
}

test.each([
  ['after ESS', 3, { firstRole: 'ess' }],
  [
    'in the third gate, after a start in the second',
    2,
    { task: { gateTimesS: [NOON_S - 600, NOON_S, NOON_S + 600] } },
  ],
])('a return to the start %s leads to point %d', (_description, expected, options) => {
  expect(getTargetIndex(flyLine(createLineTask(20_000, options), BACK_TO_START))).toBe(expected);
});

test.each([
  ['a followed restart', 20_000, 2],
  ['a leg through the start', -10_000, 3],
])('the target of %s is the same after a restart of the app', (_description, secondM, expected) => {
  const route = createLineTask(secondM);
  const race = flyLine(route, BACK_TO_START);

  const restoredRace = createRace({ ...route, targetIndex: getTargetIndex(race) }, race.checkpoint);

  expect(getTargetIndex(restoredRace)).toBe(expected);
});

test('a return from the second turnpoint is measured from there, and not from the first', () => {
  const race = flyLine(createLineTask(-10_000), [850, 9650, -9650, -850]);

  expect(getTargetIndex(race)).toBe(2);
});

test('a restart stays followed while the pilot flies toward its turnpoint', () => {
  const race = flyLine(createLineTask(20_000), [...BACK_TO_START, 9050]);

  expect(getTargetIndex(race)).toBe(2);
});

test('in an elapsed-time task, a return to the start needs no later gate', () => {
  const task = { startType: 'elapsed', gateTimesS: [NOON_S] };

  expect(getTargetIndex(flyLine(createLineTask(20_000, { task }), BACK_TO_START))).toBe(2);
});

/** Continues `race` an hour after noon, with a fix every minute at each `[northM, eastM]`. */
function continueRace(race, positions) {
  return positions.reduce(
    (previous, offsets, index) =>
      advanceRace(
        previous,
        { t: NOON + (60 + index) * 60_000, ...createPositionAt(...offsets) },
        true,
      ),
    race,
  );
}

test('a followed restart stays followed at the first fixes after a restart of the app', () => {
  const route = createLineTask(20_000);
  const { checkpoint } = flyLine(route, BACK_TO_START);

  const race = continueRace(createRace({ ...route, targetIndex: 2 }, checkpoint), [[850], [900]]);

  expect(getTargetIndex(race)).toBe(2);
});

test('a start that was crossed before the last turnpoint is not followed on the way back', () => {
  const race = flyLine(createLineTask(-10_000), [850, 9650, -9650]);

  const positions = [-5000, 0, 8000].map((northM) => [northM, -3000]);

  expect(getTargetIndex(continueRace(race, positions))).toBe(4);
});
