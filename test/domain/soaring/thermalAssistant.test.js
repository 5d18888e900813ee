import { frameThermalTrail } from '../../../src/domain/soaring/thermalTrail';
import { CIRCLE, GLIDE, simulateManeuvers } from '../../simulator/simulateManeuvers';
import { flyManeuvers, replaySoaringStates } from '../../support/soaring';

// 10 m/s for 20 s.
const CIRCLE_RADIUS_M = 200 / (2 * Math.PI);

test('circles that drift with the wind lie on one circle around an even core', () => {
  const { thermalTrail, thermalCore } = flyManeuvers([[CIRCLE, 80]], { fromDeg: 270, speedMs: 5 });

  const errorsM = thermalTrail.map(({ x, y }) =>
    Math.abs(Math.hypot(x - thermalCore.x, y - thermalCore.y) - CIRCLE_RADIUS_M),
  );
  expect(Math.max(...errorsM)).toBeLessThan(3);
});

test('the newest reading lies 1.5 s behind the glider', () => {
  const { x, y } = flyManeuvers([[CIRCLE, 80]]).thermalTrail.at(-1);

  expect(Math.hypot(x, y)).toBeCloseTo(15, 0);
});

test('the trail leaves out the glide into the thermal', () => {
  const { thermalTrail } = flyManeuvers([
    [GLIDE, 60],
    [CIRCLE, 25],
  ]);

  expect(thermalTrail[0].ageS).toBeLessThanOrEqual(25);
});

test('there is no core while the glider sinks all around the circle', () => {
  expect(flyManeuvers([[{ ...CIRCLE, climbMs: -1 }, 80]]).thermalCore).toBeNull();
});

test('there is no core without a vario', () => {
  const points = simulateManeuvers([[CIRCLE, 80]]).map((point) => ({ ...point, varioMs: null }));

  expect(replaySoaringStates(points).at(-1).thermalCore).toBeNull();
});

test('the frame contains the trail and the glider', () => {
  expect(frameThermalTrail([{ x: 120, y: 160 }])).toEqual({
    center: { x: 60, y: 80 },
    radiusM: 100,
  });
});
