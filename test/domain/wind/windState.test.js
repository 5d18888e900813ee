import { estimateWind } from '../../../src/domain/wind/windProfile';
import { CIRCLE, GLIDE, simulateManeuvers, STAND } from '../../simulator/simulateManeuvers';
import { createLiveContext, listLiveStates, listPointSamples } from '../../support/liveState';

const WEST_WIND = { fromDeg: 270, speedMs: 5 };
const NORTH_WIND = { fromDeg: 0, speedMs: 5 };
const LEVEL = { ...GLIDE, climbMs: 0 };
const CLIMB = [
  [GLIDE, 30],
  [CIRCLE, 120],
];

const flyPoints = (points) => listLiveStates(points.flatMap(listPointSamples)).at(-1);

function shiftPoints(points, { millis, altitudeM = 0 }) {
  return points.map((point) => ({
    ...point,
    t: point.t + millis,
    gpsAltM: point.gpsAltM + altitudeM,
  }));
}

describe('after a climb in a west wind, and one 1,200 m higher in a north wind', () => {
  const lowPoints = simulateManeuvers(CLIMB, WEST_WIND);
  const highPoints = simulateManeuvers(CLIMB, NORTH_WIND);
  const { wind } = flyPoints([
    ...lowPoints,
    ...shiftPoints(highPoints, { millis: 600_000, altitudeM: 1200 }),
  ]);
  const lowAltitudeM = lowPoints.at(-1).gpsAltM - 100;

  test.each([
    ['lower', 0, { x: 5, y: 0 }],
    ['upper', 1200, { x: 0, y: -5 }],
  ])('keeps the wind of the %s altitude', (_, offsetM, { x, y }) => {
    expect(estimateWind(wind.bands, lowAltitudeM + offsetM)).toEqual({
      x: expect.closeTo(x, 0),
      y: expect.closeTo(y, 0),
    });
  });
});

test('prefers the newer wind at one altitude', () => {
  const laterPoints = shiftPoints(simulateManeuvers(CLIMB, NORTH_WIND), { millis: 2_400_000 });

  const { wind } = flyPoints([...simulateManeuvers(CLIMB, WEST_WIND), ...laterPoints]);

  expect(estimateWind(wind.bands, laterPoints.at(-1).gpsAltM).y).toBeLessThan(-4);
});

test("forgets yesterday's wind", () => {
  const nextPoints = shiftPoints(simulateManeuvers([[GLIDE, 30]]), { millis: 86_400_000 });

  const { wind } = flyPoints([...simulateManeuvers(CLIMB, WEST_WIND), ...nextPoints]);

  expect(wind.current).toBeNull();
});

test('measures nothing in straight flight', () => {
  expect(flyPoints(simulateManeuvers([[GLIDE, 200]], WEST_WIND)).wind.current).toBeNull();
});

describe('soaring a ridge without a circle', () => {
  // The glider crabs 30° into the wind on each beat, and turns away from the slope.
  const createTurn = (angleDeg) => [{ ...LEVEL, turnRateDegS: angleDeg / 10 }, 10];
  const beats = [
    createTurn(60),
    [LEVEL, 40],
    createTurn(-120),
    [LEVEL, 40],
    createTurn(120),
    [LEVEL, 20],
  ];
  const { current } = flyPoints(simulateManeuvers([[LEVEL, 30], ...beats], NORTH_WIND)).wind;

  test('gives the wind from the reversals', () => {
    expect(current.velocity).toEqual({ x: expect.closeTo(0, -0.3), y: expect.closeTo(-5, -0.3) });
  });
});

test('discards what the hairpins of a drive gave, once the car has stopped', () => {
  const createReversal = (turnRateDegS) => [
    [LEVEL, 20],
    [{ ...LEVEL, turnRateDegS }, 10],
  ];
  const points = simulateManeuvers([
    ...createReversal(18),
    ...createReversal(-18),
    [LEVEL, 20],
    [STAND, 60],
  ]);
  const context = createLiveContext({ getElevation: ({ gpsAltM }) => gpsAltM });

  const states = listLiveStates(points.flatMap(listPointSamples), context);

  expect([states[79], states.at(-1)].map(({ wind }) => wind.bands.length)).toEqual([1, 0]);
});

test('measures a wind faster than the glider, in which the track closes no circle', () => {
  const { wind } = flyPoints(simulateManeuvers(CLIMB, { fromDeg: 270, speedMs: 13 }));

  expect(wind.current.speedMs).toBeCloseTo(13, 0);
});

test('notices a strong headwind in straight flight', () => {
  const { wind } = flyPoints(simulateManeuvers([[GLIDE, 90]], { fromDeg: 0, speedMs: 7 }));

  expect(wind.current.velocity.y).toBeLessThan(-6);
});

test('does not take the walk after a landing for a headwind', () => {
  const walk = { ...STAND, airspeedMs: 2.2 };

  const { wind } = flyPoints(
    simulateManeuvers([
      [GLIDE, 60],
      [walk, 120],
    ]),
  );

  expect(wind.current).toBeNull();
});
