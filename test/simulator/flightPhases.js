import { calculateAngleDifference, RADIANS_PER_DEGREE } from '../../src/domain/geo/angles';
import {
  calculateBearing,
  calculateDestination,
  calculateDistance,
} from '../../src/domain/geo/sphere';
import { calculatePlaneBearing } from '../../src/domain/soaring/planeBearing';
import { clampNumber } from '../../src/utils/clampNumber';
import { calculateTerrainElevation } from '../../dev/scenery/terrain';

const TAKEOFF_TIME_S = 10;
const FIRST_THERMAL_TIME_S = 50;
const MIN_GLIDE_DURATION_S = 20;
const MIN_CLEARANCE_M = 250;
const FINAL_APPROACH_HEIGHT_M = 30;

const GLIDE_AIRSPEED_MS = 10.5;
const GLIDE_SINK_MS = 1.2;
const MAX_GLIDE_TURN_RATE_DEG_S = 8;
const CIRCLING_AIRSPEED_MS = 9.5;
const CIRCLING_SINK_MS = 1.3;
const CIRCLING_TURN_RATE_DEG_S = 15;
const CIRCLE_RADIUS_M = CIRCLING_AIRSPEED_MS / (CIRCLING_TURN_RATE_DEG_S * RADIANS_PER_DEGREE);
const THERMAL_RADIUS_M = 85;
// The pilot circles beside the core, so the climb rate varies around each circle.
const CORE_OFFSET_M = 20;

const TRAIL_ANGLE_DEG = 10;

const NO_MOTION = { airspeedMs: 0, turnRateDegS: 0, verticalSpeedMs: 0 };

function calculateCourseError(state) {
  return calculateAngleDifference(state.headingDeg, calculateBearing(state, state.turnpoint));
}

function calculateWave(timeS, periodS) {
  return Math.sin((2 * Math.PI * timeS) / periodS);
}

/** A trail climbs at a small angle to the contour; nobody walks straight down a steep slope. */
function calculateTrailBearing(position) {
  const measureRise = (bearingDeg) =>
    calculateTerrainElevation(calculateDestination(position, bearingDeg, 1)) -
    calculateTerrainElevation(position);
  const uphillDeg = calculatePlaneBearing({ x: measureRise(90), y: measureRise(0) });
  return uphillDeg + 90 - TRAIL_ANGLE_DEG;
}

/** Returns a thermal beside the glider. Its lift is Gaussian around `core`, which drifts downwind. */
export function createThermal(state, getRandom) {
  const turnDirection = getRandom() < 0.5 ? -1 : 1;
  const center = calculateDestination(
    state,
    state.headingDeg + 90 * turnDirection,
    CIRCLE_RADIUS_M,
  );
  return {
    core: calculateDestination(center, 360 * getRandom(), CORE_OFFSET_M),
    coreLiftMs: 4.2 + 1.4 * getRandom(),
    radiusM: THERMAL_RADIUS_M,
    turnDirection,
    topAltitudeM: 2750 + 300 * getRandom(),
    nextEntryAltitudeM: 1900 + 400 * getRandom(),
  };
}

/** For each phase, the motion that the pilot aims for and the phase that follows, if it is due. */
export const FLIGHT_PHASES = {
  standing: { getMotion: () => NO_MOTION },
  landed: { getMotion: () => NO_MOTION },

  walking: {
    getMotion: (state) => ({
      airspeedMs: 1.3,
      turnRateDegS: calculateAngleDifference(state.headingDeg, calculateTrailBearing(state)),
      verticalSpeedMs: 0,
    }),
  },

  launch: {
    getMotion: () => NO_MOTION,
    getNextPhase: ({ timeS }) => (timeS >= TAKEOFF_TIME_S ? 'takeoff' : null),
  },

  takeoff: {
    isAirborne: true,
    getMotion: () => ({
      airspeedMs: GLIDE_AIRSPEED_MS,
      turnRateDegS: 0,
      verticalSpeedMs: -GLIDE_SINK_MS,
    }),
    getNextPhase: ({ timeS }) => (timeS >= FIRST_THERMAL_TIME_S ? 'circling' : null),
  },

  circling: {
    isAirborne: true,
    getMotion(state) {
      const { core, coreLiftMs, radiusM, turnDirection } = state.thermal;
      const liftMs = coreLiftMs * Math.exp(-((calculateDistance(state, core) / radiusM) ** 2));
      return {
        airspeedMs: CIRCLING_AIRSPEED_MS,
        turnRateDegS: turnDirection * CIRCLING_TURN_RATE_DEG_S,
        verticalSpeedMs: liftMs - CIRCLING_SINK_MS,
      };
    },
    getNextPhase(state) {
      const isOnCourse = Math.abs(calculateCourseError(state)) < 20;
      return isOnCourse && state.altitudeM >= state.thermal.topAltitudeM ? 'gliding' : null;
    },
  },

  gliding: {
    isAirborne: true,
    getMotion: (state) => ({
      airspeedMs: GLIDE_AIRSPEED_MS,
      turnRateDegS: clampNumber(
        (calculateCourseError(state) + 18 * calculateWave(state.timeS, 310)) / 4,
        -MAX_GLIDE_TURN_RATE_DEG_S,
        MAX_GLIDE_TURN_RATE_DEG_S,
      ),
      verticalSpeedMs:
        0.6 * calculateWave(state.timeS, 97) + 0.4 * calculateWave(state.timeS, 41) - GLIDE_SINK_MS,
    }),
    getNextPhase({ timeS, altitudeM, groundElevationM }, lastThermal) {
      const minAltitudeM = Math.max(
        lastThermal.nextEntryAltitudeM,
        groundElevationM + MIN_CLEARANCE_M,
      );
      const hasLeftThermal = timeS - lastThermal.endTimeS > MIN_GLIDE_DURATION_S;
      return hasLeftThermal && altitudeM < minAltitudeM ? 'circling' : null;
    },
  },

  landing: {
    isAirborne: true,
    getMotion: ({ altitudeM, groundElevationM }) => ({
      airspeedMs: CIRCLING_AIRSPEED_MS,
      turnRateDegS: CIRCLING_TURN_RATE_DEG_S,
      verticalSpeedMs:
        altitudeM - groundElevationM > FINAL_APPROACH_HEIGHT_M ? -4 : -CIRCLING_SINK_MS,
    }),
    getNextPhase: (state) => (state.altitudeM <= state.groundElevationM ? 'landed' : null),
  },
};
