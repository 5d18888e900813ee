import { sum } from 'd3-array';
import { MILLIS_PER_SECOND } from '../../config/units';
import { calculateDistance, calculatePathLength } from '../geo/sphere';
import { listTrackSamples, selectTimeRange } from '../legs/trackSamples';
import { measureHeightLoss } from './groundVehicle';

// Longer than a circle, so that a search for lift adds little distance.
const CHORD_MILLIS = 30_000;

const MIN_GLIDE_DISTANCE_M = 500;

// Displacement over distance. Below it the pilot was soaring a ridge, not going somewhere.
const MIN_STRAIGHTNESS = 0.3;

// A smaller loss is within the altitude's error, and would give a ratio in the hundreds.
const MIN_HEIGHT_LOSS_M = 10;

function describeGlide(points, range) {
  const samples = listTrackSamples(selectTimeRange(points, range), CHORD_MILLIS);
  const distanceM = calculatePathLength(samples);
  if (
    distanceM < MIN_GLIDE_DISTANCE_M ||
    calculateDistance(samples[0], samples.at(-1)) < MIN_STRAIGHTNESS * distanceM
  ) {
    return null;
  }
  const durationMillis = samples.at(-1).t - samples[0].t;
  const lossM = measureHeightLoss(samples);
  return {
    startTime: samples[0].t,
    durationMillis,
    distanceM,
    lossM,
    ratio: lossM >= MIN_HEIGHT_LOSS_M ? distanceM / lossM : null,
    speedMs: (distanceM * MILLIS_PER_SECOND) / durationMillis,
  };
}

/**
 * Returns the glides between the takeoff, the thermals and the landing of one flight leg, as
 * `{ startTime, durationMillis, distanceM, lossM, ratio, speedMs }`. ratio is null without a loss.
 */
export function listGlides(points, leg, thermals) {
  const startTimes = [
    leg.startTime,
    ...thermals.map(({ startTime, durationMillis }) => startTime + durationMillis),
  ];
  return startTimes
    .map((startTime, index) =>
      describeGlide(points, { startTime, endTime: thermals[index]?.startTime ?? leg.endTime }),
    )
    .filter((glide) => glide !== null);
}

/** Returns the totals and averages over a flight's thermals and glides. An average of none is null. */
export function summarizeClimbsAndGlides({ thermals, glides }) {
  const divideOrNull = (dividend, divisor) => (divisor > 0 ? dividend / divisor : null);
  const gainM = sum(thermals, (thermal) => thermal.gainM);
  const circlingMillis = sum(thermals, (thermal) => thermal.durationMillis);
  const glideDistanceM = sum(glides, (glide) => glide.distanceM);
  const glideMillis = sum(glides, (glide) => glide.durationMillis);
  const lossM = sum(glides, (glide) => glide.lossM);
  return {
    gainM,
    circlingMillis,
    averageClimbMs: divideOrNull(gainM * MILLIS_PER_SECOND, circlingMillis),
    glideDistanceM,
    glideRatio: lossM >= MIN_HEIGHT_LOSS_M ? glideDistanceM / lossM : null,
    glideSpeedMs: divideOrNull(glideDistanceM * MILLIS_PER_SECOND, glideMillis),
  };
}
