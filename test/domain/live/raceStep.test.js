import { RACE_STEP, selectGpsTime } from '../../../src/domain/live/raceStep';
import { measureRemainingPath } from '../../../src/domain/task/course';
import { createRace } from '../../../src/domain/task/race';
import { createFix } from '../../support/fixes';
import { createGlide, createTerrainFromFunction } from '../../support/glide';
import { createPositionAt, createStraightTask } from '../../support/tasks';

const CONTEXT = { getElevation: () => null };

/** Returns the live state northM along the straight task, whose points are at 1,000 m. */
function createState({ northM, targetIndex, winds, terrain = null }) {
  const activeRoute = createStraightTask();
  const race = createRace(activeRoute, null);
  const fix = createFix(createPositionAt(northM));
  const origin = { lat: fix.lat, lon: fix.lon, altitudeM: 2500 };
  return {
    race: RACE_STEP.initialValue,
    flightState: { fix },
    glide: { ...createGlide({ winds }), origin, terrain },
    navigation: {
      progress: { activeRoute, race, targetIndex },
      task: measureRemainingPath(race.course, fix, targetIndex),
    },
  };
}

function createFixSample({ flightState: { fix } }, aheadMillis = 0) {
  return { type: 'fix', t: fix.t + aheadMillis, fix };
}

function measureRace({ aheadMillis, ...options }) {
  const state = createState(options);
  return RACE_STEP.update(state, createFixSample(state, aheadMillis), CONTEXT);
}

describe('5 km along the task', () => {
  const PAST_TURNPOINT = { northM: 5000, targetIndex: 3 };

  test.each([
    ['ess', 3000],
    ['goal', 4600],
  ])('the arrival at %s is that of a glide of %d m', (key, distanceM) => {
    expect(measureRace(PAST_TURNPOINT)[key]).toMatchObject({
      distanceM: expect.closeTo(distanceM, 0),
      arrival: { heightM: expect.closeTo(1500 - 0.112 * distanceM, 0) },
    });
  });

  test('the start is behind', () => {
    expect(measureRace(PAST_TURNPOINT).start).toBeNull();
  });

  test('a ridge blocks the way to the goal', () => {
    const ridge = createPositionAt(6500);
    const terrain = createTerrainFromFunction(({ lat }) =>
      Math.abs(lat - ridge.lat) < 0.001 ? 2600 : 1000,
    );

    expect(measureRace({ ...PAST_TURNPOINT, terrain }).goal.arrival.status).toBe('blocked');
  });
});

test('the glide to the goal goes back for a turnpoint that was missed', () => {
  const { goal } = measureRace({ northM: 7000, targetIndex: 2 });

  expect(goal.arrival.heightM).toBeCloseTo(1500 - 0.112 * (1000 + 3600), 0);
});

describe('the start', () => {
  test.each([
    [400, true],
    [1600, false],
  ])('from %d m is 600 m away, and isInside is %s', (northM, isInside) => {
    expect(measureRace({ northM, targetIndex: 1 }).start).toMatchObject({
      isInside,
      distanceM: expect.closeTo(600, 0),
      durationS: expect.closeTo(60, 0),
      altitudeM: expect.closeTo(2500 - 0.112 * 600, 0),
    });
  });

  test('is timed with the whole tailwind', () => {
    const { start } = measureRace({ northM: 400, targetIndex: 1, winds: [{ x: 0, y: 5 }] });

    expect(start.durationS).toBeCloseTo(600 / 15, 0);
  });
});

test('GPS time is 30 s behind a phone that is 30 s ahead', () => {
  const race = measureRace({ northM: 400, targetIndex: 1, aheadMillis: 30_000 });

  expect(selectGpsTime({ flightState: { now: 100_000 }, race })).toBe(70_000);
});

describe('after a measured fix', () => {
  function updateRace(sample, getChanges) {
    const state = createState({ northM: 400, targetIndex: 1 });
    const race = RACE_STEP.update(state, createFixSample(state, 30_000), CONTEXT);
    return RACE_STEP.update({ ...state, race, ...getChanges(state) }, sample, CONTEXT);
  }

  test('a lost fix clears the arrivals and keeps the GPS time', () => {
    const race = updateRace({ type: 'tick' }, ({ navigation }) => ({
      flightState: { fix: null },
      navigation: { ...navigation, task: { contacts: [], distancesM: [] } },
    }));

    expect(race).toMatchObject({ start: null, goal: null, gpsOffsetMillis: -30_000 });
  });

  test('GPS time follows the next fix, although the line is the same', () => {
    const race = updateRace({ type: 'fix', t: 5000, fix: { t: 4000 } }, () => ({}));

    expect(race.gpsOffsetMillis).toBe(-1000);
  });

  test('deactivating the task clears the arrivals', () => {
    expect(updateRace({ type: 'route' }, () => ({ navigation: { task: null } })).goal).toBeNull();
  });
});

test('without a glider, the start has a distance but no time', () => {
  const state = createState({ northM: 400, targetIndex: 1 });

  const { start } = RACE_STEP.update(
    { ...state, glide: { model: null, origin: null } },
    createFixSample(state),
    CONTEXT,
  );

  expect(start).toMatchObject({
    distanceM: expect.closeTo(600, 0),
    durationS: null,
    arrival: null,
  });
});

test('GPS time is unknown before the first sample', () => {
  expect(selectGpsTime({ flightState: { now: null }, race: RACE_STEP.initialValue })).toBeNull();
});
