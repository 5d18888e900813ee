import { CIRCLE, GLIDE, simulateManeuvers, STAND } from '../../simulator/simulateManeuvers';
import { flyManeuvers, replaySoaringStates } from '../../support/soaring';

describe('glide ratio', () => {
  test('is the ground distance per height lost', () => {
    expect(flyManeuvers([[GLIDE, 60]]).glideRatio).toBeCloseTo(8);
  });

  test('shows a strong headwind', () => {
    expect(flyManeuvers([[GLIDE, 60]], { fromDeg: 0, speedMs: 7.5 }).glideRatio).toBeCloseTo(2);
  });

  test('leaves out the thermal before the glide', () => {
    expect(
      flyManeuvers([
        [CIRCLE, 60],
        [GLIDE, 20],
      ]).glideRatio,
    ).toBeCloseTo(8);
  });

  test.each([
    ['in a climb', { ...GLIDE, climbMs: 0.5 }],
    ['above 200', { ...GLIDE, climbMs: -0.04 }],
    ['while circling down', { ...CIRCLE, climbMs: -2 }],
    ['while walking downhill', { ...STAND, airspeedMs: 1.3, climbMs: -0.3 }],
  ])('is null %s', (_description, maneuver) => {
    expect(flyManeuvers([[maneuver, 60]]).glideRatio).toBeNull();
  });

  test('is null right after a long dropout', () => {
    const points = simulateManeuvers([[GLIDE, 300]]);

    expect(replaySoaringStates([...points.slice(0, 60), points[299]]).at(-1).glideRatio).toBeNull();
  });
});
