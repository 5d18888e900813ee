const SEED = 20260523;
const QUICK_SHARE = 0.04;
const IS_FULL_RUN = process.env.FAULT_TESTS === 'full';

// Each kill starts the app four times.
export const KILL_TEST_TIMEOUT_MILLIS = IS_FULL_RUN ? 3_600_000 : 120_000;

/** Returns fast-check options: fullRunCount runs under `npm run test:faults`, else a quick share. */
export function getRunOptions(fullRunCount) {
  return {
    seed: SEED,
    numRuns: IS_FULL_RUN ? fullRunCount : Math.ceil(fullRunCount * QUICK_SHARE),
  };
}
