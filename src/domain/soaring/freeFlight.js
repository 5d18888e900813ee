import { extent, max } from 'd3-array';
import { MILLIS_PER_SECOND } from '../../config/units';
import { calculateClimbRate } from './averageClimb';
import { selectWindow } from './sampleHistory';

const WINDOW_MILLIS = 30_000;

// Terrain data is off by tens of meters on a slope. The highest cable cars hang 440 m above a valley.
const MAX_GROUND_HEIGHT_M = 30;
const MAX_ROAD_HEIGHT_M = 100;
const MAX_CABLE_HEIGHT_M = 450;

const MAX_CABLE_SPEED_MS = 13;
const MAX_CABLE_DEVIATION_M = 25;
const MAX_CABLE_GRADIENT = 1.2;

const MAX_ROAD_SPEED_MS = 70;
const MAX_ROAD_GRADIENT = 0.22;
const MAX_ROAD_CLIMB_MS = 3;

// Slower changes of altitude can be GPS noise.
const MIN_VERTICAL_SPEED_MS = 0.7;
const MIN_CIRCLING_CLIMB_MS = 0.3;

// A wing leaves its launch at a steady speed, steeper than most roads and flatter than a cable.
const LAUNCH_GLIDE_MILLIS = 60_000;
const MIN_GLIDE_SPEED_MS = 7;
const MAX_GLIDE_SPEED_MS = 17;
const MIN_GLIDE_GRADIENT = 0.095;
const MAX_GLIDE_GRADIENT = 0.2;
const MAX_GLIDE_SPEED_RATIO = 1.5;

/** Returns the greatest distance of a sample from the straight line between the first and the last. */
function measureDeviation(samples) {
  const origin = samples[0].position;
  const chordX = samples.at(-1).position.x - origin.x;
  const chordY = samples.at(-1).position.y - origin.y;
  const chordM = Math.max(Math.hypot(chordX, chordY), 1);
  return max(samples, ({ position: { x, y } }) =>
    Math.abs(((x - origin.x) * chordY - (y - origin.y) * chordX) / chordM),
  );
}

function measureMotion(samples) {
  const first = samples[0];
  const last = samples.at(-1);
  const durationS = (last.t - first.t) / MILLIS_PER_SECOND;
  const speedMs = (last.pathLengthM - first.pathLengthM) / durationS;
  const climbMs = calculateClimbRate(first, last) ?? 0;
  const isVertical = Math.abs(climbMs) >= MIN_VERTICAL_SPEED_MS;
  return { speedMs, climbMs, gradient: isVertical ? Math.abs(climbMs) / speedMs : 0 };
}

function couldBeCableCar(samples, { speedMs, gradient }, heightM) {
  return (
    (heightM ?? 0) <= MAX_CABLE_HEIGHT_M &&
    speedMs <= MAX_CABLE_SPEED_MS &&
    gradient <= MAX_CABLE_GRADIENT &&
    measureDeviation(samples) <= MAX_CABLE_DEVIATION_M
  );
}

function couldBeCar({ speedMs, climbMs, gradient }, heightM) {
  return (
    (heightM ?? 0) <= MAX_ROAD_HEIGHT_M &&
    speedMs <= MAX_ROAD_SPEED_MS &&
    gradient <= MAX_ROAD_GRADIENT &&
    Math.abs(climbMs) <= MAX_ROAD_CLIMB_MS
  );
}

function isLaunchGlide(samples, { speedMs, climbMs, gradient }, startTime) {
  const [minSpeedMs, maxSpeedMs] = extent(samples, (sample) => sample.speedMs);
  return (
    samples.at(-1).t - startTime <= LAUNCH_GLIDE_MILLIS &&
    climbMs < 0 &&
    speedMs >= MIN_GLIDE_SPEED_MS &&
    speedMs <= MAX_GLIDE_SPEED_MS &&
    gradient >= MIN_GLIDE_GRADIENT &&
    gradient <= MAX_GLIDE_GRADIENT &&
    maxSpeedMs <= MAX_GLIDE_SPEED_RATIO * minSpeedMs
  );
}

/**
 * True if the last 30 s of an airborne `motion` cannot be a ride in a car or a cable car.
 * heightM is the height above the terrain, or null if it is unknown. This is not the negation of
 * `isGroundVehicle`, which needs a period's end: motion that both a wing and a vehicle explain must
 * neither start a recording nor remove a stored flight, so both return false for it.
 */
export function isFreeFlight({ history, phase, isCircling }, heightM) {
  const samples = selectWindow(history, WINDOW_MILLIS).filter(({ t }) => t >= phase.changedAt);
  // Across a dropout, such as a tunnel, the path is unknown.
  if (samples.length < 2 || samples.at(-1).t - samples[0].t > 2 * WINDOW_MILLIS) {
    return false;
  }
  const motion = measureMotion(samples);
  if (heightM !== null && heightM <= MAX_GROUND_HEIGHT_M) {
    return false;
  }
  return (
    (isCircling && motion.climbMs >= MIN_CIRCLING_CLIMB_MS) ||
    isLaunchGlide(samples, motion, phase.changedAt) ||
    (!couldBeCar(motion, heightM) && !couldBeCableCar(samples, motion, heightM))
  );
}
