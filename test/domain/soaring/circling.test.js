import { CIRCLE, GLIDE, simulateManeuvers, STAND } from '../../simulator/simulateManeuvers';
import { downsamplePoints, flyManeuvers, replaySoaringStates } from '../../support/soaring';

const LEFT_CIRCLE = { ...CIRCLE, turnRateDegS: -18 };
const APPROACH = [GLIDE, 30];
const LONG_APPROACH = [GLIDE, 90];
const STRAIGHT_CLIMB = { ...GLIDE, climbMs: 0.5 };
const THREE_CIRCLES = [CIRCLE, 60];

function listCirclingFlags(maneuvers, wind) {
  return replaySoaringStates(simulateManeuvers(maneuvers, wind)).map((state) => state.isCircling);
}

describe('circling', () => {
  test.each([CIRCLE, LEFT_CIRCLE])('starts after a full circle at $turnRateDegS°/s', (circle) => {
    expect(flyManeuvers([APPROACH, [circle, 22]]).isCircling).toBe(true);
  });

  test('starts after half of a climbing circle away from the launch', () => {
    expect(flyManeuvers([LONG_APPROACH, [CIRCLE, 10]]).isCircling).toBe(true);
  });

  test('does not start in half of a sinking circle', () => {
    expect(flyManeuvers([LONG_APPROACH, [{ ...CIRCLE, climbMs: -1 }, 15]]).isCircling).toBe(false);
  });

  test('ends 10 s after a climbing turn that does not complete a circle', () => {
    expect(flyManeuvers([LONG_APPROACH, [CIRCLE, 10], [GLIDE, 10]]).isCircling).toBe(false);
  });

  test('continues through 20 s of straight flight in lift', () => {
    expect(flyManeuvers([THREE_CIRCLES, [STRAIGHT_CLIMB, 20]]).isCircling).toBe(true);
  });

  test('does not start in three quarters of a circle beside the launch', () => {
    expect(flyManeuvers([APPROACH, [CIRCLE, 15]]).isCircling).toBe(false);
  });

  test('ignores figure-eights along a ridge', () => {
    const figureEight = [CIRCLE, LEFT_CIRCLE].flatMap((turn) => [
      [turn, 15],
      [GLIDE, 3],
    ]);

    expect(listCirclingFlags(new Array(10).fill(figureEight).flat())).not.toContain(true);
  });

  test('ignores walking in circles', () => {
    const walk = { ...STAND, airspeedMs: 1.3, turnRateDegS: 18 };

    expect(listCirclingFlags([[walk, 120]])).not.toContain(true);
  });

  test('continues while the pilot flies straight to shift the circle', () => {
    const flags = listCirclingFlags([THREE_CIRCLES, [GLIDE, 6], THREE_CIRCLES]);

    expect(flags.slice(30)).not.toContain(false);
  });

  test('continues when the pilot reverses the turn', () => {
    expect(listCirclingFlags([THREE_CIRCLES, [LEFT_CIRCLE, 60]]).slice(30)).not.toContain(false);
  });

  test('continues in a wind of 80% of the airspeed', () => {
    const flags = listCirclingFlags([[CIRCLE, 200]], { fromDeg: 270, speedMs: 8 });

    expect(flags.slice(40)).not.toContain(false);
  });

  test('ends after 15 s of straight flight', () => {
    expect(flyManeuvers([THREE_CIRCLES, [GLIDE, 15]]).isCircling).toBe(false);
  });

  test('ends with a dropout of a minute', () => {
    const points = simulateManeuvers([[CIRCLE, 121]]);

    expect(replaySoaringStates([...points.slice(0, 60), points[120]]).at(-1).isCircling).toBe(
      false,
    );
  });

  test('is found in a track with a point every 5 s', () => {
    const points = downsamplePoints(simulateManeuvers([THREE_CIRCLES]), 5);

    expect(replaySoaringStates(points).at(-1).isCircling).toBe(true);
  });
});

describe('thermal gain', () => {
  test('counts from the start of the first circle', () => {
    expect(flyManeuvers([APPROACH, THREE_CIRCLES]).thermalGainM).toBeCloseTo(120);
  });

  test('starts again in the next thermal', () => {
    expect(flyManeuvers([THREE_CIRCLES, APPROACH, [CIRCLE, 40]]).thermalGainM).toBeCloseTo(80);
  });

  test('continues after a search of 50 s that loses no height', () => {
    const { thermalGainM } = flyManeuvers([
      APPROACH,
      THREE_CIRCLES,
      [STRAIGHT_CLIMB, 50],
      THREE_CIRCLES,
    ]);

    expect(thermalGainM).toBeCloseTo(120 + 25 + 120);
  });

  test('is null on a glide', () => {
    expect(flyManeuvers([THREE_CIRCLES, APPROACH]).thermalGainM).toBeNull();
  });
});
