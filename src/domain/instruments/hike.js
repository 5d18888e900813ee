import { MILLIS_PER_MINUTE, MILLIS_PER_SECOND } from '../../config/units';
import { calculateDistance } from '../geo/sphere';
import { calculateClimbRate } from '../soaring/averageClimb';
import { updateContinuousHeight } from '../soaring/continuousHeight';
import { selectWindow } from '../soaring/sampleHistory';

const SAMPLE_INTERVAL_MILLIS = 15_000;

// Nobody on foot sustains more. The vertical limit excludes a cable car.
const MAX_WALKING_SPEED_MS = 4.5;
const MAX_WALKING_CLIMB_MS = 0.8;

// Walking about the launch is no hike.
const MIN_HIKE_DISTANCE_M = 120;

// Smaller changes, and those of someone who stands still, are noise that would add up.
const MIN_HEIGHT_CHANGE_M = 5;
const MIN_ASCENT_DISTANCE_M = 5;

const RATE_WINDOW_MILLIS = 5 * MILLIS_PER_MINUTE;
const MIN_RATE_SPAN_MILLIS = MILLIS_PER_MINUTE;

/**
 * `ascentM` is the height climbed on foot, and `climbMs` the mean of the last five minutes of walking.
 * While `isOnFoot`, the walk began at `walkStart`.
 */
export const INITIAL_HIKE = {
  isOnFoot: false,
  ascentM: 0,
  climbMs: null,
  walkStart: null,
  ascentReference: null,
  samples: [],
  height: null,
};

function isWalking(previous, sample) {
  const intervalS = (sample.t - previous.t) / MILLIS_PER_SECOND;
  const speedMs = Math.max(calculateDistance(previous, sample) / intervalS, sample.speedMs ?? 0);
  const climbMs = calculateClimbRate(previous, sample) ?? 0;
  return speedMs <= MAX_WALKING_SPEED_MS && climbMs <= MAX_WALKING_CLIMB_MS;
}

function addAscent({ ascentM, ascentReference }, sample) {
  if (ascentReference.heightM === null) {
    return { ascentM, ascentReference: sample };
  }
  const changeM = (sample.heightM ?? ascentReference.heightM) - ascentReference.heightM;
  if (Math.abs(changeM) < MIN_HEIGHT_CHANGE_M) {
    return { ascentM, ascentReference };
  }
  const hasMoved = calculateDistance(ascentReference, sample) >= MIN_ASCENT_DISTANCE_M;
  return { ascentM: ascentM + (hasMoved ? Math.max(changeM, 0) : 0), ascentReference: sample };
}

/** Returns whether `updateHike` uses a fix of time `t`. */
export function isHikeSampleDue({ samples }, t) {
  return samples.length === 0 || Math.abs(t - samples.at(-1).t) >= SAMPLE_INTERVAL_MILLIS;
}

/** `reading` is `{ fix, pressureHpa, pressureSource }`, as in the flight state. */
export function updateHike(hike, reading, isInFlight) {
  const { t, lat, lon, speedMs } = reading.fix;
  const height = updateContinuousHeight(hike.height, reading);
  const sample = { t, lat, lon, speedMs, heightM: height?.t === t ? height.heightM : null };
  const previous = hike.samples.at(-1);
  if (isInFlight || !previous || t < previous.t || !isWalking(previous, sample)) {
    const start = { walkStart: sample, ascentReference: sample, samples: [sample], height };
    return { ...INITIAL_HIKE, ...start, ascentM: hike.ascentM };
  }
  const samples = selectWindow(hike.samples.concat(sample), RATE_WINDOW_MILLIS);
  const hasRate = t - samples[0].t >= MIN_RATE_SPAN_MILLIS;
  return {
    ...addAscent(hike, sample),
    isOnFoot: hike.isOnFoot || calculateDistance(hike.walkStart, sample) >= MIN_HIKE_DISTANCE_M,
    climbMs: hasRate ? calculateClimbRate(samples[0], sample) : null,
    walkStart: hike.walkStart,
    samples,
    height,
  };
}

/** A generator for `runSteps` that returns the hike of stored track points. */
export function* replayHikeInSteps(points) {
  let hike = INITIAL_HIKE;
  for (const fix of points) {
    if (isHikeSampleDue(hike, fix.t)) {
      hike = updateHike(hike, { fix, pressureHpa: fix.pressureHpa, pressureSource: null }, false);
      yield;
    }
  }
  return hike;
}
