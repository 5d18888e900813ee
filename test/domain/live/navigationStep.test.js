import { range } from 'd3-array';
import { NAVIGATION_STEP } from '../../../src/domain/live/navigationStep';
import { TEST_START_TIME } from '../../fakes/createFakeClock';
import { createFix } from '../../support/fixes';
import { runLiveSamples } from '../../support/liveState';
import { createPositionAt, createStraightTask } from '../../support/tasks';

const RECORDING = { recorder: { flight: { transport: 'paraglider' }, writeFailure: null } };

const createPoint = (name, northM, altM = null) => ({
  name,
  ...createPositionAt(northM),
  altM,
  radiusM: null,
});

// A point without a radius is reached within 100 m.
const POINTS = [createPoint('A', 600), createPoint('B', 3000), createPoint('C', 5000, 700)];
const ROUTE = { id: 1, name: 'Route', points: POINTS, task: null, targetIndex: 0 };
const TASK = { ...createStraightTask(), id: 2, race: null };
const FIELD = createPoint('Field', -2000, 500);

const createRouteSample = (activeRoute) => ({ type: 'route', activeRoute });
const createSelectionSample = (offset) => ({ type: 'pointSelection', offset });
const createGoToSample = (destination) => ({ type: 'goTo', context: { goTo: { destination } } });

function createFixSample(timeS, northM, speedMs = 10) {
  const t = TEST_START_TIME + timeS * 1000;
  return { type: 'fix', t, fix: createFix({ t, ...createPositionAt(northM), speedMs }) };
}

const getNavigation = (samples, context) => runLiveSamples(samples, context).state.navigation;

const listEvents = (samples, types) =>
  runLiveSamples(samples, RECORDING).events.filter(({ type }) => types.includes(type));

describe('the target', () => {
  test.each([
    ['without a route', []],
    ['after the route is deactivated', [createRouteSample(ROUTE), createRouteSample(null)]],
  ])('is missing %s', (_description, samples) => {
    expect(getNavigation([...samples, createFixSample(0, 0)])).toMatchObject({
      target: null,
      isFinished: false,
    });
  });

  test('is the first point, measured from the newest fix', () => {
    const samples = [createRouteSample(ROUTE), createFixSample(0, 0), createFixSample(10, 100)];

    expect(getNavigation(samples).target).toMatchObject({
      name: 'A',
      pointNumber: 1,
      ...createPositionAt(600),
      distanceM: expect.closeTo(500, 0),
      timeToTargetS: expect.closeTo(50, 0),
    });
  });

  test.each([
    ['a fix at the first point', 'B', [createFixSample(0, 600)]],
    ['Next', 'B', [createSelectionSample(1)]],
    [
      'Next twice and Previous',
      'B',
      [createSelectionSample(1), createSelectionSample(1), createSelectionSample(-1)],
    ],
    ['a restart', 'A', [createSelectionSample(1), { type: 'routeRestart' }]],
    ['a Go to', 'Field', [createGoToSample(FIELD)]],
    [
      'a fix at the first point during a Go to',
      'A',
      [createGoToSample(FIELD), createFixSample(0, 600), createGoToSample(null)],
    ],
  ])('after %s is %s', (_description, expectedName, samples) => {
    expect(getNavigation([createRouteSample(ROUTE), ...samples]).target.name).toBe(expectedName);
  });

  test('is missing once the route is finished', () => {
    expect(getNavigation([createRouteSample(ROUTE), createSelectionSample(3)])).toMatchObject({
      target: null,
      isFinished: true,
    });
  });

  test('does not finish a route while it exists', () => {
    expect(getNavigation([createRouteSample(ROUTE)]).isFinished).toBe(false);
  });

  test('of a Go to follows each fix, and has no number', () => {
    const samples = [createGoToSample(FIELD), createFixSample(0, 0), createFixSample(10, -100)];

    expect(getNavigation(samples).target).toMatchObject({
      pointNumber: null,
      distanceM: expect.closeTo(1900, -1),
    });
  });

  test('has no distance once the fix has expired', () => {
    const tick = { type: 'tick', t: TEST_START_TIME + 60_000 };

    expect(
      getNavigation([createRouteSample(ROUTE), createFixSample(0, 0), tick]).target.distanceM,
    ).toBeNull();
  });
});

describe("the target's elevation", () => {
  const createElevationSample = (point) => ({ type: 'targetElevation', point, elevationM: 900 });

  test.each([
    ['the terrain under it', 900, [createElevationSample(POINTS[0])]],
    ['that terrain after a fix', 900, [createElevationSample(POINTS[0]), createFixSample(0, 0)]],
    ['unknown from the terrain under another point', null, [createElevationSample(POINTS[1])]],
    ["the next point's own", 700, [createElevationSample(POINTS[0]), createSelectionSample(2)]],
  ])('is %s', (_description, expectedM, samples) => {
    expect(getNavigation([createRouteSample(ROUTE), ...samples]).target.elevationM).toBe(expectedM);
  });
});

describe('a point that is passed 500 m to the side', () => {
  const ROUTE_ASIDE = {
    ...ROUTE,
    points: [{ ...POINTS[0], ...createPositionAt(600, 500) }, POINTS[1]],
  };
  const PASS = [createRouteSample(ROUTE_ASIDE), createFixSample(0, 600), createFixSample(70, 1300)];

  test.each([
    ['while recording', true, PASS, RECORDING],
    ['on the ground without a recording', false, PASS, {}],
    ['after the pilot has kept it', false, [...PASS, { type: 'passDismissal' }], RECORDING],
  ])('%s has hasPassed %s', (_description, expected, samples, context) => {
    expect(getNavigation(samples, context).progress.hasPassed).toBe(expected);
  });

  test.each([
    ['more than 1 km before it', 0, [createFixSample(0, -600), createFixSample(1, -590)]],
    ['nearer to it than before', 1, [createFixSample(0, 0), createFixSample(1, 10)]],
    ['after it was offered', 0, [...PASS.slice(1), createFixSample(71, 1310)]],
  ])('a fix %s stores the approach %d times', (_description, expectedCount, fixSamples) => {
    const samples = [createRouteSample(ROUTE_ASIDE), ...fixSamples];

    expect(listEvents(samples, ['approach'])).toHaveLength(expectedCount);
  });
});

describe('a takeoff 600 m from the first point', () => {
  // Ten seconds at rest, and then a flight south.
  const createFlightSample = (timeS) =>
    timeS < 10 ? createFixSample(timeS, 0, 0) : createFixSample(timeS, 100 - 10 * timeS);
  const TAKEOFF = [createRouteSample(ROUTE), ...range(45).map(createFlightSample)];
  const NEXT_FIX = createFlightSample(45);

  test.each([
    ['counts as reaching it', 'B', []],
    ['does not undo Previous', 'A', [createSelectionSample(-1), { type: 'tick' }, NEXT_FIX]],
    ['counts again after a restart', 'B', [{ type: 'routeRestart' }, NEXT_FIX]],
    [
      'counts again after a restart that another sample follows',
      'B',
      [
        { type: 'routeRestart' },
        { type: 'targetElevation', point: POINTS[0], elevationM: 900 },
        NEXT_FIX,
      ],
    ],
    ['counts for another route', 'B', [createRouteSample({ ...ROUTE, id: 3 }), NEXT_FIX]],
  ])('%s', (_description, expectedName, samples) => {
    expect(getNavigation([...TAKEOFF, ...samples]).target.name).toBe(expectedName);
  });
});

test('a landing before the first point keeps it as the target', () => {
  const flight = range(45).map((timeS) =>
    timeS < 10 ? createFixSample(timeS, -2000, 0) : createFixSample(timeS, 10 * timeS - 2100),
  );
  const rest = range(45, 150).map((timeS) => createFixSample(timeS, -1660, 0));

  const { state } = runLiveSamples([createRouteSample(ROUTE), ...flight, ...rest]);

  expect(state).toMatchObject({
    phase: { isInFlight: false },
    navigation: { target: { name: 'A' } },
  });
});

describe('on a task', () => {
  const TO_START = [createRouteSample(TASK), createFixSample(0, 900), createFixSample(20, 1100)];

  test("the target is the edge of the next cylinder, with that point's elevation", () => {
    expect(getNavigation(TO_START, RECORDING).target).toMatchObject({
      name: 'P3',
      pointNumber: 3,
      lat: expect.closeTo(createPositionAt(4000).lat, 4),
      distanceM: expect.closeTo(2900, 0),
      elevationM: 1000,
    });
  });

  test('higher terrain at that edge is the elevation', () => {
    const context = { ...RECORDING, getElevation: () => 1400 };

    expect(getNavigation(TO_START, context).target.elevationM).toBe(1400);
  });

  test('the line without a fix is the rest of the whole task, without distances', () => {
    const { task, target } = getNavigation([createRouteSample(TASK), createSelectionSample(2)]);

    expect({ ...task, distanceM: target.distanceM }).toMatchObject({
      contacts: [8000, 9600].map((northM) => ({
        lat: expect.closeTo(createPositionAt(northM).lat, 4),
      })),
      distancesM: [],
      distanceM: null,
    });
  });

  test.each([
    ['before the goal has its distance', 3, [expect.closeTo(9600, 0)]],
    ['in goal is empty', 4, []],
  ])('the line %s', (_description, offset, expected) => {
    const samples = [createRouteSample(TASK), createFixSample(0, 0), createSelectionSample(offset)];

    expect(getNavigation(samples).task.distancesM).toEqual(expected);
  });

  test('the start is not scored on the ground without a recording', () => {
    expect(getNavigation(TO_START).target.name).toBe('P2');
  });

  test('the start is scored in a flight without a recording', () => {
    const fixSamples = range(45).map((timeS) => createFixSample(timeS, 600 + 10 * timeS));

    expect(getNavigation([createRouteSample(TASK), ...fixSamples]).target.name).toBe('P3');
  });

  test('the start is scored during a Go to', () => {
    expect(
      getNavigation([createGoToSample(FIELD), ...TO_START, createGoToSample(null)], RECORDING)
        .target.name,
    ).toBe('P3');
  });

  test('a Go to is measured to its destination', () => {
    const { target } = getNavigation([...TO_START, createGoToSample(FIELD)], RECORDING);

    expect(target.distanceM).toBeCloseTo(3100, -1);
  });

  test.each([
    ['the start', [{ notice: { type: 'started' }, route: { id: 2 } }], TO_START],
    ['the fix after it', [], [...TO_START, createFixSample(21, 1110)]],
    ['a fix before it', [], TO_START.slice(0, 2)],
  ])('the notices of %s are %j', (_description, expected, samples) => {
    expect(listEvents(samples, ['raceNotice'])).toMatchObject(expected);
  });

  test.each([
    ['the first fix', 1, TO_START.slice(0, 2)],
    ['a second fix on the same side', 0, [...TO_START.slice(0, 2), createFixSample(1, 910)]],
  ])('%s stores the progress %d times', (_description, expectedCount, samples) => {
    expect(listEvents(samples, ['progress'])).toHaveLength(expectedCount);
  });

  test('a crossing is no arrival', () => {
    expect(listEvents(TO_START, ['arrival'])).toEqual([]);
  });

  test('a failure of the step keeps the progress', () => {
    const { progress } = NAVIGATION_STEP.getFailedValue(getNavigation(TO_START, RECORDING));

    expect(progress.targetIndex).toBe(2);
  });
});

describe('the events', () => {
  const AT_FIELD = [createGoToSample(FIELD), createFixSample(0, -2000)];

  test.each([
    ['loading a route', ['targetChange'], [createRouteSample(ROUTE)]],
    [
      'loading another route',
      ['targetChange'],
      [createRouteSample(ROUTE), createRouteSample({ ...ROUTE, id: 3, targetIndex: 1 })],
    ],
    [
      'deactivating a route',
      ['targetChange'],
      [createRouteSample({ ...ROUTE, targetIndex: 1 }), createRouteSample(null)],
    ],
    ['a fix on the way', [], [createRouteSample(ROUTE), createFixSample(0, 0)]],
    [
      'a fix at a point',
      ['progress', 'arrival', 'targetChange'],
      [createRouteSample(ROUTE), createFixSample(0, 600)],
    ],
    ['Next', ['progress', 'targetChange'], [createRouteSample(ROUTE), createSelectionSample(1)]],
    ['a fix on the way to a Go to', [], [createGoToSample(FIELD), createFixSample(0, 0)]],
    ['a fix at a Go to', ['arrival'], AT_FIELD],
    ['a second fix there', [], [...AT_FIELD, createFixSample(1, -2010)]],
    [
      'the first fix after a Go to was set there',
      ['arrival'],
      [createFixSample(0, -2000), createGoToSample(FIELD), createFixSample(1, -2010)],
    ],
  ])('of %s are %j', (_description, expectedTypes, samples) => {
    const events = listEvents(samples, ['progress', 'arrival', 'targetChange']);

    expect(events.map(({ type }) => type)).toEqual(expectedTypes);
  });

  test('of progress name the route and its next point', () => {
    expect(
      listEvents([createRouteSample(ROUTE), createSelectionSample(2)], ['progress']),
    ).toMatchObject([{ routeId: 1, targetIndex: 2 }]);
  });
});
