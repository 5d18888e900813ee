import { calculateBarometricAltitude } from '../../src/domain/instruments/atmosphere';
import { createTrackPoint } from '../../src/domain/track/trackPoint';
import { TEST_START_TIME } from '../fakes/createFakeClock';
import { createFlightSimulator, STEP_MILLIS, STEPS_PER_SECOND } from './createFlightSimulator';

/**
 * Runs the simulator for durationS and returns its 5 Hz `samples`, the 1 Hz track `points` in their
 * stored form, and the `thermals`. The descent to land begins at landingTimeS.
 */
export function simulateFlight({
  durationS,
  landingTimeS = null,
  startTime = TEST_START_TIME,
  ...simulatorOptions
}) {
  const simulator = createFlightSimulator(simulatorOptions);
  const samples = Array.from({ length: durationS * STEPS_PER_SECOND }, (_, index) => {
    const t = startTime + (index + 1) * STEP_MILLIS;
    const { fix, pressureHpa, truth } = simulator.advanceStep();
    if (truth.timeS === landingTimeS) {
      simulator.startLanding();
    }
    return { t, fix: fix && { t, ...fix }, pressureHpa, truth };
  });
  const points = samples
    .filter(({ fix }) => fix !== null)
    .map(({ fix, pressureHpa, truth }) =>
      createTrackPoint(fix, {
        baroAltM: calculateBarometricAltitude(pressureHpa, simulatorOptions.qnhHpa),
        pressureHpa,
        varioMs: truth.verticalSpeedMs,
      }),
    );
  return { samples, points, thermals: simulator.getThermals() };
}
