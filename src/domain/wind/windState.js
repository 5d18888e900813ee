import { describeWind } from '../soaring/wind';
import { inferHeadwind } from './headwind';
import { fitReversalWind } from './reversalWind';
import { addWindMeasurement, estimateWind, expireWindBands, listLayerWinds } from './windProfile';

const MEASUREMENT_INTERVAL_MILLIS = 10_000;
const WINDOW_MILLIS = 45_000;

// On real flights a reversal differs from the circles around it by 1.5 m/s in the median.
const REVERSAL_WEIGHT = 0.3;

// It lasts as long as three measurements of a circle, and shows that the older ones are wrong here.
const HEADWIND_WEIGHT = 3;

const CALM = { x: 0, y: 0 };

// The share of each circle in the mean airspeed.
const AIRSPEED_SMOOTHING_WEIGHT = 0.1;

/**
 * `bands` holds the day's measurements by altitude, and layerWinds the same for the glide model.
 * `current` is null or `{ fromDeg, speedMs, velocity, measuredAt }` at the pilot's altitude.
 */
export const INITIAL_WIND_STATE = {
  bands: [],
  layerWinds: undefined,
  current: null,
  circlingAirspeedMs: null,
  checkedAt: -Infinity,
};

/** Adds the bands of a replayed recording below the newer ones that have been measured since. */
export function restoreWindBands(windState, storedBands) {
  const isMeasured = ({ altitudeM }) =>
    windState.bands.some((band) => band.altitudeM === altitudeM);
  const bands = [...storedBands.filter((band) => !isMeasured(band)), ...windState.bands];
  return { ...windState, bands, layerWinds: listLayerWinds(bands) };
}

/** Returns the wind state after `fix`. trimSpeedMs is null if the transport does not glide. */
export function updateWindState(windState, { fix, soaring, trimSpeedMs }) {
  const isDue = Math.abs(fix.t - windState.checkedAt) >= MEASUREMENT_INTERVAL_MILLIS;
  const nextState = isDue ? measureWind(windState, { fix, soaring, trimSpeedMs }) : windState;
  const current = selectCurrentWind(nextState, fix, soaring);
  return current === nextState.current ? nextState : { ...nextState, current };
}

function measureWind(windState, { fix, soaring, trimSpeedMs }) {
  let bands = expireWindBands(windState.bands, fix.t);
  let circlingAirspeedMs = bands.length === 0 ? null : windState.circlingAirspeedMs;
  const circle = soaring.wind;
  const altitudeM = fix.gpsAltM;
  if (altitudeM !== null && circle !== null && circle.measuredAt > windState.checkedAt) {
    bands = addWindMeasurement(bands, { ...circle.velocity, altitudeM, weight: 1, t: fix.t });
    circlingAirspeedMs ??= circle.airspeedMs;
    circlingAirspeedMs += AIRSPEED_SMOOTHING_WEIGHT * (circle.airspeedMs - circlingAirspeedMs);
  } else if (altitudeM !== null && trimSpeedMs !== null && !soaring.isCircling) {
    const measurement = measureWithoutCircle(bands, {
      soaring,
      altitudeM,
      trimSpeedMs,
      circlingAirspeedMs,
    });
    bands = measurement
      ? addWindMeasurement(bands, { ...measurement, altitudeM, t: fix.t })
      : bands;
  }
  const layerWinds = bands === windState.bands ? windState.layerWinds : listLayerWinds(bands);
  return { ...windState, bands, layerWinds, circlingAirspeedMs, checkedAt: fix.t };
}

/** Returns `{ x, y, weight }` from the flight since the last measurement, or null. */
function measureWithoutCircle(bands, { soaring, altitudeM, trimSpeedMs, circlingAirspeedMs }) {
  const { phase, history } = soaring.motion;
  if (!soaring.isAirborne) {
    return null;
  }
  const lastTime = bands.at(-1)?.t ?? -Infinity;
  const startTime = Math.max(lastTime, history.at(-1).t - WINDOW_MILLIS, phase.changedAt);
  const samples = history.filter(({ t }) => t >= startTime);
  const reversalWind = fitReversalWind(samples, circlingAirspeedMs ?? trimSpeedMs);
  if (reversalWind !== null) {
    return { ...reversalWind, weight: REVERSAL_WEIGHT };
  }
  const knownWind = bands.length === 0 ? CALM : estimateWind(bands, altitudeM);
  const headwind = inferHeadwind(samples, { knownWind, trimSpeedMs });
  return headwind && { ...headwind, weight: HEADWIND_WEIGHT, isInferred: true };
}

/** While circling this is the last circle, which also drifts the thermal assistant. */
function selectCurrentWind({ bands }, fix, soaring) {
  const needsCircle = soaring.isCircling || bands.length === 0 || fix.gpsAltM === null;
  if (needsCircle && soaring.wind !== null) {
    return soaring.wind;
  }
  if (bands.length === 0) {
    return null;
  }
  const estimate = estimateWind(bands, fix.gpsAltM ?? bands.at(-1).altitudeM);
  return { ...describeWind(estimate), measuredAt: bands.at(-1).t };
}
