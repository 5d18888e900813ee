import { calculateClimbLimit, CLIMB_LOOKAHEAD_M } from './climbLimit';
import { predictPaths } from './entryPrediction';
import { updateMotion } from './motion';
import { findNearestAirspace, measureNearbyAirspaces } from './nearbyAirspaces';
import { createPilot } from './proximity';
import { updateWarnings } from './warnings';

/**
 * `status` is 'active', or the reason why nothing is known: 'loading', 'noData' (no file covers the
 * position) or 'noFix'. Only with 'active' does a null `nearest` mean that no airspace is near.
 */
export const INITIAL_AIRSPACE_STATE = {
  status: 'loading',
  warnings: [],
  nearest: null,
  climbLimit: null,
  motion: null,
};

/**
 * Returns the warnings, the nearest airspace and the climb limit at flightState. Airspaces in
 * mutedCategories take no part. `target` is a position or null.
 */
export function updateAirspaceState(
  state,
  flightState,
  { index, mutedCategories, target, getElevation },
) {
  const { fix, now } = flightState;
  const isMonitored = (airspace) => !mutedCategories.includes(airspace.category);
  if (fix === null) {
    // Losing the position does not clear a warning.
    const warnings = state.warnings.filter(
      ({ airspace }) => isMonitored(airspace) && index.airspaces.includes(airspace),
    );
    return {
      ...INITIAL_AIRSPACE_STATE,
      status: index.airspaces.length > 0 ? 'noFix' : 'noData',
      warnings,
    };
  }

  const pilot = createPilot(flightState, getElevation);
  const motion = updateMotion(state.motion, flightState);
  const paths = predictPaths(pilot.origin, motion.velocities);
  const radiusM = Math.max(CLIMB_LOOKAHEAD_M, ...paths.map((path) => path.lengthM));
  const airspaces = index.listCandidates(fix).filter(isMonitored);
  const proximities = measureNearbyAirspaces(airspaces, pilot, radiusM);
  const isCovered = index.isCovered(fix);
  return {
    status: isCovered ? 'active' : 'noData',
    warnings: updateWarnings(state.warnings, { proximities, pilot, paths, now }),
    nearest: isCovered ? findNearestAirspace(airspaces, pilot, proximities) : null,
    climbLimit: isCovered ? calculateClimbLimit(proximities, pilot, target) : null,
    motion,
  };
}
