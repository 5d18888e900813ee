import { calculateDistance } from '../geo/sphere';
import { calculateClimbRate } from './averageClimb';
import { calculateHeightChange } from './sampleHistory';
import { NO_TURN, updateTurn } from './turn';

const FULL_CIRCLE_DEG = 360;

// Away from a ridge, this much of a climbing turn starts the circling before its first circle.
const MIN_ENTRY_ANGLE_DEG = 150;
const MIN_ENTRY_CLIMB_MS = 0.1;

// Ridge soaring turns back without completing a circle, again and again at one position and height.
const MIN_REVERSAL_ANGLE_DEG = 120;
const MAX_RIDGE_DISTANCE_M = 500;
const MAX_RIDGE_HEIGHT_CHANGE_M = 60;

// A smaller turn is a course correction.
const MIN_TURN_ANGLE_DEG = 60;

// Circling ends after straightMillis without a turn, or after circleMillis without a full circle.
const ENTRY_TIMEOUTS = { straightMillis: 5000, circleMillis: 20_000 };
const SINKING_TIMEOUTS = { straightMillis: 10_000, circleMillis: 40_000 };
const CLIMBING_TIMEOUTS = { straightMillis: 25_000, circleMillis: 60_000 };

// Circling that starts again within these limits continues the previous climb and its gain.
const MAX_PAUSE_MILLIS = 45_000;
const MAX_PAUSE_LOSS_M = 10;

const NO_CLIMB = { startSample: null, endSample: null, lastTurnTime: null, hasFullCircle: false };

/**
 * `turn` is the current turn. `startSample` and `endSample` are the first and the latest sample of
 * the circling, and null in straight flight. `ridgeSample` is the launch or the last reversal while
 * the glider is near it. `pause` is the `{ startSample, sample }` at which the last circling ended.
 */
export const INITIAL_CIRCLING = { ...NO_CLIMB, turn: NO_TURN, ridgeSample: null, pause: null };

export function isFullCircle(turn) {
  return turn.angleDeg >= FULL_CIRCLE_DEG;
}

export function updateCircling(circling, history) {
  const sample = history.at(-1);
  const turn = updateTurn(circling.turn, history.at(-2), sample);
  const ridgeSample = findRidgeSample(circling, turn, sample);
  const isEntry = !circling.hasFullCircle && ridgeSample === null && isClimbingTurn(turn, sample);
  if (isFullCircle(turn) || isEntry) {
    return {
      startSample: circling.startSample ?? findClimbStart(circling.pause, turn.startSample),
      endSample: turn.endSample,
      lastTurnTime: sample.t,
      hasFullCircle: isFullCircle(turn),
      turn,
      ridgeSample,
      pause: null,
    };
  }
  if (circling.startSample === null) {
    return { ...circling, turn, ridgeSample };
  }
  const lastTurnTime = turn.angleDeg >= MIN_TURN_ANGLE_DEG ? sample.t : circling.lastTurnTime;
  const { straightMillis, circleMillis } = selectTimeouts(circling, sample);
  const continues =
    sample.t - lastTurnTime < straightMillis && sample.t - circling.endSample.t < circleMillis;
  return continues
    ? { ...circling, turn, ridgeSample, lastTurnTime }
    : { ...NO_CLIMB, turn, ridgeSample, pause: createPause(circling, history) };
}

function isClimbingTurn({ angleDeg, startSample }, sample) {
  return (
    angleDeg >= MIN_ENTRY_ANGLE_DEG &&
    (calculateClimbRate(startSample, sample) ?? 0) >= MIN_ENTRY_CLIMB_MS
  );
}

function findRidgeSample(circling, turn, sample) {
  if (circling.hasFullCircle || isFullCircle(turn)) {
    return null;
  }
  const isLaunch = circling === INITIAL_CIRCLING;
  const isReversal =
    turn.direction !== circling.turn.direction && circling.turn.angleDeg >= MIN_REVERSAL_ANGLE_DEG;
  if (isLaunch || isReversal) {
    return sample;
  }
  const { ridgeSample } = circling;
  const isNearRidge =
    ridgeSample !== null &&
    calculateDistance(ridgeSample, sample) <= MAX_RIDGE_DISTANCE_M &&
    Math.abs(calculateHeightChange(ridgeSample, sample) ?? 0) <= MAX_RIDGE_HEIGHT_CHANGE_M;
  return isNearRidge ? ridgeSample : null;
}

/** A pilot who has lost no height since the last circle is still searching this thermal. */
function selectTimeouts({ hasFullCircle, endSample }, sample) {
  if (!hasFullCircle) {
    return ENTRY_TIMEOUTS;
  }
  const heightChangeM = calculateHeightChange(endSample, sample);
  return heightChangeM !== null && heightChangeM >= 0 ? CLIMBING_TIMEOUTS : SINKING_TIMEOUTS;
}

/** The pause starts at the last sample of the circling, which precedes any dropout that ended it. */
function createPause({ startSample }, history) {
  return { startSample, sample: history.at(-2) };
}

function findClimbStart(pause, turnStartSample) {
  const isSameClimb =
    pause !== null &&
    turnStartSample.t - pause.sample.t <= MAX_PAUSE_MILLIS &&
    (calculateHeightChange(pause.sample, turnStartSample) ?? 0) >= -MAX_PAUSE_LOSS_M;
  return isSameClimb ? pause.startSample : turnStartSample;
}
