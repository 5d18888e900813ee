const SEED = 20260523;
const QUICK_SHARE = 0.04;

/** Returns fast-check options: fullRunCount runs under `npm run test:faults`, else a quick share. */
export function getRunOptions(fullRunCount) {
  const isFull = process.env.FAULT_TESTS === 'full';
  return { seed: SEED, numRuns: isFull ? fullRunCount : Math.ceil(fullRunCount * QUICK_SHARE) };
}
