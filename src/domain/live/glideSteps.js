import { memoizeByObject } from '../../utils/memoizeByObject';
import { calculateArrival, calculateLeaveAltitude } from '../glide/arrival';
import { calculateSinkFactor, INITIAL_DAY_GLIDE, updateDayGlide } from '../glide/dayGlide';
import { buildGlideModel } from '../glide/glideModel';
import { selectActiveGlider } from '../glide/glider';
import { INITIAL_WIND_STATE, restoreWindBands, updateWindState } from '../wind/windState';
import { selectHeightAboveGround } from './instrumentSteps';

function selectGlider({ gliders, recorder, settings }) {
  return selectActiveGlider(gliders, recorder.flight?.transport ?? settings.transport);
}

/**
 * The hairpins and level roads of a drive to the launch would read as wind and as a fine glide. Until
 * a launch is confirmed, a step therefore keeps its value from before the takeoff as `rollbackValue`,
 * and returns to it at the landing.
 */
function discardRides({ phase, launch }, value, nextValue) {
  if (!phase.isInFlight) {
    return value.rollbackValue ?? nextValue;
  }
  const rollbackValue = launch.status === 'confirmed' ? undefined : (value.rollbackValue ?? value);
  return rollbackValue === nextValue.rollbackValue ? nextValue : { ...nextValue, rollbackValue };
}

export const WIND_STEP = {
  key: 'wind',
  initialValue: INITIAL_WIND_STATE,
  sampleTypes: ['fix', 'storedTrack', 'storedWind'],
  update(state, sample, context) {
    const { wind, flightState, soaring } = state;
    if (sample.type === 'storedTrack') {
      // A new object makes the pipeline call listEvents for this sample.
      return { ...wind };
    }
    if (sample.type === 'storedWind') {
      return restoreWindBands(wind, sample.result ?? []);
    }
    if (flightState.fix === null) {
      return wind;
    }
    const trimSpeedMs = selectGlider(context)?.trimSpeedMs ?? null;
    const nextWind = updateWindState(wind, { fix: flightState.fix, soaring, trimSpeedMs });
    return discardRides(state, wind, nextWind);
  },
  listEvents({ wind }, _previousState, { type, points }) {
    const isWindless = type === 'storedTrack' && wind.bands.length === 0 && points.length > 0;
    return isWindless ? [{ type: 'windlessTrack', points }] : [];
  },
};

export const DAY_GLIDE_STEP = {
  key: 'dayGlide',
  initialValue: INITIAL_DAY_GLIDE,
  sampleTypes: ['fix'],
  update(state) {
    const { dayGlide, flightState, soaring, phase, wind } = state;
    if (flightState.fix === null) {
      return dayGlide;
    }
    const nextDayGlide = updateDayGlide(dayGlide, {
      sample: soaring.motion.history.at(-1),
      isGliding: phase.isInFlight && !soaring.isCircling,
      heightAboveGroundM: selectHeightAboveGround(state),
      wind: wind.current,
    });
    return discardRides(state, dayGlide, nextDayGlide);
  },
};

/**
 * The argument of `calculateArrival` for the pilot's position, with the `arrival` at the navigation's
 * target. `model` is null if the transport does not glide, and `origin` without a GPS altitude.
 * reachOutline is that of `buildReachOutline`, while the map shows it.
 */
const INITIAL_GLIDE = {
  model: null,
  origin: null,
  terrain: null,
  terrainRevision: 0,
  reach: null,
  reachOutline: null,
  arrival: null,
  inputs: { glider: null },
};

function updateGlide({ glide, flightState, navigation, wind, dayGlide }, sample, context) {
  const glider = selectGlider(context);
  if (glider === null) {
    return INITIAL_GLIDE;
  }
  const { inputs } = glide;
  const { fix } = flightState;
  const { target } = navigation;
  const winds = wind.layerWinds;
  const sinkFactor = calculateSinkFactor(dayGlide, glider);
  const hasSameModel =
    glider === inputs.glider && winds === inputs.winds && sinkFactor === inputs.sinkFactor;
  const hasNewData = sample.type === 'reach' || sample.type === 'terrain';
  if (hasSameModel && fix === inputs.fix && target === inputs.target && !hasNewData) {
    return glide;
  }
  const hasOrigin = fix !== null && fix.gpsAltM !== null;
  const reachSource = sample.type === 'reach' ? sample.result : glide;
  const nextGlide = {
    model: hasSameModel ? glide.model : buildGlideModel(glider, { winds, sinkFactor }),
    origin: hasOrigin ? { lat: fix.lat, lon: fix.lon, altitudeM: fix.gpsAltM } : null,
    terrain: context.terrain,
    terrainRevision: glide.terrainRevision + (sample.type === 'terrain' ? 1 : 0),
    reach: hasOrigin ? (reachSource?.reach ?? null) : null,
    reachOutline: hasOrigin ? (reachSource?.reachOutline ?? null) : null,
    arrival: null,
    inputs: { glider, winds, sinkFactor, fix, target },
  };
  nextGlide.arrival = target && calculateArrival(nextGlide, target);
  return nextGlide;
}

export const GLIDE_STEP = {
  key: 'glide',
  initialValue: INITIAL_GLIDE,
  update: updateGlide,
  listEvents: () => [{ type: 'glideChange' }],
};

/** Takes the state's `glide`. It needs a second trace, so it runs only while a meter asks for it. */
export const getLeaveAltitude = memoizeByObject((glide) =>
  calculateLeaveAltitude(glide, glide.arrival),
);
