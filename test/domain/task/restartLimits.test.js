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
