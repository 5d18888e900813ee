import { MILLIS_PER_DAY } from '../../config/units';
import { mergeThermalsInSteps } from '../../domain/thermals/thermalSpots';
import { runStepsInSlices } from '../../utils/runSteps';

// A view with more thermals uses the strongest.
const MAX_THERMAL_COUNT = 3000;
const MAX_SPOT_COUNT = 500;

/** Stores each thermal of a recording, so that the day's survive a restart, and maps the logbook's. */
export function createThermals({ platform, live, recorder, thermalRepository }) {
  const { clock } = platform;

  live.addEventListener('thermal', async ({ thermal }) => {
    const { flight } = recorder.store.getState();
    if (flight !== null) {
      await thermalRepository.saveThermal(flight.id, thermal);
    }
  });

  return {
    async startService() {
      const thermals = await thermalRepository.listThermalsSince(clock.getTime() - MILLIS_PER_DAY);
      live.addSample({ type: 'storedThermals', thermals });
    },

    /** Resolves with the spots of `mergeThermalsInSteps` in `bbox`. */
    async listSpots(bbox, time) {
      const thermals = await thermalRepository.listStrongestThermals(bbox, MAX_THERMAL_COUNT);
      const steps = mergeThermalsInSteps(thermals, { time, maxCount: MAX_SPOT_COUNT });
      return runStepsInSlices(steps, clock);
    },
  };
}
