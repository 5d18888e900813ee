import { MILLIS_PER_MINUTE } from '../../config/units';
import { isLongDropout } from '../fixFilter/dropout';
import { isFreeFlight } from '../soaring/freeFlight';
import { selectHeightAboveGround } from './instrumentSteps';
import { PHASE_STEP } from './phaseStep';

const CONFIRMATION_TIMEOUT_MILLIS = 2 * MILLIS_PER_MINUTE;

const NO_LAUNCH = { status: 'none', startTime: null };

const EVENTS_BY_STATUS = {
  confirmed: [{ type: 'launchConfirmed' }],
  unconfirmed: [{ type: 'launchUnconfirmed' }],
};

function selectStatus(state, startTime) {
  const { isAirborne, motion } = state.soaring;
  if (isAirborne && isFreeFlight(motion, selectHeightAboveGround(state))) {
    return 'confirmed';
  }
  return state.flightState.fix.t - startTime < CONFIRMATION_TIMEOUT_MILLIS
    ? 'pending'
    : 'unconfirmed';
}

/**
 * Tells a launch from a ride in a car or cable car, which the flight phase takes for a takeoff too.
 * From a takeoff at startTime, `status` is 'pending', and 'unconfirmed' after two minutes, until it is
 * 'confirmed'.
 */
export const LAUNCH_STEP = {
  key: 'launch',
  initialValue: NO_LAUNCH,
  sampleTypes: PHASE_STEP.sampleTypes,
  update(state, sample) {
    const { launch } = state;
    if (!state.phase.isInFlight) {
      return NO_LAUNCH;
    }
    if (sample.type !== 'fix') {
      return launch;
    }
    // With the screen off there are no fixes, so a landing and the next launch can both be missed.
    if (isLongDropout(sample.fix.t - state.soaring.motion.history.at(-2)?.t)) {
      return { status: 'pending', startTime: sample.fix.t };
    }
    if (launch.status === 'confirmed') {
      return launch;
    }
    const startTime = launch.startTime ?? state.soaring.motion.phase.changedAt;
    const status = selectStatus(state, startTime);
    return status === launch.status ? launch : { status, startTime };
  },
  listEvents: ({ launch }) => EVENTS_BY_STATUS[launch.status] ?? [],
  getFailedValue: (launch) => launch,
};
