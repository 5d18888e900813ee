import { max, range } from 'd3-array';
import { MILLIS_PER_HOUR, MILLIS_PER_MINUTE } from '../../config/units';
import { WIND_LAYER_HEIGHT_M } from '../glide/glideModel';

// The wind is kept as one weighted mean `{ altitudeM, weight, x, y, t }` per band of altitude, so
// its size does not grow with the flight. `x` and `y` are the air's velocity to the east and north.

const BAND_HEIGHT_M = 100;
const MAX_AGE_MILLIS = 2 * MILLIS_PER_HOUR;

// A measurement's weight falls to 1/e in this time, and to a quarter this far above or below it.
const AGE_SCALE_MILLIS = 12 * MILLIS_PER_MINUTE;
const ALTITUDE_SCALE_M = 400;

// A thermal's own circulation reads as a wind of about this speed, which a glide does not meet.
const NOISE_MS = 1;

// The layers of the glide model reach this far above the highest measurement.
const TOP_LAYER_MARGIN_M = 500;

function calculateAgeWeight(band, time) {
  return band.weight * Math.exp((band.t - time) / AGE_SCALE_MILLIS);
}

/** A measurement that isInferred has no crosswind component, and is superseded by a real one near it. */
export function addWindMeasurement(allBands, { altitudeM, weight, x, y, t, isInferred = false }) {
  const isSuperseded = (band) =>
    band.isInferred && !isInferred && Math.abs(band.altitudeM - altitudeM) < ALTITUDE_SCALE_M;
  const bands = allBands.filter((band) => !isSuperseded(band));
  const bandAltitudeM = Math.round(altitudeM / BAND_HEIGHT_M) * BAND_HEIGHT_M;
  const previous = bands.find(
    (band) => band.altitudeM === bandAltitudeM && band.isInferred === isInferred,
  );
  const totalWeight = weight + (previous ? calculateAgeWeight(previous, t) : 0);
  const blendValue = (value, previousValue = value) =>
    previousValue + ((value - previousValue) * weight) / totalWeight;
  return [
    ...bands.filter((band) => band !== previous),
    {
      altitudeM: bandAltitudeM,
      weight: totalWeight,
      x: blendValue(x, previous?.x),
      y: blendValue(y, previous?.y),
      t,
      isInferred,
    },
  ];
}

/** Returns `bands` itself if all are current. A band from the future follows a clock change. */
export function expireWindBands(bands, time) {
  const isCurrent = ({ t }) => t <= time && time - t < MAX_AGE_MILLIS;
  return bands.every(isCurrent) ? bands : bands.filter(isCurrent);
}

/** Returns the velocity `{ x, y }` at altitudeM. `bands` is not empty, and ends with the newest. */
export function estimateWind(bands, altitudeM) {
  const latestTime = bands.at(-1).t;
  let weightSum = 0;
  let xSum = 0;
  let ySum = 0;
  for (const band of bands) {
    const offset = (band.altitudeM - altitudeM) / ALTITUDE_SCALE_M;
    const weight = calculateAgeWeight(band, latestTime) / (1 + offset * offset) ** 2;
    weightSum += weight;
    xSum += weight * band.x;
    ySum += weight * band.y;
  }
  return { x: xSum / weightSum, y: ySum / weightSum };
}

/** Returns the `winds` of a glide model, or undefined without a measurement. */
export function listLayerWinds(bands) {
  if (bands.length === 0) {
    return undefined;
  }
  const topM =
    Math.max(
      0,
      max(bands, (band) => band.altitudeM),
    ) + TOP_LAYER_MARGIN_M;
  return range(WIND_LAYER_HEIGHT_M / 2, topM, WIND_LAYER_HEIGHT_M).map((altitudeM) =>
    shrinkWind(estimateWind(bands, altitudeM)),
  );
}

/** Halves a wind of NOISE_MS, and takes 2% from one of 25 km/h. */
function shrinkWind({ x, y }) {
  const squaredSpeed = x * x + y * y;
  const share = squaredSpeed / (squaredSpeed + NOISE_MS * NOISE_MS);
  return { x: share * x, y: share * y };
}

/** Returns the multiples of stepM that are nearest to a measurement, highest first. */
export function listMeasuredAltitudes(bands, stepM) {
  const stepCounts = new Set(bands.map(({ altitudeM }) => Math.round(altitudeM / stepM)));
  return [...stepCounts].sort((first, second) => second - first).map((count) => count * stepM);
}
