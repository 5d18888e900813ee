import { isAirTransport } from '../../config/transportTypes';
import { INITIAL_AIRSPACE_STATE, updateAirspaceState } from '../airspace/airspaceState';
import { getSeverity, isAcknowledged } from '../airspace/warnings';

const INPUT_SAMPLE_TYPES = ['fix', 'airspaceLibrary', 'airspaceSettings', 'settings'];

function needsUpdate({ airspace, flightState }, sample) {
  // Without fixes, ticks expire the position and the acknowledgements.
  const isExpiring =
    flightState.fix === null && (airspace.status === 'active' || airspace.warnings.length > 0);
  return isExpiring || INPUT_SAMPLE_TYPES.includes(sample.type);
}

function updateAirspace(state, sample, context) {
  const { airspaceLibrary, airspaceSettings, settings, getElevation } = context;
  if (airspaceLibrary.status === 'loading' || !needsUpdate(state, sample)) {
    return state.airspace;
  }
  const { mutedCategories, acknowledgements } = airspaceSettings;
  const airspace = updateAirspaceState(state.airspace, state.flightState, {
    index: airspaceLibrary.index,
    mutedCategories,
    target: state.navigation.target,
    getElevation,
  });
  const warnings = isAirTransport(settings.transport) ? airspace.warnings : [];
  const alerts = warnings.filter(
    (warning) => !isAcknowledged(warning, acknowledgements[warning.airspace.id], sample.t),
  );
  return { ...airspace, warnings, alerts };
}

function isNewOrEscalated(alert, previousAlerts) {
  const previous = previousAlerts.find(({ airspace }) => airspace === alert.airspace);
  return getSeverity(alert.level) > getSeverity(previous?.level);
}

/** The state of `updateAirspaceState` plus `alerts`, the warnings that are not acknowledged. */
export const AIRSPACE_STEP = {
  key: 'airspace',
  initialValue: { ...INITIAL_AIRSPACE_STATE, alerts: [] },
  update: updateAirspace,
  listEvents: ({ airspace }, { airspace: previous }) =>
    airspace.alerts.some((alert) => isNewOrEscalated(alert, previous.alerts))
      ? [{ type: 'airspaceAlert' }]
      : [],
  getFailedValue: ({ warnings, alerts }) => ({
    ...INITIAL_AIRSPACE_STATE,
    status: 'failed',
    warnings,
    alerts,
  }),
};
