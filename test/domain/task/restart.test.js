import { advanceRace, createRace, getTargetIndex } from '../../../src/domain/task/race';
import { createTask, flyCorners } from '../../support/tasks';

const NOON = Date.UTC(2026, 4, 22, 12);
const NOON_S = 12 * 3600;
const TWO_GATES = { gateTimesS: [NOON_S, NOON_S + 600] };

// The corners of a flight: out of the start, into the first turnpoint and back into the start.
const BACK_TO_START = [[900], [9700], [900]];

/** The first turnpoint is 10 km north of the start, and the second at `[northM, eastM]`. */
function flyRace(secondTurnpoint, corners, task = TWO_GATES) {
  const points = [
    [0, 0, 400],
    [0, 0, 1000, 'start'],
    [10_000, 0, 400],
    [...secondTurnpoint, 400],
    [0, 30_000, 400],
  ];
  const races = [createRace(createTask(points, task), null)];
  flyCorners(NOON, corners).forEach((fix) => races.push(advanceRace(races.at(-1), fix, true)));
  const notices = [...new Set(races.map(({ notice }) => notice))].filter(Boolean);
  return {
    targetIndex: getTargetIndex(races.at(-1)),
    noticeTypes: notices.map(({ type }) => type),
  };
}

describe('with the second turnpoint beyond the first', () => {
  const NORTH = [20_000, 0];

  test.each([
    ['a later gate', 2, TWO_GATES],
    ['elapsed time', 2, { startType: 'elapsed', gateTimesS: [NOON_S] }],
    ['one gate', 3, { gateTimesS: [NOON_S] }],
    ['a gate that is still closed', 3, { gateTimesS: [NOON_S, NOON_S + 3600] }],
  ])('a return to the start with %s leads to point %d', (_description, expected, task) => {
    expect(flyRace(NORTH, BACK_TO_START, task).targetIndex).toBe(expected);
  });

  test('a restart is announced once, and its turnpoint is confirmed', () => {
    const { noticeTypes } = flyRace(NORTH, [...BACK_TO_START, [9700]]);

    expect(noticeTypes).toEqual(['started', 'turnpoint', 'restarted', 'turnpoint']);
  });

  describe('a pilot who flies past the first turnpoint after the restart', () => {
    const PAST_TURNPOINT = [...BACK_TO_START, [10_000, 1000], [15_000, 1000]];

    test('is led on with the earlier start', () => {
      expect(flyRace(NORTH, PAST_TURNPOINT).targetIndex).toBe(3);
    });

    test('gets no confirmation of it', () => {
      expect(flyRace(NORTH, PAST_TURNPOINT).noticeTypes.at(-1)).toBe('restarted');
    });
  });
});

describe('with a leg through the start cylinder', () => {
  const SOUTH = [-10_000, 0];

  test.each([
    ['flying on', 3, [[-5000]]],
    ['drifting back by 900 m', 3, [[-500], [400]]],
    ['turning back for 1,200 m', 2, [[500], [1100], [2300]]],
  ])('%s leads to point %d', (_description, expected, corners) => {
    expect(flyRace(SOUTH, [...BACK_TO_START, ...corners]).targetIndex).toBe(expected);
  });

  test('a crossing before the last turnpoint is no restart', () => {
    const corners = [...BACK_TO_START, [-9700], [-5000, -3000], [8000, -3000]];

    expect(flyRace(SOUTH, corners).targetIndex).toBe(4);
  });
});
