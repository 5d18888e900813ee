import { MILLIS_PER_HOUR, MILLIS_PER_SECOND } from '../../config/units';
import { clampNumber } from '../../utils/clampNumber';

// The day's glide is measured on straight stretches of this duration.
const STRETCH_MILLIS = 120_000;
const MAX_STRETCH_MILLIS = 140_000;
const MIN_STRAIGHTNESS = 0.9;

// Closer to the ground the air follows the slope, which does not predict the next glide.
const MIN_HEIGHT_M = 150;

const MAX_AGE_MILLIS = 4 * MILLIS_PER_HOUR;

// The measured glide gets up to this share, and half of that after PRIOR_STRETCH_COUNT stretches.
const MEASURED_SHARE = 0.45;
const PRIOR_STRETCH_COUNT = 5;

// Pilots follow lift lines, and the way to a landing may have none. With the margin, the best day
// therefore glides only 5% farther than the wing does in still air.
const MIN_SINK_FACTOR = 0.85;
const MAX_SINK_FACTOR = 1.5;

/** The sums cover the day's straight stretches. startSample begins the present one. */
export const INITIAL_DAY_GLIDE = {
  startSample: null,
  stretchCount: 0,
  heightLossM: 0,
  airDistanceM: 0,
  measuredAt: null,
};

/** `sample` is the newest of the motion history. heightAboveGroundM and `wind` may be null. */
export function updateDayGlide(dayGlide, { sample, isGliding, heightAboveGroundM, wind }) {
  if (dayGlide.measuredAt !== null && Math.abs(sample.t - dayGlide.measuredAt) > MAX_AGE_MILLIS) {
    return INITIAL_DAY_GLIDE;
  }
  const { startSample } = dayGlide;
  const isMeasurable =
    isGliding && sample.heightM !== null && (heightAboveGroundM ?? Infinity) >= MIN_HEIGHT_M;
  if (!isMeasurable) {
    return startSample === null ? dayGlide : { ...dayGlide, startSample: null };
  }
  if (startSample === null || sample.t < startSample.t) {
    return { ...dayGlide, startSample: sample };
  }
  return sample.t - startSample.t < STRETCH_MILLIS ? dayGlide : addStretch(dayGlide, sample, wind);
}

function addStretch(dayGlide, sample, wind) {
  const { startSample } = dayGlide;
  const durationMillis = sample.t - startSample.t;
  const x = sample.position.x - startSample.position.x;
  const y = sample.position.y - startSample.position.y;
  const pathLengthM = sample.pathLengthM - startSample.pathLengthM;
  if (durationMillis > MAX_STRETCH_MILLIS || Math.hypot(x, y) <= MIN_STRAIGHTNESS * pathLengthM) {
    return { ...dayGlide, startSample: sample };
  }
  const durationS = durationMillis / MILLIS_PER_SECOND;
  const { x: windX, y: windY } = wind?.velocity ?? { x: 0, y: 0 };
  return {
    startSample: sample,
    stretchCount: dayGlide.stretchCount + 1,
    heightLossM: dayGlide.heightLossM + startSample.heightM - sample.heightM,
    airDistanceM: dayGlide.airDistanceM + Math.hypot(x - windX * durationS, y - windY * durationS),
    measuredAt: sample.t,
  };
}

/** Returns the factor by which the day's air changes the sink rate of `glider`. */
export function calculateSinkFactor({ stretchCount, heightLossM, airDistanceM }, { glideRatio }) {
  if (airDistanceM === 0) {
    return 1;
  }
  const measuredFactor = (glideRatio * heightLossM) / airDistanceM;
  const share = (MEASURED_SHARE * stretchCount) / (stretchCount + PRIOR_STRETCH_COUNT);
  return clampNumber(1 + share * (measuredFactor - 1), MIN_SINK_FACTOR, MAX_SINK_FACTOR);
}
