import { range } from 'd3-array';
import { simulateFlight } from '../../simulator/simulateFlight';
import { CIRCLE, GLIDE, simulateManeuvers } from '../../simulator/simulateManeuvers';
import { downsamplePoints, flyManeuvers, replaySoaringStates } from '../../support/soaring';

const WIND = { fromDeg: 250, speedMs: 4 };
const EXPECTED_WIND = { fromDeg: expect.closeTo(250, -1), speedMs: expect.closeTo(4, 0) };
const THREE_CIRCLES = [CIRCLE, 60];
const LEVEL_FLIGHT = { ...GLIDE, climbMs: 0 };

test('gives the speed and the direction that the wind comes from after one circle', () => {
  expect(flyManeuvers([[CIRCLE, 25]], WIND).wind).toMatchObject(EXPECTED_WIND);
});

test('is null before the first circle', () => {
  expect(flyManeuvers([[GLIDE, 120]], WIND).wind).toBeNull();
});

test('is not estimated from GPS noise at the launch and the takeoff run', () => {
  const winds = range(50).map(
    (seed) => replaySoaringStates(simulateFlight({ durationS: 45, seed }).points).at(-1).wind,
  );

  expect(new Set(winds)).toEqual(new Set([null]));
});

test('is kept on a glide', () => {
  expect(flyManeuvers([THREE_CIRCLES, [GLIDE, 300]], WIND).wind).toMatchObject(EXPECTED_WIND);
});

test('expires after an hour without a circle', () => {
  expect(flyManeuvers([THREE_CIRCLES, [LEVEL_FLIGHT, 3620]], WIND).wind).toBeNull();
});

test('expires when the clock jumps back', () => {
  const points = simulateManeuvers([THREE_CIRCLES], WIND);
  const earlierPoint = { ...points.at(-1), t: points[0].t - 3_600_000 };

  expect(replaySoaringStates([...points, earlierPoint]).at(-1).wind).toBeNull();
});

test('is not estimated in a wind faster than the glider', () => {
  expect(flyManeuvers([THREE_CIRCLES], { fromDeg: 250, speedMs: 13 }).wind).toBeNull();
});

test('is not estimated from circles at an unsteady airspeed', () => {
  const speedCycle = [5, 18].map((airspeedMs) => [{ ...CIRCLE, airspeedMs }, 3]);

  expect(flyManeuvers(new Array(10).fill(speedCycle).flat()).wind).toBeNull();
});

test('is estimated from positions 4 s apart', () => {
  const points = downsamplePoints(simulateManeuvers([THREE_CIRCLES], WIND), 4);

  expect(replaySoaringStates(points).at(-1).wind).toMatchObject(EXPECTED_WIND);
});

test('is estimated from a logger that repeats every seventh position', () => {
  const points = downsamplePoints(simulateManeuvers([THREE_CIRCLES], WIND), 1);
  const loggedPoints = points.map((point, index) => {
    const { lat, lon } = points[index % 7 < 4 ? index : index - 1];
    return { ...point, lat, lon };
  });

  expect(replaySoaringStates(loggedPoints).at(-1).wind).toMatchObject(EXPECTED_WIND);
});
