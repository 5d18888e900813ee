import { getNextIndex } from '../../../src/domain/task/attempts';
import { selectContactElevation } from '../../../src/domain/task/contactElevation';
import { advanceRace, createRace, editRace, selectRacePoint } from '../../../src/domain/task/race';
import { createPositionAt, createStraightTask, createTask } from '../../support/tasks';

const NOON = Date.UTC(2026, 4, 22, 12);
const NOON_S = 12 * 3600;

/** Flies the straight task, with a fix every 20 s at each of distancesM. */
function flyStraightTask(distancesM, task) {
  return distancesM.reduce(
    (race, northM, index) =>
      advanceRace(
        race,
        { t: NOON + index * 20_000, ...createPositionAt(northM), speedMs: 10 },
        true,
      ),
    createRace(createStraightTask(task), null),
  );
}

test('a point that was selected by hand is still the next one after a restart of the app', () => {
  const { checkpoint } = selectRacePoint(flyStraightTask([500]), 3);

  expect(getNextIndex(createRace(createStraightTask(), checkpoint).attempts)).toBe(3);
});

test('an edit gives no start time to a start that was skipped by hand', () => {
  const task = { gateTimesS: [23 * 3600] };
  const race = selectRacePoint(flyStraightTask([500], task), 2);

  expect(editRace(race, createStraightTask(task), 2).attempts[0].startTime).toBeNull();
});

test('an edit that removes the start and postpones the gate keeps the progress', () => {
  const race = flyStraightTask([900, 1100], { gateTimesS: [NOON_S] });
  const route = createTask(
    [
      [0, 0, 400],
      [0, 0, 1000],
      [5000, 0, 1000],
    ],
    { gateTimesS: [NOON_S + 600] },
  );

  expect(getNextIndex(editRace(race, route, 2).attempts)).toBe(2);
});

test('one crossing reaches an ESS and a goal that are the same cylinder', () => {
  const route = createTask([
    [0, 0, 400],
    [5000, 0, 1000, 'ess'],
    [5000, 0, 1000],
  ]);

  const race = [3900, 4100].reduce(
    (previous, northM) =>
      advanceRace(previous, { t: NOON + northM, ...createPositionAt(northM) }, true),
    createRace(route, null),
  );

  expect(getNextIndex(race.attempts)).toBe(3);
});

test('the edge of a cylinder of exactly 1 km has at least the elevation of its center', () => {
  expect(selectContactElevation(createStraightTask(), 2, 600)).toBe(1000);
});
