import { extent, pairs, sum } from 'd3-array';
import { MILLIS_PER_SECOND } from '../../config/units';
import { calculateMedian, calculateQuantile } from '../../utils/quantiles';
import { calculateDistance, calculatePathLength } from '../geo/sphere';

// These rules prove, from a complete track, that a whole period was on the ground. In flight `isFreeFlight`
// proves the opposite from the last 30 s. Each returns false for an ambiguous case.

// What each wing does over the ground in a tailwind. Other air transport needs no descent.
const GLIDE_LIMITS = {
  paraglider: { maxSpeedMs: 16, maxGlideRatio: 18 },
  hangGlider: { maxSpeedMs: 35, maxGlideRatio: 30 },
  sailplane: { maxSpeedMs: Infinity, maxGlideRatio: 100 },
};

// No tailwind makes a glide sink less.
const MIN_SINK_MS = 0.5;

const MIN_VALLEY_M = 2000;
const MAX_VALLEY_RELIEF_M = 25;

// Displacement over path length. Ridge soaring returns to where it was; a road leads somewhere.
const MIN_ROAD_STRAIGHTNESS = 0.3;
const MIN_HAIRPIN_STRAIGHTNESS = 0.1;

// Hairpins hide a mountain road's progress, but it hardly descends on its way up.
const MIN_ASCENT_M = 100;
const MIN_ASCENT_FRACTION = 0.6;

// Terrain data is off by tens of meters on a slope, and a dune is soared lower than that.
const MAX_ROAD_HEIGHT_M = 50;
const ROAD_HEIGHT_QUANTILE = 0.9;
const MIN_TERRAIN_COVERAGE = 0.8;
const MIN_ROAD_DISPLACEMENT_M = 1000;
const MIN_ROAD_ALTITUDE_RANGE_M = 150;

// A wing is this steep only in strong wind, and then never straight from its launch to its landing.
const MIN_CABLE_GRADIENT = 0.3;
const MAX_CABLE_GRADIENT = 1.2;
const MIN_CABLE_STRAIGHTNESS = 0.98;

// Every function takes `samples`: at least two `{ t, lat, lon, altM, aglM }` without a thermal, in
// time order. altM and aglM, the height above the terrain, are null where they are unknown.

function listAltitudes(samples) {
  return samples.map((sample) => sample.altM).filter((altM) => altM !== null);
}

function measureDisplacement(samples) {
  return calculateDistance(samples[0], samples.at(-1));
}

function measureStraightness(samples) {
  return measureDisplacement(samples) / calculatePathLength(samples);
}

function isSteadyAscent(altitudesM) {
  const gainM = altitudesM.at(-1) - altitudesM[0];
  const totalClimbM = sum(pairs(altitudesM, (from, to) => Math.max(0, to - from)));
  return gainM >= MIN_ASCENT_M && gainM >= MIN_ASCENT_FRACTION * totalClimbM;
}

function followsTerrain(samples) {
  const heightsM = samples.map((sample) => sample.aglM).filter((aglM) => aglM !== null);
  const [minAltM, maxAltM] = extent(samples, (sample) => sample.altM);
  return (
    heightsM.length >= MIN_TERRAIN_COVERAGE * samples.length &&
    calculateQuantile(heightsM, ROAD_HEIGHT_QUANTILE) <= MAX_ROAD_HEIGHT_M &&
    measureStraightness(samples) >= MIN_HAIRPIN_STRAIGHTNESS &&
    (measureDisplacement(samples) >= MIN_ROAD_DISPLACEMENT_M ||
      maxAltM - minAltM >= MIN_ROAD_ALTITUDE_RANGE_M)
  );
}

function calculateMedianSpeed(samples) {
  return calculateMedian(
    pairs(
      samples,
      (from, to) => (calculateDistance(from, to) * MILLIS_PER_SECOND) / (to.t - from.t),
    ),
  );
}

/** Returns the height lost from the first to the last sample; 0 without altitudes. */
export function measureHeightLoss(samples) {
  const altitudesM = listAltitudes(samples);
  return altitudesM.length === 0 ? 0 : altitudesM[0] - altitudesM.at(-1);
}

/** A road from a mountain ends along the valley floor, whereas a glider descends until it lands. */
function endsLevel(samples) {
  const { altM: endAltM } = samples.at(-1);
  const index = samples.findLastIndex(
    ({ altM }) => altM === null || Math.abs(altM - endAltM) > MAX_VALLEY_RELIEF_M,
  );
  return calculateDistance(samples[index + 1] ?? samples.at(-1), samples.at(-1)) >= MIN_VALLEY_M;
}

/** True if the samples end higher or farther away than `transport` gets by gliding. Ridge lift can too. */
export function exceedsGlide(samples, transport) {
  const limits = GLIDE_LIMITS[transport];
  if (!limits) {
    return false;
  }
  const altitudesM = listAltitudes(samples);
  const lossM = measureHeightLoss(samples);
  const durationS = (samples.at(-1).t - samples[0].t) / MILLIS_PER_SECOND;
  const isTooFlat =
    measureDisplacement(samples) > limits.maxGlideRatio * lossM && lossM < MIN_SINK_MS * durationS;
  const isRoad =
    measureStraightness(samples) >= MIN_ROAD_STRAIGHTNESS && (isTooFlat || endsLevel(samples));
  return isRoad || isSteadyAscent(altitudesM);
}

/** True if the samples hold their height at a speed that `transport` reaches only while it sinks. */
export function isTooFastForGlider(samples, transport) {
  return (
    exceedsGlide(samples, transport) &&
    calculateMedianSpeed(samples) > GLIDE_LIMITS[transport].maxSpeedMs
  );
}

function isCableCar(samples) {
  const heightM = Math.abs(measureHeightLoss(samples));
  const gradient = heightM / measureDisplacement(samples);
  return (
    heightM >= MIN_ASCENT_M &&
    gradient >= MIN_CABLE_GRADIENT &&
    gradient <= MAX_CABLE_GRADIENT &&
    measureStraightness(samples) >= MIN_CABLE_STRAIGHTNESS
  );
}

/** True if no flight with `transport` explains the samples. */
export function isGroundVehicle(samples, transport) {
  return (
    followsTerrain(samples) ||
    isTooFastForGlider(samples, transport) ||
    (transport in GLIDE_LIMITS && isCableCar(samples))
  );
}
