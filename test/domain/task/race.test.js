import { getNextIndex } from '../../../src/domain/task/attempts';
import {
  advanceRace,
  createRace,
  editRace,
  restartRace,
  selectRacePoint,
} from '../../../src/domain/task/race';
import { createPositionAt, createStraightTask, createTask } from '../../support/tasks';

const NOON = Date.UTC(2026, 4, 22, 12);
const NOON_S = 12 * 3600;

const getTimeAfterNoon = (timeS) => NOON + timeS * 1000;

/** Applies each of `fixes`, which is `[timeS, northM, { speedMs, isUnderway }]`. */
function flyRace(race, fixes) {
  return fixes.reduce(
    (previous, [timeS, northM, { speedMs = 10, isUnderway = true } = {}]) =>
      advanceRace(
        previous,
        { t: getTimeAfterNoon(timeS), ...createPositionAt(northM), speedMs },
        isUnderway,
      ),
    race,
  );
}

const flyStraightTask = (fixes, task) => flyRace(createRace(createStraightTask(task), null), fixes);

const TO_START = [
  [0, 900],
  [20, 1100],
];
const TO_TURNPOINT = [...TO_START, [320, 4100]];
const TO_ESS = [...TO_TURNPOINT, [720, 8100]];
const TO_GOAL = [...TO_ESS, [880, 9700]];

describe('the notice', () => {
  test.each([
    ['started', 1, TO_START, null],
    ['turnpoint', 2, TO_TURNPOINT, null],
    ['ess', 3, TO_ESS, getTimeAfterNoon(720)],
    ['goal', 4, TO_GOAL, getTimeAfterNoon(720)],
    ['goal', 4, [...TO_GOAL, [900, 9900]], getTimeAfterNoon(720)],
  ])('is "%s" at point %d', (type, pointIndex, fixes, essTime) => {
    const { notice } = flyStraightTask(fixes, { gateTimesS: [NOON_S] });

    expect(notice).toMatchObject({ type, pointIndex, startTime: NOON, essTime });
  });

  test('of an early start names the first gate', () => {
    const { notice } = flyStraightTask(TO_START, { gateTimesS: [NOON_S + 600, NOON_S + 1200] });

    expect(notice).toMatchObject({
      type: 'early',
      pointIndex: 1,
      startTime: getTimeAfterNoon(600),
    });
  });

  test('of a restart names the later gate', () => {
    const { notice } = flyStraightTask([...TO_START, [700, 900]], {
      gateTimesS: [NOON_S, NOON_S + 600],
    });

    expect(notice).toMatchObject({
      type: 'restarted',
      pointIndex: 1,
      startTime: getTimeAfterNoon(600),
    });
  });

  test('stays "started" when the start is crossed again within one gate', () => {
    expect(flyStraightTask([...TO_START, [40, 900]], { gateTimesS: [NOON_S] }).notice.type).toBe(
      'started',
    );
  });

  test.each([
    [
      'inside the start',
      [
        [0, 800],
        [10, 900],
      ],
      {},
    ],
    ['after the deadline', TO_START, { deadlineS: NOON_S + 10 }],
  ])('is missing %s', (_description, fixes, task) => {
    expect(flyStraightTask(fixes, task).notice).toBeNull();
  });
});

describe('the next point', () => {
  const AT_REST = { speedMs: 0, isUnderway: false };
  const UNDETECTED = { speedMs: 10, isUnderway: false };

  test.each([
    [
      'a gap of 29 minutes across the start',
      2,
      [
        [0, 900],
        [29 * 60, 1100],
      ],
    ],
    [
      'a gap of 31 minutes across the start',
      1,
      [
        [0, 900],
        [31 * 60, 1100],
      ],
    ],
    [
      'a walk across the start, and then a takeoff',
      1,
      [
        [0, 900, AT_REST],
        [200, 1100, AT_REST],
        [210, 1200],
      ],
    ],
    [
      'a crossing before the takeoff was detected',
      2,
      [
        [0, 900, AT_REST],
        [20, 1100, UNDETECTED],
        [30, 1200],
      ],
    ],
    [
      'a crossing with the first fix in the air',
      2,
      [
        [0, 900, UNDETECTED],
        [20, 1100],
      ],
    ],
    [
      'one move across the start and the turnpoint',
      3,
      [
        [0, 900],
        [320, 4100],
      ],
    ],
    [
      'one move across the turnpoint and then the start',
      2,
      [
        [0, 4100],
        [320, 900],
      ],
    ],
  ])('after %s is %d', (_description, expected, fixes) => {
    expect(getNextIndex(flyStraightTask(fixes).attempts)).toBe(expected);
  });

  test.each([
    ['the start, if that is the first point', 0, 'start'],
    ['the one after the takeoff', 1, null],
  ])('is at first %s', (_description, expected, role) => {
    const race = createRace(
      createTask([
        [0, 0, 1000, role],
        [5000, 0, 400],
      ]),
      null,
    );

    expect(getNextIndex(race.attempts)).toBe(expected);
  });

  test('is the start again after a restart', () => {
    const race = flyRace(restartRace(flyStraightTask(TO_TURNPOINT)), [[900, 500]]);

    expect(getNextIndex(race.attempts)).toBe(1);
  });
});

describe('selecting a point', () => {
  test.each([
    [3, { startTime: getTimeAfterNoon(20), crossingTimes: [null, getTimeAfterNoon(20), null] }],
    [1, { startTime: null, crossingTimes: [null] }],
    [0, { startTime: null, crossingTimes: [null] }],
  ])('with index %d after the start gives %j', (pointIndex, expected) => {
    expect(selectRacePoint(flyStraightTask(TO_START), pointIndex).attempts[0]).toEqual(expected);
  });

  test('before a turnpoint continues a restart with its own time', () => {
    const race = flyStraightTask([...TO_TURNPOINT, [700, 900]]);

    expect(selectRacePoint(race, 2).attempts[0].startTime).toBe(getTimeAfterNoon(700));
  });
});

describe('editing the gate of a started race', () => {
  test.each([
    [-600, { startTime: getTimeAfterNoon(-600), crossingTimes: [null, getTimeAfterNoon(20)] }],
    [600, { startTime: null, crossingTimes: [null] }],
  ])('by %d s gives %j', (shiftS, expected) => {
    const race = flyStraightTask(TO_START, { gateTimesS: [NOON_S] });

    const { attempts } = editRace(race, createStraightTask({ gateTimesS: [NOON_S + shiftS] }), 2);

    expect(attempts[0]).toEqual(expected);
  });

  test('keeps a start that was skipped by hand', () => {
    const race = selectRacePoint(flyStraightTask([[0, 500]]), 2);

    expect(editRace(race, createStraightTask(), 2).attempts[0]).toEqual({
      startTime: null,
      crossingTimes: [null, null],
    });
  });
});

describe('a race that continues from its checkpoint', () => {
  const continueRace = ({ checkpoint }, task, fixes) =>
    flyRace(createRace(createStraightTask(task), checkpoint), fixes);

  test('keeps its progress', () => {
    expect(getNextIndex(continueRace(flyStraightTask(TO_TURNPOINT), {}, []).attempts)).toBe(3);
  });

  test('does not turn an early crossing into a start', () => {
    const task = { gateTimesS: [NOON_S + 60] };

    const { attempts } = continueRace(flyStraightTask(TO_START, task), task, [[90, 1200]]);

    expect(getNextIndex(attempts)).toBe(1);
  });

  test('counts a crossing after a long wait inside the start', () => {
    const { attempts } = continueRace(
      flyStraightTask([
        [0, 900],
        [3000, 900],
      ]),
      {},
      [[3060, 1100]],
    );

    expect(getNextIndex(attempts)).toBe(2);
  });
});
