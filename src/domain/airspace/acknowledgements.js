import { MILLIS_PER_MINUTE } from '../../config/units';
import { calculateDistance } from '../geo/sphere';
import { canBeSuspended } from './airspaceClasses';
import { getSeverity } from './warnings';

// An encounter ends at twice the margins that start a warning.
const EXIT_HORIZONTAL_M = 1000;
const EXIT_VERTICAL_M = 200;

// Longer than a few thermal circles across a boundary.
const DEESCALATION_MILLIS = 2 * MILLIS_PER_MINUTE;

// Airspaces are stacked if their closest points are this near to each other.
const MAX_STACK_OFFSET_M = 200;

/** Ranks a warning by its level. Within "near", an imminent entry ranks higher. */
function getUrgency({ level, isEntryImminent }) {
  return getSeverity(level) + (level === 'near' && isEntryImminent ? 0.5 : 0);
}

/** Between a control zone and the TMA on top of it, the pilot never leaves controlled airspace. */
function isWithinStack(proximity, warnings) {
  const isControlledOverhead = ({ airspace, horizontalM }) =>
    horizontalM === 0 && canBeSuspended(airspace);
  return (
    isControlledOverhead(proximity) &&
    warnings.some((warning) => warning.level === 'inside' && isControlledOverhead(warning))
  );
}

function isWithinEncounter({ horizontalM, verticalM, toleranceM }) {
  return horizontalM <= EXIT_HORIZONTAL_M && verticalM <= EXIT_VERTICAL_M + toleranceM;
}

/**
 * Returns the alerts that an OK on airspaceId covers: its own and those above or below it, unless one
 * has risen above the `level` that the pilot saw.
 */
export function listStackedAlerts(alerts, { airspaceId, level }) {
  const shownAlert = alerts.find(({ airspace }) => airspace.id === airspaceId);
  return alerts.filter(
    (alert) =>
      shownAlert !== undefined &&
      getSeverity(alert.level) <= getSeverity(level) &&
      calculateDistance(alert.closestPosition, shownAlert.closestPosition) <= MAX_STACK_OFFSET_M,
  );
}

/** Returns `acknowledgements`, each `{ airspaceId, urgency, confirmedAt, isOnGround }`, with those of `warnings`. */
export function addAcknowledgements(acknowledgements, warnings, { now, isOnGround }) {
  return [
    ...acknowledgements.filter(({ airspaceId }) =>
      warnings.every(({ airspace }) => airspace.id !== airspaceId),
    ),
    ...warnings.map((warning) => ({
      airspaceId: warning.airspace.id,
      // A pilot who has just seen the warning needs no second one as the entry draws near.
      urgency: getUrgency({ ...warning, isEntryImminent: true }),
      confirmedAt: now,
      isOnGround,
    })),
  ];
}

/**
 * An acknowledgement lasts until the pilot has left its airspace. It follows a warning that has stayed
 * less urgent for two minutes, so that a second approach or entry alerts again.
 */
export function updateAcknowledgements(acknowledgements, { warnings, proximities, now }) {
  return acknowledgements.flatMap((acknowledgement) => {
    const isOwn = ({ airspace }) => airspace.id === acknowledgement.airspaceId;
    const warning = warnings.find(isOwn);
    const ownProximities = proximities.filter(isOwn);
    const wasInside = acknowledgement.urgency === getSeverity('inside');
    if (wasInside && ownProximities.some((proximity) => isWithinStack(proximity, warnings))) {
      return { ...acknowledgement, confirmedAt: now };
    }
    if (warning === undefined && !ownProximities.some(isWithinEncounter)) {
      return [];
    }
    const urgency = warning === undefined ? 0 : getUrgency(warning);
    const isKept =
      urgency < acknowledgement.urgency && now - acknowledgement.confirmedAt < DEESCALATION_MILLIS;
    return isKept
      ? acknowledgement
      : {
          ...acknowledgement,
          urgency: Math.min(urgency, acknowledgement.urgency),
          confirmedAt: now,
        };
  });
}

/**
 * Returns the warnings that the pilot has yet to acknowledge. dayMutes are `{ level, expiresAt }` by
 * airspace id. Neither they nor an acknowledgement cover a higher level than their own.
 */
export function listAlerts(warnings, { acknowledgements, dayMutes, now }) {
  return warnings.filter((warning) => {
    const isAcknowledged = acknowledgements.some(
      ({ airspaceId, urgency }) =>
        airspaceId === warning.airspace.id && getUrgency(warning) <= urgency,
    );
    return !isAcknowledged && !isMuted(warning.level, dayMutes[warning.airspace.id], now);
  });
}

export function isMuted(level, dayMute, now) {
  return (
    dayMute !== undefined &&
    now < dayMute.expiresAt &&
    getSeverity(level) <= getSeverity(dayMute.level)
  );
}

/**
 * Returns whether `alert` is new, or more urgent than it was among previousAlerts. An entry that
 * becomes imminent soon after the warning began is still the same approach.
 */
export function isEscalated(alert, previousAlerts) {
  const previous = previousAlerts.find(({ airspace }) => airspace.id === alert.airspace.id);
  if (previous === undefined || getSeverity(alert.level) > getSeverity(previous.level)) {
    return true;
  }
  return (
    getUrgency(alert) > getUrgency(previous) &&
    alert.imminentAt - alert.startedAt >= DEESCALATION_MILLIS
  );
}
