import { minIndex } from 'd3-array';
import { MILLIS_PER_MINUTE, MILLIS_PER_SECOND } from '../../config/units';
import { filterInSteps } from '../../utils/mapInSteps';
import { isDropout, isLongDropout } from './dropout';
import { calculateMaxStep } from './jumpRules';

// The filter divides samples into runs without a jump or dropout. The plausible runs are the sequence
// with the highest score: their duration in seconds, less a penalty for each jump between them.
// A live sample is judged by the runs so far, and a stored one by those after it too.

const SPEED_SMOOTHING_FRACTION = 0.3;
const MIN_SPEED_INTERVAL_MILLIS = 500;

// A run that ended in another jump was more likely an excursion than a correction of the receiver.
const ENDED_RUN_PENALTY_FACTOR = 10;

const MAX_PREDECESSOR_COUNT = 32;
const SAMPLES_PER_STEP = 500;

const MIN_ESTABLISHED_WEIGHT_S = 30;
const MAX_LIVE_RUN_COUNT = 8;
const MAX_LIVE_RUN_AGE_MILLIS = 30 * MILLIS_PER_MINUTE;

/** `isPlausible` and `hasJumped` describe the newest sample. */
export const EMPTY_JUMP_FILTER = { runs: [], isPlausible: true, hasJumped: false };

function createRun(sample, speedMs, hasJumped) {
  return { first: sample, anchor: sample, endTime: sample.t, speedMs, weightS: 1, hasJumped };
}

function smoothSpeed(speedMs, distanceM, intervalMillis) {
  const spanMillis =
    intervalMillis > MIN_SPEED_INTERVAL_MILLIS ? intervalMillis : MIN_SPEED_INTERVAL_MILLIS;
  const stepSpeedMs = (distanceM * MILLIS_PER_SECOND) / spanMillis;
  return speedMs === null
    ? stepSpeedMs
    : speedMs + (stepSpeedMs - speedMs) * SPEED_SMOOTHING_FRACTION;
}

/** The estimate rises with each jump, so that the limit catches up with an aircraft that accelerates. */
function estimateSpeedAfterJump({ speedMs, hasJumped }, rule, distanceM, intervalMillis) {
  if (speedMs !== null) {
    return smoothSpeed(speedMs, calculateMaxStep(rule, intervalMillis, speedMs), intervalMillis);
  }
  // One fast step at the start is a poor first fix, and a second one is the speed of an aircraft.
  return hasJumped ? Math.min(smoothSpeed(null, distanceM, intervalMillis), rule.maxLimitMs) : null;
}

/** Extends the last of `runs` by `sample`, in place, or adds a run for it. */
function appendSample(runs, sample, rule) {
  if (runs.length === 0) {
    runs.push(createRun(sample, null, false));
    return;
  }
  const run = runs[runs.length - 1];
  const distanceM = rule.measureDistance(run.anchor, sample);
  const intervalMillis = sample.t - run.anchor.t;
  if (
    distanceM > rule.toleranceM &&
    distanceM > calculateMaxStep(rule, intervalMillis, run.speedMs ?? 0)
  ) {
    runs.push(
      createRun(sample, estimateSpeedAfterJump(run, rule, distanceM, intervalMillis), true),
    );
    return;
  }
  const speedMs = smoothSpeed(run.speedMs, distanceM, intervalMillis);
  if (distanceM > 0 && isDropout(intervalMillis)) {
    runs.push(createRun(sample, speedMs, false));
    return;
  }
  const addedS = (sample.t - run.endTime) / MILLIS_PER_SECOND;
  run.weightS += distanceM > 0 ? addedS : addedS * rule.repeatedValueWeight;
  run.anchor = rule.updateAnchor(run.anchor, sample, distanceM);
  run.endTime = sample.t;
  run.speedMs = speedMs;
}

function calculatePenalty(earlierRun, laterRun, rule) {
  const intervalMillis = laterRun.first.t - earlierRun.anchor.t;
  const maxStepM = calculateMaxStep(rule, intervalMillis, earlierRun.speedMs ?? laterRun.speedMs);
  const distanceM = rule.measureDistance(earlierRun.anchor, laterRun.first);
  return distanceM > maxStepM ? (distanceM - maxStepM) / rule.relocationSpeedMs + 1 : 0;
}

function calculateStoredScore(previousScore, run) {
  return previousScore + run.weightS;
}

function calculateLiveScore(previousScore, { weightS, hasJumped }, rule) {
  const isEstablished = !hasJumped && weightS >= MIN_ESTABLISHED_WEIGHT_S;
  const score = previousScore + weightS * (isEstablished ? rule.liveAdvantage : 1);
  return Math.min(score, rule.maxLiveWeightS);
}

/** Returns the plausible runs in order. Of two sequences with the same score, the later one wins. */
function selectPlausibleRuns(runs, rule, calculateScore) {
  if (!runs.some((run) => run.hasJumped)) {
    return runs;
  }
  const sequences = [];
  let bestSequence = null;
  for (const run of runs) {
    const penaltyFactor = run === runs.at(-1) ? 1 : ENDED_RUN_PENALTY_FACTOR;
    let previous = null;
    let previousScore = 0;
    const recentSequences = sequences.slice(-MAX_PREDECESSOR_COUNT);
    for (const candidate of bestSequence ? [bestSequence, ...recentSequences] : []) {
      const score = candidate.score - penaltyFactor * calculatePenalty(candidate.run, run, rule);
      if (score >= previousScore) {
        previous = candidate;
        previousScore = score;
      }
    }
    const sequence = { run, previous, score: calculateScore(previousScore, run, rule) };
    sequences.push(sequence);
    if (bestSequence === null || sequence.score >= bestSequence.score) {
      bestSequence = sequence;
    }
  }
  const plausibleRuns = [];
  for (let sequence = bestSequence; sequence !== null; sequence = sequence.previous) {
    plausibleRuns.push(sequence.run);
  }
  return plausibleRuns.reverse();
}

/** The last of the returned runs is a copy, which `appendSample` can modify. */
function listRecentRuns(runs, time) {
  const lastRun = runs[runs.length - 1];
  if (lastRun === undefined || time < lastRun.endTime || isLongDropout(time - lastRun.endTime)) {
    return [];
  }
  const recentRuns = runs.filter(
    (run) => run !== lastRun && time - run.endTime <= MAX_LIVE_RUN_AGE_MILLIS,
  );
  recentRuns.push({ ...lastRun });
  return recentRuns;
}

/** Returns the filter after a live sample, at a cost that does not grow with the flight. */
export function updateJumpFilter(filter, sample, rule) {
  const runs = listRecentRuns(filter.runs, sample.t);
  appendSample(runs, sample, rule);
  const run = runs[runs.length - 1];
  if (runs.length === 1) {
    return { runs, isPlausible: true, hasJumped: false };
  }
  const lastPlausibleRun = selectPlausibleRuns(runs, rule, calculateLiveScore).at(-1);
  if (runs.length > MAX_LIVE_RUN_COUNT) {
    // The run that later samples will return to must outlast any number of short ones.
    const olderRuns = runs.slice(0, -2);
    const getPriority = (olderRun) => (olderRun === lastPlausibleRun ? Infinity : olderRun.weightS);
    runs.splice(minIndex(olderRuns, getPriority), 1);
  }
  return {
    runs,
    isPlausible: lastPlausibleRun === run,
    hasJumped: run.hasJumped && run.first === sample,
  };
}

/**
 * A generator for `runSteps` that returns the plausible ones of `samples`, which are in time order;
 * the same array if all are.
 */
export function* selectPlausibleSamples(samples, rule) {
  const runs = [];
  for (let startIndex = 0; startIndex < samples.length; startIndex += SAMPLES_PER_STEP) {
    samples
      .slice(startIndex, startIndex + SAMPLES_PER_STEP)
      .forEach((sample) => appendSample(runs, sample, rule));
    yield;
  }
  const plausibleRuns = selectPlausibleRuns(runs, rule, calculateStoredScore);
  if (plausibleRuns.length === runs.length) {
    return samples;
  }
  let runIndex = 0;
  return yield* filterInSteps(samples, ({ t }) => {
    while (t > plausibleRuns[runIndex]?.endTime) {
      runIndex += 1;
    }
    return t >= plausibleRuns[runIndex]?.first.t;
  });
}
