import { getThermalPlot } from '../../../src/domain/soaring/soaringState';
import { frameThermalTrail } from '../../../src/domain/soaring/thermalTrail';
import { CIRCLE, GLIDE, simulateManeuvers } from '../../simulator/simulateManeuvers';
import { flyManeuvers, replaySoaringStates } from '../../support/soaring';

// 10 m/s for 20 s.
const CIRCLE_RADIUS_M = 200 / (2 * Math.PI);

const plotThermal = (maneuvers, wind) => getThermalPlot(flyManeuvers(maneuvers, wind));

test('circles that drift with the wind lie on one circle around an even core', () => {
  const { trail, core } = plotThermal([[CIRCLE, 80]], { fromDeg: 270, speedMs: 5 });

  const errorsM = trail.map(({ x, y }) =>
    Math.abs(Math.hypot(x - core.x, y - core.y) - CIRCLE_RADIUS_M),
  );
  expect(Math.max(...errorsM)).toBeLessThan(3);
});

test('the newest reading lies 1.5 s behind the glider', () => {
  const { x, y } = plotThermal([[CIRCLE, 80]]).trail.at(-1);

  expect(Math.hypot(x, y)).toBeCloseTo(15, 0);
});

test('the trail leaves out the glide into the thermal', () => {
  const { trail } = plotThermal([
    [GLIDE, 60],
    [CIRCLE, 25],
  ]);

  expect(trail[0].ageS).toBeLessThanOrEqual(25);
});

test('there is no core while the glider sinks all around the circle', () => {
  expect(plotThermal([[{ ...CIRCLE, climbMs: -1 }, 80]]).core).toBeNull();
});

test('there is no core without a vario', () => {
  const points = simulateManeuvers([[CIRCLE, 80]]).map((point) => ({ ...point, varioMs: null }));

  expect(getThermalPlot(replaySoaringStates(points).at(-1)).core).toBeNull();
});

test('the frame contains the trail and the glider', () => {
  expect(frameThermalTrail([{ x: 120, y: 160 }])).toEqual({
    center: { x: 60, y: 80 },
    radiusM: 100,
  });
});
