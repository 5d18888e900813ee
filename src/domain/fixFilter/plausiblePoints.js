import { mapInSteps } from '../../utils/mapInSteps';
import { runSteps } from '../../utils/runSteps';
import { sanitizeAltitude } from '../geo/sanitizeAltitude';
import { calculateBarometricAltitude } from '../instruments/atmosphere';
import { selectPlausibleSamples } from './jumpFilter';
import { ALTITUDE_OFFSET_RULE, ALTITUDE_RULE, isJump, POSITION_RULE } from './jumpRules';

const POINTS_PER_STEP = 1000;

function* listSamples(altitudesM, points) {
  const samples = [];
  for (let index = 0; index < points.length; index += 1) {
    if (altitudesM[index] !== null) {
      samples.push({ t: points[index].t, altitudeM: altitudesM[index], index });
    }
    if (index % POINTS_PER_STEP === 0) {
      yield;
    }
  }
  return samples;
}

/** Returns altitudesM, which has one value or null for each point, with implausible values as null. */
function* filterAltitudes(altitudesM, points, rule) {
  const samples = yield* listSamples(altitudesM, points);
  const plausibleSamples = yield* selectPlausibleSamples(samples, rule);
  if (plausibleSamples === samples) {
    return altitudesM;
  }
  const plausibleAltitudesM = new Array(points.length).fill(null);
  yield* mapInSteps(plausibleSamples, ({ index, altitudeM }) => {
    plausibleAltitudesM[index] = altitudeM;
  });
  return plausibleAltitudesM;
}

function* listPlausibleAltitudes(points, getAltitude) {
  const altitudesM = yield* mapInSteps(points, (point) =>
    sanitizeAltitude(getAltitude(point) ?? NaN),
  );
  return yield* filterAltitudes(altitudesM, points, ALTITUDE_RULE);
}

/** Removes the lasting steps, such as a change of barometer, which would look like a GPS fault. */
function listPressureTrend(pressureAltitudesM, points) {
  let previous = null;
  let shiftM = 0;
  return mapInSteps(pressureAltitudesM, (altitudeM, index) => {
    if (altitudeM === null) {
      return null;
    }
    // Unlike baroAltM, the pressure does not step when the pilot sets the QNH.
    const { t, pressureHpa } = points[index];
    const sample = {
      t,
      altitudeM: pressureHpa ? calculateBarometricAltitude(pressureHpa) : altitudeM,
    };
    if (previous !== null && isJump(ALTITUDE_RULE, previous, sample)) {
      shiftM += previous.altitudeM - sample.altitudeM;
    }
    previous = sample;
    return sample.altitudeM + shiftM;
  });
}

/** Returns the GPS altitudes. Where one is implausible, the barometer continues the last plausible one. */
function* listGpsAltitudes(points, pressureAltitudesM) {
  const gpsAltitudesM = yield* listPlausibleAltitudes(points, (point) => point.gpsAltM);
  const trendM = yield* listPressureTrend(pressureAltitudesM, points);
  const rawOffsetsM = yield* mapInSteps(gpsAltitudesM, (altitudeM, index) =>
    altitudeM === null || trendM[index] === null ? null : altitudeM - trendM[index],
  );
  const offsetsM = yield* filterAltitudes(rawOffsetsM, points, ALTITUDE_OFFSET_RULE);
  let offsetM = offsetsM.find((value) => value !== null) ?? null;
  return yield* mapInSteps(gpsAltitudesM, (altitudeM, index) => {
    offsetM = offsetsM[index] ?? offsetM;
    const isFaulty = offsetsM[index] === null && Number.isFinite(points[index].gpsAltM);
    const canContinue = offsetM !== null && trendM[index] !== null;
    return isFaulty && canContinue ? trendM[index] + offsetM : altitudeM;
  });
}

function correctPoint(point, gpsAltM, pressureAltM) {
  const hasPressureFault = pressureAltM === null && Number.isFinite(point.baroAltM);
  if (hasPressureFault) {
    return { ...point, gpsAltM, baroAltM: null, pressureHpa: null, varioMs: null };
  }
  if (gpsAltM === (point.gpsAltM ?? null)) {
    return point;
  }
  // Without a barometer, the climb rate came from the faulty altitude.
  return { ...point, gpsAltM, varioMs: pressureAltM === null ? null : point.varioMs };
}

/** `selectPlausiblePoints` as a generator for `runStepsInSlices`. */
export function* selectPlausiblePointsInSteps(trackPoints) {
  const points = yield* selectPlausibleSamples(trackPoints, POSITION_RULE);
  const pressureAltitudesM = yield* listPlausibleAltitudes(points, (point) => point.baroAltM);
  const gpsAltitudesM = yield* listGpsAltitudes(points, pressureAltitudesM);
  return yield* mapInSteps(points, (point, index) =>
    correctPoint(point, gpsAltitudesM[index], pressureAltitudesM[index]),
  );
}

/**
 * Returns the points of a track in time order that results are calculated from. A point at an
 * impossible position is left out. One with an impossible altitude is replaced by a corrected copy.
 */
export function selectPlausiblePoints(trackPoints) {
  return runSteps(selectPlausiblePointsInSteps(trackPoints));
}
