import { MILLIS_PER_SECOND } from '../../src/config/units';
import { normalizeBearing } from '../../src/domain/geo/angles';
import {
  calculateBearing,
  calculateDestination,
  calculateDistance,
} from '../../src/domain/geo/sphere';
import { calculatePressure, STANDARD_PRESSURE_HPA } from '../../src/domain/instruments/atmosphere';
import { LAUNCH_POSITION } from '../support/fixes';
import { createThermal, FLIGHT_PHASES } from './flightPhases';
import { createRandom } from './random.mjs';
import { calculateTerrainElevation } from '../../dev/scenery/terrain';

export const STEPS_PER_SECOND = 5;
export const STEP_MILLIS = MILLIS_PER_SECOND / STEPS_PER_SECOND;

const INITIAL_PHASES = { flight: 'launch', standing: 'standing', walking: 'walking' };
const DEFAULT_WIND = { fromDeg: 250, speedMs: 3 };
const DEFAULT_TURNPOINTS = [{ lat: 47.4, lon: 11.6 }, { lat: 47.46, lon: 11.38 }, LAUNCH_POSITION];
const TURNPOINT_RADIUS_M = 150;
const LAUNCH_HEADING_DEG = 180;
// The fraction of a commanded speed change that takes effect in one step.
const RESPONSE_RATIO = 0.15;
const MIN_COURSE_SPEED_MS = 0.5;

/**
 * A deterministic paraglider that flies laps around `turnpoints` over the generated terrain.
 * `scenario` is 'flight', 'standing' or 'walking'. A `noiseScale` of 0 gives exact sensors.
 */
export function createFlightSimulator({
  seed = 1,
  scenario = 'flight',
  wind = DEFAULT_WIND,
  turnpoints = DEFAULT_TURNPOINTS,
  qnhHpa = STANDARD_PRESSURE_HPA,
  noiseScale = 1,
} = {}) {
  const getRandom = createRandom(seed);
  const thermals = [];
  const launchElevationM = calculateTerrainElevation(LAUNCH_POSITION);
  const state = {
    timeS: 0,
    phase: INITIAL_PHASES[scenario],
    ...LAUNCH_POSITION,
    altitudeM: launchElevationM,
    groundElevationM: launchElevationM,
    verticalSpeedMs: 0,
    headingDeg: LAUNCH_HEADING_DEG,
    airspeedMs: 0,
    courseDeg: null,
    groundSpeedMs: 0,
    turnpoint: turnpoints[0],
    thermal: null,
    wind,
  };
  let stepCount = 0;
  let turnpointIndex = 0;

  function enterPhase(phase) {
    const { timeS, altitudeM } = state;
    if (state.thermal !== null) {
      Object.assign(thermals.at(-1), { endTimeS: timeS, endAltitudeM: altitudeM });
    }
    state.phase = phase;
    state.thermal = phase === 'circling' ? createThermal(state, getRandom) : null;
    if (state.thermal !== null) {
      thermals.push({ ...state.thermal, startTimeS: timeS, startAltitudeM: altitudeM });
    }
  }

  function applyWindDrift(position) {
    return calculateDestination(position, wind.fromDeg + 180, wind.speedMs / STEPS_PER_SECOND);
  }

  function moveHorizontally(motion, isAirborne) {
    state.airspeedMs += RESPONSE_RATIO * (motion.airspeedMs - state.airspeedMs);
    state.headingDeg = normalizeBearing(state.headingDeg + motion.turnRateDegS / STEPS_PER_SECOND);
    const distanceM = state.airspeedMs / STEPS_PER_SECOND;
    const stillAirPosition = calculateDestination(state, state.headingDeg, distanceM);
    const position = isAirborne ? applyWindDrift(stillAirPosition) : stillAirPosition;
    state.groundSpeedMs = calculateDistance(state, position) * STEPS_PER_SECOND;
    state.courseDeg =
      state.groundSpeedMs < MIN_COURSE_SPEED_MS ? null : calculateBearing(state, position);
    Object.assign(state, position, { groundElevationM: calculateTerrainElevation(position) });
  }

  function moveVertically(motion, isAirborne) {
    const verticalSpeedMs =
      state.verticalSpeedMs + RESPONSE_RATIO * (motion.verticalSpeedMs - state.verticalSpeedMs);
    const altitudeM = isAirborne
      ? Math.max(state.groundElevationM, state.altitudeM + verticalSpeedMs / STEPS_PER_SECOND)
      : state.groundElevationM;
    state.verticalSpeedMs = (altitudeM - state.altitudeM) * STEPS_PER_SECOND;
    state.altitudeM = altitudeM;
  }

  function updateTargets() {
    if (state.thermal !== null) {
      state.thermal = { ...state.thermal, core: applyWindDrift(state.thermal.core) };
    }
    if (calculateDistance(state, state.turnpoint) < TURNPOINT_RADIUS_M) {
      turnpointIndex = (turnpointIndex + 1) % turnpoints.length;
      state.turnpoint = turnpoints[turnpointIndex];
    }
  }

  function sampleNoise(amplitude) {
    return noiseScale * amplitude * (getRandom() - getRandom());
  }

  function measureFix() {
    return {
      ...calculateDestination(state, 360 * getRandom(), sampleNoise(0.6)),
      gpsAltM: state.altitudeM + sampleNoise(1),
      speedMs: Math.max(0, state.groundSpeedMs + sampleNoise(0.1)),
      headingDeg: state.courseDeg,
      accuracyM: 4,
    };
  }

  return {
    /** Advances by STEP_MILLIS. `fix` has no time, and is null except on each whole second. */
    advanceStep() {
      const { getMotion, getNextPhase, isAirborne } = FLIGHT_PHASES[state.phase];
      const motion = getMotion(state);
      stepCount += 1;
      state.timeS = stepCount / STEPS_PER_SECOND;
      moveHorizontally(motion, isAirborne);
      moveVertically(motion, isAirborne);
      updateTargets();
      const nextPhase = getNextPhase?.(state, thermals.at(-1));
      if (nextPhase) {
        enterPhase(nextPhase);
      }
      return {
        fix: stepCount % STEPS_PER_SECOND === 0 ? measureFix() : null,
        pressureHpa: calculatePressure(state.altitudeM + sampleNoise(0.15), qnhHpa),
        truth: { ...state },
      };
    },

    /** Spirals down to the ground, which takes up to ten minutes. */
    startLanding() {
      if (FLIGHT_PHASES[state.phase].isAirborne) {
        enterPhase('landing');
      }
    },

    /** Returns the thermals entered so far. The current one has no `endTimeS` or `endAltitudeM`. */
    getThermals: () => thermals,
  };
}
