import dayjs from 'dayjs';
import { MILLIS_PER_MINUTE } from '../../config/units';
import { createReference, matchesReference } from './airspaceReference';

// A choice is `{ reference, mode, suspendedReferences, chosenAt, startsAt, endsAt }`, and applies from
// startsAt until endsAt, which is null for 'alwaysOff'. Ended choices stay for the after-flight check.

/** 'open' is for a gliding sector. An airspace without a choice warns; a sector is closed. */
export const CHOICE_MODES = ['offToday', 'alwaysOff', 'open'];

// Years of flying, in about 200 kB.
const MAX_ENDED_CHOICE_COUNT = 1000;

// A choice that is withdrawn sooner counts as an accidental tap.
const MIN_DURATION_MILLIS = MILLIS_PER_MINUTE;

function hasEnded({ endsAt }, time) {
  return endsAt !== null && endsAt <= time;
}

export function isChoiceActive(choice, time) {
  return choice.startsAt <= time && !hasEnded(choice, time);
}

/** A choice also covers the earlier flights of its day, and 'alwaysOff' all earlier flights. */
function createChoice({ airspace, mode, suspendedAirspaces = [] }, now) {
  const dayStart = dayjs(now).startOf('day');
  const isPermanent = mode === 'alwaysOff';
  return {
    reference: createReference(airspace),
    mode,
    suspendedReferences: suspendedAirspaces.map(createReference),
    chosenAt: now,
    startsAt: isPermanent ? 0 : dayStart.valueOf(),
    endsAt: isPermanent ? null : dayStart.add(1, 'day').valueOf(),
  };
}

/** A withdrawn choice covers only the time for which it stood. */
function withdrawChoice(choice, now) {
  return now - choice.chosenAt < MIN_DURATION_MILLIS
    ? []
    : [{ ...choice, startsAt: choice.chosenAt, endsAt: now }];
}

/**
 * Returns `choices` after the request `{ airspace, mode, suspendedAirspaces }` at time `now`.
 * A null `mode` only withdraws the current choice.
 */
export function applyChoice(choices, request, now) {
  const remainingChoices = choices.flatMap((choice) =>
    !hasEnded(choice, now) && matchesReference(choice.reference, request.airspace)
      ? withdrawChoice(choice, now)
      : [choice],
  );
  return [
    ...remainingChoices.filter((choice) => hasEnded(choice, now)).slice(-MAX_ENDED_CHOICE_COUNT),
    ...remainingChoices.filter((choice) => !hasEnded(choice, now)),
    ...(request.mode === null ? [] : [createChoice(request, now)]),
  ];
}
