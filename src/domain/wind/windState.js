import { describeWind } from '../soaring/wind';
import { fitReversalWind } from './reversalWind';
import { addWindMeasurement, estimateWind, expireWindBands, listLayerWinds } from './windProfile';

const MEASUREMENT_INTERVAL_MILLIS = 10_000;
const REVERSAL_WINDOW_MILLIS = 45_000;

// On real flights a reversal differs from the circles around it by 1.5 m/s in the median.
const REVERSAL_WEIGHT = 0.3;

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
  const lastTime = bands.at(-1)?.t ?? -Infinity;
  const circle = soaring.wind;
  const altitudeM = fix.gpsAltM;
  if (altitudeM !== null && circle !== null && circle.measuredAt > windState.checkedAt) {
    bands = addWindMeasurement(bands, { ...circle.velocity, altitudeM, weight: 1, t: fix.t });
    circlingAirspeedMs ??= circle.airspeedMs;
    circlingAirspeedMs += AIRSPEED_SMOOTHING_WEIGHT * (circle.airspeedMs - circlingAirspeedMs);
  } else if (altitudeM !== null && trimSpeedMs !== null && !soaring.isCircling) {
    const { phase, history } = soaring.motion;
    const startTime = Math.max(lastTime, fix.t - REVERSAL_WINDOW_MILLIS, phase.changedAt);
    const samples = soaring.isAirborne ? history.filter(({ t }) => t >= startTime) : [];
    const velocity = fitReversalWind(samples, circlingAirspeedMs ?? trimSpeedMs);
    if (velocity !== null) {
      const measurement = { ...velocity, altitudeM, weight: REVERSAL_WEIGHT, t: fix.t };
      bands = addWindMeasurement(bands, measurement);
    }
  }
  const layerWinds = bands === windState.bands ? windState.layerWinds : listLayerWinds(bands);
  return { ...windState, bands, layerWinds, circlingAirspeedMs, checkedAt: fix.t };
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
