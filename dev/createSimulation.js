import { parseIgc } from '../src/formats/igc/parseIgc';
import {
  createFlightSimulator,
  STEP_MILLIS,
  STEPS_PER_SECOND,
} from '../test/simulator/createFlightSimulator';
import { createTrackReplay, EMPTY_SAMPLE } from '../test/simulator/createTrackReplay';
import { FEATURES } from './features';
import { readSampleFile } from './tileHost';

export const REPLAY_FILE_NAME = 'flight.igc';

const BACKGROUND_BATCH_SIZE = 10;
// Sliced jobs run only between batches of steps. Each pause also costs a frame of the map.
const MAX_BATCH_STEP_COUNT = 60 * STEPS_PER_SECOND;

async function createSampleSource(options) {
  if (options.scenario === 'none') {
    return { advanceStep: () => EMPTY_SAMPLE };
  }
  if (options.scenario === 'replay') {
    const text = new TextDecoder().decode(await readSampleFile(REPLAY_FILE_NAME));
    return createTrackReplay(parseIgc(text).points);
  }
  return createFlightSimulator(options);
}

/** Advances the fake clock and feeds the fake sensors from the selected scenario. */
export function createSimulation(platform, conditions) {
  const { appState, barometer, clock, location } = platform;
  const pendingFixes = [];
  let source = null;
  let progress = null;
  let truth = null;

  function advanceStep() {
    clock.advanceTime(STEP_MILLIS);
    progress.stepCount += 1;
    const t = clock.getTime();
    const sample = source.advanceStep();
    const fix = sample.fix && { t, ...sample.fix };
    truth = sample.truth;
    if (conditions.hasBarometer && sample.pressureHpa !== null) {
      barometer.emitPressure(sample.pressureHpa);
    }
    for (const feature of Object.values(FEATURES)) {
      feature.onSimulatorSample?.(platform, { ...sample, t, fix });
    }
    if (conditions.hasSignal && fix !== null) {
      pendingFixes.push(fix);
    }
  }

  /** Awaits only the delivery of fixes, so React renders once per fix and not per pressure sample. */
  async function advanceSteps(stepCount) {
    for (let index = 0; index < stepCount; index += 1) {
      advanceStep();
      if (pendingFixes.length >= (appState.isActive() ? 1 : BACKGROUND_BATCH_SIZE)) {
        await location.emitFixes(pendingFixes.splice(0));
      }
    }
  }

  /** Resolves when durationS has been simulated, its fixes are stored and the sliced jobs have ended. */
  async function advanceTime(durationS) {
    let remainingStepCount = Math.round(durationS * STEPS_PER_SECOND);
    while (remainingStepCount > 0) {
      await advanceSteps(Math.min(remainingStepCount, MAX_BATCH_STEP_COUNT));
      await clock.waitForSlicedJobs();
      remainingStepCount -= MAX_BATCH_STEP_COUNT;
    }
  }

  return {
    /** Starts `scenario`, skipping its first stepCount steps. Other options go to the simulator. */
    async startScenario({ stepCount = 0, ...options }) {
      source = await createSampleSource(options);
      progress = { ...options, stepCount };
      for (let index = 0; index < stepCount; index += 1) {
        source.advanceStep();
      }
    },

    /** Runs at `conditions.speed` simulated seconds per second, for as long as the page is open. */
    async runContinuously() {
      while (true) {
        const interval = new Promise((resolve) => setTimeout(resolve, STEP_MILLIS));
        await advanceSteps(conditions.speed);
        await interval;
      }
    },

    advanceTime,
    startLanding: () => source.startLanding?.(),
    getTruth: () => truth,
    /** Returns the options with which `startScenario` continues from the current step. */
    getProgress: () => progress,
  };
}
