import { MILLIS_PER_MINUTE } from '../../config/units';
import { isBehindTerrain } from '../glide/arrival';
import { assessLastExit } from '../glide/lastExit';

// A single gust must not raise an alert.
const CONFIRMATION_MILLIS = 2500;

const ALERT_MILLIS = 20_000;

// After an alert, a field must stay in reach for this long and regain this arrival height before the
// next. On real flights a greater height suppresses the alert before more real losses of reach.
const REARM_MILLIS = 2 * MILLIS_PER_MINUTE;
const REARM_HEIGHT_M = 100;

// With a field this far above a straight glide, no detour can matter within the next minutes.
const SAFE_HEIGHT_M = 400;

/**
 * `alert` is null or `{ field, t }`, where `field` is the last one in reach as it was last evaluated.
 * needsReach requests detours while no screen does.
 */
const INITIAL_LAST_EXIT = {
  alert: null,
  isArmed: true,
  status: 'suppressed',
  statusTime: null,
  needsReach: false,
  evaluation: null,
};

function needsReach(fields) {
  const isSafe = ({ arrival }) => arrival?.isDetour === false && arrival.heightM > SAFE_HEIGHT_M;
  return !fields.some(isSafe) && fields.some(({ arrival }) => isBehindTerrain(arrival));
}

function hasRecovered(fields, status, statusMillis) {
  return (
    status === 'open' &&
    statusMillis >= REARM_MILLIS &&
    fields.some(({ arrival }) => arrival?.heightM >= REARM_HEIGHT_M)
  );
}

function updateAlert(alert, fields, t) {
  if (alert === null || Math.abs(t - alert.t) >= ALERT_MILLIS) {
    return null;
  }
  return { ...alert, field: fields.find(({ id }) => id === alert.field.id) ?? alert.field };
}

function updateLastExit({ lastExit, landingFields, phase, soaring }, sample) {
  const { fields, evaluation } = landingFields;
  if (!phase.isInFlight) {
    return INITIAL_LAST_EXIT;
  }
  if (sample.type === 'lastExitDismissal') {
    return { ...lastExit, alert: null };
  }
  const { t } = sample;
  if (evaluation === null) {
    const isCleared = lastExit.evaluation === null;
    return isCleared ? lastExit : { ...INITIAL_LAST_EXIT, isArmed: lastExit.isArmed };
  }
  if (evaluation === lastExit.evaluation) {
    return lastExit;
  }
  const status = assessLastExit(evaluation.glide, fields, soaring.motion.history);
  // A new status began after the previous evaluation, which is seconds ago with the screen off.
  const statusTime =
    status === lastExit.status ? lastExit.statusTime : (lastExit.evaluation?.t ?? t);
  const statusMillis = Math.abs(t - statusTime);
  const isArmed = lastExit.isArmed || hasRecovered(fields, status, statusMillis);
  const isAlerting = isArmed && status === 'closing' && statusMillis >= CONFIRMATION_MILLIS;
  return {
    alert: isAlerting
      ? { field: fields.find(({ arrival }) => arrival?.isReachable), t }
      : updateAlert(lastExit.alert, fields, t),
    isArmed: isArmed && !isAlerting,
    status,
    statusTime,
    needsReach: needsReach(fields),
    evaluation,
  };
}

export const LAST_EXIT_STEP = {
  key: 'lastExit',
  initialValue: INITIAL_LAST_EXIT,
  update: updateLastExit,
  listEvents({ lastExit }, { lastExit: previous }) {
    if (lastExit.alert?.t === previous.alert?.t) {
      return [];
    }
    return [{ type: lastExit.alert === null ? 'lastExitEnd' : 'lastExit' }];
  },
};
