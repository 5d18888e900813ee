import { selectTerrainPoints } from '../../../src/domain/legs/findLegs';
import { analyzeFlightInSteps } from '../../../src/domain/soaring/flightAnalysis';
import { runSteps } from '../../../src/utils/runSteps';
import { CIRCLE, GLIDE, simulateManeuvers, STAND } from '../../simulator/simulateManeuvers';

const WAIT = [STAND, 300];
const DIRECT_DESCENT = [GLIDE, 840];
const HIGHWAY = [{ ...STAND, airspeedMs: 22 }, 1800];
const TOWN_STREET = [{ ...STAND, airspeedMs: 11 }, 100];
const HIKE = [{ ...STAND, airspeedMs: 0.8, climbMs: 0.2 }, 3600];

function repeatManeuvers(maneuvers, count) {
  return Array.from({ length: count }, () => maneuvers).flat();
}

/** Straight legs of legS seconds, joined by half turns in alternating directions. */
function createZigzag(maneuver, legS, turnDeg, count) {
  const createTurn = (sign) => [{ ...maneuver, turnRateDegS: (sign * turnDeg) / 10 }, 10];
  return repeatManeuvers(
    [[maneuver, legS], createTurn(1), [maneuver, legS], createTurn(-1)],
    count,
  );
}

function analyzePoints(points, options) {
  return runSteps(analyzeFlightInSteps(points, options));
}

function listKinds(points, options) {
  const { legs } = analyzePoints(points, options);
  return legs.map((leg) => leg.kind).filter((kind) => kind !== 'rest');
}

function getAirtimeMinutes(points, options) {
  return Math.round(analyzePoints(points, options).airtimeMillis / 60_000);
}

function removeSeconds(points, fromS, toS) {
  return [...points.slice(0, fromS), ...points.slice(toS)];
}

function listElevations(points, heightM) {
  return selectTerrainPoints(points).map(({ t, gpsAltM }) => ({
    t,
    elevationM: gpsAltM - heightM,
  }));
}

const ROAD_UP = createZigzag({ ...STAND, airspeedMs: 10, climbMs: 0.8 }, 40, 160, 8);
const ROAD_DOWN = createZigzag({ ...STAND, airspeedMs: 10, climbMs: -0.8 }, 40, 150, 8);
const RIDGE_SOARING = createZigzag({ ...GLIDE, climbMs: 0 }, 60, 180, 10);

test.each([
  [
    'a hike, a flight and a retrieve',
    [HIKE, WAIT, DIRECT_DESCENT, WAIT, HIGHWAY],
    'hike flight drive',
  ],
  [
    'a cable car up and down again',
    [
      [{ ...STAND, airspeedMs: 6, climbMs: 2.4 }, 400],
      WAIT,
      [{ ...STAND, airspeedMs: 6, climbMs: -2.4 }, 400],
      WAIT,
    ],
    'drive',
  ],
  ['a drive alone', [WAIT, HIGHWAY, WAIT], 'drive'],
  ['a retrieve after a stop of 20 s', [DIRECT_DESCENT, [STAND, 20], HIGHWAY], 'flight drive'],
  [
    'a retrieve through traffic lights',
    [DIRECT_DESCENT, WAIT, ...repeatManeuvers([TOWN_STREET, [STAND, 45]], 6)],
    'flight drive',
  ],
  ['a drive with a fuel stop', [HIGHWAY, [STAND, 400], HIGHWAY], 'drive'],
  ['a mountain road to the launch', [...ROAD_UP, WAIT, DIRECT_DESCENT, WAIT], 'drive flight'],
  [
    'a mountain road and a valley after a top landing',
    [[CIRCLE, 200], WAIT, ...ROAD_DOWN, [{ ...STAND, airspeedMs: 14 }, 300], WAIT],
    'flight drive',
  ],
  [
    'a cable car between two flights',
    [DIRECT_DESCENT, WAIT, [{ ...STAND, airspeedMs: 6, climbMs: 2 }, 500], WAIT, DIRECT_DESCENT],
    'flight drive flight',
  ],
  [
    'ridge soaring after a direct descent',
    [DIRECT_DESCENT, WAIT, ...RIDGE_SOARING, WAIT],
    'flight flight',
  ],
  [
    'a glide in a strong tailwind',
    [WAIT, [{ ...GLIDE, airspeedMs: 22, climbMs: -1.1 }, 900], WAIT],
    'flight',
  ],
  [
    'a ridge that is climbed after hovering',
    [[{ ...GLIDE, climbMs: 1 }, 300], [{ ...GLIDE, airspeedMs: 0 }, 30], DIRECT_DESCENT],
    'flight',
  ],
  ['packing the wing', [DIRECT_DESCENT, WAIT, [{ ...STAND, airspeedMs: 1 }, 60], WAIT], 'flight'],
])('finds the legs of %s', (_, maneuvers, expectedKinds) => {
  expect(listKinds(simulateManeuvers(maneuvers)).join(' ')).toBe(expectedKinds);
});

test('a hike has its ascent', () => {
  const [hike] = analyzePoints(simulateManeuvers([HIKE, WAIT, DIRECT_DESCENT])).legs;

  expect(hike.ascentM).toBeCloseTo(720, -1);
});

test('a retrieve does not outscore a flight without a thermal', () => {
  const points = simulateManeuvers([WAIT, DIRECT_DESCENT, WAIT, HIGHWAY]);

  expect(analyzePoints(points).xcScore).toBeCloseTo(8.4, 1);
});

test('an aircraft in level flight is not a car', () => {
  expect(listKinds(simulateManeuvers([WAIT, HIGHWAY]), { transport: 'aircraft' })).toEqual([
    'flight',
  ]);
});

describe('with terrain', () => {
  const points = simulateManeuvers([WAIT, ...ROAD_DOWN, WAIT]);

  test('a descent along the ground is a drive', () => {
    expect(listKinds(points, { elevations: listElevations(points, 10) })).toEqual(['drive']);
  });

  test('the same descent above the ground is a flight', () => {
    expect(listKinds(points, { elevations: listElevations(points, 200) })).toEqual(['flight']);
  });

  test('soaring low over a dune is a flight', () => {
    const dunePoints = simulateManeuvers([WAIT, ...RIDGE_SOARING, WAIT]);

    expect(listKinds(dunePoints, { elevations: listElevations(dunePoints, 15) })).toEqual([
      'flight',
    ]);
  });
});

describe('a gap', () => {
  test.each([
    ['a drive', HIGHWAY],
    ['a hike', HIKE],
  ])('that hides the landing ends the flight, although %s follows', (_, maneuver) => {
    const points = simulateManeuvers([[GLIDE, 900], [STAND, 1200], maneuver]);

    expect(getAirtimeMinutes(removeSeconds(points, 840, 2200))).toBe(14);
  });

  test('of 10 minutes in the air is airtime', () => {
    expect(getAirtimeMinutes(removeSeconds(simulateManeuvers([[GLIDE, 1200]]), 300, 900))).toBe(20);
  });

  test('of an hour between two flights is not airtime', () => {
    const points = simulateManeuvers([DIRECT_DESCENT, [STAND, 3600], DIRECT_DESCENT]);

    expect(getAirtimeMinutes(removeSeconds(points, 840, 4440))).toBe(28);
  });

  test('in which the recorder stored nothing of a top landing is not airtime', () => {
    const points = simulateManeuvers([[CIRCLE, 600], [STAND, 900], DIRECT_DESCENT]);

    expect(getAirtimeMinutes(removeSeconds(points, 600, 1500))).toBe(24);
  });
});

describe('a correction', () => {
  const points = simulateManeuvers([DIRECT_DESCENT, WAIT, HIGHWAY]);
  const createEdit = (kind, fromS, toS) => ({
    kind,
    startTime: points[fromS].t,
    endTime: points[toS].t,
  });

  test('to flight adds airtime', () => {
    expect(getAirtimeMinutes(points, { legEdits: [createEdit('flight', 1139, 2939)] })).toBe(44);
  });

  test('to drive removes the score', () => {
    expect(analyzePoints(points, { legEdits: [createEdit('drive', 0, 900)] }).xcScore).toBeNull();
  });
});

describe('a landing', () => {
  const points = simulateManeuvers([DIRECT_DESCENT, WAIT]);

  test('is where the pilot then stands', () => {
    expect(analyzePoints(points).landings).toMatchObject([{ altM: expect.closeTo(850, -1) }]);
  });

  test('is unknown if the track ends in the air', () => {
    expect(analyzePoints(points.slice(0, 800)).landings).toEqual([]);
  });

  test('is unknown if it falls into a gap', () => {
    expect(analyzePoints(removeSeconds(points, 700, 1000)).landings).toEqual([]);
  });
});

describe('glides', () => {
  test('lie between the thermals, with their ratio and speed', () => {
    const points = simulateManeuvers([[GLIDE, 200], [CIRCLE, 100], [GLIDE, 400], WAIT]);

    expect(analyzePoints(points).glides).toMatchObject([
      { distanceM: expect.closeTo(2000, -2), ratio: expect.closeTo(8, 0) },
      { distanceM: expect.closeTo(4000, -2), speedMs: expect.closeTo(10, 0) },
    ]);
  });

  test('leave out ridge soaring', () => {
    expect(analyzePoints(simulateManeuvers(RIDGE_SOARING)).glides).toEqual([]);
  });
});
