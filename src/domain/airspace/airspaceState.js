import { listAlerts, updateAcknowledgements } from './acknowledgements';
import { calculateClimbLimit, CLIMB_LOOKAHEAD_M } from './climbLimit';
import { predictPaths } from './entryPrediction';
import { updateMotion } from './motion';
import { findNearestAirspace, measureNearbyAirspaces } from './nearbyAirspaces';
import { createPilot } from './proximity';
import { updateWarnings } from './warnings';

/**
 * `status` is 'active', or the reason why nothing is known: 'loading', 'noData' (no file covers the
 * position) or 'noFix'. Only with 'active' does a null `nearest` mean that no airspace is near.
 * `alerts` are the warnings that are not acknowledged.
 */
export const INITIAL_AIRSPACE_STATE = {
  status: 'loading',
  isNearBorder: false,
  warnings: [],
  alerts: [],
  acknowledgements: [],
  nearest: null,
  climbLimit: null,
  motion: null,
};

/** Losing the position clears neither a warning nor its acknowledgement. */
function holdWarnings({ warnings, acknowledgements }, rules) {
  const isActive = ({ airspace, closestPosition }) =>
    rules.listActivePartsNear(closestPosition).some(({ id }) => id === airspace.id);
  return {
    ...INITIAL_AIRSPACE_STATE,
    status: rules.index.hasData ? 'noFix' : 'noData',
    warnings: warnings.filter(isActive),
    acknowledgements,
  };
}

function selectStatus(isLoaded, isCovered) {
  if (!isLoaded) {
    return 'loading';
  }
  return isCovered ? 'active' : 'noData';
}

function measureAirspaces(state, flightState, { rules, target, getElevation }) {
  const { fix, now } = flightState;
  const pilot = createPilot(flightState, getElevation);
  const motion = updateMotion(state.motion, flightState);
  const paths = predictPaths(pilot.origin, motion.velocities);
  const radiusM = Math.max(CLIMB_LOOKAHEAD_M, ...paths.map((path) => path.lengthM));
  const airspaces = rules.listActivePartsNear(fix);
  const proximities = measureNearbyAirspaces(airspaces, pilot, radiusM);
  // A warning is not held once a choice has replaced the volume that caused it.
  const previousWarnings = state.warnings.filter(({ airspace }) => airspaces.includes(airspace));
  const warnings = updateWarnings(previousWarnings, { proximities, pilot, paths, now });
  const coverage = rules.index.getCoverage(fix);
  const isCovered = coverage !== 'none';
  return {
    status: selectStatus(rules.index.isLoaded(fix), isCovered),
    isNearBorder: coverage === 'border',
    warnings,
    acknowledgements: updateAcknowledgements(state.acknowledgements, {
      warnings,
      proximities,
      now,
    }),
    nearest: isCovered ? findNearestAirspace(airspaces, pilot, proximities) : null,
    climbLimit: isCovered ? calculateClimbLimit(proximities, pilot, target) : null,
    motion,
  };
}

/**
 * Returns the warnings, the nearest airspace and the climb limit at flightState. `options` are
 * `{ rules, dayMutes, target, getElevation }`, where `target` is a position or null.
 */
export function updateAirspaceState(state, flightState, options) {
  const nextState =
    flightState.fix === null
      ? holdWarnings(state, options.rules)
      : measureAirspaces(state, flightState, options);
  nextState.alerts = listAlerts(nextState.warnings, {
    acknowledgements: nextState.acknowledgements,
    dayMutes: options.dayMutes,
    now: flightState.now,
  });
  return nextState;
}
