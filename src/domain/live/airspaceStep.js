import { isAirTransport } from '../../config/transportTypes';
import { addAcknowledgements, isEscalated, listStackedAlerts } from '../airspace/acknowledgements';
import { updateAirspaceRules } from '../airspace/airspaceRules';
import { INITIAL_AIRSPACE_STATE, updateAirspaceState } from '../airspace/airspaceState';
import { selectHeightAboveGround } from './instrumentSteps';

const INPUT_SAMPLE_TYPES = [
  'fix',
  'airspaceLibrary',
  'airspaceSettings',
  'airspaceAcknowledgement',
  'settings',
];

// A takeoff takes time to detect. Until then, a pilot who is high, fast or climbing counts as flying.
const MAX_GROUND_HEIGHT_M = 150;
const MAX_GROUND_SPEED_MS = 5;
const MAX_GROUND_CLIMB_MS = 0.7;

const INITIAL_VALUE = { ...INITIAL_AIRSPACE_STATE, rules: null, isOnGround: true };

function needsUpdate({ airspace, flightState }, sample) {
  // Without fixes, ticks expire the position and the day's mutes.
  const isExpiring =
    flightState.fix === null && (airspace.status === 'active' || airspace.warnings.length > 0);
  return isExpiring || INPUT_SAMPLE_TYPES.includes(sample.type);
}

function detectGround(state) {
  const { airspace, flightState, phase } = state;
  if (phase.isInFlight || flightState.fix === null) {
    return !phase.isInFlight && airspace.isOnGround;
  }
  const heightM = selectHeightAboveGround(state);
  if (heightM !== null) {
    return heightM <= MAX_GROUND_HEIGHT_M;
  }
  const { eastMs = 0, northMs = 0, climbMs = 0 } = airspace.motion?.velocities[1] ?? {};
  return (
    Math.hypot(eastMs, northMs) <= MAX_GROUND_SPEED_MS && Math.abs(climbMs) <= MAX_GROUND_CLIMB_MS
  );
}

/** Dismissing the notice on the ground does not silence the alarm in the air. */
function listAcknowledgements({ alerts, acknowledgements }, sample, isOnGround) {
  if (sample.type === 'airspaceAcknowledgement') {
    const stackedAlerts = listStackedAlerts(alerts, sample);
    return addAcknowledgements(acknowledgements, stackedAlerts, { now: sample.t, isOnGround });
  }
  return acknowledgements.filter((acknowledgement) => isOnGround || !acknowledgement.isOnGround);
}

function updateAirspace(state, sample, context) {
  const { airspaceLibrary, airspaceSettings, settings, getElevation } = context;
  const previous = state.airspace;
  if (airspaceLibrary.status === 'loading') {
    return previous;
  }
  const { mutedCategories, choices, dayMutes } = airspaceSettings;
  const source = { index: airspaceLibrary.index, mutedCategories, choices };
  const rules = updateAirspaceRules(previous.rules, source, sample.t);
  if (rules === previous.rules && !needsUpdate(state, sample)) {
    return previous;
  }
  const isOnGround = detectGround(state);
  const airspace = updateAirspaceState(
    { ...previous, acknowledgements: listAcknowledgements(previous, sample, isOnGround) },
    state.flightState,
    { rules, dayMutes, target: state.navigation.target, getElevation },
  );
  return isAirTransport(settings.transport)
    ? { ...airspace, rules, isOnGround }
    : { ...airspace, rules, isOnGround, warnings: [], alerts: [] };
}

function listAlarms({ alerts, isOnGround }) {
  return isOnGround ? [] : alerts;
}

function listAirspaceEvents(state, previousState) {
  const alarms = listAlarms(state.airspace);
  const previousAlarms = listAlarms(previousState.airspace);
  const alert = alarms.find((alarm) => isEscalated(alarm, previousAlarms));
  if (alert !== undefined) {
    return [{ type: 'airspaceAlert', alert }];
  }
  return alarms.length === 0 && previousAlarms.length > 0 ? [{ type: 'airspaceAlertEnd' }] : [];
}

/**
 * The state of `updateAirspaceState`, with its `rules` and isOnGround. On the ground an alert is only
 * a notice, and raises no event. The sample 'airspaceAcknowledgement' has airspaceId and `level`.
 */
export const AIRSPACE_STEP = {
  key: 'airspace',
  initialValue: INITIAL_VALUE,
  update: updateAirspace,
  listEvents: listAirspaceEvents,
  getFailedValue: (value) => ({ ...value, status: 'failed', nearest: null, climbLimit: null }),
};
