import { median, range, sum } from 'd3-array';
import { projectToPlane } from '../../../src/domain/geo/localPlane';
import { getThermalPlot } from '../../../src/domain/soaring/soaringState';
import { simulateThermal } from '../../simulator/simulateThermal';
import { LAUNCH_POSITION } from '../../support/fixes';
import { listLiveStates } from '../../support/liveState';

// The constants of the estimators were chosen on the seeds from 10,000 on.
const SEEDS = range(1, 201);

/** Returns the thermal's ground truth and the live state at each fix. */
function flyThermal(seed, circleCount) {
  const { samples, ...truth } = simulateThermal({ seed, circleCount });
  return { ...truth, states: listLiveStates(samples) };
}

function measureError(estimate, expected) {
  return estimate ? Math.hypot(estimate.x - expected.x, estimate.y - expected.y) : Infinity;
}

function locateEstimatedCore(states) {
  const {
    flightState: { fix },
    soaring,
  } = states.at(-1);
  const { x, y } = projectToPlane(LAUNCH_POSITION, fix);
  const core = soaring.isCircling ? getThermalPlot(soaring).core : null;
  return core && { x: x + core.x, y: y + core.y };
}

/** The centroid of the last 60 drifted fixes, weighted by climb × exp(−age^1.5 / 300). */
function locateXcsoarCore(states) {
  const {
    flightState: { now },
    soaring,
  } = states.at(-1);
  const drift = soaring.wind.velocity;
  const terms = states.slice(-60).map(({ flightState: { fix, varioMs } }) => {
    const ageS = (now - fix.t) / 1000;
    const { x, y } = projectToPlane(LAUNCH_POSITION, fix);
    const weight = Math.max(-0.1, varioMs ?? 0) * Math.exp(-(ageS ** 1.5) / 300);
    return { weight, x: weight * (x + drift.x * ageS), y: weight * (y + drift.y * ageS) };
  });
  const [weight, x, y] = ['weight', 'x', 'y'].map((name) => sum(terms, (term) => term[name]));
  return weight > 0 ? { x: x / weight, y: y / weight } : null;
}

function measureMedianCoreError(thermals, locateCore) {
  return median(thermals, ({ states, core }) => measureError(locateCore(states), core));
}

test('the wind is within 2.5 km/h after two circles in 90% of the thermals', () => {
  const errorsKmh = SEEDS.map((seed) => flyThermal(seed, 2)).map(
    ({ states, wind }) => 3.6 * measureError(states.at(-1).soaring.wind?.velocity, wind),
  );

  expect(errorsKmh.filter((errorKmh) => errorKmh <= 2.5).length).toBeGreaterThanOrEqual(180);
});

describe('the median error of the core after three circles', () => {
  const thermals = SEEDS.map((seed) => flyThermal(seed, 3));

  test('is under 15 m', () => {
    expect(measureMedianCoreError(thermals, locateEstimatedCore)).toBeLessThan(15);
  });

  test("is at most 0.75 of that of XCSoar's weighting", () => {
    const errorM = measureMedianCoreError(thermals, locateEstimatedCore);

    expect(errorM / measureMedianCoreError(thermals, locateXcsoarCore)).toBeLessThanOrEqual(0.75);
  });
});
