import { calculateDestination } from '../../../src/domain/geo/sphere';
import { calculateArrival } from '../../../src/domain/glide/arrival';
import { TEST_START_TIME } from '../../fakes/createFakeClock';
import { createFlightSimulator } from '../../simulator/createFlightSimulator';
import { createRandom } from '../../simulator/random.mjs';
import { LAUNCH_POSITION } from '../../support/fixes';
import { listLiveStates, listPointSamples } from '../../support/liveState';

const GLIDE_COUNT = 20;
const MAX_WIND_SPEED_MS = 25 / 3.6;

// The pipeline sees only the end of the climb, which is harder than a whole flight.
const OBSERVED_FIX_COUNT = 90;

/** Returns the fixes of the first climb, and the true end of the glide after it. */
function simulateGlide(options) {
  const simulator = createFlightSimulator(options);
  const fixes = [];
  let truth = null;
  while (simulator.getThermals().length < 2) {
    const sample = simulator.advanceStep();
    truth = sample.truth;
    if (sample.fix !== null && truth.phase === 'circling' && simulator.getThermals().length === 1) {
      fixes.push({ ...sample.fix, t: TEST_START_TIME + truth.timeS * 1000 });
    }
  }
  return { fixes: fixes.slice(-OBSERVED_FIX_COUNT), end: truth };
}

/** Returns the arrival height that was shown for the very point at which the glider arrived. */
function measureError(seed, windAngleDeg) {
  const courseDeg = 360 * createRandom(seed)();
  const { fixes, end } = simulateGlide({
    seed,
    wind: { fromDeg: courseDeg + windAngleDeg, speedMs: (MAX_WIND_SPEED_MS * seed) / GLIDE_COUNT },
    turnpoints: [calculateDestination(LAUNCH_POSITION, courseDeg, 100_000)],
  });
  const { glide } = listLiveStates(fixes.flatMap(listPointSamples)).at(-1);
  return calculateArrival(glide, { ...end, elevationM: end.altitudeM }).heightM;
}

test.each([
  ['headwind', 0],
  ['crosswind', 90],
  ['tailwind', 180],
])('in a %s up to 25 km/h, 95 of 100 glides arrive as shown or higher', (_, windAngleDeg) => {
  const seeds = Array.from({ length: GLIDE_COUNT }, (__, index) => index + 1);

  const errorsM = seeds.map((seed) => measureError(seed, windAngleDeg));

  expect(errorsM.filter((errorM) => errorM !== null && errorM <= 0).length).toBeGreaterThanOrEqual(
    0.95 * GLIDE_COUNT,
  );
});
