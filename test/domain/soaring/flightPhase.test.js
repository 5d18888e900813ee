import { simulateFlight } from '../../simulator/simulateFlight';
import { CIRCLE, GLIDE, simulateManeuvers, STAND } from '../../simulator/simulateManeuvers';
import { flyManeuvers, replaySoaringStates } from '../../support/soaring';

const STRONG_HEADWIND = { fromDeg: 0, speedMs: 9.5 };
const WAIT = [STAND, 60];
const FLIGHT = [GLIDE, 60];

function listAirborneFlags(points) {
  return replaySoaringStates(points).map((state) => state.isAirborne);
}

describe('takeoff', () => {
  test('is detected within 20 s', () => {
    expect(flyManeuvers([WAIT, [GLIDE, 20]]).isAirborne).toBe(true);
  });

  test.each([0.8, -1])('is detected without ground speed at %d m/s', (climbMs) => {
    expect(flyManeuvers([WAIT, [{ ...GLIDE, climbMs }, 25]], STRONG_HEADWIND).isAirborne).toBe(
      true,
    );
  });

  test.each([
    ['hiking up', { airspeedMs: 1, climbMs: 0.35 }],
    ['running down', { airspeedMs: 3.5, climbMs: -0.75 }],
  ])('is not detected while %s', (_activity, motion) => {
    const points = simulateManeuvers([[{ ...STAND, ...motion }, 600]]);

    expect(listAirborneFlags(points)).not.toContain(true);
  });

  test('is not detected on a walk with only noisy GPS altitudes', () => {
    const { points } = simulateFlight({ durationS: 1200, scenario: 'walking' });
    const gpsPoints = points.map((point) => ({ ...point, pressureHpa: null }));

    expect(listAirborneFlags(gpsPoints)).not.toContain(true);
  });

  test('is not detected in an aborted launch run', () => {
    const launchRun = [{ ...STAND, airspeedMs: 6, climbMs: -1.5 }, 6];

    expect(listAirborneFlags(simulateManeuvers([WAIT, launchRun, WAIT]))).not.toContain(true);
  });

  test('is not detected when the position jumps by a kilometer', () => {
    const points = simulateManeuvers([WAIT, WAIT]).map((point, index) =>
      index === 60 ? { ...point, lat: point.lat + 0.01 } : point,
    );

    expect(listAirborneFlags(points)).not.toContain(true);
  });
});

describe('landing', () => {
  test('is detected after 30 s at rest', () => {
    expect(flyManeuvers([FLIGHT, [STAND, 30]]).isAirborne).toBe(false);
  });

  test('is detected while the pilot walks off the field', () => {
    expect(flyManeuvers([FLIGHT, [{ ...STAND, airspeedMs: 1.3 }, 30]]).isAirborne).toBe(false);
  });

  test('is detected in a stored track, which has no points at rest', () => {
    const points = simulateManeuvers([FLIGHT, [STAND, 600]]);

    expect(listAirborneFlags([...points.slice(0, 60), points.at(-1)]).at(-1)).toBe(false);
  });

  test('is not detected while soaring without ground speed', () => {
    const surge = [0.5, -0.5].map((climbMs) => [{ ...GLIDE, climbMs }, 15]);
    const points = simulateManeuvers(
      [FLIGHT, ...new Array(10).fill(surge).flat()],
      STRONG_HEADWIND,
    );

    expect(listAirborneFlags(points).slice(60)).not.toContain(false);
  });

  test('is not detected after a dropout that ends at the same height', () => {
    const points = simulateManeuvers([FLIGHT, [GLIDE, 80], [{ ...CIRCLE, climbMs: 0.25 }, 400]]);

    expect(listAirborneFlags([...points.slice(0, 60), points.at(-1)]).at(-1)).toBe(true);
  });
});
